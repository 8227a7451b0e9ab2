import type { Transaction } from '../../../database/connection';
import { enqueueJob } from '../../../jobs/job';
import { listTicketHolderIds } from '../ticketHolders';
import { sendTicketMailJob } from './sendTicketMail';
import { sendVenueMailJob } from './sendVenueMail';

/**
 * Announces a confirmation or, with previousStartsAt, a reschedule. Enqueues one job per recipient,
 * so that a retry does not mail the others again.
 */
export async function enqueueTicketMails(
  transaction: Transaction,
  payload: { bookingId: string; previousStartsAt?: string },
): Promise<void> {
  for (const userId of await listTicketHolderIds(transaction, payload.bookingId)) {
    await enqueueJob(transaction, sendTicketMailJob, { ...payload, userId });
  }
  const event = payload.previousStartsAt ? 'rescheduled' : 'confirmed';
  await enqueueJob(transaction, sendVenueMailJob, { ...payload, event });
}
