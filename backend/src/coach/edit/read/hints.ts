import {
  firstValue,
  isEasyPart,
  isPicked,
  isWholeRide,
  type Field,
  type Figure,
  type Selection,
} from '../ask';
import { COUNTABLE, type Clause } from './clause';
import { MOST_REPS } from './modifiers';
import { after, all, is, valueOf, type Word } from './word';

const FIELDS: Partial<Record<Figure['unit'], Field>> = {
  time: 'time',
  ratio: 'time',
  percent: 'power',
  watts: 'power',
  effort: 'power',
  rpm: 'cadence',
  count: 'count',
};
/** A cut of this many percent is to a time. A power is never moved so far. */
const LEAST_SHARE_OF_TIME = 20;
const LEAST_POWER = 40;
const USUAL_REST_SECONDS = [45, 60, 90];
const MOST_ADDED = 4;

/** What a clause says about fields and directions, by which its figures are given their meaning. */
export class Hints {
  readonly directions: Word[];
  readonly fields: Word[];
  /** The direction that names no field. Of "cut it down", the last word counts. */
  readonly general?: Word;
  readonly isOfEasyPart: boolean;
  readonly isOfRide: boolean;

  constructor(
    readonly clause: Clause,
    readonly subject: Selection[],
  ) {
    // A plain adjective is a wish in "a short warm-up" and "make the rests short", and nowhere else.
    const isOrder = clause.says(after('make'), 'drop', 'keep') && subject.length > 0;
    const wishes = all(
      'adjective',
      (word) => isOrder || is(word, clause.before({ tag: ['subject', 'field'], lead: undefined })),
    );
    const minus = clause.says('put') ? ['off ', 'from ', 'out of '] : ['off '];
    const takenOff = all('subject', ({ said }) => minus.some((word) => said.includes(word)));
    const removesAmount = all('remove', clause.before('figure'));
    const takesAway = all('out', () => clause.says({ said: 'take' }));
    this.directions = clause.takeAll(
      'direction',
      'drop',
      'add',
      'off',
      wishes,
      removesAmount,
      takesAway,
    );
    this.fields = clause.takeAll('field');
    this.general =
      this.directions.findLast(({ field }) => !field) ??
      clause.phrases.find((word) => is(word, takenOff, { lead: 'off' }));
    this.isOfEasyPart = subject.length > 0 && subject.every(isEasyPart);
    this.isOfRide = subject.every(isWholeRide);
  }

  get named() {
    return this.fields[0]?.field;
  }

  /** "Reps" and "sets" are thought of by their number, where "intervals" may as well be by their length. */
  get isOfNumber() {
    return this.subject.some(
      (one) => !isPicked(one) && /\b(reps|sets|repeats|repetitions)$/.test(one.words),
    );
  }

  own(field: Field) {
    return this.directions.find((word) => word.field === field);
  }

  /** "Rests 50% longer" and "cut the warm-up by 30%" are about time. */
  isShareOfTime(word: Word) {
    const isAmount = is(
      word,
      { lead: 'by' },
      all({ lead: undefined }, this.clause.before('direction')),
    );
    if (word.unit !== 'percent' || this.own('power')) return false;
    if (this.own('time') ?? this.named === 'time')
      return isAmount || (!word.lead && !!this.own('time')?.isVerb);
    const suitsTime = this.isOfEasyPart
      ? this.general?.leans !== 'power'
      : this.isOfRide && this.general?.leans === 'time';
    return isAmount && suitsTime && !this.named && valueOf(word) >= LEAST_SHARE_OF_TIME;
  }

  /** The field of a figure, by its unit or by the words around it. */
  fieldOf(word: Word): Field | undefined {
    const { clause, fields } = this;
    const named = fields.findLast((one) => clause.isEarlier(one, word)) ?? fields[0];
    const isLarge = valueOf(word) >= MOST_REPS;
    if (word.unit !== 'number') return word.unit && FIELDS[word.unit];
    if (clause.counts(word)) return 'count';
    if (is(word, clause.behind({ unit: 'count' }))) return word.lead === 'at' ? 'power' : 'time';
    if (named) return named.field;
    if (this.isOfNumber && !isLarge && is(word, { lead: ['to', 'by'] }) && !this.own('power'))
      return 'count';
    if (this.subject.length === 0 && valueOf(word) <= MOST_ADDED && is(word, after('only')))
      return 'count';
    if (word.series === 'pair') return word.values?.some((value) => value < 70) ? 'time' : 'power';
    const isLimit = clause.says(({ said }) => said.startsWith('nothing '));
    if (isLarge && (word.lead === 'at' || isLimit || clause.says('ramp', 'alternate')))
      return 'power';
    const isOneMore =
      this.isOfRide && !word.lead && valueOf(word) <= MOST_ADDED && !is(this.general, 'off');
    return (
      this.directions.find(({ field }) => field)?.field ??
      (isOneMore && this.general ? 'count' : undefined)
    );
  }

  /** By its size alone: "rests 3", "last one 105", "make it 45". */
  guessField(word: Word): Field {
    const value = valueOf(word);
    if (word.lead === 'by' && !this.isOfEasyPart && this.general?.leans) return this.general.leans;
    if (word.series === 'list') return value > 60 ? 'power' : 'time';
    if (this.isOfRide && this.general?.leans === 'power' && value > 60) return 'power';
    if (this.isOfRide) return value <= 60 || (value % 15 === 0 && value <= 180) ? 'time' : 'power';
    const isOfPower = this.subject.some(({ like }) =>
      like?.some((one) => one.unit !== 'time' && firstValue(one) > 45),
    );
    if (isOfPower && word.lead === 'to' && value >= LEAST_POWER && this.general?.leans === 'power')
      return 'power';
    const isRestTime = this.subject[0]?.part === 'rests' && USUAL_REST_SECONDS.includes(value);
    return isRestTime || value < (this.isOfEasyPart ? LEAST_POWER : 61) ? 'time' : 'power';
  }

  /** The field that "more", "lower" or "bigger" is about, where the subject makes it plain. */
  fieldOfDirection(word: Word): Field | undefined {
    const isQuantity = !word.leans && !word.isVerb;
    const isPlural = (one: Selection) => one.isPlural && one.part !== 'them' && !isPicked(one);
    const isSteady = this.subject.some(({ part, level }) => part === 'steady' || level);
    if (word.field)
      return word.field === 'power' && this.named === 'cadence' ? undefined : word.field;
    if (this.named) return this.named;
    // "More breaks" may be longer ones or more of them.
    if (isQuantity && this.isOfEasyPart && this.subject.some(isPlural)) return undefined;
    if (isQuantity && this.clause.says(COUNTABLE) && this.subject.every(isPlural)) return 'count';
    if (word.leans) return is(word, 'drop') && this.isOfEasyPart ? 'time' : word.leans;
    if (this.isOfEasyPart || isSteady) return 'time';
    // "Give me more".
    const isAlone = this.clause.phrases.length === 1 && is(word, after('make'));
    return (word.isComplaint ?? isAlone) && this.isOfRide ? 'power' : undefined;
  }
}
