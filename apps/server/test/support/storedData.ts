import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Returns the sorted rows, as JSON text, of every table of every schema, by qualified name. */
export async function readAllTables({ pool }) {
  const { rows: tables } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const statements = tables.map(
    ({ name }) =>
      `SELECT '${name}' AS name, ARRAY(SELECT to_jsonb(t)::text FROM ${name} t ORDER BY 1) AS rows`,
  );
  const result = await pool.query(statements.join(' UNION ALL '));
  return Object.fromEntries(result.rows.map(({ name, rows }) => [name, rows]));
}

/** Returns the absolute path of every file in the storage directory. */
export async function listStoredFiles({ storageDirectory }) {
  const entries = await readdir(storageDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}
