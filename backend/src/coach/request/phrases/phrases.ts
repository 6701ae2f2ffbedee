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
  isRidden,
  isRise,
  says,
  secondsIn,
  type Piece,
} from '../piece';
import { plainly } from '../wording/plainly';
import { joinHalves } from './halves';
import { countByLoneNumber, countSets } from './loneNumbers';
import { relateToLast, shareSum, unfoldStrides } from './progressions';
import { nameRests, settleRoles } from './roles';
import { fill, roleOf, slotOf, startsWithRole, startsWithSlot } from './slots';
import { dropRestated, dropSpelledForms } from './titles';
import { settleUnits } from './units';

// prettier-ignore
const SEPARATORS: Tag[] = [
  'comma', 'stop', 'colon', 'dash', 'slash', 'plus', 'then', 'precededBy', 'and', 'but', 'with',
  'into', 'line', 'blank', 'bullet', 'open',
];
/** These belong to the phrase of whatever follows them. Other words belong to the one before. */
// prettier-ignore
const LEADING: Tag[] = [
  'of', 'at', 'for', 'from', 'to', 'in', 'by', 'every', 'ramp', 'alternate', 'start', 'ordinal',
  'main', 'add', 'another', 'repeat', 'everything', 'long', 'short', 'split',
];
/** These add nothing to a request. */
// prettier-ignore
const IDLE: Tag[] = [
  'x', 'it', 'them', 'keep', 'length', 'slightly', 'greatly', 'on',
];

const LEAST_PCT = 20;

function startsWithCount(count: Token, piece: Piece) {
  // "40/20 x 8" and "10 min blocks x 3" are one phrase each.
  const isNamed = isPair(piece) || is(piece.tokens.at(-1), 'sets', 'reps');
  if (count.isTrailing && isNamed && !isCounted(piece)) return false;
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

/** The 80 of "60 rpm for the first, 80 for the second" is a cadence too, and after a power it is a power. */
function carryMeasure(phrase: Piece, before?: Piece) {
  const areAlike = before?.pick
    ? !!phrase.pick || says(phrase, 'others')
    : !!before?.time && isLone(phrase) && !phrase.role;
  if (!before || !areAlike) return;
  // So the "second" of "first set 106%, second 112%" is a set.
  if (phrase.pick && says(before, 'set') && !says(before, 'each') && !says(phrase, 'set', 'rep'))
    phrase.tokens.push({ ...phrase.pick, tag: 'set' });
  const { time } = phrase;
  if (phrase.pick && time?.doubt === 'bare' && valueOf(time) >= 40 * 60 && !phrase.power) {
    phrase.power = { ...time, tag: 'number', values: [valueOf(time) / 60], doubt: undefined };
    phrase.time = undefined;
  }
  if (
    before.cadence &&
    !hasIntensity(before) &&
    !phrase.cadence &&
    phrase.power &&
    is(phrase.power, 'number')
  )
    [phrase.cadence, phrase.power] = [{ ...phrase.power, tag: 'rpm' }, undefined];
}

function settle(said: Piece[], reading: Reading): Piece[] {
  const phrases = joinHalves(said);
  phrases.forEach((phrase, index) => carryMeasure(phrase, phrases[index - 1]));
  for (const phrase of phrases) {
    // The 12% of "a 12% wall" is a slope, where nothing makes it a rise or a rest.
    const { power } = phrase;
    if (
      power &&
      is(power, 'percent') &&
      valueOf(power) < LEAST_PCT &&
      !isRidden(phrase) &&
      !phrase.role &&
      !phrase.pick &&
      !isRise(phrase)
    ) {
      reading.leaveOut(power);
      phrase.power = undefined;
    }
    phrase.power &&= inPercent(phrase.power, secondsIn(phrase), reading);
    phrase.parts &&= settle(phrase.parts, reading);
  }
  phrases.forEach((phrase, index) => relateToLast(phrase, phrases.slice(0, index)));
  phrases.forEach(shareSum);
  unfoldStrides(phrases);
  nameRests(phrases);
  dropRestated(phrases);
  dropSpelledForms(phrases);
  countSets(phrases);
  countByLoneNumber(phrases, reading);
  settleUnits(phrases, reading);
  return settleRoles(phrases, reading);
}

/** The phrases of a request in the order written, each with its units and its role settled. */
export const readPhrases = (tokens: Token[], reading: Reading) =>
  settle(cut(tokens, reading), reading);
