import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { is, valueOf, type Token } from '../language/token';
import { COMPARATIVES, PART_NOUNS, type Clause } from './clause';

export const isHalf = (token?: Token) => is(token, 'number') && valueOf(token) === 0.5;

/** The places that a clause picks, counted from zero: "the last two", "reps 2-4", "every other". */
export function takePlaces(clause: Clause, count: number): number[] | undefined {
  const all = Array.from({ length: count }, (_, index) => index);
  const places = clause.left.flatMap((token) => {
    const [before, next] = [clause.near(token, -1), clause.near(token, 1)];
    const place = valueOf(token);
    if (is(token, 'middle') && !is(before, 'in')) return all.slice(1, -1);
    if (
      is(token, 'number') &&
      is(before, 'rep', 'reps', 'set', 'sets') &&
      place < 30 &&
      clause.left.some(
        (other) =>
          other !== token &&
          is(
            other,
            ...COMPARATIVES,
            'remove',
            'drop',
            'not',
            'time',
            'percent',
            'watts',
            'rpm',
            'number',
            'level',
            'hard',
            'easy',
          ),
      )
    ) {
      clause.use(token);
      const isRange = token.link === 'dash' || token.link === 'to';
      return isRange
        ? all.slice(place - 1, token.values.at(-1))
        : token.values.map((value) => value - 1);
    }
    if (!is(token, 'ordinal')) return [];
    clause.use(token);
    // "Add a third set" picks none.
    if (place === count + 1 && clause.has('add')) return [];
    if (is(before, 'every')) return all.filter((index) => (index + 1) % place === 0);
    const several = isHalf(next)
      ? Math.floor(count / 2)
      : is(next, 'count', 'number') && valueOf(next) < 30
        ? valueOf(next)
        : 0;
    if (several === 0) return [place < 0 ? count + place : place - 1];
    clause.use(next);
    return place === 1 ? all.slice(0, several) : all.slice(-several);
  });
  return places.length > 0 ? places : undefined;
}

/** "The 10 min efforts" and "the ones at 95%" pick by what the steps are now. */
export function takeLikeness(clause: Clause, groups: Step[][]) {
  const figures = clause.left.filter((token) => is(token, 'time', 'percent'));
  const hasChange = (figure: Token) =>
    clause.left.some(
      (token) =>
        token !== figure &&
        is(token, ...COMPARATIVES, 'remove', 'time', 'percent', 'watts', 'rpm', 'drop'),
    );
  for (const figure of figures.slice(0, 1)) {
    const alike = groups.filter(
      (group) =>
        (is(figure, 'time') ? totalSeconds(group) : group[0]?.targetPct) === valueOf(figure),
    );
    const describes =
      is(clause.near(figure, 1), ...PART_NOUNS, 'them', 'level') && !clause.has('add');
    if (alike.length === 0 || !describes || !hasChange(figure)) continue;
    clause.use(figure);
    return alike;
  }
  return groups;
}
