import type { User } from '@escape-room/contract';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import { releaseUserHolds } from '../bookings/releaseUserHolds';
import { getUser } from '../users/queries';
import { revokeAccess } from '../users/revokeAccess';
import { eraseAccountJob } from './eraseAccount';

/** Closes the account at once and enqueues its erasure. Idempotent. */
export async function requestDeletion(
  dependencies: Dependencies<'database' | 'clock' | 'config' | 'logger'>,
  userId: string,
): Promise<User> {
  const { database, clock, config, logger } = dependencies;
  const user = await database.transaction().execute(async (transaction) => {
    // The row lock orders this with a sign-in, booking or review, each of which checks the column.
    const { numUpdatedRows } = await transaction
      .updateTable('users')
      .set({ deletionRequestedAt: clock.getCurrentTime() })
      .where('id', '=', userId)
      .where('deletionRequestedAt', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0n) {
      await revokeAccess(transaction, userId);
      await transaction.deleteFrom('gameMasterVenues').where('userId', '=', userId).execute();
      await transaction.deleteFrom('slotAlerts').where('userId', '=', userId).execute();
      await enqueueJob(transaction, eraseAccountJob, { userId });
    }
    return getUser({ database: transaction, config }, userId);
  });

  // Bookings precede users in the lock order, so this follows the commit. The job repeats it, and
  // the caller, who has no session left, could not.
  await releaseUserHolds(dependencies, userId).catch((error: unknown) =>
    logger.error({ err: error, userId }, 'release of holds failed'),
  );
  return user;
}
