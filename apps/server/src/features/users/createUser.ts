import type { Language, User } from '@escape-room/contract';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { consumeRateLimit } from '../../http/rateLimiter';
import type { Client } from './client';
import { hashPassword } from './passwords';
import { normalizeEmail, type UserRow } from './queries';
import { SIGN_UP_LIMIT } from './rateLimits';

const DEFAULT_DEVICE_LANGUAGE: Language = 'en';

export interface NewUser extends Pick<User, 'name' | 'email' | 'contactChannel'> {
  password?: string;
  googleSubject?: string;
}

export function createEmailTakenError(): ApiError {
  const description = 'already has an account';
  return new ApiError('email_taken', `email ${description}`, {
    fieldErrors: { email: [description] },
  });
}

/** Resolves to undefined if email or googleSubject already has an account. */
export async function createUser(
  { database, pool, clock }: Dependencies<'database' | 'pool' | 'clock'>,
  { name, email, contactChannel, password, googleSubject }: NewUser,
  client: Client,
): Promise<UserRow | undefined> {
  await consumeRateLimit(pool, SIGN_UP_LIMIT, client.network);
  return database
    .insertInto('users')
    .values({
      name,
      email: normalizeEmail(email),
      contactChannel,
      googleSubject,
      passwordHash: password && (await hashPassword(password)),
      deviceLanguage: client.deviceLanguage ?? DEFAULT_DEVICE_LANGUAGE,
      createdAt: clock.getCurrentTime(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}
