import type { AppDependencies } from '../../../dependencies';
import { createJobHandler, CRON_EVERY_MINUTE } from '../../../jobs/job';
import type { Feature } from '../../Feature';
import { announceCancellationJob, announceConfirmationJob } from '../jobs';
import { enqueueTicketMails } from './enqueueTicketMails';
import { registerTicketRoutes } from './routes';
import { sendReminders } from './sendReminders';
import { sendTicketMail, sendTicketMailJob } from './sendTicketMail';
import { sendVenueMail, sendVenueMailJob } from './sendVenueMail';

export function createTicketsFeature(dependencies: AppDependencies): Feature {
  return {
    registerRoutes: (server) => registerTicketRoutes(server, dependencies),
    jobHandlers: [
      createJobHandler(announceConfirmationJob, (payload) =>
        dependencies.database
          .transaction()
          .execute((transaction) => enqueueTicketMails(transaction, payload)),
      ),
      createJobHandler(announceCancellationJob, ({ bookingId }) =>
        sendVenueMail(dependencies, { bookingId, event: 'cancelled' }),
      ),
      createJobHandler(sendTicketMailJob, (payload) => sendTicketMail(dependencies, payload)),
      createJobHandler(sendVenueMailJob, (payload) => sendVenueMail(dependencies, payload)),
    ],
    periodicJobs: [
      {
        name: 'send_reminders',
        cronPattern: CRON_EVERY_MINUTE,
        runJob: () => sendReminders(dependencies),
      },
    ],
  };
}
