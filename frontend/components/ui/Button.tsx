import { ActivityIndicator, StyleSheet } from 'react-native';
import { CORNER, GAP, PALETTE, SIZE, TONES, tint, type Tone } from '@/constants/Theme';
import type { Icon } from './icon';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: PALETTE.sky, tone: 'ink' },
  light: { fill: PALETTE.text, tone: 'ink' },
  secondary: { fill: PALETTE.raised, tone: 'plain' },
  quiet: { fill: 'transparent', tone: 'accent' },
  pro: { fill: PALETTE.gold, tone: 'ink' },
  danger: { fill: PALETTE.red, tone: 'ink' },
  caution: { fill: tint(PALETTE.red), tone: 'danger' },
} satisfies Record<string, { fill: string; tone: Tone }>;
export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: Icon;
  /** A pill, 44 high in place of 56. */
  small?: boolean;
  /** Shows a spinner and ignores presses. It stays enabled, so that it keeps the keyboard's focus. */
  busy?: boolean;
}

export default function Button({
  label,
  variant = 'primary',
  icon: Glyph,
  small,
  busy,
  onPress,
  style,
  ...rest
}: ButtonProps) {
  const { fill, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      {...rest}
      style={[styles.button, small && styles.small, { backgroundColor: fill }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={TONES[tone]} />
      ) : (
        Glyph && <Glyph size={small ? 18 : 20} color={TONES[tone]} strokeWidth={2.5} />
      )}
      <Text
        variant="strong"
        tone={tone}
        centered
        style={[styles.label, small && styles.smallLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.control,
    paddingHorizontal: GAP.lg,
    borderRadius: CORNER.round,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.sm,
  },
  small: { minHeight: SIZE.touch, paddingHorizontal: GAP.md },
  label: { fontWeight: '800', flexShrink: 1 },
  smallLabel: { fontSize: 14 },
});
