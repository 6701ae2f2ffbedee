import { SHORTEST_RIDE_SEC } from '../../language/bounds';
import {
  is,
  after,
  all,
  JOINT,
  NUMBER,
  TIME,
  not,
  valueOf,
  type Meaning,
  type Pattern,
  type Word,
} from './word';

interface Sense {
  word: Pattern;
  /** `opens` and `closes` stand for the start and the end of a clause. */
  before?: Pattern | 'opens';
  next?: Pattern | 'closes';
  /** Only after "no" or "not". */
  isDenied?: boolean;
  /** What must hold of words that are further off. */
  where?: (words: Word[], index: number) => boolean;
  means: Meaning;
}

const BARE = not(after('a', 'the'));
const OBJECT = (word: Word) => is(word, 'noun', 'field', 'each', 'ordinal', after('the'));
const DESCRIBER = (word: Word) =>
  is(word, 'ordinal', 'each', 'level', TIME, all('figure', after('the'))) || !!word.trait;
const STYLED_RPM = all(
  { unit: 'rpm' },
  ({ said }) => !/\d|rpm$/.test(said) || /^(low|high) /.test(said),
);
const IDLE: Meaning = { tag: 'idle' };
const ONES: Meaning = { tag: 'noun', part: 'ones' };
const REPS: Meaning = { tag: 'noun', part: 'reps', isPlural: true };
const REPS_EACH: Meaning = { tag: 'each' };
const QUARTER: Meaning = { tag: 'figure', unit: 'percent', values: [25] };
const RESTS: Meaning = { tag: 'noun', part: 'rests', isPlural: true };

const statesRpm = (words: Word[]) => words.some(all({ unit: 'rpm' }, not(STYLED_RPM)));
const endsInNumber = (words: Word[]) =>
  is(words.at(-2), 'comma') && is(words.at(-1), NUMBER) && valueOf(words.at(-1)) >= 40;
const opensWithFigure = (words: Word[], index: number) =>
  is(words[words.slice(0, index).findLastIndex(all(JOINT)) + 1], all('figure', BARE));

