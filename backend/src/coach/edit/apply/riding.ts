import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../../answer';
import { findCount } from '../../language/counts';
import { Reading } from '../../language/reading';
import { rewrite } from '../../language/token';
import { expand, shareOut } from '../../outline/expand';
import {
  EASY_PCT,
  recovery,
  repeat,
  work,
  type OutlineStep,
  type Part,
} from '../../outline/outline';
import { readFragment } from '../../request/fragment';
import {
  hardLevelFor,
  LEVELS,
  levelOf,
  targetFor,
  usualRestSec,
  type Level,
} from '../../sessions/levels';
import { fillWith } from '../../sessions/overlay';
import { OVER_UNDER } from '../../sessions/patterns';
import {
  isEasyEffort,
  isPicked,
  isWholeRide,
  type Ask,
  type Place,
  type Riding,
  type Selection,
} from '../ask';
import { isHard, type Draft } from './draft';
import { areUnlike, EFFORTS, find, select, type Group } from './select';
import { pairSeconds, scaleTo } from './time';
import { pctIn, secondsIn } from './values';

/** The room for what the rider adds by name alone, such as "a tabata". */
const ROOM_SEC = 12 * 60;
const GAP_SEC = 180;
const SET_REST_SEC = 300;
const SOME = 3;
const LEAST_STEADY_SEC = 120;

const levelIn = ({ power }: Riding) =>
  power?.effort && power.effort in LEVELS ? (power.effort as Level) : undefined;

/** A session by name, as the coach would build it for a request. */
function namedSession(words: string, roomSec: number, draft: Draft) {
  const reading = new Reading(words, draft.ftpWatts, draft.notes);
  const parts = readFragment(rewrite(reading.tokens, findCount), roomSec, reading);
  reading.reportUnused();
  return parts;
}

/** One effort. What the rider leaves out is taken from `model`, a rep of the workout, or else chosen. */
function effortOf(riding: Riding, model: Group | undefined, draft: Draft): Part[] {
  const { time, power, rpm } = riding;
  const modelSec = model && totalSeconds(model);
  const level = levelIn(riding);
  const usualSec = modelSec ?? (level && LEVELS[level].effortSec.usual);
  const seconds =
    time?.series === 'pair'
      ? pairSeconds(time)[0]
      : time
        ? secondsIn(time, usualSec ?? 0)
        : usualSec;
  if (!seconds || time?.series === 'list' || (power?.series && power.series !== 'range'))
    throw new Decline('edit.needsTime', { words: riding.words });
  if (riding.style === 'overUnder')
    return fillWith(
      Object.values(OVER_UNDER).map((side) => work(side.seconds, side.pct, rpm)),
      seconds,
    );

  const [first] = model ?? [];
  const isModelPower = !power || (!!first && level === levelOf(first.targetPct));
  if (model && first && isModelPower) {
    const steps = model.map((step) => ({ ...step, cadenceRpm: rpm ?? step.cadenceRpm }));
    if (steps.length >= 4) return fillWith(steps.slice(0, 2), seconds);
    scaleTo(steps, seconds);
    return steps;
  }
  if (!power) draft.notes.add('note.choseTarget');
  const step = work(
    seconds,
    power?.effort === 'easy' ? EASY_PCT + 10 : targetFor(hardLevelFor(seconds), seconds),
    rpm ?? first?.cadenceRpm ?? undefined,
  );
  return [
    power && power.effort !== 'hard' && power.effort !== 'allOut'
      ? { ...step, targetPct: pctIn(power, step, draft) }
      : step,
  ];
}

function restOf(
  riding: Riding,
  effort: Step[],
  model: Group | undefined,
  draft: Draft,
): OutlineStep {
  const { restTime, restPower, time } = riding;
  const effortSec = totalSeconds(effort);
  const share = effortSec / totalSeconds(model ?? []);
  const isLikeModel = !!model && draft.anatomy.reps.length > 1 && share <= 3 && share >= 1 / 3;
  const rest = isLikeModel
    ? draft.restFor(model)
    : recovery(usualRestSec(effortSec, effort[0]?.targetPct ?? 0));
  const saidSec =
    time?.series === 'pair'
      ? pairSeconds(time)[1]
      : restTime && secondsIn(restTime, rest.durationSec);
  const isGiven = restPower && restPower.effort !== 'easy';
  return {
    ...rest,
    durationSec: saidSec ?? rest.durationSec,
    targetPct: isGiven ? pctIn(restPower, rest, draft) : rest.targetPct,
  };
}

