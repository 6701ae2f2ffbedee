import { clamp } from '@smart-trainer/core/range';
import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { is, valueOf, type Tag, type Token } from '../../language/token';
import { levelOf, LEVELS, rangeOf } from '../../sessions/levels';
import { ON_OFF } from '../../sessions/patterns';
import {
  hasIntensity,
  isCounted,
  isEnd,
  isLone,
  isRest,
  isRidden,
  isRise,
  isWork,
  says,
  shareOf,
} from '../piece';
import type { Ridden } from './ridden';
import { comesRound, isAt, isMidway, isSpread } from './places';
import { isHardStep, mainOf, type Check, type Scene } from './scene';

/** Words that are true of any workout, and those of figures, which are checked phrase by phrase. */
// prettier-ignore
const ALWAYS: Tag[] = [
  'of', 'for', 'in', 'by', 'bike', 'workout', 'main', 'add', 'rep', 'set', 'on',
  'spin', 'steady', 'after', 'warmup', 'cooldown',
  'number', 'time', 'percent', 'watts', 'rpm', 'count', 'group', 'ftp', 'easy', 'moderate',
  'hard', 'allOut', 'pick', 'odd', 'even',
];

const FAR_PCT = 15;

/** The steps that a phrase is about: its own, or for a remark the efforts. */
function subjectOf({ phrase, stretches, isTotal, ridden }: Scene) {
  if (isEnd(phrase)) return ridden.steps.filter(({ kind }) => kind === phrase.role);
  return phrase.time && !isTotal ? stretches.flat() : mainOf(ridden);
}

/** Whether the power, cadence or length of neighbouring efforts ever goes this way. */
const changes = (steps: Step[], direction: number, figure = (step: Step) => step.targetPct) =>
  steps.some(
    (step, index) => Math.sign(figure(step) - figure(steps[index - 1] ?? step)) === direction,
  );

const FIGURES = [
  (step: Step) => step.targetPct,
  (step: Step) => step.durationSec,
  (step: Step) => step.cadenceRpm ?? 0,
];
const effortsOf = (ridden: Ridden) => mainOf(ridden).filter(({ kind }) => kind === 'work');

const goes =
  (direction: number): Check =>
  ({ ridden, phrase }) =>
    changes(isRise(phrase) ? ridden.steps : ridden.anatomy.efforts, direction);
const varies: Check = ({ ridden }) =>
  FIGURES.some((figure) => new Set(effortsOf(ridden).map(figure)).size > 1);
const goesUpAndDown: Check = ({ ridden }) =>
  FIGURES.some((figure) =>
    [1, -1].every((direction) => changes(ridden.anatomy.efforts, direction, figure)),
  );
const repeats: Check = ({ ridden }) =>
  ridden.anatomy.efforts.length > 1 || ridden.anatomy.rests.length > 0;
const isCooldown = ({ stretches }: Scene) => stretches.flat().at(-1)?.kind === 'cooldown';
/** "Repeat" takes in the step before it, whether that is an effort or a rest. */
const repeatsSteps: Check = (scene, word) => {
  const earlier = scene.claims.filter(
    ({ phrase, isTotal }) => phrase.time && !isTotal && (phrase.tokens[0]?.from ?? 0) < word.from,
  );
  const last = earlier.at(-1);
  const isTakenIn =
    !last || last.stretches.length > 1 || !isWork(last.phrase) || isCounted(scene.phrase);
  return isTakenIn && repeats(scene, word);
};
const hasRole: Check = ({ phrase }) => !!phrase.role;
const hasFigure: Check = ({ phrase }) => isRidden(phrase) || isRise(phrase);

/** Something said of each effort is ridden more than once, unless two efforts have one gap between them. */
const isOfEach: Check = ({ phrase, stretches, ridden, claims }) => {
  if (!phrase.time || isEnd(phrase) || stretches.length > 1 || phrase.time.values.length > 1)
    return true;
  if (!isRest(phrase))
    return [phrase.power, phrase.cadence].some((figure) => (figure?.values.length ?? 0) > 1);
  const isOfTwo =
    claims.some((other) => other.phrase.counts.includes(2)) || says(phrase, 'sets', 'set');
  return isOfTwo || ridden.anatomy.efforts.length <= 2 || ridden.anatomy.sets.length === 2;
};

const isInMain = ({ stretches, ridden }: Scene) =>
  stretches.flat().some((step) => mainOf(ridden).includes(step));

/** Only a rest comes between efforts, unless two steps take turns. */
const isBetween: Check = (scene, word) =>
  isRest(scene.phrase)
    ? isOfEach(scene, word) && repeats(scene, word) && isInMain(scene)
    : says(scene.phrase, 'alternate');

/** "Short" and "long" add nothing to a time. Without one they are said of the efforts or the ride. */
const isOfSize =
  (direction: number): Check =>
  ({ phrase, isTotal, ridden, claims }) => {
    if ((phrase.time && !isTotal) || !isWork(phrase) || phrase.goal?.style === 'climb') return true;
    const isOfEfforts =
      says(phrase, 'reps') || isCounted(phrase) || phrase.level?.level === 'sprint';
    if (!isOfEfforts)
      return (
        claims.some((other) => other.isTotal) ||
        (direction < 0 ? ridden.totalSec <= 2700 : ridden.totalSec >= 5400)
      );
    return ridden.anatomy.efforts.some(
      (step) =>
        Math.sign(step.durationSec - LEVELS[levelOf(step.targetPct)].effortSec.usual) !==
        -direction,
    );
  };

/** "All at 95%" holds of every effort, and "all with 3 min rest" of every rest. */
const isOfAll: Check = ({ phrase, stretches, isTotal, ridden }) =>
  isTotal ||
  (isRest(phrase) ? ridden.anatomy.rests : ridden.anatomy.efforts.filter(isHardStep)).every(
    (step) => stretches.flat().includes(step),
  );

