import type { Transaction } from '../../database/connection';
import { enqueueSlotRelease } from '../catalog/slotRelease';

/** Announces the release of the booking's stored interval, so call it before moving the booking. */
export async function enqueueBookingRelease(
  transaction: Transaction,
  bookingId: string,
): Promise<void> {
  const interval = await transaction
    .selectFrom('bookings')
    .select(['roomId', 'startsAt', 'endsAt'])
    .where('id', '=', bookingId)
    .executeTakeFirstOrThrow();
  await enqueueSlotRelease(transaction, interval);
}
