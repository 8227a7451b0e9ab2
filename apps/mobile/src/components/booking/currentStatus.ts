import type { Booking, BookingStatus, Group, Invite, Share } from '@escape-room/contract';

// A hold, a deadline and a claim each end at their instant, before the next response reports it.

export function getBookingStatus({ status, holdUntil }: Booking, currentTime: Date): BookingStatus {
  const isOverdue = holdUntil !== null && currentTime >= new Date(holdUntil);
  return status === 'pending_payment' && isOverdue ? 'expired' : status;
}

export function getGroupStatus(group: Invite, currentTime: Date): Invite['status'] {
  const isCancelled = group.bookingStatus === 'cancelled';
  const isOverdue = group.status === 'open' && currentTime >= new Date(group.deadline);
  return isCancelled || isOverdue ? 'failed' : group.status;
}

export function isShareClaimed({ status, claimedUntil }: Share, currentTime: Date): boolean {
  return status === 'unpaid' && claimedUntil !== null && currentTime < new Date(claimedUntil);
}

export function findUserShare(group: Group | undefined, userId: string): Share | undefined {
  return group?.shares.find((share) => share.userId === userId);
}
