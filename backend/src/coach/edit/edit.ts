import { clamp } from '@smart-trainer/core/range';
import { Decline, type Built, type Notes } from '../answer';
import type { EditTask } from '../coach';
import { takeBounds } from '../language/bounds';
import { findCount } from '../language/counts';
import { hasWarningSigns, Reading } from '../language/reading';
import { flatten, has, is, rewrite, type Rule, type Tag, type Token } from '../language/token';
import { isSameWorkout } from '../outline/anatomy';
import { composeAsWritten } from '../outline/compose';
import { nameAfterEdit } from '../outline/name';
import { apply } from './apply';
import { Clause, COMPARATIVES, PART_NOUNS, QUANTITIES, toClauses } from './clause';
import { asWishes } from './direction';
import { Draft } from './draft';
import { withUnits } from './figures';
import { resize } from './resize';
import type { Target } from './target';

/** Left over, these change the sense of a clause, so the rider is told. */
const MEANINGFUL: Tag[] = [
  ...QUANTITIES,
  'unknown',
  'level',
  'form',
  'goal',
  'ftp',
  'ordinal',
  'ratio',
  'rpe',
  'bpm',
  'distance',
  'otherUnit',
  'sport',
  'foreign',
  'offTopic',
  'heart',
  'score',
  'group',
  'alternate',
  'above',
  'below',
  'reverse',
  'ladder',
];

/** "4 reps instead of 3" and "12 min, not 10" only repeat what is there now. */
const dropOldValue: Rule = (token, near) => {
  const isContrast =
    is(token, 'instead') ||
    (is(token, 'not') &&
      is(near(-1), 'comma', ...QUANTITIES, ...PART_NOUNS) &&
      near(-2) !== undefined);
  if (!isContrast || !is(near(1), ...QUANTITIES, 'level')) return undefined;
  let length = 1;
  while (is(near(length), ...QUANTITIES, 'level')) length++;
  return is(token, 'not') && is(near(1), 'level') ? undefined : [[], length];
};

/** "Not the intervals" spares them, where "no intervals" removes them. */
const spare =
  (reading: Reading): Rule =>
  (token, near) =>
    is(token, 'not') && is(near(1), ...PART_NOUNS) && reading.quote([token]) === 'not'
      ? [[{ ...token, tag: 'keep' }], 1]
      : undefined;

const isVague = (tokens: Token[]) =>
  !has(tokens, ...QUANTITIES, 'level', 'form', 'remove', 'not', 'add', 'keep', 'same');

/** "Too hard, drop it 5%" and "longer rests, 4 min" say one thing twice. The figure is what counts. */
function isSpelledOutBy(tokens: Token[], next?: Token[]) {
  if (!next || !isVague(tokens)) return false;
  if (has(tokens, 'too'))
    return (
      !has(next, 'too', 'keep', 'same') &&
      has(
        next,
        ...QUANTITIES,
        ...COMPARATIVES,
        'remove',
        'drop',
        'add',
        'another',
        'level',
        'form',
        'not',
      ) &&
      !(
        has(tokens, ...PART_NOUNS) &&
        has(next, ...PART_NOUNS) &&
        !next.some((token) => is(token, ...PART_NOUNS) && has(tokens, token.tag))
      )
    );
  if (has(next, ...PART_NOUNS, 'keep', 'total')) return false;
  const isOfTime =
    has(tokens, 'longer', 'shorter') ||
    (has(tokens, 'more', 'less') && has(tokens, 'rest', 'rests', 'recovery'));
  if (isOfTime)
    return has(next, 'time', 'number') && !(has(next, 'it') && has(tokens, 'reps', 'rests'));
  if (has(tokens, 'cadence')) return has(next, 'rpm', 'number');
  return (
    has(tokens, 'harder', 'easier', 'raise', 'lower') && has(next, 'percent', 'watts', 'number')
  );
}

