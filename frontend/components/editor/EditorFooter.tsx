import { redoEdit, undoEdit } from '@smart-trainer/core/workout/draft';
import { savesAsCopy, type DraftStatus } from '@smart-trainer/core/workout/draftMerge';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, useState } from 'react';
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
  draftId: string;
  canUndo: boolean;
  canRedo: boolean;
  status: DraftStatus;
  /** The coach is at work on the intervals. */
  isWaiting: boolean;
}

export default memo(function EditorFooter({
  draftId,
  canUndo,
  canRedo,
  status,
  isWaiting,
}: EditorFooterProps) {
  const { t } = useTranslation();
  const [isSaving, setSaving] = useState(false);

  async function save() {
    setSaving(true);
    const savedId = await saveDraft(draftId);
    setSaving(false);
    if (savedId && savedId !== draftId) router.replace(`/workout/${savedId}`);
  }

  function ride() {
    const workout = checkedWorkout(draftId);
    if (workout) void startRide(workout);
  }

  return (
    <Row spread>
      <Row gap="xs">
        <IconButton
          icon={Undo}
          label={t('editor.undo')}
          testID="undo"
          disabled={isWaiting || !canUndo}
          onPress={() => void updateDraft(draftId, undoEdit)}
        />
        <IconButton
          icon={Redo}
          label={t('editor.redo')}
          testID="redo"
          disabled={isWaiting || !canRedo}
          onPress={() => void updateDraft(draftId, redoEdit)}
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
});

const styles = StyleSheet.create({
  main: { flex: 1, maxWidth: 400 },
  button: { flex: 1, minHeight: 48, paddingHorizontal: GAP.sm },
});
