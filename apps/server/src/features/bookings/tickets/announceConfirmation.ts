import type { Database } from '../../../database/connection';
import { enqueueJob } from '../../../jobs/job';
import { listTicketHolderIds } from '../ticketHolders';
import { sendTicketMailJob } from './sendTicketMail';
import { sendVenueMailJob } from './sendVenueMail';

/** Enqueues one job per recipient, so that a retry does not mail the others again. */
export async function announceConfirmation(database: Database, bookingId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (const userId of await listTicketHolderIds(transaction, bookingId)) {
      await enqueueJob(transaction, sendTicketMailJob, { bookingId, userId });
    }
    await enqueueJob(transaction, sendVenueMailJob, { bookingId, event: 'confirmed' });
  });
}
