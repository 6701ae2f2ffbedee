import { clamp } from '@smart-trainer/core/range';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { Decline } from '../../answer';
import { valueOf } from '../../language/token';
import { sayDuration } from '../../messages';
import { ENDURANCE_TOP_PCT, RESTFUL_PCT } from '../../outline/anatomy';
import { refuseTooMany } from '../../outline/expand';
import {
  ENDURANCE_PCT,
  isSet,
  mapSteps,
  recovery,
  repeat,
  secondsOf,
  stepsIn,
  sumOver,
  work,
  type OutlineStep,
  type Part,
} from '../../outline/outline';
import { levelOf, LEVELS, usualRestSec } from '../../sessions/levels';
import { fillWith } from '../../sessions/overlay';
import { IMPLIED, ON_OFF } from '../../sessions/patterns';
import {
  directionOf,
  emptyPiece,
  firstLeaf,
  hasIntensity,
  isBlockOfIntervals,
  isCounted,
  isGentle,
  isPicked,
  isRest,
  isRidden,
  isRise,
  says,
  secondsIn,
  timeOf,
  type Piece,
} from '../piece';
import { hasOwnRest } from '../structure/rests';
import { chooseStyle, toSession } from './choose';
import type { Setting } from './setting';
import { restWish, styleOf, toRest, toSteps } from './steps';

export const SET_REST_SEC = 300;
const SHORT_ROUND_SEC = 90;
const MOST_SETS = 5;

const countOf = (parts: Part[]) => sumOver(parts, () => 1);
const peakOf = (parts: Part[]) => Math.max(...stepsIn(parts).map((step) => step.targetPct));
const styleIn = (piece: Piece) => styleOf(firstLeaf(piece));

/** Rounds of several steps, written out by the rider, follow straight on: 4 x (2 min, 1 min). */
const isContinuous = (round: Part[]) =>
  round.length > 1 && !round.some(isSet) && secondsOf(round) <= 360;
const isShortRound = (round: Part[]) => isContinuous(round) && secondsOf(round) <= SHORT_ROUND_SEC;

/** The rest after some riding: the rider's own, or else the one that a coach would give. */
export function restAfter(ridden: Part[], piece: Piece, setting: Setting): OutlineStep | undefined {
  const seconds = secondsOf(ridden);
  const { rest = emptyPiece() } = setting.defaults;
  if (piece.between || isRidden(rest)) return toRest(piece.between ?? rest, seconds, setting);
  const { every } = firstLeaf(piece);
  if (every && valueOf(every) > seconds && countOf(ridden) === 1)
    return toRest({ ...rest, time: timeOf(valueOf(every) - seconds) }, seconds, setting);
  if (setting.unwanted.has('rests')) return undefined;
  const style = styleIn(piece) ?? 'steady';
  const usual =
    countOf(ridden) > 2
      ? (ON_OFF[style]?.gapSec ?? SET_REST_SEC)
      : (IMPLIED[style]?.restSec ?? usualRestSec(seconds, peakOf(ridden)));
  const restSec = Math.max(15, Math.round((usual * setting.restScale * restWish(rest)) / 15) * 15);
  setting.notes.add(piece.isLadder ? 'note.choseRests' : 'note.choseRest', {
    time: sayDuration(restSec),
  });
  return toRest({ ...rest, time: timeOf(restSec) }, seconds, setting);
}

/** The steps of a round. One that is easy beside harder ones is its recovery. */
function toRound(members: Piece[], setting: Setting, between?: Piece): Part[] {
  let effortSec = 0;
  const round = members.flatMap((member, index) => {
    if (isRest(member)) return isRidden(member) ? [toRest(member, effortSec, setting)] : [];
    const next = members[index + 1] ?? between;
    const parts = toParts(
      member,
      setting,
      next?.time && (isRest(next) || isGentle(next)) ? secondsIn(next) : undefined,
    );
    effortSec = secondsOf(parts);
    return parts;
  });
  return round.map((part, index) => {
    if (isSet(part) || part.endPct || part.targetPct > ENDURANCE_TOP_PCT) return part;
    const effortPct = peakOf(round.length === 2 ? round : round.slice(0, index));
    return effortPct > Math.max(part.targetPct + 10, RESTFUL_PCT)
      ? { ...part, kind: 'recovery' }
      : part;
  });
}

