import DataLoader from 'dataloader';
import type { Database } from './connection';
import { definePreparedQuery } from './preparedQuery';

/** Larger bursts are divided among the pool's connections. */
const MAX_BATCH_SIZE = 16;

/** Evaluates selectSql once for each index of the parameter arrays. */
function buildBatchSql(parameterTypes: string[], selectSql: string): string {
  // A subquery hides an array's length from the planner, which then keeps the generic plan.
  const arraysSql = parameterTypes.map((sqlType, index) => `(SELECT $${index + 1}::${sqlType}[])`);
  const columnNames = parameterTypes.map((_sqlType, index) => `parameter_${index + 1}`);
  return `SELECT call_number, result.*
    FROM unnest(${arraysSql.join()}) WITH ORDINALITY AS calls (${columnNames.join()}, call_number),
      LATERAL (${selectSql.replace(/\$(?=\d)/g, 'calls.parameter_')} LIMIT 1) AS result`;
}

/**
 * Defines a lock-free SELECT of at most one row. Outside a transaction, the calls of one event loop
 * iteration share one statement, so parameters must be validated: one error rejects every call.
 * Nothing is cached, and the statement starts after the last of its calls, so no result is stale.
 */
export function defineBatchedQuery<ParameterList extends unknown[], Row>(
  name: string,
  parameterTypes: string[] & { length: ParameterList['length'] },
  selectSql: string,
): (database: Database, ...parameters: ParameterList) => Promise<Row | undefined> {
  const selectRows = definePreparedQuery<ParameterList, Row>(name, selectSql);
  const selectBatch = definePreparedQuery<unknown[][], Row & { callNumber: number }>(
    `${name}_batch`,
    buildBatchSql(parameterTypes, selectSql),
  );
  const loaders = new WeakMap<Database, DataLoader<ParameterList, Row | undefined>>();

  function createLoader(database: Database): DataLoader<ParameterList, Row | undefined> {
    const loader = new DataLoader<ParameterList, Row | undefined>(
      async (calls) => {
        const parameterArrays = parameterTypes.map((_sqlType, index) =>
          calls.map((call) => call[index]),
        );
        const rows = await selectBatch(database, ...parameterArrays);
        return calls.map((_call, index) => rows.find(({ callNumber }) => callNumber === index + 1));
      },
      { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate },
    );
    loaders.set(database, loader);
    return loader;
  }

  return async (database, ...parameters) =>
    database.isTransaction
      ? (await selectRows(database, ...parameters))[0]
      : (loaders.get(database) ?? createLoader(database)).load(parameters);
}
