import type { WantedLoad } from '../bluetooth/rideEquipment';
import { targetWatts } from '../workout/watts';
import { EASY_PCT, intervalAt, plannedWatts } from './course';
import type { Readings } from './readings';
import { NO_EASING, type Easing, type Moment, type RideState } from './state';

const RAMP_SEC = 5;
/** A trainer that is first taken over this early was paired before the start: no reconnect. */
const HANDSHAKE_SEC = 5;
const RELIEF = { afterMs: 3000, underRpm: 50, underTargetRpm: 15, recoveryRpm: 10, power: 0.8 };

const easyWatts = ({ setup }: RideState) => targetWatts(setup.ftpWatts, EASY_PCT);

/** The target on screen, within the trainer's range. */
export const currentTarget = ({ setup, settings, position }: RideState, moment: Moment) =>
  moment.limitWatts(plannedWatts(setup, settings, position.intervalIndex));

export const canControl = ({ control }: Moment) =>
  control === 'controlling' || control === 'connecting';

/** A free ride has a target only while there is a trainer to hold it. */
export function shownTarget(state: RideState, moment: Moment): number | null {
  const hasTarget =
    state.setup.workout !== null || (canControl(moment) && state.settings.controlOn);
  return hasTarget ? currentTarget(state, moment) : null;
}

function reliefUnderRpm({ setup, position }: RideState) {
  const cadenceTarget = intervalAt(setup, position.intervalIndex)?.cadenceRpm ?? Infinity;
  return Math.min(RELIEF.underRpm, cadenceTarget - RELIEF.underTargetRpm);
}

export const reliefEndsAtRpm = (state: RideState) => reliefUnderRpm(state) + RELIEF.recoveryRpm;

function isStruggling(state: RideState, { cadenceRpm, powerW }: Readings, targetW: number) {
  if (cadenceRpm === null || powerW === null) return false;
  // Some trainers' cadence freezes at zero while the rider pedals on.
  if (cadenceRpm === 0 && powerW > 0) return false;
  return cadenceRpm < reliefUnderRpm(state) && powerW < RELIEF.power * targetW;
}

/** No ramp when the target is lower than where it would begin. */
export function beginRamp(state: RideState, moment: Moment): Easing {
  const fromW = Math.max(moment.readingsAt(moment.now).powerW ?? 0, easyWatts(state));
  if (currentTarget(state, moment) <= fromW) return NO_EASING;
  return { name: 'ramp', watts: fromW, fromW, since: moment.now };
}

/** A rider who is already pedalling gets the first target at once. */
export const easingAtStart = (state: RideState, moment: Moment) =>
  moment.readingsAt(moment.now).powerW === 0 ? beginRamp(state, moment) : NO_EASING;

export function nextEasing(state: RideState, moment: Moment): Easing {
  const { easing, position, last } = state;
  const { now } = moment;
  if (state.phase.name !== 'riding' || !state.settings.controlOn) return NO_EASING;

  if (moment.control !== 'controlling') {
    const isStarting = !last.wasControlling && state.elapsedSec < HANDSHAKE_SEC;
    return isStarting ? easing : { name: 'waiting' };
  }

  const targetW = currentTarget(state, moment);
  const readings = moment.readingsAt(now);
  switch (easing.name) {
    case 'waiting':
      return beginRamp(state, moment);
    case 'ramp': {
      const steps = Math.floor((now - easing.since) / 1000);
      if (steps >= RAMP_SEC || targetW <= easing.watts) return NO_EASING;
      const watts = Math.round(easing.fromW + ((targetW - easing.fromW) * steps) / RAMP_SEC);
      return { ...easing, watts };
    }
    case 'relief': {
      const hasRecovered = (readings.cadenceRpm ?? 0) >= reliefEndsAtRpm(state);
      const isOver = hasRecovered || position.intervalIndex !== easing.intervalIndex;
      return isOver ? beginRamp(state, moment) : easing;
    }
    case 'none': {
      if (!isStruggling(state, readings, targetW)) return NO_EASING;
      const strugglingSince = easing.strugglingSince ?? now;
      if (now - strugglingSince < RELIEF.afterMs) return { name: 'none', strugglingSince };
      return { name: 'relief', watts: easyWatts(state), intervalIndex: position.intervalIndex };
    }
  }
}

/** When a ramp takes its next step, on the monotonic clock. */
export const nextRampStepAt = ({ easing, last }: RideState) =>
  easing.name === 'ramp'
    ? easing.since + (Math.floor((last.now - easing.since) / 1000) + 1) * 1000
    : Infinity;

export function wantedLoad(state: RideState, moment: Moment): WantedLoad {
  const { phase, easing, settings } = state;
  if (phase.name === 'ended') return { kind: 'unloaded', command: 'stop' };
  // Some trainers stop reporting power when told to pause, and could then never end an auto-pause.
  if (phase.name === 'paused') {
    return { kind: 'unloaded', command: phase.cause === 'rider' ? 'pause' : null };
  }
  if (!settings.controlOn) return { kind: 'unloaded', command: null };
  const ceiling = 'watts' in easing ? moment.limitWatts(easing.watts) : Infinity;
  return { kind: 'target', watts: Math.min(currentTarget(state, moment), ceiling) };
}