/** A pattern asked for by name only, such as "tabata", as its one round. */
function namedRound(piece: Piece): Piece[] | undefined {
  const pattern = piece.form?.style && ON_OFF[piece.form.style];
  const isOneEffort = !!piece.role || (!!piece.time && secondsIn(piece) <= SHORT_ROUND_SEC);
  if (!pattern || piece.parts || isOneEffort) return undefined;
  return [
    { ...piece, time: timeOf(pattern.on), role: 'on' },
    emptyPiece({ time: timeOf(pattern.off), role: 'rest' }),
  ];
}

function toLadder(piece: Piece, setting: Setting): Part[] {
  const rungs = piece.parts ?? [];
  refuseTooMany(rungs.length);
  return rungs.flatMap((rung, index) => {
    const parts = toParts(rung, setting);
    const rest = index < rungs.length - 1 && restAfter(parts, { ...piece, parts: [rung] }, setting);
    return rest ? [...parts, rest] : parts;
  });
}

/** A round with its first effort as an exception has it: "the last one 15 min". */
function excepted([first, ...others]: Piece[], exception: Piece): Piece[] {
  if (!first) return [];
  if (first.parts) return [{ ...first, parts: excepted(first.parts, exception) }, ...others];
  const { time = first.time, cadence = first.cadence } = exception;
  const { power, level, feel } = hasIntensity(exception) && !isRise(exception) ? exception : first;
  return [{ ...first, time, cadence, power, level, feel }, ...others];
}

/** One round of a set whose rounds differ. */
function toVariedRound(set: Piece, index: number, setting: Setting): Part[] {
  const exceptions = (set.exceptions ?? []).filter(
    ({ pick }) => pick && pick.link !== 'after' && isPicked(pick, index, set.counts[0] ?? 1),
  );
  const rise = exceptions.find(isRise);
  const extraPct =
    index * (set.risePct ?? 0) + (rise ? valueOf(rise.power) * directionOf(rise) : 0);
  return mapSteps(
    toRound(exceptions.reduce(excepted, set.parts ?? []), setting, set.between),
    (step) =>
      step.kind === 'work'
        ? {
            ...step,
            targetPct: step.targetPct + extraPct,
            endPct: set.risePct ? undefined : step.endPct,
          }
        : step,
  );
}

function toRepeats(set: Piece, setting: Setting): Part[] {
  const {
    counts: [rounds = 1],
    parts: members = [],
    exceptions = [],
  } = set;
  if (rounds < 1) throw new Decline('decline.nothing');
  refuseTooMany(rounds);
  const [first] = members;
  const isByName = members.length === 1 && !!first && !first.time && !!namedRound(first);
  let round = toVariedRound(set, 0, setting);

  // "3 sets of 30/30s" and "2 x tabata" count sets, and leave the reps to the coach.
  const saysOnlySets =
    says(set, 'sets') &&
    !says(set, 'reps') &&
    set.tokens.filter(({ tag }) => tag === 'count').length === 1;
  const isOfSets = (isByName || saysOnlySets) && rounds <= MOST_SETS && isShortRound(round);
  if (isOfSets) {
    const reps = ON_OFF[styleIn(set) ?? 'onOff']?.reps ?? 10;
    setting.notes.add('note.choseReps', { reps });
    round = [repeat(reps, round)];
  }
  refuseTooMany(rounds * countOf(round));
  const needsRest = !!set.between || isOfSets || !(hasOwnRest(set) || isContinuous(round));
  const between = rounds > 1 && needsRest ? restAfter(round, set, setting) : undefined;
  const listedRests = set.between?.parts?.map((rest) => toRest(rest, 0, setting));
  if (isOfSets || (!set.risePct && exceptions.length === 0 && !listedRests))
    return [repeat(rounds, round, between)];
  return Array.from({ length: rounds }, (_, index) => {
    const steps = toVariedRound(set, index, setting);
    const picked = exceptions.find(
      ({ pick, time }) => time && pick?.link === 'after' && isPicked(pick, index, rounds),
    );
    if (picked)
      return [
        ...(hasOwnRest(set) && !set.between ? steps.slice(0, -1) : steps),
        toRest(picked, 0, setting),
      ];
    const rest = index < rounds - 1 && (listedRests?.[index] ?? listedRests?.at(-1) ?? between);
    return rest ? [...steps, rest] : steps;
  }).flat();
}

