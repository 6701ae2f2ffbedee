import type { Table } from './tables';

/** Every key that starts with `prefix` lies within these bounds. */
export const boundsOf = (prefix = '') => [prefix, `${prefix}\uffff`] as const;

/** Lists come in the order of their keys. */
export interface TextTransaction {
  get(table: Table, key: string): Promise<string | undefined>;
  values(table: Table, prefix?: string): Promise<string[]>;
  keys(table: Table): Promise<string[]>;
  put(table: Table, key: string, text: string): Promise<unknown>;
  delete(table: Table, key: string): Promise<unknown>;
  clear(table: Table, prefix: string): Promise<unknown>;
}

/** What each platform supplies: tables of text by key. */
export interface Database {
  /**
   * All or nothing, and on disk once it resolves. `work` may wait for nothing but its own
   * transaction, or IndexedDB commits early.
   */
  transact<Result>(
    mode: 'readonly' | 'readwrite',
    work: (transaction: TextTransaction) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
  /** Closes it too. */
  erase(): Promise<void>;
}
