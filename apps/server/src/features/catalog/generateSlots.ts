import { BOOKING_HORIZON_DAYS } from '@escape-room/contract';
import { CompiledQuery } from 'kysely';
import type { Transaction } from '../../database/connection';
import { buildLocalDateSql } from './slotAvailability';

// The callers of both functions hold the locks of the rooms.

export const ROOM_BATCH_SIZE = 50;
/** One day more than is offered, because the horizon advances at midnight and the job runs later. */
const GENERATED_DAY_COUNT = BOOKING_HORIZON_DAYS + 1;

/** Selects the instants at which the schedule of `rooms` starts a game on dateSql. */
function buildScheduledStartsSql(dateSql: string): string {
  return `SELECT (${dateSql} + start_time) AT TIME ZONE venues.time_zone AS starts_at
    FROM unnest(coalesce(
      (SELECT start_times FROM schedule_entries WHERE room_id = rooms.id AND date = ${dateSql}),
      (SELECT start_times FROM schedule_entries
       WHERE room_id = rooms.id AND iso_weekday = extract(isodow FROM ${dateSql})::integer)
    )) AS start_time`;
}

/** Selects the future (room_id, starts_at) of the schedules of rooms $1, at the current time $2. */
function buildScheduledSlotsSql(dayCountSql: string): string {
  return `SELECT rooms.id AS room_id, scheduled.starts_at
    FROM rooms JOIN venues ON venues.id = rooms.venue_id,
      LATERAL (
        SELECT ${buildLocalDateSql('$2::timestamptz')} + generate_series(0, ${dayCountSql}) AS local_date
      ) AS days,
      LATERAL (${buildScheduledStartsSql('days.local_date')}) AS scheduled
    WHERE rooms.id = ANY($1) AND scheduled.starts_at > $2`;
}

const STORED_SLOTS_SQL = `SELECT room_id, starts_at FROM slots
  WHERE room_id = ANY($1) AND starts_at > $2 AND is_scheduled`;

const INSERT_SLOTS_SQL = `
  INSERT INTO slots (room_id, starts_at)
  ${buildScheduledSlotsSql(String(GENERATED_DAY_COUNT))} EXCEPT ${STORED_SLOTS_SQL}
  ORDER BY room_id, starts_at
  ON CONFLICT (room_id, starts_at) DO UPDATE SET is_scheduled = true`;

// Each room is compared up to its last stored slot.
const STORED_DAY_COUNT_SQL = `${buildLocalDateSql('(SELECT max(starts_at) FROM slots WHERE room_id = rooms.id)')}
  - ${buildLocalDateSql('$2::timestamptz')}`;

const UNSCHEDULE_SLOTS_SQL = `
  UPDATE slots SET is_scheduled = false
  WHERE id = ANY(ARRAY(
    SELECT (SELECT id FROM slots WHERE room_id = obsolete.room_id AND starts_at = obsolete.starts_at)
    FROM (${STORED_SLOTS_SQL} EXCEPT ${buildScheduledSlotsSql(STORED_DAY_COUNT_SQL)}) AS obsolete))`;

/** Adds the future slots that the rooms' schedules have and `slots` lacks. */
export async function insertScheduledSlots(
  transaction: Transaction,
  roomIds: string[],
  currentTime: Date,
): Promise<void> {
  await transaction.executeQuery(CompiledQuery.raw(INSERT_SLOTS_SQL, [roomIds, currentTime]));
}

/**
 * Marks the future slots that left the rooms' schedules. One that is held, booked or closed keeps
 * that status, and is not offered when the status ends.
 */
export async function unscheduleObsoleteSlots(
  transaction: Transaction,
  roomIds: string[],
  currentTime: Date,
): Promise<void> {
  await transaction.executeQuery(CompiledQuery.raw(UNSCHEDULE_SLOTS_SQL, [roomIds, currentTime]));
}
