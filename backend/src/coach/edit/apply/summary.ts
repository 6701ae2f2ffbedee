import type { Step } from '@smart-trainer/core/workout/intervals';
import { say, sayDuration } from '../../messages';
import { asSets, MOST_LISTED, sayParts, sayPct, sayRpm } from '../../outline/say';
import type { Draft } from './draft';
import { sideOf } from './groups';

const LIST = new Intl.ListFormat('en-GB');

const FIELDS = [
  ['durationSec', (step: Step) => sayDuration(step.durationSec)],
  ['targetPct', (step: Step) => sayPct(step.targetPct)],
  ['cadenceRpm', sayRpm],
] as const;

const sayRiding = (steps: Step[]) => sayParts(asSets(steps));

const areSame = (a: Step[], b: Step[]) =>
  a.length === b.length && a.every((step, index) => step === b[index]);

/** Names steps as they first stood: "the warm-up", "every effort", "rests 1 and 2". */
function nameOf(steps: Step[], { first: { anatomy } }: Draft) {
  const isAmong = (step: Step) => steps.includes(step);
  const isSide = (side: 1 | -1) => areSame(sideOf(anatomy.reps, side).flat(), steps);
  const isOverUnder = anatomy.reps.every(
    (rep) => rep.length > 2 && rep[0]?.targetPct === rep[2]?.targetPct,
  );
  if (isOverUnder && (isSide(1) || isSide(-1)))
    return say(isSide(1) ? 'change.overs' : 'change.unders');
  const named = (name: string, groups: Step[][]) => {
    const touched = groups.filter((group) => group.some(isAmong));
    if (touched.length === 0) return [];
    return [touched.flat().every(isAmong) ? name : say('change.partOf', { name })];
  };
  const numbered = (part: 'effort' | 'rest', groups: Step[][]) => {
    const places = groups.flatMap((group, index) => (group.some(isAmong) ? [`${index + 1}`] : []));
    const key =
      `change.${part}${places.length > 1 ? 's' : ''}${places.length === groups.length ? 'All' : ''}` as const;
    if (places.length > MOST_LISTED && places.length < groups.length)
      return named(say(`change.${part}sSome`, { count: places.length }), groups);
    return named(say(key, { places: LIST.format(places) }), groups);
  };
  const rests = anatomy.rests.map((rest) => [rest]);
  const wholes = (['warmup', 'filler', 'cooldown'] as const).flatMap((part) =>
    named(say(`change.${part}`), [anatomy[part]]),
  );
  return LIST.format([...numbered('effort', anatomy.reps), ...numbered('rest', rests), ...wholes]);
}

/** Steps whose fields changed alike are told together. */
function sayChanged(survivors: Step[], draft: Draft) {
  const alike = new Map<string, { steps: Step[]; changes: { from: string; to: string }[] }>();
  for (const step of survivors) {
    const old = draft.first.values.get(step) ?? step;
    const fields = FIELDS.filter(([key]) => (old[key] ?? null) !== (step[key] ?? null));
    const key = fields.map(([field]) => [field, old[field], step[field]]).join();
    const group = alike.get(key) ?? {
      steps: [],
      changes: fields.map(([, tell]) => ({ from: tell(old), to: tell(step) })),
    };
    if (key) alike.set(key, { ...group, steps: [...group.steps, step] });
  }
  return [...alike.values()].map(({ steps, changes }) =>
    say('change.changed', {
      part: nameOf(steps, draft),
      changes: LIST.format(changes.map((values) => say('change.fromTo', values))),
    }),
  );
}

/** What differs from the workout as it first stood. It is read off the steps, not the asks, so it cannot flatter. */
export function summarise(draft: Draft) {
  const before = [...draft.first.values.keys()];
  const survivors = draft.steps.filter((step) => draft.first.values.has(step));
  const removed = before.filter((step) => !survivors.includes(step));
  const added = draft.steps.filter((step) => !survivors.includes(step));
  const isReordered = !areSame(
    before.filter((step) => survivors.includes(step)),
    survivors,
  );
  const changed = sayChanged(survivors, draft);
  const swapKey = removed.length > 0 ? (added.length > 0 ? 'replaced' : 'removed') : 'added';
  const [from, to] = [sayDuration(draft.first.seconds), sayDuration(draft.seconds)];
  return [
    ...changed.slice(0, MOST_LISTED),
    changed.length > MOST_LISTED && say('change.more'),
    removed.length + added.length > 0 &&
      say(`change.${swapKey}`, { part: nameOf(removed, draft), riding: sayRiding(added) }),
    isReordered && say('change.reordered', { riding: sayRiding(draft.steps) }),
    from !== to && say('change.total', { from, to }),
  ]
    .filter(Boolean)
    .join(' ');
}
