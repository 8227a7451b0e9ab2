import type { Database } from '../../database/connection';
import { updateRoomReviews } from './updateRoomReviews';

/**
 * Deletes a user's reviews, reports and hidden-author entries, and corrects the ratings.
 * Idempotent. Call it outside any transaction: it opens one for each room, whose lock comes first.
 */
export async function deleteUserReviews(database: Database, userId: string): Promise<void> {
  const reviews = await database
    .selectFrom('reviews')
    .select(['id', 'roomId'])
    .where('userId', '=', userId)
    .execute();
  for (const { id, roomId } of reviews) {
    await updateRoomReviews(database, roomId, (transaction) =>
      transaction.deleteFrom('reviews').where('id', '=', id).execute(),
    );
  }
  await database.deleteFrom('reviewReports').where('reporterId', '=', userId).execute();
  await database
    .deleteFrom('hiddenAuthors')
    .where((expression) => expression.or({ userId, authorId: userId }))
    .execute();
}
