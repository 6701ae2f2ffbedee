import { totalSeconds } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../answer';
import { is, valueOf, type Tag } from '../language/token';
import { targetFor } from '../sessions/levels';
import { Clause, COMPARATIVES, QUANTITIES } from './clause';
import { directionOf } from './direction';
import type { Draft } from './draft';
import { insert, isInsertion, remove } from './insert';
import { addBookend, changeLength } from './length';
import { changeCadence, changePower } from './power';
import { changeCount } from './reps';
import { addTurns, changeKind, changePair, reorder, split } from './reshape';
import { overlay } from './overlay';
import { effortsOf, takeTarget, type Target } from './target';

const FIGURES: Tag[] = ['time', 'percent', 'watts', 'rpm'];
const SHORTEST_RIDE_SEC = 15 * 60;

/** "Leave the warm-up alone", "same total length", "but not longer". */
function keep(clause: Clause, draft: Draft) {
  const isDenied =
    clause.has('not') &&
    (clause.has('change', 'remove', 'drop', 'add', ...COMPARATIVES) ||
      clause.left.filter((token) => is(token, 'not')).length > 1) &&
    !(clause.has('more') && !clause.has('length'));
  const isKept =
    clause.has('keep', 'same') &&
    !clause.has(...QUANTITIES, ...COMPARATIVES, 'easy', 'hard') &&
    !(clause.has('level') && clause.has('it', 'at', 'in'));
  if (!isDenied && !isKept) return false;
  const isOfLength = clause.has('length', 'total', 'longer', 'shorter', 'long');
  const target = takeTarget(clause, draft);
  if (isOfLength && !target) draft.wantedSec ??= totalSeconds(draft.original);
  if (!clause.has('power')) for (const step of target?.groups.flat() ?? []) draft.kept.add(step);
  clause.use(...clause.left.filter((token) => !is(token, 'unknown', ...QUANTITIES)));
  return true;
}

/** "Pad it out with zone 2" says what fills the extra time. */
function chooseFiller(clause: Clause, draft: Draft) {
  const isOfPadding =
    clause.has('remainder') ||
    (draft.wantedSec !== undefined && draft.wantedSec > draft.seconds && clause.left.length === 1);
  const level = isOfPadding ? clause.take('level')?.level : undefined;
  if (level) draft.fillerPct = targetFor(level);
  return !!level && !clause.has('time');
}

/** A direction with no dimension is about the time of an easy part, and the power of an effort. */
function withDimension(clause: Clause, target?: Target) {
  const isVague = !clause.has(
    ...QUANTITIES,
    'harder',
    'easier',
    'longer',
    'shorter',
    'cadence',
    'power',
    'double',
    'halve',
    'level',
    'form',
  );
  const isEasyPart = target?.parts.some(
    (part) => part === 'rests' || part === 'warmup' || part === 'cooldown' || part === 'filler',
  );
  const word = clause.find('more', 'less', 'raise', 'lower', 'drop', 'add', 'long', 'short');
  if (
    !isVague ||
    !word ||
    (!isEasyPart && !clause.has('length') && is(word, 'more', 'less', 'add', 'drop') && target)
  )
    return clause;
  const isUp = is(word, 'long') || directionOf(clause, 'time') > 0;
  const isTime = isEasyPart || clause.has('length', 'long', 'short');
  const tag = isTime ? (isUp ? 'longer' : 'shorter') : isUp ? 'harder' : 'easier';
  return new Clause(clause.left.map((token) => (token === word ? { ...token, tag } : token)));
}

function isRemoval(clause: Clause, target: Target) {
  if (
    !clause.has('remove', 'not', 'drop') ||
    clause.has(
      ...FIGURES,
      'cadence',
      'power',
      'halve',
      'slightly',
      'lower',
      'raise',
      'short',
      'length',
      'level',
      'greatly',
      'to',
    )
  )
    return false;
  const isCounted = target.parts.some((part) => part === 'reps' || part === 'sets');
  return (
    !isCounted ||
    target.isPicked ||
    (!clause.has('count', 'rep', 'set', 'number') && !clause.has('drop'))
  );
}

/** The part whose length is meant where none is named: the ride, unless the time is far too short for one. */
function isOfWholeRide(clause: Clause, draft: Draft) {
  const time = clause.find('time');
  if (clause.says('count', 'them') && !clause.says('total')) return false;
  return (
    !time ||
    directionOf(clause, 'time') !== 0 ||
    valueOf(time) >= Math.min(SHORTEST_RIDE_SEC, draft.seconds / 2)
  );
}

/** Carries out one clause, and returns it with what it used taken. `inherited` is what "them" means. */
export function apply(
  asked: Clause,
  inherited: Target | undefined,
  draft: Draft,
): { clause: Clause; target?: Target; isDone: boolean } {
  const done = (clause: Clause, target?: Target) => ({ clause, target, isDone: true });
  if (keep(asked, draft) || reorder(asked, draft) || overlay(asked, draft)) return done(asked);
  if (addTurns(asked, draft) || chooseFiller(asked, draft)) return done(asked);
  if (isInsertion(asked, draft)) {
    insert(asked, draft);
    return done(asked);
  }
  const isBreak =
    asked.has('add') &&
    asked.has('rest', 'rests', 'recovery') &&
    (draft.anatomy.rests.length === 0 || asked.has('middle'));
  if (isBreak) return { clause: asked, isDone: split(asked, effortsOf(draft), draft) };

  const isOfRide =
    asked.has('total', 'workout', 'bike') &&
    asked.has('time', 'longer', 'shorter') &&
    !asked.has('each');
  const named = takeTarget(asked, draft) ?? (isOfRide ? undefined : inherited);
  if (named && isRemoval(asked, named)) {
    if (named.parts.includes('everything')) throw new Decline('decline.nothing');
    remove(named, draft);
    return done(asked);
  }
  const [part] = named?.parts ?? [];
  const isMissing = named?.groups.some((group) => group.length === 0);
  if (named && isMissing && !asked.has('time')) {
    named.groups = named.groups.map((group, index) => {
      const end = named.parts[index];
      return group.length === 0 && (end === 'warmup' || end === 'cooldown')
        ? addBookend(end, draft)
        : group;
    });
    if (!asked.has(...FIGURES)) return done(asked, named);
  }

  const clause = withDimension(asked, named);
  const target = named ?? effortsOf(draft);
  if (!clause.has('percent', 'watts', 'level') && clause.take('split'))
    return { clause, isDone: split(clause, part === 'rests' ? effortsOf(draft) : target, draft) };
  if (changeKind(clause, target, draft)) return done(clause, target);
  const isCounted =
    clause.has('count') ||
    (!!part && (!target.isPicked || clause.has('repeat', 'add', 'another', 'more', 'less')));
  const changes = [
    isCounted && changeCount(clause, target, draft),
    changePair(clause, target, draft),
    changeLength(clause, !named && isOfWholeRide(clause, draft) ? undefined : target, draft),
    changeCadence(clause, target),
  ];
  const isPowerSaid = !clause.says('cadence') || clause.has('percent', 'watts', 'level');
  changes.push(isPowerSaid && changePower(clause, target, draft));
  return { clause, target: named && target, isDone: changes.includes(true) };
}
