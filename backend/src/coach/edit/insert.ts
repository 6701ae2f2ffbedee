import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../answer';
import { is, valueOf, type Tag } from '../language/token';
import { sayDuration } from '../messages';
import { anatomyOf, ENDURANCE_TOP_PCT } from '../outline/anatomy';
import { expand, shareOut } from '../outline/expand';
import { recovery } from '../outline/outline';
import { readFragment } from '../request/fragment';
import { levelOf } from '../sessions/levels';
import { Clause } from './clause';
import type { Draft } from './draft';
import { removeWithRest } from './reps';
import { takeTarget, type Target } from './target';

/** The room for what the rider adds by name alone, such as "some sprints". */
const ROOM_SEC = 12 * 60;
const GAP_SEC = 180;
const PLACES: Tag[] = ['start', 'end', 'middle', 'spread', 'before', 'after'];

const isHard = (step?: Step) => step?.kind === 'work' && step.targetPct > ENDURANCE_TOP_PCT;

/** Whether a clause brings new riding, as against more of what is there. */
export function isInsertion(clause: Clause, { anatomy }: Draft) {
  if (
    !clause.has('add', 'another') &&
    !(clause.has('split') && clause.has('with') && clause.has('percent', 'watts', 'level')) &&
    !(
      clause.has('start', 'end') &&
      clause.has('with', 'time', 'level') &&
      (clause.has('before', 'after') || !clause.has('ordinal', 'rep', 'reps', 'cooldown', 'warmup'))
    )
  )
    return false;
  if (
    clause.has('remove', 'drop') ||
    (clause.has('rest', 'recovery') && !clause.has('count', 'percent', 'watts', 'level', 'form'))
  )
    return false;
  const last = anatomy.reps.at(-1) ?? [];
  const time = clause.find('time');
  const level = clause.find('level')?.level;
  const isNamed =
    clause.has('form', 'goal', 'surge', 'group') ||
    (!!level && (level !== levelOf(last[0]?.targetPct ?? 0) || !!time));
  const extendsPart =
    !!time &&
    clause.left.some(
      (token) =>
        is(token, 'to', 'on', 'each') &&
        is(
          clause.near(token, 1),
          'warmup',
          'cooldown',
          'rest',
          'rests',
          'recovery',
          'rep',
          'reps',
          'each',
          'ordinal',
          'level',
          'every',
        ),
    );
  if (
    isNamed &&
    !(
      extendsPart &&
      !clause.has('count') &&
      is(clause.near(clause.find('level') ?? time, -1), 'to', 'each')
    )
  )
    return true;
  if (
    !time ||
    (clause.has('warmup', 'cooldown') && !clause.has('count', 'before', 'after')) ||
    (extendsPart && !clause.has('count'))
  )
    return false;
  if (
    clause.has('rep', 'reps') &&
    valueOf(time) === totalSeconds(last) &&
    !clause.has('start', 'before')
  )
    return false;
  return (
    clause.has(
      'percent',
      'watts',
      'ftp',
      'easy',
      'hard',
      'allOut',
      'spin',
      'count',
      'rep',
      'reps',
      'steady',
    ) ||
    time.link === 'slash' ||
    !!clause.find('rpm')
  );
}

/** Sets efforts into a steady ride, evenly, in place of some of its time. */
function spreadThrough(added: Step[], keepsRests: boolean, draft: Draft) {
  const { efforts } = draft.anatomy;
  const reps = keepsRests ? [added] : anatomyOf(added).reps;
  const leftSec = totalSeconds(efforts) - totalSeconds(reps.flat());
  const [base] = efforts;
  if (!base || leftSec < 120 * (reps.length + 1)) return false;
  for (const rest of keepsRests ? [] : anatomyOf(added).rests) {
    draft.reading.notes.retract('note.choseRest', { time: sayDuration(rest.durationSec) });
  }
  const gaps = shareOut(leftSec, reps.length + 1);
  draft.replace(
    efforts,
    gaps.flatMap((durationSec, index) => [{ ...base, durationSec }, ...(reps[index] ?? [])]),
  );
  return true;
}

function indexFor(place: Clause, draft: Draft) {
  const { reps } = draft.anatomy;
  if (place.says('middle')) return draft.indexAfter(reps[Math.ceil(reps.length / 2) - 1] ?? []);
  const anchor = takeTarget(place, draft)?.groups.flat() ?? [];
  if (anchor.length > 0)
    return place.says('before') || (place.says('start') && !place.says('after'))
      ? draft.indexOf(anchor)
      : draft.indexAfter(anchor);
  return place.says('start', 'before') ? draft.mainStart : draft.mainEnd;
}

export function insert(clause: Clause, draft: Draft) {
  const { left } = clause;
  // A place runs from its word to the first thing that is ridden: "after the warm-up", "at the end".
  const isPlace = left.map(() => false);
  left.forEach((token, index) => {
    const opens =
      (is(token, ...PLACES) && !is(left[index + 1], 'each')) ||
      (is(token, 'to', 'in', 'into') && is(left[index + 1], 'warmup', 'cooldown'));
    isPlace[index] =
      opens ||
      (!!isPlace[index - 1] &&
        is(token, 'warmup', 'cooldown', 'ordinal', 'rep', 'reps', 'main', 'set', 'of'));
  });
  const place = new Clause(left.filter((_, index) => isPlace[index]));
  const words = left.filter(
    (token, index) => !isPlace[index] && !is(token, 'add', 'another', 'more', 'split'),
  );
  clause.use(...left);
  const added = expand(readFragment(words, ROOM_SEC, draft.reading), draft.reading.notes);
  if (added.length === 0) throw new Decline('decline.unclearEdit');

  const isAnywhere = !place.says('start', 'end', 'before', 'after', 'warmup', 'cooldown');
  const isEndurance = draft.isSteady && !draft.anatomy.efforts.some(isHard);
  const keepsRests =
    new Clause(words).has('rest', 'rests', 'recovery', 'between', 'off', 'form') ||
    added.some((step) => step.kind === 'recovery' && step.durationSec < 60);
  if (isAnywhere && isEndurance && added.some(isHard) && spreadThrough(added, keepsRests, draft))
    return;

  const index = indexFor(place, draft);
  const gap = (a?: Step, b?: Step) =>
    isHard(a) && isHard(b) ? [recovery(Math.max(GAP_SEC, draft.restFor([]).durationSec))] : [];
  draft.splice(index, 0, [
    ...gap(draft.steps[index - 1], added[0]),
    ...added,
    ...gap(added.at(-1), draft.steps[index]),
  ]);
}

export function remove({ parts, groups }: Target, draft: Draft) {
  if (groups.flat().length === 0) throw new Decline('decline.noChange');
  const takesRests = parts.includes('reps') || parts.includes('sets');
  for (const group of groups.toReversed()) {
    if (takesRests && group.some((step) => draft.anatomy.efforts.includes(step)))
      removeWithRest(group, draft);
    else draft.remove(group);
  }
  if (draft.steps.length === 0) throw new Decline('decline.nothing');
}
