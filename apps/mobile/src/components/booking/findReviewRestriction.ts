import type { Booking } from '@escape-room/contract';

type ReviewRestriction = 'notBooker' | 'notCompleted' | 'editPeriodEnded';

/** Returns null if the user can write or edit the booking's review. */
export function findReviewRestriction(
  booking: Booking,
  userId: string,
  currentTime: Date,
): ReviewRestriction | null {
  if (booking.userId !== userId) return 'notBooker';
  if (booking.status !== 'completed') return 'notCompleted';
  const isEditable = !booking.review || currentTime <= new Date(booking.review.editableUntil);
  return isEditable ? null : 'editPeriodEnded';
}
