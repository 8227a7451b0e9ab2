import { SECOND_MS } from '@escape-room/contract';
import { sql } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../database/connection';
import { DEFAULT_POLICY, type JobPolicy } from './jobPolicies';

/** A payload holds ids, never personal data or secrets: a failed job keeps its payload. */
export interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  policy: JobPolicy;
}

/** A job runs at least once: it is retried with backoff if runJob rejects or the process dies. */
export interface JobHandler {
  name: string;
  policy: JobPolicy;
  runJob: (payload: unknown) => Promise<void>;
}

/** Idempotent: each run queries what is due at the current business time. */
export interface PeriodicJob {
  name: string;
  cronPattern: string;
  /** On startup, a run that was missed within this period is enqueued. */
  backfillPeriodMs?: number;
  runJob: () => Promise<void>;
}

/** A run that exceeds it fails but is not aborted, so it can overlap its retry. */
export const JOB_TIMEOUT_MS = 60 * SECOND_MS;

export const CRON_EVERY_MINUTE = '* * * * *';
export const CRON_EVERY_HOUR = '0 * * * *';

export function defineJob<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
  policy = DEFAULT_POLICY,
): JobDefinition<Payload> {
  return { name, payloadSchema, policy };
}

export function createJobHandler<Payload>(
  { name, payloadSchema, policy }: JobDefinition<Payload>,
  handlePayload: (payload: Payload) => Promise<void>,
): JobHandler {
  return { name, policy, runJob: (payload) => handlePayload(payloadSchema.parse(payload)) };
}

/** Pass the transaction that causes the job, so that both commit together. */
export async function enqueueJob<Payload>(
  database: Database,
  job: JobDefinition<Payload>,
  payload: Payload,
  delayMs = 0,
): Promise<void> {
  // The queue runs on the database's clock, not on business time.
  await sql`SELECT FROM graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json,
    run_at => now() + ${delayMs} * interval '1 millisecond')`.execute(database);
}
