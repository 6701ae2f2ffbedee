import { COMMANDS } from '../characteristics/controlPoint';
import { parseMachineStatus } from '../characteristics/machineStatus';
import type { PowerRange } from '../characteristics/powerRange';
import type { ControlStatus, GuideOnlyReason, WantedLoad } from '../rideEquipment';
import { readValue } from '../transport';
import { wait } from '../wait';
import { ControlPointChannel, type Outcome } from './controlPointChannel';
import {
  fitToRange,
  haltOf,
  isRiding,
  wattsOf,
  type ControlContext,
  type TrainerControl,
} from './trainerControl';

const TRIES = 3;
const RETRY_DELAY_MS = 1000;
/** A second loss within this time means that another app wants the trainer. */
const CONTESTED_WITHIN_MS = 5 * 60_000;
const WAKE_AFTER_MS = 5000;
/** FTMS has no command that lets go of a target: a flat road does it, or else an easy target. */
const FLAT_ROAD = COMMANDS.setSimulation({ windMps: 0, gradePct: 0, crr: 0.004, cw: 0.51 });
const EASY_WATTS = 50;
/** The smallest range known, tried when a trainer rejects a target that its own range allows. */
const MODEST_RANGE: PowerRange = { minW: 0, maxW: 800, stepW: 1 };

/**
 * Sends whichever command brings the trainer closer to the wanted load, one at a time, until there
 * is none. Nothing is queued, so the newest load always wins.
 */
export class FtmsControl implements TrainerControl {
  status: ControlStatus = { state: 'connecting' };
  range: PowerRange | null = null;
  isHalted = false;

  private readonly channel: ControlPointChannel;
  private load: WantedLoad | null;
  private work: Promise<void> | null;
  private isClosed = false;
  private canHoldPower = true;
  private canSimulate = false;
  private isGranted = false;
  private owesHalt = false;
  private owesRelease = false;
  /** What the trainer is known to hold. A command that is under way or failed leaves it unknown. */
  private held: number | 'unloaded' | 'unknown' = 'unknown';
  private failures = 0;
  private lostAt = -Infinity;

  constructor(private readonly context: ControlContext) {
    this.load = context.load;
    this.channel = new ControlPointChannel(context.connection, context.clock, () => {
      this.held = 'unknown';
      this.proceed();
    });
    this.work = this.workFrom(this.prepare());
  }

  setLoad(load: WantedLoad) {
    const isNewRide = isRiding(load) && !isRiding(this.load);
    if (haltOf(load) !== haltOf(this.load)) this.owesHalt = true;
    if (load.kind === 'unloaded') this.owesRelease = true;
    this.load = load;
    if (isNewRide) this.retry();
    this.proceed();
  }

  retry() {
    this.lostAt = -Infinity;
    if (this.status.state !== 'guideOnly' || !this.canHoldPower) return;
    this.isGranted = false;
    this.announce({ state: 'connecting' });
    this.proceed();
  }

  async release() {
    this.close();
    await this.work;
    await this.letGo();
  }

  close() {
    this.isClosed = true;
  }

  private async prepare() {
    const { connection } = this.context;
    const feature = await readValue(connection, 'machineFeature');
    this.canHoldPower = connection.has('controlPoint') && (feature?.supportsTargetPower ?? true);
    if (!this.canHoldPower) return this.wakeIfSilent();
    this.canSimulate = feature?.targets.includes('simulation') ?? false;
    this.range = await readValue(connection, 'powerRange');
    // Without it, a loss of control still shows in the answer to the next command.
    await connection.subscribe('machineStatus', (bytes) => this.onStatus(bytes)).catch(() => {});
  }

  /** Some such bikes send nothing until started, while others lock up when asked for control. */
  private async wakeIfSilent() {
    const { connection, clock, hasReadings } = this.context;
    this.announce({ state: 'guideOnly', reason: 'unsupported' });
    if (!connection.has('controlPoint')) return;
    await wait(clock, WAKE_AFTER_MS);
    if (this.isClosed || hasReadings()) return;
    await this.channel.send(COMMANDS.requestControl());
    await this.channel.send(COMMANDS.startOrResume());
  }

  private proceed() {
    const step = this.work ? null : this.nextStep();
    if (step) this.work = this.workFrom(step);
  }

  private async workFrom(first: Promise<void>) {
    for (let step: Promise<void> | null = first; step; step = this.nextStep()) await step;
    this.work = null;
  }

