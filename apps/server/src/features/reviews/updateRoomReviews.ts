import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import { lockRoom } from '../bookings/lockBookings';

/**
 * Runs writeReviews in a transaction that holds the room's lock, then recalculates its rating.
 * The lock is a separate statement, so the recalculation's snapshot includes every earlier write.
 */
export function updateRoomReviews<Result>(
  database: Database,
  roomId: string,
  writeReviews: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await lockRoom(transaction, roomId);
    const result = await writeReviews(transaction);
    await sql`
      UPDATE rooms SET (rating_avg, rating_count) = (
        SELECT coalesce(avg(stars), 0), count(*) FROM reviews
        WHERE room_id = rooms.id AND NOT is_hidden
      )
      WHERE id = ${roomId}`.execute(transaction);
    return result;
  });
}
