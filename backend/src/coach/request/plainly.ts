import type { Reading } from '../language/reading';
import { is, middleOf, rewrite, valueOf, type Rule, type Tag, type Token } from '../language/token';

const RPE_PCT = [45, 52, 62, 70, 78, 88, 98, 108, 120, 160];

/** Brings other ways of saying a thing to the one that phrases are made of. */
export const plainly =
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
