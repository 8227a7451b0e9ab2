import {
  addMilliseconds,
  calculateShareAmounts,
  GROUP_WARNING_LEAD_TIME_MS,
} from '@escape-room/contract';
import type { Transaction } from '../../../database/connection';
import type { LockedBooking } from '../lockBookings';
import { generateToken } from '../ticketCredentials';
import { addMember } from './members';

/** Splits a new booking into shares, of which the first is the organiser's. Returns the group id. */
export async function createGroup(
  transaction: Transaction,
  booking: LockedBooking,
  shareCount: number,
  currentTime: Date,
): Promise<string> {
  const warningTime = addMilliseconds(booking.holdUntil, -GROUP_WARNING_LEAD_TIME_MS);
  const { id: groupId } = await transaction
    .insertInto('bookingGroups')
    .values({
      bookingId: booking.id,
      inviteToken: generateToken(),
      warningDueAt: warningTime > currentTime ? warningTime : null,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('shares')
    .values(
      calculateShareAmounts(booking.totalCents, shareCount).map((amountCents, shareIndex) => ({
        groupId,
        shareIndex,
        amountCents,
        userId: shareIndex === 0 ? booking.userId : null,
      })),
    )
    .execute();
  await addMember(transaction, groupId, booking.userId, currentTime);
  return groupId;
}
