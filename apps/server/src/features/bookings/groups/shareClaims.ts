import { addMilliseconds, SHARE_CLAIM_DURATION_MS } from '@escape-room/contract';
import type { Transaction } from '../../../database/connection';
import { definePreparedQuery } from '../../../database/preparedQuery';
import { postBalanceEntry, postNotifiedCredit } from '../../ledger/postBalanceEntry';
import type { LockedBooking } from '../lockBookings';
import { getNotificationDetails } from '../notificationDetails';

export interface ShareClaim {
  id: string;
  shareId: string;
  userId: string;
  expiresAt: Date;
  balanceUsedCents: number;
  debitEntryId: string | null;
}

/** Includes overdue claims until they are expired: their debits are still unrestored. */
export const listActiveClaims = definePreparedQuery<[bookingId: string], ShareClaim>(
  'select_active_claims',
  `SELECT claims.id, claims.share_id, claims.user_id, claims.expires_at,
     coalesce(-debits.amount_cents, 0) AS balance_used_cents, debits.id AS debit_entry_id
   FROM share_claims claims
   LEFT JOIN balance_entries debits
     ON debits.source_type = 'share_claim' AND debits.source_id = claims.id
   WHERE claims.booking_id = $1 AND claims.status = 'active'`,
);

export function isClaimOverdue({ expiresAt }: ShareClaim, currentTime: Date): boolean {
  return currentTime >= expiresAt;
}

/** Claims the share and debits balanceUsedCents. A claim never outlasts the group's deadline. */
export async function createClaim(
  transaction: Transaction,
  { id: bookingId, holdUntil }: LockedBooking,
  {
    shareId,
    userId,
    balanceUsedCents,
  }: Pick<ShareClaim, 'shareId' | 'userId' | 'balanceUsedCents'>,
  currentTime: Date,
): Promise<ShareClaim> {
  const claimEnd = addMilliseconds(currentTime, SHARE_CLAIM_DURATION_MS);
  const expiresAt = claimEnd < holdUntil ? claimEnd : holdUntil;
  const { id } = await transaction
    .insertInto('shareClaims')
    .values({ bookingId, shareId, userId, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  const debitEntryId =
    balanceUsedCents > 0
      ? await postBalanceEntry(
          transaction,
          {
            userId,
            amountCents: -balanceUsedCents,
            sourceType: 'share_claim',
            sourceId: id,
            bookingId,
          },
          currentTime,
        )
      : null;
  return { id, shareId, userId, expiresAt, balanceUsedCents, debitEntryId };
}

/** Releases the share and restores the claim's debit. */
export async function expireClaim(
  transaction: Transaction,
  booking: LockedBooking,
  { id, userId, balanceUsedCents, debitEntryId }: ShareClaim,
  currentTime: Date,
): Promise<void> {
  await transaction
    .updateTable('shareClaims')
    .set({ status: 'expired' })
    .where('id', '=', id)
    .execute();
  if (!debitEntryId) return;
  await postNotifiedCredit(
    transaction,
    {
      userId,
      amountCents: balanceUsedCents,
      sourceType: 'restoration',
      sourceId: debitEntryId,
      bookingId: booking.id,
    },
    getNotificationDetails(booking),
    currentTime,
  );
}

/** Their debits remain contributions, which closeBooking refunds with the rest. */
export async function cancelActiveClaims(
  transaction: Transaction,
  bookingId: string,
): Promise<void> {
  await transaction
    .updateTable('shareClaims')
    .set({ status: 'cancelled' })
    .where('bookingId', '=', bookingId)
    .where('status', '=', 'active')
    .execute();
}
