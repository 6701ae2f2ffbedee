import { clamp } from '@smart-trainer/core/range';
import { Decline } from '../answer';
import { valueOf } from '../language/token';
import { sayDuration } from '../messages';
import { ENDURANCE_TOP_PCT } from '../outline/anatomy';
import { refuseTooMany } from '../outline/expand';
import {
  isSet,
  mapSteps,
  recovery,
  repeat,
  secondsOf,
  stepsIn,
  sumOver,
  type OutlineStep,
  type Part,
} from '../outline/outline';
import { levelOf, LEVELS, usualRestSec } from '../sessions/levels';
import { fillWith } from '../sessions/overlay';
import { IMPLIED, ON_OFF } from '../sessions/patterns';
import { emptyPiece, isGentle, isRidden, says, secondsIn, timeOf, type Piece } from './piece';
import { hasOwnRest } from './rests';
import { styleOf, toRest, toSteps, type Setting } from './steps';

const SET_REST_SEC = 300;
const SHORT_ROUND_SEC = 90;
const MOST_SETS = 5;

const peakOf = (parts: Part[]) => Math.max(...stepsIn(parts).map((step) => step.targetPct));
const isShortRound = (parts: Part[]) =>
  secondsOf(parts) <= SHORT_ROUND_SEC && stepsIn(parts).length > 1;
const leaf = (piece: Piece): Piece => (piece.parts?.[0] ? leaf(piece.parts[0]) : piece);

/** The rest after some riding: the rider's own, or else the one that a coach would give. */
export function restAfter(ridden: Part[], piece: Piece, setting: Setting): OutlineStep | undefined {
  const seconds = secondsOf(ridden);
  const said =
    piece.between ??
    (setting.defaults.rest && isRidden(setting.defaults.rest) ? setting.defaults.rest : undefined);
  if (said) return toRest(said, seconds, setting);
  if (!setting.hasRests) return undefined;
  const style = styleOf(leaf(piece)) ?? 'steady';
  const isCompound = sumOver(ridden, () => 1) > 2;
  const usual = isCompound
    ? (ON_OFF[style]?.gapSec ?? SET_REST_SEC)
    : (IMPLIED[style]?.restSec ?? usualRestSec(seconds, peakOf(ridden)));
  const wish = says(setting.defaults.rest, 'short')
    ? 0.5
    : says(setting.defaults.rest, 'long')
      ? 1.5
      : 1;
  const restSec = Math.max(15, Math.round((usual * setting.restScale * wish) / 15) * 15);
  setting.notes.add(piece.isLadder ? 'note.choseRests' : 'note.choseRest', {
    time: sayDuration(restSec),
  });
  return toRest(emptyPiece({ time: timeOf(restSec) }), seconds, setting);
}

/** The steps of a round. One that is easy beside harder ones is its recovery. */
function toRound(members: Piece[], setting: Setting): Part[] {
  let effortSec = 0;
  const round = members.filter(isRiddenOrNamed).flatMap((member, index) => {
    if (member.role === 'rest') return [toRest(member, effortSec, setting)];
    const next = members[index + 1];
    const parts = toParts(
      member,
      setting,
      next && (next.role === 'rest' || isGentle(next)) ? secondsIn(next) : undefined,
    );
    effortSec = secondsOf(parts);
    return parts;
  });
  const isRecovery = (part: Part, index: number) =>
    !isSet(part) &&
    part.targetPct <= ENDURANCE_TOP_PCT &&
    !part.endPct &&
    peakOf(round.length === 2 ? round : round.slice(0, index)) > Math.max(part.targetPct + 10, 60);
  return round.map((part, index) =>
    isRecovery(part, index) ? { ...part, kind: 'recovery' } : part,
  );
}

const isRiddenOrNamed = (piece: Piece) => piece.role !== 'rest' || isRidden(piece);

/** A pattern asked for by name only, such as "tabata", as its one round. */
function namedRound(piece: Piece): Piece[] | undefined {
  const pattern =
    piece.form?.style && !piece.parts && !piece.role ? ON_OFF[piece.form.style] : undefined;
  if (!pattern || (piece.time && secondsIn(piece) <= SHORT_ROUND_SEC)) return undefined;
  return [
    { ...piece, time: timeOf(pattern.on), role: 'on' },
    emptyPiece({ time: timeOf(pattern.off), role: 'rest' }),
  ];
}

function toFilled(piece: Piece, round: Part[]): Part[] {
  const minutes = secondsIn(piece) / 60;
  // The 13 of "3x13 30/15" is reps, and the 12 of "3x12 (2 min under, 1 min over)" is minutes.
  const isCount =
    piece.time?.doubt === 'bare' &&
    (secondsOf(round) < 120 || secondsIn(piece) % secondsOf(round) !== 0);
  if (isCount) return [repeat(Math.round(minutes), round)];
  refuseTooMany(sumOver(round, () => 1));
  return fillWith(stepsIn(round), secondsIn(piece));
}

