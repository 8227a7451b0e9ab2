import { addMilliseconds, REVIEW_EDIT_PERIOD_MS, type OwnReview } from '@escape-room/contract';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { lockBooking } from '../bookings/lockBookings';
import { assertUserActive } from '../users/queries';
import { updateRoomReviews } from './updateRoomReviews';

export async function saveReview(
  { database, clock }: Dependencies<'database' | 'clock'>,
  userId: string,
  bookingId: string,
  { stars, text }: Pick<OwnReview, 'stars' | 'text'>,
): Promise<OwnReview> {
  const { roomId } = await database
    .selectFrom('bookings')
    .select('roomId')
    .where('id', '=', bookingId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('booking', bookingId));

  const review = await updateRoomReviews(database, roomId, async (transaction) => {
    const { status } = await lockBooking(transaction, bookingId);

    // A review that committed after the deletion request could be missed by the erasure job.
    await assertUserActive(transaction, userId);
    if (status !== 'completed') {
      throw new ApiError(
        'booking_not_completed',
        `booking status must be completed; received ${status}`,
      );
    }

    const currentTime = clock.getCurrentTime();
    return transaction
      .insertInto('reviews')
      .values({
        bookingId,
        userId,
        roomId,
        stars,
        text,
        createdAt: currentTime,
        editableUntil: addMilliseconds(currentTime, REVIEW_EDIT_PERIOD_MS),
      })
      .onConflict((conflict) =>
        conflict
          .column('bookingId')
          .doUpdateSet({ stars, text })
          .where('reviews.editableUntil', '>=', currentTime),
      )
      .returning(['id', 'createdAt', 'editableUntil'])
      .executeTakeFirstOrThrow(
        () =>
          new ApiError(
            'review_edit_period_ended',
            `the review of booking ${bookingId} is past its editableUntil`,
          ),
      );
  });

  return {
    id: review.id,
    userId,
    roomId,
    bookingId,
    stars,
    text,
    createdAt: review.createdAt.toISOString(),
    editableUntil: review.editableUntil.toISOString(),
  };
}
