import type { Readings } from '../ride/readings';
import type { RideDevice } from '../ride/schema';

export type WantedLoad =
  | { kind: 'target'; watts: number }
  /** `command` follows the unloading, and is only for the rider's own pause or end. */
  | { kind: 'unloaded'; command: 'pause' | 'stop' | null };

export type GuideOnlyReason = 'unsupported' | 'refused' | 'taken' | 'noAnswer';

export type ControlStatus =
  | { state: 'noTrainer' }
  /** The link is down, or control has not been granted yet. */
  | { state: 'connecting' }
  /** `confirmedW` is the last target that the trainer accepted; null while unloaded. */
  | { state: 'controlling'; confirmedW: number | null }
  | { state: 'guideOnly'; reason: GuideOnlyReason };

/** All that a ride knows of Bluetooth. */
export interface RideEquipment {
  /** Cleaned, from each figure's one source, and null where stale at `now` (the monotonic clock). */
  readingsAt(now: number): Readings;
  /** True while a paired device is meant to supply power, connected or not. */
  hasPowerSource(): boolean;
  /** True when the power meter is gone and the trainer is reporting power. */
  canSwitchToTrainerPower(): boolean;
  switchToTrainerPower(): void;
  control(): ControlStatus;
  /** The nearest target that the trainer can hold. */
  limitWatts(watts: number): number;
  /** The newest load wins, and is sent again after a reconnect or regained control. */
  setLoad(load: WantedLoad): void;
  retryControl(): void;
  devices(): RideDevice[];
  usesDemoDevices(): boolean;
  /**
   * `beforePacket` comes just before a packet changes the readings, so that seconds which are due
   * can be recorded with the values that they had. `change` follows any change of anything above.
   */
  subscribe(listener: (event: 'beforePacket' | 'change') => void): () => void;
}
