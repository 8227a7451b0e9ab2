import {
  calculateCheckInOpeningTime,
  isInScanWindow,
  type CheckInRequest,
  type CheckInResult,
} from '@escape-room/contract';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import type { Caller } from '../../http/accessControl';
import { runIdempotentTransaction, type IdempotentRequest } from '../../http/idempotency';
import { lockBooking, type LockedBooking } from '../bookings/lockBookings';
import { parseQrPayload } from '../bookings/ticketCredentials';
import { transitionBooking } from '../bookings/transitions';
import { findVenueBooking, isBookingToday } from './queries';

/** A booking that is unpaid or expired has no ticket. */
async function findTicket(
  transaction: Transaction,
  { qrPayload = '', bookingId }: CheckInRequest,
): Promise<{ bookingId: string; venueId: string } | undefined> {
  const columnValues = bookingId ? { 'bookings.id': bookingId } : parseQrPayload(qrPayload);
  if (!columnValues) return undefined;
  return transaction
    .selectFrom('bookings')
    .innerJoin('rooms', 'rooms.id', 'bookings.roomId')
    .select(['bookings.id as bookingId', 'venueId'])
    .where((builder) => builder.and(columnValues))
    .where('status', 'not in', ['pending_payment', 'expired'])
    .executeTakeFirst();
}

async function isInManualCheckInWindow(
  transaction: Transaction,
  { id, startsAt }: LockedBooking,
  currentTime: Date,
): Promise<boolean> {
  return (
    currentTime >= calculateCheckInOpeningTime(startsAt) &&
    isBookingToday(transaction, id, currentTime)
  );
}

async function getCheckInStatus(
  transaction: Transaction,
  booking: LockedBooking,
  request: CheckInRequest,
  currentTime: Date,
): Promise<CheckInResult['checkInStatus']> {
  if (booking.status === 'cancelled') return 'cancelled';
  if (booking.status !== 'confirmed') return 'already_checked_in';
  const isInWindow = request.bookingId
    ? await isInManualCheckInWindow(transaction, booking, currentTime)
    : isInScanWindow(booking.startsAt, currentTime);
  return isInWindow ? 'checked_in' : 'wrong_time';
}

export async function checkInBooking(
  dependencies: Dependencies<'database' | 'config' | 'clock'>,
  { userId, gmVenueIds }: Caller,
  request: CheckInRequest,
  idempotentRequest: IdempotentRequest,
): Promise<CheckInResult> {
  const { database, config, clock } = dependencies;
  const currentTime = clock.getCurrentTime();

  async function recordCheckIn(transaction: Transaction): Promise<CheckInResult> {
    const ticket = await findTicket(transaction, request);
    if (!ticket) return { checkInStatus: 'unknown_code' };
    if (!gmVenueIds.includes(ticket.venueId)) return { checkInStatus: 'wrong_venue' };

    const { bookingId } = ticket;
    const lockedBooking = await lockBooking(transaction, bookingId);
    const checkInStatus = await getCheckInStatus(transaction, lockedBooking, request, currentTime);
    if (checkInStatus === 'checked_in') {
      await transitionBooking(transaction, bookingId, 'checked_in', {
        checkedInAt: currentTime,
        checkedInBy: userId,
      });
    }
    const booking = await findVenueBooking(transaction, config.publicUrl, gmVenueIds, bookingId);
    // The result is stored under the Game Master's id, where the booker's erasure would miss a name.
    return { checkInStatus, booking: booking && { ...booking, bookerName: null } };
  }

  const { checkInStatus, booking } = await runIdempotentTransaction(
    dependencies,
    idempotentRequest,
    recordCheckIn,
  );
  if (!booking) return { checkInStatus };
  const currentBooking = await findVenueBooking(database, config.publicUrl, gmVenueIds, booking.id);
  return {
    checkInStatus,
    booking: currentBooking && { ...booking, bookerName: currentBooking.bookerName },
  };
}
