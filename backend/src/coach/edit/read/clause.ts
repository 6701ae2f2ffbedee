import { isEasyPart, isPicked, isWholeRide, type Action, type Selection } from '../ask';
import { after, all, is, JOINT, not, NUMBER, TIME, type Pattern, type Word } from './word';

/** Makes sense of a clause as one kind of ask, or returns nothing. */
export type Reader = (clause: Clause) => (Action & { subject: Selection[] }) | undefined;

/** A subject of which every selection passes a test. */
export const about = (test: (selection: Selection) => unknown) => (word: Word) =>
  !!word.subject?.every(test);

/** "Instead of 10 min" only repeats what is there now. */
export const OLD: Pattern = { lead: 'old' };

/** "Every 5 min" says how often, and is no length. */
export const PERIOD: Pattern = { lead: 'each' };

/** The "efforts" of "4 min efforts", or "sprints" with no "the": a kind of riding, not some intervals. */
export const KIND = all(
  { tag: 'subject', part: ['reps', 'blocks', 'steady'] },
  not(after('the'), OLD),
  about((one) => !isPicked(one) && !one.isEach && !one.within),
  ({ subject }) => subject?.length === 1,
);

export const WISH: Pattern = { tag: 'direction', isComplaint: undefined };

export const COUNTABLE: Pattern = { part: ['reps', 'sets', 'blocks', 'steps', 'them', 'ones'] };

/** The phrases of one clause. A reader takes those that it understands, and must take them all. */
export class Clause {
  left: Word[];

  constructor(readonly phrases: readonly Word[]) {
    this.left = [...phrases];
  }

  /** Whether it was said at all, taken or not. */
  says(...patterns: Pattern[]) {
    return this.phrases.some((word) => is(word, ...patterns));
  }

  find(...patterns: Pattern[]) {
    return this.left.find((word) => is(word, ...patterns));
  }

  take(...patterns: Pattern[]) {
    const found = this.find(...patterns);
    this.use(found);
    return found;
  }

  takeAll(...patterns: Pattern[]) {
    const found = this.left.filter((word) => is(word, ...patterns));
    this.use(...found);
    return found;
  }

  use(...words: (Word | undefined)[]) {
    this.left = this.left.filter((word) => !words.includes(word));
  }

  near(word: Word, offset: number) {
    return this.phrases[this.phrases.indexOf(word) + offset];
  }

  /** A pattern for a phrase that stands straight before another. */
  before(...patterns: Pattern[]) {
    return (word: Word) => is(this.near(word, 1), ...patterns);
  }

  behind(...patterns: Pattern[]) {
    return (word: Word) => is(this.near(word, -1), ...patterns);
  }

  isEarlier(a: Word, b: Word) {
    return this.phrases.indexOf(a) < this.phrases.indexOf(b);
  }

  /** The "3" of "3 reps", "3 more of them" and "3 five-minute efforts". */
  readonly counts = (word: Word) => {
    const describes: Pattern[] = [
      'direction',
      'adjective',
      'add',
      { unit: ['time', 'effort'], lead: undefined },
    ];
    const counted = this.phrases.find((one) => this.isEarlier(word, one) && !is(one, ...describes));
    const isPlain = all(
      { lead: undefined },
      not(after('the')),
      about((one) => !isPicked(one) && !one.isEach),
    );
    const isNumber = is(word, all(NUMBER, { series: undefined }, not({ lead: 'at' })));
    return isNumber && is(counted, all(COUNTABLE, isPlain), all(COUNTABLE, { lead: 'of' }));
  };

  /** Which intervals the clause is about. "It" gives way to a name: "make it three reps". */
  takeSubject(): Selection[] {
    const subjects = this.left.filter(all('subject', not(OLD)));
    const [first, second] = subjects;
    const isRide = about(isWholeRide);
    const nested = this.takeNested(subjects);
    if (nested) return nested;
    // In "make them 4 min efforts" the last word only says what they are.
    const restates = all(KIND, { level: undefined }, this.behind(TIME));
    const isRestated =
      is(second, restates) &&
      !is(first, about(isEasyPart)) &&
      !(is(first, isRide) && second?.subject?.[0]?.isPlural);
    const chosen = (isRestated ? undefined : subjects.find(not(isRide))) ?? first;
    if (!chosen) return [];
    const isEchoed =
      isRestated ||
      is(
        second,
        all(
          { part: 'them' },
          about((one) => !isPicked(one)),
        ),
      );
    this.use(chosen, ...subjects.filter(isRide), isEchoed ? second : undefined);
    this.takeJointsBeside(chosen);
    return chosen.subject ?? [];
  }

  /** "Make the first set 6 reps" and "efforts at 115% in the last set" are about the reps of that set. */
  private takeNested(subjects: Word[]) {
    const isSet = all(
      { part: ['sets', 'blocks'] },
      about((one) => isPicked(one) || one.isEach),
    );
    const whole = subjects.find(isSet);
    const inner = subjects.find(
      all(
        { part: ['reps', 'overs', 'unders'] },
        about((one) => !one.within),
      ),
    );
    const [within, another] = whole?.subject ?? [];
    if (!whole || !inner || another || (this.isEarlier(inner, whole) && !whole.lead))
      return undefined;
    this.use(whole, inner);
    this.takeJointsBeside(whole);
    return inner.subject?.map((one) => ({ ...one, within }));
  }

  /** A subject may stand apart: "for the last one, 105%", "harder, but only the last two". */
  private takeJointsBeside(subject: Word) {
    const isAfterthought =
      subject === this.phrases.at(-1) && (subject.lead ?? is(subject, after('only')));
    const stride = isAfterthought ? -1 : Number(subject === this.phrases[0]);
    for (let offset = stride; stride && is(this.near(subject, offset), JOINT); offset += stride)
      this.use(this.near(subject, offset));
  }
}
