import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { rideDate, rideName } from '@/components/history/rideLabels';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Meter from '@/components/ui/Meter';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { GAP, PALETTE } from '@/constants/Theme';
import type { ExportAllState } from '@/hooks/useExportAll';
import { describeRideProblem } from '@/services/export/describeFailure';

interface ExportAllStatusProps {
  state: ExportAllState;
  onDismiss: () => void;
}

export default function ExportAllStatus({ state, onDismiss }: ExportAllStatusProps) {
  const { t } = useTranslation();
  const leftOut = state.status === 'finished' ? state.leftOut : [];

  function heading() {
    if (state.status === 'running') return t('export.all.running');
    if (state.status === 'failed') return t('export.all.stopped');
    const exported = state.total - leftOut.length;
    return leftOut.length > 0
      ? t('export.all.partly', { exported, count: state.total })
      : t('export.all.done', { count: exported });
  }

  const isProblem = state.status === 'failed' || leftOut.length > 0;
  return (
    <Card testID="export-status" style={styles.card}>
      <Row>
        <View style={styles.words}>
          <View role="status" aria-live="polite">
            <Text variant="strong" tone={isProblem ? 'warning' : 'plain'}>
              {heading()}
            </Text>
            {state.status === 'failed' && <Text>{state.reason}</Text>}
          </View>
          {state.status === 'running' && (
            <Text variant="caption">{t('export.all.count', { ...state })}</Text>
          )}
        </View>
        <Button
          small
          variant="secondary"
          label={t(state.status === 'running' ? 'common.cancel' : 'common.close')}
          onPress={onDismiss}
        />
      </Row>
      {state.status === 'running' && (
        <Meter
          role="progressbar"
          aria-label={t('export.all.running')}
          aria-valuemin={0}
          aria-valuemax={state.total}
          aria-valuenow={state.done}
          share={state.done / state.total}
          color={PALETTE.sky}
        />
      )}
      {leftOut.length > 0 && (
        <ScrollView tabIndex={0} nestedScrollEnabled style={styles.leftOut}>
          <Text variant="caption">
            {leftOut
              .map(({ ride, error }) =>
                t('export.all.leftOut', {
                  name: rideName(ride),
                  date: rideDate(ride),
                  reason: describeRideProblem(error),
                }),
              )
              .join('\n\n')}
          </Text>
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: GAP.sm, gap: GAP.sm },
  words: { flex: 1, gap: GAP.xs },
  leftOut: { maxHeight: 120 },
});
