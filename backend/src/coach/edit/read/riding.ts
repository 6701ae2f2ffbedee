import { effortFigure, isModest, isPicked, type Place, type Rest, type Riding } from '../ask';
import { about, KIND, OLD, PERIOD, type Clause } from './clause';
import { LEAST_TARGET_PCT, LEAST_TARGET_WATTS } from './misreadings';
import {
  after,
  all,
  figureOf,
  is,
  JOINT,
  not,
  NUMBER,
  placeOf,
  quote,
  TIME,
  valueOf,
  type Pattern,
  type Word,
} from './word';

export const POWER = (word: Word) =>
  is(word, { unit: ['percent', 'watts', 'effort'] }, { unit: 'number', lead: 'at' });
const LENGTH = all({ unit: ['time', 'number'] }, not(POWER));
const REST = (word: Word) =>
  is(word, 'off', { relation: 'between' }, all({ part: 'rests' }, not(after('the'))));
/** In "two 10 min tempo" the number can only be a count. */
const MOST_UNMARKED = 4;

/** ", 2 min rest", "with 2 min easy between", "with 3 min recoveries at 50%". */
export function takeRest(clause: Clause): Rest {
  const isLinked = (word: Word) =>
    word.lead === 'with' || is(word, clause.behind(JOINT, 'figure', KIND));
  const time = clause.take(
    all(LENGTH, isLinked, clause.before(REST, all(POWER, clause.before(REST)))),
  );
  if (!time) return {};
  clause.take(
    all(
      { tag: ['comma', 'and'] },
      clause.before((word) => word === time),
    ),
  );
  const following = clause.phrases.filter((word) => clause.isEarlier(time, word));
  const end = following.findIndex(not(REST, POWER));
  const described = end < 0 ? following : following.slice(0, end);
  // In "3x12 with 4 min rests at 95%" the power is the efforts'.
  const power = described.find(all(POWER, (word) => isModest(figureOf(word))));
  clause.use(power, ...described.filter(REST));
  return { restTime: figureOf(time), restPower: figureOf(power) };
}

/** "3 x 6 x", "3 sets of 6", "4x", "four sprints". */
function takeCounts(clause: Clause): Pick<Riding, 'sets' | 'count'> {
  const outer = clause.take(
    all({ unit: 'count' }, clause.before({ unit: 'count', lead: undefined })),
  );
  if (outer) return { sets: valueOf(outer), count: valueOf(clause.take({ unit: 'count' })) };
  const reps: Pattern = { unit: ['number', 'count'], lead: 'of', series: undefined };
  const sets = clause.take(all(NUMBER, clause.before(all({ part: 'sets' }, clause.before(reps)))));
  if (sets) clause.take({ part: 'sets' });
  const isUnmarked = all(
    { unit: 'number', lead: undefined },
    clause.before('style', { unit: ['time', 'effort'], lead: undefined }),
    (word) => valueOf(word) <= MOST_UNMARKED,
  );
  const count = sets
    ? clause.take(reps)
    : clause.take(all({ unit: 'count' }, not(OLD)), clause.counts, isUnmarked);
  return { sets: sets && valueOf(sets), count: count && valueOf(count) };
}

/**
 * riding = (number "sets of")? count? time? name? power? cadence? rest?
 * The parts may come in any order.
 */
export function takeRiding(clause: Clause): Riding | undefined {
  const untaken = clause.left;
  const take = (...patterns: Pattern[]) =>
    clause.take(all(not(OLD, PERIOD), (word) => is(word, ...patterns)));
  const counts = takeCounts(clause);
  const rest = takeRest(clause);
  const time = take(
    TIME,
    all(LENGTH, ({ series }) => !!(counts.count ?? series)),
  );
  const [name] =
    take(
      KIND,
      all(
        { part: 'steps' },
        not(after('the')),
        about((one) => !isPicked(one) && !one.isEach),
        () => clause.says(({ anchor }) => !!anchor),
      ),
      all({ part: 'sets' }, () => !!counts.count),
    )?.subject ?? [];
  const exact = take(all(POWER, not({ unit: 'effort' })));
  // Of "easy zone 2" and "hard, at 110%", the more exact word counts.
  const loose = take({ effort: ['easy', 'hard'] });
  const described = take({ unit: 'effort' }) ?? loose;
  const isSteady = take('flat') ?? name?.part === 'steady';
  const level = name?.level ?? (isSteady ? 'endurance' : undefined);
  const power = figureOf(exact ?? described) ?? (level && effortFigure(level));
  const rpm = take({ unit: 'rpm' });
  // "3 x 1 min, 120%, 100 rpm".
  if (time)
    clause.takeAll(
      all(
        'comma',
        clause.before((word) => word === rpm || (word === exact && !described)),
      ),
    );
  // "Efforts +4%" is an amount, and nothing to ride at.
  if (
    exact &&
    valueOf(exact) < (exact.unit === 'watts' ? LEAST_TARGET_WATTS : LEAST_TARGET_PCT / 2)
  )
    return undefined;
  const style = take('style')?.style;
  if (power?.effort === 'sprint') take({ said: ['short', 'quick'] });
  if (time && counts.count) take({ said: 'each' });
  const words = quote(untaken.filter((word) => !clause.left.includes(word)));
  const isRep = (!!name && name.part !== 'steady' && name.part !== 'steps') || !!counts.count;
  const riding = { ...counts, ...rest, time: figureOf(time), power, style, isRep, words };
  return words ? { ...riding, rpm: rpm && valueOf(rpm), isPlural: name?.isPlural } : undefined;
}

/** "First" and "last" say where, after something that is moved or added. */
export function takePlace(clause: Clause): Place | undefined {
  const place = placeOf(clause.take('place'));
  const last = clause.phrases.at(-1);
  const isOrder =
    clause.phrases.length > 1 &&
    is(last, all({ said: ['first', 'last', 'to first', 'to last'] }, not(after('the'))));
  if (place ?? !isOrder) return place;
  return (
    clause.take((word) => word === last) && {
      relation: last?.said.endsWith('first') ? 'start' : 'end',
    }
  );
}
