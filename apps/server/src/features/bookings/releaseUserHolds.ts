import type { Dependencies } from '../../dependencies';
import { closeBooking } from './closeBooking';
import { expireClaim, listActiveClaims } from './groups/shareClaims';
import { lockBooking } from './lockBookings';

/**
 * Cancels the user's unpaid bookings, refunding each payer, and releases their share claims.
 * Idempotent. Call it outside any transaction, after deletion_requested_at is committed, which
 * prevents new bookings.
 */
export async function releaseUserHolds(
  { database, clock }: Dependencies<'database' | 'clock'>,
  userId: string,
): Promise<void> {
  const bookings = await database
    .selectFrom('bookings')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'pending_payment')
    .union(
      database
        .selectFrom('shareClaims')
        .select('bookingId as id')
        .where('userId', '=', userId)
        .where('status', '=', 'active'),
    )
    .execute();
  for (const { id } of bookings) {
    await database.transaction().execute(async (transaction) => {
      const booking = await lockBooking(transaction, id);
      if (booking.status !== 'pending_payment') return;
      const currentTime = clock.getCurrentTime();
      if (booking.userId === userId) {
        await closeBooking(transaction, booking, 'cancelled', currentTime);
        return;
      }
      const claims = await listActiveClaims(transaction, id);
      const ownClaim = claims.find((claim) => claim.userId === userId);
      if (ownClaim) await expireClaim(transaction, booking, ownClaim, currentTime);
    });
  }
}
