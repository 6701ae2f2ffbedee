import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../../answer';
import { sayDuration } from '../../messages';
import { RESTFUL_PCT } from '../../outline/anatomy';
import { refuseLength } from '../../outline/expand';
import { ENDURANCE_PCT, work } from '../../outline/outline';
import { removeGroups } from './count';
import type { Draft } from './draft';
import { scaleTo } from './time';

/** The ends give way freely down to the first lengths, and to the second to save the main set. */
const USUAL_ENDS = { warmup: 360, cooldown: 180 };
const LEAST_ENDS = { warmup: 240, cooldown: 60 };
const LEAST_BLOCK_SEC = 300;
const LEAST_STRETCH_SEC = 120;
const LEAST_EFFORT_SEC = 30;

const isFree = (steps: Step[], { kept }: Draft) => !steps.some((step) => kept.has(step));

/** The steady riding that can grow or shrink without changing the point of the workout. */
function elasticOf(draft: Draft): Step[] {
  const { efforts, filler, rests } = draft.anatomy;
  const isRiding = (step: Step) =>
    step.kind === 'work' && step.targetPct > RESTFUL_PCT && step.durationSec >= LEAST_STRETCH_SEC;
  if (draft.isEndurance) return efforts;
  return [...filler, ...rests.filter(isRiding)].filter((step) => !draft.kept.has(step));
}

function grow(extraSec: number, draft: Draft) {
  const { cooldown, warmup } = draft.anatomy;
  const free = [cooldown, warmup].filter((end) => end.length > 0 && isFree(end, draft));
  const isOnlyEnd =
    free.length === 1 &&
    draft.steps.every((step) => draft.kept.has(step) || free[0]?.includes(step));
  const ends = extraSec < LEAST_BLOCK_SEC || isOnlyEnd ? free : [];
  const steps = [elasticOf(draft), ...ends].find((group) => group.length > 0);
  if (steps) return scaleTo(steps, totalSeconds(steps) + extraSec);
  draft.insert(draft.mainEnd, [work(extraSec, ENDURANCE_PCT)]);
  draft.notes.add('note.filled', { time: sayDuration(extraSec) });
}

/** How much some steps can give up, down to a least length. */
const spareIn = (steps: Step[], leastSec: number, draft: Draft) =>
  isFree(steps, draft) ? Math.max(0, totalSeconds(steps) - leastSec) : 0;

const spareInEnds = (least: typeof USUAL_ENDS, draft: Draft) => ({
  warmup: spareIn(draft.anatomy.warmup, least.warmup, draft),
  cooldown: spareIn(draft.anatomy.cooldown, least.cooldown, draft),
});

function shrink(wantedSec: number, draft: Draft) {
  const time = sayDuration(wantedSec);
  const overSec = () => draft.seconds - wantedSec;
  /** Takes what is still over from some steps, and says whether it took any. */
  const trim = (steps: Step[], spareSec: number) => {
    const cut = Math.min(spareSec, overSec());
    if (cut >= totalSeconds(steps)) draft.remove(steps);
    else if (cut > 0) scaleTo(steps, totalSeconds(steps) - cut);
    return cut > 0;
  };
  const trimEnds = (least: typeof USUAL_ENDS) => {
    const { warmup, cooldown } = spareInEnds(least, draft);
    const share = Math.ceil((overSec() * cooldown) / (warmup + cooldown || 1) / 60) * 60;
    trim(draft.anatomy.cooldown, Math.min(cooldown, share));
    trim(draft.anatomy.warmup, warmup);
  };
  const isBeyondEnds = () => {
    const { warmup, cooldown } = spareInEnds(USUAL_ENDS, draft);
    return overSec() > warmup + cooldown;
  };

  const { efforts, filler, reps } = draft.anatomy;
  const isMainFree =
    isFree(efforts, draft) && efforts.length === draft.first.anatomy.efforts.length;
  const elastic = elasticOf(draft);
  const isTheRide = elastic.some((step) => !filler.includes(step));
  trim(elastic, totalSeconds(elastic) - (isTheRide ? wantedSec / 2 : 0));

  while (isMainFree && draft.anatomy.reps.length > 1 && isBeyondEnds())
    removeGroups(draft.anatomy.reps.slice(-1), draft);
  const left = draft.anatomy;
  if (left.reps.length < reps.length)
    draft.notes.add('note.droppedReps', { time, from: reps.length, to: left.reps.length });
  trimEnds(USUAL_ENDS);
  const leastMainSec = Math.max(LEAST_STRETCH_SEC, left.efforts.length * LEAST_EFFORT_SEC);
  if (isMainFree && trim(left.efforts, totalSeconds(left.efforts) - leastMainSec) && !isTheRide)
    draft.notes.add('note.shortenedEfforts', { time });
  trimEnds(LEAST_ENDS);
  if (trim(left.rests, spareIn(left.rests, Math.ceil(totalSeconds(left.rests) / 2), draft)))
    draft.notes.add('note.shortenedRests', { time });
  if (overSec() > 0)
    throw new Decline('decline.doesNotFit', { needed: sayDuration(draft.seconds), asked: time });
}

/** Brings the whole ride to a length. Easy riding gives way first, and the efforts last. */
export function resize(wantedSec: number, draft: Draft) {
  refuseLength(wantedSec);
  // A length that the rider has just set does not give way.
  for (const step of draft.steps)
    if (step.durationSec !== draft.first.values.get(step)?.durationSec) draft.kept.add(step);
  if (wantedSec < draft.seconds) shrink(wantedSec, draft);
  if (wantedSec > draft.seconds) grow(wantedSec - draft.seconds, draft);
}
