import {
  idSchema,
  instantSchema,
  MAX_ROOM_DURATION_MIN,
  type Booking,
  type BookingPeriod,
  type Page,
  type PageQuery,
} from '@escape-room/contract';
import * as z from 'zod';
import { definePreparedQuery } from '../../database/preparedQuery';
import { createPage, decodeCursor } from '../../http/pagination';
import { readAfterExpiry } from './expireHolds';
import type { PaymentDependencies } from './payments/PaymentDependencies';
import {
  BOOKING_COLUMNS_SQL,
  convertBookingRow,
  ROOM_AND_VENUE_JOINS_SQL,
  type BookingRow,
  type ReadParameters,
} from './queries';

type PageParameters = [...ReadParameters, startsAt: string, id: string | null, rowCount: number];

const cursorSchema = z.tuple([instantSchema, idSchema]);

// An overdue hold matches both conditions, since its pending expiry can still confirm it.
const UPCOMING_SQL = `bookings.starts_at > $3::timestamptz - interval '${MAX_ROOM_DURATION_MIN} minutes'
  AND bookings.ends_at > $3 AND bookings.status IN ('pending_payment', 'confirmed', 'checked_in')`;
const PAST_SQL = `NOT (${UPCOMING_SQL})
  OR (bookings.status = 'pending_payment' AND bookings.hold_until <= $3)`;

/** Limits each branch of ticket_holders separately, so the booker's is an ordered index scan. */
function buildPageSql(periodSql: string, direction: 'ASC' | 'DESC'): string {
  const orderSql = `ORDER BY bookings.starts_at ${direction}, bookings.id ${direction} LIMIT $6`;
  const keysetSql = `(${periodSql})
    AND (bookings.starts_at, bookings.id) ${direction === 'ASC' ? '>' : '<'} ($4, $5) ${orderSql}`;
  return `SELECT ${BOOKING_COLUMNS_SQL} FROM (
      (SELECT * FROM bookings WHERE user_id = $2 AND ${keysetSql})
      UNION ALL
      (SELECT bookings.* FROM shares
        JOIN booking_groups ON booking_groups.id = shares.group_id
        JOIN bookings ON bookings.id = booking_groups.booking_id
        WHERE shares.user_id = $2 AND shares.share_index > 0 AND ${keysetSql})
    ) AS bookings ${ROOM_AND_VENUE_JOINS_SQL} ${orderSql}`;
}

const PERIOD_QUERIES = {
  upcoming: {
    initialStartsAt: '-infinity',
    selectPage: definePreparedQuery<PageParameters, BookingRow>(
      'select_upcoming_bookings',
      buildPageSql(UPCOMING_SQL, 'ASC'),
    ),
  },
  past: {
    initialStartsAt: 'infinity',
    selectPage: definePreparedQuery<PageParameters, BookingRow>(
      'select_past_bookings',
      buildPageSql(PAST_SQL, 'DESC'),
    ),
  },
};

export async function listBookings(
  dependencies: PaymentDependencies,
  userId: string,
  { period, cursor, limit }: PageQuery & { period: BookingPeriod },
): Promise<Page<Booking>> {
  const { database, config, clock } = dependencies;
  const currentTime = clock.getCurrentTime();
  const { initialStartsAt, selectPage } = PERIOD_QUERIES[period];
  const [startsAt, id] = decodeCursor(cursor, cursorSchema) ?? [initialStartsAt, null];
  const rows = await readAfterExpiry(dependencies, currentTime, () =>
    selectPage(database, config.publicUrl, userId, currentTime, startsAt, id, limit + 1),
  );
  return createPage(rows, limit, (row) => [row.startsAt, row.id], convertBookingRow);
}
