import { flatten, has, is, valueOf, type Tag, type Token } from '../language/token';

export const PART_NOUNS: Tag[] = [
  'warmup',
  'cooldown',
  'rest',
  'rests',
  'recovery',
  'rep',
  'reps',
  'main',
  'set',
  'sets',
  'over',
  'overs',
  'under',
  'unders',
  'surge',
];
export const QUANTITIES: Tag[] = ['time', 'percent', 'watts', 'rpm', 'number', 'count', 'ratio'];
export const COMPARATIVES: Tag[] = [
  'harder',
  'easier',
  'longer',
  'shorter',
  'faster',
  'slower',
  'more',
  'less',
  'raise',
  'lower',
  'double',
  'halve',
];
const VERBS: Tag[] = [
  'add',
  'another',
  'remove',
  'drop',
  'keep',
  'same',
  'replace',
  'not',
  'change',
  'reverse',
  'split',
  'move',
  'too',
  ...COMPARATIVES,
];
const BREAKS: Tag[] = ['comma', 'stop', 'and', 'then', 'but', 'or', 'line', 'blank', 'bullet'];
const LINKS: Tag[] = [
  'between',
  'of',
  'in',
  'to',
  'on',
  'after',
  'before',
  'each',
  'for',
  'from',
  'off',
  'into',
  'with',
  'instead',
  'every',
  'by',
  'ordinal',
  'replace',
];

/** One wish of an instruction. Each token is taken once, so that what is left over can be named. */
export class Clause {
  private readonly taken = new Set<Token>();

  constructor(readonly tokens: Token[]) {}

  get left() {
    return this.tokens.filter((token) => !this.taken.has(token));
  }

  has(...tags: Tag[]) {
    return has(this.left, ...tags);
  }

  find(...tags: Tag[]) {
    return this.left.find((token) => is(token, ...tags));
  }

  /** Whether it was said at all, used or not. */
  says(...tags: Tag[]) {
    return has(this.tokens, ...tags);
  }

  take(...tags: Tag[]) {
    const token = this.find(...tags);
    this.use(token);
    return token;
  }

  use(...tokens: (Token | undefined)[]) {
    for (const token of tokens) if (token) this.taken.add(token);
  }

  near(token: Token, offset: number) {
    return this.tokens[this.tokens.indexOf(token) + offset];
  }
}

/** A `+` or `-` on a figure is a direction, and "drop" before a figure lowers where it otherwise removes. */
function withSigns(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    const [before, next] = [tokens[index - 1], tokens[index + 1]];
    const isOnFigure = is(next, 'percent', 'watts', 'time', 'rpm', 'number', 'count');
    if (is(token, 'plus'))
      return { ...token, tag: isOnFigure && !is(before, ...QUANTITIES) ? 'add' : 'and' };
    if (is(token, 'dash'))
      return {
        ...token,
        tag: isOnFigure && (next?.from === token.to || !before) ? 'drop' : 'colon',
      };
    if (is(token, 'bullet') && next?.from === token.to) return { ...token, tag: 'drop' };
    // "On at 130%" and "40 s on, 20 s off" name the efforts and the rests.
    const isNamed =
      is(next, 'at', 'colon', 'to') && (!before || is(before, ...BREAKS, ...QUANTITIES));
    const isPaired =
      is(before, 'time', 'number') &&
      has(tokens, 'on') &&
      has(tokens, 'off') &&
      !is(next, ...PART_NOUNS, 'each');
    if (is(token, 'on', 'off') && (isNamed || isPaired))
      return { ...token, tag: is(token, 'on') ? 'reps' : 'rests' };
    // The verb of "set cadence to 90".
    const isVerb =
      is(token, 'set') &&
      (!before || is(before, ...BREAKS)) &&
      !(is(next, 'number') && valueOf(next) < 10);
    return isVerb ? { ...token, tag: 'change' } : token;
  });
}

