import { DEVICE_PLATFORMS } from '@escape-room/contract';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import { findRecipient } from '../users/queries';
import { listInstallations } from './deviceTokens';
import { findNotification } from './inbox';
import { mailNotificationJob, pushNotificationJob } from './jobs';

/** A worker picks the channel, because the back office does not know whether push is configured. */
export async function deliverNotification(
  { database, pushSender }: Dependencies<'database' | 'pushSender'>,
  notificationId: string,
): Promise<void> {
  const notification = await findNotification(database, notificationId);
  const recipient = notification && (await findRecipient(database, notification.userId));
  if (!recipient) return;

  if (recipient.contactChannel === 'push') {
    const { platforms } = pushSender;
    const installations = (await listInstallations(database, notification.userId)).filter(
      ({ platform }) => platforms.includes(platform),
    );
    await database.transaction().execute(async (transaction) => {
      for (const { installationId } of installations) {
        await enqueueJob(transaction, pushNotificationJob, {
          notificationId,
          installationId,
          retryCount: 0,
        });
      }
    });
    // A device of an unconfigured platform can lack a token, so any unreachable user gets the mail.
    if (installations.length > 0 || platforms.length === DEVICE_PLATFORMS.length) return;
  }
  // These kinds have their own mail, with the PDF.
  if (notification.kind === 'confirmation' || notification.kind === 'booking_rescheduled') return;
  await enqueueJob(database, mailNotificationJob, { notificationId });
}
