import type { RideView } from '@smart-trainer/core/ride/view';
import { StyleSheet, View } from 'react-native';
import { PALETTE } from '@/constants/Theme';
import LiveBar from './LiveBar';

interface IntervalProgressProps {
  durationSec: number;
  colour: string;
  height: number;
}

/** Runs along the foot of its parent. */
export default function IntervalProgress({ durationSec, colour, height }: IntervalProgressProps) {
  const percent = ({ intervalLeftSec }: RideView) =>
    Math.round(100 - (100 * (intervalLeftSec ?? 0)) / durationSec);
  return (
    <View style={styles.track}>
      <LiveBar percent={percent} style={{ height, backgroundColor: colour }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: PALETTE.raised },
});
