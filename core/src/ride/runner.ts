import type { RideEquipment } from '../bluetooth/rideEquipment';
import type { Clock } from '../clock';
import { JOURNAL_VERSION, type JournalEntry, type RideSettings, type RideSetup } from './journal';
import { JournalWriter, type AppendRow } from './journalWriter';
import { easingAtStart, wantedLoad } from './load';
import { advance, nextStepAt, type RideCommand } from './machine';
import { lengthenPause, pauseAt } from './pauses';
import { Recording } from './recording';
import type { Ride } from './schema';
import { ridingState, type Instant, type Moment, type RideState } from './state';
import { viewOf, type RideView } from './view';

/** What a ride needs of the platform. */
export interface RideHost {
  clock: Clock;
  equipment: RideEquipment;
  append: AppendRow;
  show(view: RideView): void;
  /** Called once, after the last write to the journal: at End, or at the longest ride allowed. */
  ended(ride: Ride): void;
}

function momentOf({ clock, equipment }: RideHost): Moment {
  const now = clock.now();
  const readings = equipment.readingsAt(now);
  return {
    now,
    wallTime: clock.wallTime(),
    readingsAt: (time) => (time === now ? readings : equipment.readingsAt(time)),
    hasPowerSource: equipment.hasPowerSource(),
    control: equipment.control().state,
    limitWatts: (watts) => equipment.limitWatts(watts),
  };
}

/** Drives the state machine from timers and packets, and carries out what it decides. */
export class RideRunner {
  private readonly unsubscribe: () => void;
  private timer = { dueAt: NaN, cancel: () => {} };
  private isStopped = false;
  private isSettingLoad = false;

  private constructor(
    private readonly host: RideHost,
    private readonly recording: Recording,
    private readonly writer: JournalWriter,
    private state: RideState,
  ) {
    this.unsubscribe = host.equipment.subscribe((event) => {
      if (event === 'change' || this.isStepDue()) this.step();
    });
    this.step();
  }

  /** `at` is the rider's tap, so that no delay in setting up moves the intervals. */
  static start(host: RideHost, setup: RideSetup, settings: RideSettings, at: Instant) {
    const { wallTime } = at;
    const recording = new Recording({
      kind: 'start',
      version: JOURNAL_VERSION,
      wallTime,
      setup,
      settings,
    });
    const writer = new JournalWriter(host.append, 0);
    writer.write([recording.start]);
    const state = ridingState(recording, at);
    const easing = easingAtStart(state, momentOf(host));
    return new RideRunner(host, recording, writer, { ...state, easing });
  }

  /** Takes up a ride from its journal of `rowCount` rows, paused since it last moved. */
  static recover(host: RideHost, recording: Recording, rowCount: number) {
    const [now, wallTime] = [host.clock.now(), host.clock.wallTime()];
    const paused = pauseAt(ridingState(recording, { now, wallTime }), 'crash', now, now);
    const state = lengthenPause(paused, Math.max(0, wallTime - recording.movedAt));
    return new RideRunner(host, recording, new JournalWriter(host.append, rowCount), state);
  }

  /** For a source of wake-ups that keeps going while timers are held back. */
  tick() {
    if (this.isStepDue()) this.step();
  }

  command(command: RideCommand) {
    this.step(command);
  }

  /** Lets go of the trainer and the clock, but leaves the ride unfinished in its journal. */
  abandon() {
    this.stop();
    this.host.equipment.setLoad({ kind: 'unloaded', command: 'stop' });
    return this.writer.settled();
  }

  private isStepDue() {
    return this.host.clock.now() >= nextStepAt(this.state);
  }

  private step(command?: RideCommand) {
    if (this.isStopped || this.isSettingLoad) return;
    const { equipment } = this.host;
    const moment = momentOf(this.host);
    const { state, entries } = advance(this.state, moment, command);
    this.state = state;

    // The trainer comes first. Telling it may be reported as a change, which must not step again.
    this.isSettingLoad = true;
    equipment.setLoad(wantedLoad(state, moment));
    this.isSettingLoad = false;

    this.record(entries);
    const { recording, writer } = this;
    if (state.phase.name === 'ended') {
      this.stop();
      void writer.settled().then(() => this.host.ended(recording.toRide()));
      return;
    }
    this.schedule();
    this.host.show(
      viewOf(state, { moment, equipment, recording, isStoreFailing: writer.isFailing }),
    );
  }

  private record(entries: JournalEntry[]) {
    const { equipment } = this.host;
    if (entries.some(({ kind }) => kind === 'second')) {
      entries.unshift(...this.recording.newsOf(equipment.devices(), equipment.usesDemoDevices()));
    }
    for (const entry of entries) this.recording.add(entry);
    this.writer.write(entries);
  }

  private schedule() {
    const { clock } = this.host;
    const dueAt = nextStepAt(this.state);
    if (dueAt === this.timer.dueAt) return;
    this.timer.cancel();
    // Timers drop fractions of a millisecond; one that still fires early is simply set again.
    const cancel = clock.after(Math.ceil(dueAt - clock.now()), () => {
      this.timer.dueAt = NaN;
      this.step();
    });
    this.timer = { dueAt, cancel };
  }

  private stop() {
    this.isStopped = true;
    this.timer.cancel();
    this.unsubscribe();
  }
}
