import type { JournalEntry } from './journal';

/** Stores one row durably. Storing a row number again replaces that row. */
export type AppendRow = (rowNumber: number, entries: JournalEntry[]) => Promise<unknown>;

/** Keeps a retry cheap, however long the store has been refusing. */
const MOST_ENTRIES_PER_ROW = 60;

/**
 * Writes entries in order, one row at a time, so that a journal never has a hole. What the store
 * refuses stays here and is tried again with the next entry.
 */
export class JournalWriter {
  isFailing = false;
  private readonly unwritten: JournalEntry[] = [];
  private writing: Promise<void> | null = null;

  constructor(
    private readonly append: AppendRow,
    private nextRow: number,
  ) {}

  write(entries: readonly JournalEntry[]) {
    if (entries.length === 0) return;
    this.unwritten.push(...entries);
    this.writing ??= this.drain();
  }

  /** Resolves once everything is stored or has been refused. */
  async settled() {
    await this.writing;
  }

  private async drain() {
    do {
      const row = this.unwritten.slice(0, MOST_ENTRIES_PER_ROW);
      this.isFailing = !(await this.store(row));
    } while (this.unwritten.length > 0 && !this.isFailing);
    this.writing = null;
  }

  private async store(row: JournalEntry[]) {
    try {
      await this.append(this.nextRow, row);
    } catch {
      return false;
    }
    this.nextRow += 1;
    this.unwritten.splice(0, row.length);
    return true;
  }
}
