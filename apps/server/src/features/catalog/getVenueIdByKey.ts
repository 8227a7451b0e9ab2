import type { Database } from '../../database/connection';
import { CommandError } from '../../runCommand';
import { normalizeCatalogKey } from './normalizeCatalogKey';

/** Resolves the argument of a back office command. */
export async function getVenueIdByKey(database: Database, venueKey: string): Promise<string> {
  const venue = await database
    .selectFrom('venues')
    .select('id')
    .where('venueKey', '=', normalizeCatalogKey(venueKey))
    .executeTakeFirstOrThrow(() => new CommandError(`No venue has the venue_key "${venueKey}".`));
  return venue.id;
}
