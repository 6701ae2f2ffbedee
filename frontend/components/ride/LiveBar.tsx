import type { RideView } from '@smart-trainer/core/ride/view';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useRideValue } from '@/stores/ride';

export interface LiveBarProps {
  /** Its width, as a share of its parent's. */
  percent: (view: RideView) => number;
  style: StyleProp<ViewStyle>;
}

export default function LiveBar({ percent, style }: LiveBarProps) {
  return <View style={[style, { width: `${useRideValue(percent)}%` }]} />;
}
