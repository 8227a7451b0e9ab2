import { DAY_MS, SECOND_MS } from '@escape-room/contract';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { CRON_EVERY_HOUR, CRON_EVERY_MINUTE, JOB_TIMEOUT_MS, type PeriodicJob } from './job';

const STALE_LOCK_AGE_MS = JOB_TIMEOUT_MS + 30 * SECOND_MS;
const FAILED_JOB_RETENTION_MS = 30 * DAY_MS;

/** graphile-worker would keep the jobs of a killed process locked for 4 hours. */
export async function unlockStaleJobs(database: Database): Promise<void> {
  await sql`SELECT graphile_worker.force_unlock_workers(ARRAY(
    SELECT DISTINCT locked_by FROM graphile_worker.jobs
    WHERE locked_at < now() - ${STALE_LOCK_AGE_MS} * interval '1 millisecond'))`.execute(database);
}

/** graphile-worker keeps a job that has no attempt left forever. */
async function deleteFailedJobs(database: Database): Promise<void> {
  await sql`SELECT FROM graphile_worker.complete_jobs(ARRAY(
    SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts
      AND run_at < now() - ${FAILED_JOB_RETENTION_MS} * interval '1 millisecond'))`.execute(
    database,
  );
}

export function listMaintenanceJobs(database: Database): PeriodicJob[] {
  return [
    {
      name: 'unlock_stale_jobs',
      cronPattern: CRON_EVERY_MINUTE,
      runJob: () => unlockStaleJobs(database),
    },
    {
      name: 'delete_failed_jobs',
      cronPattern: CRON_EVERY_HOUR,
      runJob: () => deleteFailedJobs(database),
    },
  ];
}
