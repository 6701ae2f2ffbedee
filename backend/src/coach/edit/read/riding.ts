import {
  firstValue,
  isEasyPart,
  isPicked,
  isWholeRide,
  type Change,
  type Figure,
  type Place,
  type Riding,
  type Selection,
} from '../ask';
import { countsSomething } from './changes';
import { isKindName, isOldValue, type Clause, type Reader } from './clause';
import { comesAfter, is, isFigure, isJoint, quote, type Word } from './word';

const SPRINT: Figure = { unit: 'effort', values: [], effort: 'sprint' };
const HARD_START_SEC = 30;

const isRestName = (word?: Word) =>
  word?.subject?.[0]?.part === 'rests' && !comesAfter(word, 'the');
const isRestWord = (word?: Word) =>
  isRestName(word) || is(word, 'off') || word?.place?.relation === 'between';
const isPower = (word?: Word) =>
  isFigure(word, 'percent', 'watts', 'effort') || (isFigure(word, 'number') && word?.lead === 'at');

/** ", 2 min rest", "with 2 min easy between", "with 3 min recoveries at 50%". */
function takeRest(clause: Clause): Pick<Riding, 'restTime' | 'restPower'> {
  const word = clause.find((one) => {
    const next = clause.near(one, 1);
    const hasLink =
      one.lead === 'with' ||
      isJoint(clause.near(one, -1)) ||
      is(clause.near(one, -1), 'figure', 'subject');
    return (
      isFigure(one, 'time', 'number') &&
      one.lead !== 'at' &&
      hasLink &&
      (isRestWord(next) || (isPower(next) && isRestWord(clause.near(one, 2))))
    );
  });
  if (!word) return {};
  const joint = clause.near(word, -1);
  clause.use(word, is(joint, 'comma', 'and') ? joint : undefined);
  let restPower: Figure | undefined;
  for (
    let offset = 1, next = clause.near(word, 1);
    isRestWord(next) || (isPower(next) && !restPower);
    next = clause.near(word, ++offset)
  ) {
    restPower ??= next?.figure;
    clause.use(next);
  }
  return { restTime: word.figure, restPower };
}

/** "3 sets of 6": the number of sets, where a count of reps follows. */
function takeSets(clause: Clause) {
  const word = clause.find(
    (one) => isFigure(one, 'number') && clause.near(one, 1)?.subject?.[0]?.part === 'sets',
  );
  const reps = word && clause.near(word, 2);
  if (!word?.figure || reps?.lead !== 'of' || !isFigure(reps, 'number', 'count')) return undefined;
  clause.use(word, clause.near(word, 1), reps);
  return { sets: firstValue(word.figure), count: reps.figure && firstValue(reps.figure) };
}

/** Takes a description of new riding, from the phrase at `start` on. */
function takeRiding(clause: Clause, start = 0): Riding | undefined {
  const isOwn = (word: Word) => clause.phrases.indexOf(word) >= start && !isOldValue(word);
  const take = (fits: (word: Word) => boolean) =>
    clause.takeIf((word) => isOwn(word) && fits(word));
  const before = clause.left;
  const nested = takeSets(clause);
  const counted = nested
    ? undefined
    : take(
        (word) =>
          isFigure(word, 'count') ||
          countsSomething(word, clause) ||
          (isFigure(word, 'number') &&
            !word.lead &&
            (is(clause.near(word, 1), 'style') ||
              (isFigure(clause.near(word, 1), 'time', 'effort') &&
                !clause.near(word, 1)?.lead &&
                firstValue(word.figure ?? SPRINT) <= 4))),
      );
  const rest = takeRest(clause);
  const time = take(
    (word) =>
      isFigure(word, 'time') ||
      (isFigure(word, 'number') && !isPower(word) && (!!counted || !!word.figure?.series)),
  );
  const [name] =
    take((word) => isKindName(word) || (!!counted && word.subject?.[0]?.part === 'sets'))
      ?.subject ?? [];
  const exact = take((word) => isPower(word) && !isFigure(word, 'effort'));
  const described = take((word) => isFigure(word, 'effort'));
  if (described?.figure?.effort === 'easy' || described?.figure?.effort === 'hard')
    take((word) => isFigure(word, 'effort'));
  const isSteady = !!take((word) => is(word, 'flat')) || name?.part === 'steady';
  const level = name?.level ?? (isSteady ? 'endurance' : undefined);
  const rpm = take((word) => isFigure(word, 'rpm'))?.figure;
  const riding: Riding = {
    count: counted?.figure && firstValue(counted.figure),
    ...nested,
    ...rest,
    time: time?.figure,
    power:
      exact?.figure ??
      described?.figure ??
      (level && { unit: 'effort', values: [], effort: level }),
    rpm: rpm && firstValue(rpm),
    style: take((word) => is(word, 'style'))?.style,
    isPlural: name?.isPlural,
    words: quote(before.filter((word) => !clause.left.includes(word))),
  };
  if (riding.power?.effort === 'sprint') take((word) => word.trait === 'shorter' && !word.field);
  if (riding.time && riding.count) take((word) => word.subject?.[0]?.part === 'them' && !word.lead);
  return name || riding.words ? riding : undefined;
}

