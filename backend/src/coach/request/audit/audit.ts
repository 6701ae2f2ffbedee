import type { Step } from '@smart-trainer/core/workout/intervals';
import type { Token } from '../../language/token';
import { ENDURANCE_TOP_PCT } from '../../outline/anatomy';
import { levelOf } from '../../sessions/levels';
import type { Wishes } from '../build/setting';
import {
  hasIntensity,
  isHard,
  isLedBy,
  isWork,
  says,
  saysFirst,
  saysLast,
  secondsIn,
  type Piece,
} from '../piece';
import type { Unwanted } from '../wording/refusals';
import { isHonoured } from './cues';
import { figuresHold, toClaims, type Claim } from './figures';
import { Ridden } from './ridden';
import { mainOf } from './scene';

/** Steps must be ridden in the order written, unless their words put them somewhere else. */
function outOfOrder(claims: Claim[], ridden: Ridden) {
  const isPlaced = (phrase: Piece) =>
    saysFirst(phrase) ||
    saysLast(phrase) ||
    says(phrase, 'middle', 'each') ||
    !!(phrase.every ?? phrase.pick);
  let reached = 0;
  return claims.filter(({ phrase, stretches, isTotal }, index) => {
    const isInSequence = [phrase, claims[index + 1]?.phrase].some((one) => isLedBy(one, 'then'));
    const isStep = phrase.time ? !isTotal : isInSequence && isHard(phrase);
    const isInWarmup =
      stretches.every(([step]) => step?.kind === 'warmup') ||
      (index === 0 &&
        !isHard(phrase) &&
        secondsIn(phrase) === ridden.secondsBefore(mainOf(ridden)[0]));
    const isFilledByNext = !hasIntensity(phrase) && says(claims[index + 1]?.phrase, 'of');
    if (!isStep || isFilledByNext || !isWork(phrase) || isPlaced(phrase) || isInWarmup)
      return false;
    const spans = stretches.map((stretch) =>
      [0, -1].map((edge) => ridden.indexOf(stretch.at(edge))),
    );
    if (isLedBy(phrase, 'precededBy'))
      return reached > 0 && spans.every(([start = 0]) => start >= reached);
    const [start] = spans.find(([, end = 0]) => end >= reached) ?? [];
    reached = start ?? reached;
    return start === undefined;
  });
}

function isPresent(unwanted: Unwanted, { steps, anatomy }: Ridden) {
  const { efforts, reps, rests } = anatomy;
  if (unwanted === 'warmup' || unwanted === 'cooldown')
    return steps.some(({ kind }) => kind === unwanted);
  if (unwanted === 'rests') return rests.length > 0 && reps.length > 1;
  if (unwanted === 'intervals') return reps.length > 1;
  if (unwanted === 'cadence') return steps.some((step) => step.cadenceRpm);
  if (unwanted === 'easy') return efforts.every((step) => step.targetPct <= ENDURANCE_TOP_PCT);
  return efforts.some((step) => levelOf(step.targetPct) === unwanted);
}

/**
 * The words of a request that the finished workout does not bear out. It looks only at the phrases
 * as said and at the intervals, so it catches what was lost or misread at any stage in between.
 */
export function unhonoured(phrases: Piece[], { unwanted, bounds }: Wishes, steps: Step[]): Token[] {
  const ridden = new Ridden(steps, bounds);
  const claims = toClaims(phrases, ridden);
  const broken = [
    ...claims.filter((claim) => !figuresHold(claim, claims, ridden)),
    ...outOfOrder(claims, ridden),
  ];
  const idleWords = claims.flatMap((claim) =>
    claim.phrase.tokens.filter((word) => !isHonoured(word, { ...claim, claims, ridden })),
  );
  return [
    ...broken.flatMap(({ phrase }) => phrase.tokens),
    ...idleWords,
    ...[...unwanted].flatMap(([thing, words]) => (isPresent(thing, ridden) ? words : [])),
  ];
}
