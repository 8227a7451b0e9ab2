import type { Language, User } from '@escape-room/contract';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB, Users } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { formatPhone } from './phoneNumbers';

export type UserRow = Selectable<Users>;

interface Recipient extends Pick<User, 'email' | 'contactChannel'> {
  language: Language;
}

/** Excludes users who have requested deletion. */
export function selectActiveUsers(database: Database): SelectQueryBuilder<DB, 'users', object> {
  return database.selectFrom('users').where('deletionRequestedAt', 'is', null);
}

/** Refuses a request that was authenticated before its caller requested deletion. */
export function createDeletedCallerError(): ApiError {
  return new ApiError('unauthorized', "the caller's deletionRequestedAt is set");
}

export async function assertUserActive(database: Database, userId: string): Promise<void> {
  await selectActiveUsers(database)
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createDeletedCallerError);
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Accepts email as typed. */
export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return selectActiveUsers(database)
    .selectAll()
    .where('email', '=', normalizeEmail(email))
    .executeTakeFirst();
}

export function findRecipient(database: Database, userId: string): Promise<Recipient | undefined> {
  return selectActiveUsers(database)
    .select(({ fn }) => [
      'email',
      'contactChannel',
      fn.coalesce('locale', 'deviceLanguage').as('language'),
    ])
    .where('id', '=', userId)
    .executeTakeFirst();
}

export async function getUser(
  { database, config }: Dependencies<'database' | 'config'>,
  userId: string,
): Promise<User> {
  const { avatarKey, ...user } = await database
    .selectFrom('users')
    .select([
      'id',
      'email',
      'name',
      'phone',
      'avatarKey',
      'locale',
      'preferredPlayers',
      'favouriteTypes',
      'notifyPrefs',
      'contactChannel',
      'balanceCents',
      'createdAt',
      'deletionRequestedAt',
      sql<string[]>`ARRAY(SELECT venue_id FROM game_master_venues WHERE user_id = users.id)`.as(
        'gmVenueIds',
      ),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    ...user,
    formattedPhone: user.phone && formatPhone(user.phone),
    avatarUrl: avatarKey && `${config.publicUrl}/${avatarKey}`,
    isGameMaster: user.gmVenueIds.length > 0,
    createdAt: user.createdAt.toISOString(),
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
  };
}
