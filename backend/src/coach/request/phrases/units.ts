import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import type { Reading } from '../../language/reading';
import { valueOf, type Token } from '../../language/token';
import { sayDuration } from '../../messages';
import {
  hasIntensity,
  isCounted,
  isEnd,
  isGentle,
  isHard,
  isLedBy,
  isLone,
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

/** Rounds this short are asked for by their number, and longer ones by the minute. */
const COUNTED_ROUND_SEC = 120;
const LONGEST_RIDE_MIN = WORKOUT_LIMITS.totalSec.max / 60;
/** From 12:30 to 1:15, the clock goes past the top of its dial. */
export const DIAL_MIN = 720;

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
  if (least < 10 || isEnd(piece) || (says(piece, 'total') && !isCounted(piece))) return false;
  if (isRest(piece))
    return !!(before ?? after) && (least >= 20 || (!!before && secondsIn(before) <= 90));
  if (isPair(piece))
    return !(piece.counts.length === 1 && count <= 3 && least === 10 && pct <= 105);
  if (numbers.length > 2) return least >= 15 && count < numbers.length && (pct === 0 || pct > 105);
  if (piece.role === 'on' && after)
    return after.time?.doubt === 'bare' ? secondsIn(after) >= 600 : secondsIn(after) < 60;
  if (says(piece, 'surge')) return true;
  const followsSeconds = !!before && !before.time?.doubt && secondsIn(before) < 60;
  if (isGentle(piece) && followsSeconds && !isCounted(piece)) return isHard(before) && least >= 20;
  if (!isCounted(piece)) return piece.level?.level === 'sprint' && least <= 30;
  const isTooMuch = count * least > 150 && (pct === 0 || pct >= 95);
  return pct > 120 || (least >= 15 && (pct > 105 || isTooMuch));
}

const mayBePlural = (piece: Piece) =>
  piece.time?.doubt === 'plural' &&
  secondsIn(piece) <= (hasIntensity(piece) && statedPct(piece) < 95 ? 30 : 20) &&
  piece.counts.length === 1 &&
  roundsOf(piece) <= 5;

/** "2x20s at threshold" are twenties, not seconds. */
function isPluralMinutes(piece: Piece) {
  const pct = statedPct(piece);
  if (!mayBePlural(piece) || piece.cadence) return false;
  return secondsIn(piece) < 10 ? pct <= 120 || secondsIn(piece) <= 3 : pct > 0 && pct <= 105;
}

/** "1:30" is an hour and a half where it is the length of the ride. */
function isHours(piece: Piece, timed: Piece[]) {
  const { time } = piece;
  if (time?.doubt !== 'clock' || time.link || isCounted(piece) || says(piece, 'reps')) return false;
  if (piece.power && statedPct(piece) > 100) return false;
  const [first, second] = timed;
  const isTitle = !hasIntensity(piece) && isCounted(second) && !isLedBy(second, 'then');
  const holdsOthers =
    piece === first && (isTitle || isLedBy(second, 'with') || second?.role === 'warmup');
  const isWhole =
    timed.length === 1 ||
    (isWork(piece) && (holdsOthers || says(piece, 'total', 'bike', 'workout')));
  return isWhole && valueOf(time) >= 20 && valueOf(time) <= LONGEST_RIDE_MIN;
}

/** Whether anything beside a number with no unit shows that it is a length at all. */
const isSurelyTime = (piece: Piece) =>
  !!piece.role ||
  isCounted(piece) ||
  (hasIntensity(piece) && piece.time?.values.length !== 2) ||
  isPair(piece) ||
  says(piece, 'ladder', 'total', 'for', 'bike', 'spin') ||
  !!piece.form;

/** The "30/30s" of "30/30s 2x10", which nothing else counts. */
const isLonePair = (pair: Piece | undefined, next: Piece) =>
  !!pair && isPair(pair) && !isCounted(pair) && !isLedBy(next, 'then', 'plus', 'and', 'line');

/** The 13 of "3x13 30/15" counts reps, and the 12 of "3x12 (2 min under, 1 min over)" is minutes. */
function countsPattern(piece: Piece, first: Piece, second?: Piece) {
  if (piece.time?.doubt !== 'bare' || !isCounted(piece) || isCounted(first)) return false;
  // "2 sets of 5, 15 s each".
  const isRepLength =
    !first.role && !isPair(first) && secondsIn(first) < 60 && !hasIntensity(first);
  if (says(piece, 'sets') && isRepLength) return true;
  // "3 sets of 4: 2 min under, 1 min over" has no room for two rounds in 4 min.
  const areSteps = !!second && isLone(first) && isLone(second) && isHard(first) && isHard(second);
  if (
    areSteps &&
    says(piece, 'sets') &&
    secondsIn(piece) < 2 * lengthOf(first, second) &&
    secondsIn(piece) !== lengthOf(first, second)
  )
    return !hasIntensity(piece);
  const isOnOff =
    !!second &&
    (first.role === 'on' ||
      (says(piece, 'sets') && isHard(first) && isGentle(second) && secondsIn(first) < 60));
  const roundSec = isOnOff ? lengthOf(first, second) : isPair(first) ? 2 * secondsIn(first) : 0;
  return roundSec > 0 && (roundSec < COUNTED_ROUND_SEC || secondsIn(piece) % roundSec !== 0);
}

