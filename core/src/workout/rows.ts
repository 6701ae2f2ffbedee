import type { Fault } from '../typedText';
import { toIntervals, type Step } from './intervals';
import { blockLength, expandBlock, findBlocks, type Block } from './sets';

export type StepField = 'durationSec' | 'targetPct' | 'cadenceRpm';

/** Text that the rider is still typing, or that could not be used. */
export interface Typed {
  text: string;
  /** The value that stands for as long as the text has a fault. */
  before: number | null;
  fault?: Fault;
}

export interface RowStep extends Step {
  typed?: Partial<Record<StepField, Typed>>;
}

/**
 * One line of the editor. Rows are found once, when a workout is opened, and then only change by
 * the rider's own edits, so that nothing regroups under their fingers.
 */
export interface Row extends Omit<Block, 'start'> {
  id: number;
  steps: RowStep[];
  /** A set stays one even while it is down to one round of one interval. */
  isSet: boolean;
  typed?: { rounds?: Typed };
}

/** Each row's id is the index of its first interval, until the rows are edited. */
export const rowsOf = (steps: readonly Step[]): Row[] =>
  findBlocks(steps).map(({ start, ...block }) => ({
    ...block,
    id: start,
    isSet: block.rounds > 1,
  }));

export const intervalsOf = (rows: readonly Row[]) => toIntervals(rows.flatMap(expandBlock));

export const countIntervals = (rows: readonly Row[]) =>
  rows.reduce((count, row) => count + blockLength(row), 0);

/** Where each row's intervals lie in the flat list, from `start` up to but not including `end`. */
export function rowSpans(rows: readonly Row[]) {
  let end = 0;
  return rows.map((row) => ({ id: row.id, start: end, end: (end += blockLength(row)) }));
}

export const nextRowId = (rows: readonly Row[]) => Math.max(-1, ...rows.map((row) => row.id)) + 1;

/** Whether the set ends in a recovery that its last round could do without. */
export const endsInRecovery = ({ steps }: Row) =>
  steps.length > 1 && steps[steps.length - 1]?.kind === 'recovery';
