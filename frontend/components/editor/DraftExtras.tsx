import { workoutOf, type Draft } from '@smart-trainer/core/workout/draft';
import type { DraftStatus } from '@smart-trainer/core/workout/draftMerge';
import { useTranslation } from 'react-i18next';
import ExportWorkoutButton from '@/components/export/ExportWorkoutButton';
import Button from '@/components/ui/Button';
import Row from '@/components/ui/Row';
import { discardDraft, revertDraft } from '@/services/editor/actions';
import { goBack } from '@/utils/navigation';

interface DraftExtrasProps {
  draft: Draft;
  status: DraftStatus;
  disabled: boolean;
}

/** What is seldom done with a workout: exporting it, and giving up on it. */
export default function DraftExtras({ draft, status, disabled }: DraftExtrasProps) {
  const { t } = useTranslation();
  const { id } = draft.base;
  const isInLibrary = status !== 'new' && status !== 'deletedElsewhere';

  async function discard() {
    if (isInLibrary) revertDraft(id);
    else if (await discardDraft(draft)) goBack('/');
  }

  return (
    <Row wrap spread>
      <ExportWorkoutButton workout={workoutOf(draft)} />
      {status !== 'saved' && (
        <Button
          small
          variant="caution"
          label={t(isInLibrary ? 'editor.discardChanges' : 'editor.discard.action')}
          disabled={disabled}
          onPress={() => void discard()}
        />
      )}
    </Row>
  );
}
