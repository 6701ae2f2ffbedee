import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../../answer';
import { sayDuration } from '../../messages';
import { ENDURANCE_TOP_PCT } from '../../outline/anatomy';
import { refuseLength } from '../../outline/expand';
import { ENDURANCE_PCT, work } from '../../outline/outline';
import type { Draft } from './draft';
import { scaleTo } from './time';
import { removeGroups } from './count';

/** The ends give way down to the first figure freely, and to the second to save the main set. */
const END_SEC = { warmup: [360, 240], cooldown: [180, 60] } as const;
const LEAST_BLOCK_SEC = 300;

/** The steady riding that can grow or shrink without changing the point of the workout. */
function elasticOf(draft: Draft): Step[] {
  const { efforts, filler, rests } = draft.anatomy;
  const isEndurance =
    draft.isSteady && efforts.every((step) => step.targetPct <= ENDURANCE_TOP_PCT);
  const between = rests.filter(
    (step) => step.kind === 'work' && step.targetPct > 60 && step.durationSec >= 120,
  );
  return (isEndurance ? efforts : [...filler, ...between]).filter(
    (step) => !draft.kept.has(step) || isEndurance,
  );
}

function grow(extraSec: number, draft: Draft) {
  const { cooldown, warmup } = draft.anatomy;
  const ends = [cooldown, warmup].filter(
    (end) => extraSec < LEAST_BLOCK_SEC && !end.some((step) => draft.kept.has(step)),
  );
  const steps = [elasticOf(draft), ...ends].find((group) => group.length > 0);
  if (steps) return scaleTo(steps, totalSeconds(steps) + extraSec);
  draft.insert(draft.mainEnd, [work(extraSec, ENDURANCE_PCT)]);
  draft.notes.add('note.filled', { time: sayDuration(extraSec) });
}

function shrink(wantedSec: number, keepsMain: boolean, draft: Draft) {
  const { notes } = draft;
  const time = sayDuration(wantedSec);
  const spareIn = (steps: Step[], leastSec: number) =>
    steps.some((step) => draft.kept.has(step)) ? 0 : Math.max(0, totalSeconds(steps) - leastSec);
  /** Takes what is still over from some steps, down to a least length. */
  const trim = (steps: Step[], spareSec: number, mostSec = draft.seconds - wantedSec) => {
    const cut = Math.min(spareSec, mostSec);
    if (cut <= 0) return false;
    if (cut >= totalSeconds(steps)) draft.remove(steps);
    else scaleTo(steps, totalSeconds(steps) - cut);
    return true;
  };
  const endSpare = (end: 'warmup' | 'cooldown', stage: 0 | 1) =>
    spareIn(draft.anatomy[end], END_SEC[end][stage]);
  const trimEnds = (stage: 0 | 1) => {
    const [warmup, cooldown] = [endSpare('warmup', stage), endSpare('cooldown', stage)];
    const share =
      Math.ceil(((draft.seconds - wantedSec) * cooldown) / (warmup + cooldown || 1) / 60) * 60;
    trim(draft.anatomy.cooldown, cooldown, Math.min(share, draft.seconds - wantedSec));
    trim(draft.anatomy.warmup, warmup);
  };

  const elastic = elasticOf(draft);
  const isAllThereIs = elastic.some((step) => !draft.anatomy.filler.includes(step));
  trim(
    elastic,
    totalSeconds(elastic) - (isAllThereIs ? Math.min(wantedSec / 2, totalSeconds(elastic)) : 0),
  );
  const repsBefore = draft.anatomy.reps.length;
  const isOver = () => draft.seconds - endSpare('warmup', 0) - endSpare('cooldown', 0) > wantedSec;
  while (!keepsMain && draft.anatomy.reps.length > 1 && isOver())
    removeGroups(draft.anatomy.reps.slice(-1), draft);
  const repsAfter = draft.anatomy.reps.length;
  if (repsAfter < repsBefore)
    notes.add('note.droppedReps', { time, from: repsBefore, to: repsAfter });
  trimEnds(0);
  if (!keepsMain) {
    const { efforts } = draft.anatomy;
    if (trim(efforts, totalSeconds(efforts) - Math.max(120, efforts.length * 30)) && !isAllThereIs)
      notes.add('note.shortenedEfforts', { time });
  }
  trimEnds(1);
  const { rests } = draft.anatomy;
  if (trim(rests, spareIn(rests, Math.ceil(totalSeconds(rests) / 2))))
    notes.add('note.shortenedRests', { time });
  if (draft.seconds > wantedSec)
    throw new Decline('decline.doesNotFit', { needed: sayDuration(draft.seconds), asked: time });
}

/** Brings the whole ride to a length. Easy riding gives way first, and the efforts last. */
export function resize(wantedSec: number, keepsMain: boolean, draft: Draft) {
  refuseLength(wantedSec);
  if (wantedSec < draft.seconds) shrink(wantedSec, keepsMain, draft);
  if (wantedSec > draft.seconds) grow(wantedSec - draft.seconds, draft);
}
