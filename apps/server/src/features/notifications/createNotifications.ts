import { randomUUID } from 'node:crypto';
import type { Notification, NotificationKind, NotifyPrefs } from '@escape-room/contract';
import type { Transaction } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';
import { selectActiveUsers } from '../users/queries';
import { deliverNotificationJob } from './jobs';

export type NewNotification = Pick<
  Notification,
  'userId' | 'kind' | 'refType' | 'refId' | 'details'
>;

interface NotificationPolicy {
  /** Null for a kind that no preference turns off. */
  category: keyof NotifyPrefs | null;
  /** True for a kind that confirms, reschedules, cancels or moves money. */
  isAlwaysInInbox: boolean;
}

const POLICY_BY_KIND: Record<NotificationKind, NotificationPolicy> = {
  confirmation: { category: null, isAlwaysInInbox: true },
  booking_rescheduled: { category: null, isAlwaysInInbox: true },
  booking_cancelled: { category: null, isAlwaysInInbox: true },
  booking_expired: { category: null, isAlwaysInInbox: true },
  balance_credit: { category: null, isAlwaysInInbox: true },
  group_failed: { category: 'groups', isAlwaysInInbox: true },
  group_paid: { category: 'groups', isAlwaysInInbox: true },
  group_reminder: { category: 'groups', isAlwaysInInbox: false },
  reminder: { category: 'reminders', isAlwaysInInbox: false },
  slot_available: { category: null, isAlwaysInInbox: false },
  review_prompt: { category: 'reviews', isAlwaysInInbox: false },
};

/** Applies each recipient's preferences, stores the inbox items and enqueues their delivery. */
export async function createNotifications(
  transaction: Transaction,
  notifications: NewNotification[],
  currentTime: Date,
): Promise<void> {
  if (notifications.length === 0) return;
  const userIds = notifications.map(({ userId }) => userId);
  const users = await selectActiveUsers(transaction)
    .select(['id', 'notifyPrefs'])
    .where('id', 'in', userIds)
    .execute();
  const preferencesByUserId = new Map(users.map(({ id, notifyPrefs }) => [id, notifyPrefs]));

  for (const notification of notifications) {
    const preferences = preferencesByUserId.get(notification.userId);
    if (!preferences) continue;
    const { category, isAlwaysInInbox } = POLICY_BY_KIND[notification.kind];
    const isEnabled = category === null || preferences[category];
    if (!isEnabled && !isAlwaysInInbox) continue;

    const id = randomUUID();
    await transaction
      .insertInto('notifications')
      .values({ ...notification, id, createdAt: currentTime })
      .execute();
    if (isEnabled) await enqueueJob(transaction, deliverNotificationJob, { notificationId: id });
  }
}
