import type { Database } from '../../database/connection';
import { createFieldError, createNotFoundError } from '../../http/ApiError';

/** Returns the author of reviewId, and rejects the input field fieldName if that is callerId. */
export async function getOtherAuthorId(
  database: Database,
  callerId: string,
  reviewId: string,
  fieldName: string,
): Promise<string> {
  const { userId } = await database
    .selectFrom('reviews')
    .select('userId')
    .where('id', '=', reviewId)
    // Inside a transaction, this prevents erasure from deleting the review before the commit.
    .forKeyShare()
    .executeTakeFirstOrThrow(() => createNotFoundError('review', reviewId));
  if (userId === callerId) throw createFieldError(fieldName, "must not be the caller's own review");
  return userId;
}
