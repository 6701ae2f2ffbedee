import {
  isEasyEffort,
  isEasyPart,
  isPicked,
  isWholeRide,
  plainNumber,
  type Change,
  type Selection,
} from '../ask';
import { takeChanges } from './changes';
import { about, WISH, type Clause, type Reader } from './clause';
import { after, all, is, not, NUMBER, placeOf, TIME, type Word } from './word';

/** Takes the words that mean no more than "make": "put the rests at 60%", "keep it under an hour". */
function takePlainVerbs(clause: Clause) {
  clause.takeAll('change', 'put', 'have');
  if (clause.says('figure', 'direction', 'adjective')) clause.takeAll('keep');
  if (clause.says({ tag: 'figure', lead: 'to' })) clause.take('swap');
  if (clause.says({ unit: 'time', lead: 'to' }, { series: 'pair', lead: 'to' }))
    clause.take('scale', 'reverse');
  if (clause.says({ part: 'rests' }) && clause.says({ tag: 'figure', lead: 'with' }))
    clause.take('replace');
  if (clause.says({ tag: 'direction', isVerb: true })) clause.take('out');
}

/** With no noun, "between sets" is about the rests there, and "I have" or "in total" about the ride. */
function takeImpliedSubject(clause: Clause, named: Selection[]): Selection[] {
  const mayBeRests = named.every((one) => isWholeRide(one) || (one.part === 'rests' && !one.at));
  const isBeside = ({ relation, anchor }: Word) =>
    named[0]?.part === 'rests' &&
    (relation === 'after' || relation === 'before') &&
    !!anchor &&
    !clause.says('add', 'put');
  const between = mayBeRests && clause.take({ relation: 'between' }, isBeside);
  if (between)
    return [{ ...named[0], part: 'rests', at: placeOf(between), words: between.text.trim() }];
  if (named.some(({ part, except }) => part === 'ride' && except)) clause.take('total');
  if (!named.every(isWholeRide) || named[0]?.part === 'everything') return named;
  const isOfWhole = clause.take('total', { relation: 'spread', anchor: undefined });
  if (
    isOfWhole &&
    clause.says({ unit: ['rpm', 'percent', 'watts'] }, { field: 'cadence' }) &&
    !clause.says(TIME, { field: 'time' })
  )
    return [{ part: 'everything', words: '' }];
  return (isOfWhole ?? clause.says('have')) ? [{ part: 'ride', words: '' }] : named;
}

/** "5% harder", "rests 3 min", "one more rep", "nothing above 110%". */
export const adjust: Reader = (clause) => {
  takePlainVerbs(clause);
  const subject = takeImpliedSubject(clause, clause.takeSubject());
  const isFlat = !!clause.take('flat');
  // "Cadence on the reps, 105".
  if (clause.says('field'))
    clause.take(
      all(
        'comma',
        clause.behind('subject'),
        clause.before(all(NUMBER, (word) => word === clause.phrases.at(-1))),
      ),
    );
  if (subject[0]?.part === 'rests' && clause.says({ relation: 'between' })) clause.take('off');
  // "Shorter and harder intervals" says both of the intervals.
  if (!subject.every(isWholeRide) && !subject.some(isEasyPart))
    clause.take(
      all(
        { said: ['and', 'but'] },
        clause.behind('direction'),
        clause.before(all('direction', clause.before('subject'))),
      ),
    );
  // "Add a 10 min cool-down" gives the length of the whole of it.
  const wholeLength = all(
    TIME,
    after('a'),
    clause.before(all({ lead: undefined }, about(isEasyPart))),
  );
  clause.take(
    all(
      'add',
      not({ said: ['+', 'plus', 'another', 'extra', 'additional'] }),
      clause.before(wholeLength),
    ),
  );
  // A longer ride is filled with endurance riding in any case.
  if (subject.every(isWholeRide) && clause.says({ field: 'time', sign: 1 }))
    clause.take(({ lead, effort }) => lead === 'with' && isEasyEffort(effort));

  const changes = takeChanges(clause, subject);
  return changes && { action: 'adjust', changes, isFlat, subject };
};

/** "Rests as long as the efforts", "equal rest", "recovery half the effort". */
export const matchRests: Reader = (clause) => {
  takePlainVerbs(clause);
  const subject = clause.takeSubject();
  const isEqual = clause.take('equal');
  const share = clause.take('half', 'factor');
  const efforts = clause.take(about((one) => one.part === 'reps' && !isPicked(one)));
  clause.takeAll({ tag: 'field', field: 'time' }, 'at');
  clause.take(({ relation, anchor }) => relation === 'before' && !!anchor && isWholeRide(anchor));
  const isOfRests = subject.length === 1 && subject[0]?.part === 'rests';
  if (!isOfRests || !(isEqual ?? (share && efforts))) return undefined;
  const figure = { unit: 'ratio' as const, values: [share ? (share.value ?? 0.5) : 1] };
  return { action: 'adjust', subject, changes: [{ field: 'time', how: 'to', sign: 0, figure }] };
};

