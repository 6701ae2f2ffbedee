import type { RideOverview } from '@smart-trainer/core/ride/schema';
import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import WorkoutChart from '@/components/chart/WorkoutChart';
import Badge from '@/components/ui/Badge';
import ListRow from '@/components/ui/ListRow';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { CORNER, GAP, PALETTE, tint } from '@/constants/Theme';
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
  const picture = ride.workout ? (
    <View style={[styles.tile, styles.chartTile]}>
      <WorkoutChart intervals={ride.workout.intervals} height={32} />
    </View>
  ) : (
    <View aria-hidden style={styles.tile}>
      <Bike size={26} color={PALETTE.sky} />
    </View>
  );
  return (
    <ListRow
      testID="ride-row"
      title={rideName(ride)}
      subtitle={rideDate(ride)}
      leading={picture}
      onPress={() => router.push(`/summary/${ride.id}`)}
    >
      <Row wrap>
        <Text variant="field">{figures.filter(Boolean).join('  ·  ')}</Text>
        {ride.simulated && <Badge label={t('history.demo')} tone="warning" />}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 64,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.tile,
    backgroundColor: tint(PALETTE.sky),
  },
  chartTile: { paddingHorizontal: GAP.xs, backgroundColor: PALETTE.screen },
});
