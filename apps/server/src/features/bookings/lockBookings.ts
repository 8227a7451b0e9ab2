import type { BookingStatus } from '@escape-room/contract';
import type { Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { createNotFoundError } from '../../http/ApiError';
import { lockUsers } from '../users/lockUsers';

/** A booking that the transaction has locked, together with every user whose money it can move. */
export interface LockedBooking {
  id: string;
  userId: string;
  groupId: string | null;
  status: BookingStatus;
  startsAt: Date;
  holdUntil: Date;
  totalCents: number;
  cancellationCutoffHours: number;
  roomName: string;
  timeZone: string;
}

const LOCK_ROOM_SQL = 'SELECT FROM rooms WHERE id = $1 FOR NO KEY UPDATE';

export const lockRoom = definePreparedQuery<[roomId: string], never>(
  'lock_booked_room',
  LOCK_ROOM_SQL,
);

// A row is locked only after its WHERE clause is evaluated, so the room lock comes first.
export const lockRoomAndUser = definePreparedQuery<[roomId: string, userId: string], never>(
  'lock_booked_room_and_user',
  `SELECT FROM users WHERE id = $2 AND EXISTS (${LOCK_ROOM_SQL}) FOR NO KEY UPDATE`,
);

const selectBookingsForUpdate = definePreparedQuery<[bookingIds: string[]], LockedBooking>(
  'select_bookings_for_update',
  `SELECT bookings.id, bookings.user_id, bookings.status, bookings.starts_at, bookings.hold_until,
     bookings.total_cents, bookings.cancellation_cutoff_hours, rooms.name AS room_name,
     venues.time_zone, (SELECT id FROM booking_groups WHERE booking_id = bookings.id) AS group_id
   FROM bookings
   JOIN rooms ON rooms.id = bookings.room_id
   JOIN venues ON venues.id = rooms.venue_id
   WHERE bookings.id = ANY($1) ORDER BY bookings.id FOR NO KEY UPDATE OF bookings`,
);

const selectClaimants = definePreparedQuery<[bookingIds: string[]], { userId: string }>(
  'select_claimants',
  'SELECT DISTINCT user_id FROM share_claims WHERE booking_id = ANY($1)',
);

/**
 * Locks the bookings, then their bookers, their claimants and additionalUserIds. Every payment of
 * a share starts with a claim, so the claimants include every payer.
 */
export async function lockBookings(
  transaction: Transaction,
  bookingIds: string[],
  additionalUserIds: string[],
): Promise<LockedBooking[]> {
  const bookings = await selectBookingsForUpdate(transaction, bookingIds);
  // A separate statement, so that its snapshot includes claims committed during the lock wait.
  const claimants = bookings.some(({ groupId }) => groupId)
    ? await selectClaimants(transaction, bookingIds)
    : [];
  await lockUsers(transaction, [
    ...additionalUserIds,
    ...[...bookings, ...claimants].map(({ userId }) => userId),
  ]);
  return bookings;
}

export async function lockBooking(
  transaction: Transaction,
  bookingId: string,
  additionalUserIds: string[] = [],
): Promise<LockedBooking> {
  const [booking] = await lockBookings(transaction, [bookingId], additionalUserIds);
  if (!booking) throw createNotFoundError('booking', bookingId);
  return booking;
}

/** True while a new payment attempt may start. */
export function isHoldActive({ status, holdUntil }: LockedBooking, currentTime: Date): boolean {
  return status === 'pending_payment' && currentTime < holdUntil;
}
