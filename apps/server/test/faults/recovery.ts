import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@escape-room/contract';
import { expect, vi } from 'vitest';
import {
  expectIntegrity,
  fetchBooking,
  getBalanceCents,
  listInboxItems,
} from '../support/bookings';

/** Waits for the queue's locks, backoff and cron instead of advancing them in SQL. */
const IS_REAL_TIME = Boolean(process.env.FAULT_TEST_REAL_TIME);

export const RECOVERY_TIMEOUT_MS = (IS_REAL_TIME ? 5 : 1.5) * MINUTE_MS;

export function waitUntilPasses(runAssertion) {
  return vi.waitFor(runAssertion, { timeout: RECOVERY_TIMEOUT_MS, interval: 100 });
}

export function addJob({ pool }, jobName, payload = {}) {
  return pool.query('SELECT FROM graphile_worker.add_job($1, $2)', [jobName, payload]);
}

/** Makes each lock of 3 seconds stale, and ends each backoff. The servers do the unlocking. */
function advanceQueueTime({ pool }) {
  return pool.query(`
    UPDATE graphile_worker._private_jobs SET locked_at = now() - interval '1 hour'
    WHERE id IN (SELECT id FROM graphile_worker._private_jobs
      WHERE locked_at < now() - interval '3 seconds' FOR UPDATE SKIP LOCKED);
    UPDATE graphile_worker._private_jobs SET run_at = now()
    WHERE id IN (SELECT id FROM graphile_worker._private_jobs
      WHERE run_at > now() FOR UPDATE SKIP LOCKED);
    SELECT graphile_worker.add_job('unlock_stale_jobs')
    FROM graphile_worker.jobs WHERE locked_at <= now() - interval '1 hour' LIMIT 1;
    NOTIFY "jobs:insert", '{"count": 100}'`);
}

function waitForEmptyQueue(cluster) {
  return waitUntilPasses(async () => {
    if (!IS_REAL_TIME) await advanceQueueTime(cluster);
    const { rows } = await cluster.pool.query(
      `SELECT task_identifier, attempts, locked_at FROM graphile_worker.jobs
       WHERE attempts < max_attempts`,
    );
    expect(rows).toEqual([]);
  });
}

async function waitForRecordedCharges(cluster, scenarios) {
  const charges = scenarios.flatMap(({ payers }) => payers).flatMap((payer) => payer.charges);
  const chargeIds = charges.map(({ providerChargeId }) => providerChargeId);
  await waitUntilPasses(async () => {
    if (!IS_REAL_TIME) await addJob(cluster, 'reconcile_payments');
    await waitForEmptyQueue(cluster);
    const { rowCount } = await cluster.pool.query(
      'SELECT FROM provider_charges WHERE provider_charge_id = ANY($1)',
      [chargeIds],
    );
    expect(rowCount).toBe(chargeIds.length);
  });
}

async function expectTicket({ smtpServer, fcm }, { bookingId, outcome }, payer) {
  const pdfMails = smtpServer
    .listMailsTo(payer.email)
    .filter(({ attachments }) => attachments[0]?.content.includes('%%EOF'));
  const subjects = new Set(pdfMails.map(({ subject }) => subject.split(':')[0]));
  expect(subjects.size).toBe(outcome === 'reschedule' ? 2 : 1);

  const url = new URL((await payer.api.get(`/bookings/${bookingId}/pdf-url`)).body.url);
  const { body } = await payer.api.get(url.pathname + url.search);
  expect(body.toString('latin1')).toMatch(/^%PDF-[^]*%%EOF\s*$/);

  const pushKinds = fcm.requests
    .filter((request) => request.body.includes(payer.id))
    .map((request) => JSON.parse(request.body).message.data.kind);
  expect(pushKinds.includes('confirmation')).toBe(payer.contactChannel === 'push');
}

async function expectOutcome(cluster, scenario) {
  const { outcome, expectedStatus, payers, slot, bookingId } = scenario;
  const isConfirmed = expectedStatus === 'confirmed';
  const wasConfirmed = isConfirmed || outcome === 'cancelPaid';
  expect(await fetchBooking(payers[0], { id: bookingId })).toMatchObject({
    status: expectedStatus,
    slotId: slot.id,
  });
  expect(cluster.smtpServer.listMailsTo(slot.room.venue.email).length > 0).toBe(wasConfirmed);

  for (const payer of payers) {
    const { initialBalanceCents, chargeCount, payment } = payer;
    const duplicateCents = (chargeCount - 1) * payment.amountCents;
    const refundCents = isConfirmed ? 0 : initialBalanceCents + payment.amountCents;
    expect(await getBalanceCents(cluster, payer)).toBe(duplicateCents + refundCents);

    const payments = await cluster.database
      .selectFrom('payments')
      .select('status')
      .where('userId', '=', payer.id)
      .execute();
    expect(payments).toEqual([{ status: 'approved' }]);

    const inboxItems = await listInboxItems(cluster, payer);
    const confirmations = inboxItems.filter(({ kind }) => kind === 'confirmation');
    expect(confirmations).toHaveLength(wasConfirmed ? 1 : 0);
    if (isConfirmed) await expectTicket(cluster, scenario, payer);
  }
}

/** Enqueues a job without effect for each worker pool until every process has completed one. */
async function expectRunningWorkers(cluster) {
  const payload = { notificationId: randomUUID(), installationId: randomUUID(), retryCount: 0 };
  const startIndexes = cluster.serverProcesses.map(({ logs }) => logs.length);
  const isMissing = (jobName) =>
    cluster.serverProcesses.some(
      ({ logs }, index) => !logs.slice(startIndexes[index]).some((log) => log.jobName === jobName),
    );
  await waitUntilPasses(async () => {
    const jobNames = ['deliver_notification', 'mail_notification', 'push_notification'];
    const missingJobNames = jobNames.filter(isMissing);
    for (const jobName of missingJobNames) await addJob(cluster, jobName, payload);
    expect(missingJobNames).toEqual([]);
  });
}

/** Call it once the fault has ended and the workload has finished. */
export async function expectRecovery(cluster, scenarios) {
  const listCrashes = () => cluster.serverProcesses.flatMap(({ crashes }) => crashes);
  expect(listCrashes()).toEqual([]);
  await waitForRecordedCharges(cluster, scenarios);
  await waitForEmptyQueue(cluster);
  await expectIntegrity(cluster);
  for (const scenario of scenarios) await expectOutcome(cluster, scenario);
  await expectRunningWorkers(cluster);
  expect(listCrashes()).toEqual([]);
}
