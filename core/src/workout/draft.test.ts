import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aWorkout, step, THRESHOLD_INTERVALS } from '../testing/records';
import * as drafts from './draft';
import { followSaved, revertTo, statusOf } from './draftMerge';
import { toIntervals } from './intervals';
import * as edits from './rowEdits';
import { nudgeDuration, nudgeTarget, roundsRange, setField, typeInto } from './rowFields';
import { countIntervals, intervalsOf } from './rows';
import { workoutSchema } from './schema';
import { readCount, readTarget } from './typedValues';

const { draftOf, editRows, endTyping, obstacleOf, rename, undoEdit, redoEdit, workoutOf } = drafts;

const saved = aWorkout();
const rowsIn = (draft) => draft.history.present.rows;
const targetsIn = (draft) => workoutOf(draft).intervals.map((each) => each.targetPct);
const onRow = (draft, at, edit, gesture?) =>
  editRows(draft, (rows) => edit(rows, rows[at % rows.length]), gesture);
const inPlace = (change) => (rows, row) => edits.replaceRow(rows, change(row, rows));
const typingTarget = (text) =>
  inPlace((row) =>
    edits.withStep(row, 0, typeInto(row.steps[0], 'targetPct', text, readTarget(text, 250))),
  );
const typeTarget = (draft, at, ...texts) =>
  texts.reduce((typed, text) => onRow(typed, at, typingTarget(text), 'target'), draft);

test('a set is changed once, and what is typed counts before the field is left', () => {
  const draft = typeTarget(draftOf(saved), 1, '9', '90');
  expect(targetsIn(draft)).toEqual([55, 90, 50, 90, 50, 90, 45]);
  expect(workoutOf(undoEdit(draft))).toEqual(saved);
});

test('a faulty value blocks the workout, and leaves none of its own beginnings behind', () => {
  const draft = endTyping(typeTarget(draftOf(saved), 1, '9', '90', '900'));
  expect(obstacleOf(draft.history.present)).toBe('field');
  expect(rowsIn(draft)[1].steps[0]).toMatchObject({
    targetPct: 100,
    typed: { targetPct: { text: '900', fault: 'outOfRange' } },
  });
  const stepped = inPlace((row) => edits.withStep(row, 0, setField(row.steps[0], 'targetPct', 95)));
  expect(obstacleOf(onRow(draft, 1, stepped).history.present)).toBeNull();
});

test('an interval equal to its neighbour is a row of its own, ahead of the cool-down', () => {
  const add = (draft) => editRows(draft, (rows) => edits.addRow(rows, 'interval'));
  const draft = add(add(draftOf(saved)));
  expect(rowsIn(draft).map((row) => [row.rounds, row.steps[0].kind])).toEqual([
    [1, 'warmup'],
    [3, 'work'],
    [1, 'work'],
    [1, 'work'],
    [1, 'cooldown'],
  ]);
  expect(draft.openId).toBe(rowsIn(draft)[3].id);
});

test('one round can be changed alone', () => {
  const apart = onRow(draftOf(saved), 1, (rows, row) => edits.separateRound(rows, row, 2));
  const open = rowsIn(apart).findIndex((row) => row.id === apart.openId);
  expect(targetsIn(typeTarget(apart, open, '110'))).toEqual([55, 100, 50, 100, 50, 110, 45]);
});

test('a workout that is empty, too short, too long or unnamed says which', () => {
  const obstacle = (...steps) =>
    obstacleOf(draftOf(aWorkout({ intervals: toIntervals(steps) })).history.present);
  expect(obstacle()).toBe('empty');
  expect(obstacle(step('work', 299, 70))).toBe('tooShort');
  expect(obstacle(...Array(6).fill(step('work', 3600, 70)))).toBe('tooLong');
  expect(obstacleOf(rename(draftOf(saved), ' ').history.present)).toBe('name');
});

test('the 201st interval is refused', () => {
  const full = draftOf(aWorkout({ intervals: toIntervals(Array(200).fill(step('work', 30, 70))) }));
  expect(editRows(full, (rows) => edits.addRow(rows, 'interval'))).toBeNull();
  expect(roundsRange(rowsIn(full), rowsIn(full)[0])).toEqual({ min: 1, max: 200 });
});

test('the buttons step to round values, and back the same way', () => {
  expect([10, 55, 60, 97, 150, 180, 3600].map((sec) => nudgeDuration(sec, 1))).toEqual([
    15, 60, 75, 105, 180, 240, 3600,
  ]);
  for (let sec = 10; sec < 3600; sec = nudgeDuration(sec, 1)) {
    expect(nudgeDuration(nudgeDuration(sec, 1), -1)).toBe(sec);
  }
  expect([nudgeTarget(88, 1), nudgeTarget(88, -1), nudgeTarget(30, -1)]).toEqual([90, 85, 30]);
});

