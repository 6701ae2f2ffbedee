import type { RideView } from '@smart-trainer/core/ride/view';
import { formatClock } from '@/utils/format';

export const elapsedText = ({ elapsedSec }: RideView) => formatClock(elapsedSec);
