import { secondsInZones } from '@smart-trainer/core/export/zones';
import type { Ride } from '@smart-trainer/core/ride/schema';
import { readingsOf } from '@smart-trainer/core/ride/summary';
import { ZONES } from '@smart-trainer/core/workout/zones';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '@/components/ui/Card';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { GAP, PALETTE, ZONE_COLORS } from '@/constants/Theme';
import { formatClock } from '@/utils/format';
import LegendItem from './LegendItem';
import RideChart from './RideChart';

interface EffortCardProps {
  ride: Ride;
  chartHeight: number;
}

/** The ride's chart. Its legend gives the time in each zone. */
export default function EffortCard({ ride, chartHeight }: EffortCardProps) {
  const { t } = useTranslation();
  const { zones, hasHeartRate } = useMemo(() => {
    const seconds = secondsInZones(readingsOf(ride.samples, 'powerW'), ride.ftpWatts);
    return {
      zones: ZONES.map((zone, index) => ({ zone, seconds: seconds[index] ?? 0 })).filter(
        ({ seconds }) => seconds > 0,
      ),
      hasHeartRate: readingsOf(ride.samples, 'hrBpm').length > 0,
    };
  }, [ride]);

  if (zones.length === 0 && !hasHeartRate) {
    return (
      <Card>
        <Text tone="muted">{t('summary.nothingToChart')}</Text>
      </Card>
    );
  }

  return (
    <Card testID="ride-chart">
      <View style={styles.chart}>
        <RideChart ride={ride} height={chartHeight} />
        <Row spread aria-hidden>
          {[0, 0.5, 1].map((share) => (
            <Text key={share} variant="caption">
              {formatClock(ride.samples.length * share)}
            </Text>
          ))}
        </Row>
      </View>
      <View style={styles.legend}>
        {zones.map(({ zone, seconds }) => (
          <LegendItem
            key={zone}
            mark="block"
            color={ZONE_COLORS[zone]}
            label={t('summary.legend.zone', { zone, time: formatClock(seconds) })}
          />
        ))}
        {zones.length > 0 && (
          <LegendItem
            mark="dashes"
            color={PALETTE.muted}
            label={t('summary.legend.ftp', { watts: ride.ftpWatts })}
          />
        )}
        {hasHeartRate && (
          <LegendItem mark="line" color={PALETTE.text} label={t('summary.legend.heartRate')} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: GAP.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.md, rowGap: GAP.xs },
});
