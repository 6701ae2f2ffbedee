import { inPercent } from '../language/power';
import type { Reading } from '../language/reading';
import {
  has,
  is,
  middleOf,
  rewrite,
  valueOf,
  type Near,
  type Rule,
  type Tag,
  type Token,
} from '../language/token';
import {
  emptyPiece,
  isEnd,
  isGentle,
  isHard,
  isPair,
  says,
  secondsIn,
  statedPct,
  type Piece,
  type Role,
  type Slots,
} from './piece';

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

const ROLES: Partial<Record<Tag, Role>> = {
  warmup: 'warmup',
  cooldown: 'cooldown',
  rest: 'rest',
  rests: 'rest',
  recovery: 'rest',
  overs: 'over',
  unders: 'under',
};
const PAIRED_ROLES: Partial<Record<Tag, Role>> = {
  on: 'on',
  off: 'rest',
  over: 'over',
  under: 'under',
  above: 'over',
  below: 'under',
};

/** "On" and "over" name a step only beside its figure: "2 min over", "on = 150%". */
function roleOf(token: Token, near: Near, piece: Piece) {
  const followsFigure =
    is(near(-1), 'time', 'number') ||
    (!!piece.time && is(near(-1), 'percent', 'watts', 'hard', 'easy') && is(token, 'on', 'off'));
  const isNamed =
    (followsFigure && !is(near(1), 'bike', 'unknown', 'goal')) || is(near(1), 'colon', 'at');
  return ROLES[token.tag] ?? (isNamed ? PAIRED_ROLES[token.tag] : undefined);
}

function slotOf(token: Token, near: Near, piece: Piece, pending: Token[]): keyof Slots | undefined {
  if (is(token, 'number')) {
    const isPeriod = has(pending, 'every');
    const startsStep = is(
      near(1),
      'on',
      'off',
      'rest',
      'rests',
      'recovery',
      'easy',
      'between',
      'warmup',
      'cooldown',
      'at',
    );
    const followsTime =
      !!piece.time && token.link !== 'slash' && !piece.power && !startsStep && !has(pending, 'for');
    const isPower =
      has(pending, 'at', 'from', 'to', 'ramp') ||
      followsTime ||
      (is(near(-1), 'colon') && is(near(-2), 'on', 'off', 'overs', 'unders'));
    if (isPower && valueOf(token) >= 30 && !isPeriod) return 'power';
    if (is(near(1), 'unknown', 'sport') || is(near(-1), 'unknown', 'at')) return undefined;
    return isPeriod ? 'every' : 'time';
  }
  if (is(token, 'time')) return has(pending, 'every') ? 'every' : 'time';
  if (is(token, 'percent', 'watts')) return 'power';
  if (is(token, 'level', 'ftp')) return 'level';
  if (is(token, 'easy', 'moderate', 'hard', 'allOut')) return 'feel';
  if (is(token, 'rpm')) return 'cadence';
  return (['form', 'goal', 'ratio'] as const).find((slot) => is(token, slot));
}

function startsWithSlot(slot: keyof Slots, token: Token, piece: Piece) {
  const said = emptyPiece({ [slot]: token });
  if (slot === 'time') return !!piece.time || !!piece.parts || !!piece.ratio;
  if (slot === 'ratio') return !!piece.time || piece.counts.length > 0;
  if (slot === 'goal') return false;
  if (slot === 'cadence') return !!piece.cadence && !piece.cadence.style && !token.style;
  if (slot === 'feel' && piece.feel) return isHard(said) !== isHard(piece);
  if (slot === 'feel' && isGentle(said)) return isHard(piece) && !!piece.time;
  if (slot === 'level' && piece.level)
    return (
      (piece.level.level !== token.level && token.level !== 'sprint') ||
      (token.level === 'sprint' && (statedPct(piece) ?? 0) <= 105)
    );
  const isEasyStep = !!piece.time && (isEnd(piece) || piece.role === 'rest');
  return !!piece[slot] || (isEasyStep && (slot === 'form' || (slot !== 'power' && isHard(said))));
}

