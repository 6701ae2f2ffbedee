import { isEasyPart, isPicked, isSide, type Change, type Selection } from '../ask';
import { KIND, type Reader } from './clause';
import { POWER, takePlace, takeRest } from './riding';
import { MOST_REPS } from './modifiers';
import {
  after,
  all,
  figureOf,
  is,
  not,
  NUMBER,
  namingFigureOf,
  placeOf,
  quote,
  TIME,
  valueOf,
} from './word';

const ONE_FEWER: Change = {
  field: 'count',
  how: 'by',
  sign: -1,
  figure: { unit: 'count', values: [1] },
};

const isAllEfforts = (one: Selection) => one.part === 'reps' && !one.level && !isPicked(one);

/** "Drop the last one", "no cool-down", "leave the sprints out", "lose a rep". */
export const remove: Reader = (clause) => {
  const particle = clause.take('out', 'off') ?? clause.find({ tag: 'subject', lead: 'off' });
  const verb =
    clause.take('remove', 'drop', 'unwanted') ?? (particle && clause.take('keep', 'put'));
  const isIndefinite = clause.says(all('subject', after('a')));
  const subject = clause.takeSubject();
  const [first, ...others] = subject;
  if (!verb || !first) return undefined;
  clause.take('ownRest');
  const at = placeOf(clause.take({ relation: ['start', 'end'], anchor: undefined }));
  if (isIndefinite && !isEasyPart(first)) {
    const isOne = !first.isPlural && others.length === 0 && at?.relation !== 'start';
    return isOne ? { action: 'adjust', subject, changes: [ONE_FEWER] } : undefined;
  }
  // To "drop the intervals" may be to lower them.
  if (is(verb, 'drop') && subject.every(isAllEfforts) && !particle) return undefined;
  return {
    action: 'remove',
    subject: at ? [...subject.slice(0, -1), { ...(others.at(-1) ?? first), at }] : subject,
  };
};

/** "Get rid of the final six minutes", where the ride ends in a step of that length. */
export const removeEdge: Reader = (clause) => {
  const [verb, word] = [clause.take('remove', 'drop'), clause.take('slice')];
  if (!verb || !word?.slice?.seconds) return undefined;
  const { side, seconds } = word.slice;
  const within: Selection = {
    part: 'everything',
    places: [side === 'start' ? 1 : -1],
    words: word.said,
  };
  const like = [{ unit: 'time' as const, values: [seconds] }];
  return { action: 'remove', subject: [{ part: 'everything', like, within, words: word.said }] };
};

/** "Stop after the third" and "stop at 100%" go from there to the cool-down. */
export const stopAt: Reader = (clause) => {
  const verb = clause.take('stopAt');
  const power = figureOf(clause.take({ unit: ['percent', 'watts'] }));
  const words = quote(clause.phrases);
  const named = clause.take({ relation: 'after' })?.anchor ?? clause.takeSubject()[0];
  const anchor = power ? { part: 'steps' as const, like: [power], words } : named;
  // After "stop at the third", this only says so again.
  if (!anchor && verb?.said.includes('straight')) return { action: 'remark', subject: [] };
  if (!verb || !anchor || !isPicked(anchor)) return undefined;
  return { action: 'stop', subject: [anchor] };
};

/** "Keep only the first two", "just do the sprints". */
export const keepOnly: Reader = (clause) => {
  const isAsked =
    clause.says(after('only')) &&
    (clause.take('keep') ?? clause.says(after('make'), { part: 'sets' }));
  const except = clause.takeSubject();
  const [kept] = except;
  if (!isAsked || !kept || !except.every((one) => isPicked(one) || one.level)) return undefined;
  return {
    action: 'remove',
    subject: [{ part: kept.part, isEach: true, words: kept.words, except }],
  };
};

/** "Move the sprints to the start", "put the last one first", "start with the sprints". */
export const move: Reader = (clause) => {
  clause.takeAll('move', 'put', 'have');
  const isVerb = is(clause.phrases[0], { tag: 'place', lead: undefined });
  const place = takePlace(clause);
  const subject = clause.takeSubject();
  const isPlain = subject.length === 1 && (!isVerb || clause.says({ lead: 'with' }));
  const dangles = !place?.anchor && (place?.relation === 'before' || place?.relation === 'after');
  // "Cool down after the last sprint".
  if (
    isPlain &&
    subject[0]?.part === 'cooldown' &&
    place?.relation === 'after' &&
    place.anchor &&
    !clause.says('move', 'put')
  )
    return { action: 'stop', subject: [place.anchor] };
  return place && isPlain && !dangles ? { action: 'move', place, subject } : undefined;
};

/** "Move 5 min from the cool-down to the warm-up". */
export const transfer: Reader = (clause) => {
  clause.take('move');
  const time = figureOf(clause.take(TIME));
  const from = clause.take({ tag: 'subject', lead: 'from' })?.subject;
  const subject = clause.take({ tag: 'subject', lead: ['to', 'for'] })?.subject;
  return time && from && subject && { action: 'transfer', time, from, subject };
};

