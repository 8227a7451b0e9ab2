import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Database } from './database/connection';
import type { Clock } from './services/Clock';
import type { FileStorage } from './services/FileStorage';
import type { GoogleIdentity } from './services/GoogleIdentity';
import type { MailSender } from './services/MailSender';
import type { PaymentProvider } from './services/PaymentProvider';
import type { PushSender } from './services/PushSender';

/** publicUrl and browserAppUrl have no trailing slash. */
export interface AppConfig {
  publicUrl: string;
  browserAppUrl: string;
  signingSecret: string;
  trustProxy: string | undefined;
  operatorEmail: string;
  termsUrl: string;
  privacyUrl: string;
}

export interface AppDependencies {
  config: AppConfig;
  logger: Logger;
  database: Database;
  /** The pool under `database`, for libraries that take one. */
  pool: Pool;
  clock: Clock;
  paymentProvider: PaymentProvider;
  googleIdentity: GoogleIdentity | null;
  pushSender: PushSender;
  mailSender: MailSender;
  fileStorage: FileStorage;
}

export type Dependencies<Name extends keyof AppDependencies> = Pick<AppDependencies, Name>;
