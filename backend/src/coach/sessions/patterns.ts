import type { Style } from './mainSets';

/** Named patterns of short efforts: seconds on and off, and the reps and rest of one set. */
export const ON_OFF: Partial<
  Record<Style, { on: number; off: number; reps: number; gapSec: number }>
> = {
  tabata: { on: 20, off: 10, reps: 8, gapSec: 300 },
  ronnestad: { on: 30, off: 15, reps: 13, gapSec: 180 },
  billat: { on: 30, off: 30, reps: 12, gapSec: 300 },
  onOff: { on: 30, off: 30, reps: 10, gapSec: 300 },
  microbursts: { on: 15, off: 15, reps: 20, gapSec: 300 },
};

/** What the name of a session says about its efforts, where the rider says no more. */
export const IMPLIED: Partial<Record<Style, { pct?: number; seconds?: number; restSec?: number }>> =
  {
    tabata: { pct: 160 },
    ronnestad: { pct: 120 },
    billat: { pct: 120 },
    microbursts: { pct: 150 },
    seiler: { pct: 105, seconds: 480, restSec: 120 },
    norwegian: { pct: 110, seconds: 240, restSec: 180 },
    openers: { pct: 115, seconds: 60, restSec: 180 },
    lowCadence: { pct: 85, seconds: 300 },
    highCadence: { pct: 70, seconds: 120 },
    overUnder: { seconds: 540 },
    climb: { seconds: 360 },
    race: { seconds: 45 },
    ftpTest: { pct: 105, restSec: 600 },
  };

export const OVER_UNDER = { under: { seconds: 120, pct: 95 }, over: { seconds: 60, pct: 105 } };
