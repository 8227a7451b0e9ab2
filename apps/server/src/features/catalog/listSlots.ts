import { defineBatchedQuery } from '../../database/batchedQuery';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/ApiError';
import { buildIsoInstantSql } from './instantSql';
import {
  buildBookingOccupiesSlotSql,
  buildSlotInHorizonSql,
  buildSlotOnDateSql,
  buildSlotOpenSql,
  buildSlotWithinNoticeSql,
} from './slotAvailability';

/**
 * Selects the future slots of `rooms` on dateSql. One with a null status is not offered: it left
 * the schedule, or overlaps a slot that is not open. OFFSET 0 has the status evaluated only once.
 */
export function buildSlotListSql(dateSql: string, currentTimeSql: string): string {
  return `SELECT slots.id, ${buildIsoInstantSql('slots.starts_at')} AS "startsAt",
      CASE
        WHEN slot_booking.slot_status IS NOT NULL THEN slot_booking.slot_status
        WHEN slots.is_closed THEN 'closed'
        WHEN ${buildSlotOpenSql(currentTimeSql)} THEN 'open'
        WHEN slots.is_scheduled AND ${buildSlotWithinNoticeSql(currentTimeSql)} THEN 'closed'
      END AS status,
      ${buildIsoInstantSql('slot_booking.hold_until')} AS "holdUntil"
    FROM slots LEFT JOIN LATERAL (
      SELECT CASE status WHEN 'pending_payment' THEN 'held' ELSE 'booked' END AS slot_status,
        CASE status WHEN 'pending_payment' THEN hold_until END AS hold_until
      FROM bookings
      WHERE bookings.room_id = slots.room_id AND bookings.starts_at = slots.starts_at
        AND ${buildBookingOccupiesSlotSql(currentTimeSql)}
      LIMIT 1
    ) AS slot_booking ON true
    WHERE slots.room_id = rooms.id AND rooms.active AND slots.starts_at > ${currentTimeSql}
      AND ${buildSlotOnDateSql(dateSql)} AND ${buildSlotInHorizonSql(currentTimeSql)}
    ORDER BY slots.starts_at OFFSET 0`;
}

const selectSlotList = defineBatchedQuery<
  [roomId: string, date: string, currentTime: Date],
  { itemsJson: string }
>(
  'select_slot_list',
  ['uuid', 'date', 'timestamptz'],
  `SELECT (
     SELECT coalesce(json_agg(slot), '[]')
     FROM (${buildSlotListSql('$2::date', '$3::timestamptz')}) AS slot WHERE status IS NOT NULL
   )::text AS items_json
   FROM rooms JOIN venues ON venues.id = rooms.venue_id
   WHERE rooms.id = $1`,
);

/** Returns a page of Slot as JSON text. A date outside the booking horizon has no slots. */
export async function listSlots(
  { database, clock }: Dependencies<'database' | 'clock'>,
  roomId: string,
  date: string,
): Promise<string> {
  const [row] = await selectSlotList(database, roomId, date, clock.getCurrentTime());
  if (!row) throw createNotFoundError('room', roomId);
  return `{"items":${row.itemsJson},"nextCursor":null}`;
}
