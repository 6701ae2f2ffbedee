import { totalSeconds, type Interval } from '@smart-trainer/core/workout/intervals';
import type { Reading } from '../../language/reading';
import { is, valueOf, type Tag } from '../../language/token';
import { sayDuration } from '../../messages';
import {
  isEnd,
  isHard,
  isRest,
  isLone,
  isRidden,
  isWork,
  leavesOf,
  says,
  secondsIn,
  statedPct,
  type Piece,
} from '../piece';
import type { Layout } from '../structure/layout';

// prettier-ignore
const CUES: Tag[] = [
  'goal', 'easy', 'moderate', 'hard', 'allOut', 'spin', 'steady', 'unbroken', 'surge', 'ramp', 'ladder',
];

/** A time that became the whole ride's may have been meant for its main part. */
function noteWholeRide(phrase: Piece, leaves: Piece[], intervals: Interval[], reading: Reading) {
  const { time, power, level } = phrase;
  if (!time || !isLone(phrase) || secondsIn(phrase) !== totalSeconds(intervals)) return;
  const words = reading.quote([time]);

  const isHeld = power ? power.values.length === 1 : !!level && says(phrase, 'at');
  const slackPct = power ? 1 : 6;
  const held = intervals.filter(
    ({ targetPct }) => Math.abs(targetPct - statedPct(phrase)) < slackPct,
  );
  if (isHeld && isHard(phrase) && held.length > 0 && held.length < intervals.length)
    reading.notes.add('note.readAsTotal', { words, time: sayDuration(totalSeconds(held)) });

  const mayBeMain = says(phrase, 'for')
    ? leaves.filter(isRidden).length > 2
    : leaves.some(isEnd) && !!level && !says(phrase, 'total', 'bike', 'workout');
  if (mayBeMain) reading.notes.add('note.readAsRide', { words });
}

/** Owns up to readings that the workout bears out, but that the rider may not have meant. */
export function noteGuesses(phrases: Piece[], intervals: Interval[], reading: Reading) {
  const leaves = phrases.flatMap(leavesOf);
  const statesPower = leaves.some((phrase) => phrase.power && isWork(phrase));
  const statesCadence = leaves.some(({ cadence, role }) => cadence && !cadence.style && !role);
  const isOnRestsAlone = intervals.every((step) => !step.cadenceRpm || step.kind === 'recovery');
  for (const phrase of leaves) {
    const { level, cadence } = phrase;
    noteWholeRide(phrase, leaves, intervals, reading);
    if (cadence && isRest(phrase) && isOnRestsAlone && !says(phrase, 'at'))
      reading.notes.add('note.readAsRestCadence', { words: reading.quote([cadence]) });
    // The pace of a race depends on the race.
    if (level?.level && !statesPower && reading.quote([level]) === 'race pace')
      reading.notes.add('note.choseLevel', { words: reading.quote([level]) });
    if (!cadence?.style || statesCadence) continue;
    const [words, rpm] = [reading.quote([cadence]), valueOf(cadence)];
    if (!/\d/.test(words) && intervals.some(({ cadenceRpm }) => cadenceRpm === rpm))
      reading.notes.add('note.choseCadence', { words, rpm });
  }
}

/** Says what a session was chosen by, where the rider named no kind of riding. */
export function noteChoice({ blocks }: Layout, name: string, reading: Reading) {
  const isOpen = (block: Piece) =>
    !isRidden(block) && !(block.level ?? block.form ?? block.power ?? block.cadence);
  if (!reading.text || !blocks.every(isOpen)) return;
  const cues = blocks.flatMap(({ tokens }) => tokens.filter((word) => is(word, ...CUES)));
  const words = [...new Set(cues.map((cue) => `“${reading.quote([cue])}”`))].join(', ');
  reading.notes.add(words ? 'note.choseSession' : 'note.choseByFocus', { words, name });
}
