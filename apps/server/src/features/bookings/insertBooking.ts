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
import { buildPaymentAttempt, INSERT_PAYMENT_SQL, type PaymentAttempt } from './payments/checkout';
import {
  BOOKING_COLUMNS_SQL,
  ROOM_AND_VENUE_JOINS_SQL,
  type BookingRow,
  type ReadParameters,
} from './queries';
import { rethrowSlotConflict } from './slotConflict';
import { generateTicketCredentials } from './ticketCredentials';

export interface StartedBooking {
  booking: LockedBooking;
  attempt: PaymentAttempt | null;
  /** Set if the booking is new and has not changed since its insertion. */
  row?: BookingRow;
}

// One statement, because round trips are most of the cost of POST /bookings.
const insertBookingRows = definePreparedQuery<
  [
    ...ReadParameters,
    id: string,
    code: string,
    qrToken: string,
    roomId: string,
    slotId: string,
    startsAt: Date,
    endsAt: Date,
    players: number,
    totalCents: number,
    currency: string,
    cancellationCutoffHours: number,
    holdUntil: Date,
    paymentId: string | null,
    chargeCents: number,
  ],
  BookingRow
>(
  'insert_booking',
  `WITH booking AS (
     INSERT INTO bookings (user_id, created_at, id, code, qr_token, room_id, slot_id, starts_at,
       ends_at, players, total_cents, currency, cancellation_cutoff_hours, hold_until, status)
     VALUES ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, 'pending_payment')
     ON CONFLICT (code) DO NOTHING RETURNING *
   ), payment AS (
     ${INSERT_PAYMENT_SQL}
     SELECT $16::uuid, user_id, id, NULL, $17, $3, $3 FROM booking WHERE $16::uuid IS NOT NULL
   )
   SELECT ${BOOKING_COLUMNS_SQL} FROM booking AS bookings ${ROOM_AND_VENUE_JOINS_SQL}`,
);

/**
 * Holds the slot for a request that checkBookingRequest has accepted, and starts the booker's
 * payment if chargeCents is positive.
 */
export async function insertBooking(
  transaction: Transaction,
  [publicUrl, userId, currentTime]: ReadParameters<string>,
  request: BookingRequest,
  state: CheckoutState,
  chargeCents: number,
): Promise<StartedBooking> {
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
  const attempt = chargeCents > 0 ? buildPaymentAttempt(booking, null, chargeCents) : null;
  const paymentId = attempt?.payment.id ?? null;

  let row: BookingRow | undefined;
  // No row is inserted if the code is taken.
  while (!row) {
    const { code, qrToken } = generateTicketCredentials();
    [row] = await insertBookingRows(
      transaction,
      publicUrl,
      userId,
      currentTime,
      booking.id,
      code,
      qrToken,
      state.roomId,
      request.slotId,
      startsAt,
      addMilliseconds(startsAt, state.durationMin * MINUTE_MS),
      request.players,
      booking.totalCents,
      state.currency,
      cancellationCutoffHours,
      booking.holdUntil,
      paymentId,
      chargeCents,
    ).catch((cause: unknown) => rethrowSlotConflict(cause, request.slotId));
  }
  // The statement's snapshot does not include the payment that it inserts.
  return { booking, attempt, row: { ...row, latestPaymentId: paymentId } };
}
