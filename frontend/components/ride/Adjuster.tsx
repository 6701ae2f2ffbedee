import Slider from '@react-native-community/slider';
import { clamp, type Range } from '@smart-trainer/core/range';
import { useState, type KeyboardEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Stepper from '@/components/ui/Stepper';
import Text from '@/components/ui/Text';
import { GAP, PALETTE, SIZE } from '@/constants/Theme';
import type { RideLayout } from './layout';

interface AdjusterProps {
  label: string;
  value: number;
  range: Range & { step: number };
  format: (value: number) => string;
  onChange: (value: number) => void;
  layout: RideLayout;
}

const STEPS_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
  End: Infinity,
};

/** A slider between − and +. A drag takes effect on release, so the load never follows a slip. */
export default function Adjuster({ label, value, range, format, onChange, layout }: AdjusterProps) {
  const [dragged, setDragged] = useState<number | null>(null);
  const shown = dragged ?? value;

  // On desktop the slider neither takes keys nor tells its value by itself.
  const desktopAccess = {
    tabIndex: 0 as const,
    'aria-valuemin': range.min,
    'aria-valuemax': range.max,
    'aria-valuenow': shown,
    'aria-valuetext': format(shown),
    onKeyDown(event: KeyboardEvent) {
      const steps = STEPS_BY_KEY[event.key];
      if (steps) onChange(clamp(value + steps * range.step, range));
    },
  };

  return (
    <Stepper
      label={label}
      value={value}
      range={range}
      step={range.step}
      onChange={onChange}
      buttonSize={layout.adjuster}
    >
      <View style={[styles.middle, { height: layout.adjuster }]}>
        <View aria-hidden style={styles.words}>
          <Text variant="label" allowFontScaling={false} style={{ fontSize: 11 * layout.scale }}>
            {label}
          </Text>
          <Text variant="strong" allowFontScaling={false} style={{ fontSize: 16 * layout.scale }}>
            {format(shown)}
          </Text>
        </View>
        <Slider
          {...desktopAccess}
          aria-label={label}
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={range.step}
          onSlidingStart={setDragged}
          onValueChange={(next) => setDragged((was) => (was === null ? null : next))}
          onSlidingComplete={(next) => {
            setDragged(null);
            onChange(next);
          }}
          minimumTrackTintColor={PALETTE.sky}
          maximumTrackTintColor={PALETTE.raised}
          thumbTintColor={PALETTE.text}
          style={styles.slider}
        />
      </View>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  middle: { marginHorizontal: GAP.xs },
  words: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  slider: { position: 'absolute', left: 0, right: 0, bottom: -GAP.sm, height: SIZE.touch },
});