  private nextStep(): Promise<void> | null {
    if (this.isClosed) return null;
    if (this.status.state === 'guideOnly') return this.owesRelease ? this.letGo() : null;
    if (!this.isGranted) return this.requestControl();
    const halt = haltOf(this.load);
    if (this.status.state === 'connecting' || (this.isHalted && !halt)) return this.start();
    if (!this.load) return null;
    const watts = wattsOf(this.load);
    const wanted = watts === null ? 'unloaded' : fitToRange(watts, this.range);
    if (this.held !== wanted) return this.apply(wanted);
    return halt && this.owesHalt ? this.halt(halt) : null;
  }

  private async requestControl() {
    const outcome = await this.channel.send(COMMANDS.requestControl());
    this.isGranted = outcome === 'success';
    if (this.isGranted) this.failures = 0;
    else if (outcome === 'not-supported') this.giveUp('unsupported');
    else if (isRefusal(outcome) && this.wasLostLately()) this.giveUp('taken');
    else await this.countFailure(outcome);
  }

  /** Any answer will do, or none: a trainer that is running already may call this a failure. */
  private async start() {
    const outcome = await this.channel.send(COMMANDS.startOrResume());
    if (outcome === 'unsent') return this.countFailure(outcome);
    if (outcome === 'control-not-permitted') return this.loseControl('refused');
    this.isHalted = false;
    this.held = 'unknown';
    if (this.isGranted) this.announce({ state: 'controlling', confirmedW: null });
  }

  private async halt(command: 'pause' | 'stop') {
    this.owesHalt = false;
    this.isHalted = true;
    await this.channel.send(COMMANDS[command]());
    this.announce(this.status);
  }

  private async apply(wanted: number | 'unloaded') {
    this.held = 'unknown';
    const outcome = await (wanted === 'unloaded'
      ? this.sendUnload()
      : this.channel.send(COMMANDS.setTargetPower({ watts: wanted })));
    if (!this.isGranted) return;
    if (outcome === 'success') {
      this.failures = 0;
      this.held = wanted;
      this.announce({ state: 'controlling', confirmedW: wanted === 'unloaded' ? null : wanted });
    } else if (outcome === 'control-not-permitted') this.loseControl('refused');
    else if (wanted === 'unloaded' && this.canSimulate && isRefusal(outcome)) {
      this.canSimulate = false;
    } else if (outcome === 'not-supported') this.giveUp('unsupported');
    else if (outcome === 'invalid-parameter' && wanted !== 'unloaded') await this.narrowTo(wanted);
    else await this.countFailure(outcome);
  }

  private sendUnload() {
    const easy = COMMANDS.setTargetPower({ watts: fitToRange(EASY_WATTS, this.range) });
    return this.channel.send(this.canSimulate ? FLAT_ROAD : easy);
  }

  private async narrowTo(rejectedW: number) {
    const range = await readValue(this.context.connection, 'powerRange');
    const narrower = [range, MODEST_RANGE].find(
      (candidate) => candidate && fitToRange(rejectedW, candidate) !== rejectedW,
    );
    if (!narrower || ++this.failures >= TRIES) return this.giveUp('refused');
    this.range = narrower;
    this.announce(this.status);
  }

  private async countFailure(outcome: Outcome) {
    if (++this.failures >= TRIES) this.giveUp(isRefusal(outcome) ? 'refused' : 'noAnswer');
    else if (outcome !== 'unanswered') await wait(this.context.clock, RETRY_DELAY_MS);
  }

  private giveUp(reason: GuideOnlyReason) {
    this.failures = 0;
    this.owesRelease = true;
    this.announce({ state: 'guideOnly', reason });
  }

  /** One try, whatever the answer: a trainer that is left or given up on must not keep its target. */
  private async letGo() {
    this.owesRelease = false;
    if (this.isGranted && this.load && this.held !== 'unloaded') await this.sendUnload();
  }

  private onStatus(bytes: Uint8Array) {
    const event = parseMachineStatus(bytes)?.event;
    if (event !== 'control-permission-lost' && event !== 'reset') return;
    this.loseControl('taken');
    this.proceed();
  }

  /** Outside a ride the other app may keep the trainer: the next ride asks again. */
  private loseControl(reason: GuideOnlyReason) {
    if (!this.isGranted) return;
    this.isGranted = false;
    if (this.status.state === 'guideOnly') return;
    const mayAskAgain = isRiding(this.load) && !this.wasLostLately();
    this.lostAt = this.context.clock.now();
    this.announce(mayAskAgain ? { state: 'connecting' } : { state: 'guideOnly', reason });
  }

  private wasLostLately() {
    return this.context.clock.now() - this.lostAt < CONTESTED_WITHIN_MS;
  }

  private announce(status: ControlStatus) {
    this.status = status;
    if (!this.isClosed) this.context.onChange();
  }
}

const isRefusal = (outcome: Outcome) => outcome !== 'unanswered' && outcome !== 'unsent';
