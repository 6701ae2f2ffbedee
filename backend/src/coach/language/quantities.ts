import { percentOfFtp } from '@smart-trainer/core/workout/watts';
import { ZONE_TOPS_PCT } from '@smart-trainer/core/workout/zones';
import type { Level } from '../sessions/levels';
import { is, merged, middleOf, valueOf, type Rule, type Token } from './token';

const isWordy = (token: Token | undefined, text: string) =>
  is(token, 'number') && /\p{L}/u.test(text[token?.from ?? 0] ?? '');

/** "Twenty five" and "one hundred and five" are one number. "Four five-minute efforts" has two. */
export const joinNumberWords =
  (text: string): Rule =>
  (token, near) => {
    if (!isWordy(token, text)) return undefined;
    let [value, length] = [valueOf(token), 1];
    for (;;) {
      const skip = value >= 100 && is(near(length), 'and') ? 1 : 0;
      const next = isWordy(near(length + skip), text) ? valueOf(near(length + skip)) : 0;
      const isTens = value >= 20 && value % 10 === 0 && next < 10;
      if (next === 100 && value < 10) value *= next;
      else if (next >= 1 && (isTens || (value % 100 === 0 && next < 100))) value += next;
      else break;
      length += skip + 1;
    }
    // The "one" of "the last one" or "an easy one" counts nothing.
    const counts = is(
      near(1),
      'unit',
      'x',
      'more',
      'less',
      'another',
      'rep',
      'set',
      'number',
      'level',
      'on',
      'off',
      'fraction',
      'times',
      'to',
      'of',
    );
    const isPronoun =
      value === 1 &&
      (is(near(-1), 'ordinal', 'middle', 'another')
        ? !is(near(1), 'unit')
        : !counts && !is(near(-1), 'zone', 'add', 'drop', 'remove', 'by', 'x'));
    if (isPronoun)
      return [
        [
          {
            ...token,
            tag: is(near(-1), 'ordinal', 'middle', 'another') ? 'rep' : 'filler',
            values: [],
          },
        ],
        1,
      ];
    return [[merged(token, near(length - 1) ?? token, { values: [value] })], length];
  };

/** A unit may come first: "zone 2", "cadence of 90", "RPE 7", "heart rate under 140". */
export const labelNumber: Rule = (token, near) => {
  const tags = {
    zone: 'zoneNumber',
    cadence: 'rpm',
    exertion: 'rpe',
    heart: 'bpm',
    score: 'otherUnit',
  } as const;
  const tag = Object.entries(tags).find(([word]) => word === token.tag)?.[1];
  if (!tag) return undefined;
  const isLoose =
    tag !== 'zoneNumber' && is(near(1), 'of', 'at', 'colon', 'above', 'below', 'over', 'under');
  const number = near(isLoose ? 2 : 1);
  if (!number || !is(number, 'number')) return undefined;
  if (tag === 'zoneNumber' && !ZONE_LEVELS[valueOf(number) - 1])
    return [[merged(token, number, { tag: 'unknown' })], 2];
  return [
    [merged(token, number, { tag, values: number.values, link: number.link })],
    isLoose ? 3 : 2,
  ];
};

/** Some numbers only look like a power or a time: "80% of max HR", "6% gradient", "140 hr", "400m". */
export const spotLookalike: Rule = (token, near) => {
  const skip = is(near(1), 'of') ? 1 : 0;
  const next = near(1 + skip);
  if (next && is(token, 'percent', 'number') && is(next, 'heart', 'score')) {
    return [[merged(token, next, { tag: is(next, 'heart') ? 'bpm' : 'otherUnit' })], 2 + skip];
  }
  if (next && is(token, 'percent') && valueOf(token) <= 20 && next.style === 'climb') {
    return [[{ ...token, tag: 'otherUnit' }], 1];
  }
  const isPulse = is(token, 'time') && valueOf(token) >= 90 * 3600 && valueOf(token) <= 220 * 3600;
  if (isPulse && valueOf(token) % 3600 === 0) return [[{ ...token, tag: 'bpm' }], 1];
  // An intensity factor: 0.85.
  const isFactor =
    is(token, 'number') && token.values.every((value) => value > 0.5 && value < 1.4 && value !== 1);
  if (isFactor)
    return [
      [{ ...token, tag: 'percent', values: token.values.map((value) => Math.round(value * 100)) }],
      1,
    ];
  const isTwoPowers =
    is(token, 'number') && token.link === 'slash' && Math.min(...token.values) >= 70;
  if (isTwoPowers && Math.max(...token.values) <= 150) return [[{ ...token, tag: 'percent' }], 1];
  // "Half the effort", said of a rest.
  const half = is(token, 'ratio') && is(next, 'to') ? 2 : 0;
  if (
    is(near(half), 'number') &&
    valueOf(near(half)) === 0.5 &&
    is(near(half + 1), 'rep', 'length', 'main')
  ) {
    return [[{ ...token, tag: 'ratio', values: [0.5] }], half + 2];
  }
  // "100+ rpm" leaves its unit behind the plus.
  if (next && is(token, 'number') && is(next, 'plus') && is(near(2), 'cadence')) {
    return [[merged(token, near(2) ?? next, { tag: 'rpm' })], 3];
  }
  return undefined;
};

