import type { ExportableWorkout } from '@smart-trainer/core/export/formats';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Dialog from '@/components/ui/Dialog';
import { useFileExport } from '@/hooks/useFileExport';

interface ExportWorkoutButtonProps {
  workout: ExportableWorkout;
}

/**
 * The dialog says where the file goes, because Garmin Connect refuses it without saying why. It
 * stays open afterwards: on iOS, a dialog that closes takes the share sheet with it.
 */
export default function ExportWorkoutButton({ workout }: ExportWorkoutButtonProps) {
  const { t } = useTranslation();
  const { busy, run } = useFileExport();
  const [isOpen, setIsOpen] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function makeFile() {
    const { writeWorkout } = await import('@smart-trainer/core/export/writers');
    return writeWorkout(workout);
  }

  function close() {
    setIsOpen(false);
    setFailure(null);
  }

  return (
    <>
      <Button
        small
        variant="secondary"
        icon={Download}
        label={t('export.workout.title')}
        testID="export-workout"
        disabled={workout.intervals.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('export.workout.title')}
          message={t('export.workout.howTo')}
          onClose={close}
          actions={[
            {
              label: t('export.workout.confirm'),
              icon: Download,
              busy,
              onPress: async () => setFailure(await run(makeFile)),
            },
            { label: t('common.close'), onPress: close },
          ]}
        >
          {failure !== null && <Banner tone="danger" message={failure} />}
        </Dialog>
      )}
    </>
  );
}
