import { UnknownRecipientError } from '../services/MailSender';

/** Each pool has its own workers, so a service that hangs delays only the jobs that call it. */
export const WORKER_POOL_NAMES = ['default', 'mail', 'push'] as const;

export interface JobPolicy {
  workerPoolName: (typeof WORKER_POOL_NAMES)[number];
  /** True for an error after which the job is logged and discarded instead of retried. */
  isPermanentError?: (error: unknown) => boolean;
}

export const DEFAULT_POLICY: JobPolicy = { workerPoolName: 'default' };

export const PUSH_POLICY: JobPolicy = { workerPoolName: 'push' };

/** For mail to a venue or to the operator, whose address can be corrected between attempts. */
export const STAFF_MAIL_POLICY: JobPolicy = { workerPoolName: 'mail' };

export const PLAYER_MAIL_POLICY: JobPolicy = {
  workerPoolName: 'mail',
  isPermanentError: (error) => error instanceof UnknownRecipientError,
};
