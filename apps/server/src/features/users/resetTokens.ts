import type { Database } from '../../database/connection';
import { hashMailedToken } from './mailedTokens';
import { selectActiveUsers, type UserRow } from './queries';

export function findUserByResetToken(
  database: Database,
  token: string,
  currentTime: Date,
): Promise<Pick<UserRow, 'id' | 'email'> | undefined> {
  return selectActiveUsers(database)
    .innerJoin('passwordResetTokens', 'passwordResetTokens.userId', 'users.id')
    .select(['users.id', 'users.email'])
    .where('tokenHash', '=', hashMailedToken(token))
    .where('expiresAt', '>', currentTime)
    .executeTakeFirst();
}
