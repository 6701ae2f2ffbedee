import { clamp } from '@smart-trainer/core/range';
import { areSameSteps } from '@smart-trainer/core/workout/intervals';
import { changesOf, isPicked, type Ask } from '../ask';
import { add } from './add';
import { remove, repeat, stop } from './count';
import { merge, overlay, split } from './divide';
import { copyOf, type Draft } from './draft';
import { keep } from './keep';
import { lead, move, reverse, swap } from './order';
import { replace } from './replace';
import { resize } from './resize';
import { adjust, match, transfer } from './scope';
import { find } from './select';

type Deed = Exclude<Ask['action'], 'keep' | 'ditto' | 'remark'>;

// prettier-ignore
const DEEDS: { [Name in Deed]: (ask: Ask<Name>, draft: Draft) => void } = {
  adjust, match, transfer, stop, add, replace, overlay, remove, repeat, move, swap, reverse, lead, split, merge,
};

const perform = <Name extends Deed>(deed: Name, ask: Ask<Name>, draft: Draft) =>
  DEEDS[deed](ask, draft);

const makesIntervals = (ask: Ask) =>
  ['add', 'replace', 'repeat', 'split', 'merge'].includes(ask.action) ||
  changesOf(ask).some(({ field }) => field === 'count');

/** In "drop the first and ease the third", the third is the one that the rider is looking at. */
function pinPicks(asks: Ask[], draft: Draft) {
  const end = asks.findIndex(makesIntervals);
  for (const { subject } of end < 0 ? asks : asks.slice(0, end))
    for (const selection of subject.filter(isPicked))
      draft.pinned.set(selection, find(selection, draft));
}

/** What is told by way of other intervals is not looked for yet, since an earlier ask may add those. */
const removesWhatIsThere = ({ action, subject }: Ask, draft: Draft) =>
  action === 'remove' &&
  subject.every((one) => !(one.within ?? one.at ?? one.except) && find(one, draft).length > 0);

const isDeed = (ask: Ask): ask is Ask<Deed> => ask.action in DEEDS;

/** "Except the last" is about the deed before it, or the first if it opens the instruction. */
function exceptionsTo(deed: Ask, asks: Ask[]) {
  const isOf = (index: number) =>
    (asks.slice(0, index).findLast(isDeed) ?? asks.find(isDeed)) === deed;
  return asks.flatMap((ask, index) =>
    ask.action === 'keep' && ask.isException && isOf(index) ? [ask] : [],
  );
}

/** Carries out the asks in order, then brings the ride to the length asked for. */
export function applyAll(asks: Ask[], draft: Draft) {
  const deeds = asks.filter(isDeed);
  pinPicks(asks, draft);
  const checks = asks.flatMap((ask) =>
    ask.action === 'keep' && !ask.isException ? [keep(ask, deeds, draft)] : [],
  );
  const removals = deeds.filter((deed) => removesWhatIsThere(deed, draft));
  for (const deed of deeds) {
    // "Join them up, no breaks": what is to go has gone already.
    if (removals.includes(deed) && deed.subject.every((one) => find(one, draft).length === 0))
      continue;
    const keptBefore = new Set(draft.kept);
    const exceptions = exceptionsTo(deed, asks).map((exception) => keep(exception, deeds, draft));
    const before = { steps: copyOf(draft.steps), wantedSec: draft.wantedSec };
    perform(deed.action, deed, draft);
    const isIdle = draft.wantedSec === before.wantedSec && areSameSteps(before.steps, draft.steps);
    if (isIdle) draft.notes.add('edit.idle', { words: deed.words });
    for (const check of exceptions) check();
    // An exception ends with its deed, unless a new length is still to be shared out.
    if (!draft.wantedSec) draft.kept = keptBefore;
  }
  if (draft.wantedSec) resize(clamp(draft.seconds, draft.wantedSec), draft);
  for (const check of checks) check();
}