function applyAll(tokens: Token[], draft: Draft) {
  const runs = toClauses(tokens).map((clause) => asWishes(clause.tokens));
  let subject: Token[] = [];
  let inherited: Target | undefined;
  const lost: Token[] = [];
  runs.forEach((run, index) => {
    if (isSpelledOutBy(run, runs[index + 1])) {
      subject = has(runs[index + 1] ?? [], ...PART_NOUNS, 'ordinal')
        ? []
        : run.filter((token) => is(token, ...PART_NOUNS, 'ordinal', 'cadence'));
      draft.reading.leaveOut(...run.filter((token) => is(token, 'unknown')));
      return;
    }
    const goesOn =
      has(run, 'them') ||
      !has(run, 'it', 'total', 'everything', 'change', ...COMPARATIVES, 'drop', 'add') ||
      (has(run, ...COMPARATIVES) && !has(run, 'it', 'time') && run.length <= 2);
    const said = [...subject, ...withUnits(run, subject, runs[index - 1] ?? [], draft)];
    const { clause, target, isDone } = apply(
      new Clause(said),
      goesOn ? inherited : undefined,
      draft,
    );
    const isIdle = run.every((token) =>
      is(
        token,
        'it',
        'them',
        'workout',
        'bike',
        'change',
        'slightly',
        'for',
        'too',
        'in',
        'of',
        'length',
        'total',
        'warmedUp',
        'earlier',
        'tomorrow',
      ),
    );
    draft.reading.leaveOut(
      ...(isDone || isIdle ? clause.left.filter((token) => is(token, ...MEANINGFUL)) : run),
    );
    if (isDone)
      lost.push(
        ...clause.left.filter(
          (token) => is(token, ...QUANTITIES) && !clause.says('keep', 'same', 'too', 'from'),
        ),
      );
    const isSubjectFirst =
      run.findIndex((token) => is(token, ...PART_NOUNS, 'ordinal', 'them')) <=
      Math.max(
        0,
        run.findIndex((token) => is(token, ...QUANTITIES, 'longer', 'shorter')),
      );
    [subject, inherited] = [
      [],
      isSubjectFirst || !has(runs[index + 1] ?? [], ...COMPARATIVES) ? target : undefined,
    ];
  });
  return lost;
}

/** Changes what an instruction asks for, and leaves the rest as it is. */
export function edit(task: EditTask, notes: Notes): Built {
  const reading = new Reading(task.instruction, task.ftpWatts, notes);
  if (hasWarningSigns(reading)) throw new Decline('decline.medical');
  const all = flatten(reading.tokens);
  if (
    has(all, 'offTopic', 'foreign', 'file', 'sport') &&
    !has(all, 'time', 'percent', 'watts', 'rpm')
  )
    throw new Decline('decline.unclearEdit');
  if (has(all, 'ailment')) notes.add('note.ailment');

  const draft = new Draft(task.intervals, reading);
  const { bounds, tokens } = takeBounds(reading.tokens, reading);
  const lost = applyAll(
    rewrite(rewrite(tokens, findCount), dropOldValue, spare(reading)).filter(
      (token) => !is(token, 'ailment'),
    ),
    draft,
  );
  // Half of an edit is worse than none, and a decline costs nothing.
  if (lost.length > 0)
    throw new Decline('decline.lostFigure', { words: reading.quote(lost.slice(0, 1)) });
  const hasOtherLengths =
    draft.anatomy.efforts.length > 0 &&
    draft.anatomy.efforts.map((step) => step.durationSec).join() !==
      new Draft(task.intervals, reading).anatomy.efforts.map((step) => step.durationSec).join();
  const keepsMain = hasOtherLengths || draft.anatomy.efforts.some((step) => draft.kept.has(step));
  if (draft.wantedSec !== undefined) resize(Math.round(draft.wantedSec), keepsMain, draft);
  for (const step of draft.steps) step.targetPct = clamp(step.targetPct, bounds);
  if (bounds.longestEffortSec) {
    for (const step of draft.anatomy.efforts)
      step.durationSec = Math.min(step.durationSec, bounds.longestEffortSec);
  }

  if (draft.steps.length === 0) throw new Decline('decline.nothing');
  const intervals = composeAsWritten(draft.steps, notes);
  reading.reportUnused();
  if (isSameWorkout(task.intervals, intervals))
    throw new Decline(reading.isAllUsed ? 'decline.noChange' : 'decline.unclearEdit');
  return { name: nameAfterEdit(task, intervals), intervals };
}
