import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import { MEMBER_UNPAID_SQL } from '../bookings/groups/members';
import type { UserRow } from '../users/queries';

const USER_OWNED_TABLES = [
  'accountDeletionTokens',
  'favouriteRooms',
  'idempotencyKeys',
  'notifications',
  'playedRooms',
] as const;

/** Call it outside the transaction that locks the user, because it locks bookings. */
export async function eraseCancellationReasons(database: Database, userId: string): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM bookings WHERE user_id = ${userId} AND cancellation_reason IS NOT NULL
    UNION
    SELECT bookings.id FROM group_members
    JOIN booking_groups ON booking_groups.id = group_id
    JOIN bookings ON bookings.id = booking_id
    WHERE group_members.user_id = ${userId} AND cancellation_reason IS NOT NULL`.execute(database);
  for (const { id } of rows) {
    await database
      .updateTable('bookings')
      .set({ cancellationReason: null })
      .where('id', '=', id)
      .execute();
  }
}

/** Leaves an anonymous row, to which bookings, payments and ledger entries still refer. */
export async function eraseUserRows(
  transaction: Transaction,
  { id: userId, email, deletionRequestedAt }: UserRow,
  currentTime: Date,
): Promise<void> {
  for (const tableName of USER_OWNED_TABLES) {
    await transaction.deleteFrom(tableName).where('userId', '=', userId).execute();
  }
  await transaction
    .deleteFrom('groupMembers')
    .where('userId', '=', userId)
    .where(sql.raw<boolean>(MEMBER_UNPAID_SQL))
    .execute();
  await sql`UPDATE balance_entries SET reason = ''
    WHERE reason <> '' AND (user_id = ${userId} OR strpos(lower(reason), ${email}) > 0)`.execute(
    transaction,
  );
  // An undelivered request still reaches the operator, with its booking code.
  await transaction
    .updateTable('withdrawalRequests')
    .set({ name: '', email: '', comment: '' })
    .where('email', '=', email)
    .where('createdAt', '<=', deletionRequestedAt)
    .execute();
  await transaction
    .updateTable('users')
    .set({
      name: '',
      email: '',
      phone: null,
      passwordHash: null,
      googleSubject: null,
      avatarKey: null,
      locale: null,
      preferredPlayers: null,
      favouriteTypes: [],
      notifyPrefs: sql`DEFAULT`,
      erasedAt: currentTime,
    })
    .where('id', '=', userId)
    .execute();
}
