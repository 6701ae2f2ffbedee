import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../../answer';
import { findCount } from '../../language/counts';
import { Reading } from '../../language/reading';
import { rewrite } from '../../language/token';
import { expand } from '../../outline/expand';
import { recovery, repeat, work, type Part } from '../../outline/outline';
import { readFragment } from '../../request/fragment';
import { LEVELS, levelOf, usualRestSec } from '../../sessions/levels';
import { fillWith } from '../../sessions/overlay';
import { OVER_UNDER } from '../../sessions/patterns';
import { effortFigure, isSeries, levelIn, type Riding } from '../ask';
import { copyOf, type Draft } from './draft';
import { isUneven, type Group } from './groups';
import { scaleTo } from './time';
import { pairSeconds, pctIn, secondsIn } from './values';

/** The workout's own rest suits efforts up to this many times longer or shorter than its own. */
const MOST_STRETCH = 3;
/** What "easy" or a bare "at 220" is measured against, where there is no effort to go by. */
const USUAL_PCT = 90;

/** A session by name, as the coach would build it for a request. */
export function namedSession({ words }: Riding, roomSec: number, draft: Draft) {
  const reading = new Reading(words, draft.ftpWatts, draft.notes);
  const parts = readFragment(rewrite(reading.tokens, findCount), roomSec, reading);
  reading.reportUnused();
  return expand(parts, draft.notes);
}

function secondsOf({ time, power, words }: Riding, model?: Group) {
  const level = levelIn(power);
  const usualSec = model ? totalSeconds(model) : level && LEVELS[level].effortSec.usual;
  const seconds =
    time?.series === 'pair' ? pairSeconds(time)[0] : time ? secondsIn(time, usualSec) : usualSec;
  const isSeveral = time?.series === 'list' || (power && isSeries(power));
  if (!seconds || isSeveral) throw new Decline('edit.needsTime', { words });
  return seconds;
}

/** One effort. What the rider leaves out is taken from `model`, a rep of the workout, or else chosen. */
export function effortOf(riding: Riding, model: Group | undefined, draft: Draft): Part[] {
  const { power, rpm, style } = riding;
  const seconds = secondsOf(riding, model);
  const [first] = model ?? [];
  if (style === 'overUnder')
    return fillWith(
      Object.values(OVER_UNDER).map((side) => work(side.seconds, side.pct, rpm)),
      seconds,
    );
  if (model && first && (!power || levelIn(power) === levelOf(first.targetPct))) {
    const steps = copyOf(isUneven(model) ? model : [first]).map((step) => ({
      ...step,
      cadenceRpm: rpm ?? step.cadenceRpm,
    }));
    if (steps.length >= 4) return fillWith(steps.slice(0, 2), seconds);
    scaleTo(steps, seconds);
    return steps;
  }
  if (!power) draft.notes.add('note.choseTarget');
  const step = work(seconds, first?.targetPct ?? USUAL_PCT, rpm ?? first?.cadenceRpm ?? undefined);
  return [
    {
      ...step,
      kind: riding.isRest ? 'recovery' : 'work',
      targetPct: pctIn(power ?? effortFigure('hard'), step, draft),
    },
  ];
}

function restOf(
  { restTime, restPower, time }: Riding,
  effort: Step[],
  model: Group | undefined,
  draft: Draft,
) {
  const stretch = totalSeconds(effort) / totalSeconds(model ?? []);
  const isLikeModel =
    model &&
    draft.anatomy.reps.length > 1 &&
    stretch <= MOST_STRETCH &&
    stretch >= 1 / MOST_STRETCH;
  const rest = isLikeModel
    ? draft.restFor(model)
    : recovery(usualRestSec(totalSeconds(effort), effort[0]?.targetPct ?? 0));
  const saidSec =
    time?.series === 'pair'
      ? pairSeconds(time)[1]
      : restTime && secondsIn(restTime, rest.durationSec);
  const targetPct = pctIn(restPower, rest, draft);
  return { ...rest, durationSec: saidSec ?? rest.durationSec, targetPct };
}

/** The steps of some new riding, so many times over. */
export function build(
  riding: Riding,
  count: number,
  model: Group | undefined,
  draft: Draft,
): Step[] {
  const effort = expand(effortOf(riding, model, draft), draft.notes);
  const reps = repeat(count, effort, restOf(riding, effort, model, draft));
  return expand([repeat(riding.sets ?? 1, [reps], draft.setRest)], draft.notes);
}