/** "First" and "last" say where, after something that is moved or added. */
export function takePlace(clause: Clause): Place | undefined {
  const place = clause.take('place')?.place;
  if (place) return place;
  const isBareOrdinal = (word: Word) =>
    /^(to )?(be )?(first|last)$/.test(word.text.trim()) && word === clause.phrases.at(-1);
  const ordinal = clause.takeIf(isBareOrdinal)?.subject?.[0]?.places?.[0];
  return ordinal === undefined ? undefined : { relation: ordinal > 0 ? 'start' : 'end' };
}

/** "Add 3 x 1 min at 120% after the warm-up", "finish with 10 min easy", "a few sprints". */
export const add: Reader = (clause) => {
  const isBrought = clause.takeAll('add').length > 0;
  clause.takeAll('put');
  clause.takeIf(
    (word) => !!word.subject?.every(isWholeRide) && (isBrought || clause.has('split', 'with')),
  );
  const isBrokenUp = clause.phrases.some(({ lead }) => lead === 'with') && !!clause.take('split');
  clause.takeIf((word) => word.text.trim() === 'up');
  const isMore = !!clause.takeIf(
    (word) => word.text.trim().endsWith('more') && (isBrought || clause.has('place')),
  );
  const riding = takeRiding(clause);
  const places = [takePlace(clause), takePlace(clause)];
  clause.take('with', 'in', 'on');
  const end = clause.takeIf(
    (word) =>
      word.lead === 'to' &&
      !!word.subject?.every(({ part }) => part === 'warmup' || part === 'cooldown') &&
      !!(riding?.power ?? riding?.style),
  );
  // Of "start with tempo after the warm-up", the place with an anchor is the exact one.
  const place = end
    ? {
        relation: end.subject?.[0]?.part === 'warmup' ? ('after' as const) : ('before' as const),
        anchor: end.subject?.[0],
      }
    : (places.find((one) => one?.anchor) ?? places[0]);
  if (
    !riding ||
    (places[0]?.anchor && places[1]?.anchor) ||
    (places[1] && !place?.anchor && places[1].relation !== 'after')
  )
    return undefined;
  const isNew =
    !!(riding.power ?? riding.style ?? riding.rpm ?? place) ||
    (!!riding.time && (!!riding.count || /interval|effort|rep|block/.test(riding.words)));
  const isWanted =
    clause.phrases.length === 1 && !!riding.isPlural && comesAfter(clause.phrases[0], 'a');
  const isAsked =
    isBrought ||
    isBrokenUp ||
    isWanted ||
    (!!place && place.relation !== 'between' && (isMore || !!(riding.power ?? riding.style)));
  return isNew && isAsked ? { action: 'add', riding, place, subject: [] } : undefined;
};