/** The 10 of "30 s at 120%, 15 s easy, 3 sets of 10" counts the short round before it. */
function countsRoundBefore(piece: Piece, earlier: Piece[]) {
  const [effort, last] = [earlier.at(-2), earlier.at(-1)];
  const isBareSet = piece.time?.doubt === 'bare' && says(piece, 'sets') && !hasIntensity(piece);
  if (!isBareSet || !last || !isCounted(piece) || isCounted(last)) return false;
  if (last.parts) return lengthOf(last) <= COUNTED_ROUND_SEC;
  return (
    !!effort && isLone(effort) && isWork(effort) && lengthOf(effort, last) <= COUNTED_ROUND_SEC
  );
}

/** "0-10 min easy, 10-30 min at 90%" goes by the clock, and so does "from 6:15 to 7:00". */
function readTimeline(timed: Piece[]) {
  const spans = timed.map(({ time }) => (time?.values.length === 2 ? time.values : []));
  const followsOn = ([from]: number[], index: number) => from === (spans[index - 1]?.[1] ?? 0);
  const [first] = timed;
  const isOfDay =
    timed.length === 1 &&
    first?.time?.doubt === 'clock' &&
    !isCounted(first) &&
    (says(first, 'from') || valueOf(first.time) > LONGEST_RIDE_MIN) &&
    spans[0]?.length === 2;
  if (!isOfDay && (timed.length < 2 || !spans.every(followsOn))) return;
  for (const piece of timed) {
    const [from = 0, to = 0] = piece.time?.values ?? [];
    piece.time &&= {
      ...piece.time,
      values: [isOfDay ? ((to - from + DIAL_MIN) % DIAL_MIN) * 60 : to - from],
      link: undefined,
      doubt: undefined,
    };
  }
}

/** Settles the times that can be read two ways, and says so where the reading is a guess. */
export function settleUnits(pieces: Piece[], reading: Reading) {
  const timed = pieces.filter((piece) => piece.time);
  readTimeline(timed);
  timed.forEach((piece, index) => {
    const [before, after] = [timed[index - 1], timed[index + 1]];
    const { time } = piece;
    if (!time) return;
    const precedesPattern = !!after && (isPair(after) || after.role === 'on');
    const holdsPattern =
      isCounted(piece) && !isPair(piece) && (precedesPattern || isLonePair(before, piece));
    const isBare = time.doubt === 'bare';
    const isLarger = isPluralMinutes(piece) || isHours(piece, timed);
    const isSmaller = isBare && !holdsPattern && isSeconds(piece, before, after);
    if (isLarger) piece.time = scaled(time, 60);
    else if (isSmaller) piece.time = scaled(time, 1 / 60);
    // "2x15 VO2" is odd in either unit.
    const isTooLittle =
      isSmaller &&
      isCounted(piece) &&
      !isPair(piece) &&
      !piece.role &&
      (statedPct(piece) <= 125 || statedPct(piece) > 200) &&
      roundsOf(piece) <= 5;
    const isUnsure = isBare
      ? valueOf(time) < 60 || !isSurelyTime(piece) || isTooLittle
      : mayBePlural(piece) && !hasIntensity(piece) && !piece.role;
    // So wide a range, as in "20-40 s", could as well be two things.
    const [least = 0, most = 0] = time.link === 'dash' && !piece.role ? time.values : [];
    if (
      time.values.length === 2 &&
      least > 0 &&
      most >= 2 * least &&
      !piece.form &&
      !says(piece, 'ladder', 'back')
    )
      reading.notes.add('note.readAs', {
        words: reading.quote([time]),
        time: sayDuration(secondsIn(piece)),
      });
    if (isLarger || isUnsure)
      reading.notes.add('note.readAs', {
        words: reading.quote([time]),
        time: (piece.time?.values ?? []).map(sayDuration).join(', '),
      });
  });
  timed.forEach((piece, index) => {
    const [next, rest] = timed.slice(index + 1);
    const before = timed[index - 1];
    const isOfBefore =
      (says(piece, 'sets') && !!before && isPair(before)) || isLonePair(before, piece);
    const pattern = isOfBefore ? before : next;
    const earlier = pieces.slice(0, pieces.indexOf(piece)).filter((one) => one.time ?? one.parts);
    const isOfPattern = !!pattern && countsPattern(piece, pattern, rest);
    if (!isOfPattern && !countsRoundBefore(piece, earlier)) return;
    piece.counts.push(Math.round(secondsIn(piece) / 60));
    if (isOfPattern) pattern.form ??= piece.form;
    piece.time = piece.form = undefined;
  });
}
