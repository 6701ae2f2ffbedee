import { Decline, type Notes } from '../../answer';
import type { Ask } from '../ask';
import { toClauses } from './clauses';
import { inContext } from './context';
import { withFigures } from './figures';
import { toWords } from './lexer';
import { withoutRepeats } from './repeats';
import { withSenses } from './senses';

/** The parts and figures of about ten changes. */
const MOST_TERMS = 24;

/** Text -> words -> clauses -> asks. A clause counts only if one of `readers.ts` uses every word of it. */
export function readInstruction(instruction: string, notes: Notes): Ask[] {
  const words = toWords(instruction, notes);
  for (const { tag } of words)
    if (tag === 'rename' || tag === 'undo') throw new Decline(`edit.${tag}`);
  if (words.filter(({ tag }) => tag === 'figure' || tag === 'noun').length > MOST_TERMS)
    throw new Decline('edit.tooMuch');
  return withoutRepeats(inContext(toClauses(withFigures(withSenses(words)))), notes);
}
