import type { RideSetup } from '@smart-trainer/core/ride/journal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { chartTopPct } from '@/components/chart/geometry';
import WorkoutChart from '@/components/chart/WorkoutChart';
import Text from '@/components/ui/Text';
import { CORNER, GAP, PALETTE } from '@/constants/Theme';
import ChartCursor from './ChartCursor';
import type { Box } from './layout';
import PowerLine from './PowerLine';

interface ProgressChartProps {
  setup: RideSetup;
  box: Box;
  scale: number;
}

/** Room above the plan's highest bar for a rider who goes over it. */
const HEADROOM = 1.15;
const FREE_RIDE_TOP_PCT = 160;

export default function ProgressChart({ setup, box, scale }: ProgressChartProps) {
  const { t } = useTranslation();
  const { workout, ftpWatts } = setup;
  const topPct = workout ? chartTopPct(workout.intervals) * HEADROOM : FREE_RIDE_TOP_PCT;
  const ftpY = box.height * (1 - 100 / topPct);
  return (
    <View
      accessible
      role="img"
      aria-label={t(workout ? 'ride.chart.workout' : 'ride.chart.free')}
      style={[styles.chart, box]}
    >
      {workout && (
        <>
          <WorkoutChart intervals={workout.intervals} height={box.height} topPct={topPct} />
          <ChartCursor />
        </>
      )}
      <Svg {...box} style={styles.over}>
        <Line x2={box.width} y1={ftpY} y2={ftpY} stroke={PALETTE.outline} strokeDasharray="4 4" />
        <PowerLine box={box} topW={(ftpWatts * topPct) / 100} strokeWidth={2 * scale} />
      </Svg>
      {!workout && (
        <Text
          variant="label"
          allowFontScaling={false}
          style={[styles.ftp, { bottom: box.height - ftpY, fontSize: 11 * scale }]}
        >
          {t('ride.chart.ftp')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { borderRadius: CORNER.tile, backgroundColor: PALETTE.card, overflow: 'hidden' },
  over: { position: 'absolute' },
  ftp: { position: 'absolute', right: GAP.sm },
});
