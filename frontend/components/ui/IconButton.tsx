import { StyleSheet } from 'react-native';
import { CORNER, PALETTE, SIZE, TONES, type Tone } from '@/constants/Theme';
import type { Icon } from './icon';
import Touchable, { type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Icon;
  /** The name that a screen reader speaks. */
  label: string;
  tone?: Tone;
  size?: number;
}

export default function IconButton({
  icon: Glyph,
  label,
  tone = 'plain',
  size = SIZE.touch,
  style,
  ...rest
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.button, { width: size, height: size }, style]}
    >
      <Glyph size={Math.round(size * 0.46)} color={TONES[tone]} strokeWidth={2.5} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: CORNER.round,
    backgroundColor: PALETTE.hairline,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
