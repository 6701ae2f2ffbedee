import { redoEdit, undoEdit, type Draft } from '@smart-trainer/core/workout/draft';
import { savesAsCopy, type DraftStatus } from '@smart-trainer/core/workout/draftMerge';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import { GAP } from '@/constants/Theme';
import { checkedWorkout, saveDraft } from '@/services/editor/actions';
import { updateDraft } from '@/services/editor/drafts';
import { startRide } from '@/services/ride/startRide';

interface EditorFooterProps {
  draft: Draft;
  status: DraftStatus;
  /** The coach is at work on the intervals. */
  isWaiting: boolean;
}

export default function EditorFooter({ draft, status, isWaiting }: EditorFooterProps) {
  const { t } = useTranslation();
  const [isSaving, setSaving] = useState(false);
  const { id } = draft.base;

  async function save() {
    setSaving(true);
    const savedId = await saveDraft(id);
    setSaving(false);
    if (savedId && savedId !== id) router.replace(`/workout/${savedId}`);
  }

  function ride() {
    const workout = checkedWorkout(id);
    if (workout) void startRide(workout);
  }

  return (
    <Row spread>
      <Row gap="xs">
        <IconButton
          icon={Undo}
          label={t('editor.undo')}
          testID="undo"
          disabled={isWaiting || draft.history.past.length === 0}
          onPress={() => void updateDraft(id, undoEdit)}
        />
        <IconButton
          icon={Redo}
          label={t('editor.redo')}
          testID="redo"
          disabled={isWaiting || draft.history.future.length === 0}
          onPress={() => void updateDraft(id, redoEdit)}
        />
      </Row>
      <Row style={styles.main}>
        <Button
          variant="secondary"
          label={t(savesAsCopy(status) ? 'editor.saveCopy' : 'common.save')}
          testID="save-workout"
          busy={isSaving}
          disabled={isWaiting}
          onPress={() => void save()}
          style={styles.button}
        />
        <Button
          icon={Play}
          label={t('editor.ride')}
          testID="start-ride"
          onPress={ride}
          style={styles.button}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, maxWidth: 400 },
  button: { flex: 1, minHeight: 48, paddingHorizontal: GAP.sm },
});
