import type { Clock } from '../clock';

/**
 * A hidden tab may run its timers once a minute, and Android runs none with the screen off.
 * Packets and the ride's ticks still come, so they are used to fire whatever is overdue.
 */
export class CatchUpClock implements Clock {
  private readonly timers = new Set<{ dueAt: number; fire: () => void }>();

  constructor(private readonly platform: Clock) {}

  now = () => this.platform.now();

  wallTime = () => this.platform.wallTime();

  after(delayMs: number, callback: () => void) {
    const cancel = () => {
      this.timers.delete(timer);
      cancelOnPlatform();
    };
    const fire = () => {
      if (!this.timers.has(timer)) return;
      cancel();
      callback();
    };
    const timer = { dueAt: this.now() + delayMs, fire };
    const cancelOnPlatform = this.platform.after(delayMs, fire);
    this.timers.add(timer);
    return cancel;
  }

  /** Overdue timers fire once the caller has finished, never inside it. */
  catchUp() {
    const now = this.now();
    for (const { dueAt, fire } of this.timers) if (dueAt < now) void Promise.resolve().then(fire);
  }
}
