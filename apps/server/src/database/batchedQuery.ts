import DataLoader from 'dataloader';
import type { Database } from './connection';
import { definePreparedQuery } from './preparedQuery';

/** A statement runs on one core, so larger bursts are divided among the pool's connections. */
const DEFAULT_MAX_BATCH_SIZE = 16;

export type BatchedQuery<ParameterList extends unknown[], Row> = (
  database: Database,
  ...parameters: ParameterList
) => Promise<Row[]>;

/** Passes the inputs of one event loop iteration to executeBatch, which returns an output for each. */
export function batchCalls<Input, Output>(
  executeBatch: (database: Database, inputs: readonly Input[]) => Promise<Output[]>,
  maxBatchSize = DEFAULT_MAX_BATCH_SIZE,
): (database: Database, input: Input) => Promise<Output> {
  const loaders = new WeakMap<Database, DataLoader<Input, Output>>();
  return (database, input) => {
    let loader = loaders.get(database);
    if (!loader) {
      const options = { cache: false, maxBatchSize, batchScheduleFn: setImmediate };
      loader = new DataLoader<Input, Output>((inputs) => executeBatch(database, inputs), options);
      loaders.set(database, loader);
    }
    return loader.load(input);
  };
}

/** Evaluates selectSql once per index of the parameter arrays; a nested loop keeps its row order. */
function buildBatchSql(parameterTypes: string[], selectSql: string): string {
  // A subquery hides an array's length from the planner, which then keeps the generic plan.
  const arraysSql = parameterTypes.map((sqlType, index) => `(SELECT $${index + 1}::${sqlType}[])`);
  const columnNames = parameterTypes.map((_sqlType, index) => `parameter_${index + 1}`);
  return `SELECT call_number, result.*
    FROM unnest(${arraysSql.join()}) WITH ORDINALITY AS calls (${columnNames.join()}, call_number),
      LATERAL (${selectSql.replace(/\$(?=\d)/g, 'calls.parameter_')} OFFSET 0) AS result`;
}

/**
 * Defines a prepared, lock-free SELECT. Outside a transaction, the calls of one event loop
 * iteration share one statement, so parameters must be validated: one error rejects every call.
 * Nothing is cached, and the statement starts after the last of its calls, so no result is stale.
 */
export function defineBatchedQuery<ParameterList extends unknown[], Row>(
  name: string,
  parameterTypes: string[] & { length: ParameterList['length'] },
  selectSql: string,
  maxBatchSize?: number,
): BatchedQuery<ParameterList, Row> {
  const selectRows = definePreparedQuery<ParameterList, Row>(name, selectSql);
  const selectBatch = definePreparedQuery<unknown[][], Row & { callNumber: number }>(
    `${name}_batch`,
    buildBatchSql(parameterTypes, selectSql),
  );
  const selectInBatch = batchCalls<ParameterList, Row[]>(async (database, calls) => {
    const parameterArrays = parameterTypes.map((_sqlType, index) =>
      calls.map((call) => call[index]),
    );
    const rows = await selectBatch(database, ...parameterArrays);
    return calls.map((_call, index) => rows.filter(({ callNumber }) => callNumber === index + 1));
  }, maxBatchSize);
  return (database, ...parameters) =>
    database.isTransaction
      ? selectRows(database, ...parameters)
      : selectInBatch(database, parameters);
}
