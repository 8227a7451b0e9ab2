import { isBookingPaid } from '@escape-room/contract';
import type { Transaction } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';
import { postBalanceEntry } from '../ledger/postBalanceEntry';
import { createNotifications } from '../notifications/createNotifications';
import { sumAmountsByUser, type Contribution } from './contributions';
import { enqueueBookingRelease } from './enqueueBookingRelease';
import { deleteGameResult } from './gameResults';
import { listUnpaidMemberIds } from './groups/members';
import { cancelActiveClaims } from './groups/shareClaims';
import { announceCancellationJob } from './jobs';
import type { LockedBooking } from './lockBookings';
import { getNotificationDetails } from './notificationDetails';
import { listTicketHolderIds } from './ticketHolders';
import { transitionBooking } from './transitions';

type ClosedStatus = 'cancelled' | 'expired';

async function refundContributions(
  transaction: Transaction,
  bookingId: string,
  currentTime: Date,
): Promise<Contribution[]> {
  const refunds = await transaction
    .selectFrom('bookingContributions')
    .select([
      'bookingId',
      'userId',
      'amountCents',
      'refundSourceType as sourceType',
      'refundSourceId as sourceId',
    ])
    .where('bookingId', '=', bookingId)
    .execute();
  for (const refund of refunds) await postBalanceEntry(transaction, refund, currentTime);
  return sumAmountsByUser(refunds);
}

async function notifyParticipants(
  transaction: Transaction,
  booking: LockedBooking,
  status: ClosedStatus,
  refunds: Contribution[],
  currentTime: Date,
): Promise<void> {
  const openGroupId = isBookingPaid(booking.status) ? null : booking.groupId;
  const recipientIds = [
    ...(await listTicketHolderIds(transaction, booking.id)),
    ...(openGroupId ? await listUnpaidMemberIds(transaction, openGroupId) : []),
  ];
  const expiryKind = openGroupId ? 'group_failed' : 'booking_expired';
  await createNotifications(
    transaction,
    recipientIds.map((userId) => ({
      userId,
      kind: status === 'cancelled' ? 'booking_cancelled' : expiryKind,
      refType: openGroupId ? 'group' : 'booking',
      refId: openGroupId ?? booking.id,
      details: {
        ...getNotificationDetails(booking),
        amountCents: refunds.find((refund) => refund.userId === userId)?.amountCents,
      },
    })),
    currentTime,
  );
}

/** Releases the slot and returns each payer's debits and charges to their balance. */
export async function closeBooking(
  transaction: Transaction,
  booking: LockedBooking,
  status: ClosedStatus,
  currentTime: Date,
  cancellationReason: string | null = null,
): Promise<Contribution[]> {
  await transitionBooking(transaction, booking.id, status, { cancellationReason });
  if (booking.groupId) await cancelActiveClaims(transaction, booking.id);
  const refunds = await refundContributions(transaction, booking.id, currentTime);
  await notifyParticipants(transaction, booking, status, refunds, currentTime);
  await enqueueBookingRelease(transaction, booking.id);
  if (isBookingPaid(booking.status)) {
    await deleteGameResult(transaction, booking);
    await enqueueJob(transaction, announceCancellationJob, { bookingId: booking.id });
  }
  return refunds;
}