/** "Up to 75 min" and "until 20 min" are about the clock, and no step of that length. */
const isNoLimit: Check = ({ phrase, isTotal }, word) =>
  !isLone(phrase) || phrase.time?.from !== word.to + 1 || isTotal || !!(phrase.role ?? phrase.pick);

const reachesBothEnds: Check = ({ phrase, ridden }) =>
  isRise(phrase) ||
  (phrase.power?.values ?? []).every((pct) =>
    ridden.steps.some(
      (step) => Math.abs(step.targetPct - clamp(pct, WORKOUT_LIMITS.targetPct)) < 1,
    ),
  );

/** A figure outranks a level, which has then gone unused if the two are far apart. */
const agreesWithPower: Check = ({ phrase }, { level }) => {
  if (!level || !phrase.power || isRise(phrase)) return true;
  const { min, max } = rangeOf(level);
  return phrase.power.values.some((pct) => pct >= min - FAR_PCT && pct <= max + FAR_PCT);
};

const hasForm: Check = (scene, word) => {
  const { efforts, reps } = scene.ridden.anatomy;
  if (word.style === 'overUnder') return reps.some((rep) => changes(rep, 1) || changes(rep, -1));
  if (word.style === 'pyramid') return varies(scene, word);
  if (word.style && ON_OFF[word.style]) return reps.length > 3;
  return efforts.some(isHardStep);
};

const isShareOfEffort: Check = ({ ridden }, ratio) =>
  ridden.anatomy.reps.some((rep) => {
    const rest = ridden.steps[ridden.indexOf(rep.at(-1)) + 1];
    return (
      rest?.kind === 'recovery' &&
      Math.abs(rest.durationSec - shareOf(ratio, totalSeconds(rep))) <= 1
    );
  });

/** A rest is easier than what it follows. */
const hasRests: Check = ({ phrase, stretches, ridden }) => {
  if (!isRest(phrase)) return true;
  const rests = phrase.time ? stretches.flat() : ridden.anatomy.rests;
  if (!phrase.time && stretches.length < rests.length / 2) return false;
  const before = (rest: Step) =>
    ridden.steps.slice(0, ridden.indexOf(rest)).findLast(({ kind }) => kind !== 'recovery');
  return rests.some((rest) => rest.targetPct <= (before(rest)?.targetPct ?? 0));
};

/** When each word that shapes a workout has been honoured. */
const CHECKS: Partial<Record<Tag, Check>> = {
  start: isAt(0),
  end: isAt(-1),
  ordinal: (scene, word) =>
    Math.abs(valueOf(word)) === 1 &&
    scene.phrase.tokens.length > 1 &&
    isAt(valueOf(word) > 0 ? 0 : -1)(scene, word),
  middle: isMidway,
  before: ({ phrase }) => isEnd(phrase),
  spread: isSpread,
  reps: repeats,
  sets: repeats,
  repeat: repeatsSteps,
  times: repeats,
  split: repeats,
  sum: repeats,
  everything: isOfAll,
  each: isOfEach,
  between: isBetween,
  every: comesRound,
  total: ({ phrase, isTotal }) => isTotal || !phrase.time || isCounted(phrase) || !!phrase.role,
  remainder: ({ phrase, isTotal }) => isTotal || !isRidden(phrase),
  // "5x3 at that" points to something that was not read.
  at: ({ phrase }, word) => word !== phrase.tokens.at(-1),
  from: reachesBothEnds,
  to: isNoLimit,
  another: hasFigure,
  more: hasFigure,
  less: ({ phrase }) => isRise(phrase),
  short: isOfSize(-1),
  long: isOfSize(1),
  ramp: (scene) =>
    (isCooldown(scene) && !scene.phrase.power) ||
    [1, -1].some((direction) =>
      changes(
        subjectOf(scene).filter(({ kind }) => kind !== 'recovery'),
        direction,
      ),
    ),
  raise: goes(1),
  harder: goes(1),
  lower: goes(-1),
  easier: goes(-1),
  drop: goes(-1),
  others: varies,
  progress: varies,
  ladder: varies,
  back: goesUpAndDown,
  alternate: (scene, word) => goesUpAndDown(scene, word) || scene.ridden.anatomy.rests.length > 1,
  unbroken: (scene) =>
    (scene.phrase.time && !scene.isTotal) || scene.ridden.anatomy.reps.length < 2,
  surge: ({ phrase, ridden }) =>
    effortsOf(ridden).some(
      (step) =>
        (step.targetPct >= 100 || (phrase.power ?? phrase.cadence)) && step.durationSec <= 180,
    ),
  cadence: ({ ridden }) => ridden.steps.some((step) => step.cadenceRpm),
  power: ({ claims }) => claims.some(({ phrase }) => hasIntensity(phrase)),
  // A goal gives way to any intensity, but "45 min of climbing" is not ridden easy.
  goal: ({ phrase, ridden }, { style }) =>
    style !== 'climb' || !phrase.time || hasIntensity(phrase) || ridden.steps.some(isHardStep),
  level: agreesWithPower,
  form: hasForm,
  ratio: isShareOfEffort,
  rest: hasRests,
  rests: hasRests,
  recovery: hasRests,
  off: hasRole,
  over: hasRole,
  under: hasRole,
  above: hasRole,
  below: hasRole,
  overs: varies,
  unders: varies,
};

/** A word earns silence only by a check that it passes. One with no check is named to the rider. */
export const isHonoured = (word: Token, scene: Scene) =>
  is(word, ...ALWAYS) || !!CHECKS[word.tag]?.(scene, word);
