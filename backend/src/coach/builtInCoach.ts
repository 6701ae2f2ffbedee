import { answerWith } from './answer';
import type { Coach } from './coach';
import { edit } from './edit/edit';
import { generate } from './request/generate';

/** Reads requests by rule, with no network and no model. */
export const builtInCoach: Coach = {
  name: 'built-in',
  generate: async (task) => answerWith((notes) => generate(task, notes)),
  edit: async (task) => answerWith((notes) => edit(task, notes)),
};
