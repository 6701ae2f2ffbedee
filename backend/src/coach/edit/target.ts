import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../answer';
import { is, type Token } from '../language/token';
import { shareOut } from '../outline/expand';
import { levelOf, LEVEL_ORDER } from '../sessions/levels';
import { COMPARATIVES, PART_NOUNS, type Clause } from './clause';
import type { Draft } from './draft';
import { isHalf, takePlaces, takeLikeness } from './picks';

export type PartName =
  'warmup' | 'cooldown' | 'rests' | 'reps' | 'sets' | 'steps' | 'filler' | 'everything';

/** What a clause is about. A length is given to each group as a whole. */
export interface Target {
  parts: PartName[];
  groups: Step[][];
  /** Some were picked out, by place or by kind. */
  isPicked: boolean;
}

const singly = (steps: Step[]) => steps.map((step) => [step]);

/** Cuts a steady ride in two, so that "the second half" can be changed. */
function halves(draft: Draft) {
  const { efforts } = draft.anatomy;
  const pieces = shareOut(totalSeconds(efforts), 2).flatMap((durationSec) =>
    efforts.slice(0, 1).map((step) => ({ ...step, durationSec })),
  );
  draft.replace(efforts, pieces);
  return singly(pieces);
}

function sideOf(reps: Step[][], side: 1 | -1) {
  return reps.flatMap((rep) => {
    const pcts = rep.map((step) => step.targetPct);
    const middle = (Math.max(...pcts) + Math.min(...pcts)) / 2;
    return singly(rep.filter((step) => (step.targetPct - middle) * side > 0));
  });
}

/** The steps that a level names: "the sprints", "the endurance part". */
function ofLevel(token: Token, { steps }: Draft) {
  const distance = (step: Step) =>
    Math.abs(
      LEVEL_ORDER.indexOf(levelOf(step.targetPct)) - LEVEL_ORDER.indexOf(token.level ?? 'sprint'),
    );
  const work = steps.filter((step) => step.kind === 'work');
  const exact = work.filter((step) => distance(step) === 0);
  const isSprint = (token.level ?? 'sprint') === 'sprint';
  return exact.length > 0 || !isSprint
    ? exact
    : work.filter((step) => step.targetPct > 120 && step.durationSec <= 30);
}

/** A level picks steps in "shorter sprints" or "replace the tempo with…", and is a power in "make it tempo". */
function takeLevel(clause: Clause, draft: Draft) {
  const token = clause.find('level', 'surge');
  if (!token || is(clause.near(token, -1), 'to', 'at', 'into', 'with', 'for')) {
    return token && clause.says('add') && is(clause.near(token, -1), 'to') ? token : undefined;
  }
  const isSubject = clause.left.some(
    (other) =>
      other !== token &&
      is(
        other,
        ...COMPARATIVES,
        'remove',
        'drop',
        'not',
        'too',
        'level',
        'form',
        'time',
        'percent',
        'watts',
        'rpm',
        'number',
        'count',
        'keep',
        'another',
      ),
  );
  const isRemoved = clause.has('remove', 'not', 'too');
  return isSubject && (isRemoved || ofLevel(token, draft).length > 0) ? token : undefined;
}

