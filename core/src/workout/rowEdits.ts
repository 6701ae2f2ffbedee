import type { Step } from './intervals';
import { endsInRecovery, nextRowId, type Row, type RowStep } from './rows';
import { expandBlock } from './sets';

/** The rows after an edit, and the row to work on next. */
export interface EditedRows {
  rows: Row[];
  openId: number | null;
}

const WARM_UP: Step = { kind: 'warmup', durationSec: 600, targetPct: 55 };
const EFFORT: Step = { kind: 'work', durationSec: 300, targetPct: 100 };
const RECOVERY: Step = { kind: 'recovery', durationSec: 180, targetPct: 50 };
const COOL_DOWN: Step = { kind: 'cooldown', durationSec: 300, targetPct: 45 };

/** What a workout made by hand starts from. */
export const BLANK_STEPS = [WARM_UP, COOL_DOWN];

type RowBody = Omit<Row, 'id'>;

const lone = (step: RowStep): RowBody => ({
  steps: [step],
  rounds: 1,
  skipsLastRecovery: false,
  isSet: false,
});

const setOf = (effort: RowStep): RowBody => ({
  steps: [effort, RECOVERY],
  rounds: 3,
  skipsLastRecovery: true,
  isSet: true,
});

const NEW_ROWS = { interval: lone(EFFORT), recovery: lone(RECOVERY), set: setOf(EFFORT) };
type NewRow = keyof typeof NEW_ROWS;

const spliced = <Item>(items: readonly Item[], at: number, removed: number, ...added: Item[]) => [
  ...items.slice(0, at),
  ...added,
  ...items.slice(at + removed),
];

function moved<Item>(items: Item[], from: number, to: number) {
  const item = items[from];
  if (item === undefined || to < 0 || to >= items.length) return items;
  return spliced(spliced(items, from, 1), to, 0, item);
}

const placeOf = (rows: readonly Row[], row: Row) => rows.findIndex(({ id }) => id === row.id);

function insertRow(rows: Row[], at: number, body: RowBody): EditedRows {
  const id = nextRowId(rows);
  return { rows: spliced(rows, at, 0, { ...body, id }), openId: id };
}

/** Adds at the end, but ahead of the cool-down. */
export function addRow(rows: Row[], kind: NewRow) {
  let at = rows.length;
  while (rows[at - 1]?.steps.every((step) => step.kind === 'cooldown')) at--;
  return insertRow(rows, at, NEW_ROWS[kind]);
}

export const duplicateRow = (rows: Row[], row: Row) => insertRow(rows, placeOf(rows, row) + 1, row);

export const removeRow = (rows: Row[], row: Row): EditedRows => ({
  rows: spliced(rows, placeOf(rows, row), 1),
  openId: null,
});

export const moveRow = (rows: Row[], row: Row, by: 1 | -1): EditedRows => ({
  rows: moved(rows, placeOf(rows, row), placeOf(rows, row) + by),
  openId: row.id,
});

/** Puts a changed row in the place of the one with its id. */
export function replaceRow(rows: Row[], row: Row): EditedRows {
  const skipsLastRecovery = row.skipsLastRecovery && endsInRecovery(row);
  return {
    rows: spliced(rows, placeOf(rows, row), 1, { ...row, skipsLastRecovery }),
    openId: row.id,
  };
}

/** Takes one round, counted from 0, out of its set as lone intervals. The workout stays the same. */
export function separateRound(rows: Row[], row: Row, round: number): EditedRows {
  const part = (rounds: number, endsSet: boolean): RowBody[] => {
    const body = { steps: row.steps, rounds, skipsLastRecovery: endsSet && row.skipsLastRecovery };
    return rounds > 1 ? [{ ...body, isSet: true }] : expandBlock(body).map(lone);
  };
  const later = row.rounds - round - 1;
  const earlier = part(round, false);
  const firstId = nextRowId(rows);
  const parts = [...earlier, ...part(1, later === 0), ...part(later, true)];
  return {
    rows: spliced(
      rows,
      placeOf(rows, row),
      1,
      ...parts.map((body, offset) => ({ ...body, id: firstId + offset })),
    ),
    openId: firstId + earlier.length,
  };
}

/** Turns a lone interval into a set of it, with recoveries between. */
export const repeated = (row: Row): Row => ({ ...setOf(row.steps[0] ?? EFFORT), id: row.id });

export const withStep = (row: Row, at: number, step: RowStep): Row => ({
  ...row,
  steps: spliced(row.steps, at, 1, step),
});

/** One more interval in each round, ahead of the recovery. */
export const withExtraStep = (row: Row): Row => ({
  ...row,
  steps: spliced(row.steps, row.steps.length - Number(endsInRecovery(row)), 0, EFFORT),
});

export const withoutStep = (row: Row, at: number): Row => ({
  ...row,
  steps: spliced(row.steps, at, 1),
});

export const withStepEarlier = (row: Row, at: number): Row => ({
  ...row,
  steps: moved(row.steps, at, at - 1),
});
