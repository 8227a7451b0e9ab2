import type { Notification, Page, PageQuery } from '@escape-room/contract';
import type { Selectable } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../database/connection';
import type { Notifications } from '../../database/schema';
import { createNotFoundError } from '../../http/ApiError';
import { createPage, decodeCursor } from '../../http/pagination';

function convertNotification(row: Selectable<Notifications>): Notification {
  const { id, userId, kind, refType, refId, details, isRead, createdAt } = row;
  return {
    id,
    userId,
    kind,
    refType,
    refId,
    details,
    read: isRead,
    createdAt: createdAt.toISOString(),
  };
}

export async function findNotification(
  database: Database,
  notificationId: string,
): Promise<Notification | undefined> {
  const row = await database
    .selectFrom('notifications')
    .selectAll()
    .where('id', '=', notificationId)
    .executeTakeFirst();
  return row && convertNotification(row);
}

export async function listNotifications(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification> & { unreadCount: number }> {
  const lastSequenceNumber = decodeCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const inbox = database.selectFrom('notifications').where('userId', '=', userId);
  const [rows, { unreadCount }] = await Promise.all([
    inbox
      .selectAll()
      .where('sequenceNumber', '<', lastSequenceNumber)
      .orderBy('sequenceNumber', 'desc')
      .limit(limit + 1)
      .execute(),
    inbox
      .select(({ fn }) => fn.countAll<number>().as('unreadCount'))
      .where('isRead', '=', false)
      .executeTakeFirstOrThrow(),
  ]);
  return {
    ...createPage(rows, limit, (row) => row.sequenceNumber, convertNotification),
    unreadCount,
  };
}

export async function markNotificationRead(
  database: Database,
  userId: string,
  notificationId: string,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('id', '=', notificationId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('notification', notificationId));
}

export async function markAllNotificationsRead(database: Database, userId: string): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .execute();
}
