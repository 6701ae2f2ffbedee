import {
  effortFigure,
  firstValue,
  isEasyPart,
  isEnd,
  isPicked,
  isWholeRide,
  plainNumber,
  type Change,
  type Place,
  type Riding,
} from '../ask';
import { takeChanges } from './changes';
import { about, KIND, OLD, PERIOD, type Clause, type Reader } from './clause';
import { POWER, takePlace, takeRiding } from './riding';
import { after, all, figureOf, is, not, placeOf, TIME, valueOf } from './word';

const HARD_START_SEC = 30;

/** Of "start with tempo after the warm-up", the place with an anchor is the exact one. */
function takeExactPlace(clause: Clause, { power, style }: Riding): Place | undefined {
  // "Add openers to the warm-up" puts them at its inner end.
  const [end] =
    clause.take(all({ lead: 'to' }, about(isEnd), () => !!(power ?? style)))?.subject ?? [];
  if (end) return { relation: end.part === 'warmup' ? 'after' : 'before', anchor: end };
  const exact = placeOf(clause.take(({ anchor }) => !!anchor));
  const loose = clause.find(({ anchor }) => !!anchor) ? undefined : takePlace(clause);
  return exact ?? loose;
}

/** "Add 3 x 1 min at 120% after the warm-up", "finish with 10 min easy", "a few sprints". */
export const add: Reader = (clause) => {
  const breaksUp = clause.says({ lead: 'with' }) ? clause.takeAll('split', { said: 'up' }) : [];
  const verbs = [...breaksUp, ...clause.takeAll('add', { said: 'more' })];
  clause.takeAll(
    'put',
    'have',
    'with',
    'in',
    'on',
    all(about(isWholeRide), () => verbs.length > 0),
  );
  const riding = takeRiding(clause);
  if (!riding) return undefined;
  const place = takeExactPlace(clause, riding);
  clause.take(
    all(
      'comma',
      clause.behind((word) => word === clause.phrases[0] && is(word, 'place')),
    ),
  );
  // "Top it up to 55 min" gives no length to add.
  if (clause.says(all(TIME, { lead: 'to' }))) return undefined;
  // "Add 5%" brings no riding.
  const isDescribed = !!(riding.style ?? riding.power?.effort ?? (riding.power && riding.time));
  // "Add 5 min at the end" is more riding, where "5 min to the end of the cool-down" is more of that.
  const isPlaced =
    !!place &&
    (riding.isRep || !place.anchor || place.relation === 'before' || place.relation === 'after');
  const isNew =
    isDescribed || isPlaced || (riding.isRep && !!(riding.time ?? riding.power ?? riding.rpm));
  const isWanted = clause.phrases.length === 1 && !!riding.isPlural && clause.says(after('a'));
  // "5 min more at 90%" brings new riding, but "more tempo" does not say how much.
  const isBrought = verbs.some((verb) => verb.said !== 'more' || !!(riding.time ?? riding.count));
  // "Sprints before the cool-down" names a part that is there.
  const namesPart = is(clause.phrases[0], all('subject', not(after('a'))));
  const isPut = isDescribed && !!place && place.relation !== 'between' && !namesPart;
  const isAsked = isBrought || isWanted || isPut || (clause.says('put') && clause.says('in'));
  // With no verb, "3 min easy after the tempo" is how long the rest there is to be.
  const isRest = riding.power?.effort === 'easy' && !riding.isRep && place?.relation === 'after';
  if (
    isRest &&
    isPut &&
    riding.time &&
    place.anchor &&
    !isEnd(place.anchor) &&
    !isBrought &&
    !clause.says('put')
  )
    return {
      action: 'adjust',
      subject: [{ part: 'rests', at: place, words: riding.words }],
      changes: [{ field: 'time', how: 'to', sign: 0, figure: riding.time }],
    };
  return isNew && isAsked ? { action: 'add', riding, place, subject: [] } : undefined;
};

/** "Add a warm-up", "put a 5 min break in the middle". */
export const addEasyPart: Reader = (clause) => {
  const isWanted = clause.takeAll('add', 'put').length > 0 || clause.says(after('a'));
  const subject = clause.takeSubject();
  const [part] = subject;
  if (!part || !isWanted || !subject.every(isEasyPart)) return undefined;
  const time = figureOf(clause.take(TIME));
  if (part.part === 'rests' && clause.take({ relation: 'middle' }))
    return {
      action: 'split',
      pieces: 2,
      restTime: time,
      subject: [{ part: 'main', words: part.words }],
    };
  const power = figureOf(clause.find(POWER));
  const beside =
    part.part === 'rests' && time && power && (part.at ?? placeOf(clause.take('place')));
  if (beside) {
    clause.take(POWER);
    const riding = { time, power, isRest: true, words: part.words };
    return { action: 'add', riding, place: beside, subject: [] };
  }
  const place = clause.take({
    relation: part.part === 'warmup' ? 'start' : 'end',
    anchor: undefined,
  });
  if (time && !place) return undefined;
  const how = clause.says(after('a')) ? 'to' : 'by';
  return {
    action: 'adjust',
    subject,
    changes: time ? [{ field: 'time', how, sign: 1, figure: time }] : [],
  };
};

