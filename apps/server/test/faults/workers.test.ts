import { once } from 'node:events';
import { DAY_MS } from '@escape-room/contract';
import { pino } from 'pino';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, beforeAll, expect, it, onTestFinished } from 'vitest';
import * as z from 'zod';
import { createSmtpMailSender } from '../../src/adapters/smtpMailSender';
import { connectToDatabase } from '../../src/database/connection';
import { createJobRunner } from '../../src/jobs/createJobRunner';
import { createJobHandler, defineJob } from '../../src/jobs/job';
import {
  DEFAULT_POLICY,
  PLAYER_MAIL_POLICY,
  PUSH_POLICY,
  STAFF_MAIL_POLICY,
} from '../../src/jobs/jobPolicies';
import { createTestDatabase } from '../support/testDatabase';
import { resetSocket, startDatabaseProxy } from './faultProxy';
import { addJob, waitUntilPasses } from './recovery';

const logger = pino({ level: 'silent' });
const POLICY_BY_JOB_NAME = {
  default: DEFAULT_POLICY,
  player_mail: PLAYER_MAIL_POLICY,
  staff_mail: STAFF_MAIL_POLICY,
  push: PUSH_POLICY,
};

let testDatabase;
beforeAll(async () => {
  testDatabase = await createTestDatabase();
});
afterEach(() => testDatabase.pool.query('DELETE FROM graphile_worker._private_jobs'));
afterAll(() => testDatabase.close());

function createRunner(runJob, { connection = testDatabase, periodicJobs = [] } = {}) {
  const jobHandlers = Object.entries(POLICY_BY_JOB_NAME).map(([name, policy]) =>
    createJobHandler(defineJob(name, z.unknown(), policy), async () => runJob(name)),
  );
  return createJobRunner({ ...connection, logger }, jobHandlers, periodicJobs);
}

async function listQueuedJobNames() {
  const { rows } = await testDatabase.pool.query(
    'SELECT DISTINCT task_identifier AS name FROM graphile_worker.jobs ORDER BY name',
  );
  return rows.map(({ name }) => name);
}

it.each([
  ['player_mail', ['default', 'push']],
  ['push', ['default', 'player_mail']],
])('runs other jobs while 50 %s jobs hang', async (hangingJobName, otherJobNames) => {
  const controller = new AbortController();
  const abortPromise = once(controller.signal, 'abort');
  for (let index = 0; index < 50; index++) await addJob(testDatabase, hangingJobName);
  for (const jobName of otherJobNames) await addJob(testDatabase, jobName);

  const runner = createRunner((name) => name === hangingJobName && abortPromise);
  const workers = await runner.startWorkers();
  onTestFinished(() => Promise.all([workers.stop(), controller.abort()]));

  await waitUntilPasses(async () => expect(await listQueuedJobNames()).toEqual([hangingJobName]));
});

it.each([
  ['success', () => {}, 1],
  ['failure', () => Promise.reject(new Error('first attempt failed')), 2],
])(
  "records a job's %s once the database is reachable again",
  async (_, endJob, expectedRunCount) => {
    const proxy = await startDatabaseProxy(testDatabase.databaseUrl);
    const connection = connectToDatabase(proxy.url, logger);
    let runCount = 0;
    const runJob = () => {
      if (++runCount > 1) return undefined;
      proxy.setFault(resetSocket);
      return endJob();
    };
    const workers = await createRunner(runJob, { connection }).startWorkers();
    onTestFinished(async () => {
      await workers.stop();
      await connection.pool.end();
      await proxy.close();
    });

    await addJob(testDatabase, 'default');
    await waitUntilPasses(() => expect(proxy.getFaultCount()).toBeGreaterThan(3));
    proxy.setFault(null);

    await waitUntilPasses(async () => expect(await listQueuedJobNames()).toEqual([]));
    expect(runCount).toBe(expectedRunCount);
  },
);

it.each([
  [550, '5.1.1 No such user', ['staff_mail']],
  [550, '5.1.8 Bad sender address', ['player_mail', 'staff_mail']],
  [554, '5.7.1 Relay access denied', ['player_mail', 'staff_mail']],
  [450, '4.1.1 Try again later', ['player_mail', 'staff_mail']],
])('after RCPT TO gets %i %s, retries %j', async (responseCode, text, expectedJobNames) => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error(text), { responseCode })),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  const smtpUrl = `smtp://127.0.0.1:${listener.address().port}`;
  const mailSender = createSmtpMailSender(smtpUrl, 'no-reply@example.com');
  for (const jobName of ['player_mail', 'staff_mail']) await addJob(testDatabase, jobName);

  await createRunner(() => mailSender.sendMail({ to: 'ana@example.com' })).drainQueue();

  expect(await listQueuedJobNames()).toEqual(expectedJobNames);
});

it('runs a daily job whose time passed while no process was running', async () => {
  await testDatabase.pool.query(
    `INSERT INTO graphile_worker._private_known_crontabs (identifier, known_since)
     VALUES ('daily', now() - interval '2 days')`,
  );
  let runCount = 0;
  const cronPattern = `0 ${(new Date().getUTCHours() + 12) % 24} * * *`;
  const periodicJobs = [
    { name: 'daily', cronPattern, backfillPeriodMs: DAY_MS, runJob: async () => runCount++ },
  ];

  const workers = await createRunner(() => {}, { periodicJobs }).startWorkers();
  onTestFinished(() => workers.stop());

  await waitUntilPasses(() => expect(runCount).toBe(1));
});

it('deletes a job 30 days after its last attempt', async () => {
  for (const [jobName, age] of [
    ['push', '31 days'],
    ['staff_mail', '29 days'],
  ]) {
    await testDatabase.pool.query(
      'SELECT FROM graphile_worker.add_job($1, run_at => now() - $2::interval)',
      [jobName, age],
    );
  }
  await testDatabase.pool.query(
    'SELECT graphile_worker.permanently_fail_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
  );

  await createRunner(() => {}).runAllJobs();

  expect(await listQueuedJobNames()).toEqual(['staff_mail']);
});
