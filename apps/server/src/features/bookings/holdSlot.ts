import type { BookingRequest } from '@escape-room/contract';
import type { Transaction } from '../../database/connection';
import { postBalanceEntry } from '../ledger/postBalanceEntry';
import { checkBookingRequest } from './checkBookingRequest';
import { getCheckoutState, listAffectedBookingIds, type CheckoutState } from './checkoutState';
import { confirmBooking } from './confirmBooking';
import { expireLockedBooking } from './expireHolds';
import { createGroup } from './groups/createGroup';
import { startSharePayment } from './groups/startSharePayment';
import { insertBooking, type StartedBooking } from './insertBooking';
import { lockBookings, lockRoom, lockRoomAndUser, type LockedBooking } from './lockBookings';
import { startNextAttempt } from './payments/retryPayment';
import type { ReadParameters } from './queries';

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

/** The transaction of createBooking. unlockedState only names the rows to lock. */
export async function holdSlot(
  transaction: Transaction,
  readParameters: ReadParameters<string>,
  request: BookingRequest,
  unlockedState: CheckoutState,
  minimumChargeCents: number,
): Promise<StartedBooking> {
  const [, userId, currentTime] = readParameters;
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
  if (request.shareCount) {
    const { booking } = await insertBooking(transaction, readParameters, request, state, 0);
    booking.groupId = await createGroup(transaction, booking, request.shareCount, currentTime);
    return { booking, attempt: await startSharePayment(transaction, booking, payer, currentTime) };
  }

  const { booking, attempt, row } = await insertBooking(
    transaction,
    readParameters,
    request,
    state,
    split.chargeCents,
  );
  if (split.balanceUsedCents === 0) return { booking, attempt, row };
  await postBalanceEntry(
    transaction,
    {
      userId,
      amountCents: -split.balanceUsedCents,
      sourceType: 'booking',
      sourceId: booking.id,
      bookingId: booking.id,
    },
    currentTime,
  );
  if (!attempt) await confirmBooking(transaction, booking, currentTime);
  return { booking, attempt };
}
