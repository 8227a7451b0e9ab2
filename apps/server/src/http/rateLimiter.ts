import { createHash } from 'node:crypto';
import { SECOND_MS } from '@escape-room/contract';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './ApiError';

const IPV6_PREFIX_LENGTH = 64;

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
  return createHash('sha256').update(getClientNetwork(subject)).digest('base64url');
}

function createRateLimitError(
  { name, maxCount, windowMs }: RateLimit,
  { msBeforeNext }: RateLimiterRes,
): ApiError {
  return new ApiError(
    'rate_limited',
    `${name} is limited to ${maxCount} per ${windowMs / SECOND_MS} seconds`,
    { retryAfterSeconds: Math.ceil(msBeforeNext / SECOND_MS) },
  );
}

/** Reduces an IPv6 address to its prefix, which one subscriber controls. Returns other text as is. */
export function getClientNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/${IPV6_PREFIX_LENGTH}`).toString();
}

/** Throws rate_limited if maxCount is reached, without counting an event. */
export async function checkRateLimit(
  pool: Pool,
  rateLimit: RateLimit,
  subject: string,
): Promise<void> {
  const usage = await createLimiter(pool, rateLimit).get(hashSubject(subject));
  if (usage?.remainingPoints === 0) throw createRateLimitError(rateLimit, usage);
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
    throw createRateLimitError(rateLimit, error);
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

export async function resetRateLimit(
  pool: Pool,
  rateLimit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(pool, rateLimit).delete(hashSubject(subject));
}
