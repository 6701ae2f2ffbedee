import { is, valueOf } from '../../language/token';
import { EASY_PCT } from '../../outline/outline';
import {
  hasIntensity,
  hasTrailingCount,
  implied,
  isCounted,
  isCountOnly,
  isHard,
  isLedBy,
  isLone,
  isRest,
  isRidden,
  isRise,
  namesSession,
  powerOf,
  roundsOf,
  says,
  secondsIn,
  type Piece,
} from '../piece';
import { absorb } from '../structure/remarks';

/** Where two phrases say one thing, gives the first what the second adds. Returns whether they do. */
type Join = (first: Piece, second: Piece, all: Piece[]) => boolean;

/** "3 sets of over-unders, 12 min each" is "3 x 12 min over-unders". */
const lengthOfEach: Join = (set, length) => {
  const isLength = isLone(length) && says(length, 'each') && !length.role && !length.pick;
  const isPlain = !says(length, 'between', 'after', 'ordinal', 'start', 'end', 'in', 'surge');
  if (!isLength || !isPlain || length.every || length.time?.link) return false;
  if (!isCounted(set) || hasTrailingCount(set) || (set.time ?? set.parts ?? set.role)) return false;
  if (hasIntensity(set) && hasIntensity(length)) return false;
  set.time = length.time;
  return true;
};

/** "The last one, which is 116%". */
const picked: Join = (pick, remark) =>
  !!pick.pick &&
  !isRidden(pick) &&
  !namesSession(pick) &&
  !isRidden(remark) &&
  !remark.pick &&
  !remark.role &&
  namesSession(remark);

/** "A 30 s kick every 4 min, 8 of them". */
const countOfSurges: Join = (surge, count) => {
  if (!surge.every || !surge.time || isCounted(surge) || !isCountOnly(count)) return false;
  if (says(count, 'sets') || hasIntensity(count) || count.lead.join() !== 'comma') return false;
  surge.counts = count.counts;
  return true;
};

/** "Every minute for 12 min: 15 s at 170%". */
const onTheClock: Join = (clock, effort) => {
  const { every } = clock;
  const hasEnd = clock.time ? says(clock, 'for') : isCounted(clock);
  const isClock = !!every && hasEnd && !hasIntensity(clock);
  if (!isClock || !isLone(effort) || secondsIn(effort) >= valueOf(every)) return false;
  if (clock.time) clock.counts = [Math.floor(secondsIn(clock) / valueOf(every))];
  clock.time = effort.time;
  return true;
};

/** "Start at 55% and creep up to 90%" is a ramp, where no stride or count makes steps of it. */
const rampEnds: Join = (start, end, all) => {
  const power =
    start.power ?? (is(start.feel, 'easy') && !start.time ? powerOf(EASY_PCT) : undefined);
  const areEnds = says(start, 'start') && says(end, 'to', 'end') && isLedBy(end, 'and', 'comma');
  const areFigures = power?.values.length === 1 && end.power?.values.length === 1;
  if (
    !areEnds ||
    !areFigures ||
    (isRidden(end) && isRidden(start)) ||
    end.role ||
    power.tag !== end.power?.tag
  )
    return false;
  if (all.some((phrase) => isCounted(phrase) || (isRise(phrase) && phrase !== end) || phrase.every))
    return false;
  start.power = { ...power, values: [valueOf(power), valueOf(end.power)], link: 'to' };
  start.time ??= end.time;
  start.feel = undefined;
  start.tokens = [implied('ramp'), ...start.tokens.filter(({ tag }) => tag !== 'start')];
  end.tokens = end.tokens.filter(({ tag }) => !['end', 'raise', 'lower', 'to'].includes(tag));
  return true;
};

/** "30 min at 96%, split into three" is 3 x 10 min. */
const pieces: Join = (whole, count) => {
  const isSplit = [whole, count].some((one) => says(one, 'split')) && isLedBy(count, 'into');
  if (!isSplit || !whole.time || !isLone(whole) || !isCountOnly(count)) return false;
  whole.time = { ...whole.time, values: [Math.round(secondsIn(whole) / roundsOf(count))] };
  whole.counts = count.counts;
  whole.tokens = whole.tokens.filter(({ tag }) => tag !== 'total');
  return true;
};

/** "1 to 5 min and back down, in 1 min steps". */
const stride: Join = (ladder, steps) =>
  ladder.time?.values.length === 2 &&
  says(steps, 'in') &&
  says(steps, 'ramp') &&
  secondsIn(steps) === Math.min(...ladder.time.values);

/** "20 min at 110% in 4 min pieces" is 5 x 4 min. */
const piecesOfLength: Join = (whole, piece) => {
  const count = secondsIn(whole) / secondsIn(piece);
  const isCut =
    says(piece, 'reps') && (says(piece, 'in') || says(whole, 'split') || isLedBy(piece, 'into'));
  if (!isCut || !isLone(whole) || !isLone(piece) || !isHard(whole) || hasIntensity(piece))
    return false;
  if (
    !Number.isInteger(count) ||
    count < 2 ||
    says(whole, 'bike', 'workout') ||
    (!whole.power && !says(whole, 'split', 'total'))
  )
    return false;
  [whole.time, whole.counts] = [piece.time, [count]];
  whole.tokens = whole.tokens.filter(({ tag }) => tag !== 'total');
  return true;
};

/** "18 x 30 s in three sets" and "in sets of six" are both 3 x 6. */
const grouping: Join = (reps, sets) => {
  if (reps.counts.length !== 1 || !reps.time || !says(sets, 'in') || !says(sets, 'sets'))
    return false;
  const size =
    sets.time?.doubt === 'bare' && !isCounted(sets)
      ? secondsIn(sets) / 60
      : roundsOf(reps) / roundsOf(sets);
  const count = roundsOf(reps) / size;
  if (!Number.isInteger(size) || !Number.isInteger(count) || count < 2) return false;
  reps.counts = [count, size];
  return true;
};

/** "The rest after the fifth one, 5 min". */
const pickedRest: Join = (rest, pick) => {
  if (!isRest(rest) || isRidden(rest) || pick.pick?.link !== 'after') return false;
  Object.assign(rest, { pick: pick.pick, time: pick.time });
  return true;
};

/** The cells of a pasted row: "Tempo | 20 min | 82%". */
const cells: Join = (time, power, all) =>
  isLone(time) &&
  !hasIntensity(time) &&
  !!power.power &&
  !isRidden(power) &&
  !power.role &&
  power.lead.join() === 'comma' &&
  isLedBy(all[all.indexOf(power) + 1], 'line');

const JOINS = [
  cells,
  piecesOfLength,
  grouping,
  pickedRest,
  lengthOfEach,
  picked,
  countOfSurges,
  onTheClock,
  rampEnds,
  pieces,
  stride,
];

/** Makes one phrase of two that punctuation has parted. */
export const joinHalves = (phrases: Piece[]) =>
  phrases.filter((second, index) => {
    const first = phrases[index - 1];
    if (!first || !JOINS.some((join) => join(first, second, phrases))) return true;
    absorb(first, second);
    first.pick ??= second.pick;
    return false;
  });
