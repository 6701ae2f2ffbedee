import { StyleSheet } from 'react-native';
import type { Icon } from '@/components/ui/icon';
import Text from '@/components/ui/Text';
import Touchable, { type TouchableProps } from '@/components/ui/Touchable';
import { CORNER, PALETTE, TONES, type Tone } from '@/constants/Theme';
import type { RideLayout } from './layout';

interface ControlKeyProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: Icon;
  label: string;
  layout: RideLayout;
  tone?: Tone;
  /** The main key: wider, and on this bright ground. */
  fill?: string;
}

export default function ControlKey(props: ControlKeyProps) {
  const { icon: Glyph, label, layout, tone = 'plain', fill, ...rest } = props;
  const ink = fill ? 'ink' : tone;
  return (
    <Touchable
      {...rest}
      style={[
        styles.key,
        { height: layout.controls, backgroundColor: fill ?? PALETTE.raised },
        fill !== undefined && styles.main,
      ]}
    >
      <Glyph
        size={22 * layout.scale}
        color={TONES[ink]}
        fill={rest.role === 'switch' ? 'none' : TONES[ink]}
        strokeWidth={2.25}
      />
      <Text
        variant="strong"
        tone={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={{ fontSize: (fill ? 18 : 13) * layout.scale }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.input },
  main: { flex: 1.9, flexDirection: 'row', gap: 6, borderRadius: CORNER.round },
});
