import type { Clock } from '../../clock';
import { clamp } from '../../range';
import type { PowerRange } from '../characteristics/powerRange';
import type { ControlStatus, WantedLoad } from '../rideEquipment';
import type { Connection } from '../transport';

/** One protocol's hold on one trainer, for the life of one connection. */
export interface TrainerControl {
  readonly status: ControlStatus;
  /** Null until the trainer has told it. */
  readonly range: PowerRange | null;
  /** True while the trainer has been told to pause or stop. */
  readonly isHalted: boolean;
  setLoad(load: WantedLoad): void;
  retry(): void;
  /** Unloads the trainer as far as it will listen, and then closes. */
  release(): Promise<void>;
  close(): void;
}

export interface ControlContext {
  connection: Connection;
  clock: Clock;
  /** Null before the first ride. */
  load: WantedLoad | null;
  hasReadings(): boolean;
  onChange(): void;
}

/** Wide, because a low guess would cap sprints without the trainer ever having objected. */
const ASSUMED_RANGE: PowerRange = { minW: 0, maxW: 2000, stepW: 1 };

export function fitToRange(watts: number, range: PowerRange | null) {
  const { minW, maxW, stepW } = range ?? ASSUMED_RANGE;
  const step = Math.max(1, stepW);
  const stepped = minW + Math.round((watts - minW) / step) * step;
  return clamp(stepped, { min: Math.max(0, minW), max: maxW });
}

export const isRiding = (load: WantedLoad | null) =>
  load !== null && (load.kind === 'target' || load.command !== 'stop');

export const haltOf = (load: WantedLoad | null) =>
  load?.kind === 'unloaded' ? load.command : null;

export const wattsOf = (load: WantedLoad | null) => (load?.kind === 'target' ? load.watts : null);
