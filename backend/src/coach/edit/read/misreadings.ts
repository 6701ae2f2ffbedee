import { firstValue, isEasyPart, type Change } from '../ask';
import { about, COUNTABLE, PERIOD } from './clause';
import type { Hints } from './hints';
import { after, all, is, not, NUMBER, valueOf } from './word';

type Misreading = (changes: [Change, ...Change[]], hints: Hints) => boolean;

/** Nobody rides at less, or moves a power by more. */
export const LEAST_TARGET_PCT = 40;
export const LEAST_TARGET_WATTS = 80;
const MOST_LONE_PCT = 25;
const HARDEST_EASY_PCT = 90;

const isTarget = ({ how, field }: Change) => how === 'to' && field !== 'cadence';
const setsPower = (change: Change) => isTarget(change) && change.field === 'power';
const isPercent = ({ figure }: Change) => figure.unit === 'percent';

/**
 * Ways in which a clause's words can all be taken and yet not mean those changes. Such a clause is
 * read some other way, or declined.
 */
const MISREADINGS: Misreading[] = [
  // "10 min, 12 min": one field twice.
  (changes) => new Set(changes.map(({ field }) => field)).size < changes.length,
  // "12 min at 95% max": a limit that may be on either figure.
  (changes, { clause }) => changes.length > 1 && clause.says('atMost', 'atLeast'),
  // "Stand up every 10 min": how often, and not how long.
  (_, { clause }) => clause.says(PERIOD),
  // "2 min efforts up to 116%": the time says which, and not by how much.
  (changes) =>
    changes.length > 1 &&
    changes.some(({ isLabel, how, field }) => isLabel && how === 'by' && field === 'time'),
  // "Cadence 5 min longer": a field that nothing changes.
  (changes, { fields }) =>
    fields.some((word) => !changes.some(({ field }) => field === word.field)),
  // "By 5%", "5%", "2 min from the rests": an amount with no direction.
  (changes) => changes.some(({ how, sign }) => how === 'by' && sign === 0),
  ([first], { clause }) =>
    setsPower(first) &&
    clause.says(all({ unit: 'percent', lead: undefined }, (word) => valueOf(word) < MOST_LONE_PCT)),
  ([{ field, sign }], { clause }) =>
    field === 'time' && sign === 0 && clause.says({ tag: 'subject', lead: ['from', 'off', 'to'] }),
  // "95% too hard": a target that stands where an amount would.
  (changes) =>
    changes.some(
      (one) =>
        one.how === 'by' &&
        one.field === 'power' &&
        one.figure.unit !== 'watts' &&
        firstValue(one.figure) >= LEAST_TARGET_PCT,
    ),
  // "Add 120%", "10 min more at 90%": new riding, and no change to what is there.
  ([first, ...others], { general }) =>
    is(general, 'add', 'remove', 'off', { said: ['more', 'less'] }) &&
    (isTarget(first) || (first.field === 'time' && others.some(setsPower))),
  // "Add some cadence drills": new riding too, and no cadence to hold throughout.
  (_, { clause }) => clause.says(({ said }) => said.includes('drill')),
  // "30 min longer with tempo", "easier by making the rests longer": a means, and not a second change.
  ([first, ...others], { clause, isOfRide }) =>
    isOfRide &&
    first.field === 'time' &&
    others.some(setsPower) &&
    clause.says({ tag: 'figure', lead: 'with' }),
  (_, { clause }) => clause.says({ tag: 'subject', lead: 'by' }),
  // "Make two of them harder": some of the intervals, and not how many there are to be.
  ([first, ...others], { clause }) => {
    const isOfSome = all(clause.counts, after('make'), () => !clause.says({ lead: 'of' }));
    const isPartial = clause.says(all(COUNTABLE, { lead: 'of' }), isOfSome);
    return (
      first.field === 'count' &&
      isTarget(first) &&
      others.some(({ how }) => how !== 'to' || isPartial)
    );
  },
  // "Make an interval longer", "shorten one rest": which one is not said.
  ([first], { clause }) =>
    first.field !== 'count' &&
    !clause.says(all('add', clause.before(all({ part: 'steps', lead: undefined }, after('a'))))) &&
    clause.says(
      all(COUNTABLE, after('a')),
      all(NUMBER, clause.before({ part: 'rests', lead: 'of' })),
      all({ said: 'one' }, clause.before({ tag: 'subject', lead: undefined })),
    ),
  // "30 minutes of endurance": a part, or new riding, and not the efforts.
  (_, { clause, subject }) => subject.length === 0 && clause.says({ unit: 'effort', lead: 'of' }),
  // "3 times longer", "the two", "make tempo easier": a figure that is no new value.
  (_, { clause, directions }) =>
    clause.says(
      all({ unit: 'count' }, clause.before({ field: ['time', 'power'] })),
      all({ tag: 'figure', lead: undefined }, after('the'), (word) => !clause.near(word, 1)?.lead),
      all({ unit: 'effort', lead: [undefined, 'of'] }, () => directions.length > 0),
    ),
  // "120% 2 min rests": a power too hard for the part that it stands beside.
  (changes, { subject }) =>
    subject.some(isEasyPart) &&
    changes.length > 1 &&
    changes.some(
      (one) => setsPower(one) && isPercent(one) && firstValue(one.figure) > HARDEST_EASY_PCT,
    ),
  // "Drop the last rep and cool down 15 min": two asks, and not a list.
  (
    changes,
    {
      clause: {
        phrases: [opener],
      },
      subject,
      isOfEasyPart,
    },
  ) => {
    const isMixed = subject.some(isEasyPart) && !isOfEasyPart;
    const isOfFirst = opener?.isVerb
      ? isMixed && is(opener, 'drop')
      : is(opener, all('direction', not({ said: 'lower' })));
    return (
      subject.length > 1 && isOfFirst && changes.some(({ how }) => how === 'to' || how === 'by')
    );
  },
  // "Up 2% each interval": once for all, or more and more.
  (changes, { clause }) =>
    is(
      clause.phrases.at(-1),
      all(
        { part: 'reps', lead: undefined },
        about(({ isEach }) => isEach),
      ),
    ) && changes.some(({ field, how, spread }) => field === 'power' && how === 'by' && !spread),
];

export const isMisread: Misreading = (changes, hints) =>
  MISREADINGS.some((test) => test(changes, hints));
