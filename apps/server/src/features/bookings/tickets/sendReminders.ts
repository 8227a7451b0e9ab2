import { addMilliseconds, HOUR_MS } from '@escape-room/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Transaction } from '../../../database/connection';
import type { Dependencies } from '../../../dependencies';
import { processDueRows } from '../../../jobs/processDueRows';
import { createNotifications } from '../../notifications/createNotifications';
import { getNotificationDetails } from '../notificationDetails';
import { listTicketHolderIds } from '../ticketHolders';
import { getTicket } from './queries';

export const REMINDER_LEAD_TIMES_MS = [24 * HOUR_MS, 2 * HOUR_MS];
const MAX_REMINDER_COUNT_PER_RUN = 1000;

/** Reminders that are due together, as after an outage, are sent as one. */
function buildDuePredicate(currentTime: Date): Expression<SqlBool> {
  const conditions = REMINDER_LEAD_TIMES_MS.map(
    (leadTimeMs) => sql`(starts_at <= ${addMilliseconds(currentTime, leadTimeMs)}
      AND starts_at - ${leadTimeMs} * interval '1 millisecond'
        > coalesce(reminders_handled_until, confirmed_at))`,
  );
  // The bounds outside the disjunction limit an index scan in the order of starts_at.
  return sql`status = 'confirmed' AND starts_at > ${currentTime}
    AND starts_at <= ${addMilliseconds(currentTime, Math.max(...REMINDER_LEAD_TIMES_MS))}
    AND (${sql.join(conditions, sql` OR `)})`;
}

async function sendReminder(
  transaction: Transaction,
  bookingId: string,
  currentTime: Date,
): Promise<void> {
  // The predicate is evaluated again under the row lock, after a concurrent run or cancellation.
  const { numUpdatedRows } = await transaction
    .updateTable('bookings')
    .set({ remindersHandledUntil: currentTime })
    .where('id', '=', bookingId)
    .where(buildDuePredicate(currentTime))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;

  const details = getNotificationDetails(await getTicket(transaction, bookingId));
  const userIds = await listTicketHolderIds(transaction, bookingId);
  await createNotifications(
    transaction,
    userIds.map((userId) => ({
      userId,
      kind: 'reminder',
      refType: 'booking',
      refId: bookingId,
      details,
    })),
    currentTime,
  );
}

export async function sendReminders({
  database,
  clock,
  logger,
}: Dependencies<'database' | 'clock' | 'logger'>): Promise<void> {
  const currentTime = clock.getCurrentTime();
  const dueBookings = await database
    .selectFrom('bookings')
    .select('id')
    .where(buildDuePredicate(currentTime))
    .orderBy('startsAt')
    .limit(MAX_REMINDER_COUNT_PER_RUN)
    .execute();
  await processDueRows(logger, 'booking reminder', dueBookings, (bookingId) =>
    database
      .transaction()
      .execute((transaction) => sendReminder(transaction, bookingId, currentTime)),
  );
}
