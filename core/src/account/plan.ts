import * as z from 'zod/mini';
import { idField, timeField, versionFields } from '../fields';

export const planItemSchema = z.object({
  id: idField,
  workoutId: idField,
  /** The rider's own calendar day, with no time zone. */
  date: z.iso.date(),
  done: z.boolean(),
  deletedAt: z.nullish(timeField),
  ...versionFields,
});
export type PlanItem = z.output<typeof planItemSchema>;
