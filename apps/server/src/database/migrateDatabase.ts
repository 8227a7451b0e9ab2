import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { resolvePackagePath } from '../packagePath';
import type { Database, DatabaseConnection } from './connection';

const MIGRATION_DIRECTORY = resolvePackagePath('migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    migrations[path.basename(fileName, '.sql')] = {
      async up(transaction) {
        await sql
          .raw(await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8'))
          .execute(transaction);
      },
    };
  }
  return migrations;
}

function createMigrator(database: Database): Migrator {
  return new Migrator({ db: database, provider: { getMigrations } });
}

export async function listPendingMigrations(database: Database): Promise<string[]> {
  const migrations = await createMigrator(database).getMigrations();
  return migrations.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
}

/** Returns the names of the migrations that it applied. Safe to run in concurrent processes. */
export async function migrateDatabase({ database, pool }: DatabaseConnection): Promise<string[]> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query(`SET lock_timeout = 0; SELECT pg_advisory_lock(hashtext('migrations'))`);
    await runMigrations({ pgPool: pool });
    const { error, results = [] } = await createMigrator(database).migrateToLatest();
    if (error) throw new Error('database migration failed', { cause: error });
    return results.map((result) => result.migrationName);
  } finally {
    // Destroying the connection releases the advisory lock.
    lockClient.release(true);
  }
}
