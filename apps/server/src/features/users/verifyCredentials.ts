import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { checkRateLimit, consumeRateLimit } from '../../http/rateLimiter';
import type { Client } from './client';
import { verifyPassword } from './passwords';
import { findUserByEmail, type UserRow } from './queries';
import { listSignInCounters } from './rateLimits';

/**
 * Only failures count towards the limits. Concurrent attempts all pass the first check, so the
 * limits apply again after hashing: past them, a right and a wrong password get the same reply.
 */
export async function verifyCredentials(
  { database, pool }: Dependencies<'database' | 'pool'>,
  { email, password }: { email: string; password: string },
  client: Client,
): Promise<UserRow> {
  const counters = listSignInCounters(email, client.network);
  for (const counter of counters) await checkRateLimit(pool, ...counter);

  const user = await findUserByEmail(database, email);
  const isPasswordCorrect = await verifyPassword(user?.passwordHash ?? null, password);

  const applyRateLimit = isPasswordCorrect ? checkRateLimit : consumeRateLimit;
  for (const counter of counters) await applyRateLimit(pool, ...counter);
  if (!user || !isPasswordCorrect) {
    throw new ApiError('invalid_credentials', 'email and password do not match an account');
  }
  return user;
}
