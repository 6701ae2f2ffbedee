import type { Notes } from '../answer';
import { parse } from './grammar';
import { joinNumberWords } from './numberWords';
import {
  compareWithLast,
  labelNumber,
  readZone,
  relateToFtp,
  spotLookalike,
  turnRatio,
} from './quantities';
import { dropDirection, dropLastComma, joinSeries, punctuateList } from './series';
import { tidy } from './tidy';
import { CLAUSE_ENDS, flatten, is, rewrite, valueOf, type Rule, type Token } from './token';
import { tokenize } from './tokenize';

const dropFiller: Rule = (token) => (is(token, 'filler') ? [[], 1] : undefined);

/** The "before" of "before dinner" goes with its noun, or it would seem to order the intervals. */
const dropSmallTalk: Rule = (token, near) => {
  if (is(token, 'before', 'after', 'at', 'from') && is(near(1), 'smallTalk', 'otherDay'))
    return [[], 2];
  return is(token, 'smallTalk', 'otherDay') ? [[], 1] : undefined;
};

/** The numbers of "I'm 67", "two kids" and "week 4, day 2" are no figures of the ride. */
const dropAside =
  (text: string): Rule =>
  (token, near) => {
    if (!is(token, 'number', 'otherUnit') || is(near(1), 'x', 'times', 'reps', 'sets'))
      return undefined;
    const before = text.slice(Math.max(0, token.from - 6), token.from);
    const isDate = valueOf(token) < 20 && /\b(week|day) $/.test(before) && !is(near(1), 'level');
    const isAge =
      /\b(im|i am|aged) $/.test(before) || (before === 'at ' && text.startsWith(' i ', token.to));
    const countsOthers = is(near(1), 'smallTalk') && !!near(1)?.isPlural;
    return isDate || isAge || countsOthers ? [[], 1] : undefined;
  };

/** Where there is an "Effort 1" and an "Effort 2", the numbers of efforts are labels and no lengths. */
function dropLabels(all: Token[]): Rule {
  const labels = all.filter((token, index) => is(token, 'number') && is(all[index - 1], 'rep'));
  const countUp = labels.length > 1 && labels.every((label, index) => valueOf(label) === index + 1);
  return (token, near) => {
    const opensCell = !near(-2) || is(near(-2), ...CLAUSE_ENDS);
    const isCell = !near(1) || is(near(1), 'time', 'percent', 'watts', ...CLAUSE_ENDS);
    return countUp && opensCell && isCell && labels.includes(token) ? [[], 1] : undefined;
  };
}

const LONGEST_QUOTE = 60;

/** A rider's text as tokens, with an account of those that went unused. */
export class Reading {
  readonly tokens: Token[];
  readonly text: string;
  /** Where a day is named. These are not among the tokens. */
  readonly days: Token[];
  private readonly unused: Token[] = [];

  constructor(
    words: string,
    readonly ftpWatts: number,
    readonly notes: Notes,
  ) {
    this.text = tidy(words);
    const parsed = parse(rewrite(tokenize(this.text, notes), joinNumberWords(this.text)));
    this.days = parsed.filter((token) => is(token, 'otherDay'));
    // Each stage sees what the one before it made.
    const stages = [
      dropLabels(parsed),
      dropAside(this.text),
      dropFiller,
      dropSmallTalk,
      labelNumber,
      punctuateList,
      dropLastComma,
      dropDirection,
      joinSeries(this.text),
      spotLookalike,
      readZone,
      relateToFtp(ftpWatts),
      compareWithLast,
      turnRatio(this.text),
    ];
    this.tokens = stages.reduce((tokens, stage) => rewrite(tokens, stage), parsed);
  }

  quote(tokens: readonly Token[]) {
    const from = Math.min(...tokens.map((token) => token.from));
    const to = Math.max(...tokens.map((token) => token.to));
    const words = this.text.slice(from, to).replaceAll('\n', ' ');
    return words.length > LONGEST_QUOTE ? `${[...words].slice(0, LONGEST_QUOTE).join('')}…` : words;
  }

  leaveOut(...tokens: Token[]) {
    this.unused.push(...tokens);
  }

  /** Names what went unused. Words with nothing that was used between them are quoted together. */
  reportUnused() {
    const used = flatten(this.tokens).filter(
      (token) => !this.unused.some(({ from, to }) => token.from >= from && token.to <= to),
    );
    const runs: Token[][] = [];
    for (const token of this.unused.toSorted((a, b) => a.from - b.from)) {
      const end = runs.at(-1)?.at(-1)?.to ?? -1;
      const isApart = end < 0 || used.some(({ from }) => from >= end && from < token.from);
      if (isApart) runs.push([token]);
      else runs.at(-1)?.push(token);
    }
    const words = [...new Set(runs.map((run) => `“${this.quote(run)}”`))].join(', ');
    if (words) this.notes.add('note.unused', { words });
  }
}
