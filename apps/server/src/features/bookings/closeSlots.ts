import type { BookingStatus } from '@escape-room/contract';
import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ACTIVE_STATUSES_SQL, BOOKING_OVERLAPS_SLOT_SQL } from '../catalog/slotAvailability';
import { lockSelectedSlots, setSlotsClosed, type SlotSelection } from '../catalog/slotClosure';
import { expireLockedBooking } from './expireHolds';
import { lockBookings } from './lockBookings';

interface ConflictingBooking {
  id: string;
  slotIds: string[];
  code: string;
  status: BookingStatus;
  holdUntil: Date;
  localStart: string;
}

async function listConflictingBookings(
  transaction: Transaction,
  slotIds: string[],
): Promise<ConflictingBooking[]> {
  const { rows } = await sql<ConflictingBooking>`
    SELECT bookings.id, array_agg(slots.id) AS slot_ids, code, status, hold_until,
      to_char(bookings.starts_at AT TIME ZONE venues.time_zone, 'YYYY-MM-DD HH24:MI') AS local_start
    FROM slots
      JOIN rooms ON rooms.id = slots.room_id
      JOIN venues ON venues.id = rooms.venue_id
      JOIN bookings ON ${sql.raw(BOOKING_OVERLAPS_SLOT_SQL)}
    WHERE slots.id = ANY(${slotIds}) AND status IN (${sql.raw(ACTIVE_STATUSES_SQL)})
    GROUP BY bookings.id, venues.id ORDER BY bookings.starts_at`.execute(transaction);
  return rows;
}

/**
 * Otherwise an approval could still confirm a booking on a closed slot. The back office cannot ask
 * the provider first, so, as after a failed lookup, an unseen approval goes to the payer's balance.
 */
async function expireOverdueHolds(
  transaction: Transaction,
  slotIds: string[],
  currentTime: Date,
): Promise<void> {
  const bookingIds = (await listConflictingBookings(transaction, slotIds))
    .filter(({ status, holdUntil }) => status === 'pending_payment' && holdUntil <= currentTime)
    .map(({ id }) => id);
  if (bookingIds.length === 0) return;
  for (const booking of await lockBookings(transaction, bookingIds, [])) {
    await expireLockedBooking(transaction, booking, currentTime);
  }
}

/** Closes the selected slots that overlap no active booking, and returns the bookings that do. */
export function closeSlots(
  { database, clock }: Dependencies<'database' | 'clock'>,
  selection: SlotSelection,
): Promise<{ closedCount: number; conflictingBookings: ConflictingBooking[] }> {
  return database.transaction().execute(async (transaction) => {
    const currentTime = clock.getCurrentTime();
    const slotIds = await lockSelectedSlots(transaction, selection, currentTime);
    await expireOverdueHolds(transaction, slotIds, currentTime);
    const conflictingBookings = await listConflictingBookings(transaction, slotIds);
    const occupiedSlotIds = conflictingBookings.flatMap((booking) => booking.slotIds);
    const freeSlotIds = slotIds.filter((slotId) => !occupiedSlotIds.includes(slotId));
    return {
      closedCount: (await setSlotsClosed(transaction, freeSlotIds, true)).length,
      conflictingBookings,
    };
  });
}
