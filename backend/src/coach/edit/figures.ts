import { totalSeconds } from '@smart-trainer/core/workout/intervals';
import { inPercent } from '../language/power';
import { has, is, valueOf, type Token } from '../language/token';
import type { Draft } from './draft';

const LEAST_POWER = 30;

/** Gives each number with no unit the one that its clause implies. `subject` is an earlier clause that this one goes on from. */
export function withUnits(tokens: Token[], subject: Token[], draft: Draft): Token[] {
  const about = [...subject, ...tokens];
  const { reps, rests } = draft.anatomy;
  const isOfRests = has(about, 'rest', 'rests', 'recovery');
  const isOfEasyPart = isOfRests || has(about, 'warmup', 'cooldown');
  const isOfEfforts = has(
    about,
    'rep',
    'reps',
    'overs',
    'unders',
    'over',
    'under',
    'ordinal',
    'them',
    'each',
    'level',
    'set',
    'sets',
  );

  return tokens.map((token, index) => {
    if (!is(token, 'number') || valueOf(token) === 0.5) return token;
    const [before, next] = [tokens[index - 1], tokens[index + 1]];
    const value = token.values.at(-1) ?? 0;
    const asTime = (): Token => {
      const nowSec = isOfRests ? (rests[0]?.durationSec ?? Infinity) : totalSeconds(reps[0] ?? []);
      const isBrief =
        token.link === 'slash' ||
        ((isOfRests || isOfEfforts || is(before, 'count')) &&
          (nowSec < 120 || (isOfRests && value >= 20)));
      const size = isBrief && Math.min(...token.values) >= 10 ? 1 : 60;
      return { ...token, tag: 'time', values: token.values.map((one) => one * size) };
    };
    const isPlace =
      is(before, 'ordinal') ||
      (is(before, 'rep', 'reps', 'set', 'sets') && tokens.length > index + 1) ||
      is(before, 'rep', 'set');
    if (isPlace && value < LEAST_POWER) return token;
    if (has(about, 'cadence')) return { ...token, tag: 'rpm' };
    if (is(before, 'count') || is(next, 'on', 'off') || (token.link === 'slash' && value <= 60))
      return asTime();
    const isPower =
      is(before, 'at') ||
      has(about, 'power', 'harder', 'easier') ||
      (value >= LEAST_POWER &&
        isOfEfforts &&
        !isOfEasyPart &&
        !has(about, 'longer', 'shorter', 'length')) ||
      value > 300;
    if (isPower)
      return value < LEAST_POWER
        ? { ...token, tag: 'percent' }
        : inPercent(token, totalSeconds(reps[0] ?? []), draft.reading);
    const isCount =
      !isOfEasyPart &&
      !has(about, 'longer', 'shorter', 'length') &&
      (value <= 12 || (isOfEfforts && value < LEAST_POWER)) &&
      !is(before, 'by');
    if ((isCount && !has(about, 'each')) || (isCount && has(about, 'set', 'sets')))
      return { ...token, tag: 'count', values: [value] };
    return is(before, 'by') &&
      !isOfEasyPart &&
      has(about, 'raise', 'lower', 'drop') &&
      !has(about, 'length')
      ? { ...token, tag: 'percent' }
      : asTime();
  });
}
