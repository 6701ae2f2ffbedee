import { Path } from 'react-native-svg';
import { PALETTE } from '@/constants/Theme';
import { useRideValue } from '@/stores/ride';
import type { Box } from './layout';
import { tracePath } from './tracePath';

interface PowerLineProps {
  box: Box;
  topW: number;
  strokeWidth: number;
}

export default function PowerLine({ box, topW, strokeWidth }: PowerLineProps) {
  const trace = useRideValue((view) => view.trace);
  return (
    <Path
      testID="ride-power-line"
      d={tracePath(trace, box.width, box.height, topW)}
      fill="none"
      stroke={PALETTE.text}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
      strokeLinecap="round"
    />
  );
}
