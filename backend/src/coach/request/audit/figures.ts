import { totalSeconds } from '@smart-trainer/core/workout/intervals';
import { valueOf, type Token } from '../../language/token';
import { isSameWorkout } from '../../outline/anatomy';
import {
  emptyPiece,
  hasIntensity,
  isCounted,
  isLone,
  isPair,
  isPicked,
  isRidden,
  namesSession,
  isRise,
  isWork,
  roundsOf,
  says,
  statedPct,
  type Piece,
} from '../piece';
import type { Ridden, Stretch } from './ridden';

/** A phrase as said, and where the workout bears it out. */
export interface Claim {
  phrase: Piece;
  /** How often it is ridden, by its own counts and those of the brackets around it. */
  times: number;
  stretches: Stretch[];
  /** Its time is that of the whole ride. */
  isTotal: boolean;
}

const isList = (figure?: Token) =>
  !!figure && (figure.values.length > 2 || figure.link === 'slash' || figure.link === 'and');

/** Whether each value of a list is ridden: all three of "1-2-3 min", both of "40/20s". */
function listsHold(phrase: Piece, ridden: Ridden) {
  return (['time', 'power', 'cadence'] as const).every((slot) => {
    const figure = phrase[slot];
    if (!figure || !isList(figure)) return true;
    const one = (value: number) => emptyPiece({ [slot]: { ...figure, values: [value] } });
    return figure.values.every((value) => ridden.stepsFor(one(value)).length > 0);
  });
}

export function toClaims(phrases: Piece[], ridden: Ridden, outerTimes = 1): Claim[] {
  let stretches: Stretch[] = [];
  return phrases.flatMap((phrase, index) => {
    const times = outerTimes * roundsOf(phrase);
    const { time } = phrase;
    const isTotal = !!time && isLone(phrase) && ridden.lasts(time);
    const effort = time && isPair(phrase) ? { ...time, values: [valueOf(time)] } : time;
    // Words with no subject of their own, such as "and at the end", are about the phrase before.
    const hasSubject = index === 0 || isRidden(phrase) || namesSession(phrase) || !!phrase.role;
    if (hasSubject)
      stretches = ridden.find({ ...phrase, time: isTotal ? undefined : effort }, times);
    return [{ phrase, times, stretches, isTotal }, ...toClaims(phrase.parts ?? [], ridden, times)];
  });
}

/** "The last one at 105%": every rep or set that it picks is so. */
function pickHolds(phrase: Piece, pick: Token, ridden: Ridden) {
  const { reps, sets } = ridden.anatomy;
  if (pick.link === 'after') {
    const rep = reps.find((_, index) => isPicked(pick, index, reps.length));
    return ridden.steps[ridden.indexOf(rep?.at(-1)) + 1]?.durationSec === valueOf(phrase.time);
  }
  const holdsIn = (rounds: Stretch[]) => {
    const picked = rounds.filter((_, index) => isPicked(pick, index, rounds.length));
    const isSo = (round: Stretch) =>
      round.some((step) => ridden.suits(phrase, step)) &&
      (!phrase.time || totalSeconds(round) === valueOf(phrase.time));
    const standsOut =
      !!(phrase.power ?? phrase.level) ||
      rounds.some((round) => !isSameWorkout(round, picked[0] ?? []));
    return picked.length > 0 && picked.every(isSo) && (standsOut || reps.length === 1);
  };
  const isOfSets = says(phrase, 'set', 'sets') && holdsIn(sets.map((set) => set.flat()));
  return isOfSets || holdsIn(reps) || sets.every(holdsIn);
}

/** "3% more each time": some effort differs by that from the one before. */
function riseHolds(rise: Token, { anatomy, steps }: Ridden) {
  return [anatomy.efforts, steps].some((run) =>
    run.some(
      (step, index) =>
        Math.abs(Math.abs(step.targetPct - (run[index - 1]?.targetPct ?? 0)) - valueOf(rise)) < 0.6,
    ),
  );
}

/** A count with no time of its own, as in "repeat 4 times": something is ridden a multiple of that often. */
function looseCountHolds({ phrase, stretches }: Claim, claims: Claim[], { anatomy }: Ridden) {
  const timed = claims.filter(
    (other) => other.phrase.time && !other.isTotal && isWork(other.phrase),
  );
  const tallies = [
    anatomy.reps.length,
    anatomy.sets.length,
    stretches.length,
    ...timed.map((other) => other.stretches.length),
  ];
  return tallies.some((tally) => tally > 0 && tally % roundsOf(phrase) === 0);
}

const variesRounds = ({ phrase }: Claim) =>
  !!phrase.pick || isRise(phrase) || isList(phrase.power) || says(phrase, 'harder', 'easier');

/** A counted step is ridden that often, and no more unless another phrase or count explains it. */
function countHolds(claim: Claim, claims: Claim[], ridden: Ridden) {
  const { phrase, times, stretches } = claim;
  if (claims.some(variesRounds)) return ridden.anatomy.efforts.length >= times;
  if (stretches.length <= times) return stretches.length === times;
  const isTwin = (other: Claim) =>
    other !== claim &&
    !!other.phrase.time &&
    !other.isTotal &&
    other.stretches.some(([step]) => step === stretches[0]?.[0]);
  const isLoose = !hasIntensity(phrase) || stretches.some((stretch) => stretch.length > 1);
  return stretches.length % times === 0 || isLoose || claims.some(isTwin);
}

/** Whether the workout shows a phrase's time, power, cadence and counts, all in the same place. */
export function figuresHold(claim: Claim, claims: Claim[], ridden: Ridden) {
  const { phrase, stretches, times } = claim;
  const { time, power, pick } = phrase;
  if (power && isRise(phrase)) return riseHolds(power, ridden);
  if (pick) return pickHolds(phrase, pick, ridden);
  if (!listsHold(phrase, ridden)) return false;
  const isCheckedByParts =
    !!phrase.parts || (isList(time) && !isPair(phrase)) || (isList(power) && !isCounted(phrase));
  if (isCheckedByParts) return true;
  if (stretches.length === 0) return !isRidden(phrase) && !namesSession(phrase);
  if (claim.isTotal && phrase.level && statedPct(phrase) <= 100)
    return totalSeconds(stretches.flat()) >= ridden.totalSec / 8;
  if (!time) return !isCounted(phrase) || looseCountHolds(claim, claims, ridden);
  // The last rest of a set is left out.
  return isCounted(phrase) && isWork(phrase)
    ? countHolds(claim, claims, ridden)
    : stretches.length >= times - 1;
}
