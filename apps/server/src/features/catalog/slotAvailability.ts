import {
  BOOKING_HORIZON_DAYS,
  MAX_ROOM_DURATION_MIN,
  PAID_BOOKING_STATUSES,
} from '@escape-room/contract';

// SQL fragments over `slots`, `rooms` and `venues`, which the enclosing query joins under those
// names. currentTimeSql is a timestamptz expression, such as `$2::timestamptz`.

export const ACTIVE_STATUSES_SQL = ['pending_payment', ...PAID_BOOKING_STATUSES]
  .map((status) => `'${status}'`)
  .join(', ');
const DURATION_SQL = 'make_interval(mins => rooms.duration_min)';

/** A condition over `bookings`. MAX_ROOM_DURATION_MIN gives its index scan a lower bound. */
export const BOOKING_OVERLAPS_SLOT_SQL = `bookings.room_id = slots.room_id
  AND bookings.starts_at > slots.starts_at - interval '${MAX_ROOM_DURATION_MIN} minutes'
  AND bookings.starts_at < slots.starts_at + ${DURATION_SQL}
  AND bookings.ends_at > slots.starts_at`;

export function buildLocalDateSql(instantSql: string): string {
  return `(${instantSql} AT TIME ZONE venues.time_zone)::date`;
}

function buildDayStartSql(dateSql: string): string {
  return `((${dateSql})::timestamp AT TIME ZONE venues.time_zone)`;
}

export function buildSlotOnDateSql(dateSql: string): string {
  return `slots.starts_at >= ${buildDayStartSql(dateSql)}
    AND slots.starts_at < ${buildDayStartSql(`${dateSql} + 1`)}`;
}

/** The horizon includes the whole of its last date. */
export function buildSlotInHorizonSql(currentTimeSql: string): string {
  const endDateSql = `${buildLocalDateSql(currentTimeSql)} + ${BOOKING_HORIZON_DAYS + 1}`;
  return `slots.starts_at < ${buildDayStartSql(endDateSql)}`;
}

/** True once it is too late to book the slot. */
export function buildSlotWithinNoticeSql(currentTimeSql: string): string {
  return `slots.starts_at < ${currentTimeSql} + make_interval(mins => venues.minimum_notice_minutes)`;
}

/** A condition over `bookings`. A hold ends at hold_until, whether or not the expiry job has run. */
export function buildBookingOccupiesSlotSql(currentTimeSql: string): string {
  return `bookings.status IN (${ACTIVE_STATUSES_SQL})
    AND (bookings.status <> 'pending_payment' OR bookings.hold_until > ${currentTimeSql})`;
}

/** True if the slot can be booked at currentTimeSql, apart from the booking ignoredBookingIdSql. */
export function buildSlotOpenSql(currentTimeSql: string, ignoredBookingIdSql?: string): string {
  // OFFSET 0 keeps each subquery an index probe per slot; as an anti-join it can be planned as a
  // scan of all the room's rows.
  return `(rooms.active AND slots.is_scheduled AND NOT slots.is_closed
    AND NOT ${buildSlotWithinNoticeSql(currentTimeSql)}
    AND ${buildSlotInHorizonSql(currentTimeSql)}
    AND NOT EXISTS (
      SELECT FROM bookings
      WHERE ${BOOKING_OVERLAPS_SLOT_SQL}
        AND ${buildBookingOccupiesSlotSql(currentTimeSql)}
        ${ignoredBookingIdSql ? `AND bookings.id <> ${ignoredBookingIdSql}` : ''}
      OFFSET 0)
    AND NOT EXISTS (
      SELECT FROM slots AS closed_slots
      WHERE closed_slots.room_id = slots.room_id AND closed_slots.is_closed
        AND closed_slots.starts_at > slots.starts_at - ${DURATION_SQL}
        AND closed_slots.starts_at < slots.starts_at + ${DURATION_SQL}
      OFFSET 0))`;
}
