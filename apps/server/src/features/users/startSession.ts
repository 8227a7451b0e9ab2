import type { Session } from '@escape-room/contract';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { Client } from './client';
import { getUser, type UserRow } from './queries';
import { createSession } from './sessions';

/** user is the row against which the credentials were verified. */
export async function startSession(
  { database, clock, config }: Dependencies<'database' | 'clock' | 'config'>,
  user: UserRow,
  client: Client,
): Promise<Session> {
  const token = await database.transaction().execute(async (transaction) => {
    // The row lock orders this with a password reset or a deletion, which revoke every session.
    const { numUpdatedRows } = await transaction
      .updateTable('users')
      .set({ deviceLanguage: client.deviceLanguage ?? user.deviceLanguage })
      .where('id', '=', user.id)
      .where('passwordHash', 'is not distinct from', user.passwordHash)
      .where('deletionRequestedAt', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) {
      throw new ApiError('invalid_credentials', 'credentials were revoked during the sign-in');
    }
    return createSession(transaction, config.signingSecret, user.id, clock.getCurrentTime());
  });
  return { token, user: await getUser({ database, config }, user.id) };
}
