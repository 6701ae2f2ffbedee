import { router } from 'expo-router';
import AppWindow from 'lucide-react-native/icons/app-window';
import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import Skeleton from '@/components/ui/Skeleton';

interface NoRideProps {
  status: 'looking' | 'none' | 'elsewhere';
}

export default function NoRide({ status }: NoRideProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('ride.title')}>
      {status === 'looking' ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon={status === 'none' ? Bike : AppWindow}
          title={t(`ride.${status}.title`)}
          message={t(`ride.${status}.message`)}
          action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
        />
      )}
    </Screen>
  );
}
