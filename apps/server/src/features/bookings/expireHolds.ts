import type { Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { processDueRows } from '../../jobs/processDueRows';
import { splitIntoBatches } from '../../splitIntoBatches';
import { BOOKING_OVERLAPS_SLOT_SQL } from '../catalog/slotAvailability';
import { closeBooking } from './closeBooking';
import { expireClaim, isClaimOverdue, listActiveClaims } from './groups/shareClaims';
import { isHoldActive, lockBooking, type LockedBooking } from './lockBookings';
import type { PaymentDependencies } from './payments/PaymentDependencies';
import { synchronizeBookingPayments } from './payments/synchronizePayment';

const EXPIRY_BATCH_SIZE = 50;
const MAX_EXPIRY_COUNT_PER_RUN = 500;

const selectOverdueBookings = definePreparedQuery<[currentTime: Date], { id: string }>(
  'select_overdue_bookings',
  `SELECT id FROM bookings WHERE status = 'pending_payment' AND hold_until <= $1
   UNION
   SELECT booking_id FROM share_claims WHERE status = 'active' AND expires_at <= $1
   LIMIT ${MAX_EXPIRY_COUNT_PER_RUN}`,
);

/** A condition over `bookings`: its hold, or one of its share claims, awaits expiry. */
export function buildBookingOverdueSql(currentTimeSql: string): string {
  return `(bookings.status = 'pending_payment' AND least(bookings.hold_until, (
    SELECT min(expires_at) FILTER (WHERE status = 'active')
    FROM share_claims WHERE booking_id = bookings.id)) <= ${currentTimeSql})`;
}

/** An expression over `slots` and `rooms`: the ids of the overdue holds that overlap the slot. */
export function buildOverdueSlotHoldsSql(currentTimeSql: string): string {
  return `ARRAY(SELECT id FROM bookings WHERE ${BOOKING_OVERLAPS_SLOT_SQL}
    AND status = 'pending_payment' AND hold_until <= ${currentTimeSql})`;
}

/** Expires the booking if its hold is over, or else its overdue claims. Synchronize it first. */
export async function expireLockedBooking(
  transaction: Transaction,
  booking: LockedBooking,
  currentTime: Date,
): Promise<void> {
  if (booking.status !== 'pending_payment') return;
  if (!isHoldActive(booking, currentTime)) {
    await closeBooking(transaction, booking, 'expired', currentTime);
    return;
  }
  for (const claim of await listActiveClaims(transaction, booking.id)) {
    if (isClaimOverdue(claim, currentTime)) {
      await expireClaim(transaction, booking, claim, currentTime);
    }
  }
}

function expireBooking(
  { database }: PaymentDependencies,
  bookingId: string,
  currentTime: Date,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await expireLockedBooking(transaction, await lockBooking(transaction, bookingId), currentTime);
  });
}

/** Repeats readRows until none of its rows is overdue, so a read never depends on the expiry job. */
export async function readAfterExpiry<Row extends { overdueBookingId: string | null }>(
  dependencies: PaymentDependencies,
  currentTime: Date,
  readRows: () => Promise<Row[]>,
): Promise<Row[]> {
  const rows = await readRows();
  const bookingIds = rows.flatMap(({ overdueBookingId }) => overdueBookingId ?? []);
  if (bookingIds.length === 0) return rows;
  await synchronizeBookingPayments(dependencies, bookingIds);
  for (const bookingId of bookingIds) await expireBooking(dependencies, bookingId, currentTime);
  return readAfterExpiry(dependencies, currentTime, readRows);
}

/** Expires overdue holds, groups and share claims. */
export async function expireHolds(dependencies: PaymentDependencies): Promise<void> {
  const { database, clock, logger } = dependencies;
  const currentTime = clock.getCurrentTime();
  const overdueBookings = await selectOverdueBookings(database, currentTime);
  for (const batch of splitIntoBatches(overdueBookings, EXPIRY_BATCH_SIZE)) {
    const bookingIds = batch.map(({ id }) => id);
    await synchronizeBookingPayments(dependencies, bookingIds);
    await processDueRows(logger, 'booking expiry', batch, (bookingId) =>
      expireBooking(dependencies, bookingId, currentTime),
    );
  }
}
