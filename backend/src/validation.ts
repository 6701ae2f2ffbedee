import * as z from 'zod/mini';
import { ApiFailure } from './failures';

const KINDS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
  email: 'an email address',
  guid: 'a UUID',
  date: 'a date such as 2027-01-06',
  datetime: 'a time such as 2027-01-06T17:00:00Z',
  url: 'a full address, starting with http:// or https://',
};

const UNITS: Record<string, string> = { string: 'characters', array: 'items' };

const CHOICES = new Intl.ListFormat('en-GB', { type: 'disjunction' });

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
      return `must be ${CHOICES.format(issue.values.map(String))}`;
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
