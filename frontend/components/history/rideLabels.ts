import type { Ride } from '@smart-trainer/core/ride/schema';
import { t } from 'i18next';
import { formatDate } from '@/utils/format';

export const rideName = ({ workout }: Pick<Ride, 'workout'>) =>
  workout?.name ?? t('common.freeRide');

/** By the clock where it was ridden, as in its file's name, wherever the rider is now. */
export function rideDate({ startedAt, utcOffsetMin }: Pick<Ride, 'startedAt' | 'utcOffsetMin'>) {
  const wallClock = new Date(Date.parse(startedAt) + utcOffsetMin * 60_000).toISOString();
  return formatDate(wallClock.replace('Z', ''), 'dayAndTime');
}
