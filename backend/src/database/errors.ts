import { DrizzleQueryError } from 'drizzle-orm';
import { hasCode } from '../failures';

/** Sheds drizzle's wrapper, whose message holds the query's values and must never be logged. */
export function driverErrorOf(error: unknown): Error {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? cause : new Error(String(cause));
}

/** PostgreSQL's classes for lost connections, shutdowns and full servers; then the network's. */
const AWAY_CODE = /^(08|53|57P|ECONN|EHOST|ENET|ENOTFOUND|EAI_AGAIN|EPIPE|ETIMEDOUT)/;
/** The driver gives these no code. */
const AWAY_MESSAGE = /Connection terminated|not queryable|trying to connect|Query read timeout/;

export function isDatabaseAway(error: unknown): boolean {
  const cause = driverErrorOf(error);
  // A stopped server takes its socket file with it.
  if ('syscall' in cause && cause.syscall === 'connect') return true;
  return hasCode(cause) ? AWAY_CODE.test(cause.code) : AWAY_MESSAGE.test(cause.message);
}
