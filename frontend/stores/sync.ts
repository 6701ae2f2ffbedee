import { create } from 'zustand';
import type { OutboxEntry } from '@/services/deviceStore/tables';

interface SyncProgress {
  syncing: boolean;
  /** How many changes are still to be sent. */
  waiting: number;
  /** What the server would not take. It stays on the device. */
  refused: OutboxEntry[];
  /** How many finished rides are only in memory, because the device would not store them. */
  unstored: number;
  /** Why the latest sync failed, in words for the rider. */
  problem: string | null;
}

export const NOTHING_TO_SYNC: SyncProgress = {
  syncing: false,
  waiting: 0,
  refused: [],
  unstored: 0,
  problem: null,
};

/** `online` is the latest word from either the system or a call to the server. */
export const useSync = create<SyncProgress & { online: boolean }>(() => ({
  ...NOTHING_TO_SYNC,
  online: true,
}));
