import { Decline, type Notes } from '../../answer';
import type { Ask } from '../ask';
import { toClauses } from './clauses';
import { inContext } from './context';
import { withCorrections, withFigureForThat } from './corrections';
import { withFigures } from './figures';
import { toWords } from './lexer';
import type { Said } from './pronouns';
import { clauseReader } from './readers';
import { withoutRepeats } from './repeats';
import { withSenses } from './senses';
import { withoutStrangers } from './strangers';
import type { Word } from './word';

/** The parts and figures of about ten changes. */
const MOST_TERMS = 24;

const asksSomething = (clauses: Said[]) => clauses.some(({ ask }) => ask.action !== 'remark');

function tryClauses(...task: Parameters<typeof toClauses>) {
  try {
    return toClauses(...task);
  } catch (error) {
    if (error instanceof Decline) return error;
    throw error;
  }
}

/** Every word is used if that can be done. Failing that, a few strange ones are left out, and named. */
function readClauses(words: Word[], notes: Notes): Said[] {
  const reader = clauseReader();
  const strict = tryClauses(words, reader, false);
  if (!(strict instanceof Decline) && asksSomething(strict)) return strict;
  const { known, skipped } = withoutStrangers(words);
  const loose = tryClauses(known, reader, true);
  if (loose instanceof Decline || !asksSomething(loose)) {
    if (strict instanceof Decline) throw strict;
    return strict;
  }
  const quoted = skipped.map((word) => `“${word}”`).join(', ');
  if (quoted) notes.add('edit.unused', { words: quoted });
  return loose;
}

/** Text -> words -> clauses -> asks. A clause counts only if one of `readers.ts` uses every word of it. */
export function readInstruction(instruction: string, notes: Notes): Ask[] {
  const words = toWords(instruction, notes);
  for (const [index, { tag, said }] of words.entries()) {
    if (tag === 'rename' || tag === 'undo') throw new Decline(`edit.${tag}`);
    if (said === 'call it' && words[index + 1]?.tag !== 'figure') throw new Decline('edit.rename');
  }
  if (words.filter(({ tag }) => tag === 'figure' || tag === 'noun').length > MOST_TERMS)
    throw new Decline('edit.tooMuch');
  const meant = withFigures(withFigureForThat(withCorrections(withSenses(words), notes)));
  return withoutRepeats(inContext(readClauses(meant, notes)), notes);
}
