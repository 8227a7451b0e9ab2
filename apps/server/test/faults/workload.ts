import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { DAY_MS } from '@escape-room/contract';
import fc from 'fast-check';
import {
  creditTestBalance,
  fetchBooking,
  getSuccessBody,
  requestBooking,
  requestReschedule,
} from '../support/bookings';
import { createOffsetSlot, createTestSlot, createTestUser } from '../support/factories';
import { createSignedWebhook } from '../support/fakeMercadoPago';
import { createRetryingClient } from './retryingClient';

const POLL_INTERVAL_MS = 100;

const EXPECTED_STATUS_BY_OUTCOME = {
  confirm: 'confirmed',
  reschedule: 'confirmed',
  cancelPaid: 'cancelled',
  cancelUnpaid: 'cancelled',
  expire: 'expired',
};

const payerArbitrary = fc.record({
  contactChannel: fc.constantFrom('push', 'email'),
  initialBalanceCents: fc.constantFrom(0, 1000),
  chargeCount: fc.constantFrom(1, 1, 1, 2),
  isWebhookLost: fc.boolean(),
});

async function createPayer(cluster, behavior) {
  const { contactChannel, initialBalanceCents } = behavior;
  const user = await createTestUser(cluster, { contactChannel });
  const api = createRetryingClient(cluster, user.token);
  if (initialBalanceCents > 0) await creditTestBalance(cluster, user, initialBalanceCents);
  await api.put(`/me/device-tokens/${randomUUID()}`, { platform: 'android', token: user.id });
  return { ...user, ...behavior, api, charges: [] };
}

/** Creates one scenario for each outcome. One that has several payers is a group. */
export function createScenarios(cluster, seed) {
  const outcomes = Object.keys(EXPECTED_STATUS_BY_OUTCOME);
  const behaviorLists = fc.sample(fc.array(payerArbitrary, { minLength: 1, maxLength: 3 }), {
    seed,
    numRuns: outcomes.length,
    unbiased: true,
  });
  // Every seed must cause a push.
  behaviorLists[outcomes.indexOf('reschedule')][0].contactChannel = 'push';
  return Promise.all(
    outcomes.map(async (outcome, index) => ({
      outcome,
      expectedStatus: EXPECTED_STATUS_BY_OUTCOME[outcome],
      slot: await createTestSlot(cluster),
      payers: await Promise.all(behaviorLists[index].map((item) => createPayer(cluster, item))),
    })),
  );
}

async function repeatRequestUntil(sendRequest, isFinalBody) {
  for (;;) {
    const body = getSuccessBody(await sendRequest());
    if (isFinalBody(body)) return body;
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** checkoutUrl is null while the provider is down. */
function openCheckout(sendRequest) {
  const headers = { 'idempotency-key': randomUUID() };
  return repeatRequestUntil(
    () => sendRequest(headers),
    ({ payment }) => payment.checkoutUrl,
  );
}

async function chargePayer(cluster, payer) {
  const { id, amountCents } = payer.payment;
  for (let index = 0; index < payer.chargeCount; index++) {
    const attempt = cluster.mercadoPago.addAttempt(id, amountCents / 100);
    payer.charges.push({ providerChargeId: String(attempt.id), amountCents });
    if (payer.isWebhookLost) continue;
    const { query, body, headers } = createSignedWebhook(attempt.id);
    const path = `/webhooks/payments?${new URLSearchParams(query)}`;
    getSuccessBody(await createRetryingClient(cluster).post(path, body, headers));
  }
}

async function payAndPoll(cluster, payer) {
  await chargePayer(cluster, payer);
  await repeatRequestUntil(
    () => payer.api.get(`/payments/${payer.payment.id}`),
    ({ status }) => status === 'approved',
  );
}

async function openCheckouts(scenario) {
  const [booker, ...members] = scenario.payers;
  const shareCount = members.length > 0 ? scenario.payers.length : undefined;
  const { booking, group, payment } = await openCheckout((headers) =>
    requestBooking(booker, scenario.slot, { shareCount, applyBalance: true }, headers),
  );
  scenario.bookingId = booking.id;
  booker.payment = payment;
  for (const member of members) {
    const path = `/invites/${group.inviteToken}/payments`;
    const body = await openCheckout((headers) =>
      member.api.post(path, { applyBalance: true }, headers),
    );
    member.payment = body.payment;
  }
  return booking;
}

export function endHold({ pool }, bookingId) {
  return pool.query('UPDATE bookings SET hold_until = $2 WHERE id = $1', [bookingId, new Date()]);
}

async function runScenario(cluster, scenario) {
  const { outcome, payers } = scenario;
  const [booker, ...members] = payers;
  const booking = await openCheckouts(scenario);
  await Promise.all(members.map((member) => payAndPoll(cluster, member)));
  if (outcome === 'reschedule' || outcome === 'cancelPaid') await payAndPoll(cluster, booker);

  if (outcome === 'reschedule') {
    scenario.slot = await createOffsetSlot(cluster, scenario.slot, DAY_MS);
    const response = await requestReschedule(booker, booking, scenario.slot);
    // An attempt whose response was lost can have committed.
    if (response.body.error?.code !== 'slot_unchanged') getSuccessBody(response);
  } else if (outcome === 'expire') {
    await endHold(cluster, booking.id);
    assert.equal((await fetchBooking(booker, booking)).status, 'expired');
  } else if (outcome !== 'confirm') {
    getSuccessBody(await booker.api.post(`/bookings/${booking.id}/cancel`));
  }
  // This payer does not poll, so only reconciliation finds a charge whose webhook is lost.
  if (booker.charges.length === 0) await chargePayer(cluster, booker);
}

/** Runs the scenarios concurrently, and records their booking, payments and charges in them. */
export function runWorkload(cluster, scenarios) {
  return Promise.all(scenarios.map((scenario) => runScenario(cluster, scenario)));
}
