import { isWithin } from '@smart-trainer/core/range';
import { ZONE_TOPS_PCT } from '@smart-trainer/core/workout/zones';
import { is, middleOf } from '../../language/token';
import { ENDURANCE_TOP_PCT } from '../../outline/anatomy';
import { mapSteps, stepsIn, type OutlineStep, type Part } from '../../outline/outline';
import { levelOf, LEVEL_ORDER, LEVELS, targetFor } from '../../sessions/levels';
import { MAIN_SETS, type Style } from '../../sessions/mainSets';
import { mainSetFor, oneEffortFor } from '../../sessions/session';
import { says, timeOf, type Piece } from '../piece';
import type { Setting, Wishes } from './setting';
import { restWish, rpmOf, toRest } from './steps';

const HOLDABLE = ['tempo', 'sweetSpot', 'threshold'] as const;
const HARD_FOCUSES: Style[] = ['threshold', 'vo2max', 'sprint'];

/** The kind of session that a phrase names, from its surest word to its vaguest. */
function namedStyle(piece: Piece, { focus, unwanted }: Wishes, roomSec: number): Style {
  const { form, power, cadence, feel } = piece;
  const [level, goal] = [piece.level?.level, piece.goal?.style];
  if (form?.style) return form.style;
  if (power && middleOf(power) > ENDURANCE_TOP_PCT && !level) return levelOf(middleOf(power));
  if (goal === 'openers' && !is(feel, 'easy') && (!level || level === 'sprint')) return 'openers';
  if (level && level !== 'endurance') return level;
  if (cadence?.style) return cadence.style;
  if (level ?? power) return 'steady';
  if (says(piece, 'ramp') && says(piece, 'harder')) return 'rising';
  if (is(feel, 'easy')) return roomSec > 3000 && goal !== 'recovery' ? 'steady' : 'recovery';
  if (says(piece, 'surge') && goal !== 'race') return 'sprint';
  if (goal === 'climb' && says(piece, 'short')) return 'vo2max';
  if (goal && !(feel && goal === 'recovery')) return goal;
  if (is(feel, 'moderate')) return 'tempo';
  if (unwanted.has('easy') && (unwanted.has('hard') || !HARD_FOCUSES.includes(focus)))
    return 'tempo';
  if (says(piece, 'ladder')) return 'pyramid';
  if (says(piece, 'ramp') && !says(piece, 'easier')) return 'rising';
  if (feel) return focus === 'sprint' ? focus : 'vo2max';
  if (says(piece, 'reps')) return HARD_FOCUSES.includes(focus) ? focus : 'threshold';
  if (says(piece, 'spin') && roomSec <= 2100) return 'recovery';
  return says(piece, 'steady', 'unbroken', 'spin') && focus !== 'recovery' ? 'steady' : focus;
}

const effortsOf = (parts: Part[]) => stepsIn(parts).filter((step) => step.kind === 'work');

/** The named style, or the next easier one that the rider has not ruled out. */
export function chooseStyle(piece: Piece, wishes: Wishes, roomSec: number): Style {
  const { unwanted, bounds } = wishes;
  const named = namedStyle(piece, wishes, roomSec);
  const isAsked = !!(piece.form ?? piece.level ?? piece.power);
  if (unwanted.has('intervals') && !isAsked) return named === 'recovery' ? named : 'steady';
  const staysEasy =
    unwanted.has('hard') && !unwanted.has('easy') && !isAsked && named !== 'openers';
  const ceiling = Math.min(bounds.max, staysEasy ? ENDURANCE_TOP_PCT : Infinity);
  const peakOf = (style: Style) =>
    Math.max(0, ...effortsOf(mainSetFor(style, roomSec)).map((step) => step.targetPct));
  // Upper sweet spot is zone 4, and hard VO2max efforts feel like sprints.
  const refusedPct =
    unwanted.has('threshold') && named === 'threshold'
      ? ZONE_TOPS_PCT[2]
      : unwanted.has('sprint')
        ? 125
        : Infinity;
  // A session just over the ceiling is held down to it. One far over would lose its point.
  const isAllowed = (style: Style, slackPct = 5) =>
    !unwanted.has(style) &&
    peakOf(style) <= Math.min(ceiling + slackPct, isAsked ? Infinity : refusedPct);
  if (isAllowed(named, isAsked ? 30 : 5)) return named;
  const easier = LEVEL_ORDER.filter(
    (level) => level !== 'anaerobic' && level !== 'recovery' && targetFor(level) < peakOf(named),
  );
  const last = named === 'endurance' || named === 'steady' ? 'tempo' : 'steady';
  return easier.findLast((level) => isAllowed(level)) ?? last;
}

