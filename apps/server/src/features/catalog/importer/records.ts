import type { Selectable } from 'kysely';
import type { Rooms, Venues } from '../../../database/schema';
import type { ScheduleDay } from './parseDay';

export const VENUE_FIELDS = [
  'venueKey',
  'name',
  'city',
  'country',
  'address',
  'lat',
  'lng',
  'timeZone',
  'email',
  'phone',
  'placeId',
  'cancellationCutoffHours',
  'minimumNoticeMinutes',
] as const;

export const ROOM_FIELDS = [
  'roomKey',
  'name',
  'type',
  'descriptionEs',
  'descriptionEn',
  'difficulty',
  'durationMin',
  'minPlayers',
  'maxPlayers',
  'pricePerPlayerCents',
  'currency',
  'photoHashes',
  'active',
] as const;

export type VenueRecord = Pick<Selectable<Venues>, (typeof VENUE_FIELDS)[number]>;
export type RoomRecord = Pick<Selectable<Rooms>, (typeof ROOM_FIELDS)[number]> & {
  venueKey: string;
};

/** The sorted HH:MM start times of each day. */
export type Schedule = Map<ScheduleDay, string[]>;

/** The part of the database that an import controls, indexed by venue_key and room_key. */
export interface Catalog {
  venues: Map<string, VenueRecord>;
  rooms: Map<string, RoomRecord>;
  schedules: Map<string, Schedule>;
}
