import type { Database } from '../../../database/connection';
import { ROOM_FIELDS, VENUE_FIELDS, type Catalog, type Schedule } from './records';

export async function loadCatalog(database: Database): Promise<Catalog> {
  const venues = await database.selectFrom('venues').select(VENUE_FIELDS).execute();
  const rooms = await database
    .selectFrom('rooms')
    .innerJoin('venues', 'venues.id', 'rooms.venueId')
    .select(['venueKey', ...ROOM_FIELDS.map((field) => `rooms.${field}` as const)])
    .execute();
  const scheduleEntries = await database
    .selectFrom('scheduleEntries')
    .innerJoin('rooms', 'rooms.id', 'scheduleEntries.roomId')
    .select(['roomKey', 'isoWeekday', 'date', 'startTimes'])
    .execute();

  const schedules = new Map<string, Schedule>();
  for (const { roomKey, isoWeekday, date, startTimes } of scheduleEntries) {
    const schedule = schedules.get(roomKey) ?? (new Map() as Schedule);
    const times = startTimes.map((time) => time.slice(0, 'HH:MM'.length));
    schedules.set(roomKey, schedule.set(date ?? Number(isoWeekday), times));
  }
  return {
    venues: new Map(venues.map((venue) => [venue.venueKey, venue])),
    rooms: new Map(rooms.map((room) => [room.roomKey, room])),
    schedules,
  };
}
