import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import Dialog from '@/components/ui/Dialog';
import Text from '@/components/ui/Text';
import { describeError } from '@/services/api';
import type { OutboxEntry } from '@/services/deviceStore/tables';
import { retrySync } from '@/services/records';
import { showToast } from '@/stores/feedback';
import { useRecords } from '@/stores/records';
import { useSync } from '@/stores/sync';
import { formatDate } from '@/utils/format';

interface SyncDialogProps {
  onClose: () => void;
}

export default function SyncDialog({ onClose }: SyncDialogProps) {
  const { t } = useTranslation();
  const { online, syncing, waiting, refused, unstored, problem } = useSync();
  const { workouts, rides } = useRecords();
  const isSettled = online && !problem && waiting + refused.length + unstored === 0;

  function nameOf({ table, id }: OutboxEntry) {
    const ride = rides?.find((held) => held.id === id);
    if (ride) return t('sync.rideOf', { date: formatDate(ride.startedAt, 'dayAndTime') });
    return workouts.find((held) => held.id === id)?.name ?? t(`sync.names.${table}`);
  }

  const retry = {
    label: t('common.retry'),
    busy: syncing,
    onPress: () => retrySync().catch((error) => showToast(describeError(error), 'danger')),
  };
  const close = { label: t('common.close'), onPress: onClose };

  return (
    <Dialog
      title={t('sync.title')}
      onClose={onClose}
      actions={isSettled ? [close] : [retry, close]}
    >
      {unstored > 0 && <Banner tone="danger" message={t('sync.unstored')} />}
      {!online && <Banner icon={CloudOff} message={t('sync.offlineDetail')} />}
      {online && problem !== null && <Banner tone="warning" message={problem} />}
      {refused.map((entry) => (
        <Banner
          key={entry.id}
          tone="danger"
          title={nameOf(entry)}
          message={t('sync.refusedDetail', { reason: entry.refusal?.message })}
        />
      ))}
      {waiting > 0 && <Text tone="muted">{t('sync.waitingDetail', { count: waiting })}</Text>}
      {isSettled && <Text tone="muted">{t('sync.nothingWaiting')}</Text>}
    </Dialog>
  );
}
