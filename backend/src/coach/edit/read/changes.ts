import {
  isPicked,
  plainNumber,
  type Change,
  type Field,
  type Figure,
  type Selection,
} from '../ask';
import { OLD, type Clause } from './clause';
import { Hints } from './hints';
import { isMisread, LEAST_TARGET_PCT, LEAST_TARGET_WATTS } from './misreadings';
import { after, all, figureOf, is, NUMBER, valueOf, type Word } from './word';

/** Figures below these are amounts to go up or down by. Nobody asks to ride at them. */
const LEAST_TARGET: Partial<Record<Figure['unit'], number>> = {
  percent: LEAST_TARGET_PCT,
  watts: LEAST_TARGET_WATTS,
  rpm: 40,
  number: 40,
};
const USUAL_DEGREE = 1;

const signOf = (word?: Word) => (word ? (word.sign ?? (is(word, 'add') ? 1 : -1)) : 0);

/** Whether a figure is the size of a change, as against where to end up. */
function isAmount(word: Word, field: Field, direction: Word | undefined, clause: Clause) {
  const isComparative = is(direction, { tag: ['direction', 'adjective'], isVerb: undefined });
  if (word.lead === 'by') return true;
  if (!direction || word.effort || word.series) return false;
  if (isComparative && clause.near(word, 1) === direction) return is(direction, 'direction');
  if (word.lead === 'to' || word.lead === 'at') return false;
  if (field === 'power' || field === 'cadence')
    return valueOf(word) < (LEAST_TARGET[word.unit ?? 'number'] ?? 0);
  // In "a longer warm-up of 15 min" the time is the new length.
  return (
    !isComparative ||
    is(direction, all({ said: ['more', 'less'] }, clause.before('figure'))) ||
    clause.isEarlier(word, direction)
  );
}

function changeFor(word: Word, hints: Hints, isFirst: boolean, old?: Word): Change {
  const isShare = hints.isShareOfTime(word);
  // "From 98% to 95" gives its unit once.
  const known = isShare ? 'time' : (hints.fieldOf(word) ?? (old && hints.fieldOf(old)));
  const field = known ?? hints.guessField(word);
  const direction = hints.own(field) ?? (isFirst ? hints.general : undefined);
  const sign = signOf(direction);
  if (isShare)
    return { field, how: 'times', sign, figure: plainNumber(1 + (sign * valueOf(word)) / 100) };
  const how = isAmount(word, field, direction, hints.clause) ? 'by' : 'to';
  const isLabel = is(word, hints.clause.before({ tag: 'subject', lead: undefined }));
  return { field, how, sign, figure: figureOf(word) ?? plainNumber(0), isGuess: !known, isLabel };
}

/** "Double the rests" is about time, and "double the reps" about their number. */
function takeFactors({ clause, named, subject, isOfNumber }: Hints): Change[] | undefined {
  const word = clause.take('factor', 'half');
  if (!word) return [];
  const isOfEither = subject.some(
    (one) => one.part === 'reps' && one.isPlural && !one.isEach && !isPicked(one),
  );
  const field = named ?? word.field ?? (isOfNumber ? 'count' : isOfEither ? undefined : 'time');
  return field && [{ field, how: 'times', sign: 0, figure: plainNumber(word.value ?? 0.5) }];
}

/** The directions that no figure went with. */
function takeNudges(hints: Hints, covered: Change[]): Change[] | undefined {
  const { clause, directions, general } = hints;
  const figure = plainNumber(clause.takeAll('degree').at(-1)?.value ?? USUAL_DEGREE);
  const own = directions.filter(({ field }) => field);
  // "Ease it down" says one direction twice.
  const words = own.length === 0 && covered.length === 0 && general ? [general] : own;
  const nudges: Change[] = [];
  for (const word of words) {
    const field = hints.fieldOfDirection(word);
    const same = [...covered, ...nudges].find((change) => change.field === field);
    if (!field || (same?.sign ?? 0) * signOf(word) < 0) return undefined;
    if (!same) nudges.push({ field, how: 'nudge', sign: signOf(word), figure });
  }
  const isBareRamp = covered.length + nudges.length === 0 && clause.find('ramp');
  return isBareRamp ? [{ field: 'power', how: 'nudge', sign: 1, figure }] : nudges;
}

/** Applies what is said of a change as a whole: "at most", "building", "in total". */
function qualified(change: Change, { clause, isOfRide, isOfEasyPart }: Hints): Change {
  const limit = (['atMost', 'atLeast'] as const).find((tag) => clause.take(tag));
  if (limit)
    clause.take(
      all('unwanted', clause.before('subject'), () =>
        clause.says({ said: ['above', 'over', 'than'] }),
      ),
    );
  if (limit) return { ...change, how: limit, sign: 0 };
  const [percent = 0] = change.figure.values;
  if (change.figure.unit === 'percent' && change.how === 'to' && clause.take('scale'))
    return { ...change, how: 'times', figure: plainNumber(percent / 100) };
  if (change.field === 'time' && !isOfRide && clause.take('total'))
    return { ...change, spread: 'total' };
  // "30 s more rest each time" is the same for all of them.
  if (isOfEasyPart) clause.take({ said: 'each time' });
  clause.take(all('ramp', clause.before('ramp')));
  const [spread] = (['stepwise', 'ramp', 'alternate'] as const).filter((tag) => clause.take(tag));
  return { ...change, spread };
}

/** "From 10 to 12 min", "12 min instead of 10", "12 min, not 10" and "10 min is too long". */
function takeOldValue(clause: Clause) {
  const denial = clause.take(
    all('not', clause.before('figure'), (word) => !!clause.near(word, -1)),
  );
  if (denial) {
    clause.take(all({ tag: ['comma', 'and'] }, clause.before('not')));
    return clause.take(clause.behind('not'));
  }
  const leadsToLike = (word: Word) =>
    is(clause.near(word, 1), { lead: 'to', unit: word.unit }, { lead: 'to', unit: 'number' }) ||
    (is(word, NUMBER) && is(clause.near(word, 1), { lead: 'to', tag: 'figure' })) ||
    (word.lead === 'from' && clause.says({ lead: 'to', tag: 'figure' }));
  const isBlamed = clause.before(
    all(
      { isComplaint: true },
      (word) => is(word, after('be')) || /^(is|are|feel|felt|seem)/.test(word.said),
    ),
  );
  return clause.take(all('figure', OLD), all('figure', leadsToLike), all('figure', isBlamed));
}

/** Every change of time, power, cadence and count in a clause, or nothing if one of them is unclear. */
export function takeChanges(clause: Clause, subject: Selection[]): Change[] | undefined {
  const old = takeOldValue(clause);
  const hints = new Hints(clause, subject);
  const figured = clause
    .takeAll('figure')
    .map((word, index) => changeFor(word, hints, index === 0, old));
  const factors = takeFactors(hints);
  const nudges = factors && takeNudges(hints, [...figured, ...factors]);
  const [first, ...others] = nudges ? [...figured, ...factors, ...nudges] : [];
  if (!first) return undefined;
  const changes: [Change, ...Change[]] = [
    qualified({ ...first, from: figureOf(old) }, hints),
    ...others,
  ];
  return isMisread(changes, hints) ? undefined : changes;
}
