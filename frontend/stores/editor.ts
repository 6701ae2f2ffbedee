import type { GenerateRequest } from '@smart-trainer/core/account/coach';
import type { Draft } from '@smart-trainer/core/workout/draft';
import { create } from 'zustand';

/** A call to the coach that has had no answer. Sent again as it was, it costs no second credit. */
export interface Ticket {
  requestId: string;
  /** The request as JSON. */
  request: string;
}

export interface KeptDraft extends Draft {
  touchedAt: number;
  /** What the rider has typed for the coach. */
  instruction: string;
  ticket?: Ticket;
}

/** What the rider has chosen on Build. The profile fills in the rest. */
export interface BuildChoices extends Partial<Omit<GenerateRequest, 'requestId'>> {
  ticket?: Ticket;
}

export type CoachCall =
  { status: 'waiting' | 'slow' } | { status: 'declined' | 'failed'; message: string };

type ById<Value> = Partial<Record<string, Value>>;

interface EditorState {
  drafts: ById<KeptDraft>;
  choices: BuildChoices;
  /** By workout id, or `BUILD`. */
  calls: ById<CoachCall>;
  freeEditsUsed: ById<number>;
  /** Goes up each time that the open row should be scrolled into view. */
  reveals: number;
}

/** Stands for the Build screen where a workout's id is expected. */
export const BUILD = 'build';

/** For reading. `services/editor` and `services/coach` change it. */
export const useEditor = create<EditorState>(() => ({
  drafts: {},
  choices: {},
  calls: {},
  freeEditsUsed: {},
  reveals: 0,
}));

export const setEntry = <Table extends 'drafts' | 'calls' | 'freeEditsUsed'>(
  table: Table,
  id: string,
  value: EditorState[Table][string],
) => useEditor.setState((state) => ({ [table]: { ...state[table], [id]: value } }));

export const isWaiting = (call: CoachCall | undefined) =>
  call?.status === 'waiting' || call?.status === 'slow';
