import { undoEdit, type CoachReport } from '@smart-trainer/core/workout/draft';
import type { Workout } from '@smart-trainer/core/workout/schema';
import Info from 'lucide-react-native/icons/info';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { GAP, PALETTE } from '@/constants/Theme';
import { useAllowance } from '@/hooks/useAllowance';
import { updateDraft } from '@/services/editor/drafts';
import { changeTitle, describeBlock } from './describe';

interface CoachAnswerProps {
  workout: Workout;
  report: CoachReport;
  ftpWatts: number;
  disabled: boolean;
}

const CHANGES_AT_FIRST = 4;

/** Which coach answered, what it had to say and, after an edit, what it changed. */
export default function CoachAnswer({ workout, report, ftpWatts, disabled }: CoachAnswerProps) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const tier = workout.origin === 'pro_coach' ? 'pro' : 'free';
  const allowance = useAllowance(tier === 'pro' ? 'createdUsed' : 'freeCreatedUsed');
  const { changes = [], notes, job } = report;
  const shown = showsAll ? changes : changes.slice(0, CHANGES_AT_FIRST);

  return (
    <View testID="coach-report" style={styles.answer}>
      <Row gap="xs">
        <View role="status" style={styles.words}>
          <Text variant="field">
            {t(`editor.report.${job}`, { coach: t(`editor.report.coach.${report.coach}`) })}
          </Text>
          {job === 'built' && <Text variant="caption">{t(`build.used.${tier}`, allowance)}</Text>}
        </View>
        {changes.length > 0 && (
          <Button
            small
            variant="secondary"
            icon={Undo}
            label={t('editor.undo')}
            testID="undo-coach"
            disabled={disabled}
            onPress={() => void updateDraft(workout.id, undoEdit)}
          />
        )}
        <IconButton
          icon={X}
          tone="muted"
          label={t('editor.report.dismiss')}
          onPress={() => void updateDraft(workout.id, () => ({ report: null }))}
          style={styles.dismiss}
        />
      </Row>
      {notes.map((note, at) => (
        <Row key={at} style={styles.item}>
          <Info size={18} color={PALETTE.amber} />
          <Text variant="caption" tone="plain" style={styles.words}>
            {note}
          </Text>
        </Row>
      ))}
      {shown.map((change, at) => (
        <View key={at} accessible style={styles.item}>
          <Text variant="label" tone="success">
            {changeTitle(change)}
          </Text>
          {change.before && (
            <Text variant="caption">
              {t('editor.changes.was', { what: describeBlock(change.before, ftpWatts) })}
            </Text>
          )}
          {change.after && (
            <Text variant="caption" tone="plain">
              {t('editor.changes.now', { what: describeBlock(change.after, ftpWatts) })}
            </Text>
          )}
        </View>
      ))}
      {shown.length < changes.length && (
        <Button
          small
          variant="quiet"
          label={t('editor.changes.showAll', { total: changes.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: {
    gap: GAP.xs,
    paddingTop: GAP.sm,
    borderTopWidth: 1,
    borderTopColor: PALETTE.outline,
  },
  words: { flex: 1 },
  dismiss: { backgroundColor: 'transparent', marginRight: -GAP.sm },
  item: { alignItems: 'flex-start', paddingBottom: GAP.xs },
});
