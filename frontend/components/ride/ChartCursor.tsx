import { StyleSheet, View } from 'react-native';
import { PALETTE } from '@/constants/Theme';
import { useRideValue } from '@/stores/ride';

interface ChartCursorProps {
  chartWidth: number;
}

/** Dims the part of the plan that is behind the rider, so that the power line stands out on it. */
export default function ChartCursor({ chartWidth }: ChartCursorProps) {
  const width = useRideValue(({ planSec, trace }) =>
    Math.round(chartWidth * Math.min(1, planSec / trace.spanSec)),
  );
  return <View style={[styles.ridden, { width }]} />;
}

const styles = StyleSheet.create({
  ridden: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: `${PALETTE.card}80`,
    borderRightWidth: 2,
    borderRightColor: PALETTE.text,
  },
});
