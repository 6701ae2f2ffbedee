import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { GAP } from '@/constants/Theme';
import { useColumnStyle } from '@/hooks/useColumnStyle';

/**
 * Rows in the centred column. Only those near the screen exist, so that years of rides open as fast
 * as a week's. It spans the window, so that a mouse wheel works beside the column too.
 */
export default function List<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useColumnStyle(), styles.rows]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ rows: { gap: GAP.sm, paddingBottom: GAP.lg } });