const ZONE_LEVELS: Level[] = [
  'recovery',
  'endurance',
  'tempo',
  'threshold',
  'vo2max',
  'anaerobic',
  'sprint',
];
const zoneTop = (zone: number) => ZONE_TOPS_PCT[zone - 1] ?? (zone < 1 ? 40 : 200);
const zoneMiddle = (zone: number) => Math.round((zoneTop(zone - 1) + zoneTop(zone)) / 2);

export const readZone: Rule = (token, near) => {
  const next = near(1);
  if (next && is(token, 'high', 'low', 'lower')) {
    const named = next.level ? ZONE_LEVELS.indexOf(next.level) + 1 : 0;
    const zone = is(next, 'zoneNumber') && !next.link ? valueOf(next) : named;
    const pct = is(token, 'high') ? zoneTop(zone) - 2 : zoneTop(zone - 1) + 3;
    const isVerb = is(token, 'lower') && !is(next, 'zoneNumber');
    if (zone > 0 && !isVerb) return [[merged(token, next, { tag: 'percent', values: [pct] })], 2];
  }
  if (!is(token, 'zoneNumber')) return undefined;
  if (token.link) return [[{ ...token, tag: 'percent', values: token.values.map(zoneMiddle) }], 1];
  return [[{ ...token, tag: 'level', level: ZONE_LEVELS[valueOf(token) - 1], values: [] }], 1];
};

const isFtp = (token?: Token) => is(token, 'ftp') || token?.level === 'threshold';
const sideOf = (token?: Token) =>
  Number(is(token, 'above', 'over', 'plus')) - Number(is(token, 'below', 'under', 'dash', 'drop'));

/** Power told by way of FTP: "95% of FTP", "half my FTP", "10 W under threshold", "FTP + 5%". */
export const relateToFtp =
  (ftpWatts: number): Rule =>
  (token, near) => {
    const offset = (amount: Token) =>
      is(amount, 'watts') ? percentOfFtp(ftpWatts, middleOf(amount)) : middleOf(amount);
    const power = (last: Token | undefined, values: number[]) => [
      merged(token, last ?? token, { tag: 'percent', values, level: undefined }),
    ];
    const [next, further] = [near(1), near(2)];
    const isSmall = (amount?: Token) =>
      !!amount && is(amount, 'percent', 'watts') && offset(amount) < 30;
    if (isSmall(token) && sideOf(next) && isFtp(further)) {
      return [power(further, [100 + sideOf(next) * offset(token)]), 3];
    }
    if (isFtp(token) && is(next, 'plus', 'dash', 'drop') && further && isSmall(further)) {
      return [power(further, [100 + sideOf(next) * offset(further)]), 3];
    }
    const length = is(next, 'of') ? 3 : 2;
    const ftp = near(length - 1);
    if (is(token, 'percent') && isFtp(ftp)) return [power(ftp, token.values), length];
    if (!is(token, 'number') || !is(ftp, 'ftp') || is(near(-1), 'x')) return undefined;
    const isFraction = valueOf(token) < 2 && !Number.isInteger(valueOf(token));
    if (isFraction)
      return [
        power(
          ftp,
          token.values.map((value) => value * 100),
        ),
        length,
      ];
    return is(near(-1), 'at') ? [power(ftp, token.values), length] : undefined;
  };

/** "Harder than the last" compares one effort with another, and names no limit. */
export const compareWithLast: Rule = (token, near) => {
  const last = near(1);
  if (!last || !is(token, 'above', 'below') || !is(last, 'ordinal') || valueOf(last) !== -1)
    return undefined;
  const direction = { ...token, tag: is(token, 'above') ? 'harder' : 'easier' } as const;
  return [[direction, { ...last, tag: 'progress', values: [] }], is(near(2), 'rep') ? 3 : 2];
};
