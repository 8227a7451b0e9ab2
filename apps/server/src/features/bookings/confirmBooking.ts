import type { Transaction } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';
import { createNotifications } from '../notifications/createNotifications';
import { announceConfirmationJob } from './jobs';
import type { LockedBooking } from './lockBookings';
import { getNotificationDetails } from './notificationDetails';
import { listTicketHolderIds } from './ticketHolders';
import { transitionBooking } from './transitions';

export async function confirmBooking(
  transaction: Transaction,
  booking: LockedBooking,
  currentTime: Date,
): Promise<void> {
  await transitionBooking(transaction, booking.id, 'confirmed', { confirmedAt: currentTime });
  const ticketHolderIds = await listTicketHolderIds(transaction, booking.id);
  await createNotifications(
    transaction,
    ticketHolderIds.map((userId) => ({
      userId,
      kind: 'confirmation',
      refType: 'booking',
      refId: booking.id,
      details: getNotificationDetails(booking),
    })),
    currentTime,
  );
  await enqueueJob(transaction, announceConfirmationJob, { bookingId: booking.id });
}
