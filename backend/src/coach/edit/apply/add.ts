import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../../answer';
import { RESTFUL_PCT } from '../../outline/anatomy';
import { drawBookend, usualBookendSec, type End } from '../../outline/bookends';
import { shareOut } from '../../outline/expand';
import { EASY_PCT, recovery } from '../../outline/outline';
import { isTooLongToHold } from '../../sessions/levels';
import {
  effortFigure,
  firstValue,
  isPicked,
  levelIn,
  type Ask,
  type Change,
  type Place,
  type Riding,
  type Selection,
} from '../ask';
import { build, namedSession } from './build';
import { copyOf, isHard, type Draft } from './draft';
import type { Group } from './groups';
import { indexesOf, insertApart } from './places';
import { EFFORTS, find } from './select';
import { secondsIn } from './values';

/** The room for what the rider adds by name alone, such as "a tabata". */
const ROOM_SEC = 12 * 60;
const SOME = 3;
const LEAST_GAP_SEC = 180;
const LEAST_STEADY_SEC = 120;

/** Sets efforts into a steady ride, evenly, in place of some of its time. */
function spreadThrough(reps: Group[], draft: Draft) {
  const { efforts } = draft.anatomy;
  const leftSec = totalSeconds(efforts) - totalSeconds(reps.flat());
  const [base] = efforts;
  if (!base || leftSec < LEAST_STEADY_SEC * (reps.length + 1)) return false;
  const gaps = shareOut(leftSec, reps.length + 1);
  draft.rebuild(
    efforts,
    gaps.flatMap((durationSec, index) => [{ ...base, durationSec }, ...(reps[index] ?? [])]),
  );
  return true;
}

/** The rep that new riding takes after: the last of its level or length, or else the last of all. */
function modelFor({ power, isRep, time }: Riding, draft: Draft) {
  const level = levelIn(power);
  const { reps } = draft.anatomy;
  if (draft.isEndurance || time?.series === 'pair') return undefined;
  if (level) return find({ ...EFFORTS, level }, draft).findLast((group) => reps.includes(group));
  const asLong = time && reps.findLast((rep) => totalSeconds(rep) === secondsIn(time));
  return isRep ? (asLong ?? reps.at(-1)) : undefined;
}

/** "At the end of the last interval" and "after each" are ridden straight on. */
const isJoined = ({ relation, anchor }: Place) =>
  !!anchor &&
  (!!anchor.isEach || (isPicked(anchor) && (relation === 'start' || relation === 'end')));

function insert(added: Step[], place: Place | undefined, model: Group | undefined, draft: Draft) {
  const lastRest = draft.restFor(draft.anatomy.reps.at(-1) ?? []);
  const rest = model
    ? draft.restFor(model)
    : { ...lastRest, durationSec: Math.max(LEAST_GAP_SEC, lastRest.durationSec) };
  const indexes =
    model && !place ? [draft.indexAfter(model)] : indexesOf(place ?? { relation: 'end' }, draft);
  for (const index of indexes.toReversed()) {
    if (place && isJoined(place)) draft.insert(index, copyOf(added));
    else insertApart(index, copyOf(added), rest, draft);
  }
}

export function add({ riding: said, place }: Pick<Ask<'add'>, 'riding' | 'place'>, draft: Draft) {
  const isOnOff = said.time?.series === 'pair';
  // A time with no more said of it is steady riding.
  const isPlain = !(said.power ?? said.style) && !said.isRep && !isOnOff;
  const riding = isPlain ? { ...said, power: effortFigure('endurance') } : said;
  const { count: saidCount, isPlural, time, style, restTime, words } = riding;
  const level = levelIn(riding.power);
  const isTooLong = !!level && !!time && isTooLongToHold(level, secondsIn(time));
  // "10 min of sprints" is not sprints of 10 min.
  if (isTooLong || (isPlural && !saidCount && time && words.includes(' of ')))
    throw new Decline('edit.needsTime', { words });

  const model = modelFor(riding, draft);
  const count = saidCount ?? (isPlural || isOnOff ? SOME : 1);
  const isNamed = !!style && !(style === 'overUnder' && time);
  const added = isNamed
    ? namedSession(riding, ROOM_SEC, draft)
    : build(riding, count, model, draft);
  // Easy riding straight after an effort is its recovery.
  if (place?.relation === 'after' && place.anchor?.isEach)
    for (const step of added) if (step.targetPct <= RESTFUL_PCT) step.kind = 'recovery';
  const isAnywhere = !place || place.relation === 'spread' || place.relation === 'middle';
  if (isAnywhere && draft.isEndurance && added.some(isHard)) {
    const staysTogether = isNamed || isOnOff || !!restTime;
    const reps = staysTogether
      ? [added]
      : Array.from({ length: count }, () => build(riding, 1, model, draft));
    if (spreadThrough(reps, draft)) return;
  }
  insert(added, place, model, draft);
}

function addEnd(end: End, durationSec: number | undefined, isFlat: boolean, draft: Draft) {
  const peakPct = Math.max(...draft.steps.map((step) => step.targetPct));
  const steps = drawBookend(
    end,
    {
      durationSec: durationSec ?? usualBookendSec(end, draft.seconds),
      targetPct: isFlat ? EASY_PCT : undefined,
    },
    peakPct,
  );
  draft.insert(end === 'warmup' ? 0 : draft.steps.length, steps);
}

function addRests({ at, words }: Selection, seconds: number, draft: Draft) {
  const anchor = { ...(at?.anchor ?? EFFORTS), isEach: true };
  const indexes = indexesOf({ relation: at?.relation ?? 'between', anchor }, draft);
  if (indexes.length === 0) throw new Decline('decline.noSuchPart', { words });
  for (const index of indexes.toReversed()) draft.insert(index, [recovery(seconds)]);
}

/** What is asked of a part that the workout lacks is a wish to have it. Returns the changes still to make. */
export function addIfMissing(selection: Selection, changes: Change[], draft: Draft): Change[] {
  const { part, level, words } = selection;
  const isWanted = changes.every(
    ({ sign, how }) => sign >= 0 && ['to', 'by', 'nudge'].includes(how),
  );
  if (find(selection, draft).length > 0 || isPicked(selection) || !isWanted) return changes;
  const [count, time] = (['count', 'time'] as const).map(
    (field) => changes.find((change) => change.field === field && change.how !== 'nudge')?.figure,
  );
  const hasPower = changes.some(({ field, how }) => field === 'power' && how === 'to');
  if (part === 'warmup' || part === 'cooldown')
    addEnd(part, time && secondsIn(time), hasPower, draft);
  else if (part === 'rests' && time) addRests(selection, secondsIn(time), draft);
  else if (level && count)
    add({ riding: { count: firstValue(count), time, power: effortFigure(level), words } }, draft);
  else return changes;
  return changes.filter(({ field }) => field === 'power' || field === 'cadence');
}
