import type { RideView } from '@smart-trainer/core/ride/view';
import { useRideValue } from '@/stores/ride';
import { formatClock } from '@/utils/format';

interface LiveTextProps {
  of: (view: RideView) => string;
}

export const elapsedText = ({ elapsedSec }: RideView) => formatClock(elapsedSec);

/** Goes inside a Text. A new value then changes one text node, and renders nothing around it. */
export default function LiveText({ of }: LiveTextProps) {
  return useRideValue(of);
}
