import { definePreparedQuery } from '../../database/preparedQuery';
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

const CURRENT_TIME_SQL = '$3::timestamptz';

// A slot with no status is not offered: it left the schedule, or overlaps one that is not open.
const selectSlotList = definePreparedQuery<
  [roomId: string, date: string, currentTime: Date],
  { itemsJson: string }
>(
  'select_slot_list',
  `SELECT (
     SELECT coalesce(json_agg(slot) FILTER (WHERE status IS NOT NULL), '[]') FROM (
       SELECT slots.id, ${buildIsoInstantSql('slots.starts_at')} AS "startsAt",
         CASE
           WHEN slot_booking.slot_status IS NOT NULL THEN slot_booking.slot_status
           WHEN slots.is_closed THEN 'closed'
           WHEN ${buildSlotOpenSql(CURRENT_TIME_SQL)} THEN 'open'
           WHEN slots.is_scheduled AND ${buildSlotWithinNoticeSql(CURRENT_TIME_SQL)} THEN 'closed'
         END AS status,
         ${buildIsoInstantSql('slot_booking.hold_until')} AS "holdUntil"
       FROM slots LEFT JOIN LATERAL (
         SELECT CASE status WHEN 'pending_payment' THEN 'held' ELSE 'booked' END AS slot_status,
           CASE status WHEN 'pending_payment' THEN hold_until END AS hold_until
         FROM bookings
         WHERE bookings.slot_id = slots.id AND ${buildBookingOccupiesSlotSql(CURRENT_TIME_SQL)}
         LIMIT 1
       ) AS slot_booking ON true
       WHERE slots.room_id = rooms.id AND rooms.active AND slots.starts_at > ${CURRENT_TIME_SQL}
         AND ${buildSlotOnDateSql('$2::date')} AND ${buildSlotInHorizonSql(CURRENT_TIME_SQL)}
       ORDER BY slots.starts_at
     ) AS slot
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
