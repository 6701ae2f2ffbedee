import type { Reading } from '../../language/reading';
import { is, valueOf, type Token } from '../../language/token';
import { sayDuration } from '../../messages';
import {
  hasIntensity,
  isCounted,
  isEnd,
  isLedBy,
  isPair,
  isRest,
  isWork,
  lengthOf,
  roundsOf,
  says,
  secondsIn,
  statedPct,
  type Piece,
} from '../piece';

const scaled = (time: Token, factor: number): Token => ({
  ...time,
  values: time.values.map((value) => value * factor),
  doubt: undefined,
});

/** A number with no unit is minutes, unless nobody would ride that: "30/30", "10x30 sprints". */
function isSeconds(piece: Piece, before?: Piece, after?: Piece) {
  const numbers = piece.time?.values.map((seconds) => seconds / 60) ?? [];
  const least = Math.min(...numbers);
  const count = piece.counts.at(-1) ?? 1;
  const pct = statedPct(piece);
  if (least < 10 || isEnd(piece)) return false;
  if (isRest(piece)) return least >= 20 || (!!before && secondsIn(before) <= 90);
  if (isPair(piece))
    return !(piece.counts.length === 1 && count <= 3 && least === 10 && pct <= 105);
  if (numbers.length > 2) return least >= 15 && count < numbers.length && (pct === 0 || pct > 105);
  if (piece.role === 'on' && after)
    return after.time?.doubt === 'bare' ? secondsIn(after) >= 600 : secondsIn(after) < 60;
  if (says(piece, 'surge')) return true;
  if (!isCounted(piece)) return piece.level?.level === 'sprint' && least <= 30;
  const isTooMuch = count * least > 150 && (pct === 0 || pct >= 95);
  return pct > 120 || (least >= 15 && (pct > 105 || isTooMuch));
}

const mayBePlural = (piece: Piece) =>
  piece.time?.doubt === 'plural' &&
  secondsIn(piece) <= 20 &&
  piece.counts.length === 1 &&
  roundsOf(piece) <= 5;

/** "2x20s at threshold" are twenties, not seconds. */
function isPluralMinutes(piece: Piece) {
  const pct = statedPct(piece);
  if (!mayBePlural(piece) || piece.cadence) return false;
  return secondsIn(piece) < 10 ? pct <= 120 : pct > 0 && pct <= 105;
}

/** "1:30" is an hour and a half where it is the length of the ride. */
function isHours(piece: Piece, timed: Piece[]) {
  const { time } = piece;
  if (time?.doubt !== 'clock' || time.link || isCounted(piece) || says(piece, 'reps')) return false;
  const holdsOthers = piece === timed[0] && isLedBy(timed[1], 'with');
  const isWhole =
    timed.length === 1 ||
    (isWork(piece) && (holdsOthers || says(piece, 'total', 'bike', 'workout')));
  return isWhole && valueOf(time) >= 20 && valueOf(time) <= 300;
}

/** Whether anything beside a number with no unit shows that it is a length at all. */
const isSurelyTime = (piece: Piece) =>
  !!piece.role ||
  isCounted(piece) ||
  (hasIntensity(piece) && piece.time?.values.length !== 2) ||
  isPair(piece) ||
  says(piece, 'ladder') ||
  !!piece.form ||
  is(piece.tokens[0], 'for');

/** The 13 of "3x13 30/15" counts reps, and the 12 of "3x12 (2 min under, 1 min over)" is minutes. */
function countsPattern(piece: Piece, first: Piece, second?: Piece) {
  if (piece.time?.doubt !== 'bare' || !isCounted(piece) || isCounted(first)) return false;
  // "2 sets of 5, 15 s each".
  const isRepLength =
    !first.role && !isPair(first) && secondsIn(first) < 60 && !hasIntensity(first);
  if (says(piece, 'sets') && isRepLength) return true;
  const isOnOff = first.role === 'on' && !!second;
  const roundSec = isOnOff ? lengthOf(first, second) : isPair(first) ? 2 * secondsIn(first) : 0;
  return roundSec > 0 && (roundSec < 120 || secondsIn(piece) % roundSec !== 0);
}

/** Settles the times that can be read two ways, and says so where the reading is a guess. */
export function settleUnits(pieces: Piece[], reading: Reading) {
  const timed = pieces.filter((piece) => piece.time);
  timed.forEach((piece, index) => {
    const [before, after] = [timed[index - 1], timed[index + 1]];
    const { time } = piece;
    if (!time) return;
    const holdsPattern = isCounted(piece) && !!after && (isPair(after) || after.role === 'on');
    const isBare = time.doubt === 'bare';
    const isLarger = isPluralMinutes(piece) || isHours(piece, timed);
    if (isLarger) piece.time = scaled(time, 60);
    else if (isBare && !holdsPattern && isSeconds(piece, before, after))
      piece.time = scaled(time, 1 / 60);
    const isUnsure = isBare
      ? valueOf(time) < 60 || !isSurelyTime(piece)
      : mayBePlural(piece) && !hasIntensity(piece) && !piece.role;
    if (isLarger || isUnsure)
      reading.notes.add('note.readAs', {
        words: reading.quote([time]),
        time: (piece.time?.values ?? []).map(sayDuration).join(', '),
      });
  });
  timed.forEach((piece, index) => {
    const [next, rest] = timed.slice(index + 1);
    const pattern =
      says(piece, 'sets') && timed[index - 1]?.time?.link === 'slash' ? timed[index - 1] : next;
    if (!pattern || !countsPattern(piece, pattern, rest)) return;
    piece.counts.push(Math.round(secondsIn(piece) / 60));
    pattern.form ??= piece.form;
    piece.time = piece.form = undefined;
  });
}