function namedGroups(clause: Clause, draft: Draft): [PartName, Step[][]][] {
  const { warmup, cooldown, rests, setRests, reps, sets } = draft.anatomy;
  const named: [PartName, Step[][]][] = [];
  if (clause.take('warmup')) named.push(['warmup', [warmup]]);
  if (clause.take('cooldown')) named.push(['cooldown', [cooldown]]);
  const saysSets = clause.has('set', 'sets');
  const isBreak =
    (clause.has('between') && clause.has('time')) ||
    clause.left.some(
      (token) =>
        is(token, 'off') &&
        is(clause.near(token, -1), 'time') &&
        !clause.near(token, 1) &&
        clause.says('on', 'between'),
    );
  if (clause.take('rest', 'rests', 'recovery') ?? isBreak) {
    const inner = rests.filter((rest) => !setRests.includes(rest));
    const isOfAll =
      !clause.has('time', 'longer', 'shorter', 'ratio', 'number') || clause.has('everything');
    named.push([
      'rests',
      singly(saysSets && setRests.length > 0 ? setRests : isOfAll ? rests : inner),
    ]);
    if (clause.has('between', 'after', 'ratio')) return named;
  }
  if (clause.take('over', 'overs')) named.push(['steps', sideOf(reps, 1)]);
  if (clause.take('under', 'unders')) named.push(['steps', sideOf(reps, -1)]);
  if (named.some(([part]) => part === 'steps')) return named;

  const level = named.length === 0 ? takeLevel(clause, draft) : undefined;
  if (level) {
    clause.use(level);
    const steps = ofLevel(level, draft);
    const whole = reps.filter((rep) => rep.every((step) => steps.includes(step)));
    const isFiller =
      steps.length > 0 && !steps.some((step) => draft.anatomy.efforts.includes(step));
    return [
      whole.length > 0
        ? ['reps', whole]
        : isFiller
          ? ['filler', [steps]]
          : ['steps', singly(steps)],
    ];
  }
  const saysReps =
    clause.has('rep', 'reps', 'main', 'on') &&
    (named.length === 0 || !clause.has('on', 'between', 'before', 'after'));
  if (saysSets && named.length === 0 && sets.length > 1 && !(saysReps && !clause.has('ordinal'))) {
    return [['sets', sets.map((set) => set.flat())]];
  }
  if ((saysReps && clause.has('rep', 'reps', 'main')) || (saysSets && named.length === 0))
    named.push(['reps', reps]);
  return named;
}

/** The part of the workout that a clause names, if it names one. */
export function takeTarget(clause: Clause, draft: Draft): Target | undefined {
  const words = clause.left.filter((token) =>
    is(token, ...PART_NOUNS, 'ordinal', 'level', 'number'),
  );
  const named = namedGroups(clause, draft);
  const isEverything = clause.has('everything') && !clause.has('them') && named.length === 0;
  if (isEverything)
    return {
      parts: ['everything'],
      groups: [draft.steps.filter((step) => !draft.kept.has(step))],
      isPicked: false,
    };
  if (named.length === 0 && clause.has('ordinal', 'middle', 'each', 'dose'))
    named.push(['reps', draft.anatomy.reps]);
  if (named.length === 0) return undefined;

  if (draft.anatomy.reps.length === 1 && named[0]?.[0] === 'reps' && clause.left.some(isHalf))
    named[0][1] = halves(draft);
  const parts = named.map(([part]) => part);
  const all = named.flatMap(([, groups]) => groups);
  const isOfEachSet =
    clause.has('each', 'every') &&
    clause.has('set', 'sets') &&
    clause.has('ordinal') &&
    clause.has('rep', 'reps') &&
    draft.anatomy.sets.length > 1;
  const pools = isOfEachSet ? draft.anatomy.sets : [all];
  if (isOfEachSet) parts.splice(0, 1, 'reps');
  const places = takePlaces(clause, pools[0]?.length ?? 0);
  // The rest before the third effort is the second rest.
  const shift = parts[0] === 'rests' && clause.has('before') ? 1 : 0;
  const picked = places
    ? pools.flatMap((pool) => places.map((place) => pool[place - shift] ?? []))
    : all;
  const groups = takeLikeness(clause, picked);
  const isEnd = parts.every((part) => part === 'warmup' || part === 'cooldown');
  const isMissing = groups.length === 0 || groups.some((group) => group.length === 0);
  if (isMissing && !isEnd && !clause.has('add', 'keep', 'same')) {
    throw new Decline('decline.noSuchPart', {
      words: draft.reading.quote(words.length > 0 ? words : clause.tokens),
    });
  }
  return {
    parts,
    groups,
    isPicked:
      !!places ||
      groups.length < all.length ||
      (parts[0] === 'reps' && all.length < draft.anatomy.reps.length),
  };
}

export const effortsOf = ({ anatomy, steps }: Draft): Target => ({
  parts: ['reps'],
  groups: anatomy.reps.length > 0 ? anatomy.reps : [steps],
  isPicked: false,
});
