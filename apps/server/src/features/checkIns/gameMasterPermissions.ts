import type { Database } from '../../database/connection';
import { getVenueIdByKey } from '../catalog/getVenueIdByKey';
import { getUserIdByEmail } from '../users/getUserIdByEmail';

async function resolvePermission(
  database: Database,
  email: string,
  venueKey: string,
): Promise<{ userId: string; venueId: string }> {
  return {
    userId: await getUserIdByEmail(database, email),
    venueId: await getVenueIdByKey(database, venueKey),
  };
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
