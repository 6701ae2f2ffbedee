import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import type { Workout } from '@smart-trainer/core/workout/schema';
import IconButton from '@/components/ui/IconButton';
import { deleteWorkout, saveWorkout } from '@/services/records';
import { askToChoose, askToConfirm } from '@/stores/feedback';
import { withToast } from '@/utils/withToast';
import { newId } from '@/utils/newId';
import RenameDialog from './RenameDialog';

interface WorkoutOptionsProps {
  workout: Workout;
}

export default function WorkoutOptions({ workout }: WorkoutOptionsProps) {
  const { t } = useTranslation();
  const [isRenaming, setRenaming] = useState(false);

  function duplicate() {
    const suffix = t('library.duplicate.suffix');
    const hasRoom = workout.name.length + suffix.length <= WORKOUT_LIMITS.nameLength;
    const name = hasRoom ? workout.name + suffix : workout.name;
    const copy = { ...workout, id: newId(), name, version: 0, createdAt: new Date().toISOString() };
    return withToast(saveWorkout(copy), t('library.duplicate.done'));
  }

  async function remove() {
    const isSure = await askToConfirm({
      title: t('library.remove.title', { name: workout.name }),
      message: t('library.remove.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) await withToast(deleteWorkout(workout.id), t('library.remove.done'));
  }

  async function offerOptions() {
    const option = await askToChoose({
      title: workout.name,
      choices: [
        { id: 'rename', label: t('library.rename.action'), variant: 'secondary' },
        { id: 'duplicate', label: t('library.duplicate.action') },
        { id: 'delete', label: t('common.delete'), variant: 'caution' },
        { id: 'cancel', label: t('common.cancel'), variant: 'quiet' },
      ],
    });
    if (option === 'rename') setRenaming(true);
    if (option === 'duplicate') await duplicate();
    if (option === 'delete') await remove();
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('library.options', { name: workout.name })}
        onPress={offerOptions}
      />
      {isRenaming && <RenameDialog workout={workout} onClose={() => setRenaming(false)} />}
    </>
  );
}
