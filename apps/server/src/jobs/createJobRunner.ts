import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@escape-room/contract';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runOnce,
  type Job,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { CRON_EVERY_MINUTE, type JobHandler, type PeriodicJob } from './job';

const JOB_TIMEOUT_MS = 60 * SECOND_MS;
const STALE_LOCK_AGE_MS = JOB_TIMEOUT_MS + 30 * SECOND_MS;
const WORKER_CONCURRENCY = 8;
const DRAIN_POLL_INTERVAL_MS = 20;

export interface JobRunner {
  startWorkers(): Promise<Runner>;
  /** Resolves when no queued job is due or running. */
  drainQueue(): Promise<void>;
  /** Runs every periodic job once, then drains the queue. */
  runAllJobs(): Promise<void>;
}

/** graphile-worker would keep the jobs of a killed process locked for 4 hours. */
async function unlockStaleJobs(database: Database): Promise<void> {
  await sql`SELECT graphile_worker.force_unlock_workers(ARRAY(
    SELECT DISTINCT locked_by FROM graphile_worker.jobs
    WHERE locked_at < now() - ${STALE_LOCK_AGE_MS} * interval '1 millisecond'))`.execute(database);
}

async function hasUnfinishedJob(database: Database, jobNames: string[]): Promise<boolean> {
  const { rows } = await sql`SELECT FROM graphile_worker.jobs
    WHERE task_identifier = ANY(${jobNames})
      AND (locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts))
    LIMIT 1`.execute(database);
  return rows.length > 0;
}

export function createJobRunner(
  { database, pool, logger }: Dependencies<'database' | 'pool' | 'logger'>,
  jobHandlers: JobHandler[],
  featurePeriodicJobs: PeriodicJob[],
): JobRunner {
  const periodicJobs: PeriodicJob[] = [
    {
      name: 'unlock_stale_jobs',
      cronPattern: CRON_EVERY_MINUTE,
      runJob: () => unlockStaleJobs(database),
    },
    ...featurePeriodicJobs,
  ];
  const taskList = Object.fromEntries(
    [...jobHandlers, ...periodicJobs].map(({ name, runJob }) => [
      name,
      async (payload: unknown) => {
        try {
          await pTimeout(runJob(payload), { milliseconds: JOB_TIMEOUT_MS });
        } catch (cause) {
          // graphile-worker stores and logs the message, and that of cause can hold personal data.
          throw new Error(`job ${name} failed`, { cause });
        }
      },
    ]),
  );
  const options: RunnerOptions = {
    pgPool: pool,
    taskList,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message, metadata) => {
      const { error, job } = (metadata ?? {}) as { error?: unknown; job?: Job };
      logger[['error', 'warning'].includes(level) ? 'error' : 'debug'](
        { err: error, jobId: job?.id, jobName: job?.task_identifier, attemptCount: job?.attempts },
        error && job ? 'job failed' : message,
      );
    }),
  };

  async function drainQueue(): Promise<void> {
    for (let iteration = 0; await hasUnfinishedJob(database, Object.keys(taskList)); iteration++) {
      if (iteration > 0) {
        await setTimeout(DRAIN_POLL_INTERVAL_MS);
        await unlockStaleJobs(database);
      }
      await runOnce(options);
    }
  }

  return {
    drainQueue,
    startWorkers: () =>
      run({
        ...options,
        concurrency: WORKER_CONCURRENCY,
        parsedCronItems: parseCronItems(
          periodicJobs.map(({ name, cronPattern, backfillPeriodMs = 0 }) => ({
            task: name,
            match: cronPattern,
            options: { backfillPeriod: backfillPeriodMs, priority: -1, jobKey: name },
          })),
        ),
      }),
    async runAllJobs() {
      for (const { runJob } of periodicJobs) await runJob();
      await drainQueue();
    },
  };
}
