import type { BookingStatus } from '@escape-room/contract';
import type { Updateable } from 'kysely';
import type { Transaction } from '../../database/connection';
import type { Bookings, GroupStatus } from '../../database/schema';

type TargetStatus = Exclude<BookingStatus, 'pending_payment'>;

interface Transition {
  sourceStatuses: BookingStatus[];
  /** The status that the booking's group takes, if it is still open. */
  groupStatus?: GroupStatus;
}

const TRANSITIONS: Record<TargetStatus, Transition> = {
  confirmed: { sourceStatuses: ['pending_payment'], groupStatus: 'funded' },
  expired: { sourceStatuses: ['pending_payment'], groupStatus: 'failed' },
  checked_in: { sourceStatuses: ['confirmed'] },
  completed: { sourceStatuses: ['checked_in'] },
  cancelled: {
    sourceStatuses: ['pending_payment', 'confirmed', 'checked_in', 'completed'],
    groupStatus: 'failed',
  },
};

export function isBookingClosed(status: BookingStatus): boolean {
  return status === 'cancelled' || status === 'expired';
}

export function canTransitionBooking(status: BookingStatus, targetStatus: TargetStatus): boolean {
  return TRANSITIONS[targetStatus].sourceStatuses.includes(status);
}

/**
 * The only writer of a booking's or a group's status. The caller locks the booking and checks its
 * status first, so a transition that is not in the table is a programming error.
 */
export async function transitionBooking(
  transaction: Transaction,
  bookingId: string,
  targetStatus: TargetStatus,
  columnValues: Omit<Updateable<Bookings>, 'status'> = {},
): Promise<void> {
  const { sourceStatuses, groupStatus } = TRANSITIONS[targetStatus];
  await transaction
    .updateTable('bookings')
    .set({ ...columnValues, status: targetStatus })
    .where('id', '=', bookingId)
    .where('status', 'in', sourceStatuses)
    .returning('id')
    .executeTakeFirstOrThrow(
      () =>
        new Error(
          `booking ${bookingId} must be ${sourceStatuses.join(' or ')} to become ${targetStatus}`,
        ),
    );
  if (!groupStatus) return;
  await transaction
    .updateTable('bookingGroups')
    .set({ status: groupStatus })
    .where('bookingId', '=', bookingId)
    .where('status', '=', 'open')
    .execute();
}
