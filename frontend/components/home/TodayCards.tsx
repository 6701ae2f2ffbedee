import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { usePlannedWorkouts } from '@/hooks/usePlannedWorkouts';
import { useRecords } from '@/stores/records';
import PlannedCard from './PlannedCard';

interface TodayCardsProps {
  now: Date;
}

export default function TodayCards({ now }: TodayCardsProps) {
  const { t } = useTranslation();
  const hasWorkouts = useRecords((records) => records.workouts.length > 0);
  const planned = usePlannedWorkouts(now);

  if (planned.length > 0) {
    const toRideFirst = [...planned].sort((a, b) => Number(a.item.done) - Number(b.item.done));
    return toRideFirst.map((entry) => <PlannedCard key={entry.item.id} {...entry} />);
  }
  if (!hasWorkouts) {
    return (
      <Card>
        <EmptyState
          icon={Sparkles}
          title={t('home.noWorkouts.title')}
          message={t('home.noWorkouts.message')}
          action={{ label: t('home.noWorkouts.action'), onPress: () => router.push('/build') }}
        />
      </Card>
    );
  }
  return (
    <Card title={t('home.nothingPlanned.title')}>
      <Text tone="muted">{t('home.nothingPlanned.message')}</Text>
      <Row wrap>
        <Button
          small
          variant="light"
          label={t('home.nothingPlanned.library')}
          onPress={() => router.navigate('/library')}
        />
        <Button
          small
          variant="secondary"
          label={t('home.nothingPlanned.plan')}
          onPress={() => router.navigate('/plan')}
        />
      </Row>
    </Card>
  );
}
