import { StyleSheet } from 'react-native';
import { CORNER, GAP, PALETTE, TONES, type Tone } from '@/constants/Theme';
import type { Icon } from './icon';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Icon;
  /** Pass it with the role `radio`, `checkbox` or `switch`. */
  checked?: boolean;
  /** The fill when checked. */
  tone?: Tone;
}

export default function Chip({
  label,
  icon: Glyph,
  checked,
  tone = 'accent',
  style,
  ...rest
}: ChipProps) {
  const textTone = checked ? 'ink' : 'plain';
  return (
    <Touchable
      aria-checked={checked}
      {...rest}
      style={[styles.chip, checked && { backgroundColor: TONES[tone] }, style]}
    >
      {Glyph && <Glyph size={16} color={TONES[textTone]} strokeWidth={2.5} />}
      <Text variant="strong" tone={textTone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: GAP.md,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: PALETTE.outline,
  },
  label: { fontSize: 14, flexShrink: 1 },
});
