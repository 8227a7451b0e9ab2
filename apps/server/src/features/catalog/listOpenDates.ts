import { BOOKING_HORIZON_DAYS, type Page, type Slot } from '@escape-room/contract';
import { definePreparedQuery } from '../../database/preparedQuery';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/ApiError';
import { buildSlotListSql } from './listSlots';
import { buildLocalDateSql, buildSlotOnDateSql, buildSlotOpenSql } from './slotAvailability';

const CURRENT_TIME_SQL = '$2::timestamptz';
const TODAY_SQL = buildLocalDateSql(CURRENT_TIME_SQL);
const DATE_SQL = `(${TODAY_SQL} + day_offset)`;

interface InitialDay {
  date: string;
  slots: Slot[];
}

const selectOpenDates = definePreparedQuery<
  [roomId: string, currentTime: Date],
  { dates: string[]; initialDay: InitialDay }
>(
  'select_open_dates',
  `SELECT open_dates.dates, json_build_object('date', open_dates.initial_date, 'slots', (
     SELECT coalesce(json_agg(slot), '[]')
     FROM (${buildSlotListSql('open_dates.initial_date', CURRENT_TIME_SQL)}) AS slot
     WHERE status IS NOT NULL
   )) AS initial_day
   FROM rooms JOIN venues ON venues.id = rooms.venue_id, LATERAL (
     SELECT coalesce(json_agg(${DATE_SQL} ORDER BY day_offset), '[]') AS dates,
       coalesce(min(${DATE_SQL}), ${TODAY_SQL}) AS initial_date
     FROM generate_series(0, ${BOOKING_HORIZON_DAYS}) AS day_offset,
       LATERAL (
         SELECT FROM slots
         WHERE slots.room_id = rooms.id AND ${buildSlotOnDateSql(DATE_SQL)}
           AND ${buildSlotOpenSql(CURRENT_TIME_SQL)}
         LIMIT 1
       ) AS open_slot
   ) AS open_dates
   WHERE rooms.id = $1`,
);

export async function listOpenDates(
  { database, clock }: Dependencies<'database' | 'clock'>,
  roomId: string,
): Promise<Page<string> & { initialDay: InitialDay }> {
  const [row] = await selectOpenDates(database, roomId, clock.getCurrentTime());
  if (!row) throw createNotFoundError('room', roomId);
  return { items: row.dates, nextCursor: null, initialDay: row.initialDay };
}
