import { afterAll, describe, expect, it } from 'vitest';
import { defineBatchedQuery } from '../../src/database/batchedQuery';
import { createTestDatabase } from '../support/testDatabase';

const { database, close } = await createTestDatabase();
afterAll(close);

const selectPoints = defineBatchedQuery(
  'select_test_points',
  ['text', 'integer'],
  `SELECT points * $2 AS product, pg_backend_pid() || ' ' || statement_timestamp() AS statement_id
   FROM rate_limits WHERE key = $1`,
);

describe('defineBatchedQuery', () => {
  it('returns its own row to each concurrent call, with fewer statements than calls', async () => {
    await database
      .insertInto('rateLimits')
      .values([
        { key: 'a', points: 2 },
        { key: '"{b},\\', points: 3 },
      ])
      .execute();
    const indexes = Array.from({ length: 60 }, (_, index) => index);
    const rows = await Promise.all(
      indexes.map((index) => selectPoints(database, ['a', '"{b},\\', 'missing'][index % 3], index)),
    );
    expect(rows.map(([row]) => row?.product)).toEqual(
      indexes.map((index) => [2 * index, 3 * index, undefined][index % 3]),
    );
    expect(new Set(rows.flat().map((row) => row.statementId)).size).toBe(4);
  });

  it('reads the latest committed row, and in a transaction its uncommitted one', async () => {
    await database.transaction().execute(async (transaction) => {
      await transaction.insertInto('rateLimits').values({ key: 'c', points: 5 }).execute();
      expect((await selectPoints(transaction, 'c', 1))[0].product).toBe(5);
      expect(await selectPoints(database, 'c', 1)).toEqual([]);
    });
    expect((await selectPoints(database, 'c', 1))[0].product).toBe(5);
  });
});
