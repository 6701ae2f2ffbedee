import type { Clock } from '../clock';

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** Node runs a tick that a promise job has queued only once every such job is done. */
async function settlePromises() {
  await null;
  await new Promise((resolve) => process.nextTick(resolve));
}

/** Time that moves only when a test moves it. */
export class FakeClock implements Clock {
  private time = 0;
  private timers: Timer[] = [];

  constructor(private wallOffset = Date.UTC(2027, 0, 6, 17)) {}

  now = () => this.time;

  wallTime = () => this.wallOffset + this.time;

  after = (delayMs: number, callback: () => void) => {
    const timer = { dueAt: this.time + Math.max(0, delayMs), callback };
    const later = this.timers.findIndex(({ dueAt }) => dueAt > timer.dueAt);
    this.timers.splice(later < 0 ? this.timers.length : later, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  };

  get pendingTimers() {
    return this.timers.length;
  }

  /** Fires each timer at its time, and lets promises settle between one and the next. */
  async advance(ms: number) {
    const end = this.time + ms;
    await settlePromises();
    while (this.timers[0] && this.timers[0].dueAt <= end) {
      const { dueAt, callback } = this.timers.shift()!;
      this.time = Math.max(this.time, dueAt);
      callback();
      await settlePromises();
    }
    this.time = end;
  }

  /** Advances until the promise settles, and gives its result. */
  async until<T>(promise: Promise<T>): Promise<T> {
    let settled = false;
    const finish = () => (settled = true);
    promise.then(finish, finish);
    const deadline = this.time + 3_600_000;
    await settlePromises();
    while (!settled) {
      if (!this.timers[0] || this.time > deadline) throw new Error('The promise never settles.');
      await this.advance(Math.max(0, this.timers[0].dueAt - this.time));
    }
    return promise;
  }

  /** Time passes while nothing runs. Overdue timers fire, late, at the next `advance`. */
  freeze(ms: number) {
    this.time += ms;
  }

  /** Someone changes the system clock. */
  shiftWallTime(ms: number) {
    this.wallOffset += ms;
  }
}
