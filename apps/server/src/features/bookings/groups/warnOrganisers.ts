import type { Transaction } from '../../../database/connection';
import type { Dependencies } from '../../../dependencies';
import { processDueRows } from '../../../jobs/processDueRows';
import { createNotifications } from '../../notifications/createNotifications';
import { isHoldActive, lockBooking } from '../lockBookings';
import { getNotificationDetails } from '../notificationDetails';
import { countShares, listShares } from './shares';

const MAX_WARNING_COUNT_PER_RUN = 500;

async function warnOrganiser(
  transaction: Transaction,
  bookingId: string,
  currentTime: Date,
): Promise<void> {
  const booking = await lockBooking(transaction, bookingId);
  const group = await transaction
    .updateTable('bookingGroups')
    .set({ warningDueAt: null })
    .where('bookingId', '=', bookingId)
    .where('warningDueAt', 'is not', null)
    .returning('id')
    .executeTakeFirst();
  if (!group || !isHoldActive(booking, currentTime)) return;
  const details = {
    ...getNotificationDetails(booking),
    ...countShares(await listShares(transaction, bookingId)),
    deadline: booking.holdUntil.toISOString(),
  };
  await createNotifications(
    transaction,
    [
      {
        userId: booking.userId,
        kind: 'group_reminder',
        refType: 'group',
        refId: group.id,
        details,
      },
    ],
    currentTime,
  );
}

/** Warns, once, the organiser of each open group whose deadline is near. */
export async function warnOrganisers({
  database,
  clock,
  logger,
}: Dependencies<'database' | 'clock' | 'logger'>): Promise<void> {
  const currentTime = clock.getCurrentTime();
  const dueBookings = await database
    .selectFrom('bookingGroups')
    .select('bookingId as id')
    .where('status', '=', 'open')
    .where('warningDueAt', '<=', currentTime)
    .orderBy('warningDueAt')
    .limit(MAX_WARNING_COUNT_PER_RUN)
    .execute();
  await processDueRows(logger, 'organiser warning', dueBookings, (bookingId) =>
    database
      .transaction()
      .execute((transaction) => warnOrganiser(transaction, bookingId, currentTime)),
  );
}
