import { t } from 'i18next';
import { useEffect } from 'react';
import { draftById, holdsWork, openSaved } from '@/services/editor/drafts';
import { useEditor } from '@/stores/editor';
import { showToast } from '@/stores/feedback';
import { useRecords } from '@/stores/records';
import { useSync } from '@/stores/sync';
import { useDraftsLoaded } from './useDraftsLoaded';

/** The draft of a workout, made from the saved one if need be. Says where it went on leaving. */
export function useOpenDraft(id: string) {
  const isLoaded = useDraftsLoaded();
  const draft = useEditor((editor) => editor.drafts[id]);
  const isSaved = useRecords((records) => records.workouts.some((workout) => workout.id === id));
  const maySoonArrive = useSync((sync) => sync.syncing);
  const needsOpening = isLoaded && isSaved && !draft;

  useEffect(() => {
    if (needsOpening) openSaved(id);
  }, [id, needsOpening]);

  useEffect(
    () => () => {
      const left = draftById(id);
      if (left && holdsWork(left)) showToast(t('editor.kept'), 'accent');
    },
    [id],
  );

  return { draft, isLoading: !isLoaded || isSaved || maySoonArrive };
}
