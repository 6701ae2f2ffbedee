import type { RideView } from '@smart-trainer/core/ride/view';
import { useRideValue } from '@/stores/ride';

export interface LiveTextProps {
  of: (view: RideView) => string;
}

/** Goes inside a Text. A new value then changes one text node, and renders nothing around it. */
export default function LiveText({ of }: LiveTextProps) {
  return useRideValue(of);
}
