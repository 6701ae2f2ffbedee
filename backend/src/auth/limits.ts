import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/database';
import { ApiFailure } from '../failures';
import { digestOf } from './keys';

const FAILURES_PER_MINUTE = 10;

/** Counted in the database, so that several processes share one allowance. */
function perMinute(database: Database, keyPrefix: string, points: number) {
  const limiter = new RateLimiterPostgres({
    storeClient: {
      query: ({ text, values }: { text: string; values: unknown[] }) =>
        database.query(text, values),
    },
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points,
    duration: 60,
  });
  return {
    async take(key: string) {
      await limiter.consume(digestOf(key)).catch((refusal: unknown) => {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        throw new ApiFailure('rate_limited', 'Too many attempts. Wait a minute and try again.', {
          'Retry-After': String(Math.ceil(refusal.msBeforeNext / 1000)),
        });
      });
    },
    giveBack: (key: string) => limiter.reward(digestOf(key)),
  };
}

export const createLimits = (database: Database, attemptsPerMinute: number) => ({
  attemptsByAddress: perMinute(database, 'address', attemptsPerMinute),
  failuresByEmail: perMinute(database, 'email', FAILURES_PER_MINUTE),
});
export type Limits = ReturnType<typeof createLimits>;
