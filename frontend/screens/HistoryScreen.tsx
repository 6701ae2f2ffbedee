import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import ExportAllButton from '@/components/export/ExportAllButton';
import ExportAllStatus from '@/components/export/ExportAllStatus';
import RideList from '@/components/history/RideList';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import Skeleton from '@/components/ui/Skeleton';
import { useExportAll } from '@/hooks/useExportAll';
import { useRecords } from '@/stores/records';

export default function HistoryScreen() {
  const { t } = useTranslation();
  const rides = useRecords((records) => records.rides);
  const { state, start, dismiss } = useExportAll();

  if (!rides?.length) {
    return (
      <Screen title={t('history.title')} eyebrow={t('history.eyebrow')}>
        {rides ? (
          <EmptyState
            icon={History}
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            action={{ label: t('history.empty.action'), onPress: () => router.push('/build') }}
          />
        ) : (
          <Skeleton rows={5} height={102} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('history.title')}
      eyebrow={t('history.count', { count: rides.length })}
      list={<RideList rides={rides} />}
      action={
        <ExportAllButton
          count={rides.length}
          busy={state?.status === 'running'}
          onChoose={(format) => start(rides, format)}
        />
      }
    >
      {state && <ExportAllStatus state={state} onDismiss={dismiss} />}
    </Screen>
  );
}
