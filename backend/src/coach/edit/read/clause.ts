import { isPicked, isWholeRide, type Action, type Figure, type Selection } from '../ask';
import { comesAfter, is, isFigure, isJoint, type Tag, type Word } from './word';

/** Makes sense of a clause as one kind of ask, or returns nothing. */
export type Reader = (clause: Clause) => (Action & { subject: Selection[] }) | undefined;

/** The "efforts" of "4 min efforts", or "sprints" with no "the": a kind of riding, not some intervals. */
export function isKindName(word: Word) {
  const [selection, ...others] = word.subject ?? [];
  if (!selection || others.length > 0 || comesAfter(word, 'the') || / the /.test(word.text))
    return false;
  const isRiding =
    selection.part === 'reps' || selection.part === 'blocks' || selection.part === 'steady';
  return isRiding && !isPicked(selection) && !selection.isEach && !selection.within;
}

/** The phrases of one clause. A reader takes those that it understands, and must take them all. */
export class Clause {
  left: Word[];

  constructor(readonly phrases: readonly Word[]) {
    this.left = [...phrases];
  }

  find(fits: (word: Word) => boolean) {
    return this.left.find(fits);
  }

  has(...tags: Tag[]) {
    return this.left.some((word) => is(word, ...tags));
  }

  takeIf(fits: (word: Word) => boolean) {
    const found = this.find(fits);
    this.left = this.left.filter((word) => word !== found);
    return found;
  }

  take(...tags: Tag[]) {
    return this.takeIf((word) => is(word, ...tags));
  }

  takeAll(...tags: Tag[]) {
    const found = this.left.filter((word) => is(word, ...tags));
    this.left = this.left.filter((word) => !found.includes(word));
    return found;
  }

  takeFigure(...units: Figure['unit'][]) {
    return this.takeIf((word) => isFigure(word, ...units) && !isOldValue(word))?.figure;
  }

  use(...words: (Word | undefined)[]) {
    this.left = this.left.filter((word) => !words.includes(word));
  }

  near(word: Word, offset: number) {
    return this.phrases[this.phrases.indexOf(word) + offset];
  }

  isBefore(a: Word, b: Word) {
    return this.phrases.indexOf(a) < this.phrases.indexOf(b);
  }

  /** Which intervals the clause is about. "It" gives way to a name: "make it three reps". */
  takeSubject(): Selection[] {
    const subjects = this.left.filter((word) => is(word, 'subject') && !isOldValue(word));
    const [first, second] = subjects;
    const isDummy = (word?: Word) => !!word?.subject?.every(isWholeRide);
    // In "make them 4 min efforts" the last word only says what they are.
    const isRestated =
      !!second &&
      isKindName(second) &&
      !second.subject?.[0]?.level &&
      isFigure(this.near(second, -1), 'time') &&
      !(isDummy(first) && second.subject?.[0]?.isPlural);
    const isEachOfThem = second?.subject?.[0]?.part === 'them' && !isPicked(second.subject[0]);
    const chosen = isRestated ? first : (subjects.find((word) => !isDummy(word)) ?? first);
    if (!chosen) return [];
    this.use(chosen, ...subjects.filter(isDummy), isRestated || isEachOfThem ? second : undefined);
    this.takeJointsAround(chosen);
    return chosen.subject ?? [];
  }

  /** A subject may stand apart: "for the last one, 105%", "harder, but only the last two". */
  private takeJointsAround(subject: Word) {
    const index = this.phrases.indexOf(subject);
    const isAfterthought =
      index === this.phrases.length - 1 && (!!subject.lead || comesAfter(subject, 'only'));
    const stride = index === 0 ? 1 : isAfterthought ? -1 : 0;
    for (let offset = stride; stride && isJoint(this.near(subject, offset)); offset += stride)
      this.use(this.near(subject, offset));
  }
}

/** "Instead of 10 min" only repeats what is there now. */
export const isOldValue = (word: Word) => word.lead === 'old';
