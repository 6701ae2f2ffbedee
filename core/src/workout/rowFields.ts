import { clamp, type Range } from '../range';
import type { Reading } from '../typedText';
import { WORKOUT_LIMITS } from './limits';
import { countIntervals, type Row, type RowStep, type Typed } from './rows';
import { blockLength } from './sets';

/** A step, with its three fields, or a set, with its rounds. */
type Typeable<Field extends string> = Partial<Record<Field, number | null>> & {
  typed?: Partial<Record<Field, Typed>>;
};

/**
 * Text counts from the moment it is readable. While it has a fault the value is the one from
 * before the typing began, so that "900" does not leave "90" behind.
 */
export function typeInto<Field extends string, Holder extends Typeable<Field>>(
  holder: Holder,
  field: Field,
  text: string,
  reading: Reading,
): Holder {
  const { before } = holder.typed?.[field] ?? { before: holder[field] ?? null };
  return {
    ...holder,
    [field]: reading.fault ? before : reading.value,
    typed: { ...holder.typed, [field]: { text, before, fault: reading.fault } },
  };
}

/** Sets a value directly, in place of anything typed. */
export const setField = <Field extends string, Holder extends Typeable<Field>>(
  holder: Holder,
  field: Field,
  value: number,
) => settle(typeInto(holder, field, '', { value }));

const typedIn = (holder: Row | RowStep): Typed[] => Object.values(holder.typed ?? {});

function settle<Holder extends { typed?: Partial<Record<string, Typed>> }>(holder: Holder): Holder {
  const faulty = Object.entries(holder.typed ?? {}).filter(([, typed]) => typed?.fault);
  return { ...holder, typed: faulty.length > 0 ? Object.fromEntries(faulty) : undefined };
}

const someTyped = (row: Row, test: (typed: Typed) => boolean) =>
  [row, ...row.steps].some((holder) => typedIn(holder).some(test));

/** Ends the typing: good text gives way to its value, and faulty text stays to be corrected. */
export const settleRows = (rows: Row[]) =>
  rows.map((row) =>
    someTyped(row, (typed) => !typed.fault)
      ? { ...settle(row), steps: row.steps.map(settle) }
      : row,
  );

export const hasFault = (row: Row) => someTyped(row, (typed) => typed.fault !== undefined);

/** As many rounds as the workout has room for. */
export function roundsRange(rows: readonly Row[], row: Row): Range {
  const room = WORKOUT_LIMITS.intervalCount.max - countIntervals(rows) + blockLength(row);
  return { min: 1, max: Math.floor((room + Number(row.skipsLastRecovery)) / row.steps.length) };
}

const nextMultiple = (value: number, of: number, by: 1 | -1) =>
  (by > 0 ? Math.floor(value / of) + 1 : Math.ceil(value / of) - 1) * of;

/** Short efforts move by seconds and long ones by minutes. */
export function nudgeDuration(seconds: number, by: 1 | -1) {
  const heading = seconds + by / 2;
  const stride = heading < 60 ? 5 : heading < 120 ? 15 : heading < 180 ? 30 : 60;
  return clamp(nextMultiple(seconds, stride, by), WORKOUT_LIMITS.intervalSec);
}

export const nudgeTarget = (percent: number, by: 1 | -1) =>
  clamp(nextMultiple(percent, 5, by), WORKOUT_LIMITS.targetPct);
