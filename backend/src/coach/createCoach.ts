import { builtInCoach } from './builtInCoach';
import type { Coach } from './coach';
import { createModelCoach, type ModelSettings } from './model/modelCoach';

/** The operator's language model where one is named, and otherwise the built-in coach. */
export const createCoach = (model?: ModelSettings): Coach =>
  model ? createModelCoach(model) : builtInCoach;
