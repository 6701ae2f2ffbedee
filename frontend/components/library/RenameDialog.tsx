import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { workoutNameSchema, type Workout } from '@smart-trainer/core/workout/schema';
import Dialog from '@/components/ui/Dialog';
import TextField from '@/components/ui/TextField';
import { describeError } from '@/services/api';
import { saveWorkout } from '@/services/records';

interface RenameDialogProps {
  workout: Workout;
  onClose: () => void;
}

export default function RenameDialog({ workout, onClose }: RenameDialogProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(workout.name);
  const [error, setError] = useState<string>();

  function rename() {
    const name = workoutNameSchema.safeParse(typed).data;
    if (name === undefined)
      setError(t('library.rename.invalid', { max: WORKOUT_LIMITS.nameLength }));
    else saveWorkout({ ...workout, name }).then(onClose, (cause) => setError(describeError(cause)));
  }

  return (
    <Dialog
      title={t('library.rename.title')}
      actions={[
        { label: t('common.save'), onPress: rename },
        { label: t('common.cancel'), onPress: onClose },
      ]}
      onClose={onClose}
    >
      <TextField
        label={t('library.rename.name')}
        value={typed}
        error={error}
        autoFocus
        selectTextOnFocus
        onChangeText={setTyped}
        onSubmitEditing={rename}
      />
    </Dialog>
  );
}
