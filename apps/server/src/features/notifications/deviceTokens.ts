import type { DeviceToken } from '@escape-room/contract';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';

interface Installation extends DeviceToken {
  installationId: string;
}

/** Replaces the token of the session and of the installation, whichever account had them. */
export async function saveDeviceToken(
  database: Database,
  sessionId: string,
  { installationId, platform, token }: Installation,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(
        () => new ApiError('unauthorized', `session ${sessionId} is revoked`),
      );
    await transaction
      .deleteFrom('deviceTokens')
      .where((expression) => expression.or({ sessionId, installationId }))
      .execute();
    await transaction
      .insertInto('deviceTokens')
      .values({ token, platform, installationId, sessionId })
      .onConflict((conflict) =>
        conflict.column('token').doUpdateSet({ platform, installationId, sessionId }),
      )
      .execute();
  });
}

export function listInstallations(database: Database, userId: string): Promise<Installation[]> {
  return database
    .selectFrom('deviceTokens')
    .innerJoin('sessions', 'sessions.id', 'deviceTokens.sessionId')
    .select(['installationId', 'platform', 'token'])
    .where('sessions.userId', '=', userId)
    .execute();
}

export async function deleteDeviceToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('deviceTokens').where('token', '=', token).execute();
}
