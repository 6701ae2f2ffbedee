import { expect, test } from 'vitest';
import { Notes } from '../../answer';
import { findCount } from '../../language/counts';
import { Reading } from '../../language/reading';
import { rewrite } from '../../language/token';
import { read } from '../../testing/notation';
import { readPhrases } from '../phrases/phrases';
import { takeRefusals } from '../wording/refusals';
import { unhonoured } from './audit';

function doubts(request, workout) {
  const reading = new Reading(request, 250, new Notes());
  const { unwanted, tokens } = takeRefusals(rewrite(reading.tokens, findCount), reading);
  const wishes = { focus: 'threshold', unwanted, bounds: { min: 0, max: Infinity } };
  return unhonoured(readPhrases(tokens, reading), wishes, read(`w10@55 ${workout} c5@45`));
}

// prettier-ignore
test.each([
  ['too few reps', '4x8 at 105%', '4x(8@105 r2@50)-', '3x(8@105 r2@50)-'],
  ['too many reps', '4x8 at 105%', '4x(8@105 r2@50)-', '5x(8@105 r2@50)-'],
  ['a lost repeat', '2 min 120%, 2 min 50%, 6 times', '6x(2@120 r2@50)', '2@120 r2@50'],
  ['swapped powers', '10 min 90%, 5 min 110%', '10@90 5@110', '10@110 5@90'],
  ['the wrong order', '10 min 90%, then 5 min 110%', '10@90 5@110', '5@110 10@90'],
  ['an order that is not reversed', '10 min 90% after 5 min 110%', '5@110 10@90', '10@90 5@110'],
  ['the wrong total', '20 min at 90%, 45 min in all', '20@90 10@65', '20@90 25@65'],
  ['the wrong level', '2x15 tempo', '2x(15@82 r5@50)-', '2x(15@97 r5@50)-'],
  ['a cadence on the rests', '3x5 at 90%, 60 rpm', '3x(5@90/60 r2@50)-', '3x(5@90 r2@50/60)-'],
  ['a rest of another share', '3x4 at 110%, equal rest', '3x(4@110 r4@50)-', '3x(4@110 r2@50)-'],
  ['a lost exception', '2x8 at 95%, last one at 105%', '8@95 r2@50 8@105', '8@105 r2@50 8@95'],
  ['a misplaced surge', '2x5 at 90%, last 1 min of each at 120%', '2x(4@90 1@120 r2@50)-', '2x(1@120 4@90 r2@50)-'],
  ['the wrong period', '15 s at 150% every 3 min', '4x(165s@68 15s@150)', '4x(3@68 15s@150)'],
  ['a flat ramp', '9 min ramp 70-90%', '3@70 3@80 3@90', '9@80'],
  ['what was refused', 'no sprints', '20@90', '20@90 15s@180'],
])('notices %s', (_, request, right, wrong) => {
  expect(doubts(request, right)).toEqual([]);
  expect(doubts(request, wrong)).not.toEqual([]);
});
