import { createHash } from 'node:crypto';
import { idSchema } from '@escape-room/contract';
import type { FastifyRequest } from 'fastify';
import type { Database, Transaction } from '../database/connection';
import { definePreparedQuery } from '../database/preparedQuery';
import type { Dependencies } from '../dependencies';
import { ApiError } from './ApiError';
import { parseInput } from './parseInput';

export interface IdempotentRequest {
  userId: string;
  key: string;
  requestHash: string;
}

const insertKey = definePreparedQuery<
  [userId: string, key: string, requestHash: string, currentTime: Date],
  { key: string }
>(
  'insert_idempotency_key',
  `INSERT INTO idempotency_keys (user_id, key, request_hash, created_at) VALUES ($1, $2, $3, $4)
   ON CONFLICT DO NOTHING RETURNING key`,
);

const updateResponse = definePreparedQuery<
  [userId: string, key: string, responseJson: string],
  never
>(
  'update_idempotent_response',
  'UPDATE idempotency_keys SET response = $3 WHERE user_id = $1 AND key = $2',
);

export function parseIdempotentRequest(
  request: FastifyRequest,
  userId: string,
  input: unknown,
): IdempotentRequest {
  return {
    userId,
    key: parseInput(idSchema, request.headers['idempotency-key'], 'Idempotency-Key'),
    requestHash: createHash('sha256')
      .update(JSON.stringify([request.routeOptions.url, input]))
      .digest('base64'),
  };
}

const selectStoredResponse = definePreparedQuery<
  [userId: string, key: string],
  { requestHash: string; response: unknown }
>(
  'select_idempotent_response',
  'SELECT request_hash, response FROM idempotency_keys WHERE user_id = $1 AND key = $2',
);

export async function hasStoredResponse(
  database: Database,
  { userId, key }: IdempotentRequest,
): Promise<boolean> {
  return (await selectStoredResponse(database, userId, key)).length > 0;
}

async function getStoredResponse(
  database: Database,
  { userId, key, requestHash }: IdempotentRequest,
): Promise<unknown> {
  const [row] = await selectStoredResponse(database, userId, key);
  if (row?.requestHash !== requestHash) {
    throw new ApiError(
      'idempotency_key_reused',
      `Idempotency-Key ${key} was used for a different request`,
    );
  }
  return row.response;
}

/**
 * Commits operation together with its key and JSON result, so a crash leaves both or neither. A
 * repeated key, concurrent or later, returns the stored result. A thrown error stores nothing.
 */
export function runIdempotentTransaction<Result>(
  { database, clock }: Dependencies<'database' | 'clock'>,
  request: IdempotentRequest,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const { userId, key, requestHash } = request;
  return database.transaction().execute(async (transaction) => {
    const insertedRows = await insertKey(
      transaction,
      userId,
      key,
      requestHash,
      clock.getCurrentTime(),
    );
    if (insertedRows.length === 0) return (await getStoredResponse(transaction, request)) as Result;
    const result = await operation(transaction);
    await updateResponse(transaction, userId, key, JSON.stringify(result));
    return result;
  });
}
