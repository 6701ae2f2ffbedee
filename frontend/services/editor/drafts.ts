// Keeps unsaved work on the device, and in step with the library.
import { draftOf, endTyping, hasEdits, type Draft } from '@smart-trainer/core/workout/draft';
import { followSaved } from '@smart-trainer/core/workout/draftMerge';
import type { Workout } from '@smart-trainer/core/workout/schema';
import { millisecondsInDay } from 'date-fns/constants';
import { BUILD, setEntry, useEditor, type BuildChoices, type KeptDraft } from '@/stores/editor';
import { showToast } from '@/stores/feedback';
import { useRecords } from '@/stores/records';
import { useSession } from '@/stores/session';
import { describeError } from '../api';
import { openedAccount } from '../openAccount';

/** A draft that nobody has touched for this long is dropped. */
export const DRAFT_DAYS = 30;

export const savedWorkout = (id: string) =>
  useRecords.getState().workouts.find((workout) => workout.id === id);

export const draftById = (id: string) => useEditor.getState().drafts[id];

export const allDrafts = (drafts = useEditor.getState().drafts) =>
  Object.values(drafts).filter((draft) => draft !== undefined);

/** Whether losing it would lose the rider's edits or a credit. */
export const holdsWork = (draft: Draft) =>
  hasEdits(draft) || (!draft.base.saved && draft.base.origin !== 'manual');

const complain = (error: unknown) => showToast(describeError(error), 'danger');

/** Null removes it from the device. */
function store(id: string, value: KeptDraft | BuildChoices | null) {
  const drafts = openedAccount()?.store.drafts;
  return (value ? drafts?.put(id, value) : drafts?.delete(id))?.catch(complain);
}

function keep(changed: KeptDraft) {
  const draft = { ...changed, touchedAt: Date.now() };
  const { base, history, instruction } = draft;
  setEntry('drafts', base.id, draft);
  if (base.saved && !hasEdits(draft) && instruction === '') return store(base.id, null);
  // One step back is enough for the coach's edit to be undone after a reload.
  const brief = { ...history, past: history.past.slice(-1), future: [] };
  return store(base.id, { ...draft, history: brief });
}

const newDraft = (workout: Workout): KeptDraft => ({
  ...draftOf(workout),
  instruction: '',
  touchedAt: 0,
});

export const startDraft = (workout: Workout, report: Draft['report'] = null) =>
  keep({ ...newDraft(workout), report });

/** Puts a saved workout in the editor, unless a draft of it is there already. */
export function openSaved(id: string) {
  const saved = savedWorkout(id);
  if (saved && !draftById(id)) setEntry('drafts', id, newDraft(saved));
}

export function updateDraft(id: string, change: (draft: KeptDraft) => Partial<KeptDraft>) {
  const draft = draftById(id);
  return draft && keep({ ...draft, ...change(draft) });
}

export function dropDraft(id: string) {
  setEntry('drafts', id, undefined);
  setEntry('calls', id, undefined);
  return store(id, null);
}

export function setChoices(choices: BuildChoices) {
  useEditor.setState({ choices });
  // Without words of the rider's own, the next visit starts from the profile again.
  return store(BUILD, choices.prompt || choices.ticket ? choices : null);
}

function followLibrary() {
  for (const draft of allDrafts()) {
    const followed = followSaved(draft, savedWorkout(draft.base.id));
    if (followed !== draft) setEntry('drafts', draft.base.id, { ...draft, ...followed });
  }
}

const isDraft = (entry: object): entry is KeptDraft => 'base' in entry;

/** Read on every visit, since another tab may have written. Never rejects. */
export async function loadDrafts() {
  const account = openedAccount();
  const stored = await account?.store.drafts.list<KeptDraft | BuildChoices>().catch(complain);
  if (!stored || account !== openedAccount()) return;
  useEditor.setState({ choices: stored.find((entry) => !isDraft(entry)) ?? {} });
  for (const draft of stored.filter(isDraft)) {
    const { id } = draft.base;
    if (draft.touchedAt <= (draftById(id)?.touchedAt ?? 0)) continue;
    if (Date.now() - draft.touchedAt > DRAFT_DAYS * millisecondsInDay) void dropDraft(id);
    else setEntry('drafts', id, { ...draft, ...endTyping(draft) });
  }
  followLibrary();
}

useRecords.subscribe((now, before) => {
  if (now.workouts !== before.workouts) followLibrary();
});

useSession.subscribe((now, before) => {
  if (now.user?.id !== before.user?.id) useEditor.setState(useEditor.getInitialState());
});
