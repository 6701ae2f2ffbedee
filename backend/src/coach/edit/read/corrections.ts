import type { Notes } from '../../answer';
import { is, JOINT, NUMBER, unitSizeOf, valueOf, type Word } from './word';

/** The new word where the old one stood, with the old unit if it has none of its own. */
const inPlaceOf = (old: Word, word: Word): Word =>
  is(word, NUMBER)
    ? { ...old, values: [valueOf(word) * unitSizeOf(old)] }
    : { ...word, after: old.after };

/** "The film is 1h45, match that": the figure is asked for where "that" stands, and was only talk before. */
export function withFigureForThat(words: Word[]): Word[] {
  const at = words.findIndex(
    (word, index) =>
      is(word, { said: ['that', 'that long'] }) &&
      is(words[index - 1], 'to', 'at', 'for', 'equal', { said: ['it', 'last'] }) &&
      (!words[index + 1] || is(words[index + 1], JOINT, 'unwanted', 'not')),
  );
  const figure = words.slice(0, Math.max(at, 0)).findLast((word) => is(word, 'figure'));
  const that = words[at];
  if (!figure || !that || figure.effort) return words;
  return words.flatMap((word, index) => {
    if (word === figure) return { ...word, tag: 'story' as const, unit: undefined };
    if (word === that) return { ...figure, text: that.text, after: [] };
    return index === at - 1 && is(word, 'equal', { said: 'last' }) ? [] : word;
  });
}

/** Puts a second thought in place of the first: "14 min, no wait, 13", "the second, sorry I mean the first". */
export function withCorrections(words: Word[], notes: Notes): Word[] {
  const at = words.findIndex((word) => is(word, 'correction'));
  const start = words.findIndex((word, index) => index > at && !is(word, JOINT));
  const word = words[start];
  if (at < 0 || !word || !is(word, 'figure', 'ordinal')) return words;
  const earlier = words.slice(0, words.slice(0, at).findLastIndex((one) => !is(one, JOINT)) + 1);
  const old = earlier.findLast(
    (one) => one.tag === word.tag && (is(word, NUMBER) || one.unit === word.unit),
  );
  const end = start + (is(words[start + 1], 'noun') ? 2 : 1);
  if (!old || (words[end] && !is(words[end], JOINT))) return words;
  notes.add('note.corrected', { was: old.said, words: word.said });
  const corrected = earlier.with(earlier.indexOf(old), inPlaceOf(old, word));
  return withCorrections([...corrected, ...words.slice(end)], notes);
}
