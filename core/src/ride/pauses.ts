import type { JournalEntry } from './journal';
import { beginRamp } from './load';
import type { Moment, PauseCause, RideState } from './state';

const PEDALLING = { aboveW: 20, forMs: 3000 };
/** With no timer, packet or tick for longer than this, the device slept or the app was frozen. */
export const LONGEST_GAP_MS = 5000;

/** A new state, and what must be journalled for it. */
export interface Transition {
  state: RideState;
  entries: JournalEntry[];
}

export const endsByHandOnly = (cause: PauseCause) => cause === 'rider' || cause === 'crash';

/** Pauses as of `at`, which may lie before the present when the cause is noticed late. */
export function pauseAt(state: RideState, cause: PauseCause, at: number, now: number): RideState {
  if (state.phase.name !== 'riding') return state;
  const partSecondMs = at - state.phase.secondBeganAt;
  return {
    ...state,
    phase: { name: 'paused', cause, lengthMs: now - at, partSecondMs, pedallingSince: null },
  };
}

export function lengthenPause(state: RideState, byMs: number): RideState {
  const { phase } = state;
  if (phase.name !== 'paused') return state;
  return { ...state, phase: { ...phase, lengthMs: phase.lengthMs + byMs } };
}

export function resume(state: RideState, moment: Moment): Transition {
  const { phase } = state;
  if (phase.name !== 'paused') return { state, entries: [] };
  const { now, wallTime } = moment;
  const seconds = Math.round(phase.lengthMs / 1000);
  return {
    state: {
      ...state,
      phase: { name: 'riding', secondBeganAt: now - phase.partSecondMs },
      easing: beginRamp(state, moment),
      idleSec: 0,
      ridesWithoutPower: moment.readingsAt(now).powerW === null,
      clockLeap: null,
    },
    entries: [{ kind: 'pause', wallTime, seconds, auto: phase.cause !== 'rider' }],
  };
}

export function resumeByPedalling(state: RideState, moment: Moment): Transition {
  const { phase } = state;
  if (phase.name !== 'paused' || endsByHandOnly(phase.cause)) return { state, entries: [] };
  const isPedalling = (moment.readingsAt(moment.now).powerW ?? 0) > PEDALLING.aboveW;
  const pedallingSince = isPedalling ? (phase.pedallingSince ?? moment.now) : null;
  if (moment.now - (pedallingSince ?? Infinity) >= PEDALLING.forMs) return resume(state, moment);
  return { state: { ...state, phase: { ...phase, pedallingSince } }, entries: [] };
}

/**
 * On most systems the monotonic clock stops during sleep, which then looks just like the system
 * clock being set ahead. Bluetooth tells them apart, since no link outlives sleep: a leap counts
 * as time asleep only if power is missing right after it.
 */
export function noticeSleep(state: RideState, moment: Moment): RideState {
  const { last, phase } = state;
  const { now, wallTime } = moment;
  const leapMs = wallTime - last.wallTime - (now - last.now);
  const couldBeSleep = leapMs > LONGEST_GAP_MS && (last.hadPower || phase.name === 'paused');
  const clockLeap = couldBeSleep ? { lengthMs: leapMs, noticedAt: now } : state.clockLeap;
  if (!clockLeap) return state;

  if (moment.readingsAt(now).powerW === null) {
    return {
      ...lengthenPause(pauseAt(state, 'gap', now, now), clockLeap.lengthMs),
      clockLeap: null,
    };
  }
  return { ...state, clockLeap: now - clockLeap.noticedAt > LONGEST_GAP_MS ? null : clockLeap };
}
