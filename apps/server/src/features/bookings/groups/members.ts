import type { Transaction } from '../../../database/connection';
import { definePreparedQuery } from '../../../database/preparedQuery';
import { ApiError } from '../../../http/ApiError';
import { assertUserActive } from '../../users/queries';
import { isHoldActive, type LockedBooking } from '../lockBookings';

/** A condition over `group_members`. It excludes the organiser, who always has a share. */
export const MEMBER_UNPAID_SQL = `NOT EXISTS (
  SELECT FROM shares WHERE group_id = group_members.group_id AND user_id = group_members.user_id)`;

const selectUnpaidMembers = definePreparedQuery<[groupId: string], { userId: string }>(
  'select_unpaid_members',
  `SELECT user_id FROM group_members WHERE group_id = $1 AND ${MEMBER_UNPAID_SQL}`,
);

export async function listUnpaidMemberIds(
  transaction: Transaction,
  groupId: string,
): Promise<string[]> {
  return (await selectUnpaidMembers(transaction, groupId)).map(({ userId }) => userId);
}

/** The caller has locked the user, which orders this with a deletion request. */
export async function addMember(
  transaction: Transaction,
  groupId: string,
  userId: string,
  currentTime: Date,
): Promise<void> {
  await assertUserActive(transaction, userId);
  await transaction
    .insertInto('groupMembers')
    .values({ groupId, userId, joinedAt: currentTime })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function assertGroupOpen(booking: LockedBooking, currentTime: Date): void {
  if (!isHoldActive(booking, currentTime)) {
    throw new ApiError(
      'group_closed',
      `group has bookingStatus ${booking.status} and deadline ${booking.holdUntil.toISOString()}`,
    );
  }
}
