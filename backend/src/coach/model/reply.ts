import { findBlocks } from '@smart-trainer/core/workout/sets';
import type { Step } from '@smart-trainer/core/workout/intervals';
import { INTERVAL_KINDS, WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { wholeWithin } from '@smart-trainer/core/fields';
import * as z from 'zod/mini';
import { repeat, type Bookend, type Outline, type Part } from '../outline/outline';

const { intervalSec, intervalCount, targetPct, cadenceRpm, totalSec } = WORKOUT_LIMITS;

// Whole numbers, nulls for what is optional, and no references: what every server can enforce.
const stepSchema = z.strictObject({
  kind: z.enum(INTERVAL_KINDS),
  seconds: wholeWithin({ min: intervalSec.min, max: totalSec.max }),
  percent: wholeWithin(targetPct),
  rampToPercent: z.nullable(wholeWithin(targetPct)),
  rpm: z.nullable(wholeWithin(cadenceRpm)),
});

const setSchema = z.strictObject({
  rounds: wholeWithin(intervalCount),
  steps: z.array(stepSchema).check(z.minLength(1)),
  between: z.nullable(stepSchema),
});

export const replySchema = z.strictObject({
  decline: z.nullable(z.string()),
  name: z.string(),
  sets: z.array(setSchema),
  totalMinutes: z.nullable(wholeWithin({ min: totalSec.min / 60, max: totalSec.max / 60 })),
  notes: z.array(z.string()),
});

export type Reply = z.output<typeof replySchema>;
type ReplyStep = z.output<typeof stepSchema>;
type ReplySet = z.output<typeof setSchema>;

const toReplyStep = (step: Step): ReplyStep => ({
  kind: step.kind,
  seconds: step.durationSec,
  percent: Math.round(step.targetPct),
  rampToPercent: null,
  rpm: step.cadenceRpm ?? null,
});

/** A workout in the form that the model answers in, short enough for a small context. */
export const toReplySets = (steps: readonly Step[]): ReplySet[] =>
  findBlocks(steps).map(({ rounds, steps: round, skipsLastRecovery }) => {
    const written = round.map(toReplyStep);
    const between = skipsLastRecovery ? written.pop() : undefined;
    return { rounds, steps: written, between: between ?? null };
  });

/** The model sees whole percents. A target that it left alone gets its fraction back. */
function exactPct({ kind, percent, seconds }: ReplyStep, original: readonly Step[]) {
  const alike = original.filter(
    (step) => step.kind === kind && Math.round(step.targetPct) === percent,
  );
  return (alike.find((step) => step.durationSec === seconds) ?? alike[0])?.targetPct ?? percent;
}

/** `original` is the workout being edited, to which the composer must add no ends of its own. */
export function toOutline({ sets, totalMinutes }: Reply, original?: readonly Step[]): Outline {
  const toStep = (step: ReplyStep) => ({
    kind: step.kind,
    durationSec: step.seconds,
    targetPct: exactPct(step, original ?? []),
    endPct: step.rampToPercent ?? undefined,
    cadenceRpm: step.rpm,
  });
  const toParts = (some: ReplySet[]): Part[] =>
    some.map(({ rounds, steps, between }) =>
      repeat(rounds, steps.map(toStep), between ? toStep(between) : undefined),
    );
  const isNot = (kind: Step['kind']) => (set: ReplySet) =>
    set.steps.some((step) => step.kind !== kind);
  const start = Math.max(0, sets.findIndex(isNot('warmup')));
  const end = Math.max(start, sets.findLastIndex(isNot('cooldown')) + 1);
  const bookend = (kind: Step['kind'], some: ReplySet[]): Bookend => {
    const isWritten = sets.some((set) => set.steps.some((step) => step.kind === kind));
    return isWritten || original || totalMinutes === null ? toParts(some) : {};
  };
  return {
    warmup: bookend('warmup', sets.slice(0, start)),
    main: toParts(sets.slice(start, end)),
    cooldown: bookend('cooldown', sets.slice(end)),
    length: totalMinutes === null ? undefined : { seconds: totalMinutes * 60, isFirm: true },
  };
}
