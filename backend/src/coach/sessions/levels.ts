import type { Range } from '@smart-trainer/core/range';
import { ZONE_TOPS_PCT } from '@smart-trainer/core/workout/zones';

const [z1, z2, , z4, z5, z6] = ZONE_TOPS_PCT;

interface LevelFacts {
  topPct: number;
  /** The target of an effort up to each length, in seconds. The last serves for anything longer. */
  targets: [upToSec: number, pct: number][];
  /** How long one effort usually is, and can sensibly be. */
  effortSec: Range & { usual: number };
  /** The most time at this level that one session should hold. */
  doseSec: number;
}

const facts = (
  topPct: number,
  targets: LevelFacts['targets'],
  [min, usual, max]: [number, number, number],
  doseMinutes: number,
): LevelFacts => ({ topPct, targets, effortSec: { min, usual, max }, doseSec: doseMinutes * 60 });

/** The training levels, easiest first. They are the power zones, with sweet spot across 3 and 4. */
// prettier-ignore
export const LEVELS = {
  recovery: facts(z1, [[0, 50]], [10, 600, Infinity], 300),
  endurance: facts(z2, [[0, 68]], [10, 900, Infinity], 300),
  tempo: facts(87, [[0, 82]], [180, 900, 5400], 75),
  sweetSpot: facts(94, [[0, 90]], [180, 720, 3600], 60),
  threshold: facts(z4, [[720, 100], [1200, 97], [3600, 95]], [240, 480, 2400], 45),
  vo2max: facts(z5, [[90, 120], [180, 115], [240, 112], [300, 110], [480, 106]], [20, 180, 480], 20),
  anaerobic: facts(z6 - 1, [[30, 145], [60, 135], [120, 125]], [20, 60, 150], 10),
  sprint: facts(Infinity, [[15, 180], [20, 170], [30, 160], [60, 150]], [1, 15, 45], 3),
};
export type Level = keyof typeof LEVELS;
export const LEVEL_ORDER = Object.keys(LEVELS) as Level[];

export const levelOf = (pct: number): Level =>
  LEVEL_ORDER.find((level) => pct <= LEVELS[level].topPct) ?? 'sprint';

/** The powers of a level, in whole percents. */
export function rangeOf(level: Level): Range {
  const below = LEVEL_ORDER[LEVEL_ORDER.indexOf(level) - 1];
  return { min: below ? LEVELS[below].topPct + 1 : 0, max: LEVELS[level].topPct };
}

export function targetFor(level: Level, seconds = LEVELS[level].effortSec.usual) {
  const { targets } = LEVELS[level];
  const [, pct = 0] = targets.find(([upToSec]) => seconds <= upToSec) ?? targets.at(-1) ?? [];
  return pct;
}

/** The level at which an effort of this length is hard, and can still be repeated. */
export function hardLevelFor(seconds: number): Level {
  if (seconds <= 30) return 'sprint';
  if (seconds <= 75) return 'anaerobic';
  return seconds <= 360 ? 'vo2max' : 'threshold';
}

/** The recovery that a coach would give after this effort. */
export function usualRestSec(effortSec: number, pct: number) {
  const level = levelOf(pct);
  if (level === 'sprint') return effortSec <= 15 ? 180 : 240;
  if (level === 'anaerobic') return Math.min(240, Math.max(60, effortSec * 2));
  if (level === 'vo2max') return Math.min(240, effortSec);
  return Math.min(300, Math.max(60, Math.round((effortSec * 0.4) / 60) * 60));
}

export const SHORTEST_BLOCK_SEC = 480;

export const isTooLongToHold = (level: Level, seconds: number) =>
  LEVELS[level].topPct > LEVELS.threshold.topPct &&
  seconds >= Math.max(SHORTEST_BLOCK_SEC, 1.5 * LEVELS[level].effortSec.max);
