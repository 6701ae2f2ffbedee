import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PALETTE } from '@/constants/Theme';
import { useRideValue } from '@/stores/ride';
import IntervalStrip from './IntervalStrip';
import { useRideLayout } from './layout';
import LoadAdjuster from './LoadAdjuster';
import MainFigures from './MainFigures';
import MinorFigures from './MinorFigures';
import NoticeStrip from './NoticeStrip';
import ProgressChart from './ProgressChart';
import RideControls from './RideControls';
import RideHeader from './RideHeader';

/** Arranges the ride's parts for the window. It renders again only when the window changes. */
export default function LiveRide() {
  const setup = useRideValue((view) => view.setup);
  const { workout } = setup;
  const hasPlan = workout !== null;
  const layout = useRideLayout(hasPlan);
  const { gap, shape } = layout;

  const chartWidth = shape === 'wide' ? layout.width : layout.power.width;
  const main = <MainFigures layout={layout} />;
  const minor = <MinorFigures layout={layout} hasPlan={hasPlan} />;
  const interval = workout && <IntervalStrip intervals={workout.intervals} layout={layout} />;
  const chart = (
    <ProgressChart
      setup={setup}
      box={{ width: chartWidth, height: layout.chart }}
      scale={layout.scale}
    />
  );
  const notice = <NoticeStrip layout={layout} />;
  const adjuster = <LoadAdjuster setup={setup} layout={layout} />;
  const controls = <RideControls layout={layout} hasPlan={hasPlan} />;

  const halves = (left: ReactNode, right: ReactNode) => (
    <View style={[styles.halves, { gap }]}>
      <View style={[styles.half, { gap }]}>{left}</View>
      <View style={[styles.half, { gap }]}>{right}</View>
    </View>
  );

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <View style={{ padding: gap, gap }}>
        <RideHeader layout={layout} />
        {shape === 'tall' && (
          <>
            {main}
            {minor}
            {interval}
            {chart}
            {notice}
            {adjuster}
            {controls}
          </>
        )}
        {shape === 'split' &&
          halves(
            <>
              {main}
              {minor}
            </>,
            <>
              {interval}
              {chart}
              {notice}
              {adjuster}
              {controls}
            </>,
          )}
        {shape === 'wide' && (
          <>
            {main}
            {interval ? halves(interval, minor) : minor}
            {chart}
            {notice}
            {halves(adjuster, controls)}
          </>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTE.screen, overflow: 'hidden' },
  halves: { flexDirection: 'row' },
  half: { flex: 1 },
});
