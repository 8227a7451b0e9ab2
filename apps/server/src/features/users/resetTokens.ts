import { createHash, randomBytes } from 'node:crypto';
import type { Database } from '../../database/connection';
import { selectActiveUsers, type UserRow } from './queries';

const RESET_TOKEN_BYTES = 32;

function hashResetToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function createResetToken(
  database: Database,
  userId: string,
  expiresAt: Date,
): Promise<string> {
  const token = randomBytes(RESET_TOKEN_BYTES).toString('hex');
  await database
    .insertInto('passwordResetTokens')
    .values({ tokenHash: hashResetToken(token), userId, expiresAt })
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
    .where('tokenHash', '=', hashResetToken(token))
    .where('expiresAt', '>', currentTime)
    .executeTakeFirst();
}
