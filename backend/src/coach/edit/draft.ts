import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import type { Reading } from '../language/reading';
import { anatomyOf, commonest, type Anatomy } from '../outline/anatomy';
import { expand, refuseTooMany } from '../outline/expand';
import { ENDURANCE_PCT, recovery, type Part } from '../outline/outline';
import { usualRestSec } from '../sessions/levels';

export const copyOf = (steps: readonly Step[]): Step[] => steps.map((step) => ({ ...step }));

/** The workout while it is being edited. Steps are changed in place, and known by identity. */
export class Draft {
  steps: Step[];
  /** Read again only when steps come or go, so that "unders at 106, overs at 115" means the old unders. */
  anatomy: Anatomy;
  /** The parts that the rider said to leave alone. */
  readonly kept = new Set<Step>();
  /** The length to end at, once everything else is done. */
  wantedSec?: number;
  /** The power of any riding that is added to reach it. */
  fillerPct = ENDURANCE_PCT;

  constructor(
    readonly original: readonly Step[],
    readonly reading: Reading,
  ) {
    this.steps = copyOf(original);
    this.anatomy = anatomyOf(this.steps);
  }

  get seconds() {
    return totalSeconds(this.steps);
  }

  /** One unbroken stretch of riding, with no efforts to speak of. */
  get isSteady() {
    return this.anatomy.reps.length === 1 && totalSeconds(this.anatomy.efforts) >= this.seconds / 2;
  }

  /** Where the cool-down begins, or the workout ends. */
  get mainEnd() {
    return this.steps.findLastIndex((step) => step.kind !== 'cooldown') + 1;
  }

  get mainStart() {
    return Math.max(
      0,
      this.steps.findIndex((step) => step.kind !== 'warmup'),
    );
  }

  indexAfter(group: readonly Step[]) {
    return this.steps.findLastIndex((step) => group.includes(step)) + 1;
  }

  indexOf(group: readonly Step[]) {
    return this.steps.findIndex((step) => group.includes(step));
  }

  splice(start: number, count: number, added: readonly Step[] = []) {
    this.steps.splice(start, count, ...added);
    refuseTooMany(this.steps.length);
    this.anatomy = anatomyOf(this.steps);
  }

  /** Replaces everything from the first step of a group to its last. */
  replace(group: readonly Step[], added: readonly Step[]) {
    const start = this.indexOf(group);
    this.splice(start, this.indexAfter(group) - start, added);
  }

  rebuild(group: readonly Step[], parts: Part[]) {
    this.replace(group, expand(parts, this.reading.notes));
  }

  remove(steps: readonly Step[]) {
    this.steps = this.steps.filter((step) => !steps.includes(step));
    this.anatomy = anatomyOf(this.steps);
  }

  /** The rest that this workout gives after such a rep, or else the one that a coach would. */
  restFor(rep: readonly Step[]): Step {
    const { rests, setRests } = this.anatomy;
    const usual = rests.filter((rest) => !setRests.includes(rest));
    const seconds = commonest(usual.map((rest) => rest.durationSec));
    const neighbours = [this.steps[this.indexOf(rep) - 1], this.steps[this.indexAfter(rep)]];
    const found =
      neighbours.find((step) => step && usual.includes(step)) ??
      usual.find((rest) => rest.durationSec === seconds);
    return found ? { ...found } : recovery(usualRestSec(totalSeconds(rep), rep[0]?.targetPct ?? 0));
  }
}
