import type { Range } from '@smart-trainer/core/range';
import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import type { Notes } from '../../answer';
import { commonest, ENDURANCE_TOP_PCT, type Anatomy } from '../../outline/anatomy';
import { expand, refuseTooMany } from '../../outline/expand';
import { recovery, type Part } from '../../outline/outline';
import { usualRestSec } from '../../sessions/levels';
import type { Selection } from '../ask';
import { isByHand, partsOf, withRoles } from './roles';

const SET_REST_SEC = 300;

export const copyOf = (steps: readonly Step[]): Step[] => steps.map((step) => ({ ...step }));

export const isHard = (step?: Step) => step?.kind === 'work' && step.targetPct > ENDURANCE_TOP_PCT;

/** The workout while it is being edited. Steps are changed in place, and known by identity. */
export class Draft {
  steps: Step[];
  /** Read again only when steps come or go, so that "unders at 106, overs at 115" means the old unders. */
  anatomy: Anatomy;
  /** The parts as they first stood, and what each step then was. */
  readonly first: { anatomy: Anatomy; values: Map<Step, Step>; seconds: number };
  /** The steps that the rider said to leave alone. */
  kept = new Set<Step>();
  /** The length to end at, once everything else is done. */
  wantedSec?: Range;
  /** What "the third one" meant before any interval was moved or removed. */
  readonly pinned = new Map<Selection, Step[][]>();

  constructor(
    private readonly written: readonly Step[],
    readonly ftpWatts: number,
    readonly notes: Notes,
  ) {
    this.steps = withRoles(written);
    this.anatomy = partsOf(this.steps);
    const values = new Map(this.steps.map((step) => [step, { ...step }]));
    this.first = { anatomy: this.anatomy, values, seconds: this.seconds };
  }

  get seconds() {
    return totalSeconds(this.steps);
  }

  /** One unbroken stretch of riding, with no efforts to speak of. */
  get isSteady() {
    return this.anatomy.reps.length === 1 && totalSeconds(this.anatomy.efforts) >= this.seconds / 2;
  }

  get isByHand() {
    return isByHand(this.written);
  }

  get isEndurance() {
    return this.isSteady && !this.anatomy.efforts.some(isHard);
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

  get setRest() {
    return this.anatomy.setRests[0] ?? recovery(SET_REST_SEC);
  }

  keepLength() {
    this.wantedSec ??= { min: this.first.seconds, max: this.first.seconds };
  }

  isEffort(group: readonly Step[]) {
    return group.some((step) => this.anatomy.efforts.includes(step));
  }

  /** Whether other efforts lie between some steps. */
  hasEffortsAmong(steps: readonly Step[]) {
    return this.isEffort(this.spanOf(steps).filter((step) => !steps.includes(step)));
  }

  indexAfter(group: readonly Step[]) {
    return this.steps.findLastIndex((step) => group.includes(step)) + 1;
  }

  indexOf(group: readonly Step[]) {
    return this.steps.findIndex((step) => group.includes(step));
  }

  /** Everything from the first step of a group to its last. */
  spanOf(group: readonly Step[]) {
    return group.length === 0 ? [] : this.steps.slice(this.indexOf(group), this.indexAfter(group));
  }

  rearrange(steps: Step[]) {
    refuseTooMany(steps.length);
    this.steps = steps;
    this.anatomy = partsOf(steps);
  }

  insert(index: number, added: readonly Step[]) {
    this.rearrange(this.steps.toSpliced(index, 0, ...added));
  }

  /** Puts new parts in the place of a group's span, and returns their steps. */
  rebuild(group: readonly Step[], parts: readonly Part[]) {
    const added = expand(parts, this.notes);
    this.rearrange(this.steps.toSpliced(this.indexOf(group), this.spanOf(group).length, ...added));
    return added;
  }

  remove(steps: readonly Step[]) {
    this.rearrange(this.steps.filter((step) => !steps.includes(step)));
  }

  /** The rest that this workout gives beside such a rep, or else the one that a coach would. */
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

  /** The rest that goes with a rep or a set: the shorter of the two beside it, so that sets stay apart. */
  restOf(group: readonly Step[]) {
    const beside = [this.steps[this.indexOf(group) - 1], this.steps[this.indexAfter(group)]];
    // In a steady ride the riding between sprints is the ride itself, and no rest of theirs.
    return beside
      .filter((step): step is Step => step?.kind === 'recovery')
      .toSorted((a, b) => a.durationSec - b.durationSec)
      .slice(0, 1);
  }

  /** Brings the steps inside the limits, and returns them under the kinds that the rider gave such steps. */
  finish(): Step[] {
    const originals = [...this.first.values.keys()];
    return expand(this.steps, this.notes).map((fitted, index) => {
      const step = Object.assign(this.steps[index] ?? fitted, fitted);
      const model = originals.includes(step)
        ? step
        : originals.find(({ kind }) => kind === step.kind);
      return { ...step, kind: this.written[originals.indexOf(model ?? step)]?.kind ?? step.kind };
    });
  }
}
