import type { CountryCode } from '@escape-room/contract';
import type { Database } from '../../database/connection';
import { defineBatchedQuery } from '../../database/batchedQuery';
import { createNotFoundError } from '../../http/ApiError';
import { buildSlotOpenSql } from '../catalog/slotAvailability';
import { buildBookingOverdueSql, buildOverdueSlotHoldsSql } from './expireHolds';

/** Everything about a slot and an account that decides a booking request. */
export interface CheckoutState {
  roomId: string;
  roomName: string;
  durationMin: number;
  minPlayers: number;
  maxPlayers: number;
  pricePerPlayerCents: number;
  currency: string;
  country: CountryCode;
  timeZone: string;
  cancellationCutoffHours: number;
  startsAt: Date;
  isSlotOpen: boolean;
  balanceCents: number;
  isAccountDeleted: boolean;
  pendingBookingCount: number;
  unpaidGroupCount: number;
  /** The account's own active hold on the slot. */
  heldBookingId: string | null;
  /** The overdue bookings that are the account's, or that overlap the slot. */
  overdueBookingIds: string[];
}

const selectCheckoutState = defineBatchedQuery<
  [slotId: string, userId: string, currentTime: Date],
  CheckoutState
>(
  'select_checkout_state',
  ['uuid', 'uuid', 'timestamptz'],
  `SELECT rooms.id AS room_id, rooms.name AS room_name, rooms.duration_min, rooms.min_players,
     rooms.max_players, rooms.price_per_player_cents, rooms.currency, venues.country,
     venues.time_zone, venues.cancellation_cutoff_hours, slots.starts_at,
     ${buildSlotOpenSql('$3::timestamptz')} AS is_slot_open,
     users.balance_cents, users.deletion_requested_at IS NOT NULL AS is_account_deleted,
     holds.pending_booking_count, holds.unpaid_group_count, holds.held_booking_id,
     holds.overdue_booking_ids || ${buildOverdueSlotHoldsSql('$3')} AS overdue_booking_ids
   FROM slots
   JOIN rooms ON rooms.id = slots.room_id
   JOIN venues ON venues.id = rooms.venue_id
   JOIN users ON users.id = $2
   CROSS JOIN (
     SELECT count(*) FILTER (WHERE hold_until > $3) AS pending_booking_count,
       count(*) FILTER (WHERE hold_until > $3 AND (
         SELECT every(shares.paid_at IS NULL)
         FROM booking_groups JOIN shares ON shares.group_id = booking_groups.id
         WHERE booking_groups.booking_id = bookings.id
       )) AS unpaid_group_count,
       (array_agg(id) FILTER (WHERE hold_until > $3 AND slot_id = $1))[1] AS held_booking_id,
       array_agg(id) FILTER (WHERE ${buildBookingOverdueSql('$3')}) AS overdue_booking_ids
     FROM bookings WHERE user_id = $2 AND status = 'pending_payment'
   ) AS holds
   WHERE slots.id = $1`,
);

export async function getCheckoutState(
  database: Database,
  slotId: string,
  userId: string,
  currentTime: Date,
): Promise<CheckoutState> {
  const [state] = await selectCheckoutState(database, slotId, userId, currentTime);
  if (!state) throw createNotFoundError('slotId', slotId);
  return state;
}

/** Returns the existing bookings that the request expires or resumes. */
export function listAffectedBookingIds({
  overdueBookingIds,
  heldBookingId,
}: CheckoutState): string[] {
  return overdueBookingIds.concat(heldBookingId ?? []);
}
