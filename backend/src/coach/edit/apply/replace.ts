import { totalSeconds } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../../answer';
import { LEVELS } from '../../sessions/levels';
import {
  firstValue,
  isEnd,
  isPicked,
  isWholeRide,
  levelIn,
  type Ask,
  type Riding,
  type Selection,
} from '../ask';
import { build, effortOf, namedSession } from './build';
import type { Draft } from './draft';
import { areUnlike, type Group } from './groups';
import { EFFORTS, find, select } from './select';

/** Two turns. */
const LEAST_OVER_UNDER_SEC = 360;

/** Whether the present efforts cannot be ridden as the new kind, so that the coach must plan others. */
function needsNewPlan(
  { style, power, time }: Riding,
  groups: Group[],
  selection: Selection,
  draft: Draft,
) {
  const lengths = groups.map(totalSeconds);
  const level = levelIn(power);
  if (style === 'overUnder' && !power)
    return !time && (draft.isSteady || Math.min(...lengths) < LEAST_OVER_UNDER_SEC);
  if (!level || time || isPicked(selection)) return !!style;
  const { min, max } = LEVELS[level].effortSec;
  return Math.min(...lengths) < min || Math.max(...lengths) > max;
}

/** To a rider of 2 x 8 x 30/30, "3x10" is three sets of ten. */
function inSets(riding: Riding, { anatomy }: Draft): Riding {
  const { count, time, power, style } = riding;
  const isOfSets =
    anatomy.sets.length > 1 && time?.unit === 'number' && !time.series && !(power ?? style);
  const areShort = anatomy.reps.every((rep) => totalSeconds(rep) < 60);
  return isOfSets && areShort
    ? { ...riding, sets: count, count: firstValue(time), time: undefined }
    : riding;
}

/** "Sweet spot 2x15" is about the sweet spot, where the workout has that among other efforts. */
function impliedBy({ power }: Riding, draft: Draft) {
  const ofLevel = { ...EFFORTS, level: levelIn(power) };
  const groups = find(ofLevel, draft);
  return groups.some((group) => draft.isEffort(group)) && areUnlike(draft.anatomy.reps)
    ? ofLevel
    : EFFORTS;
}

/** Other riding in the place of some intervals. */
export function replace(
  { riding: said, subject, words }: Omit<Ask<'replace'>, 'action'>,
  draft: Draft,
) {
  const riding = inSets(said, draft);
  const [selection = impliedBy(riding, draft), ...others] = subject.filter(
    (one) => !isWholeRide(one) && one.part !== 'main',
  );
  const groups = select(selection, draft);
  const span = draft.spanOf(groups.flat());
  const { count, sets, time, isPlural, style, restTime, power } = riding;
  const isNewPlan = needsNewPlan(riding, groups, selection, draft);
  // "Replace the sprints with 10 min tempo" is one block, where "with 2 min efforts" is one for each.
  const isOneBlock = !!time && !isPlural && !style && !selection.isEach;
  const isOneForOne = !isNewPlan && !count && !sets && !restTime && !isOneBlock;
  if (others.length > 0 || (!isOneForOne && draft.hasEffortsAmong(groups.flat())))
    throw new Decline('edit.which', { words });

  if (isNewPlan) {
    draft.rebuild(span, namedSession(riding, totalSeconds(span), draft));
    if (!count && !time && !isPicked(selection)) draft.keepLength();
    draft.notes.add('note.rebuilt');
  } else if (isOneForOne) {
    for (const group of groups) draft.rebuild(group, effortOf(riding, group, draft));
  } else {
    if (!power && areUnlike(groups)) throw new Decline('edit.unlike');
    const model = groups.findLast(
      (group) => draft.isEffort(group) && !(draft.isEndurance && power),
    );
    const steps = build(riding, count ?? (restTime ? groups.length : 1), model, draft);
    const kind = isEnd(selection) && !levelIn(power) ? span[0]?.kind : undefined;
    draft.rebuild(
      span,
      steps.map((step) => ({ ...step, kind: kind ?? step.kind })),
    );
  }
}