/** "Add a warm-up", "put a 5 min break in the middle", "add a third set". */
export const addPart: Reader = (clause) => {
  const isBrought = clause.takeAll('add', 'put').length > 0;
  const isIndefinite = clause.phrases.some((word) => comesAfter(word, 'a'));
  const subject = clause.takeSubject();
  const [part] = subject;
  if (!part || !(isBrought || (isIndefinite && isEasyPart(part)))) return undefined;
  if (part.part === 'rests' && clause.takeIf(({ place }) => place?.relation === 'middle')) {
    const restTime = clause.takeFigure('time');
    return { action: 'split', pieces: 2, restTime, subject: [{ part: 'main', words: part.words }] };
  }
  if (subject.every(isEasyPart)) {
    clause.takeIf(
      ({ place }) =>
        place?.relation === (part.part === 'warmup' ? 'start' : 'end') && !place.anchor,
    );
    const time = clause.takeFigure('time');
    const figure = time ?? { unit: 'number' as const, values: [1] };
    if (time && !clause.phrases.some((word) => is(word, 'place'))) return undefined;
    return {
      action: 'adjust',
      subject,
      changes: [{ field: 'time', how: time ? 'by' : 'nudge', sign: 1, figure }],
    };
  }
  const [place, ...others] = part.places ?? [];
  if (
    others.length > 0 ||
    subject.length > 1 ||
    part.isPlural ||
    part.isEach ||
    part.trait ||
    isWholeRide(part)
  )
    return undefined;
  // "A third set" makes three.
  const change: Change = {
    field: 'count',
    how: place && place > 0 ? 'to' : 'by',
    sign: 1,
    figure: { unit: 'count', values: [Math.abs(place ?? 1)] },
  };
  clause.takeIf((word) => is(word, 'same'));
  return { action: 'adjust', subject: [{ ...part, places: undefined }], changes: [change] };
};

/** "A 15 s surge every 2 min", "finish each interval with a sprint", "hard start each one". */
export const surge: Reader = (clause) => {
  clause.takeAll('add', 'put');
  const every = clause.takeIf((word) => word.lead === 'each')?.figure;
  const isSide = (word: Word) =>
    (word.place?.relation === 'start' || word.place?.relation === 'end') &&
    !/^ ?(at|to|on) /.test(word.text);
  const side = every
    ? undefined
    : clause.takeIf((word) => isSide(word) && !!word.place?.anchor)?.place;
  const riding = takeRiding(clause);
  const isOnEach = (word: Word) =>
    !!word.subject?.every((one) => !isEasyPart(one)) &&
    (word.lead === 'to' || word.lead === 'in' || word.lead === 'on');
  const isSurge = riding?.power?.effort === 'sprint' && !riding.count;
  const onEach = isSurge
    ? clause.takeIf(
        (word) =>
          isOnEach(word) &&
          !!word.subject?.every((one) => one.isEach || isPicked(one) || one.isPlural),
      )
    : undefined;
  const subject: Selection[] = side?.anchor
    ? [side.anchor]
    : (onEach?.subject ?? clause.takeSubject());
  if (!riding || riding.count || riding.style || riding.restTime || !(every ?? side ?? onEach))
    return undefined;
  if (!riding.power && !riding.rpm) return undefined;

  const isStart = side?.relation === 'start';
  const isLoose = riding.power?.effort === 'hard';
  const changes: Change[] = [];
  if (riding.power)
    changes.push({
      field: 'power',
      how: 'to',
      sign: 0,
      figure: isLoose ? { ...SPRINT, effort: 'allOut' } : riding.power,
    });
  if (riding.rpm)
    changes.push({
      field: 'cadence',
      how: 'to',
      sign: 0,
      figure: { unit: 'rpm', values: [riding.rpm] },
    });
  const seconds = riding.time ? firstValue(riding.time) : isStart ? HARD_START_SEC : undefined;
  return {
    action: 'overlay',
    subject,
    changes,
    slice: { side: isStart ? 'start' : 'end', seconds, everySec: every && firstValue(every) },
  };
};

/** "4x8 at 102%", "make them over-unders", "replace the sprints with 10 min tempo". */
export const replace: Reader = (clause) => {
  const isReplaced =
    !!clause.take('replace', 'swap') ||
    clause.phrases.some((word) => isOldValue(word) && is(word, 'subject'));
  clause.takeAll('change', 'have');
  const old = clause.takeIf(
    (word) => isOldValue(word) && (is(word, 'subject') || isFigure(word, 'count')),
  );
  if (old?.figure)
    clause.takeIf((word) => word === clause.near(old, 1) && isFigure(word, 'number', 'time'));
  const named = old?.subject
    ? old
    : clause.takeIf(
        (word) =>
          is(word, 'subject') &&
          !isKindName(word) &&
          word.subject?.[0]?.part !== 'rests' &&
          word === clause.left[0],
      );
  const riding = takeRiding(clause);
  if (!riding) return undefined;
  const subject = named?.subject ?? [];
  const isSpelledOut = !!riding.sets || (!!riding.count && !!riding.time) || !!riding.style;
  const isRenamed = !!named && !!riding.isPlural && !!riding.power && !riding.count;
  if (!(isSpelledOut || isRenamed || (isReplaced && named))) return undefined;
  return { action: 'replace', riding, subject };
};
