import { contentOf, hasEdits, nameDiffers, rowsDiffer, withContent, type Draft } from './draft';
import { areSameSteps } from './intervals';
import type { Workout } from './schema';
import { startHistory } from './undo';

const changedSince = (base: Workout, saved: Workout) => ({
  name: saved.name !== base.name,
  rows: !areSameSteps(saved.intervals, base.intervals),
});

/**
 * Brings a draft up to date with the saved workout, which a sync or the Library may have changed.
 * The name and the intervals each follow unless the rider changed them too, to something else; then
 * the draft stays as it is, in conflict.
 */
export function followSaved(draft: Draft, saved: Workout | undefined): Draft {
  if (!saved || saved === draft.base) return draft;
  const { present } = draft.history;
  const changed = changedSince(draft.base, saved);
  const takesName = changed.name && nameDiffers(present, saved);
  const takesRows = changed.rows && rowsDiffer(present, saved);
  const clashes =
    (takesName && nameDiffers(present, draft.base)) ||
    (takesRows && rowsDiffer(present, draft.base));
  if (clashes) return draft;
  if (!takesName && !takesRows) return { ...draft, base: saved };

  // The history goes too: undoing into it would bring the stale content back.
  const history = startHistory({
    name: takesName ? saved.name : present.name,
    rows: takesRows ? contentOf(saved).rows : present.rows,
  });
  return { ...draft, base: saved, history, report: null, openId: takesRows ? null : draft.openId };
}

export type DraftStatus = 'new' | 'saved' | 'edited' | 'changedElsewhere' | 'deletedElsewhere';

/** For a draft that has followed `saved` as far as it can. */
export function statusOf(draft: Draft, saved: Workout | undefined): DraftStatus {
  if (!saved) return draft.base.saved ? 'deletedElsewhere' : 'new';
  const changed = changedSince(draft.base, saved);
  if (changed.name || changed.rows) return 'changedElsewhere';
  return hasEdits(draft) ? 'edited' : 'saved';
}

/** Saving in its own place would overwrite, or bring back, what was done elsewhere. */
export const savesAsCopy = (status: DraftStatus) =>
  status === 'changedElsewhere' || status === 'deletedElsewhere';

/** Gives up the rider's changes for the saved workout, as one step that can be undone. */
export const revertTo = (draft: Draft, saved: Workout): Draft => ({
  ...withContent(draft, contentOf(saved)),
  base: saved,
  openId: null,
});