/** The steps of some new riding, so many times over. */
function build(riding: Riding, count: number, model: Group | undefined, draft: Draft): Step[] {
  const effort = expand(effortOf(riding, model, draft), draft.notes);
  const reps = repeat(count, effort, restOf(riding, effort, model, draft));
  const setRest = draft.anatomy.setRests[0] ?? recovery(SET_REST_SEC);
  return expand([repeat(riding.sets ?? 1, [reps], setRest)], draft.notes);
}

/** Puts steps in at a place, with a rest wherever two efforts would otherwise touch. */
export function insertApart(index: number, added: Step[], rest: Step, draft: Draft) {
  const gap = (a?: Step, b?: Step) => (isHard(a) && isHard(b) ? [{ ...rest }] : []);
  draft.insert(index, [
    ...gap(draft.steps[index - 1], added[0]),
    ...added,
    ...gap(added.at(-1), draft.steps[index]),
  ]);
}

/** Where a place is: one index, or one for each interval that "after each" means. */
export function indexesOf({ relation, anchor }: Place, draft: Draft): number[] {
  const isEarly = relation === 'before' || relation === 'start';
  if (!anchor) {
    const { reps } = draft.anatomy;
    if (relation === 'middle' && reps.length > 1)
      return [draft.indexAfter(reps[Math.ceil(reps.length / 2) - 1] ?? [])];
    if (isEarly || relation === 'after' || relation === 'end')
      return [isEarly ? draft.mainStart : draft.mainEnd];
    throw new Decline('edit.where');
  }
  const groups = select(anchor, draft);
  if (relation === 'middle' || relation === 'spread') throw new Decline('edit.where');
  if (relation === 'between') return groups.slice(0, -1).map((group) => draft.indexAfter(group));
  return (anchor.isEach ? groups : [groups.flat()]).map((group) =>
    isEarly ? draft.indexOf(group) : draft.indexAfter(group),
  );
}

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

/** The rep that new riding takes after: the last of its level, or the last of all if it has no power of its own. */
function modelFor(riding: Riding, draft: Draft) {
  const level = levelIn(riding);
  if (level)
    return find({ ...EFFORTS, level }, draft).findLast(
      (group) => draft.anatomy.reps.some((rep) => rep[0] === group[0]) && !draft.isEndurance,
    );
  const isRep = /interval|effort|rep|block/.test(riding.words) || !!riding.count;
  return isRep && !draft.isEndurance && riding.time?.series !== 'pair'
    ? draft.anatomy.reps.at(-1)
    : undefined;
}

export function add({ riding, place }: Ask<'add'>, draft: Draft) {
  const model = modelFor(riding, draft);
  const isBlockOfTime =
    riding.isPlural &&
    !riding.count &&
    riding.time &&
    secondsIn(riding.time, 0) > 120 &&
    riding.power?.effort === 'sprint';
  if (isBlockOfTime) throw new Decline('edit.unclear');
  const isEasy =
    isEasyEffort(riding.power?.effort) ||
    (!riding.power &&
      !riding.count &&
      !model &&
      !riding.style &&
      !riding.isPlural &&
      riding.time?.series !== 'pair');
  const easy =
    isEasy && !riding.power
      ? { ...riding, power: { unit: 'effort' as const, values: [], effort: 'endurance' as const } }
      : riding;
  const count = riding.count ?? (riding.isPlural || riding.time?.series === 'pair' ? SOME : 1);
  const isNamed = riding.style && !(riding.style === 'overUnder' && riding.time);
  const added = isNamed
    ? expand(namedSession(riding.words, ROOM_SEC, draft), draft.notes)
    : build(easy, count, model, draft);

  const isAnywhere = !place || place.relation === 'spread' || place.relation === 'middle';
  if (isAnywhere && draft.isEndurance && added.some(isHard)) {
    const staysTogether = isNamed || !!riding.restTime || riding.time?.series === 'pair';
    const reps = staysTogether
      ? [added]
      : Array.from({ length: count }, () => build(riding, 1, model, draft));
    if (spreadThrough(reps, draft)) return;
  }
  const rest = model
    ? draft.restFor(model)
    : recovery(Math.max(GAP_SEC, draft.restFor(draft.anatomy.reps.at(-1) ?? []).durationSec));
  const isAfterModel =
    !!model && !isEasy && (!place || (place.relation === 'end' && !place.anchor && !riding.power));
  const indexes = isAfterModel
    ? [draft.indexAfter(model)]
    : indexesOf(place ?? { relation: 'end' }, draft);
  const isAttached =
    !!place?.anchor &&
    (place.relation === 'start' || place.relation === 'end') &&
    !place.anchor.isPlural &&
    place.anchor.part !== 'main';
  for (const index of indexes.toReversed()) {
    const copy = added.map((step) => ({ ...step }));
    if (isAttached || place?.anchor?.isEach) draft.insert(index, copy);
    else insertApart(index, copy, rest, draft);
  }
}

