import type { RideView } from '@smart-trainer/core/ride/view';
import { StyleSheet } from 'react-native';
import { PALETTE } from '@/constants/Theme';
import LiveBar from './LiveBar';

const percentRidden = ({ planSec, trace }: RideView) =>
  Math.min(100, Math.round((1000 * planSec) / trace.spanSec) / 10);

/** Dims the part of the plan that is behind the rider, so that the power line stands out on it. */
export default function ChartCursor() {
  return <LiveBar percent={percentRidden} style={styles.ridden} />;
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
