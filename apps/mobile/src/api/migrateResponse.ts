import type * as z from 'zod';

type JsonObject = Record<PropertyKey, unknown>;

function fillMissingField(parent: JsonObject, [key, ...childPath]: PropertyKey[]): void {
  if (key === undefined) return;
  parent[key] ??= null;
  if (parent[key] !== null) fillMissingField(parent[key] as JsonObject, childPath);
}

/**
 * Sets to null each field that schema gained after response was stored, so that an app update
 * keeps the offline tickets. Returns false if response still does not match schema.
 */
export function migrateResponse(response: unknown, schema: z.ZodType): boolean {
  const { error } = schema.safeParse(response);
  if (!error) return true;
  for (const { path } of error.issues) fillMissingField(response as JsonObject, path);
  return schema.safeParse(response).success;
}
