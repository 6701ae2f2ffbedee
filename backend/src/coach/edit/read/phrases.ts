/**
 * slice  = ("first" | "last") time | ordinal "half"
 * period = "every" time
 * place  = beside | ("start" | "end" | "middle") ("of" selection)?
 * led    = preposition? (subject | level | figure)
 */
import { isWholeRide, type Place } from '../ask';
import { fuseAll, type Cursor, type Rule } from './cursor';
import { NAME } from './modifiers';
import { takeBeside, takeSelection, takeSubject } from './selection';
import { after, all, is, TIME, valueOf, type Word } from './word';

const slice: Rule = (cursor) => {
  cursor.take('for', 'in', 'on');
  const place = cursor.take('ordinal')?.value ?? 0;
  const side = place === 1 ? 'start' : 'end';
  if ([1, 2, -1].includes(place) && cursor.take('half'))
    return { tag: 'slice', slice: { side, isHalf: true } };
  const time = cursor.take(all(TIME, { series: undefined }, () => !cursor.sees(1, NAME)));
  return time && Math.abs(place) === 1
    ? { tag: 'slice', slice: { side, seconds: valueOf(time) } }
    : undefined;
};

const period: Rule = (cursor) => {
  const time = cursor.take({ said: 'every' }) && cursor.take(TIME);
  return time && { ...time, lead: 'each' };
};

const side: Rule = (cursor) => {
  const lead = cursor.take('at', 'in', 'to', 'on', 'for')?.tag;
  // "The middle" and "the middle one" pick an interval.
  const picks = () => cursor.sees(1, NAME) || (!lead && cursor.sees(0, after('the')));
  const word = cursor.take(
    'start',
    'end',
    'spread',
    all({ trait: 'middle' }, () => !picks()),
  );
  if (!word) return undefined;
  const relation = (word.trait ?? word.tag) as Place['relation'];
  // With no preposition it is a verb, whose object follows: "finish each interval with…".
  const takeAnchor = (from: Cursor) =>
    (from.take(
      'of',
      'in',
      all('for', () => !lead),
    ) ?? !lead)
      ? takeSelection(from)
      : undefined;
  const anchor = cursor.attempt(takeAnchor);
  if (!anchor && relation === 'middle') cursor.take('in');
  return {
    tag: 'place',
    relation,
    anchor: anchor && isWholeRide(anchor) ? undefined : anchor,
    lead,
  };
};

const beside: Rule = (cursor) => {
  cursor.take('to', 'in');
  const place = takeBeside(cursor);
  return place && { tag: 'place', ...place };
};

/** A phrase, with the preposition before it. */
const led =
  (rule: Rule): Rule =>
  (cursor) => {
    const lead = cursor.take({
      tag: ['to', 'by', 'at', 'of', 'from', 'in', 'for', 'on', 'off', 'with', 'old'],
    });
    const meaning = rule(cursor);
    return meaning && { ...meaning, lead: lead?.tag };
  };

const subject = led((cursor) => {
  const found = takeSubject(cursor);
  return found && { tag: 'subject', subject: found, part: found[0]?.part, level: found[0]?.level };
});

const levelAsPower = led((cursor) => {
  const level = cursor.take('level')?.level;
  cursor.take({ part: 'ride' });
  return level && { tag: 'figure', unit: 'effort', effort: level };
});

const single = led((cursor) => cursor.take((word) => is(word, 'figure', 'style', 'field', 'half')));

/** Joins the words of one clause into subjects, places, slices and figures. */
export const toPhrases = (words: readonly Word[]) =>
  fuseAll(words, [slice, period, side, beside, subject, levelAsPower, single]);
