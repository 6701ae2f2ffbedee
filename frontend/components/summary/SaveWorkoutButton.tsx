import type { RiddenWorkout } from '@smart-trainer/core/ride/schema';
import { areSameSteps, totalSeconds } from '@smart-trainer/core/workout/intervals';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import { saveWorkout } from '@/services/records';
import { useRecords } from '@/stores/records';
import { withToast } from '@/utils/withToast';
import { newId } from '@/utils/newId';

interface SaveWorkoutButtonProps {
  workout: RiddenWorkout;
}

/** Saves a copy of the workout as it was ridden. The copy keeps the origin, so Pro stays Pro. */
export default function SaveWorkoutButton({ workout }: SaveWorkoutButtonProps) {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const isSaved = useRecords(({ workouts }) =>
    workouts.some(
      ({ name, intervals }) => name === workout.name && areSameSteps(intervals, workout.intervals),
    ),
  );

  async function save() {
    setBusy(true);
    const now = new Date().toISOString();
    const copy = {
      ...workout,
      id: newId(),
      saved: true,
      durationSec: totalSeconds(workout.intervals),
      createdAt: now,
      updatedAt: now,
      version: 0,
    };
    await withToast(saveWorkout(copy), t('summary.workoutSaved'));
    setBusy(false);
  }

  return (
    <Button
      variant="secondary"
      icon={isSaved ? BookmarkCheck : BookmarkPlus}
      label={t(isSaved ? 'summary.inLibrary' : 'summary.saveWorkout')}
      testID="save-to-library"
      disabled={isSaved}
      busy={busy}
      onPress={save}
    />
  );
}
