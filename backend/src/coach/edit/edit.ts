import { Decline, Notes, type Built } from '../answer';
import type { EditTask } from '../coach';
import { tidy } from '../language/tidy';
import { tokenize } from '../language/tokenize';
import { hasWarningSigns } from '../language/warningSigns';
import { isSameWorkout } from '../outline/anatomy';
import { composeAsWritten } from '../outline/compose';
import { nameAfterEdit } from '../outline/name';
import { applyAll } from './apply/applyAll';
import { Draft } from './apply/draft';
import { summarise } from './apply/summary';
import { readInstruction } from './read/instruction';

/**
 * Changes what an instruction asks for, and leaves the rest as it is. `read/` turns the words into
 * asks without seeing the workout, and `apply/` carries those out without seeing the words.
 */
export function edit(task: EditTask, notes: Notes): Built {
  if (hasWarningSigns(task.instruction)) throw new Decline('decline.medical');
  const text = tidy(task.instruction);
  for (const { tag, from, to } of tokenize(text, new Notes())) {
    if (tag === 'ailment') notes.add('note.ailment');
    if (tag === 'posture') notes.add('note.posture', { words: text.slice(from, to) });
  }

  const asks = readInstruction(task.instruction, notes);
  if (asks.length === 0) throw new Decline('decline.unclearEdit');
  const draft = new Draft(task.intervals, task.ftpWatts, notes);
  applyAll(asks, draft);
  const intervals = composeAsWritten(draft.finish(), notes);
  if (isSameWorkout(task.intervals, intervals)) throw new Decline('decline.noChange');
  notes.lines.add(summarise(draft));
  return { name: nameAfterEdit(task, intervals), intervals };
}
