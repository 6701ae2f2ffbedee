import { FREE_EDITS_PER_WORKOUT } from '@smart-trainer/core/account/credits';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useRef } from 'react';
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

interface AskCoachCardProps {
  draft: KeptDraft;
}

export default function AskCoachCard({ draft }: AskCoachCardProps) {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  const { id, origin } = draft.base;
  const call = useEditor((editor) => editor.calls[id]);
  const online = useSync((sync) => sync.online);
  const isPro = origin === 'pro_coach';
  const proEdits = useAllowance('editsUsed');
  const freeEditsUsed = useEditor((editor) => editor.freeEditsUsed[id]);
  const { used, limit } = isPro ? proEdits : { used: freeEditsUsed, limit: FREE_EDITS_PER_WORKOUT };
  const isSpent = (used ?? 0) >= limit && !isUnanswered(draft.ticket, editRequestOf(draft));

  useEffect(() => {
    if (online && !isPro) void loadFreeEdits(id);
  }, [id, isPro, online]);

  function ask() {
    if (draft.instruction.trim() === '') field.current?.focus();
    else if (!isSpent) void askCoach(id);
  }

  return (
    <Card style={styles.card}>
      <TextField
        ref={field}
        label={t('editor.coach.label')}
        placeholder={t('editor.coach.example')}
        testID="coach-instruction"
        value={draft.instruction}
        maxLength={WORKOUT_LIMITS.promptLength}
        readOnly={isWaiting(call)}
        enterKeyHint="send"
        onChangeText={(instruction) => void updateDraft(id, () => ({ instruction }))}
        onSubmitEditing={ask}
      />
      <Row>
        <Text variant="caption" testID="edits-used" style={styles.count}>
          {used !== undefined && t(`editor.coach.used.${isPro ? 'pro' : 'free'}`, { used, limit })}
        </Text>
        {isWaiting(call) && (
          <Button small variant="quiet" label={t('common.cancel')} onPress={() => cancelCall(id)} />
        )}
        <Button
          small
          variant="secondary"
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
          title={isPro ? t('pro.credits.reset') : undefined}
          message={t(`editor.coach.spent.${isPro ? 'pro' : 'free'}`, { limit })}
        />
      ) : (
        <CoachCallNotice call={call} onRetry={ask} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP.md, gap: GAP.sm },
  count: { flex: 1 },
});
