import { RoadlarkError } from '@roadlark/protocol';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeHash } from './tokens.js';

/** Counts in PostgreSQL, so limits hold across processes. A `limit` is `{ name, points, durationSeconds }`. */
export function createRateLimiter({ database }) {
  const limitersByName = new Map();

  function getLimiter({ name, points, durationSeconds }) {
    if (!limitersByName.has(name)) {
      const store = { storeClient: database, storeType: 'pool', tableName: 'rate_limits', tableCreated: true };
      limitersByName.set(
        name,
        new RateLimiterPostgres({ ...store, keyPrefix: name, points, duration: durationSeconds }),
      );
    }
    return limitersByName.get(name);
  }

  return {
    /** Counts one request for `key`, which is stored hashed. Throws `RATE_LIMITED` past the limit. */
    async consume(limit, key) {
      try {
        await getLimiter(limit).consume(computeHash(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const message = `${limit.name} is limited to ${limit.points} in ${limit.durationSeconds} s`;
        throw new RoadlarkError('RATE_LIMITED', message, { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) });
      }
    },

    /** Reverses one `consume`, for limits that count only failures. */
    refund: (limit, key) => getLimiter(limit).reward(computeHash(key)),
  };
}
