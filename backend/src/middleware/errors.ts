import type { Failure } from '@smart-trainer/core/account/replies';
import { ExportError } from '@smart-trainer/core/export/exportError';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { driverErrorOf, isDatabaseAway } from '../database/errors';
import { ApiFailure } from '../failures';

/** How Express and its body parser report a request that they could not read. */
const isRequestError = (error: unknown): error is Error & { status: number; limit?: number } =>
  error instanceof Error && 'status' in error && Number(error.status) < 500;

function toFailure(error: unknown): ApiFailure {
  if (error instanceof ApiFailure) return error;
  if (error instanceof ExportError) return new ApiFailure('not_exportable', error.message);
  if (isRequestError(error)) {
    return error.limit
      ? new ApiFailure('too_large', `The body must be at most ${error.limit / 1024} kB.`)
      : new ApiFailure('malformed', `The request could not be read: ${error.message}`);
  }
  return isDatabaseAway(error)
    ? new ApiFailure('unavailable', 'The server cannot reach its database. Try again shortly.', {
        'Retry-After': '5',
      })
    : new ApiFailure('internal', 'Something went wrong on the server. Try again.');
}

export const noSuchRoute: RequestHandler = () => {
  throw new ApiFailure('not_found', 'There is nothing at this address.');
};

export const answerFailure: ErrorRequestHandler = (error: unknown, req, res, next) => {
  const failure = toFailure(error);
  const { status, headers, code, message } = failure;
  if (failure !== error && status >= 500) {
    // The stack alone: an error's other properties may hold a rider's data or a token.
    req.context.log.error({ stack: driverErrorOf(error).stack }, 'a request failed');
  }
  if (res.headersSent) return next(failure);
  res.status(status).set(headers);
  res.json({ code, message } satisfies Failure);
};
