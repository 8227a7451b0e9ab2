import type { Transaction } from '../../../database/connection';
import { definePreparedQuery } from '../../../database/preparedQuery';
import { createNotifications } from '../../notifications/createNotifications';
import { confirmBooking } from '../confirmBooking';
import type { LockedBooking } from '../lockBookings';
import { getNotificationDetails } from '../notificationDetails';
import type { ShareClaim } from './shareClaims';

interface ShareRow {
  id: string;
  groupId: string;
  /** The organiser for the first share; otherwise null until the share is paid. */
  userId: string | null;
  amountCents: number;
  paidAt: Date | null;
}

export const listShares = definePreparedQuery<[bookingId: string], ShareRow>(
  'select_shares',
  `SELECT id, group_id, user_id, amount_cents, paid_at FROM shares
   WHERE group_id = (SELECT id FROM booking_groups WHERE booking_id = $1) ORDER BY share_index`,
);

export function hasPaidShare(shares: ShareRow[], userId: string): boolean {
  return shares.some((share) => share.userId === userId && share.paidAt);
}

export function countShares(shares: { paidAt: unknown }[]): {
  shareCount: number;
  paidShareCount: number;
} {
  return {
    shareCount: shares.length,
    paidShareCount: shares.filter(({ paidAt }) => paidAt).length,
  };
}

/** Returns the user's claimed or reserved share, or else an unclaimed, unpaid member share. */
export function findPayableShare(
  shares: ShareRow[],
  claims: ShareClaim[],
  userId: string,
): ShareRow | undefined {
  const getOwnerId = (share: ShareRow): string | undefined =>
    share.userId ?? claims.find(({ shareId }) => shareId === share.id)?.userId;
  return (
    shares.find((share) => getOwnerId(share) === userId) ??
    shares.find((share) => !getOwnerId(share))
  );
}

/** Ends the share's claim, notifies the organiser, and confirms the booking on its last share. */
export async function markSharePaid(
  transaction: Transaction,
  booking: LockedBooking,
  share: ShareRow,
  userId: string,
  currentTime: Date,
): Promise<void> {
  await transaction
    .updateTable('shares')
    .set({ userId, paidAt: currentTime })
    .where('id', '=', share.id)
    .execute();
  await transaction
    .updateTable('shareClaims')
    .set({ status: 'paid' })
    .where('shareId', '=', share.id)
    .where('status', '=', 'active')
    .execute();

  const progress = countShares(await listShares(transaction, booking.id));
  const isFunded = progress.paidShareCount === progress.shareCount;
  if (isFunded || userId !== booking.userId) {
    await createNotifications(
      transaction,
      [
        {
          userId: booking.userId,
          kind: 'group_paid',
          refType: 'group',
          refId: share.groupId,
          details: { ...getNotificationDetails(booking), ...progress },
        },
      ],
      currentTime,
    );
  }
  if (isFunded) await confirmBooking(transaction, booking, currentTime);
}
