import type { Transaction } from '../../../database/connection';
import { ApiError } from '../../../http/ApiError';
import { getBalanceCents } from '../../ledger/getBalanceCents';
import type { LockedBooking } from '../lockBookings';
import { insertPaymentAttempt, type PaymentAttempt } from '../payments/checkout';
import { splitPayment } from '../payments/splitPayment';
import { isBookingClosed } from '../transitions';
import { assertGroupOpen } from './members';
import { createClaim, listActiveClaims } from './shareClaims';
import { findPayableShare, hasPaidShare, listShares, markSharePaid } from './shares';

export interface Payer {
  userId: string;
  /** Ignored when a claim is resumed, since its debit is already posted. */
  applyBalance: boolean;
  minimumChargeCents: number;
}

/** Claims a share, or resumes the payer's claim. Returns null if the balance paid all of it. */
export async function startSharePayment(
  transaction: Transaction,
  booking: LockedBooking,
  { userId, applyBalance, minimumChargeCents }: Payer,
  currentTime: Date,
): Promise<PaymentAttempt | null> {
  const shares = await listShares(transaction, booking.id);
  if (hasPaidShare(shares, userId) && !isBookingClosed(booking.status)) {
    throw new ApiError(
      'share_already_paid',
      `user ${userId} has already paid a share of group ${booking.groupId}`,
    );
  }
  assertGroupOpen(booking, currentTime);
  const claims = await listActiveClaims(transaction, booking.id);
  const share = findPayableShare(shares, claims, userId);
  if (!share) {
    throw new ApiError(
      'no_share_available',
      `every member share of group ${booking.groupId} is paid or claimed`,
    );
  }

  let claim = claims.find((activeClaim) => activeClaim.userId === userId);
  if (!claim) {
    const balanceCents = applyBalance ? await getBalanceCents(transaction, userId) : 0;
    const { balanceUsedCents } = splitPayment(share.amountCents, balanceCents, minimumChargeCents);
    claim = await createClaim(
      transaction,
      booking,
      { shareId: share.id, userId, balanceUsedCents },
      currentTime,
    );
  }
  const chargeCents = share.amountCents - claim.balanceUsedCents;
  if (chargeCents > 0)
    return insertPaymentAttempt(transaction, booking, claim, chargeCents, currentTime);
  await markSharePaid(transaction, booking, share, userId, currentTime);
  return null;
}
