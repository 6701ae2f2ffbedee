import type { Ride } from '@smart-trainer/core/ride/schema';
import { t } from 'i18next';

export const rideName = ({ workout }: Pick<Ride, 'workout'>) =>
  workout?.name ?? t('common.freeRide');
