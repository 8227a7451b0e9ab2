import { sql } from 'kysely';
import type { Database } from '../../database/connection';

/** Keeps an existing mark, and skips deleted accounts. database can be a transaction. */
export async function markRoomPlayed(
  database: Database,
  roomId: string,
  userIds: string[],
  playedAt: Date,
): Promise<void> {
  await sql`
    INSERT INTO played_rooms (user_id, room_id, played_on)
    SELECT users.id, rooms.id, (${playedAt}::timestamptz AT TIME ZONE venues.time_zone)::date
    FROM users, rooms JOIN venues ON venues.id = rooms.venue_id
    WHERE users.id = ANY(${userIds}) AND users.deletion_requested_at IS NULL AND rooms.id = ${roomId}
    ORDER BY users.id
    ON CONFLICT DO NOTHING`.execute(database);
}
