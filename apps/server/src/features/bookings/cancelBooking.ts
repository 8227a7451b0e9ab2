import {
  calculateCancellationDeadline,
  canCancelBooking,
  type Booking,
} from '@escape-room/contract';
import { ApiError } from '../../http/ApiError';
import { closeBooking } from './closeBooking';
import { getOwnBooking } from './getBooking';
import { lockBooking } from './lockBookings';
import type { PaymentDependencies } from './payments/PaymentDependencies';
import { synchronizeBookingPayments } from './payments/synchronizePayment';
import { readBooking } from './queries';

/** Repeating a cancellation changes nothing and returns the cancelled booking. */
export async function cancelBooking(
  dependencies: PaymentDependencies,
  userId: string,
  bookingId: string,
): Promise<Booking> {
  const { database, config, clock } = dependencies;
  const currentTime = clock.getCurrentTime();
  const { status } = await getOwnBooking(dependencies, userId, bookingId, currentTime);
  // A charge that the provider has already refunded must not be refunded again.
  if (status === 'confirmed') await synchronizeBookingPayments(dependencies, [bookingId]);

  await database.transaction().execute(async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    if (booking.status === 'cancelled') return;
    const deadline = calculateCancellationDeadline(
      booking.startsAt,
      booking.cancellationCutoffHours,
    );
    if (!canCancelBooking(booking.status, deadline, currentTime)) {
      throw new ApiError(
        'cancellation_not_allowed',
        `booking has status ${booking.status} and cancellationDeadline ${deadline.toISOString()}`,
      );
    }
    await closeBooking(transaction, booking, 'cancelled', currentTime);
  });
  return readBooking(database, [config.publicUrl, userId, currentTime], bookingId);
}
