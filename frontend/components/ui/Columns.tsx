import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '@/constants/Theme';
import { useIsWide } from '@/hooks/useIsWide';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side in a wide window, and one under the other in a narrow one. */
export default function Columns({ first, second }: ColumnsProps) {
  const isWide = useIsWide();
  const half = [styles.stack, isWide && styles.half];
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={half}>{first}</View>
      <View style={half}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP.md },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
