import type { Booking } from '@escape-room/contract';
import { createNotFoundError } from '../../http/ApiError';
import { readAfterExpiry } from './expireHolds';
import type { PaymentDependencies } from './payments/PaymentDependencies';
import { getBookingFromRows, selectBooking } from './queries';

/** Throws not_found unless userId holds the booking's ticket. */
export async function getBooking(
  dependencies: PaymentDependencies,
  userId: string,
  bookingId: string,
  currentTime: Date = dependencies.clock.getCurrentTime(),
): Promise<Booking> {
  const { database, config } = dependencies;
  const rows = await readAfterExpiry(dependencies, currentTime, () =>
    selectBooking(database, config.publicUrl, userId, currentTime, bookingId),
  );
  return getBookingFromRows(rows, bookingId);
}

/** Throws not_found unless userId is the booker. */
export async function getOwnBooking(
  dependencies: PaymentDependencies,
  userId: string,
  bookingId: string,
  currentTime: Date,
): Promise<Booking> {
  const booking = await getBooking(dependencies, userId, bookingId, currentTime);
  if (booking.userId !== userId) throw createNotFoundError('booking', bookingId);
  return booking;
}
