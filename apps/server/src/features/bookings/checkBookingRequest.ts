import {
  calculateShareAmounts,
  calculateTotalCents,
  canSplitPayment,
  COUNTRY_CONFIG,
  MAX_PENDING_BOOKING_COUNT,
  MAX_UNPAID_GROUP_COUNT,
  MIN_GROUP_DURATION_MS,
  MIN_SHARE_COUNT,
  MINUTE_MS,
  type BookingRequest,
  type PaymentSplit,
} from '@escape-room/contract';
import { ApiError, createFieldError } from '../../http/ApiError';
import { createDeletedCallerError } from '../users/queries';
import type { CheckoutState } from './checkoutState';
import { splitPayment } from './payments/splitPayment';

function checkGroupRequest(shareCount: number, state: CheckoutState, currentTime: Date): void {
  if (shareCount > state.maxPlayers) {
    throw createFieldError(
      'shareCount',
      `must be between ${MIN_SHARE_COUNT} and maxPlayers (${state.maxPlayers}); received ${shareCount}`,
    );
  }
  if (!COUNTRY_CONFIG[state.country].features.groupPayment) {
    throw new ApiError('split_unavailable', `groupPayment is disabled in country ${state.country}`);
  }
  if (!canSplitPayment(state.startsAt, currentTime)) {
    throw new ApiError(
      'split_unavailable',
      `the group deadline must be at least ${MIN_GROUP_DURATION_MS / MINUTE_MS} minutes away`,
    );
  }
}

/** Throws the first refusal that applies. Returns how the booker pays the total, or their share. */
export function checkBookingRequest(
  { slotId, players, shareCount, applyBalance, expectedTotalCents }: BookingRequest,
  state: CheckoutState,
  minimumChargeCents: number,
  currentTime: Date,
): PaymentSplit {
  if (state.isAccountDeleted) throw createDeletedCallerError();
  if (players < state.minPlayers || players > state.maxPlayers) {
    throw createFieldError(
      'players',
      `must be between minPlayers (${state.minPlayers}) and maxPlayers (${state.maxPlayers}); received ${players}`,
    );
  }
  if (!state.isSlotOpen) throw new ApiError('slot_unavailable', `slot ${slotId} is not open`);
  if (shareCount) checkGroupRequest(shareCount, state, currentTime);

  const totalCents = calculateTotalCents(state.pricePerPlayerCents, players);
  if (totalCents !== expectedTotalCents) {
    throw new ApiError(
      'price_changed',
      `expectedTotalCents must equal totalCents (${totalCents}); received ${expectedTotalCents}`,
    );
  }
  if (state.pendingBookingCount >= MAX_PENDING_BOOKING_COUNT) {
    throw new ApiError(
      'too_many_pending_bookings',
      `an account has at most ${MAX_PENDING_BOOKING_COUNT} pending_payment bookings`,
    );
  }

  const [bookerCents = 0, memberCents = 0] = calculateShareAmounts(totalCents, shareCount ?? 1);
  // A member without a balance must be able to pay a share through the provider.
  splitPayment(memberCents, 0, minimumChargeCents);
  const split = splitPayment(
    bookerCents,
    applyBalance ? state.balanceCents : 0,
    minimumChargeCents,
  );
  if (shareCount && split.chargeCents > 0 && state.unpaidGroupCount >= MAX_UNPAID_GROUP_COUNT) {
    throw new ApiError(
      'too_many_unpaid_groups',
      `an account has at most ${MAX_UNPAID_GROUP_COUNT} open group with no paid share`,
    );
  }
  return split;
}
