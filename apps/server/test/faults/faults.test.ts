import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '@escape-room/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createPendingBooking } from '../support/bookings';
import { createApiClient } from '../support/apiClient';
import { startCluster } from './cluster';
import { resetSocket, sendHttpError, sendSmtpError, withholdReply } from './faultProxy';
import { addJob, expectRecovery, RECOVERY_TIMEOUT_MS, waitUntilPasses } from './recovery';
import { APPLICATION_NAME } from './serverProcess';
import { createScenarios, endHold, runWorkload } from './workload';

const SEED = Number(process.env.FAULT_TEST_SEED ?? 1);
const KILL_COUNT = Number(process.env.FAULT_TEST_KILL_COUNT ?? 4);
/** Every workload sends more requests than this. */
const MAX_REQUEST_COUNT_BEFORE_FAULT = 10;
/** A workload that sends fewer is followed by the kill, while its jobs run. */
const MAX_REQUEST_COUNT_BEFORE_KILL = 30;
const MAX_KILL_DELAY_MS = 30;
const TERMINATION_INTERVAL_MS = 40;
const TERMINATION_COUNT = 25;

let cluster;
let sampleCount = 0;

const getNextSeed = () => SEED * 100_000 + sampleCount++;

function getRandomInteger(min, max) {
  return fc.sample(fc.integer({ min, max }), {
    seed: getNextSeed(),
    numRuns: 1,
    unbiased: true,
  })[0];
}

function waitForRequests(requestCount) {
  return new Promise((resolve) =>
    cluster.events.on('request', () => --requestCount === 0 && resolve()),
  );
}

async function expectSearchStatus(expectedStatus) {
  for (const { url } of cluster.serverProcesses) {
    expect((await createApiClient(url).get('/rooms?city=Córdoba')).status).toBe(expectedStatus);
  }
}

/** Starts a workload, and calls injectFault a seeded number of requests into it. */
async function runWorkloadWithFault(injectFault) {
  const scenarios = await createScenarios(cluster, getNextSeed());
  const startPromise = waitForRequests(getRandomInteger(1, MAX_REQUEST_COUNT_BEFORE_FAULT));
  await Promise.all([runWorkload(cluster, scenarios), startPromise.then(injectFault)]);
  return scenarios;
}

beforeAll(async () => {
  cluster = await startCluster(2);
});
afterAll(() => cluster.close());