/** "Add a rep", "another set", "a fourth interval". */
export const addOne: Reader = (clause) => {
  clause.takeAll('add', 'have');
  const isIndefinite =
    clause.says(
      after('a'),
      all({ said: 'another' }, not(clause.before({ unit: ['percent', 'watts', 'rpm'] }))),
    ) && !clause.says({ lead: 'to', tag: 'subject' });
  clause.takeAll('put', 'same', 'in', 'on', { relation: 'end', anchor: undefined });
  const [one, second] = clause.takeSubject();
  // "A fourth block" needs no verb.
  const isAsked =
    clause.says('add') || (clause.says(all('subject', after('a'))) && (one?.places?.[0] ?? 0) > 1);
  if (!one || second || !isAsked || !isIndefinite || isEasyPart(one)) return undefined;
  const { places: [place = -1, ...more] = [], ...kind } = one;
  if (more.length > 0 || one.isPlural || one.isEach || one.trait || isWholeRide(one))
    return undefined;
  const from = place > 0 ? plainNumber(place - 1) : undefined;
  const others = clause.left.length > 0 ? takeChanges(clause, [kind]) : [];
  const count: Change = { field: 'count', how: 'by', sign: 1, figure: plainNumber(1), from };
  return others && { action: 'adjust', subject: [kind], changes: [count, ...others] };
};

/** "A 15 s surge every 2 min", "finish each interval with a sprint", "add a sprint to each". */
export const surge: Reader = (clause) => {
  clause.takeAll('add', 'put', 'in');
  const every = clause.take(PERIOD);
  const verb = every
    ? undefined
    : clause.take(all({ relation: ['start', 'end'], lead: undefined }, ({ anchor }) => !!anchor));
  const riding = takeRiding(clause);
  if (!riding || riding.count || riding.style || riding.restTime) return undefined;
  const { power, rpm, time } = riding;
  const isOnEach = all(
    { lead: ['to', 'in', 'on'] },
    about((one) => !isEasyPart(one) && (one.isEach || isPicked(one))),
  );
  const isAsked = every ?? verb ?? (power?.effort === 'sprint' && clause.find(isOnEach));
  if (!isAsked || !(power ?? rpm)) return undefined;

  const changes: Change[] = [];
  const figure = power?.effort === 'hard' ? effortFigure('allOut') : power;
  if (figure) changes.push({ field: 'power', how: 'to', sign: 0, figure });
  if (rpm) changes.push({ field: 'cadence', how: 'to', sign: 0, figure: plainNumber(rpm) });
  const side = verb?.relation === 'start' ? 'start' : 'end';
  const seconds = time ? firstValue(time) : side === 'start' ? HARD_START_SEC : undefined;
  const subject = verb?.anchor ? [verb.anchor] : clause.takeSubject();
  return {
    action: 'overlay',
    subject,
    changes,
    slice: { side, seconds, everySec: every && valueOf(every) },
  };
};

/** "4x8 at 102%", "make them over-unders", "replace the sprints with 10 min tempo". */
export const replace: Reader = (clause) => {
  const verb = clause.take('replace', 'swap');
  clause.takeAll(
    'change',
    'have',
    all('out', () => !!verb),
  );
  const opener = clause.left[0];
  const old = clause.take(all(OLD, 'subject'));
  const named =
    old ?? clause.take(all('subject', not(KIND, { part: 'rests' }), (word) => word === opener));
  // "4x8 instead of 3x10".
  const isChanged = all(after('the'), () => clause.says({ unit: 'count', lead: 'to' }));
  const oldCount = clause.take(
    all({ unit: 'count' }, (word) => is(word, OLD, { lead: 'from' }, isChanged)),
  );
  clause.take(
    all(
      { unit: ['number', 'time'] },
      clause.behind((word) => word === oldCount),
    ),
  );
  const riding = takeRiding(clause);
  if (!riding) return undefined;
  const isSpelledOut = riding.sets ?? riding.style ?? (riding.count && riding.time);
  const isOtherKind = riding.isPlural && riding.power && !riding.count;
  const isAsked = isSpelledOut ?? (named && (verb ?? old ?? isOtherKind));
  return isAsked && !is(opener, 'direction')
    ? { action: 'replace', riding, subject: named?.subject ?? [] }
    : undefined;
};
