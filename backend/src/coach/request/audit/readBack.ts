import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { SHORTEST_RIDE_SEC } from '../../language/bounds';
import type { Reading } from '../../language/reading';
import { flatten, is, valueOf, type Tag, type Token } from '../../language/token';
import { RESTFUL_PCT } from '../../outline/anatomy';
import { isSet, stepsIn, type Outline, type OutlineStep, type Part } from '../../outline/outline';
import { asSets, sayParts } from '../../outline/say';
import {
  hasIntensity,
  isCounted,
  isEnd,
  isHard,
  isLone,
  isRest,
  isRidden,
  namesSession,
  secondsIn,
  type Piece,
} from '../piece';
import { isRestOf } from '../structure/rests';

const MOST_PARTS = 12;

/** The words of a plain request: figures, the names of parts and efforts, and what links them. */
// prettier-ignore
const PLAIN: Tag[] = [
  'time', 'percent', 'watts', 'rpm', 'level', 'ftp', 'form', 'goal', 'easy', 'moderate',
  'hard', 'allOut', 'steady', 'spin', 'warmup', 'cooldown', 'rest', 'rests', 'recovery', 'on', 'off',
  'between', 'x', 'times', 'rep', 'reps', 'set', 'sets', 'main', 'total', 'bike', 'workout', 'at',
  'of', 'for', 'with', 'and', 'then', 'plus', 'comma', 'stop', 'colon', 'dash', 'slash', 'line',
  'blank', 'bullet', 'it', 'them', 'each', 'keep', 'power', 'ramp', 'from',
];

/** A number with no unit is plain only as a count or a pair, or after "x" or "at". `1:30` never is. */
function isPlainWord(word: Token, index: number, words: Token[]) {
  if (!is(word, 'number')) return is(word, ...PLAIN) && word.doubt !== 'clock';
  const [before, next] = [words[index - 1], words[index + 1]];
  return (
    word.link === 'slash' ||
    is(before, 'at') ||
    (is(before, 'x') && valueOf(word) <= 60) ||
    is(next, 'x', 'times', 'reps', 'sets')
  );
}

const withInner = (phrases: Piece[]): Piece[] =>
  phrases.flatMap((phrase) => [phrase, ...withInner(phrase.parts ?? [])]);

/** Whether the phrases can fit together in one way only: one effort or set and its rest, or a bare list of steps. */
function hasPlainShape(main: Piece[], hasSets: boolean) {
  const ridden = main.filter(isRidden);
  const isStep = (phrase: Piece) => isLone(phrase) && (hasIntensity(phrase) || isRest(phrase));
  const isList =
    !hasSets &&
    ridden.length > 0 &&
    main.every((one) => isStep(one) || !namesSession(one)) &&
    ridden.every(isStep);
  const efforts = main.filter((phrase) => !isRestOf(phrase));
  const areSingle = [
    efforts.filter(({ time }) => time),
    efforts.filter(hasIntensity),
    ridden.filter((phrase) => isRestOf(phrase)),
    ridden.filter(isCounted),
  ].every((alike) => alike.length <= 1);
  return (isList || areSingle) && !isRest(ridden[0]);
}

/** Runs of loose steps, such as the rounds of a set that has an exception, are told as sets too. */
function condensed(parts: Part[]): Part[] {
  const runs: (Part | OutlineStep[])[] = [];
  for (const part of parts) {
    const run = runs.at(-1);
    if (isSet(part) || part.endPct) runs.push(part);
    else if (Array.isArray(run)) run.push(part);
    else runs.push([part]);
  }
  return runs.flatMap((run) => (Array.isArray(run) ? asSets(run) : run));
}

/**
 * Phrases that each pass the audit can still be put together wrongly, and only the rider can tell. So
 * a request goes without an account of how it was read only if both its words and its shape are plain.
 */
export function readBack(phrases: Piece[], outline: Outline, steps: Step[], reading: Reading) {
  const totalSec = totalSeconds(steps);
  const isTotal = (phrase: Piece) => isLone(phrase) && secondsIn(phrase) === totalSec;
  const main = withInner(phrases)
    .filter((phrase) => !isEnd(phrase))
    .map((phrase) => (isTotal(phrase) ? { ...phrase, time: undefined } : phrase));
  const hasSets = outline.main.some(isSet);
  // Of two times that are both long enough for a ride, one may be about something else.
  const hasRivals =
    phrases.some(isTotal) &&
    main.some((one) => isLone(one) && !isHard(one) && secondsIn(one) >= SHORTEST_RIDE_SEC);
  // The "w" of "at 130 w 30 s off" may be "with", and nobody rests from efforts so easy.
  const isIdle = hasSets && stepsIn(outline.main).every((step) => step.targetPct <= RESTFUL_PCT);
  const isPlain = flatten(reading.tokens).every(isPlainWord) && hasPlainShape(main, hasSets);
  if (isPlain && !hasRivals && !isIdle) return;
  // A steady ride has no main set but its filler.
  const parts =
    outline.main.length > 0 ? outline.main : steps.filter(({ kind }) => kind === 'work');
  const riding = sayParts(condensed(parts), '; ', MOST_PARTS);
  if (riding) reading.notes.add('note.readBack', { riding });
}
