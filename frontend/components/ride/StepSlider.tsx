import Slider from '@react-native-community/slider';
import type { Range } from '@smart-trainer/core/range';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTE, SIZE } from '@/constants/Theme';

export interface StepSliderProps {
  label: string;
  value: number;
  /** Where the thumb is while it is dragged, and otherwise null. */
  dragged: number | null;
  valueText: string;
  range: Range & { step: number };
  onDrag: (value: number) => void;
  onRelease: (value: number) => void;
}

export default function StepSlider(props: StepSliderProps) {
  const { label, value, valueText, range, onDrag, onRelease } = props;
  const isHeld = useRef(false);
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={range.min}
      maximumValue={range.max}
      step={range.step}
      onSlidingStart={() => (isHeld.current = true)}
      onValueChange={(next) => isHeld.current && onDrag(next)}
      onSlidingComplete={(next) => {
        isHeld.current = false;
        onRelease(next);
      }}
      minimumTrackTintColor={PALETTE.sky}
      maximumTrackTintColor={PALETTE.raised}
      thumbTintColor={PALETTE.text}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZE.touch },
});
