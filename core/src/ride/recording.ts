import { afterSecond, afterSkip, intervalAt, planSecond, START } from './course';
import {
  JOURNAL_VERSION,
  type JournalEntry,
  type JournalRows,
  type Position,
  type RideSettings,
  type StartEntry,
} from './journal';
import { RIDE_LIMITS } from './limits';
import { PowerTrace } from './powerTrace';
import type { Lap, Pause, Ride, RideDevice, Sample } from './schema';

/** What a ride's journal adds up to. A live ride and a recovered one are both built by this. */
export class Recording {
  readonly samples: Sample[] = [];
  readonly trace: PowerTrace;
  position: Position = START;
  settings: RideSettings;
  /** The wall time at which the ride was last known to be moving. */
  movedAt: number;
  hasEnded = false;
  simulated = false;
  private readonly devices: RideDevice[] = [];
  private readonly pauses: Pause[] = [];
  private readonly laps: Lap[] = [];

  constructor(readonly start: StartEntry) {
    this.settings = start.settings;
    this.movedAt = start.wallTime;
    this.trace = new PowerTrace(start.setup.workout);
  }

  /** Null when the rows are not a journal that this release can read; they are then left alone. */
  static fromJournal(rows: JournalRows): Recording | null {
    const [start, ...entries] = rows.flat();
    if (start?.kind !== 'start' || start.version !== JOURNAL_VERSION) return null;
    const recording = new Recording(start);
    for (const entry of entries) recording.add(entry);
    return recording;
  }

  add(entry: JournalEntry) {
    switch (entry.kind) {
      case 'second':
        this.movedAt = entry.wallTime;
        return this.addSample(entry.sample);
      case 'pause':
        this.movedAt = entry.wallTime;
        return this.addPause(entry.seconds, entry.auto);
      case 'skip':
        this.position = afterSkip(this.start.setup, this.position);
        return;
      case 'settings':
        this.settings = entry.settings;
        return;
      case 'devices':
        this.devices.push(...entry.devices);
        this.simulated ||= entry.simulated;
        return;
      case 'end':
        this.hasEnded = true;
    }
  }

  /** The entry that brings the list of equipment up to date, if it is behind. */
  newsOf(paired: readonly RideDevice[], simulated: boolean): JournalEntry[] {
    const devices = paired
      .map(({ role, name }) => ({ role, name: name.slice(0, RIDE_LIMITS.deviceNameLength) }))
      .filter((a) => !this.devices.some((b) => a.role === b.role && a.name === b.name));
    const isNews = devices.length > 0 || (simulated && !this.simulated);
    return isNews ? [{ kind: 'devices', devices, simulated }] : [];
  }

  /** A pause that never ended is left out: the ride was over when it began. */
  toRide(): Ride {
    const { samples, pauses, laps, devices, simulated } = this;
    const { setup, wallTime } = this.start;
    // Added up rather than read from the system clock, which may have been changed on the way.
    const lengthSec = pauses.reduce((total, pause) => total + pause.seconds, samples.length);
    return {
      ...setup,
      mode: setup.workout ? 'structured' : 'free',
      state: 'completed',
      startedAt: new Date(wallTime).toISOString(),
      endedAt: new Date(wallTime + lengthSec * 1000).toISOString(),
      pauses,
      laps,
      devices,
      simulated,
      samples,
    };
  }

  private addSample(sample: Sample) {
    const { setup } = this.start;
    const intervalIndex = intervalAt(setup, this.position.intervalIndex)?.index ?? null;
    if (this.position.intervalSec === 0) this.laps.push({ atT: sample.t, intervalIndex });
    this.samples.push(sample);
    this.trace.add(planSecond(setup, this.position), sample.powerW ?? null);
    this.position = afterSecond(setup, this.position);
  }

  private addPause(seconds: number, auto: boolean) {
    if (seconds > 0) this.pauses.push({ atT: this.samples.length, seconds, auto });
  }
}
