import type { Database } from '../../database/connection';
import { CommandError } from '../../runCommand';
import { normalizeCatalogKey } from '../catalog/normalizeCatalogKey';
import { findUserByEmail } from '../users/queries';

async function resolvePermission(
  database: Database,
  email: string,
  venueKey: string,
): Promise<{ userId: string; venueId: string }> {
  const user = await findUserByEmail(database, email);
  if (!user) throw new CommandError(`No account has the email "${email}".`);
  const venue = await database
    .selectFrom('venues')
    .select('id')
    .where('venueKey', '=', normalizeCatalogKey(venueKey))
    .executeTakeFirstOrThrow(() => new CommandError(`No venue has the venue_key "${venueKey}".`));
  return { userId: user.id, venueId: venue.id };
}

/** Returns false if the account already had the permission. */
export async function grantGameMaster(
  database: Database,
  email: string,
  venueKey: string,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('gameMasterVenues')
    .values(await resolvePermission(database, email, venueKey))
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

/** Returns false if the account did not have the permission. */
export async function revokeGameMaster(
  database: Database,
  email: string,
  venueKey: string,
): Promise<boolean> {
  const permission = await resolvePermission(database, email, venueKey);
  const { numDeletedRows } = await database
    .deleteFrom('gameMasterVenues')
    .where((builder) => builder.and(permission))
    .executeTakeFirst();
  return numDeletedRows === 1n;
}
