import {
  calculateCancellationDeadline,
  canRescheduleBooking,
  type Booking,
} from '@escape-room/contract';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { ApiError, createFieldError, createNotFoundError } from '../../http/ApiError';
import { buildSlotOpenSql } from '../catalog/slotAvailability';
import { createNotifications } from '../notifications/createNotifications';
import { enqueueBookingRelease } from './enqueueBookingRelease';
import { buildOverdueSlotHoldsSql, expireLockedBooking } from './expireHolds';
import { getOwnBooking } from './getBooking';
import { lockBookings, lockRoom, type LockedBooking } from './lockBookings';
import { getNotificationDetails } from './notificationDetails';
import type { PaymentDependencies } from './payments/PaymentDependencies';
import { synchronizeBookingPayments } from './payments/synchronizePayment';
import { readBooking } from './queries';
import { rethrowSlotConflict } from './slotConflict';
import { listTicketHolderIds } from './ticketHolders';
import { enqueueTicketMails } from './tickets/enqueueTicketMails';

/** The booking as it is, and the target slot from startsAt to endsAt. */
interface RescheduleState extends Pick<
  LockedBooking,
  'status' | 'cancellationCutoffHours' | 'roomName' | 'timeZone'
> {
  bookingId: string;
  previousStartsAt: Date;
  slotId: string;
  roomId: string;
  startsAt: Date;
  endsAt: Date;
  isSameRoom: boolean;
  isSameSlot: boolean;
  isSlotOpen: boolean;
  overdueBookingIds: string[];
}

type StateParameters = [bookingId: string, slotId: string, currentTime: Date];

const selectRescheduleState = definePreparedQuery<StateParameters, RescheduleState>(
  'select_reschedule_state',
  `SELECT booking.id AS booking_id, booking.status, booking.cancellation_cutoff_hours,
     booking.starts_at AS previous_starts_at, slots.id AS slot_id, slots.room_id, slots.starts_at,
     slots.starts_at + make_interval(mins => rooms.duration_min) AS ends_at,
     rooms.name AS room_name, venues.time_zone,
     slots.room_id = booking.room_id AS is_same_room, slots.id = booking.slot_id AS is_same_slot,
     ${buildSlotOpenSql('$3::timestamptz', 'booking.id')} AS is_slot_open,
     ${buildOverdueSlotHoldsSql('$3')} AS overdue_booking_ids
   FROM slots
   JOIN rooms ON rooms.id = slots.room_id
   JOIN venues ON venues.id = rooms.venue_id
   JOIN bookings AS booking ON booking.id = $1
   WHERE slots.id = $2`,
);

/** Throws the first refusal that applies. */
async function checkReschedule(
  database: Database,
  ...[bookingId, slotId, currentTime]: StateParameters
): Promise<RescheduleState> {
  const [state] = await selectRescheduleState(database, bookingId, slotId, currentTime);
  if (!state) throw createNotFoundError('slotId', slotId);
  const { status, previousStartsAt, cancellationCutoffHours } = state;
  const deadline = calculateCancellationDeadline(previousStartsAt, cancellationCutoffHours);
  if (!canRescheduleBooking(status, deadline, currentTime)) {
    throw new ApiError(
      'reschedule_not_allowed',
      `a booking can move while confirmed, until cancellationDeadline; it has status ${status} and cancellationDeadline ${deadline.toISOString()}`,
    );
  }
  if (!state.isSameRoom) {
    throw createFieldError('slotId', `must be a slot of the booking's room; received ${slotId}`);
  }
  if (state.isSameSlot) throw new ApiError('slot_unchanged', `booking already has slot ${slotId}`);
  if (!state.isSlotOpen) throw new ApiError('slot_unavailable', `slot ${slotId} is not open`);
  return state;
}

async function moveBooking(
  transaction: Transaction,
  state: RescheduleState,
  currentTime: Date,
): Promise<void> {
  const { bookingId, slotId, startsAt, endsAt } = state;
  await enqueueBookingRelease(transaction, bookingId);
  await transaction
    .updateTable('bookings')
    .set({
      slotId,
      startsAt,
      endsAt,
      remindersHandledUntil: currentTime,
      rescheduleCount: sql`reschedule_count + 1`,
    })
    .where('id', '=', bookingId)
    .execute()
    .catch((cause: unknown) => rethrowSlotConflict(cause, slotId));

  const previousStartsAt = state.previousStartsAt.toISOString();
  const ticketHolderIds = await listTicketHolderIds(transaction, bookingId);
  await createNotifications(
    transaction,
    ticketHolderIds.map((userId) => ({
      userId,
      kind: 'booking_rescheduled',
      refType: 'booking',
      refId: bookingId,
      details: { ...getNotificationDetails(state), previousStartsAt },
    })),
    currentTime,
  );
  await enqueueTicketMails(transaction, { bookingId, previousStartsAt });
}

/** Moves a confirmed booking to another open slot of its room. No money moves. */
export async function rescheduleBooking(
  dependencies: PaymentDependencies,
  userId: string,
  bookingId: string,
  slotId: string,
): Promise<Booking> {
  const { database, config, clock } = dependencies;
  const currentTime = clock.getCurrentTime();
  await getOwnBooking(dependencies, userId, bookingId, currentTime);
  const { roomId, overdueBookingIds } = await checkReschedule(
    database,
    bookingId,
    slotId,
    currentTime,
  );
  // An overdue hold that the provider has approved is confirmed here, and keeps the slot.
  await synchronizeBookingPayments(dependencies, overdueBookingIds);

  return database.transaction().execute(async (transaction) => {
    await lockRoom(transaction, roomId);
    const lockedBookings = await lockBookings(transaction, [bookingId, ...overdueBookingIds], []);
    for (const booking of lockedBookings) {
      await expireLockedBooking(transaction, booking, currentTime);
    }
    const state = await checkReschedule(transaction, bookingId, slotId, currentTime);
    await moveBooking(transaction, state, currentTime);
    return readBooking(transaction, [config.publicUrl, userId, currentTime], bookingId);
  });
}
