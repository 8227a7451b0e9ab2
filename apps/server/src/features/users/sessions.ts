import { addMilliseconds, DAY_MS, HOUR_MS, type Language } from '@escape-room/contract';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Database } from '../../database/connection';
import { defineBatchedQuery } from '../../database/batchedQuery';
import type { Dependencies } from '../../dependencies';
import type { Caller, TokenAuthenticator } from '../../http/accessControl';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** Bounds the writes that read-only requests cause. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;
const JWT_ALGORITHM = 'HS256';

const selectSession = defineBatchedQuery<
  [sessionId: string, idleSince: Date],
  { userId: string; lastUsedAt: Date; deviceLanguage: Language; gmVenueIds: string[] }
>(
  'select_session',
  ['uuid', 'timestamptz'],
  `SELECT sessions.user_id, sessions.last_used_at, users.device_language,
     ARRAY(SELECT venue_id FROM game_master_venues WHERE user_id = users.id) AS gm_venue_ids
   FROM sessions JOIN users ON users.id = sessions.user_id
   WHERE sessions.id = $1 AND sessions.last_used_at > $2 AND users.deletion_requested_at IS NULL`,
);

/** Returns the signed token that names the new session. */
export async function createSession(
  database: Database,
  signingSecret: string,
  userId: string,
  currentTime: Date,
): Promise<string> {
  const session = await database
    .insertInto('sessions')
    .values({ userId, lastUsedAt: currentTime })
    .returning('id')
    .executeTakeFirstOrThrow();
  const signToken = createSigner({
    key: signingSecret,
    algorithm: JWT_ALGORITHM,
    noTimestamp: true,
  });
  return signToken({ sid: session.id, sub: userId });
}

/** Also records the session's use and the device language. Returns null for an invalid session. */
async function authenticateSession(
  { database, clock }: Dependencies<'database' | 'clock'>,
  sessionId: string,
  deviceLanguage: Language | null,
): Promise<Caller | null> {
  const currentTime = clock.getCurrentTime();
  const [session] = await selectSession(
    database,
    sessionId,
    addMilliseconds(currentTime, -SESSION_IDLE_TIMEOUT_MS),
  );
  if (!session) return null;

  if (addMilliseconds(session.lastUsedAt, LAST_USED_RESOLUTION_MS) <= currentTime) {
    await database
      .updateTable('sessions')
      .set({ lastUsedAt: currentTime })
      .where('id', '=', sessionId)
      .execute();
  }
  if (deviceLanguage && deviceLanguage !== session.deviceLanguage) {
    await database
      .updateTable('users')
      .set({ deviceLanguage })
      .where('id', '=', session.userId)
      .execute();
  }
  return { sessionId, userId: session.userId, gmVenueIds: session.gmVenueIds };
}

export function createTokenAuthenticator(
  dependencies: Dependencies<'database' | 'clock' | 'config'>,
): TokenAuthenticator {
  // jose verifies through Web Crypto, which costs a thread pool job for each request.
  const verifyToken = createVerifier({
    key: dependencies.config.signingSecret,
    algorithms: [JWT_ALGORITHM],
  });
  return async (token, deviceLanguage) => {
    let sessionId: string;
    try {
      sessionId = (verifyToken(token) as { sid: string }).sid;
    } catch {
      return null;
    }
    return authenticateSession(dependencies, sessionId, deviceLanguage);
  };
}

export async function revokeSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
