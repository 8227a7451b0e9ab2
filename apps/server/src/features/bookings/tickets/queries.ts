import type { Selectable } from 'kysely';
import type { Database } from '../../../database/connection';
import type { Bookings } from '../../../database/schema';
import { createNotFoundError } from '../../../http/ApiError';

export interface Ticket extends Selectable<Bookings> {
  roomName: string;
  venueName: string;
  venueEmail: string | null;
  venuePhone: string | null;
  address: string;
  timeZone: string;
}

export function getTicket(database: Database, bookingId: string): Promise<Ticket> {
  return database
    .selectFrom('bookings')
    .innerJoin('rooms', 'rooms.id', 'bookings.roomId')
    .innerJoin('venues', 'venues.id', 'rooms.venueId')
    .selectAll('bookings')
    .select([
      'rooms.name as roomName',
      'venues.name as venueName',
      'venues.email as venueEmail',
      'venues.phone as venuePhone',
      'venues.address',
      'venues.timeZone',
    ])
    .where('bookings.id', '=', bookingId)
    .executeTakeFirstOrThrow(() => createNotFoundError('booking', bookingId));
}
