import { sql } from 'kysely';
import type { Transaction } from '../../../database/connection';
import type { ImportLog } from './ImportLog';
import type { CatalogFiles } from './readCatalogFiles';
import type { Catalog } from './records';

/** PostgreSQL and Node have separate time zone databases, and both must know a venue's zone. */
export async function validateTimeZones(
  transaction: Transaction,
  { venues }: CatalogFiles,
  storedCatalog: Catalog,
  log: ImportLog,
): Promise<void> {
  // pg_timezone_names reads every zone file, so it is queried only for a new zone.
  const storedNames = new Set([...storedCatalog.venues.values()].map((venue) => venue.timeZone));
  if (venues.rows.every(({ values }) => !values.timeZone || storedNames.has(values.timeZone)))
    return;

  const { rows } = await sql<{
    name: string;
  }>`SELECT lower(name) AS name FROM pg_timezone_names`.execute(transaction);
  const timeZoneNames = new Set(rows.map(({ name }) => name));
  for (const { values, getLocation } of venues.rows) {
    if (values.timeZone && !timeZoneNames.has(values.timeZone.toLowerCase())) {
      log.reportError(getLocation('timeZone'), 'is not a time zone that PostgreSQL knows');
    }
  }
}
