import {
  DAY_MS,
  type Booking,
  type BookingRequest,
  type Group,
  type Payment,
  type PaymentSplit,
} from '@escape-room/contract';
import type { Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import type { Dependencies } from '../../dependencies';
import { hasStoredResponse, type IdempotentRequest } from '../../http/idempotency';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rateLimiter';
import { postBalanceEntry } from '../ledger/postBalanceEntry';
import { checkBookingRequest } from './checkBookingRequest';
import { getCheckoutState, type CheckoutState } from './checkoutState';
import { confirmBooking } from './confirmBooking';
import { expireLockedBooking } from './expireHolds';
import { createGroup } from './groups/createGroup';
import { readGroup } from './groups/queries';
import { startSharePayment } from './groups/startSharePayment';
import { insertBooking } from './insertBooking';
import { lockBookings, type LockedBooking } from './lockBookings';
import {
  insertPaymentAttempt,
  runCheckoutTransaction,
  type PaymentAttempt,
} from './payments/checkout';
import type { PaymentDependencies } from './payments/PaymentDependencies';
import { startNextAttempt } from './payments/retryPayment';
import { synchronizeBookingPayments } from './payments/synchronizePayment';
import { readBooking, type ReadParameters } from './queries';

interface BookingResponse {
  booking: Booking;
  payment: Payment | null;
  group: Group | null;
}

interface StartedBooking {
  booking: LockedBooking;
  attempt: PaymentAttempt | null;
}

const NEW_GROUP_RATE_LIMIT: RateLimit = { name: 'new_groups', maxCount: 20, windowMs: DAY_MS };

/** The same account took the slot after the read-only check, so that booking is not locked. */
class ConcurrentHoldError extends Error {}

const lockRoom = definePreparedQuery<[roomId: string], never>(
  'lock_booked_room',
  'SELECT FROM rooms WHERE id = $1 FOR NO KEY UPDATE',
);

function listAffectedBookingIds({ overdueBookingIds, heldBookingId }: CheckoutState): string[] {
  return overdueBookingIds.concat(heldBookingId ?? []);
}

async function startFullPayment(
  transaction: Transaction,
  booking: LockedBooking,
  { balanceUsedCents, chargeCents }: PaymentSplit,
  currentTime: Date,
): Promise<PaymentAttempt | null> {
  const { id, userId } = booking;
  if (balanceUsedCents > 0) {
    await postBalanceEntry(
      transaction,
      {
        userId,
        amountCents: -balanceUsedCents,
        sourceType: 'booking',
        sourceId: id,
        bookingId: id,
      },
      currentTime,
    );
  }
  if (chargeCents > 0)
    return insertPaymentAttempt(transaction, booking, null, chargeCents, currentTime);
  await confirmBooking(transaction, booking, currentTime);
  return null;
}

async function holdSlot(
  transaction: Transaction,
  userId: string,
  request: BookingRequest,
  unlockedState: CheckoutState,
  minimumChargeCents: number,
  currentTime: Date,
): Promise<StartedBooking> {
  await lockRoom(transaction, unlockedState.roomId);
  const lockedBookings = await lockBookings(transaction, listAffectedBookingIds(unlockedState), [
    userId,
  ]);
  for (const booking of lockedBookings)
    await expireLockedBooking(transaction, booking, currentTime);

  const payer = { userId, applyBalance: request.applyBalance, minimumChargeCents };
  const heldBooking = lockedBookings.find(({ id }) => id === unlockedState.heldBookingId);
  if (heldBooking?.status === 'confirmed') return { booking: heldBooking, attempt: null };
  if (heldBooking?.status === 'pending_payment') {
    const attempt = await startNextAttempt(transaction, heldBooking, payer, currentTime);
    return { booking: heldBooking, attempt };
  }

  const state = await getCheckoutState(transaction, request.slotId, userId, currentTime);
  if (state.heldBookingId) throw new ConcurrentHoldError();
  const split = checkBookingRequest(request, state, minimumChargeCents, currentTime);
  const booking = await insertBooking(transaction, userId, request, state, currentTime);
  if (!request.shareCount) {
    return { booking, attempt: await startFullPayment(transaction, booking, split, currentTime) };
  }
  booking.groupId = await createGroup(transaction, booking, request.shareCount, currentTime);
  return { booking, attempt: await startSharePayment(transaction, booking, payer, currentTime) };
}

/** Holds the slot and starts its payment, or resumes the caller's own hold on it. */
export async function createBooking(
  dependencies: PaymentDependencies & Dependencies<'pool'>,
  idempotentRequest: IdempotentRequest,
  request: BookingRequest,
  ipAddress: string,
): Promise<BookingResponse> {
  const { database, pool, config, clock } = dependencies;
  const { minimumChargeCents } = dependencies.paymentProvider;
  const { userId } = idempotentRequest;
  const currentTime = clock.getCurrentTime();
  const state = await getCheckoutState(database, request.slotId, userId, currentTime);

  // The read-only check refuses without a lock. It is skipped if an expiry can change the balance.
  let isRateLimitConsumed = false;
  if (!state.heldBookingId) {
    try {
      if (state.overdueBookingIds.length === 0) {
        checkBookingRequest(request, state, minimumChargeCents, currentTime);
      }
      if (request.shareCount) {
        await consumeRateLimit(pool, NEW_GROUP_RATE_LIMIT, ipAddress);
        isRateLimitConsumed = true;
      }
    } catch (error) {
      if (!(await hasStoredResponse(database, idempotentRequest))) throw error;
    }
  }
  await synchronizeBookingPayments(dependencies, listAffectedBookingIds(state));

  const readParameters: ReadParameters = [config.publicUrl, userId, currentTime];
  try {
    return await runCheckoutTransaction(dependencies, idempotentRequest, async (transaction) => {
      const { booking, attempt } = await holdSlot(
        transaction,
        userId,
        request,
        state,
        minimumChargeCents,
        currentTime,
      );
      return {
        attempt,
        booking: await readBooking(transaction, readParameters, booking.id),
        group: booking.groupId
          ? await readGroup(transaction, readParameters, booking.groupId)
          : null,
      };
    });
  } catch (error) {
    if (isRateLimitConsumed) await refundRateLimit(pool, NEW_GROUP_RATE_LIMIT, ipAddress);
    if (!(error instanceof ConcurrentHoldError)) throw error;
    return createBooking(dependencies, idempotentRequest, request, ipAddress);
  }
}
