import type { Summary } from '@smart-trainer/core/ride/summary';
import { StyleSheet } from 'react-native';
import Card from '@/components/ui/Card';
import Stat from '@/components/ui/Stat';
import { GAP } from '@/constants/Theme';
import { useIsWide } from '@/hooks/useIsWide';
import { summaryFigures } from './figures';

interface FiguresCardProps {
  summary: Summary;
}

export default function FiguresCard({ summary }: FiguresCardProps) {
  const width = useIsWide() ? '25%' : '50%';
  return (
    <Card style={styles.grid}>
      {summaryFigures(summary).map(({ id, ...figure }) => (
        <Stat key={id} testID={`summary-${id}`} {...figure} style={{ width }} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, rowGap: GAP.md },
});
