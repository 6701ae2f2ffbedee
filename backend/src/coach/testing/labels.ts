import { totalSeconds } from '@smart-trainer/core/workout/intervals';
import { commonest, isSameWorkout } from '../outline/anatomy';
import { read } from './notation';

const seconds = (time) => (time.endsWith('s') ? parseFloat(time) : parseFloat(time) * 60);
const within = (value, range, slack = 0) => {
  const [min, max = min] = range.split('-').map(Number);
  return value >= min - slack && value <= max + slack;
};
const ofKind = (steps, kind) => steps.filter((step) => step.kind === kind);

/** Each kind of claim that a label can make about a workout. Times are minutes, or seconds with `s`. */
const CLAIMS = [
  // =60 or =40-46: the total
  [/^=([\d.-]+)$/, (steps, range) => within(totalSeconds(steps) / 60, range, 0.5)],
  // 3x10@88-94 or 5x5@85/55-60: exactly so many efforts of this length, power and cadence
  [
    /^(\d+)x([\d.]+s?)@([\d.-]+)(?:\/([\d-]+))?$/,
    (steps, count, time, pcts, rpm) =>
      ofKind(steps, 'work').filter(
        (step) =>
          step.durationSec === seconds(time) &&
          within(step.targetPct, pcts, 0.2) &&
          (!rpm || within(step.cadenceRpm, rpm)),
      ).length === Number(count),
  ],
  // r5 or r5@60: the commonest recovery. r0: there is none
  [
    /^r([\d.]+s?)(?:@([\d.-]+))?$/,
    (steps, time, pcts) => {
      const rests = ofKind(steps, 'recovery');
      const usual = commonest(rests.map((rest) => rest.durationSec)) ?? 0;
      const alike = rests.filter((rest) => rest.durationSec === usual);
      return usual === seconds(time) && (!pcts || within(alike[0].targetPct, pcts, 0.2));
    },
  ],
  // R8: some recovery has this length
  [
    /^R([\d.]+s?)$/,
    (steps, time) => ofKind(steps, 'recovery').some((rest) => rest.durationSec === seconds(time)),
  ],
  // w15, c0: the warm-up or cool-down in all
  [/^w([\d.-]+)$/, (steps, range) => within(totalSeconds(ofKind(steps, 'warmup')) / 60, range)],
  [/^c([\d.-]+)$/, (steps, range) => within(totalSeconds(ofKind(steps, 'cooldown')) / 60, range)],
  // <80, >60: the highest and lowest power
  [/^<([\d.]+)$/, (steps, pct) => steps.every((step) => step.targetPct <= Number(pct))],
  [/^>([\d.]+)$/, (steps, pct) => steps.every((step) => step.targetPct >= Number(pct))],
  // 140>90: the first power is ridden before the second
  [
    /^(\d+)>(\d+)$/,
    (steps, ...pcts) => {
      const [first, second] = pcts.map((pct) => steps.findIndex((step) => step.targetPct === +pct));
      return first >= 0 && first < second;
    },
  ],
  // 16+@91-105 or 10+@0-100/50-65: at least so many minutes at this power and cadence
  [
    /^([\d.]+)\+@([\d.-]+)(?:\/([\d-]+))?$/,
    (steps, minutes, pcts, rpm) =>
      totalSeconds(
        steps.filter(
          (step) => within(step.targetPct, pcts, 0.2) && (!rpm || within(step.cadenceRpm, rpm)),
        ),
      ) >=
      minutes * 60,
  ],
];

function holds(claim, answer) {
  // doubted: the coach gets this one wrong, and must own up to it
  if (claim === 'doubted')
    return answer.declined || /did not understand|I read “/.test(answer.notes);
  // !word: the notes, or the reason for a decline, say this
  if (claim.startsWith('!')) return (answer.reason ?? answer.notes.join()).includes(claim.slice(1));
  if (claim === 'declined' || answer.declined) return claim === 'declined' && answer.declined;
  const [pattern, check] = CLAIMS.find(([shape]) => shape.test(claim));
  return check(answer.intervals, ...pattern.exec(claim).slice(1));
}

/** The claims of a label that an answer fails. A label in backticks is the whole workout. */
export function failedClaims(label, answer) {
  if (!label.startsWith('`')) return label.split(' ').filter((claim) => !holds(claim, answer));
  return !answer.declined && isSameWorkout(answer.intervals, read(label)) ? [] : [label];
}
