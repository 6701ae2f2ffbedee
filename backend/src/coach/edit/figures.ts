import { totalSeconds } from '@smart-trainer/core/workout/intervals';
import { inPercent } from '../language/power';
import { has, is, valueOf, type Token } from '../language/token';
import type { Draft } from './draft';

const LEAST_POWER = 30;

/** Gives each number with no unit the one that its clause implies. `subject` is an earlier clause that this one goes on from. */
export function withUnits(
  tokens: Token[],
  subject: Token[],
  previous: Token[],
  draft: Draft,
): Token[] {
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

  // "Take 2 min off the efforts and add them to the rests."
  const handedOn =
    has(tokens, 'add') && has(tokens, 'them', 'it') && !has(tokens, 'time', 'number', 'count')
      ? previous.filter((token) => is(token, 'time'))
      : [];

  return [...tokens, ...handedOn].map((token, index) => {
    if (!is(token, 'number') || valueOf(token) === 0.5) return token;
    const [before, next] = [tokens[index - 1], tokens[index + 1]];
    const value = token.values.at(-1) ?? 0;
    const asTime = (): Token => {
      const nowSec = isOfRests ? (rests[0]?.durationSec ?? Infinity) : totalSeconds(reps[0] ?? []);
      const isBrief =
        token.link === 'slash' ||
        ((isOfRests || isOfEfforts || is(before, 'count')) &&
          (nowSec < 120 || (isOfRests && value >= 20)));
      if (!isBrief && value >= 50 && !has(about, 'it', 'total', 'length', 'longer', 'shorter'))
        draft.reading.notes.add('note.readUnit', { words: draft.reading.quote([token]) });
      const size = isBrief && Math.min(...token.values) >= 10 ? 1 : 60;
      return { ...token, tag: 'time', values: token.values.map((one) => one * size) };
    };
    const isPlace =
      is(before, 'ordinal') ||
      (is(before, 'rep', 'reps', 'set', 'sets') && tokens.length > index + 1) ||
      is(before, 'rep', 'set');
    if (isPlace && value < LEAST_POWER && !(is(before, 'rep') && has(tokens, 'ordinal')))
      return token;
    if (
      is(before, 'of') &&
      is(tokens[index - 2], 'sets') &&
      (draft.anatomy.sets.length > 1 || !has(about, 'time'))
    )
      return draft.anatomy.sets.length > 1 ? { ...token, tag: 'count' } : asTime();
    if (
      has(about, 'cadence') ||
      (has(previous, 'cadence', 'rpm') && value >= 40 && !has(tokens, 'it', 'power'))
    )
      return { ...token, tag: 'rpm' };
    if (
      is(before, 'count') ||
      is(next, 'on', 'off', 'reps', 'rests') ||
      (token.link === 'slash' && value <= 60)
    )
      return asTime();
    const isPower =
      is(before, 'at') ||
      (value >= 40 &&
        (has(about, 'ramp', 'alternate') || (token.values.length > 1 && token.link !== 'to'))) ||
      has(about, 'power', 'harder', 'easier') ||
      (value >= LEAST_POWER &&
        isOfEfforts &&
        !isOfEasyPart &&
        !has(about, 'longer', 'shorter', 'length')) ||
      value > 300 ||
      (value >= 70 &&
        (value % 5 !== 0 || has(previous, 'at', 'easier', 'harder')) &&
        !has(about, 'total', 'longer', 'shorter', 'length', 'it'));
    if (isPower)
      return value < LEAST_POWER
        ? { ...token, tag: 'percent' }
        : inPercent(token, totalSeconds(reps[0] ?? []), draft.reading);
    const isCount =
      !isOfEasyPart &&
      !has(tokens, 'ordinal') &&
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
