import { FREE_EDITS_PER_WORKOUT } from '@smart-trainer/core/account/credits';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import CoachCallNotice from '@/components/build/CoachCallNotice';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import TextField from '@/components/ui/TextField';
import { GAP } from '@/constants/Theme';
import { useAllowance } from '@/hooks/useAllowance';
import { askCoach, cancelCall, editRequestOf, isUnanswered, loadFreeEdits } from '@/services/coach';
import { updateDraft } from '@/services/editor/drafts';
import { isWaiting, useEditor, type KeptDraft } from '@/stores/editor';
import { useSync } from '@/stores/sync';
import CoachAnswer from './CoachAnswer';

interface CoachCardProps {
  draft: KeptDraft;
  ftpWatts: number;
  /** Keeps the field out of the list's way until it is asked for. */
  folds: boolean;
}

export default function CoachCard({ draft, ftpWatts, folds }: CoachCardProps) {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  const [isUnfolded, setUnfolded] = useState(false);
  const { id, origin } = draft.base;
  const call = useEditor((editor) => editor.calls[id]);
  const online = useSync((sync) => sync.online);
  const tier = origin === 'pro_coach' ? 'pro' : 'free';
  const { used, limit } = {
    pro: useAllowance('editsUsed'),
    free: { used: useEditor((editor) => editor.freeEditsUsed[id]), limit: FREE_EDITS_PER_WORKOUT },
  }[tier];
  const isSpent = (used ?? 0) >= limit && !isUnanswered(draft.ticket, editRequestOf(draft));
  const showsField = draft.instruction !== '' || (!isSpent && (isUnfolded || !folds));

  useEffect(() => {
    if (online && tier === 'free') void loadFreeEdits(id);
  }, [id, tier, online]);

  function ask() {
    const isEmpty = draft.instruction.trim() === '';
    setUnfolded(isEmpty);
    if (isEmpty) field.current?.focus();
    else if (!isSpent) void askCoach(id);
  }

  return (
    <Card style={styles.card}>
      {showsField && (
        <TextField
          ref={field}
          autoFocus={isUnfolded}
          label={t('editor.coach.label')}
          placeholder={t('editor.coach.example')}
          testID="coach-instruction"
          value={draft.instruction}
          maxLength={WORKOUT_LIMITS.promptLength}
          readOnly={isWaiting(call)}
          enterKeyHint="send"
          onChangeText={(instruction) => {
            setUnfolded(true);
            cancelCall(id);
            void updateDraft(id, () => ({ instruction }));
          }}
          onSubmitEditing={ask}
          style={styles.field}
        />
      )}
      <Row>
        <Text variant="caption" testID="edits-used" style={styles.count}>
          {used === undefined
            ? t('editor.coach.used.unknown', { limit })
            : t(`editor.coach.used.${tier}`, { used, limit })}
        </Text>
        {isWaiting(call) && (
          <Button small variant="quiet" label={t('common.cancel')} onPress={() => cancelCall(id)} />
        )}
        <Button
          small
          variant={draft.instruction === '' ? 'secondary' : 'primary'}
          icon={Sparkles}
          label={t('editor.coach.ask')}
          testID="ask-coach"
          busy={isWaiting(call)}
          disabled={isSpent}
          onPress={ask}
        />
      </Row>
      {isSpent ? (
        <Banner
          tone="warning"
          title={tier === 'pro' ? t('pro.credits.reset') : undefined}
          message={t(`editor.coach.spent.${tier}`, { limit })}
        />
      ) : (
        showsField && <CoachCallNotice call={call} onRetry={ask} />
      )}
      {draft.report && (
        <CoachAnswer
          workout={draft.base}
          report={draft.report}
          ftpWatts={ftpWatts}
          disabled={isWaiting(call)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: GAP.md, paddingVertical: 10, gap: GAP.sm },
  field: { marginTop: GAP.xs },
  count: { flex: 1 },
});
