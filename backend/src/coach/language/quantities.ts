import { isWithin } from '@smart-trainer/core/range';
import { percentOfFtp } from '@smart-trainer/core/workout/watts';
import { ZONE_TOPS_PCT } from '@smart-trainer/core/workout/zones';
import { LEVEL_ORDER } from '../sessions/levels';
import {
  CLAUSE_ENDS,
  fuse,
  is,
  isFtp,
  middleOf,
  valueOf,
  type Rule,
  type Tag,
  type Token,
} from './token';

const ZONE_LEVELS = LEVEL_ORDER.filter((level) => level !== 'sweetSpot');

const LABELS: Partial<Record<Tag, Tag>> = {
  zone: 'zoneNumber',
  cadence: 'rpm',
  exertion: 'rpe',
  heart: 'bpm',
  score: 'otherUnit',
};
// prettier-ignore
const AFTER_LABEL: Tag[] = [
  'of', 'at', 'colon', 'above', 'below', 'over', 'under', 'not', 'least', 'between',
];

/** A unit may come first: "zone 2", "cadence of 90", "RPE 7", "heart rate no more than 140". */
export const labelNumber: Rule = (token, near) => {
  const tag = LABELS[token.tag];
  const at = [1, 2, 3].find((offset) => !is(near(offset), ...AFTER_LABEL)) ?? 1;
  const number = near(at);
  if (!tag || !number || !is(number, 'number') || is(near(at - 1), 'not')) return undefined;
  // The eight of "leg speed: eight spin-ups" counts them.
  if (tag === 'rpm' && valueOf(number) < 30) return undefined;
  if (tag !== 'zoneNumber') return fuse(near, at + 1, { tag, values: number.values });
  if (at > 1) return undefined;
  return fuse(
    near,
    2,
    ZONE_LEVELS[valueOf(number) - 1] ? { tag, values: number.values } : { tag: 'unknown' },
  );
};

const areWithin = ({ values }: Token, min: number, max: number) =>
  values.every((value) => isWithin(value, { min, max }));

/** Some numbers are not what they look like: "80% of max HR", "6% climb", "140 hr", "0.85". */
export const spotLookalike: Rule = (token, near) => {
  const length = is(near(1), 'of') ? 3 : 2;
  const noun = near(length - 1);
  if (is(token, 'percent', 'number') && is(noun, 'heart', 'score'))
    return fuse(near, length, { tag: is(noun, 'heart') ? 'bpm' : 'otherUnit' });
  if (is(token, 'percent') && valueOf(token) <= 20 && noun?.style === 'climb')
    return fuse(near, 1, { tag: 'otherUnit' });
  // "Cadence in the 50s".
  if (
    is(token, 'time') &&
    token.doubt === 'plural' &&
    is(near(-1), 'in') &&
    is(near(-2), 'cadence')
  )
    return fuse(near, 1, {
      tag: 'rpm',
      values: [valueOf(token), valueOf(token) + 9],
      doubt: undefined,
    });
  if (is(token, 'time') && areWithin(token, 90 * 3600, 220 * 3600))
    return fuse(near, 1, { tag: 'bpm' });
  if (is(token, 'percent') && length === 3 && is(noun, 'rep', 'length', 'main'))
    return fuse(near, 3, { tag: 'ratio', values: [valueOf(token) / 100] });
  if (is(token, 'ratio') && is(near(1), 'to') && valueOf(near(2)) === 0.5) return [[], 2];
  if (!is(token, 'number')) return undefined;

  // "Motivation 2/10" is a mark.
  if (token.link === 'slash' && token.values[1] === 10 && valueOf(token) < 10)
    return fuse(near, 1, { tag: 'unknown', link: undefined });
  const isShare = is(near(1), 'of') && !isFtp(noun);
  const isIntensityFactor = areWithin(token, 0.51, 1.39) && !token.values.includes(1) && !isShare;
  if (isIntensityFactor) {
    const values = token.values.map((value) => Math.round(value * 100));
    return fuse(near, 1, { tag: 'percent', values });
  }
  const isOfStep =
    is(near(-1), 'number', 'time') && valueOf(token) >= 100 && areWithin(token, 40, 200);
  if (token.link === 'slash' && (isOfStep || areWithin(token, 70, 150)))
    return fuse(near, 1, { tag: 'percent' });
  // "Half the effort", said of a rest.
  if (valueOf(token) === 0.5 && is(noun, 'rep', 'length', 'main'))
    return fuse(near, length, { tag: 'ratio' });
  // "100+ rpm" leaves its unit behind the plus.
  return is(near(1), 'plus') && is(near(2), 'cadence') ? fuse(near, 3, { tag: 'rpm' }) : undefined;
};

