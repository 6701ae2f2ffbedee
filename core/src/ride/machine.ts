import { clamp } from '../range';
import { afterSecond, afterSkip } from './course';
import type { JournalEntry, RideSettings } from './journal';
import { freeRideWatts, INTENSITY, RIDE_LIMITS } from './limits';
import { beginRamp, nextEasing, nextRampStepAt, shownTarget } from './load';
import {
  lengthenPause,
  LONGEST_GAP_MS,
  noticeSleep,
  pauseAt,
  resume,
  resumeByPedalling,
  type Transition,
} from './pauses';
import type { Readings } from './readings';
import type { Moment, RideState } from './state';

export type RideCommand =
  | { name: 'pause' | 'resume' | 'skip' | 'end' }
  | { name: 'adjust'; settings: Partial<RideSettings> };

const AUTO_PAUSE_SEC = 30;
/** A second that ends this long after the last step went by unwatched, and has no readings. */
const UNWATCHED_MS = 2000;
const NO_READINGS: Readings = { powerW: null, cadenceRpm: null, hrBpm: null, speedKph: null };

function end(state: RideState): Transition {
  return { state: { ...state, phase: { name: 'ended' } }, entries: [{ kind: 'end' }] };
}

/** Records the second that ends at `edge`, with the readings and the target that it had. */
function recordSecond(state: RideState, moment: Moment, edge: number): Transition {
  const readings = edge - state.last.now < UNWATCHED_MS ? moment.readingsAt(edge) : NO_READINGS;
  const { powerW, cadenceRpm, hrBpm, speedKph } = readings;
  const targetW = shownTarget(state, moment);
  const sample = { t: state.elapsedSec, powerW, cadenceRpm, hrBpm, targetW, speedKph };
  const ridesWithoutPower = state.ridesWithoutPower && powerW === null;
  const isIdle = powerW === null ? moment.hasPowerSource && !ridesWithoutPower : powerW === 0;
  const next: RideState = {
    ...state,
    phase: { name: 'riding', secondBeganAt: edge },
    position: afterSecond(state.setup, state.position),
    elapsedSec: state.elapsedSec + 1,
    idleSec: isIdle ? state.idleSec + 1 : 0,
    ridesWithoutPower,
  };
  return {
    state: next.idleSec < AUTO_PAUSE_SEC ? next : pauseAt(next, 'noPower', edge, moment.now),
    entries: [{ kind: 'second', wallTime: moment.wallTime, sample }],
  };
}

function passTime(before: RideState, moment: Moment): Transition {
  const { now } = moment;
  const { last } = before;
  const gapMs = now - last.now;
  if (before.phase.name === 'paused') return { state: lengthenPause(before, gapMs), entries: [] };
  if (gapMs > LONGEST_GAP_MS) return { state: pauseAt(before, 'gap', last.now, now), entries: [] };

  let state = before;
  const entries: JournalEntry[] = [];
  while (state.phase.name === 'riding' && state.phase.secondBeganAt + 1000 <= now) {
    if (state.elapsedSec === RIDE_LIMITS.samples) break;
    const recorded = recordSecond(state, moment, state.phase.secondBeganAt + 1000);
    state = recorded.state;
    entries.push(...recorded.entries);
  }
  return { state, entries };
}

function adjust(state: RideState, moment: Moment, changes: Partial<RideSettings>): Transition {
  const { intensityPct, freeWatts, controlOn } = { ...state.settings, ...changes };
  const settings = {
    intensityPct: clamp(Math.round(intensityPct), INTENSITY),
    freeWatts: clamp(Math.round(freeWatts), freeRideWatts(state.setup.ftpWatts)),
    controlOn,
  };
  const next = { ...state, settings };
  const isSwitchedOn = controlOn && !state.settings.controlOn;
  return {
    state: isSwitchedOn ? { ...next, easing: beginRamp(next, moment) } : next,
    entries: [{ kind: 'settings', settings }],
  };
}

function obey(state: RideState, moment: Moment, command?: RideCommand): Transition {
  if (state.elapsedSec >= RIDE_LIMITS.samples) return end(state);
  switch (command?.name) {
    case undefined:
      return resumeByPedalling(state, moment);
    case 'pause':
      return { state: pauseAt(state, 'rider', moment.now, moment.now), entries: [] };
    case 'resume':
      return resume(state, moment);
    case 'skip': {
      const position = afterSkip(state.setup, state.position);
      return { state: { ...state, position }, entries: [{ kind: 'skip' }] };
    }
    case 'adjust':
      return adjust(state, moment, command.settings);
    case 'end':
      return end(state);
  }
}

/**
 * Brings the ride up to `moment`, then applies the rider's command, if any. How often it is
 * called changes nothing, as long as no gap is longer than a second or two.
 */
export function advance(before: RideState, moment: Moment, command?: RideCommand): Transition {
  if (before.phase.name === 'ended') return { state: before, entries: [] };
  const timed = passTime(before, moment);
  const { state, entries } = obey(noticeSleep(timed.state, moment), moment, command);
  const { now, wallTime } = moment;
  const last = {
    now,
    wallTime,
    hadPower: moment.readingsAt(now).powerW !== null,
    wasControlling: moment.control === 'controlling',
  };
  return {
    state: { ...state, easing: nextEasing(state, moment), last },
    entries: [...timed.entries, ...entries],
  };
}

/** When the ride next needs a step, on the monotonic clock. A paused ride still watches readings. */
export function nextStepAt(state: RideState): number {
  const { phase, last } = state;
  const secondBeganAt = phase.name === 'riding' ? phase.secondBeganAt : last.now;
  return Math.min(secondBeganAt + 1000, nextRampStepAt(state));
}
