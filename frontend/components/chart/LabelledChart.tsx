import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { targetWatts } from '@smart-trainer/core/workout/watts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { GAP, PALETTE } from '@/constants/Theme';
import { formatClock, formatDuration } from '@/utils/format';
import { barsOf, chartTopPct } from './geometry';
import { LABEL_HEIGHT, placeLabels } from './labels';
import WorkoutChart from './WorkoutChart';

interface LabelledChartProps {
  intervals: readonly Step[];
  ftpWatts: number;
  /** Of the bars, without the labels above and the axis below. */
  height: number;
  /** The intervals that stand out, from `start` up to but not including `end`. */
  selected?: { start: number; end: number };
  onPressInterval: (index: number) => void;
}

/** The workout's chart with watts on its bars, for a card. It is a shortcut to the list. */
export default function LabelledChart({
  intervals,
  ftpWatts,
  height,
  selected,
  onPressInterval,
}: LabelledChartProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const totalSec = totalSeconds(intervals);
  const topPct = chartTopPct(intervals);
  const bars = barsOf(intervals).map((bar, index) => ({
    ...bar,
    watts: targetWatts(ftpWatts, bar.targetPct),
    isSelected: selected !== undefined && index >= selected.start && index < selected.end,
  }));
  const labels = width > 0 ? placeLabels(bars, { width, height, totalSec, topPct }) : [];
  const leftOf = (index: number) => ((bars[index]?.startSec ?? totalSec) / (totalSec || 1)) * width;
  const thresholdY = height * (1 - 100 / topPct) + 0.5;

  function press({ nativeEvent }: GestureResponderEvent) {
    const second = (nativeEvent.locationX / width) * totalSec;
    const index = bars.findIndex((bar) => second < bar.startSec + bar.durationSec);
    if (index >= 0) onPressInterval(index);
  }

  return (
    <View
      accessible
      role="img"
      testID="workout-chart"
      aria-label={t('editor.chart', { count: bars.length, duration: formatDuration(totalSec) })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={press}
      style={styles.chart}
    >
      <View style={styles.plot}>
        <Svg width={width} height={height} style={styles.layer}>
          <Line
            x1={0}
            x2={width}
            y1={thresholdY}
            y2={thresholdY}
            stroke={PALETTE.outline}
            strokeDasharray="4 4"
          />
        </Svg>
        <WorkoutChart intervals={intervals} height={height} topPct={topPct} />
        {selected && (
          <>
            <View style={[styles.veil, { left: 0, width: leftOf(selected.start) }]} />
            <View style={[styles.veil, { left: leftOf(selected.end), right: 0 }]} />
          </>
        )}
        {labels.map(({ bar, ...box }) => (
          <Text
            key={bar.startSec}
            tone={selected && !bar.isSelected ? 'muted' : 'plain'}
            allowFontScaling={false}
            centered
            style={[styles.label, box]}
          >
            {t('common.watts', { watts: bar.watts })}
          </Text>
        ))}
      </View>
      <Row spread style={styles.axis}>
        {[formatClock(0), t('editor.ftpLine', { watts: ftpWatts }), formatClock(totalSec)].map(
          (mark, place) => (
            <Text key={place} variant="caption" style={styles.mark}>
              {mark}
            </Text>
          ),
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: LABEL_HEIGHT, cursor: 'pointer', userSelect: 'none' },
  // A touch must land on the chart itself, to be measured from its left edge.
  plot: { pointerEvents: 'none' },
  axis: { pointerEvents: 'none', marginTop: GAP.xs },
  layer: { position: 'absolute' },
  veil: { position: 'absolute', top: 0, bottom: 0, backgroundColor: PALETTE.card, opacity: 0.55 },
  label: {
    position: 'absolute',
    fontSize: 11,
    lineHeight: LABEL_HEIGHT,
    fontWeight: '800',
    borderRadius: GAP.xs,
    backgroundColor: PALETTE.card,
  },
  mark: { fontSize: 11, lineHeight: 14 },
});
