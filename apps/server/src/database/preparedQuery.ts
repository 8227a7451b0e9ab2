import { CompiledQuery, type Kysely } from 'kysely';
import type { DB } from './schema';

const statementNamesByText = new Map<string, string>();

export function findStatementName(text: string): string | undefined {
  return statementNamesByText.get(text);
}

/** Defines a statement that each connection parses once. Result columns become camelCase. */
export function definePreparedQuery<ParameterList extends unknown[], Row>(
  name: string,
  text: string,
): (database: Kysely<DB>, ...parameters: ParameterList) => Promise<Row[]> {
  statementNamesByText.set(text, name);
  return async (database, ...parameters) =>
    (await database.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows;
}
