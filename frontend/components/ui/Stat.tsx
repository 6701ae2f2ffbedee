import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GAP, type Tone } from '@/constants/Theme';
import type { Icon } from './icon';
import IconTile from './IconTile';
import Text from './Text';

interface StatProps {
  label: string;
  value: string;
  unit?: string;
  icon?: Icon;
  tone?: Tone;
  centered?: boolean;
  /** Marks the value alone. */
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Stat({
  label,
  value,
  unit,
  icon,
  tone,
  centered,
  testID,
  style,
}: StatProps) {
  return (
    <View accessible style={[styles.stat, centered && styles.centered, style]}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        <Text variant="figure" testID={testID}>
          {value}
        </Text>
        {unit !== undefined && (
          <Text variant="caption" style={styles.unit}>
            {' '}
            {unit}
          </Text>
        )}
      </Text>
      <Text variant="label" centered={centered} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { gap: GAP.xs },
  centered: { alignItems: 'center' },
  unit: { letterSpacing: 0 },
  label: { fontSize: 11 },
});
