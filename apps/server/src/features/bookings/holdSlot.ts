import type { BookingRequest, PaymentSplit } from '@escape-room/contract';
import type { Transaction } from '../../database/connection';
import { postBalanceEntry } from '../ledger/postBalanceEntry';
import { checkBookingRequest } from './checkBookingRequest';
import { getCheckoutState, listAffectedBookingIds, type CheckoutState } from './checkoutState';
import { confirmBooking } from './confirmBooking';
import { expireLockedBooking } from './expireHolds';
import { createGroup } from './groups/createGroup';
import { startSharePayment } from './groups/startSharePayment';
import { insertBooking } from './insertBooking';
import { lockBookings, lockRoom, lockRoomAndUser, type LockedBooking } from './lockBookings';
import { insertPaymentAttempt, type PaymentAttempt } from './payments/checkout';
import { startNextAttempt } from './payments/retryPayment';

interface StartedBooking {
  booking: LockedBooking;
  attempt: PaymentAttempt | null;
}

/** The same account took the slot after the read-only check, so that booking is not locked. */
export class ConcurrentHoldError extends Error {}

async function lockCheckout(
  transaction: Transaction,
  userId: string,
  state: CheckoutState,
): Promise<LockedBooking[]> {
  const bookingIds = listAffectedBookingIds(state);
  if (bookingIds.length === 0) {
    await lockRoomAndUser(transaction, state.roomId, userId);
    return [];
  }
  await lockRoom(transaction, state.roomId);
  return lockBookings(transaction, bookingIds, [userId]);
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

/** The transaction of createBooking. unlockedState only names the rows to lock. */
export async function holdSlot(
  transaction: Transaction,
  userId: string,
  request: BookingRequest,
  unlockedState: CheckoutState,
  minimumChargeCents: number,
  currentTime: Date,
): Promise<StartedBooking> {
  const lockedBookings = await lockCheckout(transaction, userId, unlockedState);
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