/** "The cool-down as long as the warm-up". */
export const match: Reader = (clause) => {
  takePlainVerbs(clause);
  clause.take('for');
  const [subject, models] = [clause.take('subject')?.subject, clause.take('subject')?.subject];
  const [model, another] = models ?? [];
  const isOfLength = /long|length/.test(clause.take('equal')?.said ?? '');
  return subject && model && !another && isOfLength
    ? { action: 'match', model, subject }
    : undefined;
};

/** "Remove the cadence targets". To "drop the cadence" is to lower it. */
export const clearCadence: Reader = (clause) => {
  const cadence = clause.take({ tag: 'field', field: 'cadence' });
  const verb = clause.take(
    'remove',
    'unwanted',
    all('drop', () => !!cadence?.said.includes('target')),
    all('put', () => clause.says('off', 'out')),
  );
  if (is(verb, 'put')) clause.take('off', 'out');
  if (!cadence || !verb) return undefined;
  const changes: Change[] = [{ field: 'cadence', how: 'clear', sign: 0, figure: plainNumber(0) }];
  const subject = clause.takeSubject().filter(({ part }) => part !== 'them');
  return {
    action: 'adjust',
    subject: subject.length > 0 ? subject : [{ part: 'everything', words: '' }],
    changes,
  };
};

/** "First 30 s of each at 140%". */
export const adjustSlice: Reader = (clause) => {
  takePlainVerbs(clause);
  const slice = clause.take('slice')?.slice;
  // "A kick at 115%" has its power, and needs no name.
  if (clause.says({ unit: ['percent', 'watts', 'number'] }))
    clause.take(
      all(
        { tag: ['figure', 'subject'] },
        after('a'),
        (word) => word.effort === 'sprint' || word.level === 'sprint',
      ),
    );
  const subject = clause.takeSubject();
  const changes = slice && takeChanges(clause, subject);
  const isOfEffort = ({ field, spread }: Change) =>
    (field === 'power' || field === 'cadence') && !spread;
  return slice && changes?.every(isOfEffort)
    ? { action: 'overlay', slice, changes, subject }
    : undefined;
};

/** "Start at 90%" is about the first effort. */
export const startAt: Reader = (clause) => {
  const verb = clause.take({ relation: 'start', lead: undefined, anchor: undefined });
  const subject: Selection[] = [{ part: 'reps', places: [1], words: verb?.said ?? '' }];
  const isAsked = verb && clause.left.length === 1 && clause.says({ tag: 'figure', lead: 'at' });
  const changes = isAsked ? takeChanges(clause, subject) : undefined;
  return changes && { action: 'adjust', subject, changes };
};

/** "Take the extra time out of the warm-up". */
export const makeUp: Reader = (clause) => {
  clause.take('makeUp');
  return { action: 'keep', field: 'time', subject: [], givers: clause.takeSubject() };
};

/** "Same for the cool-down". */
export const ditto: Reader = (clause) => {
  const isLed = clause.says({ tag: 'subject', lead: ['for', 'with', 'to', 'on', 'in'] });
  return isLed && clause.take({ said: 'same' })
    ? { action: 'ditto', subject: clause.takeSubject() }
    : undefined;
};

/** "…and add it to the cool-down", "…and take it off the cool-down". */
export const handOn: Reader = (clause) => {
  const verb = clause.take('add', 'put');
  const isAsked = verb && clause.take({ part: ['it', 'them'], lead: undefined });
  const isTaken = is(verb, { said: 'take' });
  const subject = clause.take({
    tag: 'subject',
    lead: isTaken ? ['off', 'from'] : ['to', 'on'],
  })?.subject;
  return isAsked && subject && { action: 'ditto', sign: isTaken ? -1 : 1, subject };
};

/** "Leave the warm-up alone", "same total length", "don't make it longer", "not the last one". */
export const keep: Reader = (clause) => {
  const denial = clause.take('not', 'except');
  // "Keep only the first two" removes the others.
  const isKept = clause.says('same') || !clause.says(after('only'));
  const verbs = denial
    ? clause.takeAll(
        (word) =>
          clause.isEarlier(denial, word) && is(word, 'change', 'add', 'remove', 'drop', WISH),
      )
    : clause.takeAll('keep', 'same');
  if (denial && verbs.length === 0 && denial !== clause.phrases[0]) return undefined;
  const subject = clause.takeSubject();
  const isTotal = clause.take('total');
  const field =
    clause.take('field')?.field ?? verbs.find((verb) => verb.field)?.field ?? (isTotal && 'time');
  if (denial ? !field && subject.length === 0 : !isKept || verbs.length === 0) return undefined;
  return { action: 'keep', field, isException: verbs.length === 0, subject };
};
