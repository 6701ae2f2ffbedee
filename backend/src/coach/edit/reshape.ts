import { isWithin } from '@smart-trainer/core/range';
import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../answer';
import { is, middleOf, valueOf } from '../language/token';
import { expand, refuseTooMany, shareOut } from '../outline/expand';
import { recovery, work } from '../outline/outline';
import { readFragment } from '../request/fragment';
import { LEVELS } from '../sessions/levels';
import { fillWith } from '../sessions/overlay';
import { OVER_UNDER } from '../sessions/patterns';
import type { Clause } from './clause';
import { directionOf } from './direction';
import { copyOf, type Draft } from './draft';
import { type Target } from './target';

/** "Make them 40/20s": new times for short reps, or a pattern to fill long ones. */
export function changePair(clause: Clause, target: Target, draft: Draft) {
  const pair = clause.left.findLast((token) => is(token, 'time') && token.link === 'slash');
  if (!pair) return false;
  clause.use(...clause.left.filter((token) => token.link === 'slash' && is(token, 'time')));
  const [on = 0, off = 0] = pair.values;
  const { rests, setRests } = draft.anatomy;
  const kept: Step[] = [];
  for (const group of target.parts[0] === 'sets'
    ? target.groups.flat().map((step) => [step])
    : target.groups) {
    const [step] = group;
    if (!step) continue;
    const after = draft.steps[draft.indexAfter(group)];
    if (group.length > 1 || step.durationSec >= 2 * (on + off)) {
      const isOverUnder = group.length > 1 && group[1];
      const pattern = isOverUnder
        ? [
            { ...step, durationSec: on },
            { ...isOverUnder, durationSec: off },
          ]
        : [work(on, Math.max(step.targetPct, 120)), recovery(off)];
      const steps = expand(fillWith(pattern, totalSeconds(group)), draft.reading.notes);
      draft.replace(group, steps);
      kept.push(...steps.filter(({ kind }) => kind === 'work'));
    } else {
      step.durationSec = on;
      if (after && rests.includes(after) && !setRests.includes(after)) after.durationSec = off;
      kept.push(step);
    }
  }
  target.groups = kept.map((step) => [step]);
  return true;
}

/** "Start each set on the over", "reverse the order". */
export function reorder(clause: Clause, draft: Draft) {
  const side =
    clause.has('start', 'ordinal') &&
    !clause.has(
      'percent',
      'watts',
      'time',
      'number',
      'harder',
      'easier',
      'longer',
      'shorter',
      'remove',
      'drop',
    )
      ? clause.find('over', 'overs', 'under', 'unders')
      : undefined;
  const isSwap =
    clause.has('replace', 'reverse', 'alternate') &&
    ((clause.find('form')?.style === 'overUnder' &&
      clause.left.length <= 3 &&
      !clause.has('to', 'into', 'it', 'them', 'for', 'with')) ||
      (clause.has('over', 'overs') && clause.has('under', 'unders')));
  const { reps } = draft.anatomy;
  if (side ?? isSwap) {
    for (const rep of reps.filter((one) => one.length > 1)) {
      const startsOver = (rep[0]?.targetPct ?? 0) > (rep[1]?.targetPct ?? 0);
      if (isSwap || startsOver !== is(side, 'over', 'overs')) draft.replace(rep, rep.toReversed());
    }
  } else if (clause.has('reverse')) {
    const main = draft.steps.slice(draft.indexOf(reps.flat()), draft.indexAfter(reps.flat()));
    draft.replace(main, main.toReversed());
  } else if (clause.has('move')) throw new Decline('decline.move');
  else return false;
  clause.use(...clause.left.filter((token) => !is(token, 'unknown')));
  return true;
}

/** "Split it in two", "put a 5 min rest in the middle". */
export function split(clause: Clause, { groups }: Target, draft: Draft) {
  const pieces = valueOf(clause.take('count', 'number')) || 2;
  const times = clause.left.filter((token) => is(token, 'time'));
  clause.use(...times);
  const restTime = clause.says('rest', 'rests', 'recovery', 'between') ? times.pop() : undefined;
  const [time] = times;
  clause.take('halve');
  refuseTooMany(pieces);
  for (const group of groups) {
    const [step] = group;
    if (!step) continue;
    const lengths = shareOut(totalSeconds(group), Math.max(1, Math.round(pieces))).map((seconds) =>
      time ? middleOf(time) : seconds,
    );
    const rest = recovery(
      restTime ? middleOf(restTime) : Math.min(120, draft.restFor(group).durationSec),
    );
    draft.replace(
      group,
      copyOf(lengths.flatMap((durationSec) => [rest, { ...step, durationSec }]).slice(1)),
    );
  }
  return true;
}

/** Another kind of effort in place of the present ones: "make them over-unders", "change it to VO2max". */
export function changeKind(clause: Clause, target: Target, draft: Draft) {
  const kind = clause.find('form', 'goal') ?? clause.find('level');
  const [part] = target.parts;
  if (!kind || (part !== 'reps' && part !== 'sets' && part !== 'everything')) return false;
  const groups = part === 'everything' ? draft.anatomy.reps : target.groups;
  const isSpelled = clause.has('count', 'time');
  if (
    kind.style === 'overUnder' &&
    !isSpelled &&
    !draft.isSteady &&
    groups.every((group) => totalSeconds(group) >= 360)
  ) {
    clause.use(kind);
    const figure = clause.left.find((token) => is(token, 'percent') && token.values.length === 2);
    clause.use(figure);
    const pattern = Object.values(OVER_UNDER).map(({ seconds, pct }, index) =>
      work(seconds, figure?.values.toSorted((a, b) => a - b)[index] ?? pct),
    );
    for (const group of groups) draft.rebuild(group, fillWith(pattern, totalSeconds(group)));
    return true;
  }
  const { level } = kind;
  const suits =
    !!level && groups.every((group) => isWithin(totalSeconds(group), LEVELS[level].effortSec));
  if (
    (suits && !clause.has('replace')) ||
    (suits && !isSpelled) ||
    (level && target.isPicked && !isSpelled)
  )
    return false;

  const span = draft.steps.slice(draft.indexOf(groups.flat()), draft.indexAfter(groups.flat()));
  const start = clause.left.findIndex((token) =>
    is(token, 'count', 'time', 'form', 'goal', 'level'),
  );
  const tokens = clause.left.slice(start);
  clause.use(...tokens);
  draft.rebuild(span, readFragment(tokens, totalSeconds(span), draft.reading));
  if (!isSpelled) {
    draft.reading.notes.add('note.rebuilt');
    if (!target.isPicked) draft.wantedSec ??= totalSeconds(draft.original);
  }
  return true;
}

/** "One more over-under in each set." */
export function addTurns(clause: Clause, draft: Draft) {
  const patterned = draft.anatomy.reps.filter((rep) => rep.length >= 4);
  const direction = directionOf(clause, 'count');
  if (
    clause.find('form')?.style !== 'overUnder' ||
    !clause.has('each') ||
    patterned.length === 0 ||
    direction === 0
  )
    return false;
  const turns = valueOf(clause.take('count')) || 1;
  clause.take('form');
  for (const rep of patterned) {
    const turn = rep.slice(0, 2);
    draft.rebuild(
      rep,
      fillWith(turn, Math.max(0, totalSeconds(rep) + direction * turns * totalSeconds(turn))),
    );
  }
  return true;
}
