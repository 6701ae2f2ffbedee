import type { Interval } from '@smart-trainer/core/workout/intervals';
import { zoneOf } from '@smart-trainer/core/workout/zones';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/Text';
import { CORNER, PALETTE, ZONE_COLORS } from '@/constants/Theme';
import { useRideValue } from '@/stores/ride';
import { formatClock } from '@/utils/format';
import IntervalProgress from './IntervalProgress';
import type { RideLayout } from './layout';

interface IntervalStripProps {
  intervals: readonly Interval[];
  layout: RideLayout;
}

const joined = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' · ');

/** The current interval and the next. */
export default function IntervalStrip({ intervals, layout }: IntervalStripProps) {
  const { t } = useTranslation();
  const index = useRideValue((view) => view.intervalIndex);
  const nextW = useRideValue((view) => view.nextTargetW);
  const [current, next] = intervals.slice(index);
  const scale = layout.scale * (layout.shape === 'wide' ? 1.35 : 1);

  const cadenceOf = ({ cadenceRpm }: Interval) =>
    cadenceRpm ? t('ride.interval.cadence', { rpm: cadenceRpm }) : undefined;
  const half = (testID: string, label: string, words: string, isNext = false) => (
    <View accessible testID={testID} style={isNext ? styles.next : styles.current}>
      <Text variant="label" {...ONE_LINE} style={{ fontSize: 11 * layout.scale }}>
        {label}
      </Text>
      <Text variant="heading" {...ONE_LINE} style={{ fontSize: 18 * scale }}>
        {words}
      </Text>
    </View>
  );

  return (
    <View style={[styles.strip, { height: layout.interval, paddingHorizontal: 12 * scale }]}>
      {current
        ? half(
            'ride-interval',
            t('ride.interval.position', { number: index + 1, total: intervals.length }),
            joined(t(`common.kind.${current.kind}`), cadenceOf(current)),
          )
        : half('ride-interval', t('ride.interval.finished'), t('ride.interval.easy'))}
      {next &&
        half(
          'ride-next',
          joined(t('ride.interval.next'), t(`common.kind.${next.kind}`)),
          joined(t('common.watts', { watts: nextW }), formatClock(next.durationSec)),
          true,
        )}
      {current &&
        !next &&
        half('ride-next', t('ride.interval.next'), t('ride.interval.last'), true)}
      {current && (
        <IntervalProgress
          durationSec={current.durationSec}
          colour={ZONE_COLORS[zoneOf(current.targetPct)]}
          height={5 * scale}
        />
      )}
    </View>
  );
}

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingBottom: 4,
    borderRadius: CORNER.input,
    backgroundColor: PALETTE.card,
    overflow: 'hidden',
  },
  current: { flex: 1 },
  next: { alignItems: 'flex-end' },
});
