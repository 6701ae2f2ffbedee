import type { Range } from '@smart-trainer/core/range';
import type { Step } from '@smart-trainer/core/workout/intervals';

export interface OutlineStep extends Step {
  /** Makes the step a ramp from `targetPct` to here. */
  endPct?: number;
}

export interface OutlineSet {
  rounds: number;
  parts: Part[];
  /** Ridden between rounds, and not after the last. */
  between?: OutlineStep;
}

export type Part = OutlineStep | OutlineSet;

/** A warm-up or cool-down of which the composer chooses whatever is not given. */
export type Sketch = Partial<Pick<Step, 'durationSec' | 'targetPct' | 'cadenceRpm'>>;

/** An empty list leaves the warm-up or cool-down out. */
export type Bookend = Part[] | Sketch;

/** The steady riding that takes up the time which the main part leaves. */
export interface Filler extends Partial<Pick<Step, 'targetPct' | 'cadenceRpm'>> {
  place?: 'before' | 'around' | 'after';
}

/** What either coach decides. The composer does the arithmetic. */
export interface Outline {
  warmup: Bookend;
  main: Part[];
  cooldown: Bookend;
  /** Absent for a workout written out in full. A length that is not firm gives way to the main part. */
  length?: { seconds: number; isFirm: boolean };
  filler?: Filler;
  /** The rider's own floor and ceiling, in percent of FTP. */
  bounds?: Range;
}

export const isSet = (part: Part): part is OutlineSet => 'rounds' in part;

export const EASY_PCT = 50;
export const ENDURANCE_PCT = 65;

export const work = (durationSec: number, targetPct: number, cadenceRpm?: number): OutlineStep => ({
  kind: 'work',
  durationSec,
  targetPct,
  cadenceRpm,
});

export const recovery = (durationSec: number, targetPct = EASY_PCT): OutlineStep => ({
  kind: 'recovery',
  durationSec,
  targetPct,
});

export const repeat = (rounds: number, parts: Part[], between?: OutlineStep): OutlineSet => ({
  rounds,
  parts,
  between,
});

/** Adds up a figure over every step as ridden, without expanding the sets. */
export const sumOver = (parts: readonly Part[], figure: (step: OutlineStep) => number): number =>
  parts.reduce((total, part) => {
    if (!isSet(part)) return total + figure(part);
    const between = part.between ? (part.rounds - 1) * figure(part.between) : 0;
    return total + part.rounds * sumOver(part.parts, figure) + between;
  }, 0);

export const secondsOf = (parts: readonly Part[]) => sumOver(parts, (step) => step.durationSec);

/** Each step as written, once, however often it is ridden. */
export const stepsIn = (parts: readonly Part[]): OutlineStep[] =>
  parts.flatMap((part) =>
    isSet(part) ? stepsIn([...part.parts, ...(part.between ? [part.between] : [])]) : part,
  );

export const mapSteps = (
  parts: readonly Part[],
  change: (step: OutlineStep) => OutlineStep,
): Part[] =>
  parts.map((part) =>
    isSet(part)
      ? repeat(part.rounds, mapSteps(part.parts, change), part.between && change(part.between))
      : change(part),
  );
