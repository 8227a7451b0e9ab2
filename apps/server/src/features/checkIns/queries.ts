import {
  idSchema,
  instantSchema,
  PAID_BOOKING_STATUSES,
  VENUE_DAY_START_HOUR,
  type GameMasterBooking,
  type Page,
  type PageQuery,
} from '@escape-room/contract';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createPage, decodeCursor } from '../../http/pagination';
import { GAME_RESULT_SQL } from '../bookings/gameResults';
import { buildUserNameSql, ROOM_AND_VENUE_JOINS_SQL } from '../bookings/queries';
import { buildIsoInstantSql } from '../catalog/instantSql';
import { getThumbnailUrl } from '../catalog/photoUrls';

interface BookingRow extends Omit<GameMasterBooking, 'room'> {
  room: Omit<GameMasterBooking['room'], 'thumbnailUrl'>;
  photoHashes: string[];
}

const cursorSchema = z.tuple([instantSchema, idSchema]);

const SELECT_BOOKINGS_SQL = sql.raw(`
  SELECT bookings.id, bookings.code, bookings.status, bookings.players, bookings.checked_in_by,
    ${buildIsoInstantSql('bookings.starts_at')} AS starts_at,
    ${buildIsoInstantSql('bookings.ends_at')} AS ends_at,
    ${buildIsoInstantSql('bookings.checked_in_at')} AS checked_in_at,
    ${buildIsoInstantSql('bookings.finish_photo_updated_at')} AS finish_photo_updated_at,
    ${GAME_RESULT_SQL} AS game_result,
    ${buildUserNameSql('bookings.user_id')} AS booker_name, rooms.photo_hashes,
    json_build_object('id', rooms.id, 'name', rooms.name, 'type', rooms.type, 'durationMin',
      (extract(epoch FROM bookings.ends_at - bookings.starts_at) / 60)::integer) AS room,
    json_build_object('id', venues.id, 'name', venues.name, 'timeZone', venues.time_zone) AS venue`);
const FROM_BOOKINGS_SQL = sql.raw(`FROM bookings ${ROOM_AND_VENUE_JOINS_SQL}`);

/** A condition over `bookings` and `venues`: the booking starts in the venue day of currentTime. */
function buildStartsTodaySql(currentTime: Date): RawBuilder<boolean> {
  const dayOffset = sql.raw(`interval '${VENUE_DAY_START_HOUR} hours'`);
  const localDayStart = sql`date_trunc('day',
    timezone(venues.time_zone, ${currentTime}::timestamptz) - ${dayOffset}) + ${dayOffset}`;
  return sql`bookings.starts_at >= timezone(venues.time_zone, ${localDayStart})
    AND bookings.starts_at < timezone(venues.time_zone, ${localDayStart} + interval '1 day')`;
}

function convertRow(publicUrl: string, { photoHashes, ...row }: BookingRow): GameMasterBooking {
  return { ...row, room: { ...row.room, thumbnailUrl: getThumbnailUrl(publicUrl, photoHashes) } };
}

export async function listTodayBookings(
  { database, config, clock }: Dependencies<'database' | 'config' | 'clock'>,
  venueIds: string[],
  { cursor, limit }: PageQuery,
): Promise<Page<GameMasterBooking>> {
  const [startsAt, id] = decodeCursor(cursor, cursorSchema) ?? ['-infinity', null];
  // OFFSET 0 makes the day's bounds index conditions; in a join they filter all the room's bookings.
  const { rows } = await sql<BookingRow>`${SELECT_BOOKINGS_SQL}
    FROM venues JOIN rooms ON rooms.venue_id = venues.id, LATERAL (
      SELECT * FROM bookings
      WHERE room_id = rooms.id AND ${buildStartsTodaySql(clock.getCurrentTime())} OFFSET 0
    ) AS bookings
    WHERE venues.id = ANY(${venueIds}) AND bookings.status = ANY(${PAID_BOOKING_STATUSES})
      AND (bookings.starts_at, bookings.id) > (${startsAt}, ${id})
    ORDER BY bookings.starts_at, bookings.id LIMIT ${limit + 1}`.execute(database);
  return createPage(
    rows,
    limit,
    (row) => [row.startsAt, row.id],
    (row) => convertRow(config.publicUrl, row),
  );
}

/** Returns undefined unless the booking is at one of venueIds. */
export async function findVenueBooking(
  database: Database,
  publicUrl: string,
  venueIds: string[],
  bookingId: string,
): Promise<GameMasterBooking | undefined> {
  const { rows } = await sql<BookingRow>`${SELECT_BOOKINGS_SQL} ${FROM_BOOKINGS_SQL}
    WHERE venues.id = ANY(${venueIds}) AND bookings.id = ${bookingId}`.execute(database);
  return rows[0] && convertRow(publicUrl, rows[0]);
}

export async function isBookingToday(
  database: Database,
  bookingId: string,
  currentTime: Date,
): Promise<boolean> {
  const { rows } = await sql`SELECT ${FROM_BOOKINGS_SQL}
    WHERE bookings.id = ${bookingId} AND ${buildStartsTodaySql(currentTime)}`.execute(database);
  return rows.length > 0;
}
