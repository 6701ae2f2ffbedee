import type { CoachName } from '@smart-trainer/core/account/coach';
import type { Focus } from '@smart-trainer/core/account/limits';
import type { Interval } from '@smart-trainer/core/workout/intervals';

export interface GenerateTask {
  prompt: string;
  focus: Focus;
  minutes: number;
  ftpWatts: number;
}

export interface EditTask {
  instruction: string;
  name: string;
  intervals: Interval[];
  ftpWatts: number;
}

/** A workout that passed validation, or the reason to show the rider. */
export type CoachAnswer =
  | { declined: false; name: string; intervals: Interval[]; notes: string[] }
  | { declined: true; reason: string };

/** The coach could not answer at all. The message is fit to show a rider. */
export class CoachFailure extends Error {}

export interface Coach {
  name: CoachName;
  generate(task: GenerateTask): Promise<CoachAnswer>;
  edit(task: EditTask): Promise<CoachAnswer>;
}
