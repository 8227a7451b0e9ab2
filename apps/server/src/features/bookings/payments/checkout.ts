import { randomUUID } from 'node:crypto';
import { getPaymentReturnPath, SECOND_MS, type Payment } from '@escape-room/contract';
import pTimeout from 'p-timeout';
import type { Transaction } from '../../../database/connection';
import { definePreparedQuery } from '../../../database/preparedQuery';
import { runIdempotentTransaction, type IdempotentRequest } from '../../../http/idempotency';
import type { Checkout } from '../../../services/PaymentProvider';
import type { ShareClaim } from '../groups/shareClaims';
import type { LockedBooking } from '../lockBookings';
import type { PaymentDependencies } from './PaymentDependencies';
import { saveCheckout } from './saveCheckout';

/** A payment that has no provider checkout yet. It is stored as JSON with the idempotency key. */
export interface PaymentAttempt {
  payment: Payment;
  title: string;
  expiresAt: string;
}

const CHECKOUT_TIMEOUT_MS = 8 * SECOND_MS;

export const INSERT_PAYMENT_SQL = `INSERT INTO payments
  (id, user_id, booking_id, share_id, amount_cents, created_at, next_reconciliation_at)`;

const insertPayment = definePreparedQuery<
  [
    id: string,
    userId: string,
    bookingId: string,
    shareId: string | null,
    amountCents: number,
    currentTime: Date,
  ],
  never
>('insert_payment', `${INSERT_PAYMENT_SQL} VALUES ($1, $2, $3, $4, $5, $6, $6)`);

const selectCheckout = definePreparedQuery<[paymentId: string], Checkout>(
  'select_checkout',
  'SELECT provider_ref, checkout_url FROM payments WHERE id = $1 AND checkout_url IS NOT NULL',
);

/** The payer is the owner of claim, or the booker if claim is null. */
export function buildPaymentAttempt(
  booking: LockedBooking,
  claim: ShareClaim | null,
  amountCents: number,
): PaymentAttempt {
  return {
    payment: {
      id: randomUUID(),
      userId: (claim ?? booking).userId,
      bookingId: booking.id,
      groupId: booking.groupId,
      shareId: claim?.shareId ?? null,
      amountCents,
      status: 'pending',
      providerRef: null,
      checkoutUrl: null,
      isCreditedToBalance: false,
    },
    title: booking.roomName,
    expiresAt: (claim?.expiresAt ?? booking.holdUntil).toISOString(),
  };
}

export async function insertPaymentAttempt(
  transaction: Transaction,
  booking: LockedBooking,
  claim: ShareClaim | null,
  amountCents: number,
  currentTime: Date,
): Promise<PaymentAttempt> {
  const attempt = buildPaymentAttempt(booking, claim, amountCents);
  const { id, userId, shareId } = attempt.payment;
  await insertPayment(transaction, id, userId, booking.id, shareId, amountCents, currentTime);
  return attempt;
}

/** Returns undefined if the provider fails; the hold stays, and the payer can retry. */
async function createCheckout(
  { database, config, logger, paymentProvider }: PaymentDependencies,
  { payment, title, expiresAt }: PaymentAttempt,
): Promise<Checkout | undefined> {
  const checkout = await pTimeout(
    paymentProvider.createCheckout(payment.id, payment.amountCents, {
      title,
      expiresAt: new Date(expiresAt),
      returnUrl: config.publicUrl + getPaymentReturnPath(payment.id),
    }),
    { milliseconds: CHECKOUT_TIMEOUT_MS },
  ).catch((error: unknown) =>
    logger.warn({ err: error, paymentId: payment.id }, 'createCheckout failed'),
  );
  if (!checkout) return undefined;
  return saveCheckout(database, { id: payment.id, ...checkout });
}

/** Commits operation once per idempotency key, and then opens its attempt at the provider. */
export async function runCheckoutTransaction<Result extends { attempt: PaymentAttempt | null }>(
  dependencies: PaymentDependencies,
  request: IdempotentRequest,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Omit<Result, 'attempt'> & { payment: Payment | null }> {
  let insertedAttempt: PaymentAttempt | null = null;
  const { attempt, ...response } = await runIdempotentTransaction(
    dependencies,
    request,
    async (transaction) => {
      const result = await operation(transaction);
      insertedAttempt = result.attempt;
      return result;
    },
  );
  if (!attempt) return { ...response, payment: null };
  const isReplay = attempt !== insertedAttempt;
  const [savedCheckout] = isReplay
    ? await selectCheckout(dependencies.database, attempt.payment.id)
    : [];
  const checkout = savedCheckout ?? (await createCheckout(dependencies, attempt));
  return { ...response, payment: { ...attempt.payment, ...checkout } };
}
