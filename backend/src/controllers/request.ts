// Reading a request's body and address.
import { PROVIDERS } from '@smart-trainer/core/account/uploads';
import { idField } from '@smart-trainer/core/fields';
import type { Request } from 'express';
import * as z from 'zod/mini';
import { ApiFailure, found } from '../failures';
import { parse } from '../validation';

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
