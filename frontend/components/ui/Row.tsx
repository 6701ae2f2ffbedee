import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP } from '@/constants/Theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof GAP;
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export default function Row({ gap = 'sm', wrap, spread, style, ...rest }: RowProps) {
  return (
    <View
      {...rest}
      style={[styles.row, { gap: GAP[gap] }, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
