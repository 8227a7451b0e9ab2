import { sql } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../database/connection';

/** A payload holds ids, never personal data or secrets: a failed job keeps its payload. */
export interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

/** A job runs at least once: it is retried with backoff if runJob rejects or the process dies. */
export interface JobHandler {
  name: string;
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

export const CRON_EVERY_MINUTE = '* * * * *';
export const CRON_EVERY_HOUR = '0 * * * *';

export function defineJob<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
): JobDefinition<Payload> {
  return { name, payloadSchema };
}

export function createJobHandler<Payload>(
  { name, payloadSchema }: JobDefinition<Payload>,
  handlePayload: (payload: Payload) => Promise<void>,
): JobHandler {
  return { name, runJob: (payload) => handlePayload(payloadSchema.parse(payload)) };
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
