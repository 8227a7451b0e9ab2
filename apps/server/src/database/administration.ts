import pg from 'pg';
import { CommandError } from '../runCommand';
import './driverDefaults';
import { hasSqlState } from './sqlState';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl });
  try {
    await client.connect().catch((cause: NodeJS.ErrnoException) => {
      throw new CommandError(
        `Cannot connect to database "${client.database}" at ${client.host}:${client.port} as "${client.user}": ${cause.message || cause.code}\n` +
          'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE in the environment, in .env.development (development and tests) or in .env (production).',
        { cause },
      );
    });
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Throws a CommandError that states the cause if databaseUrl does not accept a connection. */
export function verifyConnection(databaseUrl: string): Promise<void> {
  return executeStatement(databaseUrl, 'SELECT 1');
}

/** Executes statement in the `postgres` database of the server that databaseUrl names. */
export function executeMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  return executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    return await verifyConnection(databaseUrl);
  } catch (error) {
    if (!(error instanceof CommandError && hasSqlState(error.cause, 'unknownDatabase')))
      throw error;
  }
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await executeMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`,
  ).catch((cause: Error) => {
    // A concurrent process created it.
    if (hasSqlState(cause, 'duplicateDatabase', 'uniqueViolation')) return;
    throw new CommandError(
      `Cannot create database ${identifier}: ${cause.message}\nGrant CREATEDB to the role, or set DATABASE_URL to an existing database.`,
      { cause },
    );
  });
}