const zoneTop = (zone: number) => ZONE_TOPS_PCT[zone - 1] ?? (zone < 1 ? 40 : 200);
const zoneMiddle = (zone: number) => Math.round((zoneTop(zone - 1) + zoneTop(zone)) / 2);

function zoneOf(token?: Token) {
  if (is(token, 'zoneNumber')) return token?.link ? 0 : valueOf(token);
  return ZONE_LEVELS.findIndex((level) => level === token?.level) + 1;
}

/** "Zone 2" is a level. "High zone 2", "low tempo" and "zone 2-3" are powers. */
export const readZone: Rule = (token, near) => {
  const zone = zoneOf(near(1));
  const isLow = is(token, 'low') || (is(token, 'lower') && is(near(1), 'zoneNumber'));
  if (zone > 0 && (isLow || is(token, 'high')))
    return fuse(near, 2, {
      tag: 'percent',
      values: [isLow ? zoneTop(zone - 1) + 3 : zoneTop(zone) - 2],
    });
  if (!is(token, 'zoneNumber')) return undefined;
  if (token.link) return fuse(near, 1, { tag: 'percent', values: token.values.map(zoneMiddle) });
  return fuse(near, 1, { tag: 'level', level: ZONE_LEVELS[valueOf(token) - 1], values: [] });
};

const sideOf = (token?: Token) =>
  Number(is(token, 'above', 'over', 'plus')) - Number(is(token, 'below', 'under', 'dash', 'drop'));

/** Power told by way of FTP: "95% of FTP", "half my FTP", "10 W under threshold", "FTP + 5%". */
export const relateToFtp =
  (ftpWatts: number): Rule =>
  (token, near) => {
    const power = (length: number, values: number[]) =>
      fuse(near, length, { tag: 'percent', values, level: undefined });
    // "At least 50 W under FTP" is a ceiling.
    if (is(token, 'least') && sideOf(near(2)) < 0 && isFtp(near(3)))
      return fuse(near, 1, { tag: 'max' });
    const [side, further] = [sideOf(near(1)), near(2)];
    const isOffsetLast = isFtp(token) && is(near(1), 'plus', 'dash', 'drop');
    // "2 min 5% below FTP, 1 min 5% above" names it once.
    const isImplied =
      is(near(1), 'above', 'below') && (!further || is(further, ...CLAUSE_ENDS, 'then'));
    const amount = isOffsetLast ? further : isFtp(further) || isImplied ? token : undefined;
    if (side && amount && is(amount, 'percent', 'watts')) {
      const pct = is(amount, 'watts') ? percentOfFtp(ftpWatts, middleOf(amount)) : middleOf(amount);
      if (pct < 30) return power(isImplied ? 2 : 3, [100 + side * pct]);
    }
    const length = is(near(1), 'of', 'x', 'times') ? 3 : 2;
    const ftp = near(length - 1);
    if (is(token, 'percent') && isFtp(ftp)) return power(length, token.values);
    const isDouble =
      is(token, 'double') || (is(token, 'count') && is(near(-1), 'at') && valueOf(token) === 2);
    if (isDouble && is(ftp, 'ftp')) return power(length, [200]);
    if (!is(token, 'number') || !is(ftp, 'ftp') || is(near(-1), 'x')) return undefined;
    const isFraction = valueOf(token) < 2 && !token.values.every(Number.isInteger);
    if (isFraction)
      return power(
        length,
        token.values.map((value) => value * 100),
      );
    return is(near(-1), 'at') ? power(length, token.values) : undefined;
  };

/** "Harder than the last" compares one effort with another, and names no limit. */
export const compareWithLast: Rule = (token, near) => {
  const last = near(1);
  const isLast = last && is(last, 'ordinal') && valueOf(last) === -1;
  if (!isLast || !is(token, 'above', 'below')) return undefined;
  const direction = { ...token, tag: is(token, 'above') ? 'harder' : 'easier' } as const;
  return [[direction, { ...last, tag: 'progress', values: [] }], is(near(2), 'rep') ? 3 : 2];
};

/** A ratio is of work to rest, unless the rider names them the other way round. */
export const turnRatio = (text: string): Rule => {
  const isTurned = /\b(rest|recovery)[ -]?(to|:|\/)[ -]?work\b/.test(text);
  return (token, near) =>
    isTurned && is(token, 'ratio') && valueOf(token) > 0
      ? fuse(near, 1, { values: [1 / valueOf(token)] })
      : undefined;
};
