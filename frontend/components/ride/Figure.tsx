import type { RideView } from '@smart-trainer/core/ride/view';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/Text';
import { CORNER, GAP, PALETTE, type Tone } from '@/constants/Theme';
import { useRideValue } from '@/stores/ride';
import type { Box } from './layout';
import LiveText from './LiveText';

interface FigureProps {
  label: string;
  value: (view: RideView) => string;
  box: Box;
  scale: number;
  tone?: Tone;
  /** A bright ground, which takes dark text. */
  fill?: string;
  /** Marks the value alone. */
  testID: string;
  children?: ReactNode;
}

/** Widths in the heaviest system faces, as a share of the font size. */
const EMS = { digit: 0.68, colon: 0.38 };

/** Never less than three digits, so that a figure keeps its size as it passes 100. */
function widthInEms(text: string) {
  const colons = text.split(/[:.]/).length - 1;
  return Math.max(3, text.length - colons) * EMS.digit + colons * EMS.colon;
}

/** A live value, as large as its box allows. */
export default function Figure(props: FigureProps) {
  const { label, value, box, scale, tone, fill, testID, children } = props;
  const ems = useRideValue((view) => widthInEms(value(view)));
  const labelSize = Math.round(Math.min(box.height / 5.2, 13 * scale));
  const room = box.height * 0.94 - labelSize * 1.7 - (children ? 10 * scale : 0);
  const fontSize = Math.floor(Math.min(room, (box.width - 8 * scale) / ems));
  return (
    <View accessible style={[styles.tile, box, fill !== undefined && { backgroundColor: fill }]}>
      <Text
        variant="label"
        tone={fill ? 'ink' : 'muted'}
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.label, { fontSize: labelSize }]}
      >
        {label}
      </Text>
      <Text
        variant="figure"
        tone={fill ? 'ink' : tone}
        testID={testID}
        allowFontScaling={false}
        style={[styles.value, { fontSize, lineHeight: room, letterSpacing: -0.03 * fontSize }]}
      >
        <LiveText of={value} />
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.input,
    backgroundColor: PALETTE.card,
    overflow: 'hidden',
  },
  label: { paddingHorizontal: GAP.xs },
  value: { includeFontPadding: false },
});
