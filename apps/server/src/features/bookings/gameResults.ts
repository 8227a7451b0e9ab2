import type { GameResult, GameTotals } from '@escape-room/contract';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import type { LockedBooking } from './lockBookings';

// The only writer of game_results and room_game_totals, so that both change in one transaction.

/** An expression over `bookings`: its GameResult as JSON, or null. */
export const GAME_RESULT_SQL = `(
  SELECT json_build_object('hasEscaped', has_escaped, 'durationSeconds', duration_seconds)
  FROM game_results WHERE booking_id = bookings.id)`;

export async function deleteGameResult(
  transaction: Transaction,
  { id }: LockedBooking,
): Promise<void> {
  await sql`
    WITH deleted AS (DELETE FROM game_results WHERE booking_id = ${id} RETURNING has_escaped)
    UPDATE room_game_totals
    SET result_count = result_count - 1, escape_count = escape_count - has_escaped::integer
    FROM deleted WHERE room_id = (SELECT room_id FROM bookings WHERE id = ${id})
  `.execute(transaction);
}

export async function replaceGameResult(
  transaction: Transaction,
  booking: LockedBooking,
  { hasEscaped, durationSeconds }: GameResult,
): Promise<void> {
  await deleteGameResult(transaction, booking);
  await transaction
    .insertInto('gameResults')
    .values({ bookingId: booking.id, hasEscaped, durationSeconds })
    .execute();
  await sql`
    INSERT INTO room_game_totals AS totals (room_id, result_count, escape_count)
    SELECT room_id, 1, ${Number(hasEscaped)} FROM bookings WHERE id = ${booking.id}
    ON CONFLICT (room_id) DO UPDATE SET result_count = totals.result_count + 1,
      escape_count = totals.escape_count + excluded.escape_count
  `.execute(transaction);
}

export function getGameTotals(database: Database, userId: string): Promise<GameTotals> {
  return (
    database
      .selectFrom('ticketHolders')
      // LIMIT keeps this an index probe; a frequent player's join is planned as a scan of all results.
      .crossJoinLateral((builder) =>
        builder
          .selectFrom('gameResults')
          .selectAll()
          .whereRef('bookingId', '=', 'ticketHolders.bookingId')
          .limit(1)
          .as('result'),
      )
      .select([
        sql<number>`count(*)`.as('resultCount'),
        sql<number>`count(*) FILTER (WHERE has_escaped)`.as('escapeCount'),
        sql<number | null>`min(duration_seconds) FILTER (WHERE has_escaped)`.as(
          'bestDurationSeconds',
        ),
      ])
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow()
  );
}
