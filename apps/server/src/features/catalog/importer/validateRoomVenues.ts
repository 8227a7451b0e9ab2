import { sql } from 'kysely';
import type { Transaction } from '../../../database/connection';
import type { ImportLog } from './ImportLog';
import type { CatalogFiles } from './readCatalogFiles';
import type { Catalog } from './records';

/**
 * A booking belongs to the venue of its room. If two venues chose the same room_key, the second
 * would receive the first one's players and the amounts payable for them.
 */
export async function validateRoomVenues(
  transaction: Transaction,
  { rooms }: CatalogFiles,
  storedCatalog: Catalog,
  log: ImportLog,
): Promise<void> {
  const movedRooms = rooms.rows.flatMap(({ values: { roomKey = '', venueKey }, getLocation }) => {
    const storedVenueKey = storedCatalog.rooms.get(roomKey)?.venueKey;
    return storedVenueKey && venueKey && venueKey !== storedVenueKey
      ? [{ roomKey, venueKey, storedVenueKey, location: getLocation('roomKey') }]
      : [];
  });
  const { rows } = await sql<{ roomKey: string }>`SELECT room_key FROM rooms
    WHERE room_key = ANY(${movedRooms.map(({ roomKey }) => roomKey)})
      AND EXISTS (SELECT FROM bookings WHERE room_id = rooms.id)`.execute(transaction);
  const bookedRoomKeys = new Set(rows.map(({ roomKey }) => roomKey));
  for (const { roomKey, venueKey, storedVenueKey, location } of movedRooms) {
    if (bookedRoomKeys.has(roomKey)) {
      log.reportError(
        location,
        `is a room of venue ${storedVenueKey} that has bookings; use another room_key for venue ${venueKey}`,
      );
    } else {
      log.reportWarning(location, `moves from venue ${storedVenueKey} to venue ${venueKey}`);
    }
  }
}
