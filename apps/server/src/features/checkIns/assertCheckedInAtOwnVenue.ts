import type { Database } from '../../database/connection';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { selectActiveUsers } from '../users/queries';

/** Throws unless the booking is at a venue of gameMasterId, and is checked_in or completed. */
export async function assertCheckedInAtOwnVenue(
  database: Database,
  gameMasterId: string,
  bookingId: string,
): Promise<void> {
  const permissions = await selectActiveUsers(database)
    .innerJoin('gameMasterVenues', 'gameMasterVenues.userId', 'users.id')
    .select('venueId')
    .where('users.id', '=', gameMasterId)
    .execute();
  const venueIds = permissions.map(({ venueId }) => venueId);
  if (venueIds.length === 0) {
    throw new ApiError('forbidden', `user ${gameMasterId} is not a Game Master`);
  }
  const { status } = await database
    .selectFrom('bookings')
    .innerJoin('rooms', 'rooms.id', 'bookings.roomId')
    .select('status')
    .where('bookings.id', '=', bookingId)
    .where('venueId', 'in', venueIds)
    .executeTakeFirstOrThrow(() => createNotFoundError('booking', bookingId));
  if (status !== 'checked_in' && status !== 'completed') {
    throw new ApiError(
      'booking_not_checked_in',
      `booking must be checked_in or completed; its status is ${status}`,
    );
  }
}
