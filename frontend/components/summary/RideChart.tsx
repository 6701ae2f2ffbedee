import { zoneOfWatts } from '@smart-trainer/core/export/zones';
import type { Ride } from '@smart-trainer/core/ride/schema';
import { ZONES, type Zone } from '@smart-trainer/core/workout/zones';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { PALETTE, ZONE_COLORS } from '@/constants/Theme';
import { linePath, sliceMetric, valuesOf } from './trace';

interface RideChartProps {
  ride: Pick<Ride, 'samples' | 'ftpWatts'>;
  height: number;
}

const SLICES = 240;
/** Even an easy ride is drawn against FTP, so that it looks easy. */
const LOWEST_TOP = 1.2;
/** A steady effort at a zone's edge keeps one colour, rather than turn into stripes. */
const WOBBLE = 0.04;
/** Heart rate has a scale of its own, in the chart's upper part. */
const HEART = { top: 0.03, height: 0.6, leastSpanBpm: 40 };

function draw({ samples, ftpWatts }: RideChartProps['ride'], height: number) {
  const power = sliceMetric(samples, 'powerW', SLICES);
  const topW = Math.max(ftpWatts * LOWEST_TOP, ...valuesOf(power));
  const powerY = (watts: number) => height * (1 - watts / topW);
  const zoneOf = zoneOfWatts(ftpWatts);
  const columns: Partial<Record<Zone, string>> = {};
  let zone: Zone | null = null;
  for (const { startSec, endSec, value } of power) {
    if (value === null) continue;
    if (zone === null || zoneOf(value * (1 - WOBBLE)) > zone || zoneOf(value * (1 + WOBBLE)) < zone)
      zone = zoneOf(value);
    const column = `M${startSec} ${height}V${powerY(value).toFixed(1)}H${endSec}V${height}z`;
    columns[zone] = (columns[zone] ?? '') + column;
  }

  const heart = sliceMetric(samples, 'hrBpm', SLICES);
  const topBpm = Math.max(...valuesOf(heart));
  const spanBpm = Math.max(HEART.leastSpanBpm, topBpm - Math.min(...valuesOf(heart)));
  const heartY = (bpm: number) => height * (HEART.top + (HEART.height * (topBpm - bpm)) / spanBpm);

  return { columns, ftpY: powerY(ftpWatts), heartLine: linePath(heart, heartY) };
}

/** Power coloured by zone, under heart rate and a dashed line at FTP. Screen readers skip it. */
export default function RideChart({ ride, height }: RideChartProps) {
  const { columns, ftpY, heartLine } = useMemo(() => draw(ride, height), [ride, height]);
  const width = Math.max(1, ride.samples.length);
  return (
    <View aria-hidden style={{ height, alignSelf: 'stretch' }}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="none"
      >
        {ZONES.map(
          (zone) => columns[zone] && <Path key={zone} d={columns[zone]} fill={ZONE_COLORS[zone]} />,
        )}
        {Object.keys(columns).length > 0 && (
          <Line
            x2={width}
            y1={ftpY}
            y2={ftpY}
            stroke={PALETTE.muted}
            strokeDasharray="4 4"
            vectorEffect="non-scaling-stroke"
          />
        )}
        {heartLine !== '' && (
          <Path
            d={heartLine}
            fill="none"
            stroke={PALETTE.text}
            strokeWidth={1.5}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        )}
      </Svg>
    </View>
  );
}
