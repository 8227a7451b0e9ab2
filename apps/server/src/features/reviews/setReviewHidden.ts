import type { Database } from '../../database/connection';
import { updateRoomReviews } from './updateRoomReviews';

/** Returns false if reviewId does not exist. */
export async function setReviewHidden(
  database: Database,
  reviewId: string,
  isHidden: boolean,
): Promise<boolean> {
  const review = await database
    .selectFrom('reviews')
    .select('roomId')
    .where('id', '=', reviewId)
    .executeTakeFirst();
  if (!review) return false;
  await updateRoomReviews(database, review.roomId, (transaction) =>
    transaction.updateTable('reviews').set({ isHidden }).where('id', '=', reviewId).execute(),
  );
  return true;
}
