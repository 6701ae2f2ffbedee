import { fuse, is, skipPast, valueOf, type Near, type Rule, type Token } from './token';

const LISTABLE = ['number', 'time', 'percent', 'watts', 'rpm', 'zoneNumber'] as const;
const LINKS = ['dash', 'to', 'slash', 'comma', 'and'] as const;
const ENDING = ['bpm', 'distance', 'rpe', 'otherUnit'] as const;

/** The number as typed, for a unit that is written only once: the 3 of "3-5 min". */
function sizeOfUnit(last: Token, text: string) {
  if (last.tag !== 'time') return 1;
  const typed = Number.parseFloat(text.slice(last.from, last.to));
  return (
    [1, 60, 3600].find((size) => typed * size === valueOf(last)) ?? (valueOf(last) < 60 ? 1 : 60)
  );
}

/** The members that follow `first`, each joined to the last by the same kind of link. */
function membersAfter(first: Token, near: Near) {
  const members = [first];
  const link = near(1)?.tag;
  for (let offset = 1; ; offset += 2) {
    const [joint, member, after] = [near(offset), near(offset + 1), near(offset + 2)];
    const isJoined = joint?.tag === link || (link === 'comma' && is(joint, 'and', 'then'));
    if (!isJoined || !member || !is(member, ...LISTABLE, ...ENDING)) return members;
    const previous = members.at(-1) ?? first;
    const isTight = previous.to + 1 === member.from;
    const isCounted = is(after, 'x', 'times', 'sets') && !is(member, 'percent', 'watts');
    const startsAStep = (isCounted || (is(after, 'reps') && is(member, 'number'))) && !isTight;
    const isSameMeasure = previous.tag === 'number' || previous.tag === member.tag;
    const isShortZone = is(first, 'zoneNumber') && is(member, 'number') && valueOf(member) <= 7;
    const isCadence = is(first, 'rpm') && !is(joint, 'dash', 'slash') && valueOf(member) >= 40;
    const leansBack = is(member, 'number') && (isTight || isCadence) && !is(after, 'at', 'x');
    if (startsAStep || !(isSameMeasure || isShortZone || leansBack)) return members;
    members.push(member);
    // A unit that is written once ends the list.
    if (members.length > 2 && is(previous, 'number') && !is(member, 'number')) return members;
  }
}

/** "4x8 - 105%", "at 95, 5 min rest" and "45 min - 3 min" are two things each, and no range. */
function areStrangers(first: Token, last: Token, near: Near) {
  const isSpaced = first.to + 1 < last.from;
  if (is(near(-1), 'at') && valueOf(first) >= 30 && is(last, 'number') && valueOf(last) < 30)
    return true;
  if (is(first, 'number') && is(near(-1), 'x') && !is(last, 'number', 'time')) return true;
  // "270 W and 10 W more each time".
  if (is(last, 'percent', 'watts') && is(near(1), 'and') && valueOf(last) * 4 < valueOf(first))
    return true;
  if (!is(last, 'time')) return false;
  const isWide = valueOf(first) * 60 * 2 < valueOf(last);
  if (is(first, 'number') && is(near(1), 'dash') && isSpaced && isWide && is(near(3), 'reps'))
    return true;
  if (
    is(first, 'time') &&
    is(near(1), 'dash') &&
    near(2) === last &&
    isSpaced &&
    valueOf(last) > 6 * valueOf(first)
  )
    return true;
  const isOfWarmup = is(near(is(near(-1), 'colon', 'for') ? -2 : -1), 'warmup');
  if (isOfWarmup && is(first, 'time') && is(near(1), 'comma')) return true;
  const isPower = is(near(-1), 'at') || (is(near(-1), 'time') && valueOf(first) >= 40);
  if (is(first, 'number') && isPower) return isSpaced || !is(near(1), 'slash');
  const isRising = valueOf(first) * (is(first, 'number') ? 60 : 1) < valueOf(last);
  const endsStep =
    (is(near(-1), 'x') && (is(first, 'time') || !is(near(-2), 'number'))) ||
    (is(first, 'time') && is(near(3), 'rest', 'rests', 'recovery', 'easy', 'off', 'between'));
  return is(near(1), 'dash') && near(2) === last && isSpaced && (!isRising || endsStep);
}

function belongTogether(members: Token[], near: Near) {
  const [first, last] = [members[0], members.at(-1)];
  if (!first || !last || first === last || areStrangers(first, last, near)) return false;
  const after = near(members.length * 2 - 1);
  if (is(near(1), 'comma'))
    return members.length >= 3 && !is(after, 'rest', 'rests', 'recovery', 'cooldown', 'between');
  if (!is(near(1), 'and')) return true;
  if (is(last, 'number')) return is(first, 'rpm') || is(near(-1), 'between', 'reps', 'rep');
  return !is(last, 'time') || (is(first, 'number') && is(near(-1), 'between'));
}

/** "30-30" and "40-20 s" are an effort and its rest. */
const isOnOff = ([on = 0, off = 0, ...more]: number[]) =>
  more.length === 0 && on <= 60 && off >= 10 && on >= off;

/** "5 4 3 2 1 minutes" is a list with its commas left out. */
export const punctuateList: Rule = (token, near) => {
  const length = skipPast(near, 0, ['number']);
  if (length < 3 || !is(near(length), 'time', 'percent', 'watts', 'rpm')) return undefined;
  const numbers = Array.from({ length }, (_, offset) => near(offset) ?? token);
  return [numbers.flatMap((number) => [number, { ...number, tag: 'comma', values: [] }]), length];
};

/** The last comma of "10, 15, then 20 min" is one joint with the word after it. */
export const dropLastComma: Rule = (token, near) => {
  const [last, earlier] = [near(-1), near(-3)];
  const isListed = is(last, 'number', 'percent', 'watts') && last?.tag === earlier?.tag;
  const followsList = isListed && is(near(-2), 'comma');
  return is(token, 'comma') && followsList && is(near(1), 'and', 'then') ? [[], 1] : undefined;
};

/** "From 1 min up to 5 min" and "110% down to 80%" are ranges like any other. */
export const dropDirection: Rule = (token, near) => {
  const [first, last] = [near(-1), near(2)];
  const isPower = is(last, 'percent', 'watts') && valueOf(first) >= 30;
  const areAlike = first?.tag === last?.tag || is(first, 'number');
  const isRange = is(near(1), 'to') && areAlike && (isPower || is(last, 'time'));
  return is(token, 'raise', 'lower') && isRange ? [[], 1] : undefined;
};

/** Ranges, pairs and lists become one token: 88-94%, 40/20s, 1-2-3-2-1 min, 90, 95 and 100%. */
export const joinSeries =
  (text: string): Rule =>
  (token, near) => {
    if (!is(token, ...LISTABLE) || !is(near(1), ...LINKS) || is(near(-1), 'ordinal'))
      return undefined;
    const members = membersAfter(token, near);
    if (!belongTogether(members, near)) return undefined;
    const measured = members.findLast((member) => member.tag !== 'number') ?? token;
    const size = sizeOfUnit(measured, text);
    const values = members.map((member) => valueOf(member) * (is(member, 'number') ? size : 1));
    const isPair =
      size === 1 && is(measured, 'number', 'time') && is(near(1), 'dash') && isOnOff(values);
    const isRange = text.slice(token.from, token.to).includes('between');
    return fuse(near, members.length * 2 - 1, {
      tag: measured.tag,
      values,
      link: isRange ? 'dash' : isPair ? 'slash' : near(1)?.tag,
      doubt: measured.doubt === 'clock' ? 'clock' : undefined,
    });
  };
