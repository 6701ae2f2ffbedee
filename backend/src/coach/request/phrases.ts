import { inPercent } from '../language/power';
import type { Reading } from '../language/reading';
import { is, rewrite, valueOf, type Near, type Tag, type Token } from '../language/token';
import { emptyPiece, isHard, isPair, says, secondsIn, type Piece } from './piece';
import { plainly } from './plainly';
import { roleOf, slotOf, startsWithSlot, startsWithRole } from './slots';

const SEPARATORS: Tag[] = [
  'comma',
  'stop',
  'colon',
  'dash',
  'slash',
  'plus',
  'then',
  'and',
  'but',
  'or',
  'with',
  'into',
  'line',
  'blank',
  'bullet',
];
/** These belong to the phrase of whatever follows them. */
const LEADING: Tag[] = [
  'of',
  'at',
  'for',
  'from',
  'to',
  'in',
  'by',
  'every',
  'ramp',
  'alternate',
  'start',
  'ordinal',
  'main',
  'add',
  'another',
  'repeat',
  'long',
  'short',
];
const TRAILING: Tag[] = [
  'bike',
  'workout',
  'rep',
  'reps',
  'set',
  'sets',
  'surge',
  'between',
  'after',
  'before',
  'each',
  'end',
  'middle',
  'spread',
  'remainder',
  'total',
  'ladder',
  'back',
  'steady',
  'unbroken',
  'spin',
  'progress',
  'raise',
  'harder',
  'lower',
  'easier',
  'drop',
];
/** These add nothing to a request. */
const IDLE: Tag[] = [
  'x',
  'times',
  'it',
  'them',
  'keep',
  'length',
  'power',
  'cadence',
  'slightly',
  'greatly',
  'everything',
  'on',
  'off',
  'over',
  'unit',
  'zone',
  'same',
  'more',
  'change',
];

/** Cuts tokens into phrases: at punctuation, and wherever a phrase would say a thing twice. */
export function toPhrases(words: Token[], reading: Reading): Piece[] {
  const tokens = rewrite(words, plainly(reading));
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
    if (is(token, ...SEPARATORS)) {
      take();
      close();
      piece.lead.push(token.tag);
    } else if (role) {
      if (startsWithRole(role, near, piece)) close();
      piece.role = role;
      take(token);
    } else if (slot) {
      if (startsWithSlot(slot, token, piece)) close();
      const isBare = is(token, 'number') && slot !== 'power';
      const style = token.style ?? piece.cadence?.style;
      const isKept =
        slot === 'goal'
          ? piece.goal?.style === 'recovery'
          : slot === 'level' || (slot === 'cadence' && !!token.style);
      if (!isKept || !piece[slot]) {
        piece[slot] = isBare
          ? {
              ...token,
              tag: 'time',
              values: token.values.map((value) => value * 60),
              doubt: 'bare',
            }
          : slot === 'cadence'
            ? { ...token, style }
            : token;
      }
      take(token);
    } else if (is(token, 'count')) {
      const countsPair = isPair(piece) && piece.counts.length === 0 && token.isTrailing;
      if (
        !countsPair &&
        (piece.time ?? piece.parts ?? piece.role ?? (token.isTrailing && piece.counts.length > 0))
      )
        close();
      piece.counts.push(valueOf(token));
      take(token);
      if (
        token.isTrailing &&
        is(near(1), 'time', 'rest', 'cooldown') &&
        pieces.length > 0 &&
        !piece.level &&
        !piece.form
      )
        close();
    } else if (token.inner) {
      if (piece.time ?? piece.parts) close();
      piece.parts = toPhrases(token.inner, reading);
      take(token);
    } else if (is(token, ...LEADING)) pending.push(token);
    else if (is(token, ...TRAILING)) take(token);
    else if (!is(token, ...IDLE)) reading.leaveOut(token);
  });
  take();
  close();

  for (const phrase of pieces) {
    phrase.power &&= inPercent(phrase.power, secondsIn(phrase), reading);
    const isBreak =
      says(phrase, 'between', 'spin') || (says(phrase, 'after') && says(phrase, 'each'));
    const isRest = (says(phrase, 'between', 'after') && isBreak) || !!phrase.ratio;
    if (
      isRest &&
      !phrase.role &&
      phrase.counts.length === 0 &&
      !isHard(phrase) &&
      (phrase.time ?? phrase.ratio)
    )
      phrase.role = 'rest';
  }
  return pieces;
}
