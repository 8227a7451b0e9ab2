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

const insertResponse = definePreparedQuery<
  [userId: string, key: string, requestHash: string, responseJson: string, currentTime: Date],
  never
>(
  'insert_idempotent_response',
  `INSERT INTO idempotency_keys (user_id, key, request_hash, response, created_at)
   VALUES ($1, $2, $3, $4, $5)`,
);

const selectStoredResponse = definePreparedQuery<
  [userId: string, key: string],
  { requestHash: string; response: unknown }
>(
  'select_idempotent_response',
  'SELECT request_hash, response FROM idempotency_keys WHERE user_id = $1 AND key = $2',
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

export async function hasStoredResponse(
  database: Database,
  { userId, key }: IdempotentRequest,
): Promise<boolean> {
  return (await selectStoredResponse(database, userId, key)).length > 0;
}

/**
 * Commits operation together with its key and JSON result, so a crash leaves both or neither. With
 * a repeated key, concurrent or later, either operation or the key's insert fails; that attempt is
 * rolled back and the stored result is returned. operation has no effect outside the transaction.
 */
export async function runIdempotentTransaction<Result>(
  { database, clock }: Dependencies<'database' | 'clock'>,
  { userId, key, requestHash }: IdempotentRequest,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await database.transaction().execute(async (transaction) => {
      const result = await operation(transaction);
      const responseJson = JSON.stringify(result);
      await insertResponse(
        transaction,
        userId,
        key,
        requestHash,
        responseJson,
        clock.getCurrentTime(),
      );
      return result;
    });
  } catch (error) {
    const [row] = await selectStoredResponse(database, userId, key);
    if (!row) throw error;
    if (row.requestHash === requestHash) return row.response as Result;
    throw new ApiError(
      'idempotency_key_reused',
      `Idempotency-Key ${key} was used for a different request`,
    );
  }
}
