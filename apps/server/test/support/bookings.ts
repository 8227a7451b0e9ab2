import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { checkIntegrity } from '../../src/features/bookings/checkIntegrity';
import { postBalanceEntry } from '../../src/features/ledger/postBalanceEntry';
import { createTestSlot, createTestUser } from './factories';

// Each helper takes the result of startTestServer or of startServerProcess.

export function getSuccessBody({ status, body }) {
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

/** Posts a ledger entry, as `credit-balance` does, but leaves the inbox as it was. */
export async function creditTestBalance(server, user, amountCents) {
  const currentTime = await server.clock.getCurrentTime();
  const entry = {
    userId: user.id,
    amountCents,
    sourceType: 'adjustment',
    sourceId: randomUUID(),
    bookingId: null,
    reason: 'Test credit',
  };
  await server.database
    .transaction()
    .execute((transaction) => postBalanceEntry(transaction, entry, currentTime));
}

export async function createUserWithBalance(server, balanceCents, overrides = {}) {
  const user = await createTestUser(server, overrides);
  await creditTestBalance(server, user, balanceCents);
  return user;
}

export async function getBalanceCents(server, user) {
  const row = await server.database
    .selectFrom('users')
    .select('balanceCents')
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  return row.balanceCents;
}

/** Returns the user's inbox rows, oldest first. */
export function listInboxItems(server, user) {
  return server.database
    .selectFrom('notifications')
    .select(['kind', 'refType', 'refId', 'details'])
    .where('userId', '=', user.id)
    .orderBy('sequenceNumber')
    .execute();
}

/** Sends POST /bookings, for 4 players by default, from a random address. Returns the response. */
export function requestBooking(user, slot, { players = 4, ...overrides } = {}, headers = {}) {
  return user.api.post(
    '/bookings',
    {
      slotId: slot.id,
      players,
      applyBalance: false,
      expectedTotalCents: slot.room.pricePerPlayerCents * players,
      ...overrides,
    },
    { 'x-forwarded-for': `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`, ...headers },
  );
}

/**
 * Returns `{booking, payment, group, user, slot}`. user and slot are created unless they are
 * passed; other options, such as players, applyBalance and shareCount, go into the request.
 */
export async function createPendingBooking(
  server,
  { user = undefined, slot = undefined, ...overrides } = {},
) {
  user ??= await createTestUser(server);
  slot ??= await createTestSlot(server);
  return { ...getSuccessBody(await requestBooking(user, slot, overrides)), user, slot };
}

/** Charges the payment at the fake provider and, unless sendWebhook is false, tells the server. */
export async function approvePayment(server, paymentId, { sendWebhook = true } = {}) {
  if (!server.paymentProvider) {
    getSuccessBody(await server.api.post(`/dev/payments/${paymentId}/approve`, { sendWebhook }));
    return undefined;
  }
  const charge = server.paymentProvider.addCharge(paymentId);
  if (sendWebhook) await sendPaymentWebhook(server, paymentId);
  return charge;
}

export async function sendPaymentWebhook(server, paymentId) {
  getSuccessBody(await server.api.post('/webhooks/payments', { paymentId }));
}

export function requestSharePayment(user, group, applyBalance = false) {
  return user.api.post(`/invites/${group.inviteToken}/payments`, { applyBalance });
}

/** Pays one share in full as user, who is created unless passed. Returns `{user, payment}`. */
export async function payTestShare(server, group, { user = undefined, applyBalance = false } = {}) {
  user ??= await createTestUser(server, { name: 'Bruno Díaz' });
  const { payment } = getSuccessBody(await requestSharePayment(user, group, applyBalance));
  if (payment) await approvePayment(server, payment.id);
  return { user, payment };
}

/**
 * Takes the options of createPendingBooking and returns the same fields. With `members`, a list of
 * users, it is a group booking of which each has paid a share.
 */
export async function createConfirmedBooking(server, { members = [], ...options } = {}) {
  const shareCount = members.length > 0 ? members.length + 1 : undefined;
  const result = await createPendingBooking(server, { shareCount, ...options });
  if (result.payment) await approvePayment(server, result.payment.id);
  for (const user of members) await payTestShare(server, result.group, { user });
  const booking = await fetchBooking(result.user, result.booking);
  assert.equal(booking.status, 'confirmed');
  return { ...result, booking };
}

export function requestReschedule(user, booking, slot) {
  return user.api.post(`/bookings/${booking.id}/reschedule`, { slotId: slot.id });
}

export async function fetchBooking(user, { id }) {
  return getSuccessBody(await user.api.get(`/bookings/${id}`));
}

export async function fetchGroup(user, { id }) {
  return getSuccessBody(await user.api.get(`/groups/${id}`));
}

export async function expectIntegrity(server) {
  assert.deepEqual(await checkIntegrity(server.database), []);
}

export function expectApiError({ status, body }, expectedStatus, expectedCode) {
  assert.deepEqual([status, body.error?.code], [expectedStatus, expectedCode]);
}