/** "Start each set on the over", "overs first". */
export const lead: Reader = (clause) => {
  clause.takeAll('move', 'put');
  const place = takePlace(clause);
  const subject = clause.takeSubject();
  const isOfAll = place?.relation === 'start' && !(place.anchor && isPicked(place.anchor));
  return isOfAll && subject.length === 1 && subject.every((one) => isSide(one) && !isPicked(one))
    ? { action: 'lead', subject }
    : undefined;
};

/** "Swap the first and last", "switch the sprints with the tempo block". */
export const swap: Reader = (clause) => {
  if (!clause.take('swap', 'reverse')) return undefined;
  clause.take('order');
  const subject = clause.takeSubject();
  const other = clause.take(all({ tag: 'subject', lead: ['with', 'for'] }, not(KIND)))?.subject;
  const apart = (one: Selection) =>
    one.places?.map((place) => ({ ...one, places: [place] })) ?? one;
  const both = other
    ? [...subject, ...other]
    : subject.length === 1
      ? subject.flatMap(apart)
      : subject;
  return both.length === 2 ? { action: 'swap', subject: both } : undefined;
};

export const reverse: Reader = (clause) => {
  const verb = clause.take('reverse') ?? (clause.says('order') && clause.take('swap'));
  clause.takeAll('order', 'put', 'in');
  return verb ? { action: 'reverse', subject: clause.takeSubject() } : undefined;
};

/** "Do the whole set twice", "repeat the last interval". */
export const repeat: Reader = (clause) => {
  const [verb] = clause.takeAll('repeat');
  const times = clause.take({ unit: 'count' });
  const rest = takeRest(clause);
  clause.take('in', 'change', { lead: 'in', tag: 'subject', part: 'ride' });
  const place = placeOf(clause.take({ relation: ['before', 'after', 'start', 'end'] }));
  const subject = clause.takeSubject();
  clause.take('total');
  const isBlock = (one: Selection) => isPicked(one) || (!one.isPlural && one.part !== 'reps');
  const isAsked = verb ?? (times && subject.length > 0 && subject.every(isBlock));
  return isAsked
    ? { action: 'repeat', times: valueOf(times) || 2, rest, place, subject }
    : undefined;
};

/** "Split each one into 2 x 5 min with a minute between". */
export const split: Reader = (clause) => {
  const isCut = all('drop', () => clause.says(({ said }) => said.startsWith('into')));
  if (!clause.take('split', isCut)) return undefined;
  clause.takeAll({ said: ['up', 'down', 'in half', 'equal'] });
  const rest = clause.take(all(TIME, { lead: 'with' }));
  const restPower = rest && clause.take(all(POWER, (word) => clause.isEarlier(rest, word)));
  const power = clause.take(all(POWER, { series: 'list' }));
  if (rest)
    clause.takeAll({ effort: 'easy' }, { part: 'rests' }, 'off', {
      relation: ['between', 'middle'],
    });
  const count = clause.take({ unit: ['count', 'number'] });
  // "2 sets of 3" groups the efforts, and does not cut each in two.
  if (clause.says(all({ part: 'sets' }, clause.before(NUMBER)))) return undefined;
  const time = count ? clause.take(TIME, NUMBER) : clause.take(all(TIME, { lead: 'to' }));
  if (power) clause.take('comma');
  const size = count ?? time;
  if (size)
    clause.take(
      all(
        (word) => clause.isEarlier(size, word),
        (word) => is(word, KIND, { part: 'steps' }),
      ),
    );
  const pieces = valueOf(count) || 2;
  if (!Number.isInteger(pieces) || pieces < 2 || pieces > MOST_REPS) return undefined;
  return {
    action: 'split',
    pieces: time && !count ? undefined : pieces,
    time: namingFigureOf(time),
    power: figureOf(power),
    restTime: figureOf(rest),
    restPower: figureOf(restPower),
    subject: clause.takeSubject(),
  };
};

/** "Merge them into one 30 minute block", "make it one long effort". */
export const merge: Reader = (clause) => {
  const one = clause.take(all(NUMBER, (word) => valueOf(word) === 1));
  const verbs = clause.takeAll(
    'merge',
    all({ said: ['long', 'continuous', 'solid', 'big'] }, () => !!one),
  );
  clause.takeAll('change', 'put');
  if (verbs.length > 0 && clause.take(all('unwanted', clause.before({ part: 'rests' }))))
    clause.takeAll('with', { part: 'rests' });
  const time = figureOf(clause.take(TIME));
  if (one) clause.take(all(KIND, (word) => clause.isEarlier(one, word)));
  return verbs.length > 0 ? { action: 'merge', time, subject: clause.takeSubject() } : undefined;
};
