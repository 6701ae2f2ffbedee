import type { CoachName, CoachReply } from '../account/coach';
import { changesBetween, type Change } from './changes';
import { areSameSteps, totalSeconds } from './intervals';
import { WORKOUT_LIMITS } from './limits';
import type { EditedRows } from './rowEdits';
import { hasFault, settleRows } from './rowFields';
import { countIntervals, intervalsOf, rowsOf, type Row } from './rows';
import type { Workout } from './schema';
import { record, redo, startHistory, undo, type UndoHistory } from './undo';

export interface Content {
  name: string;
  rows: Row[];
  /** The name describes the workout, so it may change with it, until the rider types or saves it. */
  isCoachsName?: boolean;
}

export interface CoachReport {
  coach: CoachName;
  job: 'built' | 'edited' | 'unchanged';
  notes: string[];
  /** Only while the coach's edit is the last thing that happened to the workout. */
  changes?: Change[];
}

/** A workout in the editor. Plain data, so that it can be stored as it is. */
export interface Draft {
  /** The workout as it was generated, begun or last saved. */
  base: Workout;
  history: UndoHistory<Content>;
  /** The row whose fields are showing. */
  openId: number | null;
  report: CoachReport | null;
}

export const contentOf = ({ name, intervals, origin }: Workout): Content => ({
  name,
  rows: rowsOf(intervals),
  isCoachsName: origin !== 'manual',
});

export const draftOf = (base: Workout): Draft => ({
  base,
  history: startHistory(contentOf(base)),
  openId: null,
  report: null,
});

export function endTyping(draft: Draft): Draft {
  const { present } = draft.history;
  const settled = { ...present, rows: settleRows(present.rows) };
  return { ...draft, history: { ...draft.history, present: settled, gesture: undefined } };
}

const withHistory = (draft: Draft, history: Draft['history']): Draft => ({
  ...draft,
  history,
  report: draft.report && { ...draft.report, changes: undefined },
});

/** One step that can be undone. */
export const withContent = (draft: Draft, content: Content, gesture?: string) =>
  withHistory(draft, record(draft.history, content, gesture));

export const rename = (draft: Draft, name: string) =>
  withContent(draft, { ...draft.history.present, name, isCoachsName: false }, 'name');

/** Null when the edit would give the workout more intervals than it may have. */
export function editRows(
  draft: Draft,
  edit: (rows: Row[]) => EditedRows,
  gesture?: string,
): Draft | null {
  const from =
    gesture !== undefined && gesture === draft.history.gesture ? draft : endTyping(draft);
  const { present } = from.history;
  const { rows, openId } = edit(present.rows);
  if (countIntervals(rows) > WORKOUT_LIMITS.intervalCount.max) return null;
  if (JSON.stringify(rows) === JSON.stringify(present.rows)) return from;
  return { ...withContent(from, { ...present, rows }, gesture), openId };
}

/** Undoing the coach's edit also takes away what the coach said about it. */
export function undoEdit(draft: Draft): Draft {
  const undone = withHistory(draft, undo(endTyping(draft).history));
  return draft.report?.changes ? { ...undone, report: null } : undone;
}

export const redoEdit = (draft: Draft) => withHistory(draft, redo(draft.history));

export function withCoachEdit(draft: Draft, { workout, notes, coach }: CoachReply): Draft {
  const { present } = draft.history;
  const changes = changesBetween(intervalsOf(present.rows), workout.intervals);
  if (changes.length === 0) return { ...draft, report: { coach, notes, job: 'unchanged' } };
  const report = { coach, notes, job: 'edited', changes } as const;
  const name = present.isCoachsName && !draft.base.saved ? workout.name : present.name;
  const content = { ...present, name, rows: rowsOf(workout.intervals) };
  return { ...withContent(endTyping(draft), content), openId: null, report };
}

export const nameDiffers = ({ name }: Content, workout: Workout) => name.trim() !== workout.name;

export const rowsDiffer = ({ rows }: Content, workout: Workout) =>
  rows.some(hasFault) || !areSameSteps(intervalsOf(rows), workout.intervals);

export const hasEdits = ({ history: { present }, base }: Draft) =>
  nameDiffers(present, base) || rowsDiffer(present, base);

export type Obstacle = 'field' | 'empty' | 'tooShort' | 'tooLong' | 'name';

/** Why the rows do not add up to a workout. */
export function lengthObstacle(rows: readonly Row[]): Obstacle | null {
  const totalSec = totalSeconds(intervalsOf(rows));
  if (totalSec === 0) return 'empty';
  if (totalSec < WORKOUT_LIMITS.totalSec.min) return 'tooShort';
  return totalSec > WORKOUT_LIMITS.totalSec.max ? 'tooLong' : null;
}

/** What must be put right before the draft is saved, ridden or shown to the coach. */
export function obstacleOf({ name, rows }: Content): Obstacle | null {
  if (rows.some(hasFault)) return 'field';
  return lengthObstacle(rows) ?? (name.trim() === '' ? 'name' : null);
}

export function workoutOf({ base, history: { present } }: Draft): Workout {
  const intervals = intervalsOf(present.rows);
  return { ...base, name: present.name.trim(), intervals, durationSec: totalSeconds(intervals) };
}
