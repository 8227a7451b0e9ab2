import { SECOND_MS } from '@escape-room/contract';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import './driverDefaults';
import { findStatementName } from './preparedQuery';
import type { DB } from './schema';

export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

export interface DatabaseConnection {
  database: Database;
  /** `pool.end()` closes the connection. */
  pool: pg.Pool;
}

/** Each of the three worker pools holds one connection for LISTEN. */
export const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 30 * SECOND_MS;
const KEEP_ALIVE_DELAY_MS = 10 * SECOND_MS;
const LOCK_TIMEOUT_MS = 20 * SECOND_MS;

export const DATABASE_PLUGINS = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

/** Kysely passes no statement name to pg; this pool adds the one from definePreparedQuery. */
function createStatementNamingPool(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      return {
        release: client.release.bind(client),
        query: ((text: string, values?: unknown[]) =>
          client.query({
            name: findStatementName(text),
            text,
            values,
          })) as unknown as PostgresPoolClient['query'],
      };
    },
  };
}

export function connectToDatabase(databaseUrl: string, logger: Logger): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    // Compilation takes longer than any of our statements whose estimated cost triggers it.
    options: '-c jit=off',
    // Without probes, a query whose database host disappears waits forever.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // An error event without a listener terminates the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const database = new Kysely<DB>({
    dialect: new PostgresDialect({ pool: createStatementNamingPool(pool) }),
    plugins: DATABASE_PLUGINS,
  });
  return { database, pool };
}
