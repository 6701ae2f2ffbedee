import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import RideSummary from '@/components/summary/RideSummary';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import Skeleton from '@/components/ui/Skeleton';
import { useRecords } from '@/stores/records';

export default function SummaryScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const overview = useRecords(({ rides }) => rides?.find((ride) => ride.id === id.toLowerCase()));
  const isLoading = useRecords(({ rides }) => rides === null);

  if (overview) return <RideSummary key={overview.id} overview={overview} />;
  return (
    <Screen title={t('summary.title')} backTo="/history">
      {isLoading ? (
        <Skeleton height={180} />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('summary.missing.title')}
          message={t('summary.missing.message')}
          action={{ label: t('summary.toHistory'), onPress: () => router.dismissTo('/history') }}
        />
      )}
    </Screen>
  );
}
