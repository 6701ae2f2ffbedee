import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { findBlocks } from '@smart-trainer/core/workout/sets';
import { say, sayDuration } from '../../messages';
import type { Draft } from './draft';

const MOST_LISTED = 6;
const LIST = new Intl.ListFormat('en-GB');

const sayPct = ({ targetPct }: Step) => `${Number(targetPct.toFixed(1))}%`;
const sayRpm = ({ cadenceRpm }: Step) =>
  cadenceRpm ? `${cadenceRpm} rpm` : say('change.noCadence');
const FIELDS = [(step: Step) => sayDuration(step.durationSec), sayPct, sayRpm];

const sayStep = (step: Step) =>
  say('change.step', { time: sayDuration(step.durationSec), power: sayPct(step) }) +
  (step.cadenceRpm ? `, ${sayRpm(step)}` : '');

function sayRiding(steps: Step[]) {
  const blocks = findBlocks(steps).map(({ rounds, steps: round }) => {
    const written = round.map(sayStep).join(' + ');
    return rounds > 1 ? `${rounds} x (${written})` : written;
  });
  return blocks.slice(0, MOST_LISTED).join(', ') + (blocks.length > MOST_LISTED ? ', …' : '');
}

/** Names steps as they first stood: "the warm-up", "the efforts", "rests 1 and 2". */
function nameOf(steps: Step[], { first: { anatomy } }: Draft) {
  const isAmong = (group: Step[]) => group.some((step) => steps.includes(step));
  const wholes = (['warmup', 'filler', 'cooldown'] as const)
    .filter((part) => isAmong(anatomy[part]))
    .map((part) => say(`change.${part}`));
  const numbered = (part: 'effort' | 'rest', groups: Step[][]) => {
    const places = groups.flatMap((group, index) => (isAmong(group) ? [String(index + 1)] : []));
    if (places.length === 0) return [];
    if (places.length === groups.length)
      return [say(places.length > 1 ? `change.${part}sAll` : `change.${part}Only`)];
    return [
      say(places.length > 1 ? `change.${part}s` : `change.${part}`, {
        places: LIST.format(places),
      }),
    ];
  };
  return LIST.format([
    ...numbered('effort', anatomy.reps),
    ...numbered(
      'rest',
      anatomy.rests.map((rest) => [rest]),
    ),
    ...wholes,
  ]);
}

/** Steps whose fields changed alike are told together. */
function sayChanged(survivors: Step[], draft: Draft) {
  const alike = new Map<string, Step[]>();
  for (const step of survivors) {
    const old = draft.first.values.get(step) ?? step;
    const changes = FIELDS.filter((field) => field(old) !== field(step)).map((field) =>
      say('change.fromTo', { from: field(old), to: field(step) }),
    );
    if (changes.length > 0)
      alike.set(LIST.format(changes), [...(alike.get(LIST.format(changes)) ?? []), step]);
  }
  return [...alike].map(([changes, steps]) =>
    say('change.changed', { part: nameOf(steps, draft), changes }),
  );
}

/** What differs from the workout as it first stood. It is read off the steps, not the asks, so it cannot flatter. */
export function summarise(draft: Draft) {
  const before = [...draft.first.values.keys()];
  const survivors = draft.steps.filter((step) => draft.first.values.has(step));
  const removed = before.filter((step) => !survivors.includes(step));
  const added = draft.steps.filter((step) => !survivors.includes(step));
  const isReordered = before
    .filter((step) => survivors.includes(step))
    .some((step, index) => step !== survivors[index]);
  const changed = sayChanged(survivors, draft);
  const swapKey = removed.length > 0 ? (added.length > 0 ? 'replaced' : 'removed') : 'added';
  const [from, to] = [draft.first.seconds, totalSeconds(draft.steps)].map(sayDuration) as [
    string,
    string,
  ];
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
