import type { CoachReply, EditRequest, GenerateRequest } from '@smart-trainer/core/account/coach';
import { withCoachEdit, workoutOf } from '@smart-trainer/core/workout/draft';
import { followSaved } from '@smart-trainer/core/workout/draftMerge';
import { BUILD, setEntry, useEditor, type KeptDraft, type Ticket } from '@/stores/editor';
import { useSession } from '@/stores/session';
import { useSync } from '@/stores/sync';
import { newId } from '@/utils/newId';
import { api, describeError } from './api';
import { clock } from './clock';
import { checkedWorkout } from './editor/actions';
import { draftById, savedWorkout, setChoices, startDraft, updateDraft } from './editor/drafts';
import { hasStatus } from './http/ApiError';
import { applyStanding, syncNow } from './records';

/** From here on the rider is offered a retry. A language model may still answer much later. */
const SLOW_MS = 10_000;
const TIMEOUT_MS = 90_000;

const running = new Map<string, AbortController>();

export function cancelCall(key: string) {
  running.get(key)?.abort();
  running.delete(key);
  setEntry('calls', key, undefined);
}

useSession.subscribe((now, before) => {
  if (now.user?.id !== before.user?.id) [...running.keys()].forEach(cancelCall);
});

/** Such a request may already be paid for, so it may be sent even with no credit left. */
export const isUnanswered = (ticket: Ticket | undefined, request: GenerateRequest | EditRequest) =>
  ticket !== undefined && ticket.request === JSON.stringify(request);

interface Call {
  key: string;
  path: string;
  request: GenerateRequest | EditRequest;
  ticket: Ticket | undefined;
  keepTicket(ticket: Ticket | undefined): unknown;
  onReply(reply: CoachReply): unknown;
}

/** Resolves to the reply, or to null once `useEditor().calls` says what went wrong. */
async function callCoach({ key, path, request, ticket, keepTicket, onReply }: Call) {
  cancelCall(key);
  const controller = new AbortController();
  const { signal } = controller;
  running.set(key, controller);
  setEntry('calls', key, { status: 'waiting' });
  const stopTimer = clock.after(SLOW_MS, () => {
    if (!signal.aborted) setEntry('calls', key, { status: 'slow' });
  });
  const requestId = ticket && isUnanswered(ticket, request) ? ticket.requestId : newId();
  try {
    await keepTicket({ requestId, request: JSON.stringify(request) });
    // The server must know the rider's latest FTP, and whether this workout is a Pro one.
    if (useSync.getState().waiting > 0) await syncNow();
    const body = { ...request, requestId };
    const { data } = await api.post<CoachReply>(path, body, { signal, timeout: TIMEOUT_MS });
    void applyStanding({ credits: data.credits });
    setEntry('freeEditsUsed', data.workout.id, data.freeEditsUsed);
    await onReply(data);
    cancelCall(key);
    return data;
  } catch (error) {
    if (signal.aborted) return null;
    const isDeclined = hasStatus(error, 402, 422);
    if (isDeclined) void keepTicket(undefined);
    if (hasStatus(error, 402)) refreshBalances(key);
    const message = describeError(error);
    setEntry('calls', key, { status: isDeclined ? 'declined' : 'failed', message });
    return null;
  } finally {
    stopTimer();
  }
}

/** Another device may have spent what this one believed to be left. */
function refreshBalances(key: string) {
  void syncNow();
  if (key !== BUILD) void loadFreeEdits(key);
}

/** Without an answer the count is not shown. The server keeps the limit either way. */
export const loadFreeEdits = (workoutId: string) =>
  api.get<{ freeEditsUsed: number }>(`/coach/edits/${workoutId}`).then(
    ({ data }) => setEntry('freeEditsUsed', workoutId, data.freeEditsUsed),
    () => undefined,
  );

/** Resolves to the new draft's id. */
export async function generateWorkout(request: GenerateRequest) {
  const reply = await callCoach({
    key: BUILD,
    path: '/coach/generate',
    request,
    ticket: useEditor.getState().choices.ticket,
    keepTicket: (ticket) => setChoices({ ...useEditor.getState().choices, ticket }),
    onReply: async ({ workout, coach, notes }) => {
      await startDraft(workout, { coach, notes, job: 'built' });
      await setChoices({});
    },
  });
  return reply?.workout.id;
}

export function editRequestOf(draft: KeptDraft): EditRequest {
  const { id, name, intervals } = workoutOf(draft);
  return { workoutId: id, name, intervals, instruction: draft.instruction.trim() };
}

export async function askCoach(id: string) {
  const draft = draftById(id);
  if (!draft || !checkedWorkout(id)) return;
  await callCoach({
    key: id,
    path: '/coach/edit',
    request: editRequestOf(draft),
    ticket: draft.ticket,
    keepTicket: (ticket) => updateDraft(id, () => ({ ticket, openId: null })),
    onReply: (reply) =>
      updateDraft(id, (now) => ({
        // The answer builds on the workout as it was when asked, which a sync may since have changed.
        ...followSaved({ ...withCoachEdit(now, reply), base: draft.base }, savedWorkout(id)),
        instruction: '',
        ticket: undefined,
      })),
  });
}
