import { isWithin } from '@smart-trainer/core/range';
import type { Reading } from '../../language/reading';
import { is, type Token } from '../../language/token';
import { sayDuration } from '../../messages';
import { ENDS } from '../../outline/bookends';
import {
  emptyPiece,
  hasIntensity,
  isCounted,
  lengthOf,
  isEnd,
  isGentle,
  isHard,
  isLedBy,
  isLone,
  isRest,
  isRidden,
  isRise,
  isWork,
  namesSession,
  says,
  saysFirst,
  saysLast,
  secondsIn,
  statedPct,
  type Piece,
  type Role,
} from '../piece';
import type { Unwanted } from '../wording/refusals';
import { foldIntoWarmup, isWrittenOut, nameEnds } from './ends';
import { gather } from './gather';
import { isSpacer } from './rests';
import { findRide } from './ride';
import { spreadEfforts, spreadSurges } from './spread';
import { unfoldStaircase } from './staircase';
import { ownUpToStrays, withoutStrayTimes } from './strays';
import { isRideLength, mergeWishes, openRound } from './unspecified';

/** A request sorted into the parts of a ride. */
export interface Layout {
  /** Absent where the rider wrote the ride out step by step, so that nothing is added. */
  length?: { seconds: number; isFirm: boolean };
  ends: Piece[];
  /** The main part, in order. One with nothing to ride names a session for the coach to choose. */
  blocks: Piece[];
  /** What to ride in the time that is left. */
  steady?: Piece;
  /** Said of every step with a role, as in "overs at 110%" or "3 min rests". */
  defaults: Partial<Record<Role, Piece>>;
}

const withoutTime = (piece: Piece): Piece => ({ ...piece, time: undefined });
const isDefault = (piece: Piece) =>
  !!piece.role && !isEnd(piece) && (!isRidden(piece) || isSpacer(piece));

const isRestForAll = (piece: Piece) =>
  isRest(piece) &&
  (!!piece.ratio || (!!piece.time && says(piece, 'everything', 'each', 'rests', 'spread')));

/** Whether the ride's own phrase says what to ride around the efforts: "2 h Z2 with 3x15". */
const isBackground = (ride: Piece, phrases: Piece[]) =>
  isGentle(ride) ||
  (ride.level?.level === 'tempo' &&
    phrases.some((piece) => statedPct(piece) > 90 || says(piece, 'surge')));

/** The length that was asked for, or else the prefilled one, which "quick" and "long" change. */
function rideSeconds(
  ride: Piece | undefined,
  phrases: Piece[],
  prefilledSec: number,
  reading: Reading,
) {
  if (ride?.time) {
    const [min = 0, max = min] = ride.time.values;
    return isWithin(prefilledSec, { min, max }) ? prefilledSec : Math.round(secondsIn(ride));
  }
  const isOfEfforts = (piece: Piece) =>
    says(piece, 'reps') ||
    piece.tokens.some(({ style }) => style === 'climb') ||
    piece.level?.level === 'sprint';
  const wish = phrases.find(
    (piece) =>
      says(piece, 'short', 'long') && !piece.role && !isRidden(piece) && !isOfEfforts(piece),
  );
  if (!wish) return prefilledSec;
  const seconds = says(wish, 'short')
    ? Math.min(prefilledSec, 1800)
    : Math.max(prefilledSec, isHard(wish) ? 5400 : 7200);
  const words = reading.quote(wish.tokens.filter((word) => is(word, 'short', 'long')));
  if (seconds !== prefilledSec)
    reading.notes.add('note.choseRide', { words, time: sayDuration(seconds) });
  return seconds;
}

/** The order written, but for "B after A", "start with A" and "finish with B". */
function inOrder(blocks: Piece[]) {
  const ordered: Piece[] = [];
  for (const piece of blocks)
    ordered.splice(isLedBy(piece, 'precededBy') ? -1 : ordered.length, 0, piece);
  const rank = (piece: Piece) =>
    isLedBy(piece, 'then') ? 0 : Number(saysLast(piece)) - Number(saysFirst(piece));
  return ordered.toSorted((a, b) => rank(a) - rank(b));
}

/** Beside steps that are spelled out, "then some VO2" is a block, where a title such as "VO2:" is not. */
function isAddedBlock(remark: Piece, later: Piece[]) {
  const [next] = later;
  if (remark.form && isLedBy(next, 'with')) return false;
  if (isLedBy(later.find(isRidden), 'colon')) return false;
  const isJoined = [remark, next].some((piece) =>
    isLedBy(piece, 'with', 'then', 'and', 'plus', 'precededBy'),
  );
  return (
    (isJoined || saysFirst(remark) || saysLast(remark)) &&
    (!!remark.form || (!!remark.level && isHard(remark)))
  );
}

