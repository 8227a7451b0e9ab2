import assert from 'node:assert';
import type { Payment } from '@escape-room/contract';
import type { Transaction } from '../../../database/connection';
import { ApiError } from '../../../http/ApiError';
import type { IdempotentRequest } from '../../../http/idempotency';
import { sumAmounts } from '../contributions';
import { getOwnBooking } from '../getBooking';
import { hasPaidShare, listShares } from '../groups/shares';
import { startSharePayment, type Payer } from '../groups/startSharePayment';
import { isHoldActive, lockBooking, type LockedBooking } from '../lockBookings';
import { insertPaymentAttempt, runCheckoutTransaction, type PaymentAttempt } from './checkout';
import type { PaymentDependencies } from './PaymentDependencies';
import { synchronizeBookingPayments } from './synchronizePayment';

/** Starts the booker's next attempt within the hold. Returns null if they owe nothing more. */
export async function startNextAttempt(
  transaction: Transaction,
  booking: LockedBooking,
  payer: Payer,
  currentTime: Date,
): Promise<PaymentAttempt | null> {
  if (booking.groupId) {
    return hasPaidShare(await listShares(transaction, booking.id), payer.userId)
      ? null
      : startSharePayment(transaction, booking, payer, currentTime);
  }
  const debits = await transaction
    .selectFrom('bookingContributions')
    .select('amountCents')
    .where('bookingId', '=', booking.id)
    .execute();
  const chargeCents = booking.totalCents - sumAmounts(debits);
  return insertPaymentAttempt(transaction, booking, null, chargeCents, currentTime);
}

export async function retryPayment(
  dependencies: PaymentDependencies,
  request: IdempotentRequest,
  bookingId: string,
): Promise<{ payment: Payment }> {
  const { userId } = request;
  const { minimumChargeCents } = dependencies.paymentProvider;
  const currentTime = dependencies.clock.getCurrentTime();
  await getOwnBooking(dependencies, userId, bookingId, currentTime);
  // An earlier attempt can have been approved without its webhook arriving.
  await synchronizeBookingPayments(dependencies, [bookingId], userId);

  const { payment } = await runCheckoutTransaction(dependencies, request, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    if (!isHoldActive(booking, currentTime)) {
      throw new ApiError(
        'booking_not_payable',
        `booking has status ${booking.status} and holdUntil ${booking.holdUntil.toISOString()}`,
      );
    }
    const payer = { userId, applyBalance: false, minimumChargeCents };
    const attempt = await startNextAttempt(transaction, booking, payer, currentTime);
    if (!attempt) {
      throw new ApiError(
        'share_already_paid',
        `the organiser's share of booking ${bookingId} is paid`,
      );
    }
    return { attempt };
  });
  assert(payment);
  return { payment };
}
