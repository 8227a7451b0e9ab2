import { addMilliseconds, DAY_MS, HOUR_MS, type Language } from '@escape-room/contract';
import { jwtVerify, SignJWT } from 'jose';
import type { Database } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import type { Dependencies } from '../../dependencies';
import type { Caller } from '../../http/accessControl';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** Bounds the writes that read-only requests cause. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;
const JWT_ALGORITHM = 'HS256';

const selectSession = definePreparedQuery<
  [sessionId: string, idleSince: Date],
  { userId: string; lastUsedAt: Date; deviceLanguage: Language; gmVenueIds: string[] }
>(
  'select_session',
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
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: JWT_ALGORITHM })
    .setSubject(userId)
    .sign(Buffer.from(signingSecret));
}

/** Also records the session's use and the device language. Returns null for an invalid session. */
export async function authenticateToken(
  { database, clock, config }: Dependencies<'database' | 'clock' | 'config'>,
  token: string,
  deviceLanguage: Language | null,
): Promise<Caller | null> {
  const verifiedToken = await jwtVerify<{ sid: string }>(token, Buffer.from(config.signingSecret), {
    algorithms: [JWT_ALGORITHM],
  }).catch(() => null);
  if (!verifiedToken) return null;

  const sessionId = verifiedToken.payload.sid;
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

export async function revokeSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
