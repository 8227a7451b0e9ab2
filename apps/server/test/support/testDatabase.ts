import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { readDevelopmentEnvironment } from '../../dev/environment';
import { prepareDatabase } from '../../dev/prepareDatabase';
import {
  executeMaintenanceStatement,
  replaceDatabaseName,
} from '../../src/database/administration';
import { connectToDatabase } from '../../src/database/connection';

const { DATABASE_URL: DEVELOPMENT_DATABASE_URL } = readDevelopmentEnvironment();
const silentLogger = pino({ level: 'silent' });

const createDatabaseName = () => `escape_room_test_${randomBytes(6).toString('hex')}`;
const executeStatement = (statement) =>
  executeMaintenanceStatement(DEVELOPMENT_DATABASE_URL, statement);
const dropDatabase = (databaseName) =>
  executeStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`);

/** Migrates the template that createTestDatabase clones, and returns its teardown function. */
export async function createTemplateDatabase() {
  const databaseName = createDatabaseName();
  const { pool } = await prepareDatabase(
    replaceDatabaseName(DEVELOPMENT_DATABASE_URL, databaseName),
    silentLogger,
  );
  await pool.end();
  process.env.TEST_TEMPLATE_DATABASE = databaseName;
  return () => dropDatabase(databaseName);
}

/** Creates an empty, migrated database and its storage directory. */
export async function createTestDatabase() {
  const databaseName = createDatabaseName();
  await executeStatement(
    `CREATE DATABASE ${databaseName} TEMPLATE ${process.env.TEST_TEMPLATE_DATABASE}`,
  );
  // A zone far from every venue's exposes any query that depends on the session time zone.
  await executeStatement(`ALTER DATABASE ${databaseName} SET timezone = 'Asia/Tokyo'`);
  const databaseUrl = replaceDatabaseName(DEVELOPMENT_DATABASE_URL, databaseName);
  const { database, pool } = connectToDatabase(databaseUrl, silentLogger);
  const storageDirectory = await mkdtemp(path.join(os.tmpdir(), 'escape-room-storage-'));
  return {
    database,
    pool,
    databaseUrl,
    storageDirectory,
    async close() {
      await pool.end();
      await dropDatabase(databaseName);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}
