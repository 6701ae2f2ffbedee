import { Decline } from '../../answer';
import type { Selection } from '../ask';
import { add, addEasyPart, addOne, replace, surge } from './adding';
import {
  adjust,
  adjustSlice,
  clearCadence,
  ditto,
  handOn,
  keep,
  makeUp,
  match,
  matchRests,
  startAt,
} from './adjusting';
import {
  keepOnly,
  lead,
  merge,
  move,
  remove,
  removeEdge,
  repeat,
  reverse,
  split,
  stopAt,
  swap,
  transfer,
} from './arranging';
import { Clause, WISH, type Reader } from './clause';
import { LEAST_TARGET_PCT } from './misreadings';
import { toPhrases } from './phrases';
import { isPronoun } from './pronouns';
import {
  after,
  all,
  figureOf,
  is,
  JOINT,
  not,
  placeOf,
  valueOf,
  type Pattern,
  type Tag,
  type Word,
} from './word';

// prettier-ignore
export const VERB = (word: Word) =>
  (!!word.isVerb && !is(word, { said: ['up', 'down', 'back'] })) ||
  is(word, { tag: ['add', 'remove', 'unwanted', 'keep', 'put', 'replace', 'swap', 'move', 'reverse', 'split', 'merge', 'repeat', 'change'] });

const RIDING: Pattern = {
  tag: ['figure', 'level', 'style', 'field', 'subject', 'place', 'slice', 'except'],
};

/** The intervals that some talk is about, which a later "it" may mean. */
export function topicOf(phrases: Word[]): Selection[] {
  const topic = phrases.find(({ subject, anchor }) =>
    (subject ?? (anchor && [anchor]))?.some((one) => !isPronoun(one)),
  );
  const words = topic?.text.trim() ?? '';
  if (topic?.relation === 'between') return [{ part: 'rests', at: placeOf(topic), words }];
  if (topic) return topic.subject ?? [topic.anchor ?? []].flat();
  const power = phrases.find(
    (word) => is(word, { unit: ['percent', 'number'] }) && valueOf(word) >= LEAST_TARGET_PCT,
  );
  const like = figureOf(power);
  return like ? [{ part: 'ones', like: [like], words: power?.said ?? '' }] : [];
}

/**
 * Talk that asks for nothing: "long day", "I blew up on the third one". It may speak of the workout
 * only as a statement, and give a figure only as a story. The rider is told that it went unused.
 */
const remark: Reader = (clause) => {
  const isStory = clause.says('story');
  const isComplaint = clause.says({ isComplaint: true });
  clause.takeAll({ part: 'it' }, { said: 'no' });
  const isTalk = isStory || isComplaint || clause.says('unknown') || clause.left.length === 0;
  const asks = clause.find(
    JOINT,
    'doubt',
    VERB,
    isStory ? all(WISH, { field: ['power', 'time'] }) : WISH,
  );
  const isStatement = isStory || isComplaint || clause.says(after('be', 'speaker'));
  const isTooExact = clause.find(
    isStatement ? ({ values }) => !isStory && !!values?.length : RIDING,
  );
  // In "rests 3 min I'm bored" the story begins after an ask.
  const followsAsk = clause.says(
    all(
      'story',
      (word) => is(word, after('speaker'), clause.behind('to')),
      (word) => clause.says(all('figure', (figure) => clause.isEarlier(figure, word))),
    ),
  );
  const subject = topicOf(clause.left);
  clause.use(...clause.left);
  return isTalk && !asks && !isTooExact && !followsAsk ? { action: 'remark', subject } : undefined;
};

const MOST_PHRASES = 10;

/** Each reader, with the words that give it cause to try. The first to use every phrase has read the clause. */
const READERS: [Reader, Tag[]][] = [
  [ditto, ['same']],
  [handOn, ['add', 'put']],
  [transfer, ['move']],
  [makeUp, ['makeUp']],
  [stopAt, ['stopAt']],
  [keep, ['keep', 'same', 'not', 'except']],
  [keepOnly, ['subject']],
  [clearCadence, ['field']],
  [removeEdge, ['slice']],
  [remove, ['remove', 'drop', 'unwanted', 'out', 'off', 'put']],
  [lead, ['subject']],
  [swap, ['swap', 'reverse']],
  [reverse, ['swap', 'reverse']],
  [split, ['split', 'drop']],
  [merge, ['merge', 'adjective', 'flat']],
  [repeat, ['repeat', 'figure']],
  [matchRests, ['equal', 'half', 'factor']],
  [match, ['equal']],
  [adjustSlice, ['slice']],
  [startAt, ['place']],
  [surge, ['figure', 'subject']],
  [addEasyPart, ['subject']],
  [add, ['figure', 'subject', 'style']],
  [addOne, ['add', 'subject']],
  [replace, ['figure', 'subject', 'style']],
  [move, ['subject']],
  [adjust, ['figure', 'direction', 'adjective', 'drop', 'add', 'factor', 'half', 'ramp']],
];

function readWhole(reader: Reader, phrases: Word[]) {
  const clause = new Clause(phrases);
  const found = reader(clause);
  return clause.left.length === 0 ? found : undefined;
}

function readClause(words: Word[]) {
  const phrases = toPhrases(words.filter(not('idle')));
  const tags = new Set(phrases.map(({ tag }) => tag));
  const mayAsk = phrases.length <= MOST_PHRASES && !tags.has('unknown') && !tags.has('story');
  for (const [reader, causes] of mayAsk ? READERS : []) {
    const found = causes.some((tag) => tags.has(tag)) && readWhole(reader, phrases);
    if (found) return found;
  }
  return readWhole(remark, phrases);
}

/** Keeps the costliest text quick, and leaves room for six changes in one breath. */
const MOST_TRIES = 60;

/** Reads the clauses of one instruction, each wording once, however many ways it is cut. */
export function clauseReader() {
  const read = new Map<string, ReturnType<typeof readClause>>();
  return (words: Word[]) => {
    // Only a remark has room for talk, and it has none for a joint.
    const hasTalk = words.some((word) => is(word, 'unknown', 'story'));
    if (words.some((word) => is(word, 'doubt') || (hasTalk && is(word, JOINT)))) return undefined;
    const key = words.map(({ tag, text }) => tag + text).join();
    if (!read.has(key)) read.set(key, readClause(words));
    if (read.size > MOST_TRIES) throw new Decline('edit.tooMuch');
    return read.get(key);
  };
}

export type ClauseReader = ReturnType<typeof clauseReader>;
