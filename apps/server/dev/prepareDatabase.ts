import type { Logger } from 'pino';
import { createDatabaseIfMissing, getDatabaseName } from '../src/database/administration';
import {
  connectToDatabase,
  type Database,
  type DatabaseConnection,
} from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { hasSqlState } from '../src/database/sqlState';
import { CommandError } from '../src/runCommand';

async function isProductionDatabase(database: Database): Promise<boolean> {
  try {
    return (await database.selectFrom('productionMarker').selectAll().execute()).length > 0;
  } catch (error) {
    if (hasSqlState(error, 'undefinedTable')) return false;
    throw error;
  }
}

/** Creates and migrates the development database. */
export async function prepareDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<DatabaseConnection> {
  await createDatabaseIfMissing(databaseUrl);
  const connection = connectToDatabase(databaseUrl, logger);
  if (await isProductionDatabase(connection.database)) {
    throw new CommandError(
      `The production server has started on database "${getDatabaseName(databaseUrl)}". Set DATABASE_URL to a development database.`,
    );
  }
  await migrateDatabase(connection);
  return connection;
}
