import { localStart, type RideStart } from '@smart-trainer/core/ride/localStart';
import type { Ride } from '@smart-trainer/core/ride/schema';
import { t } from 'i18next';
import { formatDate } from '@/utils/format';

export const rideName = ({ workout }: Pick<Ride, 'workout'>) =>
  workout?.name ?? t('common.freeRide');

/** By the clock where it was ridden, as in its file's name, wherever the rider is now. */
export const rideDate = (ride: RideStart) => formatDate(localStart(ride), 'dayAndTime');
