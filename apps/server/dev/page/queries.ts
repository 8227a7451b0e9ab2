import { sql } from 'kysely';
import type { Dependencies } from '../../src/dependencies';
import { REMINDER_LEAD_TIMES_MS } from '../../src/features/bookings/tickets/sendReminders';
import { DEMO_ACCOUNTS } from '../seed/demoAccounts';

/** Returns the time at which the demo player's next reminder is due. */
export async function findNextReminderTime({
  database,
  clock,
}: Dependencies<'database' | 'clock'>): Promise<Date | undefined> {
  const { rows } = await sql<{ dueAt: Date }>`
    SELECT due_at FROM users
    JOIN ticket_holders ON ticket_holders.user_id = users.id
    JOIN bookings ON bookings.id = booking_id,
      LATERAL (
        SELECT starts_at - unnest(${REMINDER_LEAD_TIMES_MS}::integer[]) * interval '1 millisecond'
      ) AS reminders (due_at)
    WHERE email = ${DEMO_ACCOUNTS.player.email} AND status = 'confirmed'
      AND due_at > greatest(${clock.getCurrentTime()}, reminders_handled_until, confirmed_at)
    ORDER BY due_at LIMIT 1`.execute(database);
  return rows[0]?.dueAt;
}

/** Returns the invite of the demo player's newest open group. */
export async function findInviteUrl({
  database,
  clock,
  config,
}: Dependencies<'database' | 'clock' | 'config'>): Promise<string | undefined> {
  const group = await database
    .selectFrom('bookingGroups')
    .innerJoin('bookings', 'bookings.id', 'bookingId')
    .innerJoin('users', 'users.id', 'userId')
    .select('inviteToken')
    .where('email', '=', DEMO_ACCOUNTS.player.email)
    .where('bookingGroups.status', '=', 'open')
    .where('holdUntil', '>', clock.getCurrentTime())
    .orderBy('bookings.createdAt', 'desc')
    .executeTakeFirst();
  return group && `${config.publicUrl}/join/${group.inviteToken}`;
}
