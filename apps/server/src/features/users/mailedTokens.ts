import { createHash, randomBytes } from 'node:crypto';
import type { Database } from '../../database/connection';

const MAILED_TOKEN_BYTES = 32;

export type MailedTokenTable = 'passwordResetTokens' | 'accountDeletionTokens';

export function hashMailedToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns the secret of a mailed link. Only its hash is stored. */
export async function createMailedToken(
  database: Database,
  tableName: MailedTokenTable,
  userId: string,
  expiresAt: Date,
): Promise<string> {
  const token = randomBytes(MAILED_TOKEN_BYTES).toString('hex');
  await database
    .insertInto(tableName)
    .values({ tokenHash: hashMailedToken(token), userId, expiresAt })
    .execute();
  return token;
}
