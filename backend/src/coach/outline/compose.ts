import { clamp, isWithin } from '@smart-trainer/core/range';
import { totalSeconds, type Interval, type Step } from '@smart-trainer/core/workout/intervals';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { intervalsSchema } from '@smart-trainer/core/workout/schema';
import { Decline, type Notes } from '../answer';
import { sayDuration } from '../messages';
import { isRising, RESTFUL_PCT } from './anatomy';
import { drawBookend, ENDS, usualBookendSec, type End } from './bookends';
import { expand, refuseLength, refuseTooMany, shareOut, splitLong } from './expand';
import { ENDURANCE_PCT, type Filler, type Outline } from './outline';

/** The least that the composer gives when it is free to make the ride longer. */
const LEAST_SEC = { warmup: 240, cooldown: 60 };
/** Less spare time than this goes to the warm-up and cool-down, not to a block of its own. */
const LEAST_FILLER_SEC = 360;
const SPLIT_FILLER_SEC = 1500;
const SHORTEST_SEC = WORKOUT_LIMITS.intervalSec.min;

type Shares = Record<End | 'filler', number>;

/** Shares the spare time among the ends whose length is open, and the filler. */
function shareSpare(spareSec: number, open: End[], totalSec: number, wantsFiller: boolean): Shares {
  const usual = (end: End) => (open.includes(end) ? usualBookendSec(end, totalSec) : 0);
  const ends = usual('warmup') + usual('cooldown');
  if (ends === 0 || spareSec - ends >= (wantsFiller ? 60 : LEAST_FILLER_SEC)) {
    return { warmup: usual('warmup'), cooldown: usual('cooldown'), filler: spareSec - ends };
  }
  const inMinutes = Math.round((spareSec * usual('cooldown')) / ends / 60) * 60;
  const cooldown = open.includes('warmup') && spareSec - inMinutes >= 60 ? inMinutes : spareSec;
  if (open.includes('cooldown')) return { warmup: spareSec - cooldown, cooldown, filler: 0 };
  return { warmup: spareSec, cooldown: 0, filler: 0 };
}

function withFiller(main: Step[], seconds: number, filler?: Filler): Step[] {
  if (seconds < SHORTEST_SEC) return main;
  const { targetPct = ENDURANCE_PCT, cadenceRpm, place } = filler ?? {};
  const block = (durationSec: number): Step => ({
    kind: 'work',
    durationSec,
    targetPct,
    cadenceRpm,
  });
  const isAround = place ? place === 'around' : seconds >= SPLIT_FILLER_SEC;
  if (isAround && main.length > 0 && seconds >= 2 * LEAST_FILLER_SEC) {
    const [before = 0, after = 0] = shareOut(seconds, 2);
    return [block(before), ...main, block(after)];
  }
  return place === 'before' ? [block(seconds), ...main] : [...main, block(seconds)];
}

/** A main part that climbs from easy needs no warm-up that is harder than its first step. */
const startsWithRamp = (steps: Step[]) =>
  isRising(steps.slice(0, 4)) && (steps[0]?.targetPct ?? 0) <= RESTFUL_PCT;

/** The length that the ride will have, given the time that is already spoken for. */
function settleLength({ length }: Outline, fixedSec: number, open: End[], notes: Notes) {
  const withUsualEnds = open.reduce(
    (total, end) => total + usualBookendSec(end, fixedSec * 1.4),
    fixedSec,
  );
  if (!length) return withUsualEnds;
  const times = { needed: sayDuration(fixedSec), asked: sayDuration(length.seconds) };
  const hasRoom = open.reduce((total, end) => total + LEAST_SEC[end], fixedSec) <= length.seconds;
  const isTight = open.includes('warmup') && length.seconds - fixedSec < length.seconds / 8;
  if (hasRoom && isTight) notes.add('note.squeezed', times);
  if (hasRoom) return length.seconds;
  if (length.isFirm) {
    if (fixedSec > length.seconds + 30) throw new Decline('decline.doesNotFit', times);
    if (open.length > 0 && length.seconds >= 1200) notes.add('note.squeezed', times);
    return Math.max(length.seconds, fixedSec);
  }
  const longest = Math.max(fixedSec, WORKOUT_LIMITS.totalSec.max);
  const seconds = Math.min(withUsualEnds, longest);
  notes.add('note.lengthened', { ...times, time: sayDuration(seconds) });
  return seconds;
}

/** The one way from an outline to a valid workout: expands it, fits it to the time and checks it. */
export function compose(outline: Outline, notes: Notes): Interval[] {
  const { bounds = { min: 0, max: Infinity }, filler, length } = outline;
  if (length) refuseLength(length.seconds);
  const main = expand(outline.main, notes);
  const written = (end: End) => {
    const bookend = outline[end];
    return Array.isArray(bookend) ? expand(bookend, notes) : bookend;
  };
  const ends = { warmup: written('warmup'), cooldown: written('cooldown') };
  const givenSec = (end: End) => {
    const bookend = ends[end];
    return Array.isArray(bookend) ? totalSeconds(bookend) : bookend.durationSec;
  };
  const open = ENDS.filter((end) => givenSec(end) === undefined);
  const fixedSec = ENDS.reduce((total, end) => total + (givenSec(end) ?? 0), totalSeconds(main));
  if (fixedSec > WORKOUT_LIMITS.totalSec.max) refuseLength(fixedSec);

  const totalSec = Math.round(settleLength(outline, fixedSec, open, notes));
  const spareSec = totalSec - fixedSec < SHORTEST_SEC ? 0 : totalSec - fixedSec;
  const shares = shareSpare(
    spareSec,
    open,
    totalSec,
    main.length === 0 || filler?.targetPct !== undefined,
  );
  const middle = withFiller(main, shares.filler, filler);
  const peakPct = Math.max(45, ...middle.map((step) => clamp(step.targetPct, bounds)));
  const draw = (end: End) => {
    const bookend = ends[end];
    if (Array.isArray(bookend)) return bookend;
    const towardsPct =
      end === 'warmup' && startsWithRamp(middle) ? (middle[0]?.targetPct ?? 0) + 5 : peakPct;
    return drawBookend(end, { ...bookend, durationSec: givenSec(end) ?? shares[end] }, towardsPct);
  };

  if (main.some((step) => step.kind === 'work' && !isWithin(step.targetPct, bounds))) {
    notes.add('note.bounded');
  }
  const bounded = [...draw('warmup'), ...middle, ...draw('cooldown')].map((step) => ({
    ...step,
    targetPct: clamp(step.targetPct, bounds),
  }));
  const steps = expand(bounded, notes);
  refuseLength(totalSeconds(steps));
  const pieces = steps.flatMap(splitLong);
  refuseTooMany(pieces.length);
  return intervalsSchema.parse(pieces);
}

/** Composes steps that are already in their final order, with nothing added. */
export const composeAsWritten = (steps: Step[], notes: Notes) =>
  compose({ warmup: [], main: steps, cooldown: [] }, notes);
