import { idSchema } from '@escape-room/contract';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { defineJob } from '../../jobs/job';
import { processDueRows } from '../../jobs/processDueRows';
import { releaseUserHolds } from '../bookings/releaseUserHolds';
import { deleteUserReviews } from '../reviews/deleteUserReviews';
import { eraseUserFiles } from './eraseUserFiles';
import { eraseCancellationReasons, eraseUserRows } from './eraseUserRows';
import { enqueueErasureMail } from './erasureMail';
import { redactStoredResponses } from './redactStoredResponses';

type ErasureDependencies = Dependencies<'database' | 'clock' | 'config' | 'fileStorage'>;

export const eraseAccountJob = defineJob('erase_account', z.object({ userId: idSchema }));

/** Every step is idempotent, and only the last sets erased_at, so a failed run is repeated whole. */
export async function eraseAccount(
  dependencies: ErasureDependencies,
  userId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  await releaseUserHolds(dependencies, userId);
  await deleteUserReviews(database, userId);
  await redactStoredResponses(database, userId);
  await eraseCancellationReasons(database, userId);
  await eraseUserFiles(dependencies, userId);

  await database.transaction().execute(async (transaction) => {
    const user = await transaction
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .where('erasedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!user) return;
    await eraseUserRows(transaction, user, clock.getCurrentTime());
    await enqueueErasureMail(transaction, dependencies, {
      email: user.email,
      language: user.locale ?? user.deviceLanguage,
    });
  });
}

/** The queue limits a job's attempts; this has no limit. */
export async function erasePendingAccounts(
  dependencies: ErasureDependencies & Dependencies<'logger'>,
): Promise<void> {
  const users = await dependencies.database
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', 'is not', null)
    .where('erasedAt', 'is', null)
    .orderBy('deletionRequestedAt')
    .execute();
  await processDueRows(dependencies.logger, 'account erasure', users, (userId) =>
    eraseAccount(dependencies, userId),
  );
}
