import { clamp } from '@smart-trainer/core/range';
import { Decline, Notes, type Built } from '../answer';
import type { EditTask } from '../coach';
import { hasWarningSigns, Reading } from '../language/reading';
import { flatten, has } from '../language/token';
import { isSameWorkout } from '../outline/anatomy';
import { composeAsWritten } from '../outline/compose';
import { expand } from '../outline/expand';
import { nameAfterEdit } from '../outline/name';
import { adjust } from './apply/adjust';
import { lead, merge, move, overlay, reverse, split, swap } from './apply/arrange';
import { remove, repeat } from './apply/count';
import { Draft } from './apply/draft';
import { keep } from './apply/keep';
import { resize } from './apply/resize';
import { add, replace } from './apply/riding';
import { asWritten } from './apply/roles';
import { summarise } from './apply/summary';
import type { Ask } from './ask';
import { readInstruction } from './read/instruction';

type Doing = Exclude<Ask['action'], 'keep' | 'remark'>;

const ACTIONS: { [Name in Doing]: (ask: Ask<Name>, draft: Draft) => void } = {
  adjust,
  add,
  replace,
  overlay,
  remove,
  repeat,
  move,
  swap,
  reverse,
  lead,
  split,
  merge,
};

const perform = <Name extends Doing>(action: Name, ask: Ask<Name>, draft: Draft) =>
  ACTIONS[action](ask, draft);

function applyAll(asks: Ask[], draft: Draft) {
  const checks = asks.flatMap((ask) =>
    ask.action === 'keep' && !ask.isException ? [keep(ask, draft)] : [],
  );
  asks.forEach((ask, index) => {
    if (ask.action === 'keep' || ask.action === 'remark') return;
    const next = asks[index + 1];
    if (next?.action === 'keep' && next.isException) checks.push(keep(next, draft));
    perform(ask.action, ask, draft);
  });
  if (draft.wantedSec) {
    const { efforts } = draft.first.anatomy;
    const isMainEdited =
      efforts.length !== draft.anatomy.efforts.length ||
      efforts.some((step) => step.durationSec !== draft.first.values.get(step)?.durationSec);
    resize(
      clamp(draft.seconds, draft.wantedSec),
      isMainEdited || efforts.some((step) => draft.kept.has(step)),
      draft,
    );
  }
  for (const check of checks) check();
}

/** Changes what an instruction asks for, and leaves the rest as it is. */
export function edit(task: EditTask, notes: Notes): Built {
  const reading = new Reading(task.instruction, task.ftpWatts, new Notes());
  if (hasWarningSigns(reading)) throw new Decline('decline.medical');
  if (has(flatten(reading.tokens), 'ailment')) notes.add('note.ailment');

  const asks = readInstruction(task.instruction, notes);
  if (asks.length === 0) throw new Decline('decline.unclearEdit');
  const draft = new Draft(task.intervals, task.ftpWatts, notes);
  applyAll(asks, draft);

  // The summary must tell of the steps as the limits leave them.
  expand(draft.steps, notes).forEach((fitted, index) =>
    Object.assign(draft.steps[index] ?? {}, fitted),
  );
  const intervals = composeAsWritten(draft.steps.map(asWritten), notes);
  if (isSameWorkout(task.intervals, intervals)) throw new Decline('decline.noChange');
  notes.lines.add(summarise(draft));
  return { name: nameAfterEdit(task, intervals), intervals };
}
