import type { Reading } from '../../language/reading';
import { valueOf, type Token } from '../../language/token';
import {
  isCounted,
  isCountOnly,
  isHard,
  isLone,
  isPair,
  isRidden,
  leavesOf,
  namesSession,
  says,
  type Piece,
} from '../piece';

const MOST_ROUNDS = 15;

function isLoneNumber(phrase: Piece, next?: Piece) {
  const { time } = phrase;
  const isDescribed = !!next && !isRidden(next) && namesSession(next);
  const isPlain = !(phrase.role ?? phrase.pick ?? phrase.every) && !namesSession(phrase);
  return (
    isLone(phrase) &&
    isPlain &&
    !isDescribed &&
    !says(phrase, 'for', 'spin', 'ramp', 'between', 'each', 'ordinal', 'another', 'more') &&
    time?.doubt === 'bare' &&
    !time.link
  );
}

/** "30/30s: a set of 10, then 8, then 6" is three sets of the one pattern. */
export function countSets(phrases: Piece[]) {
  const at = phrases.findIndex((phrase) => isPair(phrase) && !isCounted(phrase));
  const later = phrases.slice(at + 1);
  const end = later.findIndex((phrase) => !isCountOnly(phrase) && !isLoneNumber(phrase));
  const [pattern, sets] = [phrases[at], end < 0 ? later : later.slice(0, end)];
  if (!pattern || sets.length < 2 || !sets.slice(1).every((set) => isLone(set) && !set.role))
    return;
  const counted = sets.map((set, index) => ({
    ...pattern,
    counts: set.time ? [valueOf(set.time) / 60] : set.counts,
    lead: index === 0 ? pattern.lead : set.lead,
  }));
  phrases.splice(at, sets.length + 1, ...counted);
}

/** Where nothing else counts the efforts, the number of "we'll do four" does. It is no four minutes. */
export function countByLoneNumber(phrases: Piece[], reading: Reading) {
  const [phrase, another] = phrases.filter((one, index) =>
    // After "4 min efforts", the number is theirs whatever follows it.
    isLoneNumber(one, says(phrases[index - 1], 'reps') ? undefined : phrases[index + 1]),
  );
  if (!phrase?.time || another || phrases.some(isCounted)) return;
  const { time } = phrase;
  const rounds = valueOf(time) / 60;
  const hasEffort = phrases
    .flatMap(leavesOf)
    .some((one) => one.time && (isHard(one) || says(one, 'reps')));
  if (!hasEffort || !Number.isInteger(rounds) || rounds > MOST_ROUNDS) return;
  if (phrase === phrases.find(isRidden)) return;

  const count: Token = { ...time, tag: 'count', values: [rounds], isTrailing: true };
  phrase.tokens = phrase.tokens.map((word) => (word.from === time.from ? count : word));
  phrase.counts = [rounds];
  phrase.time = undefined;
  reading.notes.add('note.readAsCount', { words: reading.quote([count]) });
}
