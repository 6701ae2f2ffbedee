import type { Draft } from '@smart-trainer/core/workout/draft';
import type { Interval } from '@smart-trainer/core/workout/intervals';
import type { PlannedLoad } from '@smart-trainer/core/workout/load';
import { rowSpans } from '@smart-trainer/core/workout/rows';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import LabelledChart from '@/components/chart/LabelledChart';
import Card from '@/components/ui/Card';
import Row from '@/components/ui/Row';
import Stat from '@/components/ui/Stat';
import { GAP, SIZE } from '@/constants/Theme';
import { openRow } from '@/services/editor/actions';
import { formatClock, formatFigure } from '@/utils/format';

interface OverviewProps {
  draft: Draft;
  intervals: Interval[];
  load: PlannedLoad;
  ftpWatts: number;
  chartHeight: number;
}

export default function Overview({ draft, intervals, load, ftpWatts, chartHeight }: OverviewProps) {
  const { t } = useTranslation();
  const spans = rowSpans(draft.history.present.rows);
  const figures = [
    ['duration', formatClock(load.durationSec)],
    ['intensity', formatFigure(load.intensityFactor, 2)],
    ['tss', formatFigure(load.tss)],
    ['work', formatFigure(load.kJ)],
  ] as const;
  return (
    <Card style={styles.card}>
      <LabelledChart
        intervals={intervals}
        ftpWatts={ftpWatts}
        height={chartHeight}
        selected={spans.find(({ id }) => id === draft.openId)}
        onPressInterval={(index) =>
          openRow(draft.base.id, spans.find(({ end }) => index < end)?.id ?? null)
        }
      />
      <Row spread style={styles.figures}>
        {figures.map(([name, value]) => (
          <Stat
            key={name}
            label={t(`editor.figures.${name}`)}
            value={value}
            unit={name === 'work' ? t('editor.figures.kJ') : undefined}
            testID={`planned-${name}`}
            style={styles.figure}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: GAP.md, paddingVertical: 12, gap: GAP.xs },
  figures: { width: '100%', maxWidth: SIZE.form, alignSelf: 'center' },
  figure: { flexShrink: 1, gap: 0 },
});
