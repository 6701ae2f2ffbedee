import { clamp } from '@smart-trainer/core/range';
import { usualBookendSec, type End } from '../outline/bookends';
import { secondsOf, work, type Part } from '../outline/outline';
import { LEVELS, targetFor, type Level } from './levels';
import { MAIN_SETS, type Style } from './mainSets';

/** The time left for the main part, after the given ends or else the usual ones. */
export const usualRoomSec = (totalSec: number, given: Partial<Record<End, number>> = {}) =>
  totalSec -
  (given.warmup ?? usualBookendSec('warmup', totalSec)) -
  (given.cooldown ?? usualBookendSec('cooldown', totalSec));

/** Once a ride has room for every main set, the largest few take turns, by its length. */
const LARGEST_FEW = 3;
const ROTATING: Style[] = ['threshold', 'vo2max', 'sprint'];

/** The largest main set of a style that fits, or else its smallest. */
export function mainSetFor(
  style: Style,
  roomSec: number,
  all: Part[][] = MAIN_SETS[style],
): Part[] {
  const fitting = all.filter((parts) => secondsOf(parts) <= roomSec);
  const takesTurns = ROTATING.includes(style) && fitting.length === MAIN_SETS[style].length;
  const turn = takesTurns ? Math.round(roomSec / 900) % LARGEST_FEW : 0;
  return fitting.at(-1 - turn) ?? all[0] ?? [];
}

/** A level ridden without a break, for as long as fits and is sensible. */
export function oneEffortFor(level: Level, roomSec: number): Part[] {
  const { doseSec, effortSec } = LEVELS[level];
  const seconds = clamp(roomSec, { min: effortSec.min, max: Math.min(doseSec, effortSec.max) });
  return [work(seconds, targetFor(level, seconds))];
}

const FILLER_PCT: Partial<Record<Style, number>> = {
  recovery: targetFor('recovery'),
  steady: targetFor('endurance'),
  openers: 58,
  ftpTest: 55,
  rampTest: 50,
};

/** The power of the steady riding in a session that has its own. */
export const fillerFor = (style: Style) => FILLER_PCT[style];
