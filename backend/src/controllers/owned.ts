import type { Request } from 'express';

/** A record as the API shows it, with its rider's id. */
export const owned = <Stored extends object>({ userId }: Request, record: Stored) => ({
  ...record,
  userId,
});
