import { setTimeout } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runOnce,
  type CronItem,
  type Job,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import type { Logger } from 'pino';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { createQueuePool } from './createQueuePool';
import { JOB_TIMEOUT_MS, type JobHandler, type PeriodicJob } from './job';
import { DEFAULT_POLICY, WORKER_POOL_NAMES } from './jobPolicies';
import { listMaintenanceJobs, unlockStaleJobs } from './queueMaintenance';

const WORKER_COUNT_PER_POOL = 4;
const DRAIN_POLL_INTERVAL_MS = 20;

interface Workers {
  /** Resolves when a worker pool has ended, by stop() or by itself. */
  endPromise: Promise<void>;
  stop(): Promise<unknown>;
}

export interface JobRunner {
  periodicJobs: PeriodicJob[];
  startWorkers(): Promise<Workers>;
  /** Resolves when no queued job is due or running. */
  drainQueue(): Promise<void>;
  /** Runs every periodic job once, then drains the queue. */
  runAllJobs(): Promise<void>;
}

async function hasUnfinishedJob(database: Database, jobNames: string[]): Promise<boolean> {
  const { rows } = await sql`SELECT FROM graphile_worker.jobs
    WHERE task_identifier = ANY(${jobNames})
      AND (locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts))
    LIMIT 1`.execute(database);
  return rows.length > 0;
}

function createTaskList(jobHandlers: JobHandler[], logger: Logger): TaskList {
  return Object.fromEntries(
    jobHandlers.map(({ name, policy, runJob }) => [
      name,
      async (payload: unknown) => {
        try {
          await pTimeout(runJob(payload), { milliseconds: JOB_TIMEOUT_MS });
        } catch (cause) {
          // graphile-worker stores and logs the message, and that of cause can hold personal data.
          if (!policy.isPermanentError?.(cause)) throw new Error(`job ${name} failed`, { cause });
          logger.warn({ err: cause, jobName: name }, 'job discarded');
        }
      },
    ]),
  );
}

function createCronItem({ name, cronPattern, backfillPeriodMs = 0 }: PeriodicJob): CronItem {
  return {
    task: name,
    match: cronPattern,
    options: { backfillPeriod: backfillPeriodMs, priority: -1, jobKey: name },
  };
}

export function createJobRunner(
  { database, pool, logger }: Dependencies<'database' | 'pool' | 'logger'>,
  featureJobHandlers: JobHandler[],
  featurePeriodicJobs: PeriodicJob[],
): JobRunner {
  const periodicJobs = [...listMaintenanceJobs(database), ...featurePeriodicJobs];
  const jobHandlers = [
    ...featureJobHandlers,
    ...periodicJobs.map((job) => ({ ...job, policy: DEFAULT_POLICY })),
  ];
  const taskList = createTaskList(jobHandlers, logger);
  const options: RunnerOptions = {
    pgPool: createQueuePool(pool),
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
    periodicJobs,
    drainQueue,
    async startWorkers() {
      const runners = await Promise.all(
        WORKER_POOL_NAMES.map((poolName) =>
          run({
            ...options,
            concurrency: WORKER_COUNT_PER_POOL,
            taskList: createTaskList(
              jobHandlers.filter(({ policy }) => policy.workerPoolName === poolName),
              logger,
            ),
            parsedCronItems: parseCronItems(
              poolName === DEFAULT_POLICY.workerPoolName ? periodicJobs.map(createCronItem) : [],
            ),
          }),
        ),
      );
      return {
        endPromise: Promise.race(runners.map(({ promise }) => promise)),
        stop: () => Promise.allSettled(runners.map((runner) => runner.stop())),
      };
    },
    async runAllJobs() {
      for (const { runJob } of periodicJobs) await runJob();
      await drainQueue();
    },
  };
}
