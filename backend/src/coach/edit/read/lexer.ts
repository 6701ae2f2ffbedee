import { Notes } from '../../answer';
import { parse } from '../../language/grammar';
import { joinNumberWords } from '../../language/numberWords';
import { respell } from '../../language/spelling';
import { tidy } from '../../language/tidy';
import { flatten, rewrite, valueOf, type Token } from '../../language/token';
import { KNOWN_WORDS, tokenize } from '../../language/tokenize';
import { TERMS } from './terms';
import { QUIET, WORDS } from './vocabulary';
import type { Meaning, Quiet, Tag, Word } from './word';

const ATOM = /\d+(?:[.:]\d+)*|\p{L}+|[-=]>|\n|\S/gu;
const LONGEST_PHRASE = 6;

/** A hyphen before a word, as in "warm-up" or "5-minute", is read as a space. */
const atomsOf = (text: string) =>
  [...text.replace(/(?<=[\p{L}\d])-(?=\p{L})/gu, ' ').matchAll(ATOM)].map(({ 0: atom, index }) => ({
    text: atom,
    from: index,
    to: index + atom.length,
  }));
type Atom = ReturnType<typeof atomsOf>[number];

const keyOf = (atoms: Atom[]) => atoms.map((atom) => atom.text).join(' ');

type Sense = Meaning | Quiet;
const ENTRIES: [string, Sense][] = [
  ...Object.entries(QUIET).map(([quiet, phrases]): [string, Sense] => [phrases, quiet as Quiet]),
  ...Object.entries(WORDS).map(([tag, phrases]): [string, Sense] => [phrases, { tag: tag as Tag }]),
  ...TERMS,
];
const SENSES = new Map(
  ENTRIES.flatMap(([phrases, sense]) =>
    phrases.split('|').map((phrase) => [keyOf(atomsOf(phrase.trim())), sense]),
  ),
);
const KNOWN = new Set([...KNOWN_WORDS, ...[...SENSES.keys()].flatMap((key) => key.split(' '))]);

/** The words that only an edit turns on. Like those of a request, they are worth a guess. */
const KEY_WORDS = `shorten delete reduce another power first second third change please everything
  intensity before after rests effort middle instead replace reverse slightly`.split(/\s+/);

/** The numbers, units and names of training levels, as the coach reads them in any request. */
const tokensOf = (text: string) =>
  flatten(parse(rewrite(tokenize(text, new Notes()), joinNumberWords(text))));

const withSpellingMended = (text: string, notes: Notes) =>
  text.replace(/\p{L}+/gu, (typed) => {
    const meant = KNOWN.has(typed) ? undefined : (respell(typed) ?? respell(typed, KEY_WORDS));
    if (meant) notes.add('note.respelled', { typed, meant });
    return meant ?? typed;
  });

function meaningOf(token: Token): Meaning | undefined {
  const { tag, values, level, style, link, doubt } = token;
  if (tag === 'ordinal') return { tag, value: valueOf(token) };
  if (tag === 'level') return { tag, level };
  if (tag === 'form') return { tag: 'style', style };
  const unit = (['number', 'time', 'percent', 'watts', 'rpm', 'ratio'] as const).find(
    (measure) => measure === tag,
  );
  return (
    unit && { tag: 'figure', unit, values, series: link && 'pair', isClock: doubt === 'clock' }
  );
}

/** In a request these are one term, and in an edit several words: "overs and unders", "warm-up only", "same time". */
function isRequestTalk({ tag, from, to }: Token, text: string) {
  const said = text.slice(from, to);
  if (tag === 'ratio') return !/\d/.test(said);
  return ['level', 'form', 'ordinal'].includes(tag) && /\b(and|only|just|before)\b/.test(said);
}

function longestPhrase(atoms: Atom[]) {
  for (let length = atoms.length; length > 0; length--) {
    const sense = SENSES.get(keyOf(atoms.slice(0, length)));
    if (sense) return { sense, to: atoms[length - 1]?.to ?? 0 };
  }
  return undefined;
}

/** A dash that touches the figure after it, and nothing before, is a minus. */
const isMinus = (text: string, { from, to }: Atom) =>
  /^(?:^|[\s(,])-\d/.test(text.slice(Math.max(0, from - 1), to + 1)) && text[from] === '-';

function senseAt(atoms: Atom[], text: string, tokens: Token[]): { sense: Sense; to: number } {
  const [atom = { text: '', from: 0, to: 0 }] = atoms;
  if (atom.text === '\n') return { sense: { tag: 'stop' }, to: atom.to };
  if (isMinus(text, atom)) return { sense: { tag: 'drop', sign: -1, isVerb: true }, to: atom.to };
  const phrase = longestPhrase(atoms);
  const token = tokens.find(({ from }) => from === atom.from);
  const meaning = token && !isRequestTalk(token, text) && meaningOf(token);
  if (meaning && token.to > (phrase?.to ?? 0)) return { sense: meaning, to: token.to };
  const isEmoji = /\p{Extended_Pictographic}/u.test(atom.text);
  return phrase ?? { sense: isEmoji ? 'polite' : { tag: 'unknown' }, to: atom.to };
}

/** An instruction as words. Whatever is in no table becomes an `unknown` word, which no ask accepts. */
export function toWords(instruction: string, notes: Notes): Word[] {
  const text = withSpellingMended(tidy(instruction), notes).replace(
    // "5 more minutes" is "5 minutes more".
    / (more|extra|less|fewer|additional) (min(?:ute)?s?|sec(?:ond)?s?|watts?|percent|hours?)\b/g,
    (_, word: string, unit: string) => ` ${unit} ${word === 'fewer' ? 'less' : word}`,
  );
  const tokens = tokensOf(text);
  const words: Word[] = [];
  let after: Quiet[] = [];
  let [wordStart, position] = [0, 0];
  atomsOf(text).forEach((atom, index, atoms) => {
    if (atom.from < position) return;
    const { sense, to } = senseAt(atoms.slice(index, index + LONGEST_PHRASE), text, tokens);
    position = to;
    if (typeof sense === 'string') return after.push(sense);
    words.push({
      ...sense,
      text: text.slice(wordStart, to),
      said: text.slice(atom.from, to),
      after,
    });
    [wordStart, after] = [to, []];
  });
  return words;
}
