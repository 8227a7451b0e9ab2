import * as z from 'zod';
import {
  baseUrlSchema,
  parseEnvironment,
  portSchema,
  readEnvironment,
  smtpUrlSchema,
} from '../src/config/environment';
import {
  DEVELOPMENT_ENVIRONMENT_FILE,
  storageEnvironmentSchema,
} from '../src/config/storageEnvironment';

const developmentEnvironmentSchema = storageEnvironmentSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: baseUrlSchema.optional(),
  BROWSER_APP_URL: baseUrlSchema.default('http://localhost:5173'),
  SMTP_URL: smtpUrlSchema.default('smtp://127.0.0.1:1025'),
  // Shorter than the minimum length that production requires.
  SIGNING_SECRET: z.string().default('development-secret'),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('warn'),
});

export function readDevelopmentEnvironment(): z.output<typeof developmentEnvironmentSchema> {
  return parseEnvironment(
    developmentEnvironmentSchema,
    readEnvironment(DEVELOPMENT_ENVIRONMENT_FILE),
  );
}
