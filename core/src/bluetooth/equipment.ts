import type { Clock } from '../clock';
import { DEVICE_ROLES, type DeviceRole } from '../ride/limits';
import type { Metric, Readings } from '../ride/readings';
import { CatchUpClock } from './catchUpClock';
import { TrainerDriver } from './control/trainerDriver';
import type { LinkEvent } from './deviceLink';
import { Pairings } from './pairings';
import type { RideEquipment, WantedLoad } from './rideEquipment';
import type { Transport } from './transport';

type RideListener = Parameters<RideEquipment['subscribe']>[0];

/** The rider's devices, joined into the one view that a ride has of them. */
export class Equipment implements RideEquipment {
  readonly pairings: Pairings;

  private readonly clock: CatchUpClock;
  private readonly driver: TrainerDriver;
  private readonly listeners = new Set<RideListener>();

  constructor(
    transport: Transport,
    clock: Clock,
    /** Follows a change of devices, roles or control, but not a mere packet. */
    private readonly onSetupChange = () => {},
  ) {
    this.clock = new CatchUpClock(clock);
    this.driver = new TrainerDriver(this.clock, () => this.emit('change'));
    this.pairings = new Pairings({
      transport,
      clock: this.clock,
      emit: (event) => this.emit(event),
      followTrainer: (trainer) => this.driver.follow(trainer),
    });
  }

  readingsAt(now: number): Readings {
    return {
      powerW: this.valueFrom('power', 'powerW', now),
      cadenceRpm: this.valueFrom('cadence', 'cadenceRpm', now),
      hrBpm: this.valueFrom('hr', 'hrBpm', now),
      speedKph: this.valueFrom('trainer', 'speedKph', now),
    };
  }

  /** The device that supplies a role. The trainer is no source of a figure that it lacks. */
  supplier(role: DeviceRole) {
    const link = this.pairings.source(role);
    return role === 'trainer' || link?.capabilities.includes(role) ? link : undefined;
  }

  /** Remembered devices that never turn up leave the rider a plain timer. */
  hasPowerSource() {
    const source = this.supplier('power');
    return !!source && (source.hasConnected || !!this.supplier('trainer')?.hasConnected);
  }

  canSwitchToTrainerPower() {
    return this.isOnlyOnTrainer('power', 'powerW');
  }

  switchToTrainerPower() {
    const { trainer, power, cadence } = this.pairings.roles;
    if (trainer === undefined || !this.canSwitchToTrainerPower()) return;
    const cadenceWentToo = cadence === power && this.isOnlyOnTrainer('cadence', 'cadenceRpm');
    this.pairings.assign(trainer, 'power', ...(cadenceWentToo ? (['cadence'] as const) : []));
  }

  control() {
    return this.driver.status;
  }

  limitWatts(watts: number) {
    return this.driver.limitWatts(watts);
  }

  setLoad(load: WantedLoad) {
    this.driver.setLoad(load);
    this.clock.catchUp();
  }

  retryControl() {
    this.driver.retry();
  }

  devices() {
    return DEVICE_ROLES.flatMap((role) => {
      const link = this.supplier(role);
      return link?.hasConnected ? [{ role, name: link.name }] : [];
    });
  }

  usesDemoDevices() {
    return this.pairings.isDemo;
  }

  subscribe(listener: RideListener) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private valueFrom(role: DeviceRole, metric: Metric, now: number) {
    return this.pairings.source(role)?.valueAt(metric, now) ?? null;
  }

  private isOnlyOnTrainer(role: DeviceRole, metric: Metric) {
    const now = this.clock.now();
    return (
      this.valueFrom(role, metric, now) === null && this.valueFrom('trainer', metric, now) !== null
    );
  }

  private emit(event: LinkEvent) {
    for (const listener of this.listeners) {
      listener(event === 'beforeReadings' ? 'beforePacket' : 'change');
    }
    if (event === 'change') this.onSetupChange();
    if (event === 'readings') this.clock.catchUp();
  }
}
