import { SHORTEST_RIDE_SEC } from '../../language/bounds';
import type { Reading } from '../../language/reading';
import { CLAUSE_ENDS, is, valueOf, type Near, type Rule, type Token } from '../../language/token';
import type { Style } from '../../sessions/mainSets';
import { DIAL_MIN } from '../phrases/units';

/** The kinds of goal that are events, and have a length of their own. */
const EVENTS: Style[] = ['sweetSpot', 'tempo', 'race'];
const SHORTEST_EVENT_SEC = 3600;

const mayBeRide = (token: Token, index: number, all: Token[]) =>
  is(token, 'time', 'number') &&
  !is(all[index - 1], 'count', 'at') &&
  valueOf(token) * (is(token, 'number') ? 60 : 1) >= SHORTEST_RIDE_SEC;

/** "Meeting in 2 hours" has a noun before the "in", though it may have been dropped as small talk. */
const looksAhead = (token: Token, near: Near, text: string) =>
  is(token, 'in') &&
  /\p{L} $/u.test(text.slice(0, token.from)) &&
  (!near(-1) || is(near(-1), 'goal', 'dash', ...CLAUSE_ENDS));

const isOfEvent = (time: Token, next?: Token) =>
  is(next, 'goal') &&
  valueOf(time) > SHORTEST_EVENT_SEC &&
  EVENTS.some((style) => style === next?.style);

/** Beside the length of the ride, "meeting in 2 hours", "a 5 hour sportive" and "8 hours a week" are no part of it. */
export function otherTime(tokens: Token[], reading: Reading): Rule {
  const lengths = tokens.filter(mayBeRide);
  return (token, near) => {
    const isAhead = looksAhead(token, near, reading.text);
    const time = isAhead ? near(1) : token;
    if (!time || !is(time, 'time') || !lengths.includes(time) || lengths.length < 2)
      return undefined;
    const isOfLife = /^ ((a|per|each) week|shift|day|drive|flight|commute|meeting)\b/.test(
      reading.text.slice(time.to),
    );
    const hasOwnWord = isAhead || is(near(1), 'sport');
    if (!hasOwnWord && !isOfLife && !isOfEvent(time, near(1))) return undefined;
    reading.notes.add('note.otherTime', { words: reading.quote([time]) });
    return [[], hasOwnWord ? 2 : 1];
  };
}

/** "It's 6:15 and I must be off by 7" leaves 45 min. */
export function timeLeft(tokens: Token[], { text }: Reading): Token[] {
  const follows = (words: RegExp) => (token: Token) =>
    (token.doubt === 'clock' || is(token, 'number', 'otherUnit')) &&
    words.test(text.slice(0, token.from));
  const [now, end] = [/\b(its|it is)( now)? $/, /\b(at|by|until|till) $/].map((words) =>
    tokens.find(follows(words)),
  );
  if (now?.doubt !== 'clock' || !end || end.from < now.from) return tokens;
  const endMin = valueOf(end) * (end.doubt === 'clock' || valueOf(end) > 24 ? 1 : 60);
  const seconds = ((endMin - valueOf(now) + DIAL_MIN) % DIAL_MIN) * 60;
  return tokens.flatMap((token): Token[] => {
    if (token.from < now.from || token.from > end.from) return [token];
    const time: Token = { tag: 'time', values: [seconds], from: now.from, to: end.to };
    return token === now ? [{ ...time, tag: 'total', values: [] }, time] : [];
  });
}