/** Sorts the pieces of the main part into its blocks, and the steady riding around them. */
function sortMain(pieces: Piece[], background: Piece | undefined, tooShortSec: number) {
  const spelled = pieces.filter(isRidden);
  if (spelled.length === 0) {
    const wishes = mergeWishes([
      ...(background ? [background] : []),
      ...pieces.filter((piece) => !isRise(piece)),
    ]);
    if (wishes.every(isGentle)) return { blocks: wishes.length > 0 ? wishes : [emptyPiece()] };
    return { blocks: wishes.filter((piece) => !isGentle(piece)), steady: wishes.find(isGentle) };
  }
  const open = openRound(
    spelled,
    spelled.length > 1 || spelled[0]?.parts ? tooShortSec : Math.min(tooShortSec, 300),
  );
  const blocks = pieces.flatMap((piece, index) => {
    if (!isRidden(piece)) return isAddedBlock(piece, pieces.slice(index + 1)) ? piece : [];
    return !open ? piece : piece === spelled[0] ? open : [];
  });
  const named = pieces.find(
    (piece) =>
      !isRidden(piece) && isGentle(piece) && !isRise(piece) && !!(piece.level ?? piece.power),
  );
  return { blocks, steady: background ?? named };
}

export function layOut(
  said: Piece[],
  unwanted: Map<Unwanted, Token>,
  prefilledSec: number,
  reading: Reading,
): Layout {
  const phrases = unfoldStaircase(said);
  let ride = findRide(phrases);
  // What the ride's phrase says beside its length is a remark like any other, unless it is the background.
  const background = ride && isBackground(ride, phrases) ? withoutTime(ride) : undefined;
  const rideRemark = ride && !background && namesSession(ride) ? [withoutTime(ride)] : [];
  const pieces = foldIntoWarmup(
    gather(
      phrases.flatMap((piece) => (piece === ride ? rideRemark : piece)),
      reading,
    ),
  );
  if (!ride || lengthOf(...pieces) === secondsIn(ride)) nameEnds(pieces);
  const ends = pieces.filter(isEnd);
  const remainder = pieces.find(
    (piece) => says(piece, 'remainder') && !isRidden(piece) && isGentle(piece),
  );
  let main = pieces.filter((piece) => !isEnd(piece) && !isDefault(piece) && piece !== remainder);

  const [only, another] = main.filter(isRidden);
  // A timed end before it, or after a "then", is no part of its time.
  const isBesideTimedEnd = pieces.some(
    (piece, index) =>
      isEnd(piece) &&
      isRidden(piece) &&
      ((!!only && index < pieces.indexOf(only)) || isLedBy(piece, 'then', 'plus')),
  );
  if (
    !ride &&
    only &&
    !another &&
    isLone(only) &&
    isWork(only) &&
    !isBesideTimedEnd &&
    isRideLength(only, prefilledSec)
  ) {
    ride = only;
    main = main.map((piece) => (piece === only ? withoutTime(piece) : piece));
  }

  const seconds = rideSeconds(ride, phrases, prefilledSec, reading);
  const around = remainder ?? background;
  const surgeHost = around ?? main.find((piece) => !isRidden(piece) && hasIntensity(piece));
  const hasBothEnds = ENDS.every(
    (end) => unwanted.has(end) || ends.some((piece) => piece.role === end && isRidden(piece)),
  );
  const tooShortSec = hasBothEnds ? 0 : ride ? 901 : 300;
  const { blocks: sorted, steady } = sortMain(
    spreadSurges(withoutStrayTimes(main, reading), surgeHost, seconds),
    around,
    tooShortSec,
  );
  const blocks = inOrder(spreadEfforts(sorted, steady, seconds));

  ownUpToStrays(blocks, reading);
  if (
    main.some((piece) => piece.every && !isCounted(piece) && !piece.parts) &&
    blocks.some((piece) => piece.surge)
  )
    reading.notes.add('note.surgesInMain');
  for (const piece of blocks.filter((block) => !isRidden(block) && blocks.some(isRidden)))
    reading.notes.add('note.choseBlock', { words: reading.quote(piece.tokens) });
  const isOnlyMain = ends.length === 0 && phrases.some((piece) => says(piece, 'main'));
  const isList =
    !isOnlyMain &&
    phrases.filter((piece) => isLedBy(piece, 'bullet') && isRidden(piece)).length > 1;
  const isWhole =
    (hasBothEnds || isList) && blocks.every((piece) => isRidden(piece) && !piece.isOpen);
  const isWritten = !ride && !steady && (isWhole || isWrittenOut(blocks, ends, prefilledSec));
  return {
    length: isWritten ? undefined : { seconds, isFirm: !!ride },
    ends,
    blocks,
    steady,
    defaults: Object.fromEntries(
      [...pieces.filter(isDefault), ...phrases.filter(isRestForAll)].map((piece) => [
        piece.role,
        piece,
      ]),
    ),
  };
}
