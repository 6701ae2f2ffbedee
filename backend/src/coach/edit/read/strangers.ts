import { after, is, JOINT, quote, type Word } from './word';

const MOST_SKIPPED = 3;

/** Whether a strange word changes what those around it mean: "the uphill ones", "stand up", "more often". */
function carriesSense(word: Word, clause: Word[]) {
  const at = clause.indexOf(word);
  const [before, next] = [clause[at - 1], clause[at + 1]];
  const mayPick =
    is(word, after('the')) &&
    !/\bmy /.test(word.text) &&
    !is(next, { part: ['warmup', 'cooldown', 'ride'] });
  const isOfStatement =
    is(word, after('be')) || is(next, after('be')) || (!before && word.said.endsWith('ing'));
  // The "hit" of "trim it to hit 40" makes the figure a target.
  const leadsFigure = is(next, 'figure') && clause.slice(0, at).some((one) => one.isVerb);
  const isCompared = leadsFigure || is(before, { said: ['more', 'less'] });
  const particle = is(next, { part: ['it', 'them'] }) ? clause[at + 2] : next;
  return mayPick || isOfStatement || isCompared || is(particle, { said: ['up', 'down', 'back'] });
}

/**
 * An instruction without the few words that the coach does not know, each with its preposition, and
 * those words as typed. A clause that has many, or is a statement, stays whole.
 */
export function withoutStrangers(words: Word[]) {
  const clauses: Word[][] = [[]];
  for (const word of words) {
    if (is(word, JOINT)) clauses.push([word], []);
    else clauses.at(-1)?.push(word);
  }
  const skipped: string[] = [];
  const known = clauses.flatMap((clause) => {
    const strangers = clause.filter((word) => is(word, 'unknown', 'story'));
    const isAsk = clause.some((word) => is(word, 'figure', 'direction', 'remove', 'add'));
    const isSafe = (word: Word) => !carriesSense(word, clause);
    if (!isAsk || strangers.length > MOST_SKIPPED || !strangers.every(isSafe)) return clause;
    const leads = (word: Word, index: number) =>
      is(word, 'for', 'to', 'in', 'with', 'of', 'before') &&
      strangers.includes(clause[index + 1] as Word) &&
      !is(clause[index + 2], 'figure');
    skipped.push(...strangers.map((word) => quote([{ ...word, text: word.said }])));
    return clause
      .map((word, index) => {
        const before = clause[index - 1];
        return before && strangers.includes(before)
          ? { ...word, after: [...before.after, ...word.after] }
          : word;
      })
      .filter((word, index) => !strangers.includes(clause[index] as Word) && !leads(word, index));
  });
  return { known, skipped };
}
