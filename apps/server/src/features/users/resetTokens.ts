import type { Database } from '../../database/connection';
import { generateMailedToken, hashMailedToken } from './mailedTokens';
import { selectActiveUsers, type UserRow } from './queries';

export async function createResetToken(
  database: Database,
  userId: string,
  expiresAt: Date,
): Promise<string> {
  const token = generateMailedToken();
  await database
    .insertInto('passwordResetTokens')
    .values({ tokenHash: hashMailedToken(token), userId, expiresAt })
    .execute();
  return token;
}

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
