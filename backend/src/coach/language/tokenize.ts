import type { Notes } from '../answer';
import { IDIOMS } from './idioms';
import { respell } from './spelling';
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

/** Unlike an emoji, a sign such as ± says something about a figure. */
const MATHS = /\p{Sm}/u;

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

const keysOf = (phrases: string) =>
  phrases.split('|').map((phrase) =>
    atomsOf(phrase.trim())
      .map((atom) => atom.text)
      .join(' '),
  );

const dictionary = <Value>(entries: [phrases: string, value: Value][]) =>
  new Map(entries.flatMap(([phrases, meaning]) => keysOf(phrases).map((key) => [key, meaning])));

const VOCABULARY: Entry[] = [
  ...Object.entries(WORDS).map(([tag, phrases]): Entry => [phrases, { tag: tag as Tag }]),
  ...TERMS,
  ...NUMBERS,
];
const MEANINGS = dictionary(VOCABULARY);
const UNIT_MEANINGS = dictionary(UNITS);
const PLAIN_WORDS = dictionary(Object.entries(IDIOMS));
const LONGEST_PHRASE = 5;

export const KNOWN_WORDS = new Set(
  [...MEANINGS.keys(), ...UNIT_MEANINGS.keys(), ...PLAIN_WORDS.keys()].flatMap((key) =>
    key.split(' '),
  ),
);

function longestMatch<Value>(atoms: Atom[], start: number, meanings: Map<string, Value>) {
  let key = '';
  let match: { meaning: Value; length: number } | undefined;
  for (const [index, { text, from, to }] of atoms.slice(start, start + LONGEST_PHRASE).entries()) {
    // The 2 of "LT 2x14" is no part of "LT2".
    const isCount =
      index > 0 &&
      atoms[start + index + 1]?.text === 'x' &&
      atoms[start + index + 1]?.from === to &&
      isNumeral(text) &&
      atoms[start + index - 1]?.to !== from;
    if (!KNOWN_WORDS.has(text) || isCount) break;
    key = index === 0 ? text : `${key} ${text}`;
    const meaning = meanings.get(key);
    if (meaning) match = { meaning, length: index + 1 };
  }
  return match;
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
  return MEANINGS.get(text) ?? { tag: isWord(text) || MATHS.test(text) ? 'unknown' : 'filler' };
}

function correctSpelling(atoms: Atom[], notes: Notes): Atom[] {
  const strangers = atoms
    .map((atom) => atom.text)
    .filter((text) => isWord(text) && !KNOWN_WORDS.has(text));
  const spellings = new Map([...new Set(strangers)].map((word) => [word, respell(word)]));
  return atoms.map((atom) => {
    const meant = spellings.get(atom.text);
    if (meant) notes.add('note.respelled', { typed: atom.text, meant });
    return { ...atom, text: meant ?? atom.text };
  });
}

/** The plain words of an idiom each stand where the whole of it stood, so that it is quoted as typed. */
function spellOutIdioms(atoms: Atom[]): Atom[] {
  const plain: Atom[] = [];
  for (let index = 0, atom = atoms[0]; atom; atom = atoms[index]) {
    const { meaning, length = 1 } = longestMatch(atoms, index, PLAIN_WORDS) ?? {};
    const span = { from: atom.from, to: atoms[index + length - 1]?.to ?? atom.to };
    plain.push(...(meaning ? atomsOf(meaning).map(({ text }) => ({ text, ...span })) : [atom]));
    index += length;
  }
  return plain;
}

/** Tidied text as tokens. Every character belongs to one, so nothing can go missing unseen. */
export function tokenize(text: string, notes: Notes): Token[] {
  const atoms = spellOutIdioms(correctSpelling(atomsOf(text), notes));
  const tokens: Token[] = [];
  for (let index = 0, atom = atoms[0]; atom; atom = atoms[index]) {
    const previous = tokens.at(-1);
    const followsNumber = is(previous, 'number', 'fraction', 'time');
    // "An hour" and "a minute's rest" have no number of their own, and "5 easy minutes" has it earlier.
    const impliesOne =
      !followsNumber &&
      (['hour', 'minute'].includes(atom.text) || /^an?$/.test(atoms[index - 1]?.text ?? ''));
    const isDelayed =
      is(previous, 'more', 'another', 'less', 'easy', 'hard', 'steady') &&
      is(tokens.at(-2), 'number');
    const mayBeUnit = followsNumber || isDelayed || /^(hour|minute)s?$/.test(atom.text);
    const isLoneDash = atom.text === '-' && atoms[index + 1]?.text !== '>';
    const following = atoms[index + 1]?.text;
    const labelsNext = /^(cad|tss)/.test(atom.text) && (isNumeral(following) || following === ':');
    const unit = mayBeUnit && !labelsNext ? longestMatch(atoms, index, UNIT_MEANINGS) : undefined;
    const phrase = isLoneDash ? undefined : longestMatch(atoms, index, MEANINGS);
    const match = unit && unit.length >= (phrase?.length ?? 0) ? unit : phrase;
    const length = match?.length ?? 1;
    const span = { from: atom.from, to: atoms[index + length - 1]?.to ?? atom.to };
    const isPlural = /..[^su]s$/.test(atoms[index + length - 1]?.text ?? '');
    const meaning = match?.meaning ?? readOther(atom.text, previous);
    const token = { values: [], ...meaning, ...span, isPlural };
    if (is(token, 'unit') && isDelayed) tokens.splice(-1, 0, token);
    else if (is(token, 'unit') && impliesOne)
      tokens.push({ tag: 'number', values: [1], ...span }, token);
    else tokens.push(atom.text === 's' ? { ...token, doubt: 'plural' } : token);
    index += length;
  }
  return tokens;
}
