import type { Clock } from '../clock';
import { RIDE_LIMITS } from '../ride/limits';
import type { Metric } from '../ride/readings';
import { CAPABILITY_OF, readCapabilities, type Capability } from './capabilities';
import { DeviceReadings, MEASUREMENTS, METRICS, type Measurement } from './deviceReadings';
import { readValue, type Connection, type DeviceIdentity, type Transport } from './transport';

const RETRY_EVERY_MS = 5000;
/** An attempt that is still waiting finds a returning device at once, so it may run longer. */
const ATTEMPT_LIMIT_MS = 20_000;
const SILENCE_LIMIT_MS = 10_000;

/** `change` is about the link itself: whether it is up, and what the device can do. */
export type LinkEvent = 'beforeReadings' | 'readings' | 'change';

export interface KnownDevice extends DeviceIdentity {
  capabilities: readonly Capability[];
  /** When it was last connected, in milliseconds since 1970. */
  lastSeen?: number;
}

/** Keeps one device connected, through drops and silence, until it is closed. */
export class DeviceLink {
  readonly id: string;
  readonly name: string;
  capabilities: readonly Capability[];
  lastSeen: number | undefined;
  batteryPct: number | null = null;
  hasConnected = false;
  /** Set only while the link is up. */
  connection: Connection | null = null;

  private attempt: Connection | null = null;
  private attemptedAt = 0;
  private heardAt = 0;
  private isSilenceExpected = false;
  private readings = new DeviceReadings();
  private waiting: ((isUp: boolean) => void)[] = [];
  /** One timer serves: the attempt's limit, then the silence check, or the next attempt. */
  private cancelTimer = () => {};

  constructor(
    device: KnownDevice,
    private readonly transport: Transport,
    private readonly clock: Clock,
    private readonly emit: (event: LinkEvent) => void,
  ) {
    this.id = device.id;
    this.name = device.name.slice(0, RIDE_LIMITS.deviceNameLength);
    this.capabilities = device.capabilities;
    this.lastSeen = device.lastSeen;
  }

  valueAt(metric: Metric, now: number) {
    return this.readings.valueAt(metric, now);
  }

  /** Tries now unless an attempt is under way, and tells how that attempt went. */
  connect(): Promise<boolean> {
    if (this.connection) return Promise.resolve(true);
    const outcome = new Promise<boolean>((resolve) => this.waiting.push(resolve));
    if (!this.attempt) this.startAttempt();
    return outcome;
  }

  /** A trainer that was told to pause may stop reporting, which is no fault. */
  expectSilence(isExpected: boolean) {
    if (isExpected !== this.isSilenceExpected) this.heardAt = this.clock.now();
    this.isSilenceExpected = isExpected;
  }

  close() {
    this.cancelTimer();
    this.attempt?.close();
    this.attempt = this.connection = null;
    // Counters may restart on the next connection.
    this.readings = new DeviceReadings();
    this.tellWaiting(false);
  }

  private startAttempt() {
    const fail = () => {
      if (this.attempt === attempt) this.startOver();
    };
    const attempt = this.transport.connect(this.id, fail, this.clock);
    this.attempt = attempt;
    this.attemptedAt = this.clock.now();
    this.cancelTimer();
    // Time spent behind other devices does not count, or absent ones could shut this one out.
    void Promise.resolve(attempt.turn).then(() => {
      if (this.attempt === attempt) this.setTimer(ATTEMPT_LIMIT_MS, fail);
    });
    this.setUp(attempt).then((found) => {
      if (this.attempt === attempt) this.comeUp(attempt, found.capabilities, found.batteryPct);
    }, fail);
  }

  private async setUp(attempt: Connection) {
    await attempt.ready;
    const capabilities = await readCapabilities(attempt);
    // Read here only, so that a target never has to wait behind it.
    const battery = await readValue(attempt, 'batteryLevel');
    for (const measurement of MEASUREMENTS.filter((name) => attempt.has(name))) {
      await attempt.subscribe(measurement, (bytes) => this.receive(measurement, bytes));
    }
    return { capabilities, batteryPct: battery?.batteryPct ?? null };
  }

  private comeUp(connection: Connection, capabilities: Capability[], batteryPct: number | null) {
    this.connection = connection;
    // What was learnt from its packets stays; what was guessed from its advertisement goes.
    const learnt = this.lastSeen === undefined ? [] : this.capabilities;
    this.capabilities = [...new Set([...capabilities, ...learnt])];
    this.batteryPct = batteryPct;
    this.hasConnected = true;
    this.lastSeen = this.clock.wallTime();
    this.heardAt = this.clock.now();
    this.watchForSilence();
    this.tellWaiting(true);
    this.emit('change');
  }

  private startOver() {
    this.emit('beforeReadings');
    this.close();
    const delayMs = Math.max(0, this.attemptedAt + RETRY_EVERY_MS - this.clock.now());
    this.setTimer(delayMs, () => this.startAttempt());
    this.emit('change');
  }

  private receive(measurement: Measurement, bytes: Uint8Array) {
    const now = this.clock.now();
    this.heardAt = now;
    this.emit('beforeReadings');
    this.readings.take(measurement, bytes, now);
    this.emit(this.learnCapabilities(now) ? 'change' : 'readings');
  }

  /** Devices send figures that their features do not declare. */
  private learnCapabilities(now: number) {
    const learnt = METRICS.filter((metric) => this.valueAt(metric, now) !== null)
      .map((metric) => CAPABILITY_OF[metric])
      .filter((capability) => !this.capabilities.includes(capability));
    if (learnt.length > 0) this.capabilities = [...this.capabilities, ...learnt];
    return learnt.length > 0;
  }

  private watchForSilence() {
    const silentMs = this.isSilenceExpected ? 0 : this.clock.now() - this.heardAt;
    if (silentMs >= SILENCE_LIMIT_MS) this.startOver();
    else this.setTimer(SILENCE_LIMIT_MS - silentMs, () => this.watchForSilence());
  }

  private setTimer(delayMs: number, callback: () => void) {
    this.cancelTimer();
    this.cancelTimer = this.clock.after(delayMs, callback);
  }

  private tellWaiting(isUp: boolean) {
    for (const resolve of this.waiting.splice(0)) resolve(isUp);
  }
}
