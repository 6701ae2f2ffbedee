import { StyleSheet, View } from 'react-native';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';

interface LegendItemProps {
  label: string;
  color: string;
  mark: 'block' | 'line' | 'dashes';
}

export default function LegendItem({ label, color, mark }: LegendItemProps) {
  return (
    <Row style={styles.item}>
      <View style={styles.mark}>
        <View style={[styles[mark], { backgroundColor: color }]} />
        {mark === 'dashes' && <View style={[styles.dashes, { backgroundColor: color }]} />}
      </View>
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { gap: 6 },
  mark: { flexDirection: 'row', gap: 3 },
  block: { width: 10, height: 10, borderRadius: 3 },
  line: { width: 13, height: 2 },
  dashes: { width: 5, height: 2 },
});
