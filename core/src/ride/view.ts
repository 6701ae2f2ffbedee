import type { RideEquipment } from '../bluetooth/rideEquipment';
import { intervalAt, plannedWatts, planSecond } from './course';
import type { RideSettings, RideSetup } from './journal';
import { canControl, shownTarget } from './load';
import { noticeFor, type Notice } from './notice';
import type { Trace } from './powerTrace';
import type { Readings } from './readings';
import type { Recording } from './recording';
import type { Moment, PauseCause, RideState } from './state';

const COUNTDOWN_SEC = 3;

/** Everything that a screen shows of a ride, as plain values that can be compared one by one. */
export interface RideView extends Readings, RideSettings {
  setup: RideSetup;
  elapsedSec: number;
  pauseCause: PauseCause | null;
  targetW: number | null;
  intervalIndex: number;
  /** Null in a free ride, and once the workout has run out. */
  intervalLeftSec: number | null;
  nextTargetW: number;
  /** 3, 2 and 1 before an interval ends. */
  countdown: number | null;
  planSec: number;
  trace: Trace;
  /** There is a trainer that takes targets, though its link may be down. */
  canControl: boolean;
  simulated: boolean;
  isStoreFailing: boolean;
  notice: Notice;
}

interface Surroundings {
  moment: Moment;
  equipment: RideEquipment;
  recording: Recording;
  isStoreFailing: boolean;
}

export function viewOf(state: RideState, surroundings: Surroundings): RideView {
  const { moment, equipment, recording, isStoreFailing } = surroundings;
  const { setup, settings, position, phase } = state;
  const { intervalIndex } = position;
  const { powerW, cadenceRpm, hrBpm, speedKph } = moment.readingsAt(moment.now);
  const interval = intervalAt(setup, intervalIndex);
  const intervalLeftSec = interval ? interval.durationSec - position.intervalSec : null;
  const isCountingDown = phase.name === 'riding' && (intervalLeftSec ?? Infinity) <= COUNTDOWN_SEC;
  return {
    setup,
    powerW,
    cadenceRpm,
    hrBpm,
    speedKph,
    intensityPct: settings.intensityPct,
    freeWatts: settings.freeWatts,
    controlOn: settings.controlOn,
    elapsedSec: state.elapsedSec,
    pauseCause: phase.name === 'paused' ? phase.cause : null,
    targetW: shownTarget(state, moment),
    intervalIndex,
    intervalLeftSec,
    nextTargetW: moment.limitWatts(plannedWatts(setup, settings, intervalIndex + 1)),
    countdown: isCountingDown ? intervalLeftSec : null,
    planSec: planSecond(setup, position),
    trace: recording.trace.current,
    canControl: canControl(moment),
    simulated: recording.simulated || equipment.usesDemoDevices(),
    isStoreFailing,
    notice: noticeFor(state, moment, equipment, isStoreFailing),
  };
}
