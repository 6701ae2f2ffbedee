import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TONES, TYPE, type Tone } from '@/constants/Theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
  centered?: boolean;
}

export default function Text({
  variant = 'body',
  tone,
  level,
  centered,
  style,
  ...rest
}: TextProps) {
  const color = TONES[tone ?? (variant === 'label' || variant === 'caption' ? 'muted' : 'plain')];
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...heading}
      {...rest}
      style={[variants[variant], { color }, centered && styles.centered, style]}
    />
  );
}

const variants = StyleSheet.create(TYPE);
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
