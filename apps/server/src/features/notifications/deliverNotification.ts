import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import { findRecipient } from '../users/queries';
import { listInstallations } from './deviceTokens';
import { findNotification } from './inbox';
import { pushNotificationJob } from './jobs';
import { renderNotificationMail } from './renderNotificationMail';

/** A worker picks the channel, because the back office does not know whether push is configured. */
export async function deliverNotification(
  {
    database,
    config,
    pushSender,
    mailSender,
  }: Dependencies<'database' | 'config' | 'pushSender' | 'mailSender'>,
  notificationId: string,
): Promise<void> {
  const notification = await findNotification(database, notificationId);
  const recipient = notification && (await findRecipient(database, notification.userId));
  if (!recipient) return;

  if (recipient.contactChannel === 'push' && pushSender) {
    await database.transaction().execute(async (transaction) => {
      for (const { installationId } of await listInstallations(transaction, notification.userId)) {
        await enqueueJob(transaction, pushNotificationJob, {
          notificationId,
          installationId,
          retryCount: 0,
        });
      }
    });
    return;
  }
  // These kinds have their own mail, with the PDF.
  if (notification.kind === 'confirmation' || notification.kind === 'booking_rescheduled') return;
  await mailSender.sendMail({
    to: recipient.email,
    ...renderNotificationMail(notification, recipient.language, config.browserAppUrl),
  });
}
