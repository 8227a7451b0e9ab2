import type { Dependencies } from '../../dependencies';
import { resetRateLimit } from '../../http/rateLimiter';
import type { Client } from './client';
import { lockUsers } from './lockUsers';
import { hashPassword } from './passwords';
import { listEmailSignInCounters } from './rateLimits';
import { findUserByResetToken } from './resetTokens';
import { revokeAccess } from './revokeAccess';

/** Resolves to false, and changes nothing, if token is unknown, expired or used. */
export async function resetPassword(
  { database, pool, clock }: Dependencies<'database' | 'pool' | 'clock'>,
  { token, password }: { token: string; password: string },
  client: Client,
): Promise<boolean> {
  const currentTime = clock.getCurrentTime();
  const user = await findUserByResetToken(database, token, currentTime);
  if (!user) return false;

  const passwordHash = await hashPassword(password);
  const isReset = await database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [user.id]);
    if (!(await findUserByResetToken(transaction, token, currentTime))) return false;
    await transaction
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', user.id)
      .execute();
    await revokeAccess(transaction, user.id);
    return true;
  });
  if (!isReset) return false;

  // Failed guesses at the forgotten password must not block a sign-in with the new one.
  for (const counter of listEmailSignInCounters(user.email, client.network)) {
    await resetRateLimit(pool, ...counter);
  }
  return true;
}
