import type { RideOverview } from '@smart-trainer/core/ride/schema';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import WorkoutThumbnail from '@/components/chart/WorkoutThumbnail';
import Badge from '@/components/ui/Badge';
import ListRow from '@/components/ui/ListRow';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { formatClock, formatFigure } from '@/utils/format';
import { rideDate, rideName } from './rideLabels';

interface RideRowProps {
  ride: RideOverview;
}

export default function RideRow({ ride }: RideRowProps) {
  const { t } = useTranslation();
  const { durationSec, avgPowerW, tss } = ride.summary;
  const figures = [
    formatClock(durationSec),
    avgPowerW !== null && t('common.watts', { watts: formatFigure(avgPowerW) }),
    tss !== null && t('history.tss', { tss: formatFigure(tss) }),
  ];

  return (
    <ListRow
      testID="ride-row"
      title={rideName(ride)}
      subtitle={rideDate(ride)}
      leading={<WorkoutThumbnail intervals={ride.workout?.intervals} />}
      onPress={() => router.push(`/summary/${ride.id}`)}
    >
      <Row wrap>
        <Text variant="field">{figures.filter(Boolean).join('  ·  ')}</Text>
        {ride.simulated && <Badge label={t('history.demo')} tone="warning" />}
      </Row>
    </ListRow>
  );
}
