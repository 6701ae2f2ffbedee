import {
  firstValue,
  isEasyEffort,
  isEasyPart,
  isPicked,
  isWholeRide,
  type Change,
  type Selection,
} from '../ask';
import { takeChanges } from './changes';
import type { Clause, Reader } from './clause';
import { comesAfter, is, isFigure } from './word';

/** Above this, a power is no rest, warm-up or cool-down, whatever stands next to it. */
const HARDEST_EASY_PCT = 90;

const RIDE: Selection = { part: 'ride', words: '' };
const isHardTarget = ({ how, figure }: Change) =>
  how === 'to' && figure.unit === 'percent' && firstValue(figure) > HARDEST_EASY_PCT;

/** Whether "A and B" with a figure is better read as two asks: "drop the last rep and cool down 15 min". */
function isFalseList(clause: Clause, subject: Selection[], changes: Change[]) {
  const [opener] = clause.phrases;
  const hasFigure = changes.some(({ how }) => how === 'to' || how === 'by');
  const isMixed = subject.some(isEasyPart) && !subject.every(isEasyPart);
  const isAdjective = is(opener, 'direction') && !opener?.isVerb;
  return (
    subject.length > 1 && hasFigure && (isAdjective || (isMixed && is(opener, 'drop', 'direction')))
  );
}

/** Takes the verbs that mean no more than "make": "put the rests at 60%", "keep it under an hour". */
function takePlainVerbs(clause: Clause) {
  clause.takeAll('change', 'put', 'have');
  if (clause.has('figure', 'direction')) clause.takeAll('keep');
  clause.takeIf(
    (word) =>
      is(word, 'swap') &&
      is(clause.phrases.at(-1), 'figure') &&
      clause.phrases.at(-1)?.lead === 'to',
  );
  // "15 minutes to warm up" and "10 min is enough" end on a word that adds nothing.
  if (clause.has('figure')) clause.takeIf(({ text }) => text.endsWith('enough'));
}

/** "5% harder", "rests 3 min", "one more rep", "nothing above 110%". */
export const adjust: Reader = (clause) => {
  takePlainVerbs(clause);
  const isTimeAvailable = clause.phrases.some((word) => is(word, 'have', 'total'));
  const named = clause.takeSubject();
  const subject =
    isTimeAvailable && named.every(isWholeRide) && !named.some(({ part }) => part === 'everything')
      ? [RIDE]
      : named;
  const removal = clause.find((word) => is(word, 'remove') && is(clause.near(word, 1), 'figure'));
  if (removal)
    clause.left = clause.left.map((word) => (word === removal ? { ...word, tag: 'off' } : word));
  const isFlat = !!clause.take('flat');
  // "Add a 10 min cool-down" names the length of the whole of it.
  const isWhole =
    clause.phrases.some(
      (word) =>
        isFigure(word, 'time') &&
        comesAfter(word, 'a') &&
        is(clause.near(word, 1), 'subject') &&
        !clause.near(word, 1)?.lead,
    ) && /^ ?(add|put|insert|include)/.test(clause.phrases[0]?.text ?? '');
  if (isWhole && subject.every(isEasyPart)) clause.take('add');
  // A longer ride is filled with endurance riding in any case.
  if (subject.every(isWholeRide) && clause.find((word) => word.field === 'time' && word.sign === 1))
    clause.takeIf((word) => word.lead === 'with' && isEasyEffort(word.figure?.effort));
  const changes = takeChanges(clause, subject);
  if (!changes || isFalseList(clause, subject, changes)) return undefined;
  if (subject.some(isEasyPart) && changes.some(isHardTarget) && changes.length > 1)
    return undefined;
  if (subject.every(isWholeRide) || changes[0]?.field !== 'time') clause.take('total');
  // "Between sets" with a time and no noun is about the rests there.
  const between = subject.every(isWholeRide)
    ? clause.takeIf(({ place }) => place?.relation === 'between')
    : undefined;
  if (between)
    return {
      action: 'adjust',
      changes,
      subject: [{ part: 'rests', at: between.place, words: between.text.trim() }],
    };
  if (subject[0]?.part === 'rests') clause.takeIf(({ text }) => text.endsWith('off'));
  return { action: 'adjust', changes, isFlat, subject };
};

/** "Rests as long as the efforts", "equal rest", "recovery half the effort". */
export const matchRests: Reader = (clause) => {
  takePlainVerbs(clause);
  const subject = clause.takeSubject();
  const isEqual = clause.take('equal');
  const share = clause.take('half', 'factor');
  const efforts = clause.takeIf(
    (word) => !!word.subject?.every((one) => one.part === 'reps' && !isPicked(one)),
  );
  clause.takeIf((word) => word.field === 'time');
  clause.take('at');
  if (subject.length !== 1 || subject[0]?.part !== 'rests' || !(isEqual ?? (share && efforts)))
    return undefined;
  const figure = { unit: 'ratio' as const, values: [share ? (share.value ?? 0.5) : 1] };
  return { action: 'adjust', subject, changes: [{ field: 'time', how: 'to', sign: 0, figure }] };
};

/** "Remove the cadence targets". */
export const clearCadence: Reader = (clause) => {
  const isCleared =
    clause.take('remove', 'drop') &&
    clause.takeIf((word) => is(word, 'field') && word.field === 'cadence');
  if (!isCleared || (/drop/.test(clause.phrases[0]?.text ?? '') && !/target/.test(isCleared.text)))
    return undefined;
  clause.takeIf(
    (word) => word.subject?.[0]?.part === 'them' && word.subject[0].isEach === true && !word.lead,
  );
  const figure = { unit: 'number' as const, values: [] };
  return {
    action: 'adjust',
    subject: clause.takeSubject(),
    changes: [{ field: 'cadence', how: 'clear', sign: 0, figure }],
  };
};

/** "First 30 s of each at 140%". */
export const adjustSlice: Reader = (clause) => {
  takePlainVerbs(clause);
  const slice = clause.take('slice')?.slice;
  const subject = clause.takeSubject();
  const changes = slice && takeChanges(clause, subject);
  const isOfEffort = changes?.every(
    ({ field, spread }) => (field === 'power' || field === 'cadence') && !spread,
  );
  return slice && changes && isOfEffort
    ? { action: 'overlay', slice, changes, subject }
    : undefined;
};

/** "Leave the warm-up alone", "same total length", "don't make it longer", "not the last one". */
export const keep: Reader = (clause) => {
  if (
    clause.phrases.some((word) => comesAfter(word, 'only')) &&
    clause.has('keep') &&
    !clause.has('same')
  )
    return undefined;
  const denial = clause.take('not', 'except');
  const verbs = clause.takeAll(
    'keep',
    'same',
    'change',
    ...(denial ? (['remove', 'drop', 'direction'] as const) : []),
  );
  const isKept = denial
    ? !verbs.some((word) => is(word, 'keep', 'same') || word.isComplaint)
    : verbs.some((word) => is(word, 'keep', 'same'));
  const subject = clause.takeSubject();
  const named = clause.take('field')?.field ?? verbs.find((word) => word.field)?.field;
  const isTotal = !!clause.take('total');
  const field = named ?? (isTotal ? 'time' : undefined);
  if (!isKept || (denial && !field && subject.length === 0)) return undefined;
  return {
    action: 'keep',
    field,
    isException: !!denial && verbs.length === 0,
    subject: isTotal && subject.length === 0 ? [RIDE] : subject,
  };
};
