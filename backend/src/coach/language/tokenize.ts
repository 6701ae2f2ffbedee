import editDistance from 'damerau-levenshtein';
import type { Notes } from '../answer';
import { NUMBERS, TERMS, UNITS, type Entry } from './terms';
import { is, type Meaning, type Tag, type Token } from './token';
import { WORDS } from './words';

/** A clock time or ratio, a number, a word, line ends, or any other one character. */
const ATOM = /\d+(?::\d+){1,2}|\d+(?:\.\d+)?|(?<![\p{L}\d%])\.\d+|\p{L}+|\n+|\S/gu;

interface Atom {
  text: string;
  from: number;
  to: number;
}

const isWord = (text = '') => /^\p{L}/u.test(text);
const isNumeral = (text = '') => /^\.?\d/.test(text);

/** A hyphen inside a word, as in "warm-up" or "5-minute", is read as a space. */
function atomsOf(text: string): Atom[] {
  return [...text.matchAll(ATOM)]
    .map(({ 0: atom, index }) => ({ text: atom, from: index, to: index + atom.length }))
    .filter((atom, index, atoms) => {
      const [before, after] = [atoms[index - 1], atoms[index + 1]];
      const isTight =
        before?.to === atom.from && after?.from === atom.to && before.text[0] !== '\n';
      return !(atom.text === '-' && isTight && isWord(after?.text) && after?.text !== 'z');
    });
}

export const keysOf = (phrases: string) =>
  phrases.split('|').map((phrase) =>
    atomsOf(phrase.trim())
      .map((atom) => atom.text)
      .join(' '),
  );

const dictionary = (entries: Entry[]) =>
  new Map(entries.flatMap(([phrases, meaning]) => keysOf(phrases).map((key) => [key, meaning])));

export const VOCABULARY: Entry[] = [
  ...Object.entries(WORDS).map(([tag, phrases]): Entry => [phrases, { tag: tag as Tag }]),
  ...TERMS,
  ...NUMBERS,
];
const MEANINGS = dictionary(VOCABULARY);
const UNIT_MEANINGS = dictionary(UNITS);
const LONGEST_PHRASE = 5;

/** Only words that matter are worth a guess. Guessing at others would turn "spring" into "sprint". */
const KEY_WORDS = `threshold endurance recovery recoveries interval intervals minutes minute seconds
  tempo sweet sweetspot sprints anaerobic cadence warmup cooldown between pyramid tabata ronnestad
  percent watts efforts harder easier longer shorter remove increase decrease hours openers workout
  repeat unders spot`.split(/\s+/);
const KNOWN_WORDS = new Set(
  [...MEANINGS.keys(), ...UNIT_MEANINGS.keys()].flatMap((key) => key.split(' ')),
);
const LOOKALIKES = ['tours', 'yours', 'house', 'header', 'remote', 'waits', 'sport', 'easter'];

/** Letters that the key word lacks: a quick floor under the edit distance, which is slow. */
const strays = (word: string, key: string) =>
  [...word].filter((letter) => !key.includes(letter)).length;

function respell(word: string) {
  if (word.length < 4 || KNOWN_WORDS.has(word) || LOOKALIKES.includes(word)) return undefined;
  const near = KEY_WORDS.filter(
    (key) => key[0] === word[0] && Math.abs(key.length - word.length) <= 2,
  );
  const within = (slips: number) => (key: string) =>
    strays(word, key) <= slips && editDistance(word, key).steps <= slips;
  return near.find(within(1)) ?? near.filter((key) => key.length >= 8).find(within(2));
}

function longestMatch(atoms: Atom[], start: number, meanings: Map<string, Meaning>) {
  const texts = atoms.slice(start, start + LONGEST_PHRASE).map((atom) => atom.text);
  for (let length = texts.length; length > 0; length--) {
    const meaning = meanings.get(texts.slice(0, length).join(' '));
    if (meaning) return { meaning, length };
  }
  return undefined;
}

function readNumeral(text: string): Partial<Token> & Meaning {
  const [first = 0, ...others] = text.split(':').map(Number);
  if (others.length === 0) return { tag: 'number', values: [first] };
  if (/^\d:\d$/.test(text)) return { tag: 'ratio', values: [(others[0] ?? 1) / (first || 1)] };
  if (/^(15|20|30|40):(10|15|20|30)$/.test(text))
    return { tag: 'time', values: [first, ...others], link: 'slash' };
  const seconds = others.reduce((total, part) => total * 60 + part, first);
  return { tag: 'time', values: [seconds], doubt: others.length === 1 ? 'clock' : undefined };
}

function readOther(text: string, previous?: Token): Meaning {
  if (isNumeral(text)) return readNumeral(text);
  if (text[0] === '\n') return { tag: text.length > 1 ? 'blank' : 'line' };
  if (text === '-' && (!previous || is(previous, 'line', 'blank'))) return { tag: 'bullet' };
  if (text === '|') return { tag: 'comma' };
  return MEANINGS.get(text) ?? { tag: isWord(text) ? 'unknown' : 'filler' };
}

/** Tidied text as tokens. Every character belongs to one, so nothing can go missing unseen. */
export function tokenize(text: string, notes: Notes): Token[] {
  const typed = atomsOf(text);
  const words = new Set(typed.map((atom) => atom.text).filter(isWord));
  const spellings = new Map([...words].map((word) => [word, respell(word)]));
  const atoms = typed.map((atom) => {
    const meant = spellings.get(atom.text);
    if (meant) notes.add('note.respelled', { typed: atom.text, meant });
    return { ...atom, text: meant ?? atom.text };
  });
  const tokens: Token[] = [];
  for (let index = 0, atom = atoms[0]; atom; atom = atoms[index]) {
    const previous = tokens.at(-1);
    const followsNumber = is(previous, 'number', 'fraction', 'time');
    // "An hour" and "every minute" have no number of their own, and "5 more minutes" has it earlier.
    const needsNumber =
      !followsNumber && ['hour', 'minute', 'hours', 'minutes'].includes(atom.text);
    const isDelayed = is(previous, 'more', 'another', 'less') && is(tokens.at(-2), 'number');
    const unit =
      followsNumber || needsNumber || isDelayed
        ? longestMatch(atoms, index, UNIT_MEANINGS)
        : undefined;
    const phrase =
      atom.text === '-' && atoms[index + 1]?.text !== '>'
        ? undefined
        : longestMatch(atoms, index, MEANINGS);
    const match = unit && unit.length >= (phrase?.length ?? 0) ? unit : phrase;
    const length = match?.length ?? 1;
    const span = { from: atom.from, to: atoms[index + length - 1]?.to ?? atom.to };
    const token = { values: [], ...(match?.meaning ?? readOther(atom.text, previous)), ...span };
    if (token.tag === 'unit' && isDelayed) tokens.splice(-1, 0, token);
    else if (token.tag === 'unit' && needsNumber && !atom.text.endsWith('s')) {
      tokens.push({ tag: 'number', values: [1], ...span }, token);
    } else tokens.push(atom.text === 's' ? { ...token, doubt: 'plural' } : token);
    index += length;
  }
  return tokens;
}
