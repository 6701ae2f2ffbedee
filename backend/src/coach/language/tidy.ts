/** One spelling for what keyboards, phones and word processors write in many ways. */
const SPELLINGS: [RegExp, string][] = [
  [/[\p{M}\p{Cf}]/gu, ''],
  [/ø/g, 'o'],
  [/[‘’‚′`]/g, "'"],
  [/[“”„]/g, '"'],
  [/[×✕✖]|(?<=[\d)] ?)\*(?= ?[\d(])/g, 'x'],
  [/[\p{Pd}−]/gu, '-'],
  [/\r\n?|[\u0085\u2028\u2029]/g, '\n'],
  [/[^\S\n]+|\p{Cc}(?<!\n)/gu, ' '],
  [/^ +| +$/gm, ''],
  [/\.{2,}(?=\d)/g, '$& '],
  // Bullets and numbered lists.
  [/^(?:[*•·] |•|\d{1,2}[.)] )/gm, '- '],
  [/(?<=\p{L})'(?=\p{L})/gu, ''],
  [/(?<=^|[\s(/x]):(?=[0-5]\d\b)/g, '0:'],
  // A decimal comma, unless it is one of a list such as 5,4,3 or comes before a step: 2x20,5 min rest.
  [/(?<=\d\d),(?=\d+ ?(?:min|m|') ?(?:rest|rec|easy|off|between))/g, ', '],
  [/(?<=@ ?\d{2,3}),(?=\d+ ?[sm'"@])/g, ', '],
  [/(?<![\d.]|\d,)(\d+),(\d{1,2})(?!,?\d)/g, '$1.$2'],
  [/(?:(\d) )?1(?:⁄2|\/2(?= ?h))/g, '$1.5'],
  [/(?:(\d) )?1(?:⁄4|\/4(?= ?(?:h|of)))/g, '$1.25'],
  [/(?:(\d) )?3(?:⁄4|\/4(?= ?(?:h|of)))/g, '$1.75'],
  [/(?<=\.\d+) of an(?= hour)/g, ''],
  [/(?<!\d ?)%(\d{2,3})\b/g, '$1%'],
  [/(?<![\d ] |\d)w\/(?!kg|[ou]\b)|(?<= )w\/(?=[ \d])|(?<=\D\d{1,2} )w\/(?!kg|[ou]\b)/g, 'with '],
  // An arrow between two powers is a ramp, and between two steps a "then".
  [/(?<=\d[%w]?) ?(?:→|->) ?(?=\d+ ?[%w])/g, ' to '],
  [/ > (?=\d+ ?(?:x|['"]|m(?:in)?\b|% ?\d)|.* > |cool)/g, ' then '],
  // In "3x10 w 5 min rest" it is no unit.
  [/(?<=\d ?x ?\d{1,2} )w(?= \d)/g, 'with'],
  // "0.85 IF" is an intensity factor, but "0.85 if I feel good" is a condition.
  [/(?<=(?<!\d)[01]?\.\d{1,2}) ?if\b(?! (?!(?:with|for|and|then|x)\b)\p{L})/gu, ' ftp'],
  [/(?<=(?<!\d)[01]?\.\d{1,2}) of (?:my )?ftp\b/g, ' ftp'],
  // Once read, the 1 of "1.0 FTP" would look like any other.
  [/(?<![\d.-]|to )1\.0+ ftp\b/g, '100%'],
];

export const tidy = (text: string) =>
  SPELLINGS.reduce(
    (tidied, [pattern, spelling]) => tidied.replace(pattern, spelling),
    text.replaceAll('´', "'").replace(/[¼½¾]/g, ' $&').normalize('NFKD').toLowerCase(),
  ).trim();
