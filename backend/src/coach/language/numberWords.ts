import { fuse, is, valueOf, type Near, type Rule, type Tag, type Token } from './token';

/** What may follow a "one" that counts something. */
// prettier-ignore
const COUNTABLE: Tag[] = [
  'unit', 'x', 'times', 'more', 'less', 'another', 'rep', 'set', 'number', 'fraction', 'level',
  'on', 'off', 'to', 'of', 'by',
];

/** The "one" of "the last one" stands for an effort, and that of "an easy one" for nothing. */
function pronounAt(near: Near): Tag | undefined {
  if (is(near(1), 'unit')) return undefined;
  if (is(near(-1), 'ordinal', 'middle', 'another')) return 'rep';
  const startsList =
    is(near(1), 'comma', 'dash') && is(near(2), 'number') && is(near(3), 'comma', 'dash');
  const counts =
    startsList ||
    is(near(1), ...COUNTABLE) ||
    is(near(-1), 'zone', 'add', 'drop', 'remove', 'by', 'x');
  return counts ? undefined : 'filler';
}

/** "Twenty five" and "one hundred and five" are one number. "Four five-minute efforts" has two. */
export const joinNumberWords =
  (text: string): Rule =>
  (token, near) => {
    const spelled = (word?: Token) =>
      word && is(word, 'number') && /\p{L}/u.test(text.charAt(word.from)) ? valueOf(word) : 0;
    if (!spelled(token)) return undefined;
    // A power is said as "one twenty percent" or "two fifty five watts".
    const unit = [near(2), near(3)].find((word) => is(word, 'unit'));
    const isPower = unit ? unit.measure !== 'time' : is(near(-1), 'at');
    let [value, length] = [valueOf(token), 1];
    for (;;) {
      const skip = value >= 100 && is(near(length), 'and') ? 1 : 0;
      const next = spelled(near(length + skip));
      const addsUnits = value >= 20 && value % 10 === 0 && next < 10;
      const addsTens = value % 100 === 0 && next < 100;
      if (next === 100 && value < 10) value *= next;
      else if (isPower && value < 10 && next >= 10) value = value * 100 + next;
      else if (next >= 1 && (addsUnits || addsTens)) value += next;
      else break;
      length += skip + 1;
    }
    const pronoun = value === 1 && pronounAt(near);
    return fuse(near, length, pronoun ? { tag: pronoun, values: [] } : { values: [value] });
  };
