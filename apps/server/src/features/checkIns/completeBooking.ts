import { addMilliseconds, HOUR_MS } from '@escape-room/contract';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { processDueRows } from '../../jobs/processDueRows';
import { lockBooking, type LockedBooking } from '../bookings/lockBookings';
import { getNotificationDetails } from '../bookings/notificationDetails';
import { listTicketHolderIds } from '../bookings/ticketHolders';
import { canTransitionBooking, transitionBooking } from '../bookings/transitions';
import { markRoomPlayed } from '../catalog/markRoomPlayed';
import { createNotifications } from '../notifications/createNotifications';

const AUTOMATIC_COMPLETION_DELAY_MS = 24 * HOUR_MS;
const MAX_COMPLETION_COUNT_PER_RUN = 500;

/** Changes nothing unless the booking is checked_in, so the booker gets one review prompt. */
export async function completeBooking(
  transaction: Transaction,
  booking: LockedBooking,
  currentTime: Date,
): Promise<void> {
  if (!canTransitionBooking(booking.status, 'completed')) return;
  await transitionBooking(transaction, booking.id, 'completed');
  const { roomId } = await transaction
    .selectFrom('bookings')
    .select('roomId')
    .where('id', '=', booking.id)
    .executeTakeFirstOrThrow();
  const ticketHolderIds = await listTicketHolderIds(transaction, booking.id);
  await markRoomPlayed(transaction, roomId, ticketHolderIds, booking.startsAt);
  await createNotifications(
    transaction,
    [
      {
        userId: booking.userId,
        kind: 'review_prompt',
        refType: 'booking',
        refId: booking.id,
        details: getNotificationDetails(booking),
      },
    ],
    currentTime,
  );
}

/** Completes the bookings that got no finish photo. */
export async function completeOverdueBookings({
  database,
  clock,
  logger,
}: Dependencies<'database' | 'clock' | 'logger'>): Promise<void> {
  const currentTime = clock.getCurrentTime();
  const overdueBookings = await database
    .selectFrom('bookings')
    .select('id')
    .where('status', '=', 'checked_in')
    .where('endsAt', '<=', addMilliseconds(currentTime, -AUTOMATIC_COMPLETION_DELAY_MS))
    .limit(MAX_COMPLETION_COUNT_PER_RUN)
    .execute();
  await processDueRows(logger, 'booking completion', overdueBookings, (bookingId) =>
    database.transaction().execute(async (transaction) => {
      await completeBooking(transaction, await lockBooking(transaction, bookingId), currentTime);
    }),
  );
}
