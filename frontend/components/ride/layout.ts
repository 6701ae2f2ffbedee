import { clamp } from '@smart-trainer/core/range';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface Box {
  width: number;
  height: number;
}

/**
 * Every part of the Ride screen gets a size that depends on the window alone. So nothing scrolls,
 * and no notice or figure can move a control under a thumb that is already on its way.
 */
export interface RideLayout {
  /** One column; figures beside the rest, on a phone on its side; or rows across a large screen. */
  shape: 'tall' | 'split' | 'wide';
  /** Multiplies the size of text and icons. */
  scale: number;
  gap: number;
  /** The width inside the screen's edges. */
  width: number;
  header: number;
  power: Box;
  /** Target and time left. */
  main: Box;
  /** Cadence, heart rate and elapsed time. */
  minor: Box;
  interval: number;
  chart: number;
  notice: number;
  adjuster: number;
  controls: number;
}

const share = (length: number, parts: number, gap: number) => (length - gap * (parts - 1)) / parts;

function tall(window: Box, hasPlan: boolean): RideLayout {
  const scale = clamp(Math.min(window.width / 390, window.height / 780), { min: 0.9, max: 1.45 });
  const gap = window.height < 700 ? 6 : Math.round(8 * scale);
  const width = window.width - 2 * gap;
  const bar = Math.round(52 * scale);
  const fixed = { header: bar - 2, notice: bar + 4, adjuster: bar, controls: bar + 14 };
  const interval = hasPlan ? bar + 6 : 0;
  const rest = window.height - (4 * bar + 16) - interval - (hasPlan ? 10 : 9) * gap;
  return {
    ...fixed,
    shape: 'tall',
    scale,
    gap,
    width,
    interval,
    power: { width, height: rest * 0.37 },
    main: { width: share(width, 2, gap), height: rest * 0.25 },
    minor: { width: share(width, 3, gap), height: rest * 0.18 },
    chart: rest * 0.2,
  };
}

function split(window: Box, hasPlan: boolean): RideLayout {
  const gap = 6;
  const width = window.width - 2 * gap;
  const column = share(width, 2, gap);
  const fixed = { header: 44, notice: 52, adjuster: 48, controls: 56 };
  const interval = hasPlan ? 54 : 0;
  const body = window.height - fixed.header - 3 * gap;
  const figures = body - 2 * gap;
  const bars = fixed.notice + fixed.adjuster + fixed.controls + interval;
  return {
    ...fixed,
    shape: 'split',
    scale: column < 380 ? 0.9 : 1,
    gap,
    width,
    interval,
    power: { width: column, height: figures * 0.45 },
    main: { width: share(column, 2, gap), height: figures * 0.33 },
    minor: { width: share(column, 3, gap), height: figures * 0.22 },
    chart: body - bars - (hasPlan ? 4 : 3) * gap,
  };
}

function wide(window: Box, hasPlan: boolean): RideLayout {
  const scale = clamp(Math.min(window.width / 1000, window.height / 640), { min: 1, max: 2.4 });
  const gap = Math.round(10 * scale);
  const width = window.width - 2 * gap;
  const bar = Math.round(48 * scale);
  const controls = Math.round(60 * scale);
  const rest = window.height - 2 * bar - controls - 7 * gap;
  const figures = width - 2 * gap;
  return {
    shape: 'wide',
    scale,
    gap,
    width,
    header: bar,
    notice: bar,
    adjuster: controls,
    controls,
    power: { width: figures * 0.4, height: rest * 0.44 },
    main: { width: figures * 0.3, height: rest * 0.44 },
    minor: { width: share(hasPlan ? share(width, 2, gap) : width, 3, gap), height: rest * 0.22 },
    interval: rest * 0.22,
    chart: rest * 0.34,
  };
}

export function useRideLayout(hasPlan: boolean): RideLayout {
  const window = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const width = window.width - left - right;
  const height = window.height - top - bottom;
  return useMemo(() => {
    if (width < height * 1.1) return tall({ width, height }, hasPlan);
    return height < 540 ? split({ width, height }, hasPlan) : wide({ width, height }, hasPlan);
  }, [width, height, hasPlan]);
}
