import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import { deleteAccountJob } from '../users/deleteAccountJob';
import { hashMailedToken } from '../users/mailedTokens';
import { selectActiveUsers } from '../users/queries';

export interface DeletionSummary {
  userId: string;
  email: string;
  balanceCents: number;
  upcomingBookingCount: number;
}

/** Resolves to undefined if token is unknown, expired or used. */
export function findDeletionSummary(
  { database, clock }: Dependencies<'database' | 'clock'>,
  token: string,
): Promise<DeletionSummary | undefined> {
  const currentTime = clock.getCurrentTime();
  return selectActiveUsers(database)
    .innerJoin('accountDeletionTokens', 'accountDeletionTokens.userId', 'users.id')
    .select((expression) => [
      'userId',
      'email',
      'balanceCents',
      expression
        .selectFrom('ticketHolders')
        .innerJoin('bookings', 'bookings.id', 'ticketHolders.bookingId')
        .select(({ fn }) => fn.countAll<number>().as('bookingCount'))
        .whereRef('ticketHolders.userId', '=', 'users.id')
        .where('bookings.status', 'in', ['pending_payment', 'confirmed'])
        .where('bookings.endsAt', '>', currentTime)
        .$asScalar()
        .$notNull()
        .as('upcomingBookingCount'),
    ])
    .where('tokenHash', '=', hashMailedToken(token))
    .where('expiresAt', '>', currentTime)
    .executeTakeFirst();
}

/** Resolves to false, and changes nothing, if token is unknown, expired or used. */
export async function confirmDeletion(
  dependencies: Dependencies<'database' | 'clock'>,
  token: string,
): Promise<boolean> {
  const summary = await findDeletionSummary(dependencies, token);
  if (!summary) return false;
  const { userId } = summary;
  return dependencies.database.transaction().execute(async (transaction) => {
    // Of two concurrent confirmations, only one deletes a row.
    const { numDeletedRows } = await transaction
      .deleteFrom('accountDeletionTokens')
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) return false;
    await enqueueJob(transaction, deleteAccountJob, { userId });
    return true;
  });
}

export async function deleteExpiredDeletionTokens({
  database,
  clock,
}: Dependencies<'database' | 'clock'>): Promise<void> {
  await database
    .deleteFrom('accountDeletionTokens')
    .where('expiresAt', '<=', clock.getCurrentTime())
    .execute();
}
