import type { Reading } from '../../language/reading';
import {
  CLAUSE_ENDS,
  has,
  is,
  splitBefore,
  valueOf,
  type Tag,
  type Token,
} from '../../language/token';

type Kind = 'count' | 'time' | 'power' | 'cadence';

/** A figure among the words around it. */
interface Figure {
  token: Token;
  /** Absent for a number that could be any. */
  kind?: Kind;
  /** The warm-up, cool-down or rest that it is said of. */
  part?: Tag;
  isCounted: boolean;
}

// prettier-ignore
const KINDS: Partial<Record<Tag, Kind>> = {
  count: 'count', time: 'time', percent: 'power', watts: 'power', level: 'power', easy: 'power',
  rpm: 'cadence',
};
// prettier-ignore
const PARTS: Partial<Record<Tag, Tag>> = {
  warmup: 'warmup', cooldown: 'cooldown', rest: 'rest', rests: 'rest', recovery: 'rest', off: 'rest',
  between: 'rest',
};
/** A clause with one of these adds to what was said, and takes nothing back. */
// prettier-ignore
const ADDING: Tag[] = [
  'add', 'another', 'more', 'less', 'plus', 'then', 'ordinal', 'start', 'end', 'every', 'not', 'below',
  'under', 'max', 'harder', 'easier', 'longer', 'shorter', 'by',
];
const LONGEST_REP_SEC = 1800;
/** A new figure is within this factor of the one that it corrects. */
const NEAR = 3;

const figuresIn = (tokens: Token[]) =>
  tokens.flatMap((token, index): Figure[] => {
    const [before, next] = [tokens[index - 1], tokens[index + 1]];
    const isCounted = is(before, 'count');
    const guess = isCounted ? 'time' : is(before, 'at') ? 'power' : undefined;
    const label = tokens[index - (is(before, 'for', 'of', 'at', 'to') ? 2 : 1)];
    const part = [next, label].map((word) => word && PARTS[word.tag]).find(Boolean);
    const kind = KINDS[token.tag];
    return kind || is(token, 'number') ? [{ token, kind: kind ?? guess, part, isCounted }] : [];
  });

/** The number as a rider would say it: minutes, or seconds where it is short. */
const sizeOf = (token: Token) => (is(token, 'time') && valueOf(token) > 90 ? 60 : 1);

function distance({ token: old }: Figure, { token }: Figure) {
  const apart = (one: number, other: number) => Math.max(one / other, other / one) || 1;
  if (old.tag !== token.tag && KINDS[old.tag] === 'power' && !is(token, 'number')) return 1;
  const asSaid = apart(valueOf(old) / sizeOf(old), valueOf(token) / sizeOf(token));
  return Math.min(asSaid, apart(valueOf(old), valueOf(token)));
}

function correctedBy(figure: Figure, earlier: Figure[]) {
  const { token, kind, part } = figure;
  const isRideLength = is(token, 'time') && valueOf(token) > LONGEST_REP_SEC && !figure.isCounted;
  const alike = earlier.filter(
    (old) =>
      (kind ? kind === old.kind : old.token.values.length > 0) &&
      (!part || part === old.part) &&
      (figure.isCounted ? old.isCounted : !(old.isCounted && isRideLength)) &&
      !(kind === 'power' && old.part !== part) &&
      distance(old, figure) <= NEAR,
  );
  if (kind) return alike.at(-1);
  return alike.toSorted((a, b) => distance(b, figure) - distance(a, figure)).at(-1);
}

/** The new figure where the old one stood, with its unit if it has none of its own. */
function inPlaceOf(old: Token, token: Token): Token {
  if (!is(token, 'number') || is(old, 'number')) return { ...token, from: old.from, to: old.to };
  return { ...old, link: token.link, values: token.values.map((value) => value * sizeOf(old)) };
}

/** A "no" with nothing after it, as in "4 reps, no, 5". */
const takesBack = (clause: Token[]) =>
  has(clause, 'correction') || (clause.length === 2 && is(clause[1], 'not'));

/** Puts second thoughts in place of the first: "4x3, sorry, 5x3", "I usually rest 5 min but make it 2". */
export function applyCorrections(tokens: Token[], reading: Reading): Token[] {
  let done: Token[] = [];
  let [wasIntended, isCorrecting] = [false, false];
  for (const marked of splitBefore(tokens, ...CLAUSE_ENDS, 'correction')) {
    const clause = marked.filter((token) => !is(token, 'correction', 'intended'));
    const figures = figuresIn(clause);
    isCorrecting ||=
      has(marked, 'correction') || (wasIntended && (is(clause[0], 'but') || has(clause, 'total')));
    wasIntended ||= has(marked, 'intended') && figures.length > 0;
    if (takesBack(marked) && figures.length === 0 && figuresIn(done).length > 0) {
      isCorrecting = true;
      done.push(...clause.filter((token) => !is(token, 'not')));
      continue;
    }

    const spent: Token[] = [];
    let earlier = isCorrecting && !has(clause, ...ADDING) ? figuresIn(done) : [];
    for (const figure of figures) {
      const old = correctedBy(figure, earlier);
      if (!old) continue;
      const [was, words] = [reading.quote([old.token]), reading.quote([figure.token])];
      if (was !== words) reading.notes.add('note.corrected', { was, words });
      done = done.with(done.indexOf(old.token), inPlaceOf(old.token, figure.token));
      earlier = earlier.filter((other) => other !== old);
      spent.push(figure.token);
    }
    const isAllSpent = spent.length > 0 && spent.length === figures.length;
    const [first] = marked;
    if (first && is(first, 'correction') && !isAllSpent) done.push({ ...first, tag: 'comma' });
    if (!isAllSpent) done.push(...clause.filter((one) => !spent.includes(one)));
    if (figures.length > 0 && isCorrecting) wasIntended = isCorrecting = false;
  }
  return done;
}
