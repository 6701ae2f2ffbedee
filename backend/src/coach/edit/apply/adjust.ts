import { areSameSteps, totalSeconds } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../../answer';
import {
  isEasyPart,
  isEnd,
  isPicked,
  isSeries,
  namesOne,
  type Change,
  type Selection,
} from '../ask';
import { addIfMissing } from './add';
import { changeCount } from './count';
import type { Draft } from './draft';
import { areUnlike, isUneven, type Group } from './groups';
import { changePower } from './power';
import { isLike, select, withoutKept } from './select';
import { changeTime } from './time';
import { isNearer, newRpm, secondsIn } from './values';

/** "The rests" of a workout in sets are those inside the sets, unless the time is nearer to those between. */
function restsMeant(groups: Group[], selection: Selection, change: Change, draft: Draft) {
  const { at, isEach } = selection;
  const anchor = at?.anchor?.part === 'them' ? undefined : at?.anchor;
  const between = groups.filter((group) =>
    group.some((step) => draft.anatomy.setRests.includes(step)),
  );
  const inside = groups.filter((group) => !between.includes(group));
  const isOfAll = isPicked(selection) || (anchor ? isPicked(anchor) : isEach && selection.isPlural);
  if (isOfAll || !between[0] || !inside[0]) return groups;
  const [betweenSec, insideSec] = [totalSeconds(between[0]), totalSeconds(inside[0])];
  const isLong =
    change.how === 'to' &&
    !anchor &&
    isNearer(betweenSec, insideSec * 1.5, secondsIn(change.figure, insideSec));
  return isLong ? between : inside;
}

/** The groups whose field is to change. A set's rests keep their power. */
function groupsFor(selection: Selection, change: Change, draft: Draft): Group[] {
  const { from, field, spread } = change;
  const isNow = (group: Group) =>
    !from || !!spread || field === 'cadence' || isLike(group, from, draft.ftpWatts);
  const groups = withoutKept(select(selection, draft), draft).filter(isNow);
  if (groups.length === 0) throw new Decline('edit.notNow');
  const differ = groups.some((group) => !areSameSteps(group, groups[0] ?? []));
  if (namesOne(selection) && differ && change.how !== 'atMost')
    throw new Decline('edit.which', { words: selection.words });
  const effortsIn = (group: Group) => group.filter((step) => draft.anatomy.efforts.includes(step));
  if (field !== 'time')
    return groups.map((group) => (draft.isEffort(group) ? effortsIn(group) : group));
  if (selection.part === 'main' && draft.anatomy.reps.length > 1)
    throw new Decline('edit.mainLength');
  return selection.part === 'rests' ? restsMeant(groups, selection, change, draft) : groups;
}

/** One figure for unlike efforts, or for both halves of an over-under, would wipe out the difference. */
function refuseLevelling(groups: Group[], selection: Selection, change: Change, draft: Draft) {
  const { how, spread, figure, field } = change;
  if (how !== 'to' || spread || isSeries(figure) || field === 'cadence' || isEasyPart(selection))
    return;
  if (selection.part === 'everything' && !selection.like)
    throw new Decline('edit.which', { words: selection.words });
  const isSpecific = selection.isEach || isPicked(selection) || selection.part === 'steps';
  if (areUnlike(groups) && !isSpecific) throw new Decline('edit.unlike');
  if (field === 'power' && groups.some(isUneven) && !draft.isEndurance && !figure.effort)
    throw new Decline('edit.uneven');
}

/** Returns the groups as they now are. */
function applyChange(groups: Group[], change: Change, draft: Draft) {
  if (change.field === 'time') return changeTime(groups, change, draft);
  if (change.field === 'power') changePower(groups, change, draft);
  else if (change.spread ?? isSeries(change.figure)) throw new Decline('edit.unclear');
  else for (const step of groups.flat()) step.cadenceRpm = newRpm(step, change);
  return groups;
}

/** In "1 min efforts at 125%" the time picks the efforts, if only some are that long. */
function withLabel(selection: Selection, changes: Change[], draft: Draft): Selection {
  const label = changes.find(
    ({ isLabel, field, how }) => isLabel && field === 'time' && how === 'to',
  );
  const isPresent =
    label && select(selection, draft).some((group) => isLike(group, label.figure, draft.ftpWatts));
  const isAlone = changes.every(({ field }) => field === 'time' || field === 'count');
  return isPresent && !isAlone ? { ...selection, like: [label.figure] } : selection;
}

/** Changes the number, time, power or cadence of some intervals. `isFlat` allows one power for all. */
export function adjustPart(named: Selection, asked: Change[], isFlat: boolean, draft: Draft) {
  const changes = addIfMissing(named, asked, draft);
  const selection = withLabel(named, changes, draft);
  const count = changes.find(({ field }) => field === 'count');
  const added = count && changeCount(selection, count, draft);
  // Whatever else an addition says is said of the added ones: "one more rep at 110%".
  const isOfAdded = count?.how === 'by' && count.sign > 0;
  const [time, ...others] = (['time', 'power', 'cadence'] as const).map((field) => {
    const change = changes.find((one) => one.field === field);
    if (!change) return undefined;
    const groups = (isOfAdded && added) || groupsFor(selection, change, draft);
    if (!isFlat) refuseLevelling(groups, selection, change, draft);
    return { change, groups };
  });
  const power = others[0]?.change;
  // "Ramp each one from 95 to 102%" is within each, and not from the first to the last.
  if (selection.isEach && power?.spread === 'ramp' && power.how === 'to')
    throw new Decline('edit.unclear');
  const timed = time && applyChange(time.groups, time.change, draft);
  for (const other of others) {
    const isRebuilt = other?.groups.flat().some((step) => !draft.steps.includes(step));
    const rebuilt = timed?.map((group) => group.filter((step) => step.kind !== 'recovery'));
    if (other) applyChange(isRebuilt && rebuilt ? rebuilt : other.groups, other.change, draft);
  }
  if (isFlat && isEnd(selection))
    for (const end of select(selection, draft))
      if (!isUneven(end) && end[0])
        draft.rebuild(end, [{ ...end[0], durationSec: totalSeconds(end) }]);
}
