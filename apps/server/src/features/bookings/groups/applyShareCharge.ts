import type { Transaction } from '../../../database/connection';
import type { Contribution } from '../contributions';
import type { LockedBooking } from '../lockBookings';
import { expireClaim, isClaimOverdue, listActiveClaims } from './shareClaims';
import { findPayableShare, hasPaidShare, listShares, markSharePaid } from './shares';

/** Returns the id of the share that the charge paid, or null if it can pay none. */
export async function applyShareCharge(
  transaction: Transaction,
  booking: LockedBooking,
  { userId, amountCents }: Contribution,
  currentTime: Date,
): Promise<string | null> {
  const shares = await listShares(transaction, booking.id);
  if (hasPaidShare(shares, userId)) return null;

  const claims = await listActiveClaims(transaction, booking.id);
  const currentClaims = claims.filter((claim) => !isClaimOverdue(claim, currentTime));
  // Another member's overdue claim is taken over last, since its approval can still arrive.
  const share =
    findPayableShare(shares, claims, userId) ?? findPayableShare(shares, currentClaims, userId);
  const balanceUsedCents = claims.find((claim) => claim.userId === userId)?.balanceUsedCents ?? 0;
  if (share?.amountCents !== amountCents + balanceUsedCents) return null;

  const overdueClaim = claims.find(
    (claim) => claim.shareId === share.id && claim.userId !== userId,
  );
  if (overdueClaim) await expireClaim(transaction, booking, overdueClaim, currentTime);
  await markSharePaid(transaction, booking, share, userId, currentTime);
  return share.id;
}
