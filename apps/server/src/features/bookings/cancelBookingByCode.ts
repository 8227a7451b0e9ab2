import type { Dependencies } from '../../dependencies';
import { CommandError } from '../../runCommand';
import { closeBooking } from './closeBooking';
import type { Contribution } from './contributions';
import { lockBooking } from './lockBookings';
import { canTransitionBooking } from './transitions';

/** The operator's cancellation, to which no cutoff applies. Returns the refund of each payer. */
export function cancelBookingByCode(
  { database, clock }: Dependencies<'database' | 'clock'>,
  code: string,
  reason: string,
): Promise<Contribution[]> {
  return database.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .selectFrom('bookings')
      .select('id')
      .where('code', '=', code)
      .executeTakeFirstOrThrow(() => new CommandError(`No booking has the code ${code}.`));
    const booking = await lockBooking(transaction, id);
    if (!canTransitionBooking(booking.status, 'cancelled')) {
      throw new CommandError(`Booking ${code} is already ${booking.status}.`);
    }
    return closeBooking(transaction, booking, 'cancelled', clock.getCurrentTime(), reason);
  });
}
