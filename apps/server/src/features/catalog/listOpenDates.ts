import { BOOKING_HORIZON_DAYS, type Page } from '@escape-room/contract';
import { definePreparedQuery } from '../../database/preparedQuery';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/ApiError';
import { buildLocalDateSql, buildSlotOnDateSql, buildSlotOpenSql } from './slotAvailability';

const CURRENT_TIME_SQL = '$2::timestamptz';
const DATE_SQL = `(${buildLocalDateSql(CURRENT_TIME_SQL)} + day_offset)`;

const selectOpenDates = definePreparedQuery<
  [roomId: string, currentTime: Date],
  { dates: string[] }
>(
  'select_open_dates',
  `SELECT (
     SELECT coalesce(json_agg(${DATE_SQL} ORDER BY day_offset), '[]')
     FROM generate_series(0, ${BOOKING_HORIZON_DAYS}) AS day_offset,
       LATERAL (
         SELECT FROM slots
         WHERE slots.room_id = rooms.id AND ${buildSlotOnDateSql(DATE_SQL)}
           AND ${buildSlotOpenSql(CURRENT_TIME_SQL)}
         LIMIT 1
       ) AS open_slot
   ) AS dates
   FROM rooms JOIN venues ON venues.id = rooms.venue_id
   WHERE rooms.id = $1`,
);

export async function listOpenDates(
  { database, clock }: Dependencies<'database' | 'clock'>,
  roomId: string,
): Promise<Page<string>> {
  const [row] = await selectOpenDates(database, roomId, clock.getCurrentTime());
  if (!row) throw createNotFoundError('room', roomId);
  return { items: row.dates, nextCursor: null };
}
