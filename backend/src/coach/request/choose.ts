import type { Focus } from '@smart-trainer/core/account/limits';
import type { Bounds } from '../language/bounds';
import { is, middleOf } from '../language/token';
import { ENDURANCE_TOP_PCT } from '../outline/anatomy';
import { mapSteps, stepsIn, type Part } from '../outline/outline';
import { levelOf, LEVEL_ORDER, targetFor } from '../sessions/levels';
import { MAIN_SETS, type Style } from '../sessions/mainSets';
import { mainSetFor } from '../sessions/session';
import { says, type Piece } from './piece';
import type { Unwanted } from './refusals';

/** What limits the coach's choice of session. */
export interface Wishes {
  focus: Focus;
  unwanted: Set<Unwanted>;
  bounds: Bounds;
}

const HARD_FOCUSES: Style[] = ['threshold', 'vo2max', 'sprint'];

/** The kind of session that a phrase names, from its surest word to its vaguest. */
function namedStyle(piece: Piece, { focus, unwanted }: Wishes, roomSec: number): Style {
  const { form, level, power, cadence, goal, feel } = piece;
  if (form?.style) return form.style;
  if (power && middleOf(power) > ENDURANCE_TOP_PCT && !level) return levelOf(middleOf(power));
  if (goal?.style === 'openers' && !is(feel, 'easy') && (!level || level.level === 'sprint'))
    return 'openers';
  if (level?.level && level.level !== 'endurance') return level.level;
  if (cadence?.style) return cadence.style;
  if (level ?? power) return 'steady';
  if (is(feel, 'easy')) return roomSec > 3000 && goal?.style !== 'recovery' ? 'steady' : 'recovery';
  if (says(piece, 'surge')) return 'sprint';
  if (goal?.style && !(feel && goal.style === 'recovery')) return goal.style;
  if (is(feel, 'moderate') || (unwanted.has('easy') && !HARD_FOCUSES.includes(focus)))
    return 'tempo';
  if (says(piece, 'ladder')) return 'pyramid';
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
  const ceiling = Math.min(
    bounds.max,
    unwanted.has('hard') && !isAsked && named !== 'openers' ? ENDURANCE_TOP_PCT : Infinity,
  );
  const peakOf = (style: Style) =>
    Math.max(0, ...effortsOf(mainSetFor(style, roomSec)).map((step) => step.targetPct));
  // A session just over the ceiling is held down to it. One far over would lose its point.
  const isAllowed = (style: Style) =>
    !unwanted.has(style) &&
    peakOf(style) <= ceiling + 5 &&
    !(unwanted.has('sprint') && peakOf(style) > 125);
  if (isAllowed(named) || (isAsked && !unwanted.has(named) && peakOf(named) <= ceiling + 30))
    return named;
  const easier = LEVEL_ORDER.filter(
    (level) => targetFor(level) < peakOf(named) && level !== 'anaerobic' && level !== 'recovery',
  );
  return (
    easier.findLast(isAllowed) ?? (named === 'endurance' || named === 'steady' ? 'tempo' : 'steady')
  );
}

/** The main set of a style, with whatever power and cadence the rider gave for it. */
export function toSession(
  style: Style,
  piece: Piece,
  wishes: Wishes,
  roomSec: number,
  roles: { over?: Piece; under?: Piece },
): Part[] {
  const { power, cadence, level } = piece;
  const longest = wishes.bounds.longestEffortSec ?? Infinity;
  const isShortEnough = (parts: Part[]) =>
    effortsOf(parts).every((step) => step.durationSec <= longest);
  const parts = mainSetFor(
    style,
    roomSec,
    MAIN_SETS[style].some(isShortEnough) ? isShortEnough : undefined,
  );
  return mapSteps(parts, (step) => {
    if (step.kind !== 'work') return step;
    const role = step.targetPct > 100 ? 'over' : 'under';
    const paired =
      power?.values.length === 2
        ? Math[role === 'over' ? 'max' : 'min'](...power.values)
        : undefined;
    const stated = roles[role]?.power;
    const named =
      level?.level && (style === 'pyramid' || style === 'climb')
        ? targetFor(level.level, step.durationSec)
        : undefined;
    const pct =
      style === 'overUnder'
        ? (paired ?? (stated && middleOf(stated)))
        : power
          ? middleOf(power)
          : named;
    const cadenceRpm = cadence
      ? Math.round(middleOf(cadence))
      : wishes.unwanted.has('cadence')
        ? undefined
        : step.cadenceRpm;
    return { ...step, targetPct: pct ?? step.targetPct, cadenceRpm };
  });
}
