import {
  calculateCancellationDeadline,
  getFirstName,
  isBookingPaid,
  type Booking,
} from '@escape-room/contract';
import type { Database } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { createNotFoundError } from '../../http/ApiError';
import { buildIsoInstantSql } from '../catalog/instantSql';
import { buildThumbnailUrlSql } from '../catalog/photoUrls';
import { buildVenueJsonSql } from '../catalog/venueSql';
import { sumAmounts, sumAmountsByUser, type Contribution } from './contributions';
import { buildBookingOverdueSql } from './expireHolds';
import { GAME_RESULT_SQL } from './gameResults';
import { formatQrPayload } from './ticketCredentials';
import { getTicketStoragePrefix } from './tickets/storagePrefix';

/** $1, $2 and $3 of every query that returns a booking or a group. */
export type ReadParameters<CallerId = string | null> = [
  publicUrl: string,
  callerId: CallerId,
  currentTime: Date,
];

type InstantField = 'startsAt' | 'endsAt' | 'holdUntil' | 'createdAt';
type DerivedField = 'balanceUsedCents' | 'cancellationDeadline' | 'payers' | 'pdfKey' | 'qrPayload';

export interface BookingRow
  extends
    Omit<Booking, InstantField | DerivedField | 'finishPhotoUpdatedAt'>,
    Record<InstantField, Date> {
  qrToken: string;
  cancellationCutoffHours: number;
  finishPhotoUpdatedAt: Date | null;
  contributions: (Contribution & { name: string | null; isDebit: boolean })[];
  overdueBookingId: string | null;
}

/** The name is null from the moment that its owner requests deletion. */
export function buildUserNameSql(userIdSql: string): string {
  return `(SELECT name FROM users WHERE users.id = ${userIdSql} AND deletion_requested_at IS NULL)`;
}

export const ROOM_AND_VENUE_JOINS_SQL = `
  JOIN rooms ON rooms.id = bookings.room_id JOIN venues ON venues.id = rooms.venue_id`;

/** The columns that a booking and its group have in common. */
export const COMMON_COLUMNS_SQL = `
  bookings.slot_id, bookings.starts_at, bookings.hold_until, bookings.players,
  bookings.total_cents, bookings.currency, bookings.cancellation_cutoff_hours,
  CASE WHEN ${buildBookingOverdueSql('$3')} THEN bookings.id END AS overdue_booking_id,
  json_build_object('id', rooms.id, 'name', rooms.name, 'type', rooms.type,
    'durationMin', (extract(epoch FROM bookings.ends_at - bookings.starts_at) / 60)::integer,
    'thumbnailUrl', ${buildThumbnailUrlSql('$1::text')}) AS room,
  ${buildVenueJsonSql('bookings.cancellation_cutoff_hours')} AS venue,
  (SELECT id FROM payments WHERE booking_id = bookings.id AND user_id = $2
    ORDER BY sequence_number DESC LIMIT 1) AS latest_payment_id`;

export const BOOKING_COLUMNS_SQL = `${COMMON_COLUMNS_SQL},
  bookings.checked_in_by, bookings.finish_photo_key,
  bookings.id, bookings.code, bookings.qr_token, bookings.user_id, bookings.status,
  bookings.ends_at, bookings.created_at, bookings.finish_photo_updated_at,
  ${GAME_RESULT_SQL} AS game_result,
  (SELECT id FROM booking_groups WHERE booking_id = bookings.id) AS group_id,
  (SELECT json_build_object('id', id, 'userId', user_id, 'roomId', room_id,
      'bookingId', booking_id, 'stars', stars, 'text', text,
      'createdAt', ${buildIsoInstantSql('created_at')},
      'editableUntil', ${buildIsoInstantSql('editable_until')})
    FROM reviews WHERE booking_id = bookings.id AND user_id = $2) AS review,
  (SELECT coalesce(json_agg(json_build_object('userId', user_id, 'amountCents', amount_cents,
      'name', ${buildUserNameSql('user_id')}, 'isDebit', refund_source_type = 'restoration')
      ORDER BY user_id <> bookings.user_id, user_id), '[]')
    FROM booking_contributions WHERE booking_id = bookings.id) AS contributions`;

export const selectBooking = definePreparedQuery<
  [...ReadParameters, bookingId: string],
  BookingRow
>(
  'select_booking',
  `SELECT ${BOOKING_COLUMNS_SQL} FROM bookings ${ROOM_AND_VENUE_JOINS_SQL}
   WHERE bookings.id = $4
     AND EXISTS (SELECT FROM ticket_holders WHERE booking_id = $4 AND user_id = $2)`,
);

export function convertBookingRow({ contributions, qrToken, ...row }: BookingRow): Booking {
  const isPaid = isBookingPaid(row.status);
  return {
    ...row,
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
    holdUntil: row.status === 'pending_payment' ? row.holdUntil.toISOString() : null,
    finishPhotoUpdatedAt: row.finishPhotoUpdatedAt?.toISOString() ?? null,
    cancellationDeadline: calculateCancellationDeadline(
      row.startsAt,
      row.cancellationCutoffHours,
    ).toISOString(),
    qrToken: isPaid ? qrToken : null,
    qrPayload: isPaid ? formatQrPayload({ code: row.code, qrToken }) : null,
    pdfKey: isPaid ? getTicketStoragePrefix(row.id) : null,
    balanceUsedCents: sumAmounts(
      contributions.filter(({ userId, isDebit }) => isDebit && userId === row.userId),
    ),
    payers: sumAmountsByUser(contributions).map(({ userId, name, amountCents }) => ({
      userId,
      firstName: name && getFirstName(name),
      amountCents,
    })),
  };
}

export function getBookingFromRows([row]: BookingRow[], bookingId: string): Booking {
  if (!row) throw createNotFoundError('booking', bookingId);
  return convertBookingRow(row);
}

/** Reads the booking as stored, without expiring it. */
export async function readBooking(
  database: Database,
  readParameters: ReadParameters,
  bookingId: string,
): Promise<Booking> {
  return getBookingFromRows(await selectBooking(database, ...readParameters, bookingId), bookingId);
}
