import type { Pool, PoolClient, QueryConfig } from 'pg';
import { isConnectionError } from '../database/isConnectionError';

/** SQLSTATE cannot_connect_now, after which graphile-worker repeats a statement with backoff. */
const RETRYABLE_ERROR_CODE = '57P03';

function rethrowAsRetryable(cause: unknown): never {
  if (!isConnectionError(cause)) throw cause;
  throw Object.assign(new Error('database connection failed', { cause }), {
    code: RETRYABLE_ERROR_CODE,
  });
}

async function acquireClient(pool: Pool): Promise<Pick<PoolClient, 'query' | 'release'>> {
  const client = await pool.connect().catch(rethrowAsRetryable);
  return {
    release: client.release.bind(client),
    query: ((query: QueryConfig | string, values?: unknown[]) =>
      client.query(query, values).catch(rethrowAsRetryable)) as PoolClient['query'],
  };
}

/**
 * Returns a view of pool on which graphile-worker retries after every connection error. Otherwise
 * one during a job's completion is an unhandled rejection, and one during the first poll is cached,
 * which fails every later poll.
 */
export function createQueuePool(pool: Pool): Pool {
  return Object.assign(Object.create(pool) as Pool, {
    // LISTEN and cron use the callback form, and reconnect by themselves.
    connect: (callback?: Parameters<Pool['connect']>[0]) =>
      callback ? pool.connect(callback) : acquireClient(pool),
  });
}
