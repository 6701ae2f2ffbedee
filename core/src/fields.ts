import * as z from 'zod/mini';
import type { Range } from './range';

/** Lower case, so that one record cannot hide behind two spellings of its id. */
export const idField = z.guid().check(z.toLowerCase());

/** Java leaves out zero seconds, and `strftime` the offset's colon. */
const inFullForm = (time: string) =>
  time.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

/** Any ISO time with an offset, kept in UTC so that two times compare as text. */
export const timeField = z
  .pipe(
    z.pipe(z.string().check(z.overwrite(inFullForm)), z.iso.datetime({ offset: true })),
    z.transform((time) => new Date(time).toISOString()),
  )
  // An offset can push a time past the years that this field reads back.
  .check(z.regex(/^\d{4}-/, { error: 'must lie in the years 0 to 9999' }));

export const numberWithin = ({ min, max }: Range) => z.number().check(z.gte(min), z.lte(max));

export const wholeWithin = ({ min, max }: Range) => z.int().check(z.gte(min), z.lte(max));

export const textUpTo = (length: number) =>
  z.string().check(z.trim(), z.minLength(1), z.maxLength(length));

/** What the conflict rule reads. The top version is the largest that a database integer holds. */
export const versionFields = {
  version: wholeWithin({ min: 1, max: 2 ** 31 - 1 }),
  updatedAt: timeField,
};
