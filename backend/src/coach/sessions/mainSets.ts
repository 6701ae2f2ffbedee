import { recovery, repeat, work, type Part } from '../outline/outline';
import type { Level } from './levels';

const MIN = 60;

/** Reps, minutes on, percent of FTP, minutes between, and a cadence where it matters. */
const reps = (count: number, on: number, pct: number, off: number, rpm?: number): Part[] => [
  repeat(count, [work(Math.round(on * MIN), pct, rpm)], recovery(off * MIN)),
];

/** Sets of short efforts, in seconds on and off. */
const bursts = (sets: number, count: number, on: number, off: number, pct: number, gap = 5) => [
  repeat(sets, [repeat(count, [work(on, pct)], recovery(off))], recovery(gap * MIN)),
];

const overUnders = (sets: number, pairs: number, off: number): Part[] => [
  repeat(sets, [repeat(pairs, [work(2 * MIN, 92), work(MIN, 106)])], recovery(off * MIN)),
];

/** Up through the rungs of [minutes, percent] and down again. */
const pyramid = (off: number, ...rungs: [number, number][]): Part[] =>
  [...rungs, ...rungs.toReversed().slice(1)]
    .flatMap(([minutes, pct]) => [recovery(off * MIN), work(minutes * MIN, pct)])
    .slice(1);

const drills = (count: number, on: number, off: number): Part[] => [
  repeat(count, [work(on * MIN, 70, 105)], recovery(off * MIN, 55)),
];

const waves = (count: number, minutes: number): Part[] => [
  repeat(count, [work(minutes * MIN, 65), work((minutes / 2) * MIN, 72, 95)]),
];

const attacks = (sets: number, count: number): Part[] => [
  repeat(sets, [repeat(count, [work(20, 145), work(100, 86)])], recovery(4 * MIN)),
];

const openers = (count: number, lead: Part[] = []): Part[] => [
  ...lead,
  repeat(count, [work(MIN, 115), recovery(3 * MIN, 55)]),
];

const rising = (minutes: number): Part[] =>
  [70, 78, 86, 94, 102].map((pct) => work(minutes * MIN, pct));

const then = (first: Part[], off: number, second: Part[]) => [
  ...first,
  recovery(off * MIN),
  ...second,
];

/**
 * The main sets of each kind of session, from the smallest to the most that a session should hold.
 * A longer ride adds endurance riding around the last, not more intensity.
 */