describe(`two processes with FAULT_TEST_SEED ${SEED}`, { timeout: 2 * RECOVERY_TIMEOUT_MS }, () => {
  it(
    `recover from ${KILL_COUNT} SIGKILLs`,
    { timeout: 2 * RECOVERY_TIMEOUT_MS + KILL_COUNT * MINUTE_MS },
    async () => {
      const { serverProcesses } = cluster;
      for (let killCount = 0; killCount < KILL_COUNT; killCount += serverProcesses.length) {
        const scenarios = await createScenarios(cluster, getNextSeed());
        const workloadPromise = runWorkload(cluster, scenarios);
        const restartPromises = serverProcesses
          .slice(0, KILL_COUNT - killCount)
          .map(async (serverProcess) => {
            const requestCount = getRandomInteger(1, MAX_REQUEST_COUNT_BEFORE_KILL);
            const delayMs = getRandomInteger(0, MAX_KILL_DELAY_MS);
            await Promise.race([waitForRequests(requestCount), workloadPromise]);
            await setTimeout(delayMs);
            await serverProcess.kill();
            await serverProcess.start();
          });
        await Promise.all([workloadPromise, ...restartPromises]);
        await expectRecovery(cluster, scenarios);
      }
    },
  );

  it('recover from the termination of their database connections', async () => {
    const terminatedQueries = [];
    const scenarios = await runWorkloadWithFault(async () => {
      for (let index = 0; index < TERMINATION_COUNT; index++) {
        const { rows } = await cluster.pool.query(
          `SELECT query, pg_terminate_backend(pid) FROM pg_stat_activity
           WHERE datname = current_database() AND application_name = $1`,
          [APPLICATION_NAME],
        );
        terminatedQueries.push(...rows.map(({ query }) => query));
        await setTimeout(getRandomInteger(1, 4) * TERMINATION_INTERVAL_MS);
      }
    });

    expect(terminatedQueries).toContainEqual(expect.stringMatching(/^LISTEN/));
    await expectRecovery(cluster, scenarios);
  });

  it('return 503 while the database is unreachable, and recover', async () => {
    const { database: proxy } = cluster.proxies;
    const scenarios = await runWorkloadWithFault(async () => {
      proxy.setFault(resetSocket);
      await expectSearchStatus(503);
      await waitUntilPasses(() => expect(proxy.getFaultCount()).toBeGreaterThan(30));
      proxy.setFault(null);
    });

    await expectRecovery(cluster, scenarios);
    for (const { logs } of cluster.serverProcesses) logs.length = 0;
  });

  it.each([
    ['hangs', withholdReply],
    ['fails', sendHttpError],
  ])('search and expire holds while the payment provider %s, and recover', async (_, fault) => {
    const { booking } = await createPendingBooking({
      ...cluster,
      url: cluster.serverProcesses[0].url,
    });
    const scenarios = await runWorkloadWithFault(async () => {
      cluster.proxies.payments.setFault(fault);
      await endHold(cluster, booking.id);
      await addJob(cluster, 'expire_holds');
      await waitUntilPasses(async () => {
        const query = cluster.database.selectFrom('bookings').where('id', '=', booking.id);
        expect(await query.select('status').execute()).toEqual([{ status: 'expired' }]);
      });
      await expectSearchStatus(200);
      cluster.proxies.payments.setFault(null);
    });

    await expectRecovery(cluster, scenarios);
  });

  it.each([
    ['smtp', 'hangs', withholdReply],
    ['smtp', 'fails', sendSmtpError],
    ['push', 'hangs', withholdReply],
    ['push', 'fails', sendHttpError],
  ])('search and book while the %s service %s, and recover', async (serviceName, _, fault) => {
    const proxy = cluster.proxies[serviceName];
    const scenarios = await createScenarios(cluster, getNextSeed());
    proxy.setFault(fault);

    await runWorkload(cluster, scenarios);
    await waitUntilPasses(() => expect(proxy.getFaultCount()).toBeGreaterThan(0));
    await expectSearchStatus(200);

    proxy.setFault(null);
    await expectRecovery(cluster, scenarios);
  });

  it('deliver every PDF while the storage directory cannot be written', async () => {
    const { storageDirectory } = cluster;
    const scenarios = await createScenarios(cluster, getNextSeed());
    // Root ignores permissions, but cannot create a file under a regular file either.
    await mkdir(storageDirectory, { recursive: true });
    await rename(storageDirectory, `${storageDirectory}.moved`);
    await writeFile(storageDirectory, '');

    await runWorkload(cluster, scenarios);

    await expectRecovery(cluster, scenarios);
    expect(cluster.serverProcesses.flatMap(({ logs }) => logs)).toContainEqual(
      expect.objectContaining({ msg: 'ticket PDF storage failed' }),
    );
    await rm(storageDirectory);
  });

  // Waits for the first full minute after the database faults, which cleared the logs.
  it('still schedule periodic jobs after those faults', async () => {
    for (const { logs } of cluster.serverProcesses) {
      await waitUntilPasses(() =>
        expect(logs.some(({ msg }) => msg === 'periodic jobs scheduled')).toBe(true),
      );
    }
  });

  it('exit with a failure code if their workers stop', async () => {
    const { serverProcesses, pool } = cluster;

    await waitUntilPasses(async () => {
      // graphile-worker stops when it is told of an incompatible change to its schema.
      await pool.query(`NOTIFY "worker:migrate", '{"breaking": true}'`);
      expect(serverProcesses.map(({ crashes }) => crashes[0]?.exitCode)).toEqual([1, 1]);
    });
  });
});
