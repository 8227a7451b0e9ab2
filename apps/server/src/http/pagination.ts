import type { Page } from '@escape-room/contract';
import type * as z from 'zod';
import { createFieldError } from './ApiError';

/** schema must accept only values that PostgreSQL can compare with the sort columns. */
export function decodeCursor<Schema extends z.ZodType>(
  cursor: string | undefined,
  schema: Schema,
): z.output<Schema> | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'must be a nextCursor value returned by this route');
  }
}

/** rows is the result of a keyset query with `LIMIT limit + 1`. */
export function createPage<Row, Item>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
  convertRow: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(convertRow),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}
