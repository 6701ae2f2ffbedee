import { useTranslation } from 'react-i18next';
import Dialog from '@/components/ui/Dialog';
import { saveRide } from '@/services/ride/endRide';
import { useRideValue } from '@/stores/ride';
import { formatDuration } from '@/utils/format';

interface RecoveryDialogProps {
  onResume: () => void;
  onClose: () => void;
}

export default function RecoveryDialog({ onResume, onClose }: RecoveryDialogProps) {
  const { t } = useTranslation();
  const name = useRideValue((view) => view.setup.workout?.name) ?? t('common.freeRide');
  const time = useRideValue((view) => formatDuration(view.elapsedSec));
  return (
    <Dialog
      title={t('ride.unfinished.title')}
      message={t('ride.unfinished.message', { name, time })}
      actions={[
        { label: t('ride.unfinished.resume'), onPress: onResume },
        { label: t('ride.saveRide'), onPress: saveRide },
      ]}
      onClose={onClose}
    />
  );
}
