import type { Step } from '@smart-trainer/core/workout/intervals';
import type { Token } from '../../language/token';
import { ENDURANCE_TOP_PCT } from '../../outline/anatomy';
import type { Claim } from './figures';
import type { Ridden } from './ridden';

/** A word's phrase, among the others and beside the finished workout. */
export interface Scene extends Claim {
  claims: Claim[];
  ridden: Ridden;
}

export type Check = (scene: Scene, word: Token) => boolean;

export const isHardStep = (step: Step) => step.targetPct > ENDURANCE_TOP_PCT;
export const mainOf = ({ steps }: Ridden) =>
  steps.filter(({ kind }) => kind === 'work' || kind === 'recovery');
