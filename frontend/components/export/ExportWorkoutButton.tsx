import type { ExportableWorkout } from '@smart-trainer/core/export/formats';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import { useFileExport } from '@/hooks/useFileExport';
import { askToConfirm, showToast } from '@/stores/feedback';

interface ExportWorkoutButtonProps {
  workout: ExportableWorkout;
}

export default function ExportWorkoutButton({ workout }: ExportWorkoutButtonProps) {
  const { t } = useTranslation();
  const { busy, run } = useFileExport();

  async function exportWorkout() {
    // Riders try Garmin Connect first, and it refuses a workout file without saying why.
    const confirmed = await askToConfirm({
      title: t('export.workout.title'),
      message: t('export.workout.howTo'),
      confirmLabel: t('export.workout.confirm'),
    });
    if (!confirmed) return;
    const failure = await run(async () => {
      const { writeWorkout } = await import('@smart-trainer/core/export/writers');
      return writeWorkout(workout);
    });
    if (failure) showToast(failure, 'danger');
  }

  return (
    <Button
      small
      variant="secondary"
      icon={Download}
      label={t('export.workout.button')}
      testID="export-workout"
      busy={busy}
      disabled={workout.intervals.length === 0}
      onPress={exportWorkout}
    />
  );
}