describe('any run of edits', () => {
  const anyEdit = fc.oneof(
    fc.constantFrom(
      ...['interval', 'recovery', 'set'].map((kind) => (rows) => edits.addRow(rows, kind)),
      ...[1, -1].map((by) => (rows, row) => edits.moveRow(rows, row, by)),
      (rows, row) => (rows.length > 1 ? edits.removeRow(rows, row) : edits.duplicateRow(rows, row)),
      edits.duplicateRow,
      inPlace((row) => (row.isSet ? edits.withExtraStep(row) : edits.repeated(row))),
      inPlace((row) => edits.withStepEarlier(row, row.steps.length - 1)),
      inPlace((row) => (row.steps.length > 1 ? edits.withoutStep(row, 1) : row)),
    ),
    fc.constantFrom('80', '300 W', '9000', 'abc').map(typingTarget),
    fc
      .constantFrom('1', '7', '60', '0')
      .map((text) =>
        inPlace((row, rows) =>
          row.isSet ? typeInto(row, 'rounds', text, readCount(text, roundsRange(rows, row))) : row,
        ),
      ),
  );
  const anyDraft = fc
    .array(fc.tuple(fc.nat(), anyEdit), { maxLength: 40, size: 'max' })
    .map((run) => run.reduce((draft, step) => onRow(draft, ...step) ?? draft, draftOf(saved)));
  const holds = (check) => fc.assert(fc.property(anyDraft, fc.nat(), check));

  test('keeps ids apart, and gives a valid workout or an obstacle', () => {
    holds((draft) => {
      expect(new Set(rowsIn(draft).map((row) => row.id)).size).toBe(rowsIn(draft).length);
      expect(countIntervals(rowsIn(draft))).toBeLessThanOrEqual(200);
      const obstacle = obstacleOf(draft.history.present);
      if (obstacle === 'field') return;
      expect(workoutSchema.safeParse(workoutOf(draft)).success).toBe(obstacle === null);
    });
  });

  test('undoes to the start and redoes to the end', () => {
    holds((draft) => {
      const { past } = draft.history;
      const undone = past.reduce(undoEdit, draft);
      expect(workoutOf(undone)).toEqual(saved);
      expect(rowsIn(past.reduce(redoEdit, undone))).toEqual(rowsIn(endTyping(draft)));
    });
  });

  test('leaves sets whose rounds come apart without changing the workout', () => {
    holds((draft, seed) => {
      const rows = rowsIn(draft);
      for (const row of rows) {
        const apart = edits.separateRound(rows, row, seed % row.rounds);
        expect(intervalsOf(apart.rows)).toEqual(intervalsOf(rows));
      }
    });
  });
});

const shorter = THRESHOLD_INTERVALS.slice(0, 4);

describe('a coach edit', () => {
  const reply = { workout: { ...saved, name: '2x8', intervals: shorter }, notes: ['Cut.'] };

  test('is undone in one step, with its notes', () => {
    const before = typeTarget(draftOf(saved), 0, '60');
    const undone = undoEdit(drafts.withCoachEdit(before, reply));
    expect(workoutOf(undone)).toEqual(workoutOf(before));
    expect(undone.report).toBeNull();
  });

  test('keeps its notes, but not its list of changes, after an edit by hand', () => {
    const edited = typeTarget(drafts.withCoachEdit(draftOf(saved), reply), 0, '60');
    expect(edited.report).toEqual({ job: 'edited', notes: ['Cut.'] });
  });

  test('renames only a workout that the coach named and the rider has not saved', () => {
    const generated = draftOf({ ...saved, origin: 'free_coach', saved: false });
    const nameAfter = (draft) => workoutOf(drafts.withCoachEdit(draft, reply)).name;
    const again = { ...reply, workout: { ...saved, name: '3x8 again' } };
    expect(nameAfter(generated)).toBe('2x8');
    expect(
      workoutOf(drafts.withCoachEdit(drafts.withCoachEdit(generated, reply), again)).name,
    ).toBe('3x8 again');
    expect(nameAfter(rename(generated, 'Mine'))).toBe('Mine');
    expect(nameAfter(draftOf(saved))).toBe(saved.name);
  });
});

describe('when the saved workout changes', () => {
  const theirs = aWorkout({ id: saved.id, intervals: shorter, version: 2 });
  const edited = typeTarget(draftOf(saved), 0, '60');

  test('an untouched draft follows it, and cannot be undone to the stale one', () => {
    const followed = followSaved(undoEdit(edited), theirs);
    expect(statusOf(followed, theirs)).toBe('saved');
    expect(workoutOf(redoEdit(undoEdit(followed)))).toEqual(theirs);
  });

  test('a new name and edited intervals are both kept', () => {
    const renamed = { ...saved, name: 'Tuesday', version: 2 };
    const followed = followSaved(edited, renamed);
    expect(statusOf(followed, renamed)).toBe('edited');
    expect([workoutOf(followed).name, targetsIn(followed)[0]]).toEqual(['Tuesday', 60]);
  });

  test('intervals edited on both sides conflict until the rider chooses', () => {
    expect(followSaved(edited, theirs)).toBe(edited);
    expect(statusOf(edited, theirs)).toBe('changedElsewhere');
    expect(statusOf(revertTo(edited, theirs), theirs)).toBe('saved');
    expect(targetsIn(undoEdit(revertTo(edited, theirs)))).toEqual(targetsIn(edited));
  });

  test('a deleted one is told from one that was never saved', () => {
    expect(statusOf(edited, undefined)).toBe('deletedElsewhere');
    expect(statusOf(draftOf({ ...saved, saved: false }), undefined)).toBe('new');
  });
});
