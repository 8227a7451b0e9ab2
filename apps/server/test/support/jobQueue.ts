/** Returns, for each queued job, the delay between its creation and its next run. */
export async function listJobDelaysMs(server) {
  const { rows } = await server.pool.query(
    'SELECT extract(epoch FROM run_at - created_at) * 1000 AS delay_ms FROM graphile_worker.jobs',
  );
  return rows.map((row) => Number(row.delay_ms));
}

/** Runs every queued job now, whatever its backoff. */
export async function runDelayedJobs(server) {
  await server.pool.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())',
  );
  await server.jobRunner.drainQueue();
}
