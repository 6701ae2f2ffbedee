import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ZONE_COLORS } from '@/constants/Theme';
import { barsOf, chartTopPct, zonePaths } from './geometry';

interface WorkoutChartProps {
  intervals: readonly Step[];
  height: number;
  /** The percent of FTP at the upper edge, for lining up with something drawn over the chart. */
  topPct?: number;
}

/** Stretches to its parent's width without measuring it. Screen readers skip it. */
export default function WorkoutChart({
  intervals,
  height,
  topPct = chartTopPct(intervals),
}: WorkoutChartProps) {
  const totalSec = totalSeconds(intervals);
  return (
    <View aria-hidden style={{ height, alignSelf: 'stretch' }}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${totalSec} ${topPct}`}
        preserveAspectRatio="none"
      >
        {zonePaths(barsOf(intervals), totalSec, topPct).map(({ zone, path }) => (
          <Path key={zone} d={path} fill={ZONE_COLORS[zone]} />
        ))}
      </Svg>
    </View>
  );
}
