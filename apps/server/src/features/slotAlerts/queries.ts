import {
  dateSchema,
  idSchema,
  type Page,
  type PageQuery,
  type SlotAlert,
  type SlotAlertKey,
} from '@escape-room/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import type { Dependencies } from '../../dependencies';
import { createPage, decodeCursor } from '../../http/pagination';
import { buildRoomSummarySql } from '../catalog/roomSummarySql';
import { buildLocalDateSql } from '../catalog/slotAvailability';

const cursorSchema = z.tuple([dateSchema, idSchema]);

type ListParameters = [
  userId: string,
  publicUrl: string,
  currentTime: Date,
  rowLimit: number,
  cursorDate: string | undefined,
  cursorId: string | undefined,
];

const selectSlotAlerts = definePreparedQuery<ListParameters, SlotAlert>(
  'select_slot_alerts',
  `SELECT slot_alerts.id, room_id, date, row_to_json(summary) AS room
   FROM slot_alerts
     JOIN rooms ON rooms.id = room_id
     JOIN venues ON venues.id = rooms.venue_id,
     LATERAL (SELECT ${buildRoomSummarySql('$2')}) AS summary
   WHERE user_id = $1 AND date >= ${buildLocalDateSql('$3::timestamptz')}
     AND ($6::uuid IS NULL OR (date, slot_alerts.id) > ($5, $6))
   ORDER BY date, slot_alerts.id LIMIT $4`,
);

export async function listSlotAlerts(
  { database, config, clock }: Dependencies<'database' | 'config' | 'clock'>,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<SlotAlert>> {
  const [cursorDate, cursorId] = decodeCursor(cursor, cursorSchema) ?? [];
  const alerts = await selectSlotAlerts(
    database,
    userId,
    config.publicUrl,
    clock.getCurrentTime(),
    limit + 1,
    cursorDate,
    cursorId,
  );
  return createPage(
    alerts,
    limit,
    ({ date, id }) => [date, id],
    (alert) => alert,
  );
}

export async function removeSlotAlert(
  database: Database,
  userId: string,
  { roomId, date }: SlotAlertKey,
): Promise<void> {
  await database
    .deleteFrom('slotAlerts')
    .where('userId', '=', userId)
    .where('roomId', '=', roomId)
    .where('date', '=', date)
    .execute();
}

/** Only frees storage: an alert whose date has passed is neither listed, counted nor sent. */
export async function deleteExpiredSlotAlerts({
  database,
  clock,
}: Dependencies<'database' | 'clock'>): Promise<void> {
  await sql`DELETE FROM slot_alerts USING rooms JOIN venues ON venues.id = rooms.venue_id
    WHERE rooms.id = room_id
      AND date < (${clock.getCurrentTime()}::timestamptz AT TIME ZONE venues.time_zone)::date
    `.execute(database);
}
