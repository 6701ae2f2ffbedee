import type { Clock } from '../../clock';
import { OP_CODES, type ControlResult } from '../characteristics/controlPoint';
import { bytes16, numberAt } from '../characteristics/layout';
import { TrainerFirmware } from '../demo/firmware';
import { SimulatedDevice, type Firmware } from '../demo/simulatedDevice';
import { SimulatedRider } from '../demo/simulatedRider';
import type { CharacteristicName } from '../gatt';
import { fromHex, toHex } from './hex';

/** Holds the trainer's target exactly, at 90 rpm, unless a figure is fixed. */
export class FakeRider extends SimulatedRider {
  fixed: { powerW?: number; cadenceRpm?: number; hrBpm?: number } = {};

  // Both counters start just short of their limit, so that every test crosses a rollover.
  private revs = 65_530;
  private crankAtSec = 0;

  crankBytes() {
    const ticks = 60_000 + Math.round(this.crankAtSec * 1024);
    return [...bytes16(Math.floor(this.revs)), ...bytes16(ticks)];
  }

  protected override pedalFor(seconds: number) {
    this.cadenceRpm = this.fixed.cadenceRpm ?? 90;
    this.powerW = this.fixed.powerW ?? (this.cadenceRpm > 0 ? (this.targetW ?? 120) : 0);
    this.hrBpm = this.fixed.hrBpm ?? 140;
    const before = Math.floor(this.revs);
    this.revs += (this.cadenceRpm / 60) * seconds;
    if (Math.floor(this.revs) === before) return;
    this.crankAtSec = this.clock.now() / 1000 - ((this.revs % 1) * 60) / this.cadenceRpm;
  }
}

/** A device that a test can switch off, silence, slow down or put words into. */
export class FakeDevice<Inside extends Firmware = Firmware> extends SimulatedDevice<Inside> {
  /** Stays connected, and sends no measurements of its own. */
  silent = false;
  isOn = true;
  isRadioOn = true;
  /** When each connection attempt began. */
  readonly attempts: number[] = [];
  /** The rider's figures at the last measurement that reached a link. */
  sent: { at: number; powerW: number; cadenceRpm: number; hrBpm: number } | null = null;

  constructor(
    clock: Clock,
    private readonly rider: FakeRider,
    readonly id: string,
    readonly name: string,
    firmware: Inside,
  ) {
    super(clock, firmware);
  }

  get isConnected() {
    return this.link !== null;
  }

  override connect(onDrop: () => void) {
    this.attempts.push(this.clock.now());
    return super.connect(onDrop);
  }

  send(name: CharacteristicName, hex: string) {
    this.notify([name, fromHex(hex)]);
  }

  switchOff() {
    this.isOn = false;
    this.dropLink();
  }

  switchOn() {
    this.isOn = true;
  }

  dropLink() {
    const link = this.link;
    if (!link) return;
    this.disconnect();
    link.onDrop();
  }

  protected override acceptsLink() {
    return this.isOn && this.isRadioOn && super.acceptsLink();
  }

  protected override measure() {
    if (this.silent) return;
    this.rider.pedal();
    const { powerW, cadenceRpm, hrBpm } = this.rider;
    super.measure();
    this.sent = { at: this.clock.now(), powerW, cadenceRpm, hrBpm };
  }
}

type CommandName = keyof typeof OP_CODES;

const nameOf = ([opCode]: Uint8Array) =>
  (Object.keys(OP_CODES) as CommandName[]).find((name) => OP_CODES[name] === opCode)!;

class FaultyTrainerFirmware extends TrainerFirmware {
  refuse: Partial<Record<CommandName, ControlResult>> = {};
  acceptsUpToW = 2000;
  isStarted = false;

  override onDisconnect() {
    super.onDisconnect();
    this.isStarted = false;
  }

  protected override carryOut(command: Uint8Array): ControlResult {
    const name = nameOf(command);
    const isTooHard = name === 'setTargetPower' && numberAt(command, 1, 's16') > this.acceptsUpToW;
    const result = this.refuse[name] ?? (isTooHard ? 'invalid-parameter' : super.carryOut(command));
    if (result === 'success' && name === 'startOrResume') this.isStarted = true;
    if (result === 'success' && name === 'stopOrPause') this.isStarted = false;
    return result;
  }
}

/** Forgets its target, and who controls it, when the link drops. */
export class FakeTrainer extends FakeDevice<FaultyTrainerFirmware> {
  /** The commands that it took in. */
  readonly writes: { at: number; hex: string }[] = [];
  /** How many of the next commands are obeyed but never answered. */
  dropAnswers = 0;
  /** Measures only between a start and a pause, a stop or a drop. */
  silentUntilStarted = false;

  constructor(clock: Clock, rider: FakeRider, id: string, name: string) {
    super(clock, rider, id, name, new FaultyTrainerFirmware(rider));
  }

  /** Null while unloaded. */
  get targetW() {
    return this.firmware.targetW;
  }

  set refuse(results: FaultyTrainerFirmware['refuse']) {
    this.firmware.refuse = results;
  }

  set maxWatts(maxW: number) {
    this.firmware.acceptsUpToW = maxW;
    this.firmware.characteristics.powerRange = [0, maxW, 1].flatMap(bytes16);
  }

  /** The commands since the last call, in hex. */
  takeWrites() {
    return this.writes.splice(0).map(({ hex }) => hex);
  }

  revokeControl() {
    this.firmware.isControlled = false;
    this.send('machineStatus', 'ff');
  }

  protected override measure() {
    if (this.firmware.isStarted || !this.silentUntilStarted) super.measure();
  }

  protected override answerTo(command: Uint8Array) {
    this.writes.push({ at: this.clock.now(), hex: toHex(command) });
    const packets = super.answerTo(command);
    if (this.dropAnswers === 0) return packets;
    this.dropAnswers -= 1;
    return [];
  }
}

export const powerMeterFirmware = (rider: FakeRider): Firmware => ({
  characteristics: { powerMeasurement: null, powerFeature: [0x08, 0, 0, 0], batteryLevel: [64] },
  measure: () => [['powerMeasurement', [0x20, 0, ...bytes16(rider.powerW), ...rider.crankBytes()]]],
});

export const cadenceSensorFirmware = (rider: FakeRider): Firmware => ({
  characteristics: { speedCadenceMeasurement: null, speedCadenceFeature: [0x02, 0] },
  measure: () => [['speedCadenceMeasurement', [0x02, ...rider.crankBytes()]]],
});
