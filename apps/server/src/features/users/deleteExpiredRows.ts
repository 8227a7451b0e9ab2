import { addMilliseconds, BOOKING_HORIZON_DAYS, DAY_MS } from '@escape-room/contract';
import type { Dependencies } from '../../dependencies';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions';

/** Exceeds the time until any bookable slot starts, after which a replay can debit nothing. */
const IDEMPOTENCY_KEY_LIFETIME_MS = (BOOKING_HORIZON_DAYS + 1) * DAY_MS;

export async function deleteExpiredRows({
  database,
  clock,
}: Dependencies<'database' | 'clock'>): Promise<void> {
  const currentTime = clock.getCurrentTime();
  await database
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', addMilliseconds(currentTime, -SESSION_IDLE_TIMEOUT_MS))
    .execute();
  await database.deleteFrom('passwordResetTokens').where('expiresAt', '<=', currentTime).execute();
  await database
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<=', addMilliseconds(currentTime, -IDEMPOTENCY_KEY_LIFETIME_MS))
    .execute();
  // rate-limiter-flexible measures its windows on the system clock, not in business time.
  await database.deleteFrom('rateLimits').where('expire', '<=', Date.now()).execute();
}
