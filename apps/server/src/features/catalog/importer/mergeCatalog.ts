import { normalizeKeyword } from './cell';
import { ROOM_DEFAULTS, VENUE_DEFAULTS } from './columns';
import type { CatalogFiles } from './readCatalogFiles';
import type { Catalog, RoomRecord, Schedule, VenueRecord } from './records';

/** Ranks "Córdoba" above "Cordoba", and both above "CÓRDOBA" and "cordoba". */
function scoreSpelling(city: string): number {
  const hasMixedCase = city !== city.toLowerCase() && city !== city.toUpperCase();
  const hasAccent = city !== city.normalize('NFD');
  return 2 * Number(hasMixedCase) + Number(hasAccent);
}

/** Gives the venues of a city its best spelling; the first in spellings wins a tie. */
function unifyCityNames(venues: Catalog['venues'], spellings: string[]): void {
  const namesByKeyword = new Map<string, string>();
  for (const city of spellings.toSorted((a, b) => scoreSpelling(b) - scoreSpelling(a))) {
    const keyword = normalizeKeyword(city);
    if (!namesByKeyword.has(keyword)) namesByKeyword.set(keyword, city);
  }
  for (const [venueKey, venue] of venues) {
    const city = namesByKeyword.get(normalizeKeyword(venue.city));
    if (city) venues.set(venueKey, { ...venue, city });
  }
}

/**
 * Returns storedCatalog with files applied. An absent optional column keeps the stored value. A
 * record lacks a field only if its cell was reported as an error, which prevents the write.
 */
export function mergeCatalog(
  storedCatalog: Catalog,
  files: CatalogFiles,
  photoHashesByPath: Map<string, string>,
): Catalog {
  const venues = new Map(storedCatalog.venues);
  for (const { values } of files.venues.rows) {
    if (!values.venueKey) continue;
    const storedVenue = storedCatalog.venues.get(values.venueKey);
    venues.set(values.venueKey, { ...VENUE_DEFAULTS, ...storedVenue, ...values } as VenueRecord);
  }
  const importedVenueKeys = new Set(files.venues.rows.map(({ values }) => values.venueKey));
  const storedVenues = [...storedCatalog.venues.values()];
  unifyCityNames(
    venues,
    [
      ...storedVenues.filter(({ venueKey }) => !importedVenueKeys.has(venueKey)),
      ...files.venues.rows.map(({ values }) => values),
      ...storedVenues,
    ].flatMap(({ city }) => city ?? []),
  );

  const rooms = new Map(storedCatalog.rooms);
  for (const row of files.rooms.rows) {
    const { photoPaths, ...values } = row.values;
    if (!values.roomKey) continue;
    const room = {
      ...ROOM_DEFAULTS,
      ...storedCatalog.rooms.get(values.roomKey),
      ...values,
    } as RoomRecord;
    if (photoPaths) {
      room.photoHashes = [
        ...new Set(photoPaths.flatMap((photoPath) => photoHashesByPath.get(photoPath) ?? [])),
      ];
    }
    rooms.set(values.roomKey, room);
  }

  const schedules = new Map<string, Schedule>();
  for (const row of files.schedules.rows) {
    const { roomKey, day, startTimes = [] } = row.values;
    if (!roomKey) continue;
    const schedule = schedules.get(roomKey) ?? (new Map() as Schedule);
    if (day) schedule.set(day, startTimes.toSorted());
    schedules.set(roomKey, schedule);
  }
  return { venues, rooms, schedules: new Map([...storedCatalog.schedules, ...schedules]) };
}
