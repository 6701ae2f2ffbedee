import type { Range } from '@smart-trainer/core/range';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Stepper from '@/components/ui/Stepper';
import Text from '@/components/ui/Text';
import { GAP } from '@/constants/Theme';
import type { RideLayout } from './layout';
import StepSlider from './StepSlider';

interface AdjusterProps {
  label: string;
  value: number;
  range: Range & { step: number };
  format: (value: number) => string;
  onChange: (value: number) => void;
  layout: RideLayout;
}

/** A slider between − and +. A drag takes effect on release, so the load never follows a slip. */
export default function Adjuster({ label, value, range, format, onChange, layout }: AdjusterProps) {
  const [dragged, setDragged] = useState<number | null>(null);
  const shown = dragged ?? value;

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
        <View style={styles.slider}>
          <StepSlider
            label={label}
            value={value}
            dragged={dragged}
            valueText={format(shown)}
            range={range}
            // A browser reports no release for a drag that ends where it began.
            onDrag={(next) => setDragged(next === value ? null : next)}
            onRelease={(next) => {
              setDragged(null);
              onChange(next);
            }}
          />
        </View>
      </View>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  middle: { marginHorizontal: GAP.xs },
  words: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  slider: { position: 'absolute', left: 0, right: 0, bottom: -GAP.sm },
});
