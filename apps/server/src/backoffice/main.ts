import { Command } from 'commander';
import { pino } from 'pino';
import { createDiskFileStorage } from '../adapters/diskFileStorage';
import { systemClock } from '../adapters/systemClock';
import { readStorageEnvironment } from '../config/storageEnvironment';
import { getDatabaseName, verifyConnection } from '../database/administration';
import { connectToDatabase } from '../database/connection';
import { listPendingMigrations } from '../database/migrateDatabase';
import { CommandError, runCommand } from '../runCommand';
import { COMMAND_REGISTRATIONS } from './commands';
import type { RunWithContext } from './context';

const runWithContext: RunWithContext = async (action) => {
  const { DATABASE_URL, STORAGE_DIRECTORY } = readStorageEnvironment();
  console.error(`Database: ${getDatabaseName(DATABASE_URL)}`);
  await verifyConnection(DATABASE_URL);
  const { database, pool } = connectToDatabase(DATABASE_URL, pino(process.stderr));
  try {
    const migrationNames = await listPendingMigrations(database);
    if (migrationNames.length > 0) {
      throw new CommandError(
        `Pending migrations: ${migrationNames.join(', ')}. Run "npm run migrate".`,
      );
    }
    await action({
      database,
      clock: systemClock,
      fileStorage: createDiskFileStorage(STORAGE_DIRECTORY),
    });
  } finally {
    await pool.end();
  }
};

const program = new Command('npm run backoffice --')
  .description('Operator commands')
  .showHelpAfterError();
for (const registerCommand of COMMAND_REGISTRATIONS) registerCommand(program, runWithContext);
await runCommand(() => program.parseAsync());