/** Words whose meaning depends on their neighbours. The first row that fits decides. */
// prettier-ignore
const SENSES: Sense[] = [
  // "The last one", but "one more".
  { word: 'one', before: all(TIME, after('a')), next: 'closes', means: IDLE },
  { word: all('one', after('the')), means: ONES },
  { word: all('one', not(after('make', 'only'))), before: DESCRIBER, means: ONES },
  { word: all({ said: 'ones' }, BARE), before: all('direction', BARE), means: { tag: 'noun', part: 'them', isPlural: true } },
  { word: 'one', means: { tag: 'figure', unit: 'number', values: [1] } },
  // "Set the rests to 3 min", "ride it at 160 W", "break it in two".
  { word: all({ said: ['set', 'ride', 'spin', 'round'] }, BARE), before: 'opens', next: OBJECT, means: { tag: 'change' } },
  { word: all({ said: 'set' }, BARE), before: 'opens', next: 'to', means: { tag: 'change' } },
  { word: all({ said: 'break' }, BARE), before: 'opens', next: OBJECT, means: { tag: 'split' } },
  // "Keep it under 70 min", but "1 min under".
  { word: all({ said: 'under' }, BARE), before: not('figure', 'comma'), next: 'figure', means: { tag: 'atMost' } },
  { word: all({ said: 'under' }, BARE), before: 'opens', next: all(TIME, (time) => valueOf(time) >= SHORTEST_RIDE_SEC), means: { tag: 'atMost' } },
  // "On at 130%, off at 45%".
  { word: 'on', before: not(TIME, NUMBER), next: 'at', means: REPS },
  { word: 'off', before: not(TIME, NUMBER), next: 'at', means: RESTS },
  { word: 'on', before: 'opens', next: 'at', means: REPS },
  { word: all({ style: ['overUnder', 'pyramid'] }, after('the')), means: REPS },
  { word: { style: 'overUnder' }, before: (word) => is(word, NUMBER, 'direction', 'add'), next: { said: ['per', 'to', 'in'] }, means: REPS },
  { word: all({ said: 'ramp' }, after('the')), means: REPS },
  // "The cool-down can go", but "it can go up to 70%". "Bit more", but "the hard bit".
  { word: { said: 'can go' }, next: (word) => is(word, 'direction', 'to'), means: IDLE },
  { word: all({ said: ['bit', 'tad', 'touch'] }, BARE), before: 'opens', next: 'direction', means: { tag: 'degree', value: 0 } },
  { word: all('flat', after('a')), before: { tag: ['with', 'to'] }, next: 'figure', means: IDLE },
  // "The long stretch", "a 36 min cut of this", "a five-minute one", "3 min a step".
  { word: { said: 'stretch' }, before: (word) => DESCRIBER(word) || is(word, { unit: 'percent' }), next: not('noun'), means: { tag: 'noun', part: 'steps' } },
  { word: { said: 'cut' }, before: all(TIME, after('a')), means: { tag: 'noun', part: 'ride' } },
  { word: all({ part: ['reps', 'steps'] }, after('a')), before: TIME, next: 'closes', means: REPS_EACH },
  // "Swap them round", "a 95 rpm target", "by a third".
  { word: all({ said: 'round' }, BARE), before: all('noun', not({ part: ['it', 'ones'] })), next: 'closes', means: IDLE },
  { word: all({ said: 'target' }, after('a')), next: 'of', means: IDLE },
  { word: { said: 'set' }, before: 'opens', next: after('a'), means: { tag: 'change' } },
  { word: { said: 'a little' }, next: 'level', means: IDLE },
  { word: { said: 'target' }, before: { unit: ['rpm', 'percent', 'watts'] }, means: IDLE },
  { word: all({ said: 'third' }, after('a')), before: 'by', means: { tag: 'figure', unit: 'percent', values: [100 / 3] } },
  { word: all({ said: 'quarter' }, after('a')), before: 'by', means: QUARTER },
  { word: all({ said: 'quarter' }, after('a')), next: { tag: ['direction', 'off'] }, means: QUARTER },
  // "5 min long" and "10 min is enough" say no more than the time.
  { word: { said: ['long', 'enough', 'plenty'] }, before: { unit: ['time', 'number'] }, means: IDLE },
  // "Low cadence" has a figure of its own, unless the rider gives one.
  { word: { unit: 'rpm', said: ['low cadence', 'high cadence'] }, next: { unit: ['rpm', 'number'] }, means: { tag: 'field', field: 'cadence' } },
  // So have "grind" and "big gear": "grind the efforts at 65 rpm", "high cadence on the reps, 105".
  { word: STYLED_RPM, where: statesRpm, means: IDLE },
  { word: STYLED_RPM, where: endsInNumber, means: { tag: 'field', field: 'cadence' } },
  // "3 min is fine" asks for 3 min.
  { word: all({ said: 'fine' }, after('be')), where: opensWithFigure, means: IDLE },
  // "95% FTP", and "the cool-down too".
  { word: { said: ['ftp', 'threshold'] }, before: { unit: 'percent' }, means: IDLE },
  { word: { said: 'too' }, next: 'closes', means: IDLE },
  // "Make the rests last 3 min", "plus 10 min".
  { word: all({ said: 'last' }, BARE), before: 'noun', next: TIME, means: { tag: 'for' } },
  { word: all({ said: 'last' }, BARE), before: 'to', next: TIME, means: IDLE },
  { word: { said: 'plus' }, next: (word) => is(word, 'figure', 'one', after('a')), means: { tag: 'add' } },
  // "Not so long" is one thought, where "so" usually begins another.
  { word: { said: 'so' }, next: (word) => is(word, 'adjective', { unit: 'effort' }), means: { tag: 'unknown' } },
  // "No warm-up or cool-down" means both. Anywhere else "or" leaves the choice open.
  { word: { said: 'or' }, isDenied: true, means: { tag: 'and' } },
  // "No interval above 110%", "no rests longer than 2 min".
  { word: all({ said: ['above', 'over'] }, BARE), isDenied: true, before: 'noun', next: 'figure', means: { tag: 'atMost' } },
  { word: { said: 'than' }, isDenied: true, before: { tag: 'direction', sign: 1 }, next: 'figure', means: { tag: 'atMost' } },
  // "Without touching" and "no longer" deny, where "without a cool-down" removes.
  { word: 'unwanted', next: { tag: ['change', 'direction', 'remove', 'drop'] }, means: { tag: 'not' } },
];

function senseOf(word: Word, index: number, words: Word[]): Meaning | undefined {
  const [previous, following] = [words[index - 1], words[index + 1]];
  const opens = !previous || is(previous, JOINT) || is(word, after('speaker'));
  const closes = !following || is(following, JOINT);
  const followsDenial = words.slice(0, index).some((one) => is(one, 'not', 'unwanted'));
  return SENSES.find(
    ({ word: own, before, next, isDenied, where }) =>
      is(word, own) &&
      (!isDenied || followsDenial) &&
      (!where || where(words, index)) &&
      (!before || (before === 'opens' ? opens : is(previous, before))) &&
      (!next || (next === 'closes' ? closes : is(following, next))),
  )?.means;
}

export const withSenses = (words: Word[]) =>
  words.map((word, index): Word => {
    const meaning = senseOf(word, index, words);
    // "Like the Norwegians" asks for no session of theirs.
    if (is(word, 'style') && /\blike the /.test(word.text))
      return { ...word, tag: 'story', after: [] };
    // "Two is plenty" is "only two".
    if (
      index === 0 &&
      is(word, NUMBER) &&
      is(words[index + 1], { said: ['is plenty', 'is enough', 'will do'] })
    )
      return { ...word, after: [...word.after, 'only'] };
    return meaning ? { ...meaning, text: word.text, said: word.said, after: word.after } : word;
  });
