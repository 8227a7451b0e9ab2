import { createHash } from 'node:crypto';
import { SECOND_MS } from '@escape-room/contract';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './ApiError';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

function createLimiter(pool: Pool, { name, maxCount, windowMs }: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowMs / SECOND_MS,
  });
}

/** A subject is an email or an IP address, which must not be stored. */
function hashSubject(subject: string): string {
  return createHash('sha256').update(subject).digest('base64url');
}

/** Counts one event, and throws rate_limited past maxCount. Call it outside any transaction. */
export async function consumeRateLimit(
  pool: Pool,
  rateLimit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(pool, rateLimit).consume(hashSubject(subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError(
      'rate_limited',
      `${rateLimit.name} is limited to ${rateLimit.maxCount} per ${rateLimit.windowMs / SECOND_MS} seconds`,
      {
        retryAfterSeconds: Math.ceil(error.msBeforeNext / SECOND_MS),
      },
    );
  }
}

/** Reverses consumeRateLimit for an event that the limit does not count. */
export async function refundRateLimit(
  pool: Pool,
  rateLimit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(pool, rateLimit).reward(hashSubject(subject));
}
