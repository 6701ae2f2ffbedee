import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { middleOf } from '../../language/token';
import { isCounted, isEnd, isRest, isRidden, isRise, says, secondsIn } from '../piece';
import { isHardStep, mainOf, type Check, type Scene } from './scene';

/** At the start or end of the main part, or of each effort. */
export const isAt =
  (edge: 0 | -1): Check =>
  ({ phrase, stretches, isTotal, ridden }) => {
    const { efforts, reps } = ridden.anatomy;
    const own = stretches.flat();
    if (isTotal) return !says(phrase, 'of');
    if (isEnd(phrase) || isRise(phrase) || own.every(({ kind }) => kind !== 'work')) return true;
    const isAtEdge = (steps: Step[]) => own.some((step) => step === steps.at(edge));
    if (isAtEdge(mainOf(ridden)) || (reps.length > 1 && reps.filter(isAtEdge).length > 1))
      return true;
    // The coach's own steady riding may be outside them, but not most of it.
    const [first, last] = [
      ridden.secondsBefore(efforts[0]),
      ridden.totalSec - ridden.secondsBefore(efforts.at(-1)),
    ];
    return (
      (!phrase.time && !isCounted(phrase) && !!phrase.power) ||
      (isAtEdge(efforts) && (edge === 0 ? first <= last : last <= first))
    );
  };

export const isMidway: Check = ({ phrase, stretches, ridden }) => {
  const said = stretches.flat().filter((step) => isRest(phrase) || isHardStep(step));
  // After the easy step that ends a round, it is said of the whole set.
  const own = said.length === 0 && stretches.length > 1 ? stretches.flat() : said;
  const [first, last] = [own[0], own.at(-1)];
  if (!first || !last) return false;
  if (says(phrase, 'each'))
    return ridden.anatomy.reps.some((rep) => rep.slice(1, -1).includes(first));
  const centre = (ridden.secondsBefore(first) + ridden.secondsBefore(last) + last.durationSec) / 2;
  return isRest(phrase) || Math.abs(centre / ridden.totalSec - 0.5) < 0.15;
};

export function isSpread({ phrase, ridden }: Scene) {
  const [first, last] = [0, -1].map((edge) =>
    ridden.secondsBefore(ridden.anatomy.efforts.at(edge)),
  );
  return !!phrase.cadence || (last ?? 0) - (first ?? 0) >= 0.4 * ridden.totalSec;
}

/** The steps come round with the period, or each lasts that long. */
export const comesRound: Check = ({ phrase, stretches, ridden }) => {
  if (!phrase.every) return isRest(phrase) || !isRidden(phrase);
  const periodSec = middleOf(phrase.every);
  const [first, second] = stretches.map(([step]) => ridden.secondsBefore(step));
  const isSurge = !!phrase.time && secondsIn(phrase) < periodSec;
  if (isSurge) return (second ?? 0) - (first ?? 0) === periodSec;
  return ridden.steps.some((_, index) =>
    [1, 2].some((length) => totalSeconds(ridden.steps.slice(index, index + length)) === periodSec),
  );
};
