import { SECOND_MS } from '@escape-room/contract';
import pTimeout from 'p-timeout';
import { definePreparedQuery } from '../../../database/preparedQuery';
import type { ProviderPaymentStatus } from '../../../services/PaymentProvider';
import type { PaymentDependencies } from './PaymentDependencies';
import { recordCharges, type PaymentReference } from './recordCharges';

const STATUS_LOOKUP_TIMEOUT_MS = 4 * SECOND_MS;
/** Bounds the lookups that one booking causes; reconciliation covers its older attempts. */
const MAX_LOOKUP_COUNT_PER_BOOKING = 30;

const selectRecentPayments = definePreparedQuery<
  [bookingIds: string[], userId: string | null],
  PaymentReference
>(
  'select_recent_payments',
  `SELECT payments.id, payments.user_id, payments.booking_id, payments.amount_cents
   FROM bookings CROSS JOIN LATERAL (
     SELECT * FROM payments WHERE booking_id = bookings.id AND user_id = coalesce($2, user_id)
     ORDER BY sequence_number DESC LIMIT ${MAX_LOOKUP_COUNT_PER_BOOKING}
   ) AS payments
   WHERE bookings.id = ANY($1) ORDER BY payments.sequence_number`,
);

async function recordStatus(
  { database, clock }: PaymentDependencies,
  payment: PaymentReference,
  { status, charges }: ProviderPaymentStatus,
): Promise<void> {
  await recordCharges(database, payment, charges, clock.getCurrentTime());
  if (status !== 'pending' && status !== 'rejected') return;
  // Lookups can finish out of order, so neither status replaces one that a charge has decided.
  await database
    .updateTable('payments')
    .set({ status })
    .where('id', '=', payment.id)
    .where('status', '=', status === 'pending' ? 'rejected' : 'pending')
    .execute();
}

/**
 * Looks the payments up concurrently, so a hanging provider costs one timeout, and records the
 * results in order. Returns the ids of the payments that failed, which are logged.
 */
export async function synchronizePayments(
  dependencies: PaymentDependencies,
  payments: PaymentReference[],
): Promise<string[]> {
  const { paymentProvider, logger } = dependencies;
  const lookups = payments.map((payment) => ({
    payment,
    statusPromise: pTimeout(paymentProvider.getStatus(payment.id, payment.amountCents), {
      milliseconds: STATUS_LOOKUP_TIMEOUT_MS,
    }),
  }));
  await Promise.allSettled(lookups.map(({ statusPromise }) => statusPromise));

  const failedPaymentIds: string[] = [];
  for (const { payment, statusPromise } of lookups) {
    try {
      await recordStatus(dependencies, payment, await statusPromise);
    } catch (error) {
      logger.warn({ err: error, paymentId: payment.id }, 'payment synchronization failed');
      failedPaymentIds.push(payment.id);
    }
  }
  return failedPaymentIds;
}

/** Synchronizes the bookings' payments, or only those of payerId. A failed lookup is skipped. */
export async function synchronizeBookingPayments(
  dependencies: PaymentDependencies,
  bookingIds: string[],
  payerId: string | null = null,
): Promise<void> {
  if (bookingIds.length === 0) return;
  const payments = await selectRecentPayments(dependencies.database, bookingIds, payerId);
  await synchronizePayments(dependencies, payments);
}
