import { randomUUID } from 'node:crypto';
import {
  addMilliseconds,
  calculateGroupDeadline,
  HOLD_DURATION_MS,
  MINUTE_MS,
  type BookingRequest,
} from '@escape-room/contract';
import type { Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import type { CheckoutState } from './checkoutState';
import type { LockedBooking } from './lockBookings';
import { rethrowSlotConflict } from './slotConflict';
import { generateTicketCredentials } from './ticketCredentials';

const insertBookingRow = definePreparedQuery<
  [
    id: string,
    code: string,
    qrToken: string,
    userId: string,
    roomId: string,
    slotId: string,
    startsAt: Date,
    endsAt: Date,
    players: number,
    totalCents: number,
    currency: string,
    cancellationCutoffHours: number,
    holdUntil: Date,
    currentTime: Date,
  ],
  { id: string }
>(
  'insert_booking',
  `INSERT INTO bookings (id, code, qr_token, user_id, room_id, slot_id, starts_at, ends_at, players,
     total_cents, currency, cancellation_cutoff_hours, hold_until, created_at, status)
   VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, 'pending_payment')
   ON CONFLICT (code) DO NOTHING RETURNING id`,
);

/** Holds the slot for a request that checkBookingRequest has accepted. */
export async function insertBooking(
  transaction: Transaction,
  userId: string,
  request: BookingRequest,
  state: CheckoutState,
  currentTime: Date,
): Promise<LockedBooking> {
  const { startsAt, cancellationCutoffHours, roomName, timeZone } = state;
  const booking: LockedBooking = {
    id: randomUUID(),
    userId,
    groupId: null,
    status: 'pending_payment',
    startsAt,
    holdUntil: request.shareCount
      ? calculateGroupDeadline(startsAt, currentTime)
      : addMilliseconds(currentTime, HOLD_DURATION_MS),
    totalCents: request.expectedTotalCents,
    cancellationCutoffHours,
    roomName,
    timeZone,
  };
  const { code, qrToken } = generateTicketCredentials();
  const insertedRows = await insertBookingRow(
    transaction,
    booking.id,
    code,
    qrToken,
    userId,
    state.roomId,
    request.slotId,
    startsAt,
    addMilliseconds(startsAt, state.durationMin * MINUTE_MS),
    request.players,
    booking.totalCents,
    state.currency,
    cancellationCutoffHours,
    booking.holdUntil,
    currentTime,
  ).catch((cause: unknown) => rethrowSlotConflict(cause, request.slotId));
  const isCodeTaken = insertedRows.length === 0;
  return isCodeTaken ? insertBooking(transaction, userId, request, state, currentTime) : booking;
}
