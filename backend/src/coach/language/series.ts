import { is, merged, valueOf, type Near, type Rule, type Token } from './token';

const LISTABLE = ['number', 'time', 'percent', 'watts', 'rpm', 'zoneNumber'] as const;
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
    const startsAStep = is(after, 'x', 'times', 'sets', 'reps') && !isTight;
    const isSameMeasure = previous.tag === 'number' || previous.tag === member.tag;
    const isShortZone = is(first, 'zoneNumber') && is(member, 'number') && valueOf(member) <= 7;
    const leansBack = is(member, 'number') && isTight && !is(after, 'at', 'x');
    if (startsAStep || !(isSameMeasure || isShortZone || leansBack)) return members;
    members.push(member);
  }
}

function belongTogether(members: Token[], near: Near) {
  const [first, second] = members;
  const link = near(1);
  const last = members.at(-1);
  if (!first || !second || !last) return false;
  // "4x8 - 105%" and "at 95, 5 min rest" are two things each.
  if (is(first, 'number') && is(near(-1), 'x') && !is(last, 'number', 'time')) return false;
  if (is(first, 'number') && is(near(-1), 'at') && is(last, 'time') && !is(link, 'slash'))
    return false;
  if (is(first, 'number') && is(near(-1), 'at') && is(last, 'time') && first.to + 1 < last.from)
    return false;
  if (is(near(-1), 'at') && valueOf(first) >= 30 && is(last, 'number') && valueOf(last) < 30)
    return false;
  const after = near(members.length * 2 - 1);
  if (is(link, 'comma')) {
    return members.length >= 3 && !is(after, 'rest', 'rests', 'recovery', 'cooldown', 'between');
  }
  if (is(link, 'and'))
    return (
      !is(last, 'time') &&
      (is(near(-1), 'between') || !is(last, 'number') || is(near(-1), 'reps', 'rep'))
    );
  const isFallingTime =
    members.length === 2 &&
    is(last, 'time') &&
    valueOf(first) * (is(first, 'number') ? 60 : 1) > valueOf(last);
  if (is(link, 'dash') && isFallingTime && first.to + 1 < second.from) return false;
  return is(link, 'dash', 'to', 'slash');
}

/** Ranges, pairs and lists become one token: 88-94%, 40/20s, 1-2-3-2-1 min, 90, 95 and 100%. */
export const joinSeries =
  (text: string): Rule =>
  (token, near) => {
    if (!is(token, ...LISTABLE)) return undefined;
    const members = membersAfter(token, near);
    if (!belongTogether(members, near)) return undefined;
    const measured = members.findLast((member) => member.tag !== 'number') ?? token;
    const size = sizeOfUnit(measured, text);
    const values = members.map((member) => valueOf(member) * (is(member, 'number') ? size : 1));
    const doubt = measured.doubt === 'clock' ? 'clock' : undefined;
    const [on = 0, off = 0] = values;
    // "30-30" and "40-20 s" are no range.
    const isOnOff =
      values.length === 2 &&
      size === 1 &&
      is(measured, 'number', 'time') &&
      is(near(1), 'dash') &&
      on <= 60 &&
      off >= 10 &&
      on >= off;
    const series = {
      tag: measured.tag,
      values,
      link: isOnOff ? 'slash' : near(1)?.tag,
      doubt,
    } as const;
    return [[merged(token, members.at(-1) ?? token, series)], members.length * 2 - 1];
  };