function toLadder(piece: Piece, setting: Setting): Part[] {
  const rungs = piece.parts ?? [];
  refuseTooMany(setting.hasRests ? 2 * rungs.length - 1 : rungs.length);
  return rungs.flatMap((rung, index) => {
    const parts = toParts(rung, setting);
    const rest =
      index < rungs.length - 1 ? restAfter(parts, { ...piece, parts: [rung] }, setting) : undefined;
    return rest ? [...parts, rest] : parts;
  });
}

function toRepeats(piece: Piece, setting: Setting): Part[] {
  const [rounds = 1] = piece.counts;
  const members = piece.parts ?? [];
  if (rounds < 1) throw new Decline('decline.nothing');
  refuseTooMany(rounds);
  const [only] = members.length === 1 ? members : [];
  const named = only && !only.time ? namedRound(only) : undefined;
  let round = toRound(named ?? members, setting);
  if (only?.time && !only.parts && piece.between?.time && !namedRound(only))
    round = toSteps(only, setting, secondsIn(piece.between));

  // "3 sets of 30/30s" and "2 x tabata" count sets, and leave the reps to the coach.
  const isOfSets =
    (!!named ||
      (says(piece, 'sets') &&
        !says(piece, 'reps') &&
        piece.tokens.filter(({ tag }) => tag === 'count').length === 1)) &&
    rounds <= MOST_SETS &&
    isShortRound(round) &&
    round.every((part) => !isSet(part));
  if (isOfSets) {
    const reps = ON_OFF[styleOf(leaf(piece)) ?? 'onOff']?.reps ?? 10;
    setting.notes.add('note.choseReps', { reps });
    round = [repeat(reps, round)];
  }
  refuseTooMany(rounds * sumOver(round, () => 1));
  const needsRest =
    rounds > 1 &&
    (!!piece.between || isOfSets || (!named && !hasOwnRest(piece) && !isContinuous(round)));
  const between = needsRest ? restAfter(round, piece, setting) : undefined;
  const { risePct } = piece;
  if (!risePct) return [repeat(rounds, round, between)];
  return Array.from({ length: rounds }, (_, index) => [
    ...(index > 0 && between ? [between] : []),
    ...mapSteps(round, (step) =>
      step.kind === 'work' ? { ...step, targetPct: step.targetPct + index * risePct } : step,
    ),
  ]).flat();
}

/** Rounds of several steps, written out by the rider, follow straight on: 4 x (2 min, 1 min). */
const isContinuous = (round: Part[]) =>
  round.length > 1 && round.every((part) => !isSet(part)) && secondsOf(round) <= 360;

/** A piece as ridden. `restSec` is the rest that follows it, where that is known. */
export function toParts(piece: Piece, setting: Setting, restSec?: number): Part[] {
  if (piece.isLadder && piece.counts.length === 0) return toLadder(piece, setting);
  if (piece.counts.length > 0 && piece.parts) return toRepeats(piece, setting);
  const members = piece.parts ?? namedRound(piece);
  if (!members) return toSteps(piece, setting, restSec);
  const round = toRound(members, setting);
  return piece.time ? toFilled(piece, round) : round;
}

/** As many rounds as fit the time and make a sensible dose: "4 min VO2 efforts", "40/20s". */
export function toOpenSet(piece: Piece, setting: Setting, roomSec: number): Part[] {
  const round = toRound(piece.parts ?? [], setting);
  const workSec = sumOver(round, (step) => (step.kind === 'work' ? step.durationSec : 0));
  const level = levelOf(
    isShortRound(round)
      ? Math.min(peakOf(round), 120)
      : round.length > 1 && workSec === secondsOf(round)
        ? 100
        : peakOf(round),
  );
  const dose = Math.round(LEVELS[level].doseSec / Math.max(1, workSec));
  const fitting = (unitSec: number, gapSec: number) =>
    Math.floor((roomSec + gapSec) / Math.max(1, unitSec + gapSec));
  const isUnbroken = isShortRound(round) || (isContinuous(round) && !hasOwnRest(piece));
  if (isUnbroken) {
    const reps = clamp(fitting(secondsOf(round), 0), {
      min: 2,
      max: clamp(Math.round(600 / secondsOf(round)), { min: 3, max: 13 }),
    });
    const set = [repeat(reps, round)];
    const gap = piece.between ? toRest(piece.between, 0, setting) : recovery(SET_REST_SEC);
    const sets = clamp(fitting(secondsOf(set), gap.durationSec), {
      min: 1,
      max: clamp(Math.round(dose / reps), { min: 1, max: 3 }),
    });
    return [repeat(sets, set, gap)];
  }
  const between =
    hasOwnRest(piece) && !piece.between ? undefined : restAfter(round, piece, setting);
  const rounds = clamp(fitting(secondsOf(round), between?.durationSec ?? 0), {
    min: 1,
    max: clamp(dose, { min: 2, max: valueOf(leaf(piece).time) < 60 ? 10 : 16 }),
  });
  return [repeat(rounds, round, between)];
}
