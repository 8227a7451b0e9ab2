import * as z from 'zod';
import { databaseUrlSchema, parseEnvironment, readEnvironment } from './environment';

export const DEVELOPMENT_ENVIRONMENT_FILE = '.env.development';

export const storageEnvironmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default('postgres://localhost:5432/escape_room_dev'),
  STORAGE_DIRECTORY: z.string().default('.data/storage'),
});

/** Reads .env, or the development settings if it leaves DATABASE_URL unset. */
export function readStorageEnvironment(): z.output<typeof storageEnvironmentSchema> {
  const environment = readEnvironment('.env');
  return parseEnvironment(
    storageEnvironmentSchema,
    environment.DATABASE_URL ? environment : readEnvironment(DEVELOPMENT_ENVIRONMENT_FILE),
  );
}
