import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import * as z from 'zod';
import { CommandError } from '../runCommand';

type Environment = Record<string, string | undefined>;

export const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });
export const portSchema = z.coerce.number().int().min(1).max(65535);
export const smtpUrlSchema = z.url({ protocol: /^smtps?$/ });
export const baseUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/+$/, ''));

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
  environment: Environment,
): z.output<Schema> {
  const result = schema.safeParse(environment, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new CommandError(['Invalid environment variables:', ...lines].join('\n'));
}
