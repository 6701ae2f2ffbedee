import { clamp, isWithin, type Range } from '@smart-trainer/core/range';
import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import type { Tag, Token } from '../../language/token';
import { anatomyOf, ENDURANCE_TOP_PCT, type Anatomy } from '../../outline/anatomy';
import { rangeOf } from '../../sessions/levels';
import {
  hasIntensity,
  isEnd,
  isGentle,
  isHard,
  isRest,
  isRise,
  isBlockOfIntervals,
  says,
  type Piece,
} from '../piece';

const { intervalSec, targetPct, cadenceRpm } = WORKOUT_LIMITS;
const TOTAL_SLACK_SEC = 30;
/** Coaches draw the levels a little differently. */
const LEVEL_SLACK_PCT = 4;

const FEELS: Partial<Record<Tag, Range>> = {
  easy: { min: 0, max: ENDURANCE_TOP_PCT },
  moderate: { min: 65, max: 94 },
  hard: { min: 85, max: Infinity },
  allOut: { min: 94, max: Infinity },
};

/** Neighbouring steps of the workout. */
export type Stretch = Step[];

const spanOf = ({ values }: Token, limits: Range, slack = 0.6): Range => ({
  min: clamp(Math.min(...values), limits) - slack,
  max: clamp(Math.max(...values), limits) + slack,
});

/** The finished workout, and where in it a phrase is ridden. It knows nothing of how it was built. */
export class Ridden {
  readonly anatomy: Anatomy;
  readonly totalSec: number;
  /** A power that was held to a limit has had its own note. */
  private readonly limits: Range;

  private readonly effortsHaveCadence: boolean;

  constructor(
    readonly steps: Step[],
    bounds: Range,
  ) {
    this.anatomy = anatomyOf(steps);
    this.effortsHaveCadence = this.anatomy.efforts.every((step) => step.cadenceRpm);
    this.totalSec = totalSeconds(steps);
    this.limits = {
      min: Math.max(targetPct.min, bounds.min),
      max: Math.min(targetPct.max, bounds.max),
    };
  }

  lasts(time: Token) {
    return isWithin(this.totalSec, spanOf(time, { min: 0, max: Infinity }, TOTAL_SLACK_SEC));
  }

  private powersOf(phrase: Piece): Range | undefined {
    const { power, level, feel } = phrase;
    if (power) return isRise(phrase) ? undefined : spanOf(power, this.limits);
    const named = level?.level ? rangeOf(level.level) : feel && FEELS[feel.tag];
    const slack = level ? LEVEL_SLACK_PCT : 0;
    return (
      named && {
        min: clamp(named.min - slack, this.limits),
        max: clamp(named.max + slack, this.limits),
      }
    );
  }

  /** Whether a step is as a phrase describes it, whatever its length. */
  suits(phrase: Piece, step: Step) {
    const powers = this.powersOf(phrase);
    const { cadence } = phrase;
    if (powers && !isWithin(step.targetPct, powers)) return false;
    if (
      cadence &&
      !isWithin(step.cadenceRpm ?? 0, spanOf(cadence, cadenceRpm, cadence.style ? 20 : 0.6))
    )
      return false;
    if (isEnd(phrase)) return step.kind === phrase.role;
    // A remark such as "tempo" or "90 rpm" is about the efforts, where a rest or warm-up may suit it too.
    const isOfEfforts =
      !phrase.time &&
      !phrase.role &&
      !isGentle(phrase) &&
      (hasIntensity(phrase) || !this.effortsHaveCadence);
    if (hasIntensity(phrase) || cadence) return !isOfEfforts || step.kind === 'work';
    return isRest(phrase)
      ? step.targetPct <= ENDURANCE_TOP_PCT
      : step.kind !== 'cooldown' || says(phrase, 'ramp', 'spin');
  }

  /** The stretches of this length that are mostly as described, each of at most so many steps. */
  private stretches(phrase: Piece, time: Token, mostSteps: number) {
    const { min, max } = spanOf(time, { min: intervalSec.min, max: Infinity });
    const suiting = this.steps.map((step) => (this.suits(phrase, step) ? step.durationSec : 0));
    const found: Stretch[] = [];
    for (let start = 0; start < this.steps.length; start++) {
      let [end, seconds, suitedSec] = [start, 0, 0];
      for (; seconds < min && end < Math.min(this.steps.length, start + mostSteps); end++) {
        seconds += this.steps[end]?.durationSec ?? 0;
        suitedSec += suiting[end] ?? 0;
      }
      const leastSec = isRest(phrase) ? seconds : isBlockOfIntervals(phrase) ? 1 : seconds / 3;
      if (!isWithin(seconds, { min, max }) || suitedSec < leastSec) continue;
      found.push(this.steps.slice(start, end));
      start = end - 1;
    }
    return found;
  }

  /** Where a phrase is ridden as one step. */
  stepsFor(phrase: Piece): Stretch[] {
    if (phrase.time) return this.stretches(phrase, phrase.time, 1);
    return this.steps.filter((step) => this.suits(phrase, step)).map((step) => [step]);
  }

  /** Where a phrase is ridden, as one step or else as several, such as a ramp or an over-under. */
  find(phrase: Piece, wanted = 1): Stretch[] {
    const all = this.stepsFor(phrase);
    // A stair of the warm-up may happen to suit a phrase that is about the main part.
    const inMain = all.filter(([step]) => step?.kind !== 'warmup');
    const single = isHard(phrase) && inMain.length >= wanted ? inMain : all;
    return single.length >= wanted || !phrase.time
      ? single
      : this.stretches(phrase, phrase.time, Infinity);
  }

  indexOf(step?: Step) {
    return step ? this.steps.indexOf(step) : -1;
  }

  secondsBefore(step?: Step) {
    return totalSeconds(this.steps.slice(0, this.indexOf(step)));
  }
}
