import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, SIZE } from '@/constants/Theme';

interface ColumnProps extends ViewProps {
  narrow?: boolean;
}

const SIDE_MARGIN = 20;

/** The centred column that all content stands in, clear of a notch at either side. */
export default function Column({ narrow, style, ...rest }: ColumnProps) {
  const { left, right } = useSafeAreaInsets();
  const paddingHorizontal = Math.max(SIDE_MARGIN, left, right);
  const maxWidth = (narrow ? SIZE.form : SIZE.column) + 2 * paddingHorizontal;
  return <View {...rest} style={[styles.column, { maxWidth, paddingHorizontal }, style]} />;
}

const styles = StyleSheet.create({ column: { width: '100%', alignSelf: 'center', gap: GAP.md } });