/** Puts rests between intervals that have none. */
export function restBetween({ at, words }: Selection, seconds: number, draft: Draft) {
  const place = at?.anchor
    ? { ...at, anchor: { ...at.anchor, isEach: true } }
    : { relation: 'between' as const, anchor: { ...EFFORTS, isEach: true } };
  const indexes = indexesOf(place, draft);
  if (indexes.length === 0) throw new Decline('decline.noSuchPart', { words });
  for (const index of indexes.toReversed()) draft.insert(index, [recovery(seconds)]);
}

/** Other riding in the place of some intervals. */
export function replace({ riding, subject, words }: Ask<'replace'>, draft: Draft) {
  const [selection = EFFORTS, ...others] = subject.filter((one) => !isWholeRide(one));
  if (others.length > 0) throw new Decline('edit.which', { words });
  const groups = selection.part === 'main' ? draft.anatomy.reps : select(selection, draft);
  const span = draft.spanOf(groups.flat());
  const level = levelIn(riding);
  const fitsLevel =
    !level || groups.every((group) => totalSeconds(group) <= LEVELS[level].effortSec.max);
  const fitsOverUnders =
    riding.style === 'overUnder' &&
    !riding.power &&
    (!!riding.time ||
      (!draft.isSteady &&
        groups.every(
          (group) =>
            totalSeconds(group) >= 2 * (OVER_UNDER.under.seconds + OVER_UNDER.over.seconds),
        )));
  const isOneForOne =
    !riding.count &&
    !riding.sets &&
    (riding.isPlural || riding.style || groups.length === 1 || selection.isEach || !riding.time);
  const isNamed = riding.style
    ? !fitsOverUnders
    : !riding.time && !fitsLevel && !isPicked(selection);
  const hasOthersBetween = span.some(
    (step) => draft.anatomy.efforts.includes(step) && !groups.flat().includes(step),
  );
  if (hasOthersBetween && (isNamed || !isOneForOne)) throw new Decline('edit.which', { words });

  if (isNamed) {
    draft.rebuild(span, namedSession(riding.words, totalSeconds(span), draft));
    if (!riding.count && !riding.time && subject.every((one) => !isPicked(one)))
      draft.wantedSec ??= { min: draft.first.seconds, max: draft.first.seconds };
    return draft.notes.add('note.rebuilt');
  }
  const isOfEfforts = groups.flat().some((step) => draft.anatomy.efforts.includes(step));
  if (isOneForOne) {
    if (riding.restTime) throw new Decline('edit.unclear');
    for (const group of groups)
      draft.rebuild(group, effortOf(riding, riding.time && !fitsLevel ? undefined : group, draft));
    return;
  }
  if (!riding.power && areUnlike(groups)) throw new Decline('edit.unlike');
  const model = isOfEfforts && !(draft.isEndurance && riding.power) ? groups[0] : undefined;
  draft.rebuild(span, build(riding, riding.count ?? 1, model, draft));
}
