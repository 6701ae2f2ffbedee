import type { KeyboardEvent, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SIZE } from '@/constants/Theme';
import { tapHaptic } from '@/utils/haptics';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a thumb's size, a pressed look and a light haptic. */
export default function Touchable({
  role = 'button',
  onPress,
  disabled,
  style,
  ...rest
}: TouchableProps) {
  const press = () => {
    tapHaptic();
    onPress();
  };
  // On desktop, Pressable answers the space bar for buttons only.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      press();
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      {...spaceBar}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touch, minHeight: SIZE.touch },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
