// What the rider does to a draft.
import {
  editRows,
  endTyping,
  obstacleOf,
  workoutOf,
  type Draft,
  type Obstacle,
} from '@smart-trainer/core/workout/draft';
import { revertTo, savesAsCopy, statusOf } from '@smart-trainer/core/workout/draftMerge';
import { toIntervals, totalSeconds } from '@smart-trainer/core/workout/intervals';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { BLANK_STEPS, type EditedRows } from '@smart-trainer/core/workout/rowEdits';
import { hasFault } from '@smart-trainer/core/workout/rowFields';
import type { Row } from '@smart-trainer/core/workout/rows';
import { t } from 'i18next';
import { Keyboard } from 'react-native';
import { isWaiting, useEditor } from '@/stores/editor';
import { askToConfirm, showToast } from '@/stores/feedback';
import { newId } from '@/utils/newId';
import { describeError } from '../api';
import { saveWorkout } from '../records';
import { draftById, dropDraft, savedWorkout, startDraft, updateDraft } from './drafts';

const { totalSec, intervalCount } = WORKOUT_LIMITS;

export const describeObstacle = (obstacle: Obstacle) =>
  t(`editor.obstacle.${obstacle}`, { min: totalSec.min / 60, max: totalSec.max / 60 });

/** Returns the new draft's id. */
export function startBlank() {
  const [id, now] = [newId(), new Date().toISOString()];
  void startDraft({
    id,
    name: t('editor.newName'),
    origin: 'manual',
    saved: false,
    intervals: toIntervals(BLANK_STEPS),
    durationSec: totalSeconds(BLANK_STEPS),
    createdAt: now,
    updatedAt: now,
    version: 1,
  });
  return id;
}

/** Null closes the open row. No row opens while the coach is at work, whose answer replaces them. */
export function openRow(id: string, openId: number | null) {
  if (openId !== null && isWaiting(useEditor.getState().calls[id])) return;
  void updateDraft(id, (draft) => ({ ...endTyping(draft), openId }));
  useEditor.setState(({ reveals }) => ({ reveals: reveals + 1 }));
}

export function changeRows(id: string, edit: (rows: Row[]) => EditedRows, gesture?: string) {
  const draft = draftById(id);
  const edited = draft && editRows(draft, edit, gesture);
  if (edited) void updateDraft(id, () => edited);
  else showToast(t('editor.full', { max: intervalCount.max }), 'danger');
}

/** The workout as it stands. If something is wrong with it, shows what and returns null. */
export function checkedWorkout(id: string) {
  const draft = draftById(id);
  if (!draft) return null;
  Keyboard.dismiss();
  const { present } = draft.history;
  const obstacle = obstacleOf(present);
  if (!obstacle) return workoutOf(draft);
  if (obstacle === 'field') openRow(id, present.rows.find(hasFault)?.id ?? null);
  showToast(describeObstacle(obstacle), 'danger');
  return null;
}

/** Resolves to the id that it was saved under, or to null if it was not saved. */
export async function saveDraft(id: string) {
  const [draft, workout] = [draftById(id), checkedWorkout(id)];
  if (!draft || !workout) return null;
  const isCopy = savesAsCopy(statusOf(draft, savedWorkout(id)));
  const copy = isCopy && { id: newId(), version: 1, createdAt: new Date().toISOString() };
  try {
    const base = await saveWorkout({ ...workout, ...copy });
    await (isCopy ? dropDraft(id) : updateDraft(id, () => ({ base })));
    showToast(t(isCopy ? 'editor.savedCopy' : 'editor.saved'));
    return base.id;
  } catch (error) {
    showToast(describeError(error), 'danger');
    return null;
  }
}

export function revertDraft(id: string) {
  const saved = savedWorkout(id);
  if (saved) void updateDraft(id, (draft) => revertTo(draft, saved));
}

/** Asks first, and resolves to whether it was discarded. */
export async function discardDraft(draft: Draft) {
  const confirmed = await askToConfirm({
    title: t('editor.discard.title'),
    message: t('editor.discard.message', { name: workoutOf(draft).name }),
    confirmLabel: t('editor.discard.confirm'),
    destructive: true,
  });
  if (confirmed) void dropDraft(draft.base.id);
  return confirmed;
}
