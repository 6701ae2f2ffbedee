import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { percentOfFtp } from '@smart-trainer/core/workout/watts';
import type { Reading } from './reading';
import { flatten, has, is, valueOf, type Token } from './token';

/** Above this percent of FTP, nobody holds an effort for more than two minutes. */
const HOLDABLE = { pct: 135, seconds: 120 };

/** A power in percent of FTP. One with no unit is percent, unless only watts make sense. */
export function inPercent(power: Token, heldSec: number, reading: Reading): Token {
  const { ftpWatts, notes } = reading;
  const all = flatten(reading.tokens);
  const highest = Math.max(...power.values);
  const isTooHigh = (token: Token) =>
    is(token, 'number') && valueOf(token) > WORKOUT_LIMITS.targetPct.max;
  const speaksInWatts = !has(all, 'percent') && (has(all, 'watts') || all.some(isTooHigh));
  const isGuessed =
    is(power, 'number') &&
    (speaksInWatts || isTooHigh(power) || (highest > HOLDABLE.pct && heldSec > HOLDABLE.seconds));
  const couldBePercent = !isTooHigh(power) || (heldSec > 0 && heldSec <= 60);
  if (isGuessed && couldBePercent) notes.add('note.readAsWatts', { words: reading.quote([power]) });
  const isWatts = isGuessed || is(power, 'watts');
  const values = power.values.map((value) => (isWatts ? percentOfFtp(ftpWatts, value) : value));
  return { ...power, tag: 'percent', values };
}
