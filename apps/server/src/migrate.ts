import { pino } from 'pino';
import { readStorageEnvironment } from './config/storageEnvironment';
import { createDatabaseIfMissing, getDatabaseName } from './database/administration';
import { connectToDatabase } from './database/connection';
import { migrateDatabase } from './database/migrateDatabase';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const { DATABASE_URL } = readStorageEnvironment();
  console.error(`Database: ${getDatabaseName(DATABASE_URL)}`);
  await createDatabaseIfMissing(DATABASE_URL);
  const connection = connectToDatabase(DATABASE_URL, pino(process.stderr));
  const migrationNames = await migrateDatabase(connection);
  await connection.pool.end();
  console.log(
    migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'No pending migrations',
  );
});