/** Whether an effort has the length that "short intervals" or "nothing longer than 5 min" asks for. */
function hasWishedLength(
  { durationSec, targetPct }: OutlineStep,
  piece: Piece,
  { bounds }: Wishes,
) {
  const { usual } = LEVELS[levelOf(targetPct)].effortSec;
  const isOfEfforts = says(piece, 'reps');
  const min = isOfEfforts && says(piece, 'long') ? usual + 1 : 0;
  const max =
    bounds.longestEffortSec ?? (isOfEfforts && says(piece, 'short') ? usual - 1 : Infinity);
  return isWithin(durationSec, { min, max });
}

/** The power that the rider gave for an effort of the coach's own session. */
function givenPct(step: OutlineStep, style: Style, { power, level }: Piece, { defaults }: Setting) {
  if (style === 'overUnder') {
    const role = step.targetPct > 100 ? 'over' : 'under';
    const stated = defaults[role]?.power;
    if (power?.values.length === 2) return Math[role === 'over' ? 'max' : 'min'](...power.values);
    return stated && middleOf(stated);
  }
  if (power) return middleOf(power);
  return level?.level && style === 'pyramid' ? targetFor(level.level, step.durationSec) : undefined;
}

/** A rest of the coach's own session as the rider asked for it. Those inside 30/30s stay. */
function givenRest(step: OutlineStep, setting: Setting): OutlineStep {
  const { rest } = setting.defaults;
  if (!rest || rest.ratio || step.durationSec < 60) return step;
  return toRest(
    { ...rest, time: rest.time ?? timeOf(step.durationSec * restWish(rest)) },
    0,
    setting,
  );
}

/** The main set of a style, with whatever power, cadence and rests the rider gave for it. */
export function toSession(style: Style, piece: Piece, setting: Setting, roomSec: number): Part[] {
  // "An hour at 200 W" is held, where "an hour of intervals at 200 W" is not.
  const isHeld = !!piece.power && !says(piece, 'reps', 'sets');
  const isUnbroken =
    isHeld ||
    says(piece, 'unbroken', 'steady', 'remainder') ||
    setting.unwanted.has('rests') ||
    setting.unwanted.has('intervals');
  const held = HOLDABLE.find((level) => isUnbroken && level === style);
  const asAsked = (parts: Part[]) =>
    mapSteps(parts, (step) => {
      if (step.kind !== 'work') return givenRest(step, setting);
      const cadenceRpm =
        rpmOf(piece) ?? (setting.unwanted.has('cadence') ? undefined : step.cadenceRpm);
      return {
        ...step,
        targetPct: givenPct(step, style, piece, setting) ?? step.targetPct,
        cadenceRpm,
      };
    });
  // "VO2, but not too hard" is a smaller dose.
  const doseSec = setting.unwanted.has('hard') && piece.level ? roomSec * 0.7 : roomSec;
  if (held) return asAsked(oneEffortFor(held, doseSec));
  const suiting = MAIN_SETS[style].filter((parts) =>
    effortsOf(parts).every((step) => hasWishedLength(step, piece, setting)),
  );
  return mainSetFor(style, doseSec, (suiting.length > 0 ? suiting : MAIN_SETS[style]).map(asAsked));
}