// prettier-ignore
export const MAIN_SETS = {
  recovery: [[]],
  endurance: [[], waves(2, 6), waves(3, 6), waves(3, 8), waves(4, 8), waves(4, 10), waves(5, 10), waves(5, 12), waves(6, 12), waves(6, 14), waves(6, 16)],
  steady: [[]],
  tempo: [reps(1, 3, 82, 0), reps(2, 5, 84, 2), reps(2, 8, 84, 2), reps(2, 10, 83, 3), reps(2, 14, 82, 3), reps(3, 12, 82, 2), reps(3, 15, 82, 3), reps(2, 25, 80, 5), reps(3, 20, 80, 4), reps(3, 25, 80, 5)],
  sweetSpot: [reps(1, 3, 90, 0), reps(2, 5, 92, 2), reps(2, 8, 91, 3), reps(2, 10, 90, 3), reps(3, 8, 91, 2), reps(3, 10, 90, 3), reps(3, 12, 90, 2), reps(2, 20, 90, 5), reps(3, 15, 90, 4), reps(3, 20, 89, 5)],
  threshold: [reps(2, 1, 102, 0.5), reps(2, 3, 102, 1), reps(2, 5, 100, 2), reps(3, 4, 102, 2), reps(3, 5, 100, 2), reps(2, 10, 98, 4), reps(4, 5, 102, 2), reps(3, 8, 98, 3), reps(5, 5, 101, 2), reps(2, 15, 96, 5), reps(6, 5, 100, 2), reps(3, 10, 98, 5), reps(3, 12, 97, 4), reps(2, 20, 96, 8), reps(4, 10, 98, 5), reps(3, 15, 96, 6), reps(4, 12, 96, 5), reps(3, 18, 95, 7)],
  vo2max: [reps(2, 1, 120, 0.5), reps(4, 1, 120, 1), reps(4, 1.5, 118, 1.5), reps(4, 2, 118, 2), reps(5, 2, 118, 2), reps(4, 3, 115, 3), reps(5, 3, 115, 3), reps(4, 4, 112, 4), reps(8, 2, 118, 2), reps(6, 3, 115, 3), reps(9, 2, 116, 2), reps(5, 4, 112, 4), reps(5, 5, 108, 5), reps(6, 4, 112, 4)],
  anaerobic: [reps(2, 0.5, 140, 1), reps(5, 0.5, 140, 2), reps(5, 1, 135, 3), reps(6, 1, 135, 3), reps(8, 1, 135, 3), reps(7, 1.5, 128, 4), reps(10, 1, 135, 4)],
  sprint: [reps(2, 1 / 6, 180, 2), reps(4, 0.25, 180, 3), reps(5, 0.25, 180, 3), reps(6, 0.25, 180, 3), reps(6, 1 / 3, 170, 4), reps(8, 0.25, 180, 4), reps(8, 1 / 3, 170, 5), bursts(2, 5, 15, 240, 180, 8), bursts(2, 4, 30, 300, 160, 10), bursts(3, 4, 15, 240, 180, 8)],
  overUnder: [overUnders(1, 2, 0), overUnders(1, 4, 0), overUnders(2, 2, 3), overUnders(2, 3, 4), overUnders(2, 4, 5), overUnders(3, 3, 5), overUnders(3, 4, 5), overUnders(4, 4, 5)],
  onOff: [bursts(1, 4, 30, 30, 120), bursts(1, 10, 30, 30, 120), bursts(2, 8, 30, 30, 120, 4), bursts(2, 10, 30, 30, 120), bursts(3, 10, 30, 30, 120), bursts(3, 12, 30, 30, 120)],
  microbursts: [bursts(1, 8, 15, 15, 150), bursts(1, 20, 15, 15, 150), bursts(2, 20, 15, 15, 150), bursts(3, 20, 15, 15, 150)],
  ronnestad: [bursts(1, 13, 30, 15, 120), bursts(2, 13, 30, 15, 120, 3), bursts(3, 13, 30, 15, 120, 3)],
  billat: [bursts(1, 6, 30, 30, 120), bursts(1, 12, 30, 30, 120), bursts(1, 16, 30, 30, 120), bursts(1, 20, 30, 30, 120)],
  tabata: [[repeat(8, [work(20, 160), recovery(10)])]],
  seiler: [reps(2, 8, 105, 2), reps(3, 8, 105, 2), reps(4, 8, 105, 2)],
  norwegian: [reps(4, 4, 110, 3)],
  pyramid: [pyramid(0.5, [0.5, 120], [1, 115]), pyramid(1, [1, 115], [2, 108]), pyramid(1, [1, 118], [2, 112], [3, 106]), pyramid(2, [1, 118], [2, 112], [3, 108], [4, 104]), pyramid(2, [1, 118], [2, 112], [3, 108], [4, 104], [5, 100]), pyramid(3, [2, 112], [4, 104], [6, 98], [8, 95])],
  highCadence: [drills(2, 1, 1), drills(4, 2, 1), drills(5, 2, 2), drills(6, 3, 2), drills(8, 3, 2)],
  lowCadence: [reps(1, 3, 85, 0, 55), reps(3, 3, 85, 1.5, 55), reps(3, 4, 85, 3, 55), reps(4, 5, 85, 3, 55), reps(5, 5, 85, 3, 55), reps(5, 6, 85, 4, 55), reps(5, 8, 85, 4, 55)],
  climb: [reps(1, 3, 92, 0, 75), reps(1, 10, 92, 0, 75), reps(2, 10, 92, 3, 75), reps(2, 12, 92, 4, 75), reps(2, 18, 91, 5, 75), reps(2, 20, 91, 6, 75), reps(3, 20, 90, 6, 75)],
  race: [attacks(1, 2), attacks(1, 5), attacks(2, 4), attacks(2, 6), attacks(3, 5), attacks(3, 7)],
  openers: [openers(1), openers(3), openers(3, [work(3 * MIN, 90), recovery(3 * MIN, 55)])],
  mixed: [reps(2, 1, 110, 1), then(reps(1, 5, 90, 0), 2, reps(3, 1, 115, 1)), then(reps(1, 8, 90, 0), 3, reps(4, 1, 118, 1)), then(reps(2, 7, 92, 3), 4, reps(4, 1, 118, 2)), then(reps(2, 10, 92, 3), 5, reps(4, 2, 115, 2)), then(reps(2, 15, 90, 5), 5, reps(5, 2, 115, 2))],
  rising: [1, 2, 3, 4, 5, 6, 8, 10, 12].map(rising),
  ftpTest: [reps(1, 20, 105, 0), then(reps(3, 1, 100, 1, 100), 5, reps(1, 20, 105, 0)), then(then(reps(3, 1, 100, 1, 100), 3, reps(1, 5, 110, 0)), 10, reps(1, 20, 105, 0))],
  rampTest: [Array.from({ length: 19 }, (_, index) => work(MIN, 52 + 6 * index))],
} satisfies Record<Level, Part[][]> & Record<string, Part[][]>;

export type Style = keyof typeof MAIN_SETS;
