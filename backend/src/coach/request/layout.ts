import type { Reading } from '../language/reading';
import { type Token } from '../language/token';
import { usualRoomSec } from '../sessions/session';
import { nameEnds } from './ends';
import { gather } from './gather';
import { toPhrases } from './phrases';
import {
  emptyPiece,
  hasIntensity,
  isEnd,
  isGentle,
  isHard,
  isLedBy,
  isRidden,
  isWork,
  says,
  secondsIn,
  statedPct,
  timeOf,
  type Piece,
} from './piece';
import { attachRemarks } from './remarks';
import { isSpacer } from './rests';
import { findRide } from './ride';
import { unfoldStaircase } from './staircase';
import type { Setting } from './steps';
import { settleUnits } from './units';
import { openRound, isOneEffort, mergeWishes } from './unspecified';

/** A request sorted into the parts of a ride. */
export interface Layout {
  /** The phrase that gives the whole length. */
  ride?: Piece;
  ends: Piece[];
  /** The main part, in order. One with nothing to ride names a session for the coach to choose. */
  blocks: Piece[];
  /** What to ride in the time that is left. */
  steady?: Piece;
  defaults: Setting['defaults'];
  /** The rider wrote it out step by step, so nothing is added. */
  isSequence: boolean;
  /** The length where none is given, which "quick" and "long" change. */
  usualSec: (prefilledSec: number) => number;
}

const isLone = (piece: Piece) => !!piece.time && !piece.parts && piece.counts.length === 0;
const namesSession = (piece: Piece) =>
  hasIntensity(piece) || !!(piece.form ?? piece.goal ?? piece.cadence) || says(piece, 'surge');
