import type { Group } from '@escape-room/contract';
import { lockBooking } from '../lockBookings';
import type { PaymentDependencies } from '../payments/PaymentDependencies';
import { getInvitedGroupRow } from './getGroup';
import { addMember, assertGroupOpen } from './members';
import { convertGroupRow, readGroup } from './queries';

/** An existing member gets the group in any status; a new member needs an open one. */
export async function joinGroup(
  dependencies: PaymentDependencies,
  userId: string,
  inviteToken: string,
): Promise<Group> {
  const { database, config, clock } = dependencies;
  const currentTime = clock.getCurrentTime();
  const row = await getInvitedGroupRow(dependencies, userId, inviteToken, currentTime);
  if (row.isCallerMember) return convertGroupRow(row, userId);

  return database.transaction().execute(async (transaction) => {
    assertGroupOpen(await lockBooking(transaction, row.bookingId, [userId]), currentTime);
    await addMember(transaction, row.id, userId, currentTime);
    return readGroup(transaction, [config.publicUrl, userId, currentTime], row.id);
  });
}
