import type * as z from 'zod';
import type { CacheStorage } from '../device/DeviceServices';

/** Resolves to null if the key is absent or unreadable, or if its JSON does not match schema. */
export async function readStoredValue<Value>(
  storage: Pick<CacheStorage, 'getItem'>,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await storage.getItem(key)) ?? 'null'));
  } catch {
    return null;
  }
}
