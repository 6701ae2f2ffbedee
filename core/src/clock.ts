/** Time as the platform supplies it; `core` has no clock of its own. */
export interface Clock {
  /** Milliseconds that only go forward, whatever happens to the system clock. */
  now(): number;
  /** Milliseconds since 1970. May jump. */
  wallTime(): number;
  /** Calls back once. The returned function cancels. */
  after(delayMs: number, callback: () => void): () => void;
}
