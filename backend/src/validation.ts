import { PROVIDERS } from '@smart-trainer/core/account/uploads';
import { idField } from '@smart-trainer/core/fields';
import type { Request } from 'express';
import * as z from 'zod/mini';
import { ApiFailure, found } from './failures';

const KINDS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
  email: 'an email address',
  uuid: 'a UUID',
  date: 'a date such as 2027-01-06',
  datetime: 'a time such as 2027-01-06T17:00:00Z',
  url: 'a full address, starting with http:// or https://',
};

const UNITS: Record<string, string> = { string: 'characters', array: 'items' };

const bound = (side: string, limit: number | bigint, origin: string) =>
  origin in UNITS ? `must have ${side} ${limit} ${UNITS[origin]}` : `must be ${side} ${limit}`;

/** Words that read on from a field's name. A schema's own message outranks these. */
const complaint: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) return 'is required';
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${KINDS[issue.expected] ?? issue.expected}`;
    case 'invalid_format':
      return `must be ${KINDS[issue.format] ?? 'in another format'}`;
    case 'invalid_value':
      return `must be ${issue.values.join(' or ')}`;
    case 'too_big':
      return bound('at most', issue.maximum, issue.origin);
    case 'too_small':
      return issue.minimum === 1 && issue.origin in UNITS
        ? 'must not be empty'
        : bound('at least', issue.minimum, issue.origin);
    default:
      return 'is not valid';
  }
};

/** The parsed input. Otherwise throws what `refuse` makes of a sentence that names the field. */
export function parse<Schema extends z.ZodMiniType>(
  schema: Schema,
  input: unknown,
  refuse = (message: string): Error => new ApiFailure('invalid', message),
): z.output<Schema> {
  const result = schema.safeParse(input, { error: complaint });
  if (result.success) return result.data;
  const sentences = result.error.issues
    .slice(0, 3)
    .map(({ path, message }) => `${z.core.toDotPath(path)} ${message}.`);
  throw refuse(sentences.join(' '));
}

/** The body's fields. A null counts as left out, so that defaults apply to both. */
export function fieldsOf({ body }: Request): Record<string, unknown> {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    throw new ApiFailure('invalid', 'The body must be a JSON object, sent as application/json.');
  }
  return Object.fromEntries(Object.entries(body).filter(([, value]) => value !== null));
}

const addressSchema = z.object({ id: idField });

/** The `:id` in the route's address. */
export const idOf = (req: Request) => parse(addressSchema, req.params).id;

/** The `:provider` in the route's address. */
export const providerOf = (req: Request) =>
  found(
    PROVIDERS.find((provider) => provider === req.params.provider),
    'provider',
  );

/** The fields of a record that is sent to its own address, where the body need not repeat the id. */
export function addressedFieldsOf(req: Request): Record<string, unknown> {
  const id = idOf(req);
  const fields = { id, ...fieldsOf(req) };
  if (parse(addressSchema, fields).id !== id) {
    throw new ApiFailure('invalid', 'id must be the same in the body and in the address.');
  }
  return fields;
}
