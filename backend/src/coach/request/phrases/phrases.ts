import { inPercent } from '../../language/power';
import type { Reading } from '../../language/reading';
import { is, valueOf, type Near, type Tag, type Token } from '../../language/token';
import {
  emptyPiece,
  hasTrailingCount,
  hasIntensity,
  isCounted,
  isLone,
  isPair,
  says,
  secondsIn,
  type Piece,
} from '../piece';
import { absorb } from '../structure/remarks';
import { plainly } from '../wording/plainly';
import { nameRests, settleRoles } from './roles';
import { fill, roleOf, slotOf, startsWithRole, startsWithSlot } from './slots';
import { settleUnits } from './units';

// prettier-ignore
const SEPARATORS: Tag[] = [
  'comma', 'stop', 'colon', 'dash', 'slash', 'plus', 'then', 'precededBy', 'and', 'but', 'with',
  'into', 'line', 'blank', 'bullet',
];
/** These belong to the phrase of whatever follows them. Other words belong to the one before. */
// prettier-ignore
const LEADING: Tag[] = [
  'of', 'at', 'for', 'from', 'to', 'in', 'by', 'every', 'ramp', 'alternate', 'start', 'ordinal',
  'main', 'add', 'another', 'repeat', 'everything', 'long', 'short',
];
/** These add nothing to a request. */
// prettier-ignore
const IDLE: Tag[] = [
  'x', 'it', 'them', 'keep', 'length', 'slightly', 'greatly', 'on',
];

function startsWithCount(count: Token, piece: Piece) {
  if (count.isTrailing && isPair(piece) && !isCounted(piece)) return false;
  return !!(piece.time ?? piece.parts ?? piece.role) || (!!count.isTrailing && isCounted(piece));
}

/** In "1 min on 1 off x5 10 min easy" the count is not the ten minutes'. */
const looksBack = (piece: Piece) => hasTrailingCount(piece) && !(piece.level ?? piece.form);

/** Cuts tokens into phrases: at punctuation, and wherever a phrase would say a thing twice. */
function cut(words: Token[], reading: Reading): Piece[] {
  const tokens = plainly(words, reading);
  const pieces: Piece[] = [];
  let piece = emptyPiece();
  let pending: Token[] = [];
  const close = () => {
    if (piece.tokens.length === 0) return;
    pieces.push(piece);
    piece = emptyPiece();
  };
  const take = (...taken: Token[]) => {
    piece.tokens.push(...pending, ...taken);
    pending = [];
  };

  tokens.forEach((token, index) => {
    const near: Near = (offset) => tokens[index + offset];
    const role = roleOf(token, near, piece);
    const slot = slotOf(token, near, piece, pending);
    // "At the start" is said of what comes before it, and "start at 90%" of what comes after.
    const isPlace = is(token, 'start') && is(near(-1), 'at');
    if (is(token, ...SEPARATORS)) {
      take();
      close();
      piece.lead.push(token.tag);
    } else if (role) {
      if (startsWithRole(role, near, piece)) close();
      piece.role = role;
      take(token);
    } else if (slot) {
      const endsCount = slot === 'time' && pieces.length > 0 && looksBack(piece);
      if (endsCount || startsWithSlot(slot, token, piece, pending)) close();
      fill(piece, slot, token);
      take(token);
    } else if (is(token, 'count')) {
      if (startsWithCount(token, piece)) close();
      piece.counts.push(valueOf(token));
      take(token);
      if (pieces.length > 0 && looksBack(piece) && is(near(1), 'rest', 'cooldown')) close();
    } else if (token.inner) {
      if (piece.time ?? piece.parts) close();
      piece.parts = cut(token.inner, reading);
      take(token);
    } else if (is(token, ...LEADING) && !isPlace) pending.push(token);
    else if (is(token, 'unknown', 'number')) reading.leaveOut(token);
    else if (!is(token, ...IDLE)) take(token);
  });
  take();
  close();
  return pieces;
}

/** "3 sets of over-unders, 12 min each" is one phrase, as "3 x 12 min over-unders" is. */
function joinLengths(phrases: Piece[]) {
  return phrases.filter((length, index) => {
    const set = phrases[index - 1];
    const isLength = isLone(length) && says(length, 'each') && !length.role && !length.pick;
    const isPlain = !says(length, 'between', 'after', 'ordinal', 'start', 'end', 'in', 'surge');
    if (!set || !isLength || !isPlain || length.every || length.time?.link) return true;
    if (!isCounted(set) || hasTrailingCount(set) || (set.time ?? set.parts ?? set.role))
      return true;
    if (hasIntensity(set) && hasIntensity(length)) return true;
    set.time = length.time;
    absorb(set, length);
    return false;
  });
}

/** The 80 of "the first at 60 rpm, the second at 80" is a cadence too. */
function carryCadence(phrase: Piece, before?: Piece) {
  const followsCadence = !!(before?.pick && before.cadence) && !before.power;
  if (!followsCadence || !phrase.pick || !phrase.power || !is(phrase.power, 'number')) return;
  [phrase.cadence, phrase.power] = [{ ...phrase.power, tag: 'rpm' }, undefined];
}

function settle(said: Piece[], reading: Reading): Piece[] {
  const phrases = joinLengths(said);
  phrases.forEach((phrase, index) => carryCadence(phrase, phrases[index - 1]));
  for (const phrase of phrases) {
    phrase.power &&= inPercent(phrase.power, secondsIn(phrase), reading);
    phrase.parts &&= settle(phrase.parts, reading);
  }
  nameRests(phrases);
  settleUnits(phrases, reading);
  return settleRoles(phrases, reading);
}

/** The phrases of a request in the order written, each with its units and its role settled. */
export const readPhrases = (tokens: Token[], reading: Reading) =>
  settle(cut(tokens, reading), reading);
