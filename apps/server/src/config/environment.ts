import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import * as z from 'zod';
import { CommandError } from '../runCommand';

export type Environment = Record<string, string | undefined>;

const REMOTE_HTTP_URL_PATTERN = /^http:(?!\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i;

export const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });
export const portSchema = z.coerce.number<string>().int().min(1).max(65535);
export const smtpUrlSchema = z.url({ protocol: /^smtps?$/ });
export const baseUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/+$/, ''));
/** The URL of a service that receives credentials or supplies keys. */
export const serviceUrlSchema = baseUrlSchema.refine(
  (url) => !REMOTE_HTTP_URL_PATTERN.test(url),
  'must use https unless its host is a loopback address',
);

/** Process variables take precedence over those in fileName. An empty value counts as unset. */
export function readEnvironment(fileName: string): Environment {
  const fileEnvironment = existsSync(fileName)
    ? (parseEnv(readFileSync(fileName, 'utf8')) as Environment)
    : {};
  return Object.fromEntries(
    [...Object.entries(fileEnvironment), ...Object.entries(process.env)].filter(
      ([, value]) => value,
    ),
  );
}

/** Throws one CommandError that lists every missing or invalid variable. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment | Record<string, Environment | null>,
): z.output<Schema> {
  const result = schema.safeParse(environment, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    (issue) => `  ${String(issue.path.at(-1))}: ${issue.message}`,
  );
  throw new CommandError(['Invalid environment variables:', ...lines].join('\n'));
}
