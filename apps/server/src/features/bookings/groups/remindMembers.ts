import { addMilliseconds, GROUP_REMINDER_INTERVAL_MS, SECOND_MS } from '@escape-room/contract';
import { ApiError, createNotFoundError } from '../../../http/ApiError';
import { createNotifications } from '../../notifications/createNotifications';
import { lockBooking } from '../lockBookings';
import { getNotificationDetails } from '../notificationDetails';
import type { PaymentDependencies } from '../payments/PaymentDependencies';
import { getGroup } from './getGroup';
import { assertGroupOpen, listUnpaidMemberIds } from './members';
import { readGroup } from './queries';

/** Only the organiser reminds. A reminder without recipients does not start the interval. */
export async function remindMembers(
  dependencies: PaymentDependencies,
  userId: string,
  groupId: string,
): Promise<void> {
  const { database, config, clock } = dependencies;
  const { organiserId, bookingId } = await getGroup(dependencies, userId, groupId);
  if (organiserId !== userId) throw createNotFoundError('group', groupId);

  await database.transaction().execute(async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    const currentTime = clock.getCurrentTime();
    assertGroupOpen(booking, currentTime);
    const { nextReminderAt, deadline, shareAmountCents } = await readGroup(
      transaction,
      [config.publicUrl, userId, currentTime],
      groupId,
    );
    if (nextReminderAt) {
      throw new ApiError(
        'rate_limited',
        `the group's next reminder is allowed at ${nextReminderAt}`,
        {
          retryAfterSeconds: Math.ceil(
            (Date.parse(nextReminderAt) - currentTime.getTime()) / SECOND_MS,
          ),
        },
      );
    }
    const memberIds = await listUnpaidMemberIds(transaction, groupId);
    if (memberIds.length === 0) return;

    await transaction
      .updateTable('bookingGroups')
      .set({ nextReminderAt: addMilliseconds(currentTime, GROUP_REMINDER_INTERVAL_MS) })
      .where('id', '=', groupId)
      .execute();
    await createNotifications(
      transaction,
      memberIds.map((memberId) => ({
        userId: memberId,
        kind: 'group_reminder',
        refType: 'group',
        refId: groupId,
        details: { ...getNotificationDetails(booking), amountCents: shareAmountCents, deadline },
      })),
      currentTime,
    );
  });
}