function startsWithRole(role: Role, near: Near, piece: Piece) {
  if (piece.role) return piece.role !== role;
  if (role !== 'rest' && role !== 'warmup' && role !== 'cooldown') return false;
  const isRamp = (piece.power?.values.length ?? 0) > 1 && role !== 'rest';
  if (piece.counts.length > 0 || piece.parts || piece.form || (isHard(piece) && !isRamp))
    return true;
  // In "20 min z2 cool down 5 min" the cool-down has a time of its own.
  const at = is(near(1), 'for') ? 2 : 1;
  const after = near(at + 1);
  const isWhole = !!piece.time && (role !== 'rest' || statedPct(piece) !== undefined);
  return (
    isWhole &&
    is(near(at), 'time', 'number') &&
    (!after || is(after, 'comma', 'stop', 'line', 'blank', 'between'))
  );
}

const RPE_PCT = [45, 52, 62, 70, 78, 88, 98, 108, 120, 160];

/** Brings other ways of saying a thing to the one that phrases are made of. */
const plainly =
  (reading: Reading): Rule =>
  (token, near) => {
    const before = near(-1);
    if (is(token, 'max')) return [[{ ...token, tag: 'allOut' }], 1];
    const isComparison =
      is(before, 'percent', 'watts', 'each', 'rep') ||
      is(near(1), 'each', 'every', 'by', 'progress');
    if (is(token, 'easier', 'harder') && !isComparison)
      return [[{ ...token, tag: is(token, 'easier') ? 'easy' : 'hard' }], 1];
    if (is(token, 'shorter', 'longer'))
      return [[{ ...token, tag: is(token, 'shorter') ? 'short' : 'long' }], 1];
    // "My 5 minute power" is the length of an effort.
    if (is(token, 'power') && is(before, 'time') && !is(near(1), 'at', 'percent', 'watts', 'colon'))
      return [
        [
          { ...token, tag: 'reps' },
          { ...token, tag: 'hard' },
        ],
        1,
      ];
    if (is(token, 'time') && is(near(1), 'dose')) {
      const reps = Math.max(1, Math.round(valueOf(token) / (valueOf(token) <= 1500 ? 240 : 720)));
      return [
        [
          { ...token, tag: 'count', values: [reps] },
          { ...token, values: [valueOf(token) / reps] },
        ],
        2,
      ];
    }
    if (is(token, 'ftp')) return [[{ ...token, level: 'threshold' }], 1];
    if (is(token, 'over') && is(near(1), 'time') && !is(before, 'time', 'number'))
      return [[{ ...token, tag: 'for' }], 1];
    if (is(token, 'same') && is(near(1), 'rest', 'rests', 'recovery', 'off'))
      return [[{ ...token, tag: 'ratio', values: [1] }], 1];
    if (is(token, 'number') && valueOf(token) === 0.5 && is(near(1), 'length', 'rest', 'recovery'))
      return [[{ ...token, tag: 'ratio' }], 1];
    // The label of "Step 2: 5 min at 90%".
    if (is(token, 'rep', 'set') && is(near(1), 'number') && is(near(2), 'colon', 'dash'))
      return [[], 3];
    const rpe = is(token, 'rpe') ? RPE_PCT[Math.round(middleOf(token)) - 1] : undefined;
    if (rpe) {
      reading.notes.add('note.exertion');
      return [[{ ...token, tag: 'percent', values: [rpe], link: undefined }], 1];
    }
    if (!token.inner) return undefined;
    // Brackets make a set beside a count. Anywhere else they hold a remark.
    const steps = token.inner
      .filter((inner) => is(inner, 'time', 'number'))
      .flatMap((inner) => inner.values).length;
    const isCounted =
      is(before, 'count') ||
      (is(before, 'of', 'sets', 'reps', 'colon') && !is(near(-2), 'time')) ||
      is(near(1), 'count');
    if (isCounted && steps > 1) return undefined;
    const joint = (tag: Tag): Token[] => (isCounted ? [] : [{ ...token, tag, inner: undefined }]);
    return [
      [
        ...joint(steps > 1 ? 'colon' : 'dash'),
        ...rewrite(token.inner, plainly(reading)),
        ...joint('comma'),
      ],
      1,
    ];
  };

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
