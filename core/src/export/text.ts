// Control characters, half an emoji (a lone surrogate) and the two non-characters XML forbids.
const UNWRITABLE = /[\0-\x1f\x7f-\x9f\ud800-\udfff\ufffe\uffff]/;

/** A rider's text on one line, with nothing in it that UTF-8 or XML cannot carry. */
export const writableText = (text: string) =>
  Array.from(text.replace(/[\t\n\r]+/g, ' '))
    .filter((character) => character.length > 1 || !UNWRITABLE.test(character))
    .join('')
    .trim();
