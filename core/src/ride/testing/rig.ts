import type { Equipment } from '../../bluetooth/equipment';
import { FakeBike } from '../../bluetooth/testing/fakeBike';
import type { FakeDevice } from '../../bluetooth/testing/fakeDevices';
import type { Clock } from '../../clock';
import { step } from '../../testing/records';
import { toIntervals, type Step } from '../../workout/intervals';
import type { JournalEntry, RideSettings, RideSetup } from '../journal';
import { Recording } from '../recording';
import { RideRunner, type RideHost } from '../runner';
import { rideSchema, type Ride } from '../schema';
import type { RideView } from '../view';

/** At an FTP of 250: 200 W, 300 W, 100 W and 250 W, for two minutes each. */
export const FOUR_STEPS = [
  step('warmup', 120, 80),
  step('work', 120, 120),
  step('recovery', 120, 40),
  step('work', 120, 100),
];

export const setupOf = (steps: readonly Step[] | null): RideSetup => ({
  id: '0b0e6c0e-3f0a-4c56-9f55-2f6a3d1c7a10',
  ftpWatts: 250,
  maxHr: null,
  workoutId: null,
  workout: steps && { name: 'Test workout', origin: 'manual', intervals: toIntervals(steps) },
  utcOffsetMin: 60,
});

const SETTINGS: RideSettings = { intensityPct: 100, freeWatts: 125, controlOn: true };

type DeviceName = 'trainer' | 'powerMeter' | 'cadenceSensor' | 'strap';

/** The real runner and the real Bluetooth layer, on a bike made of bytes and a clock of our own. */
export class Rig {
  readonly bike = new FakeBike();
  readonly clock = this.bike.clock;
  readonly trainer = this.bike.trainer;
  /** The journal, as a store would hold it. */
  readonly rows: string[] = [];
  isStoreFull = false;
  equipment!: Equipment;
  runner!: RideRunner;
  view!: RideView;
  finished: Ride | null = null;
  onShow?: (view: RideView) => void;
  /** What the app takes for a clock; a test may swap in one that misbehaves. */
  appClock: Clock = this.clock;

  private life = { isOver: false };

  static async with(...names: DeviceName[]) {
    const rig = new Rig();
    await rig.pair(...names.map((name) => rig.bike[name]));
    return rig;
  }

  /** Riding the workout, with these devices. */
  static async riding(steps: readonly Step[] | null, ...names: DeviceName[]) {
    const rig = await Rig.with(...names);
    rig.start(steps);
    return rig;
  }

  async pair(...devices: FakeDevice[]) {
    this.equipment = this.bike.launch(this.appClock);
    for (const device of devices) await this.bike.add(this.equipment, device);
    await this.pass(2.5);
  }

  start(steps: readonly Step[] | null, settings: Partial<RideSettings> = {}) {
    const at = { now: this.appClock.now(), wallTime: this.appClock.wallTime() };
    this.trainer.takeWrites();
    this.runner = RideRunner.start(this.host(), setupOf(steps), { ...SETTINGS, ...settings }, at);
  }

  pass(seconds: number) {
    return this.clock.advance(Math.round(seconds * 1000));
  }

  press(name: 'pause' | 'resume' | 'skip') {
    this.runner.command({ name });
  }

  adjust(settings: Partial<RideSettings>) {
    this.runner.command({ name: 'adjust', settings });
  }

  /** Fixes what the rider does; whatever is left out follows the trainer again. */
  pedal(figures: FakeBike['rider']['fixed']) {
    this.bike.rider.fixed = figures;
  }

  /** The target watts written since the last call. */
  takeTargets() {
    const targets = this.trainer.takeWrites().filter((hex) => hex.startsWith('05'));
    return targets.map((hex) => Buffer.from(hex, 'hex').readInt16LE(1));
  }

  /** Ends the ride, which must then be one that the server accepts. */
  async end() {
    this.runner.command({ name: 'end' });
    await this.pass(0);
    return rideSchema.parse(this.finished);
  }

  kill() {
    this.life.isOver = true;
    this.life = { isOver: false };
    this.bike.killApp();
  }

  /** A new app, with nothing paired, takes up the journal. */
  relaunch() {
    this.equipment = this.bike.launch(this.appClock);
    const recording = Recording.fromJournal(this.journal())!;
    this.runner = RideRunner.recover(this.host(), recording, this.rows.length);
  }

  journal(): JournalEntry[][] {
    return this.rows.map((row) => JSON.parse(row));
  }

  private host(): RideHost {
    const { life, appClock } = this;
    return {
      clock: {
        ...appClock,
        after: (delayMs, callback) => appClock.after(delayMs, () => life.isOver || callback()),
      },
      equipment: this.equipment,
      append: async (row, entries) => {
        if (this.isStoreFull || life.isOver) throw new Error('The store is full.');
        this.rows[row] = JSON.stringify(entries);
      },
      show: (view) => {
        this.view = view;
        this.onShow?.(view);
      },
      ended: (ride) => (this.finished = ride),
    };
  }
}

/** The values in order, without repeats in a row. */
export const changesIn = <T>(values: readonly T[]) =>
  values.filter((value, index) => index === 0 || value !== values[index - 1]);
