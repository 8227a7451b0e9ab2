import { access, constants, mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import { verifyConnection } from '../database/administration';
import { connectToDatabase, type DatabaseConnection } from '../database/connection';
import { migrateDatabase } from '../database/migrateDatabase';
import { CommandError } from '../runCommand';

/** Migrates the database and marks it, so that the dev entry point refuses it. */
export async function prepareProductionDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<DatabaseConnection> {
  await verifyConnection(databaseUrl);
  const connection = connectToDatabase(databaseUrl, logger);
  await migrateDatabase(connection);
  await connection.database
    .insertInto('productionMarker')
    .values({ isProduction: true })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return connection;
}

export async function prepareStorageDirectory(storageDirectory: string): Promise<void> {
  try {
    await mkdir(storageDirectory, { recursive: true, mode: 0o750 });
    await access(storageDirectory, constants.W_OK);
  } catch (cause) {
    throw new CommandError(
      `Cannot write to STORAGE_DIRECTORY "${storageDirectory}": ${(cause as Error).message}`,
      { cause },
    );
  }
}
