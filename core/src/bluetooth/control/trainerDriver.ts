import type { Clock } from '../../clock';
import type { PowerRange } from '../characteristics/powerRange';
import type { DeviceLink } from '../deviceLink';
import type { ControlStatus, WantedLoad } from '../rideEquipment';
import type { Connection } from '../transport';
import { FtmsControl } from './ftmsControl';
import {
  fitToRange,
  haltOf,
  wattsOf,
  type ControlContext,
  type TrainerControl,
} from './trainerControl';

/** Another protocol is chosen here. Only one may drive a trainer: two make its resistance jump. */
const openControl = (context: ControlContext): TrainerControl => new FtmsControl(context);

/** Carries the wanted load from one connection, and one trainer, to the next. */
export class TrainerDriver {
  private load: WantedLoad | null = null;
  private link: DeviceLink | undefined;
  private connection: Connection | null = null;
  private control: TrainerControl | null = null;
  private range: PowerRange | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onChange: () => void,
  ) {}

  get status(): ControlStatus {
    return this.control?.status ?? { state: this.link ? 'connecting' : 'noTrainer' };
  }

  limitWatts(watts: number) {
    return fitToRange(watts, this.range);
  }

  setLoad(load: WantedLoad) {
    if (this.load && wattsOf(load) === wattsOf(this.load) && haltOf(load) === haltOf(this.load)) {
      return;
    }
    this.load = load;
    this.control?.setLoad(load);
  }

  retry() {
    this.control?.retry();
  }

  /** Takes up the trainer's present connection. Resolves once a trainer that is left is unloaded. */
  async follow(link: DeviceLink | undefined) {
    const connection = link?.connection ?? null;
    if (link === this.link && connection === this.connection) return;
    const left = this.control;
    const isSwap = link !== this.link;
    this.link?.expectSilence(false);
    if (isSwap) this.range = null;
    this.link = link;
    this.connection = connection;
    this.control = link && connection ? this.open(link, connection) : null;
    if (isSwap) await left?.release();
    else left?.close();
  }

  private open(link: DeviceLink, connection: Connection) {
    const control = openControl({
      connection,
      clock: this.clock,
      load: this.load,
      // A bike that waits to be started sends nothing, or only zeros.
      hasReadings: () =>
        (['powerW', 'cadenceRpm', 'speedKph'] as const).some((metric) =>
          link.valueAt(metric, this.clock.now()),
        ),
      onChange: () => {
        this.range = control.range ?? this.range;
        link.expectSilence(control.isHalted);
        this.onChange();
      },
    });
    return control;
  }
}
