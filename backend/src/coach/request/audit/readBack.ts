import type { Notes } from '../../answer';
import { isSet, type Outline, type OutlineStep, type Part } from '../../outline/outline';
import { asSets, sayParts } from '../../outline/say';
import {
  hasIntensity,
  isCounted,
  isEnd,
  isLone,
  isRest,
  isRidden,
  isRise,
  namesSession,
  says,
  secondsIn,
  type Piece,
} from '../piece';
import { isRestOf } from '../structure/rests';

const MOST_PARTS = 12;

const withInner = (phrases: Piece[]): Piece[] =>
  phrases.flatMap((phrase) => [phrase, ...withInner(phrase.parts ?? [])]);

/** Whether the phrases can fit together in one way only: one effort or set and its rest, or a bare list of steps. */
function isPlain(said: Piece[], totalSec: number, hasSets: boolean) {
  const main = withInner(said).filter(
    (phrase) => !isEnd(phrase) && !(isLone(phrase) && secondsIn(phrase) === totalSec),
  );
  if (main.some((phrase) => phrase.pick ?? phrase.every ?? (isRise(phrase) || undefined)))
    return false;
  const ridden = main.filter(isRidden);
  const isList =
    !hasSets &&
    ridden.every((step) => isLone(step) && (hasIntensity(step) || isRest(step))) &&
    !main.some((phrase) => says(phrase, 'repeat', 'alternate', 'for', 'each', 'ordinal'));
  const efforts = ridden.filter((phrase) => !isRestOf(phrase) && phrase.time);
  const isOneSet =
    efforts.length <= 1 &&
    ridden.filter((phrase) => isRestOf(phrase)).length <= 1 &&
    ridden.filter(isCounted).length <= 1 &&
    main.filter((phrase) => !isRestOf(phrase) && namesSession(phrase)).length <= 2;
  return ridden.length === 0 || isList || isOneSet;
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
 * The audit checks each phrase, but phrases that are each borne out can still be put together wrongly,
 * and only the rider can tell. The Editor shows no nesting, so the coach says how it nested them.
 */
export function readBack(phrases: Piece[], { main }: Outline, totalSec: number, notes: Notes) {
  if (main.length === 0 || isPlain(phrases, totalSec, main.some(isSet))) return;
  notes.add('note.readBack', { riding: sayParts(condensed(main), '; ', MOST_PARTS) });
}