const withoutTime = (piece: Piece): Piece => ({ ...piece, time: undefined });
export function layOut(tokens: Token[], prefilledSec: number, reading: Reading): Layout {
  const phrases = unfoldStaircase(toPhrases(tokens, reading));
  settleUnits(phrases, reading);
  let ride = findRide(phrases);
  // What the ride's phrase says beside its length is a remark like any other, unless it is the steady part.
  const isSteadyRide =
    !!ride &&
    (isGentle(ride) ||
      (ride.level?.level === 'tempo' &&
        phrases.some((piece) => piece !== ride && isHard(piece) && (statedPct(piece) ?? 0) > 90)));
  const others = phrases.flatMap((piece) =>
    piece !== ride ? piece : isSteadyRide || !namesSession(piece) ? [] : withoutTime(piece),
  );
  const pieces = gather(attachRemarks(others), reading);
  if (!ride) nameEnds(pieces);

  const defaults: Layout['defaults'] = {};
  let steady = isSteadyRide ? ride : undefined;
  let blocks = pieces.filter((piece) => {
    if (isEnd(piece)) return false;
    const isRemainder =
      says(piece, 'remainder') || (says(piece, 'rest') && piece.level?.level === 'endurance');
    if (!isRidden(piece) && isRemainder)
      steady = hasIntensity(piece) ? { ...piece, role: undefined } : steady;
    else if (piece.role && (!isRidden(piece) || isSpacer(piece))) defaults[piece.role] = piece;
    else return true;
    return false;
  });
  const ends = pieces.filter(isEnd);

  // A lone time with no effort of its own is the whole ride.
  const ridden = blocks.filter(isRidden);
  const [only] =
    ridden.length === 1 && !ride ? ridden.filter((piece) => isLone(piece) && isWork(piece)) : [];
  const hasTimedEnd = ends.some(
    (piece) => isRidden(piece) && (only?.tokens[0]?.from ?? 0) > (piece.tokens[0]?.from ?? 0),
  );
  if (
    only &&
    !hasTimedEnd &&
    !isOneEffort(only, prefilledSec) &&
    !openRound(ridden, false, false)?.parts?.every(
      (step) =>
        (secondsIn(step) < 900 && namesSession(step)) ||
        (says(step, 'reps') && secondsIn(step) <= 1200),
    )
  ) {
    ride = only;
    blocks = blocks.map((piece) => (piece === only ? withoutTime(piece) : piece));
  }

  // Surges with no step to sit in are spread over the ride.
  blocks = blocks.map((piece) => {
    if (
      !piece.every ||
      piece.form?.style === 'overUnder' ||
      (piece.time && piece.power?.values.length === 2)
    )
      return piece;
    const remark = blocks.find((other) => !isRidden(other) && hasIntensity(other));
    const host =
      steady ??
      remark ??
      emptyPiece({ level: { ...piece.every, tag: 'level', level: 'endurance' } });
    return {
      ...host,
      role: undefined,
      time: timeOf(usualRoomSec(ride ? secondsIn(ride) : prefilledSec)),
      surge: piece,
    };
  });

  const spelled = blocks.filter(isRidden);
  const open = openRound(spelled, !!ride, ends.filter(isRidden).length > 1);
  if (open)
    blocks = blocks.flatMap((piece) =>
      piece === spelled[0] ? open : isRidden(piece) ? [] : piece,
    );
  const remarks = blocks.filter((piece) => !isRidden(piece));
  if (spelled.length === 0) {
    blocks = mergeWishes([...(steady && steady === ride ? [withoutTime(steady)] : []), ...remarks]);
    if (steady === ride) steady = undefined;
    if (blocks.length === 0) blocks = [emptyPiece()];
    if (blocks.length > 1 && blocks.some((piece) => !isGentle(piece))) {
      steady ??= blocks.find(isGentle);
      blocks = blocks.filter((piece) => !isGentle(piece));
    }
  } else {
    blocks = blocks.filter((piece) => {
      if (isRidden(piece) || !namesSession(piece)) return isRidden(piece);
      const isSpoken = spelled.some(
        (other) => other.surge && other.level === piece.level && other.power === piece.power,
      );
      if (isSpoken) return false;
      if (isGentle(piece) && (piece.level ?? piece.power) && !steady) steady = piece;
      else if (
        (piece.level ?? piece.form) &&
        isHard({ ...piece, feel: piece.form && { ...piece.form, tag: 'hard' } }) &&
        (piece.lead.length > 0 || isLedBy(spelled[0], 'with', 'then', 'and', 'plus'))
      )
        return true;
      else if (piece.power ?? piece.level ?? piece.form ?? piece.cadence)
        reading.leaveOut(...piece.tokens);
      return false;
    });
  }

  const lone = blocks.filter(isLone);
  const [first] = blocks;
  const hasWarmup = ends.some((piece) => piece.role === 'warmup' && isRidden(piece));
  const startsEasy =
    !!first && isLone(first) && (isGentle(first) || (first.power?.values[0] ?? Infinity) <= 60);
  const isList = phrases.filter((piece) => isLedBy(piece, 'bullet') && isRidden(piece)).length > 1;
  const isUnnamed = ends.every((piece) => !says(piece, 'warmup'));
  const isLongHold =
    blocks.length === 1 &&
    !!first &&
    isLone(first) &&
    (statedPct(first) ?? 0) <= 90 &&
    secondsIn(first) >= Math.min(2400, prefilledSec - 540) &&
    ends.length === 0;
  const endsLoose =
    !!blocks.at(-1) &&
    lone.includes(blocks.at(-1) ?? emptyPiece()) &&
    !isHard(blocks.at(-1) ?? emptyPiece());
  const isSequence =
    isList ||
    isLongHold ||
    (lone.length === blocks.length &&
      ((startsEasy && (blocks.length > 1 || ends.length === 0)) ||
        (hasWarmup && (isUnnamed || blocks.length > 1)))) ||
    ((hasWarmup || startsEasy) &&
      (endsLoose || ends.some((piece) => piece.role === 'cooldown' && isRidden(piece))));

  const wish = phrases.find(
    (piece) =>
      !piece.role &&
      !isRidden(piece) &&
      says(piece, 'short', 'long') &&
      !says(piece, 'reps') &&
      piece.goal?.style !== 'climb' &&
      piece.level?.level !== 'sprint',
  );
  const usualSec = (seconds: number) =>
    !wish
      ? seconds
      : says(wish, 'short')
        ? Math.min(seconds, 1800)
        : Math.max(seconds, isHard(wish) ? 5400 : 7200);
  return { ride, ends, blocks, steady, defaults, isSequence, usualSec };
}

/** The blocks of a few words that are no whole ride. */
export function layOutPieces(tokens: Token[], reading: Reading) {
  const phrases = toPhrases(tokens, reading);
  settleUnits(phrases, reading);
  const pieces = gather(attachRemarks(phrases), reading).filter(
    (piece) => isRidden(piece) || namesSession(piece),
  );
  const open =
    pieces.length === 1 &&
    (says(pieces[0], 'reps', 'surge') ||
      !pieces[0]?.time ||
      (pieces[0].level?.level === 'sprint' &&
        secondsIn(pieces[0]) <= 30 &&
        reading.quote([pieces[0].level]).endsWith('s')))
      ? openRound(pieces, false, false)
      : undefined;
  return { blocks: open ? [open] : pieces, defaults: {} };
}