/** The coach's own session for a time that the rider gave, with steady riding for what is left of it. */
function toBlock(piece: Piece, setting: Setting): Part[] {
  const seconds = Math.round(secondsIn(piece));
  const session = toSession(chooseStyle(piece, setting, seconds), piece, setting, seconds);
  const leftSec = seconds - secondsOf(session);
  setting.notes.add('note.asIntervals', { time: sayDuration(seconds) });
  if (leftSec < WORKOUT_LIMITS.intervalSec.min) return session;
  return [...session, leftSec > SET_REST_SEC ? work(leftSec, ENDURANCE_PCT) : recovery(leftSec)];
}

/** A piece as ridden. `restSec` is the rest that follows it, where that is known. */
export function toParts(piece: Piece, setting: Setting, restSec?: number): Part[] {
  if (isCounted(piece) && piece.parts) return toRepeats(piece, setting);
  if (piece.isLadder) return toLadder(piece, setting);
  if (isBlockOfIntervals(piece)) return toBlock(piece, setting);
  const members = piece.parts ?? namedRound(piece);
  if (!members) return toSteps(piece, setting, restSec);
  const round = toRound(members, setting);
  refuseTooMany(countOf(round));
  return piece.time ? fillWith(stepsIn(round), secondsIn(piece)) : round;
}

/** As many rounds as fit the time and make a sensible dose: "4 min VO2 efforts", "40/20s". */
export function toOpenSet(piece: Piece, setting: Setting, roomSec: number): Part[] {
  const steps = toRound(piece.parts ?? [], setting);
  const needsRest = !(hasOwnRest(piece) || isContinuous(steps) || says(piece, 'alternate'));
  const between = needsRest ? restAfter(steps, piece, setting) : undefined;
  // Efforts and rests that are both short are ridden in sets, as 30/30s are.
  const round = between && isShortRound([...steps, between]) ? [...steps, between] : steps;
  const roundSec = secondsOf(round);
  const workSec = sumOver(round, (step) => (step.kind === 'work' ? step.durationSec : 0));
  const isAllWork = round.length > 1 && workSec === roundSec;
  const pct = isShortRound(round) ? Math.min(peakOf(round), 120) : isAllWork ? 100 : peakOf(round);
  const dose = Math.round(LEVELS[levelOf(pct)].doseSec / Math.max(1, workSec));
  const fitting = (unitSec: number, gapSec = 0) =>
    Math.floor((roomSec + gapSec) / Math.max(1, unitSec + gapSec));

  if (isShortRound(round) || (isContinuous(round) && !hasOwnRest(piece))) {
    const reps = clamp(fitting(roundSec), {
      min: 2,
      max: clamp(Math.round(600 / roundSec), { min: 3, max: 13 }),
    });
    const { rest } = setting.defaults;
    const gap = rest?.time && !needsRest ? toRest(rest, 0, setting) : recovery(SET_REST_SEC);
    const sets = Math.min(fitting(reps * roundSec, gap.durationSec), Math.round(dose / reps));
    return [repeat(clamp(sets, { min: 1, max: 3 }), [repeat(reps, round)], gap)];
  }

  const most = clamp(dose, { min: 2, max: secondsIn(firstLeaf(piece)) < 60 ? 10 : 16 });
  return [
    repeat(clamp(fitting(roundSec, between?.durationSec), { min: 1, max: most }), round, between),
  ];
}
