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

export const DEFAULT_SMTP_URL = 'smtp://127.0.0.1:1025';

const developmentEnvironmentSchema = storageEnvironmentSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: baseUrlSchema.optional(),
  BROWSER_APP_URL: baseUrlSchema.default('http://localhost:5173'),
  SMTP_URL: smtpUrlSchema.default(DEFAULT_SMTP_URL),
  MAIL_CATCHER_PORT: portSchema.default(1080),
  // Shorter than the minimum length that production requires.
  SIGNING_SECRET: z.string().default('development-secret'),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('warn'),
});

export type DevelopmentEnvironment = z.output<typeof developmentEnvironmentSchema> & {
  PUBLIC_URL: string;
  mailCatcherUrl: string;
};

export function readDevelopmentEnvironment(): DevelopmentEnvironment {
  const environment = parseEnvironment(
    developmentEnvironmentSchema,
    readEnvironment(DEVELOPMENT_ENVIRONMENT_FILE),
  );
  return {
    ...environment,
    PUBLIC_URL: environment.PUBLIC_URL ?? `http://localhost:${environment.PORT}`,
    mailCatcherUrl: `http://localhost:${environment.MAIL_CATCHER_PORT}`,
  };
}
