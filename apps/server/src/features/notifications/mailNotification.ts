import type { Dependencies } from '../../dependencies';
import { findRecipient } from '../users/queries';
import { findNotification } from './inbox';
import { renderNotificationMail } from './renderNotificationMail';

export async function mailNotification(
  { database, config, mailSender }: Dependencies<'database' | 'config' | 'mailSender'>,
  notificationId: string,
): Promise<void> {
  const notification = await findNotification(database, notificationId);
  const recipient = notification && (await findRecipient(database, notification.userId));
  if (!recipient) return;
  await mailSender.sendMail({
    to: recipient.email,
    ...renderNotificationMail(notification, recipient.language, config.browserAppUrl),
  });
}