/** "Warm-up 15 min cool-down 5 min" needs no comma. */
function startsClause(token: Token, run: Token[]) {
  const isComplete = has(run, ...PART_NOUNS) && has(run, 'time', 'percent', 'watts', 'number');
  if (is(token, 'with')) return !has(run, 'replace', 'start', 'end', 'split', 'remainder');
  if (!isComplete || has(run, 'add') || is(run.at(-1), ...LINKS)) return false;
  const isNounFirst =
    run.findIndex((one) => is(one, ...PART_NOUNS)) < run.findIndex((one) => is(one, ...QUANTITIES));
  if (isNounFirst) return is(token, ...PART_NOUNS) && !is(run.at(-1), ...PART_NOUNS, 'count');
  return (
    (is(token, 'time', 'number') &&
      is(run.at(-1), 'warmup', 'cooldown', 'rest', 'rests', 'recovery', 'over', 'under')) ||
    (is(token, 'time', 'number') && is(run.at(-1), 'reps') && !has(run, 'count'))
  );
}

const isOnlyTarget = (run: Token[]) =>
  run.some((token) => is(token, ...PART_NOUNS, 'ordinal')) &&
  run.every(
    (token) =>
      is(
        token,
        ...PART_NOUNS,
        'ordinal',
        'each',
        'everything',
        'of',
        'for',
        'on',
        'in',
        'change',
        'middle',
      ) ||
      (is(token, 'number') &&
        valueOf(token) < 15 &&
        is(run[run.indexOf(token) - 1], 'rep', 'reps')),
  );

/** What follows "add 3x1 min" and has no verb goes on describing it. */
const describesAddition = (run: Token[], previous: Token[]) =>
  has(previous, 'add', 'replace', 'end') &&
  has(previous, 'count', 'time', 'level', 'form') &&
  !has(previous, 'more', 'another', 'to') &&
  !has(run, ...VERBS, 'warmup', 'cooldown', 'it', 'rep', 'reps', 'total');

export function toClauses(tokens: Token[]): Clause[] {
  const runs: Token[][] = [[]];
  const joints = new Map<Token[], Token>();
  const isAddition = has(tokens, 'add', 'replace');
  for (const token of withSigns(isAddition ? tokens : flatten(tokens))) {
    const isBreak = is(token, ...BREAKS, 'with');
    if (is(token, ...BREAKS) || startsClause(token, runs.at(-1) ?? [])) {
      const run = isBreak ? [] : [token];
      if (isBreak) joints.set(run, token);
      runs.push(run);
    } else runs.at(-1)?.push(token);
  }

  const clauses: Token[][] = [];
  let carried: Token[] = [];
  const full = runs.filter((run) => run.length > 0);
  full.forEach((run, index) => {
    const previous = clauses.at(-1);
    const joint = joints.get(run);
    const isListed =
      !!previous && is(joint, 'and', 'or') && is(previous.at(-1), ...PART_NOUNS, 'ordinal');
    const sharesNoun =
      isListed &&
      is(previous?.at(-1), 'ordinal', 'overs', 'over') &&
      is(run[0], 'ordinal', 'unders', 'under');
    const isOtherPart =
      !!previous &&
      has([...previous, ...run], 'ordinal') &&
      has([...previous, ...run], 'warmup', 'cooldown');
    if (previous && isListed && isOnlyTarget(run) && isOtherPart) {
      // "Drop the last one and the cool-down" says the same of two parts, which are counted apart.
      clauses.push([...previous.filter((token) => !is(token, ...PART_NOUNS, 'ordinal')), ...run]);
    } else if (
      previous &&
      (sharesNoun || (isOnlyTarget(run) && (isListed || index === full.length - 1)))
    )
      previous.push(...run);
    else if (isOnlyTarget(run)) carried.push(...run);
    else if (previous && joint && describesAddition(run, previous)) previous.push(joint, ...run);
    else {
      clauses.push([...carried, ...run]);
      carried = [];
    }
  });
  return [...clauses, ...(carried.length > 0 ? [carried] : [])].map((run) => new Clause(run));
}
