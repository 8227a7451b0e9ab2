import type { Notification } from '@escape-room/contract';
import type { Transaction } from '../../database/connection';

export type NewNotification = Pick<
  Notification,
  'userId' | 'kind' | 'refType' | 'refId' | 'details'
>;

export async function createNotifications(
  transaction: Transaction,
  notifications: NewNotification[],
  currentTime: Date,
): Promise<void> {
  if (notifications.length === 0) return;
  await transaction
    .insertInto('notifications')
    .values(notifications.map((notification) => ({ ...notification, createdAt: currentTime })))
    .execute();
}
