import { clamp } from '@smart-trainer/core/range';
import type { RideView } from '@smart-trainer/core/ride/view';
import { StyleSheet, View } from 'react-native';
import { CORNER, PALETTE, TONES } from '@/constants/Theme';
import { useRideValue } from '@/stores/ride';

interface TargetGaugeProps {
  scale: number;
}

/** The gauge has this many steps to each side, and its middle step counts as on target. */
const STEPS = 3;
const STEP_PCT = 8;

function stepsOffTarget({ powerW, targetW, pauseCause }: RideView) {
  if (powerW === null || !targetW || pauseCause) return null;
  const offPct = (powerW / targetW - 1) * 100;
  return clamp(Math.round(offPct / STEP_PCT), { min: -STEPS, max: STEPS });
}

/** Under, on or over the target, by position as well as by colour. */
export default function TargetGauge({ scale }: TargetGaugeProps) {
  const steps = useRideValue(stepsOffTarget);
  const width = 30 * scale;
  const height = 6 * scale;
  const colour = steps === 0 ? TONES.success : (steps ?? 0) < 0 ? TONES.accent : TONES.warning;
  return (
    <View aria-hidden style={[styles.track, { width: width * (2 * STEPS + 1), height }]}>
      <View style={[styles.marker, styles.middle, { width, height, left: STEPS * width }]} />
      <View
        style={[
          styles.marker,
          { width, height, left: (STEPS + (steps ?? 0)) * width },
          steps !== null && { backgroundColor: colour },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: CORNER.round, backgroundColor: PALETTE.screen },
  marker: { position: 'absolute', borderRadius: CORNER.round },
  middle: { backgroundColor: PALETTE.raised },
});
