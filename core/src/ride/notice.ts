import type { GuideOnlyReason, RideEquipment } from '../bluetooth/rideEquipment';
import { intervalAt, plannedWatts } from './course';
import { currentTarget, reliefEndsAtRpm } from './load';
import { endsByHandOnly } from './pauses';
import type { Moment, PauseCause, RideState } from './state';

export type Notice =
  | { kind: 'paused'; cause: PauseCause }
  | { kind: 'powerMeterLost' | 'powerLost' }
  | { kind: 'guideOnly'; reason: GuideOnlyReason }
  | { kind: 'relief'; watts: number; endsAtRpm: number }
  | { kind: 'ramp'; watts: number }
  | { kind: 'limited'; plannedW: number; watts: number }
  | { kind: 'connecting' | 'controlOff' | 'storeFull' | 'finished' }
  | { kind: 'controlling'; confirmedW: number | null }
  | { kind: 'noTrainer' | 'timerOnly' };

/** The one thing that the rider most needs to know: a glance has room for no more. */
export function noticeFor(
  state: RideState,
  moment: Moment,
  equipment: RideEquipment,
  isStoreFailing: boolean,
): Notice {
  const { setup, settings, position, phase, easing, idleSec } = state;
  const control = equipment.control();
  const targetW = currentTarget(state, moment);
  const plannedW = plannedWatts(setup, settings, position.intervalIndex);

  // Switching also ends an automatic pause, so it is offered there too.
  const isHeldByRider = phase.name === 'paused' && endsByHandOnly(phase.cause);
  if (equipment.canSwitchToTrainerPower() && !isHeldByRider) return { kind: 'powerMeterLost' };
  if (phase.name === 'paused') return { kind: 'paused', cause: phase.cause };
  if (idleSec > 0 && moment.readingsAt(moment.now).powerW === null) {
    return { kind: 'powerLost' };
  }
  if (easing.name === 'relief' && easing.watts < targetW) {
    return { kind: 'relief', watts: easing.watts, endsAtRpm: reliefEndsAtRpm(state) };
  }
  if (easing.name === 'ramp' && control.state === 'controlling') {
    return { kind: 'ramp', watts: targetW };
  }
  if (control.state === 'guideOnly') return { kind: 'guideOnly', reason: control.reason };
  if (control.state === 'connecting') return { kind: 'connecting' };
  if (control.state === 'controlling' && !settings.controlOn) return { kind: 'controlOff' };
  if (targetW !== plannedW) return { kind: 'limited', plannedW, watts: targetW };
  if (isStoreFailing) return { kind: 'storeFull' };
  if (setup.workout && !intervalAt(setup, position.intervalIndex)) return { kind: 'finished' };
  if (control.state === 'controlling')
    return { kind: 'controlling', confirmedW: control.confirmedW };
  return { kind: setup.workout || moment.hasPowerSource ? 'noTrainer' : 'timerOnly' };
}
