import fc from 'fast-check';
import { expect, it } from 'vitest';
import { step } from '../testing/records';
import { Recording } from './recording';
import { Rig } from './testing/rig';

const RIDES = 1000;
const STALE_MS = 3000;

/** Keeps its own account of a ride, from the screen and the radio alone. */
class Witness {
  movingMs = 0;
  /** Every power figure that the source sent, with when. Each is sent only once. */
  readonly sent = new Map<number, number>();
  /** For each second of the ride, the span of time in which it was recorded. */
  readonly recordedAt: number[] = [];
  private movingSince: number | null = null;

  constructor(private readonly rig: Rig) {
    rig.onShow = ({ pauseCause, elapsedSec }) => {
      while (this.recordedAt.length < elapsedSec) this.recordedAt.push(rig.clock.now());
      this.setMoving(pauseCause === null);
    };
  }

  setMoving(isMoving: boolean) {
    const now = this.rig.clock.now();
    this.movingMs += now - (this.movingSince ?? now);
    this.movingSince = isMoving ? now : null;
  }

  /** Makes the rider's power differ at every packet, so that a sample shows which one it is from. */
  countPackets(source: Rig['trainer'] | Rig['bike']['powerMeter'], isStopped: () => boolean) {
    const { firmware } = source;
    const measure = firmware.measure.bind(firmware);
    firmware.measure = () => {
      const powerW = isStopped() ? 0 : 300 + this.sent.size;
      if (powerW > 0) this.sent.set(powerW, this.rig.clock.now());
      this.rig.pedal({ powerW });
      this.rig.bike.rider.pedal();
      return measure();
    };
  }

  /** Only the part of a second that was not yet a sample may go. */
  crash() {
    this.setMoving(false);
    this.movingMs -= this.movingMs % 1000;
  }
}

const EVENTS = [
  ...['pause', 'resume', 'resume', 'skip', 'intensity', 'control', 'stopPedalling', 'pedal'],
  ...['trainerOff', 'meterOff', 'radioOff', 'silence', 'slowLink', 'dropAnswers', 'refuse'],
  ...['revoke', 'mend', 'mend', 'restart', 'setClock'],
] as const;

const rides = fc.record({
  steps: fc.option(
    fc.array(fc.tuple(fc.integer({ min: 10, max: 40 }), fc.integer({ min: 30, max: 200 })), {
      maxLength: 6,
    }),
    { freq: 6 },
  ),
  hasMeter: fc.boolean(),
  events: fc.array(
    fc.record({
      afterMs: fc.oneof(fc.nat(400), fc.nat(6000), fc.nat(6000), fc.nat(40_000)),
      name: fc.constantFrom(...EVENTS),
      size: fc.nat(20),
    }),
    { minLength: 6, maxLength: 20, size: 'max' },
  ),
});

it('1,000 rides with random faults keep time, record nothing stale and end on target', async () => {
  const seen = { pauses: 0, autoPauses: 0, missing: 0, restarts: 0 };
  const property = fc.asyncProperty(rides, async ({ steps, hasMeter, events }) => {
    const rig = await (hasMeter ? Rig.with('trainer', 'powerMeter') : Rig.with('trainer'));
    const { bike, trainer } = rig;
    const paired = hasMeter ? [trainer, bike.powerMeter] : [trainer];
    const source = hasMeter ? bike.powerMeter : trainer;
    const witness = new Witness(rig);
    let isStopped = false;
    witness.countPackets(source, () => isStopped);
    await rig.pass(1);
    rig.start(
      steps && [...steps.map(([sec, pct]) => step('work', sec, pct)), step('work', 300, 90)],
    );

    function mend() {
      bike.setRadio(true);
      for (const device of paired) Object.assign(device, { isOn: true, silent: false });
      Object.assign(trainer, { latencyMs: 20, replyMs: 30, dropAnswers: 0, refuse: {} });
    }

    async function restart(downSec: number) {
      await rig.pass(0);
      witness.crash();
      const { onShow } = rig;
      rig.onShow = undefined;
      rig.kill();
      mend();
      await rig.pass(downSec + 1);
      rig.onShow = onShow;
      rig.relaunch();
      for (const device of paired) await bike.add(rig.equipment, device);
      seen.restarts += 1;
    }

    const happen: Record<(typeof EVENTS)[number], (size: number) => unknown> = {
      pause: () => rig.press('pause'),
      resume: () => rig.press('resume'),
      skip: () => rig.press('skip'),
      intensity: (size) => rig.adjust({ intensityPct: 50 + 5 * size, freeWatts: 25 * size }),
      control: () => rig.adjust({ controlOn: !rig.view.controlOn }),
      stopPedalling: () => (isStopped = true),
      pedal: () => (isStopped = false),
      trainerOff: () => trainer.switchOff(),
      meterOff: () => source.switchOff(),
      radioOff: () => bike.setRadio(false),
      silence: () => (source.silent = true),
      slowLink: (size) => Object.assign(trainer, { latencyMs: 20 * size, replyMs: 200 * size }),
      dropAnswers: (size) => (trainer.dropAnswers = size),
      refuse: (size) =>
        (trainer.refuse = {
          setTargetPower: size % 2 ? 'control-not-permitted' : 'failed',
        }),
      revoke: () => trainer.revokeControl(),
      setClock: (size) => rig.clock.shiftWallTime(-size * 600_000),
      mend,
      restart,
    };
    for (const { afterMs, name, size } of events) {
      await rig.clock.advance(afterMs);
      await happen[name](size);
    }

    // The link settles, and the rider does what the screen offers.
    mend();
    isStopped = false;
    await rig.pass(25);
    rig.press('resume');
    rig.adjust({ controlOn: true });
    await rig.pass(1);
    if (rig.view.notice.kind === 'guideOnly') rig.equipment.retryControl();
    await rig.pass(8);
    // A target takes a moment to arrive, so this looks in the middle of an interval.
    const { intervalIndex } = rig.view;
    await rig.pass(0.5);
    if (rig.view.intervalIndex !== intervalIndex) await rig.pass(0.5);
    expect(trainer.targetW).toBe(rig.view.targetW);
    expect(trainer.targetW).not.toBeNull();

    witness.setMoving(false);
    const ride = await rig.end();
    expect(ride.samples).toHaveLength(Math.floor(witness.movingMs / 1000));
    const stale = ride.samples.filter(
      ({ t, powerW }) =>
        powerW && !(witness.recordedAt[t]! - witness.sent.get(powerW)! <= STALE_MS),
    );
    expect(stale).toEqual([]);
    expect(JSON.stringify(Recording.fromJournal(rig.journal())?.toRide())).toBe(
      JSON.stringify(rig.finished),
    );

    seen.pauses += ride.pauses.filter(({ auto }) => !auto).length;
    seen.autoPauses += ride.pauses.filter(({ auto }) => auto).length;
    seen.missing += Number(ride.samples.some(({ powerW }) => powerW === null));
  });
  await fc.assert(property, { numRuns: RIDES });
  // The rides must really have met trouble.
  for (const count of Object.values(seen)) expect(count).toBeGreaterThan(RIDES / 5);
});
