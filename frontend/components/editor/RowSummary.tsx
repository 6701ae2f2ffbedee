import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import type { Row as EditorRow } from '@smart-trainer/core/workout/rows';
import { expandBlock } from '@smart-trainer/core/workout/sets';
import { zoneOf } from '@smart-trainer/core/workout/zones';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { CORNER, ZONE_COLORS } from '@/constants/Theme';
import { formatClock, formatDuration } from '@/utils/format';
import { formatWatts } from './describe';

interface RowSummaryProps {
  row: EditorRow;
  ftpWatts: number;
  /** An open set shows its intervals as fields instead. */
  isOpen: boolean;
}

export default function RowSummary({ row, ftpWatts, isOpen }: RowSummaryProps) {
  const { t } = useTranslation();

  const line = (step: Step, at: number) => (
    <Row key={at}>
      <View style={[styles.zone, { backgroundColor: ZONE_COLORS[zoneOf(step.targetPct)] }]} />
      <View style={styles.kind}>
        <Text variant="field">{t(`common.kind.${step.kind}`)}</Text>
        {step.cadenceRpm != null && (
          <Text variant="caption">{t('editor.rpm', { rpm: step.cadenceRpm })}</Text>
        )}
      </View>
      <Text variant="strong" style={styles.figure}>
        {formatClock(step.durationSec)}
      </Text>
      <Text variant="strong" style={[styles.figure, styles.watts]}>
        {formatWatts(step, ftpWatts)}
      </Text>
      <Text variant="caption" style={[styles.figure, styles.percent]}>
        {t('common.percent', { percent: Math.round(step.targetPct) })}
      </Text>
    </Row>
  );

  if (!row.isSet) return row.steps.map(line);
  return (
    <>
      <Row>
        <Text variant="heading" tone="accent">
          {t('editor.times', { rounds: row.rounds })}
        </Text>
        <Text variant="caption">
          {t('editor.setLength', { duration: formatDuration(totalSeconds(expandBlock(row))) })}
        </Text>
      </Row>
      {!isOpen && row.steps.map(line)}
    </>
  );
}

const styles = StyleSheet.create({
  zone: { width: 5, minHeight: 24, alignSelf: 'stretch', borderRadius: CORNER.round },
  kind: { flex: 1, marginLeft: 2 },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  watts: { minWidth: 64 },
  percent: { minWidth: 40 },
});
