import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOLD_DURATION_MS, MINUTE_MS } from '@escape-room/contract';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { exportBookings } from '../../src/features/bookings/exportBookings';
import {
  approvePayment,
  createPendingBooking,
  createUserWithBalance,
  expectApiError,
  expectIntegrity,
  fetchBooking,
  getBalanceCents,
  listInboxItems,
  requestBooking,
  sendPaymentWebhook,
} from '../support/bookings';
import { createTestSlot, createTestUser } from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { clock, database, jobRunner, paymentProvider } = server;
afterAll(() => server.close());
afterEach(async () => {
  vi.restoreAllMocks();
  paymentProvider.isUnreachable = false;
  await expectIntegrity(server);
});

/** A total of 8,000, of which the balance pays 3,000. */
const createPartlyDebitedBooking = async () =>
  createPendingBooking(server, {
    user: await createUserWithBalance(server, 3000),
    applyBalance: true,
  });
const fetchPayment = async (user, { id }) => (await user.api.get(`/payments/${id}`)).body;
const requestRetry = (user, { id }) => user.api.post(`/bookings/${id}/payments`);
const getStoredStatus = async (tableName, { id }) =>
  (await database.selectFrom(tableName).select('status').where('id', '=', id).executeTakeFirst())
    .status;

describe('results', () => {
  it('confirms a second attempt after a rejection, and charges once', async () => {
    const { user, booking, payment } = await createPartlyDebitedBooking();
    paymentProvider.rejectPayment(payment.id);
    expect((await fetchPayment(user, payment)).status).toBe('rejected');
    clock.advanceTime(MINUTE_MS);

    const retry = (await requestRetry(user, booking)).body.payment;
    expect(retry.amountCents).toBe(5000);
    expect(await fetchBooking(user, booking)).toEqual({ ...booking, latestPaymentId: retry.id });
    await approvePayment(server, retry.id);
    expect(await fetchBooking(user, booking)).toMatchObject({
      status: 'confirmed',
      payers: [{ amountCents: 8000 }],
    });
    expect(await getBalanceCents(server, user)).toBe(0);
  });

  it('confirms an approval that follows the rejection of the same payment', async () => {
    const { user, booking, payment } = await createPendingBooking(server);
    paymentProvider.rejectPayment(payment.id);
    await sendPaymentWebhook(server, payment.id);
    paymentProvider.addCharge(payment.id);
    expect(await fetchPayment(user, payment)).toMatchObject({
      status: 'approved',
      isCreditedToBalance: false,
    });
    expect(await getStoredStatus('bookings', booking)).toBe('confirmed');
  });

  it('confirms once when one approval arrives 5 times while the app polls', async () => {
    const { user, payment } = await createPendingBooking(server);
    paymentProvider.addCharge(payment.id);
    await Promise.all(
      [1, 2, 3, 4, 5].flatMap(() => [
        sendPaymentWebhook(server, payment.id),
        fetchPayment(user, payment),
      ]),
    );
    await jobRunner.drainQueue();
    expect(await listInboxItems(server, user)).toMatchObject([{ kind: 'confirmation' }]);
    expect(server.smtpServer.listMailsTo(user.email)).toHaveLength(1);
    expect(await getBalanceCents(server, user)).toBe(0);
  });

  it('refuses a retry when an earlier attempt was approved without a webhook', async () => {
    const { user, booking, payment } = await createPendingBooking(server);
    paymentProvider.addCharge(payment.id);
    expectApiError(await requestRetry(user, booking), 409, 'booking_not_payable');
    expect(await getStoredStatus('bookings', booking)).toBe('confirmed');
  });

  it('ignores the status in a webhook body, and acknowledges an unknown payment', async () => {
    const { booking, payment } = await createPendingBooking(server);
    await server.api.post('/webhooks/payments', { paymentId: payment.id, status: 'approved' });
    expect(await getStoredStatus('bookings', booking)).toBe('pending_payment');
    for (const paymentId of [randomUUID(), 'order-17']) {
      await sendPaymentWebhook(server, paymentId);
      paymentProvider.checkouts.set(paymentId, {});
      await sendPaymentWebhook(server, paymentId);
    }
  });

  it('keeps an approval when a stale lookup reports a rejection', async () => {
    const { user, payment } = await createPendingBooking(server);
    await approvePayment(server, payment.id);
    vi.spyOn(paymentProvider, 'getStatus').mockResolvedValue({ status: 'rejected', charges: [] });
    expect((await fetchPayment(user, payment)).status).toBe('approved');
  });

  it('keeps the hold and allows a retry while the provider is unreachable', async () => {
    paymentProvider.isUnreachable = true;
    const { user, booking, payment } = await createPendingBooking(server);
    expect(await fetchPayment(user, payment)).toMatchObject({
      status: 'pending',
      checkoutUrl: null,
    });
    paymentProvider.isUnreachable = false;
    const retry = (await requestRetry(user, booking)).body.payment;
    expect(retry.checkoutUrl).toBe(`https://provider.example/${retry.id}`);

    paymentProvider.isUnreachable = true;
    expectApiError(
      await server.api.post('/webhooks/payments', { paymentId: retry.id }),
      503,
      'service_unavailable',
    );
  });
});

describe('expiry', () => {
  const triggers = Object.entries({
    'the periodic job': () => jobRunner.runAllJobs(),
    'a read': ({ user, booking }) => fetchBooking(user, booking),
    'the upcoming list': ({ user }) => user.api.get('/bookings?period=upcoming'),
    'the past list': ({ user }) => user.api.get('/bookings?period=past'),
    'a retry': async ({ user, booking }) =>
      expectApiError(await requestRetry(user, booking), 409, 'booking_not_payable'),
    "the account's next booking": ({ user }) => createPendingBooking(server, { user }),
    'a request for the slot': async ({ slot }) =>
      requestBooking(await createTestUser(server), slot),
    'a request for an overlapping slot': async ({ slot: { room, startsAt } }) =>
      requestBooking(
        await createTestUser(server),
        await createTestSlot(server, {
          room,
          startsAt: addMilliseconds(startsAt, -30 * MINUTE_MS),
        }),
      ),
  });

  it.each(triggers)(
    'expires an overdue hold and restores its debit on %s',
    async (_name, runTrigger) => {
      const result = await createPartlyDebitedBooking();
      clock.advanceTime(HOLD_DURATION_MS - 1);
      expect((await fetchBooking(result.user, result.booking)).status).toBe('pending_payment');
      clock.advanceTime(1);
      await runTrigger(result);
      expect(await getStoredStatus('bookings', result.booking)).toBe('expired');
      expect(await getBalanceCents(server, result.user)).toBe(3000);
      expect(await listInboxItems(server, result.user)).toMatchObject([
        { kind: 'booking_expired', details: { amountCents: 3000 } },
      ]);
    },
  );

  it.each(triggers)(
    'confirms an overdue hold whose webhook was lost on %s',
    async (_name, runTrigger) => {
      const result = await createPartlyDebitedBooking();
      paymentProvider.addCharge(result.payment.id);
      clock.advanceTime(HOLD_DURATION_MS);
      await runTrigger(result);
      expect(await getStoredStatus('bookings', result.booking)).toBe('confirmed');
    },
  );

  it('spends the restored debit when the same account books the slot again', async () => {
    const { user, slot, booking } = await createPartlyDebitedBooking();
    clock.advanceTime(HOLD_DURATION_MS);
    const nextCheckout = await createPendingBooking(server, { user, slot, applyBalance: true });
    expect(nextCheckout.booking.id).not.toBe(booking.id);
    expect(nextCheckout.booking.balanceUsedCents).toBe(3000);
  });

  it('expires every overdue hold while the provider hangs, and credits its approval later', async () => {
    const results = await Promise.all([1, 2, 3].map(() => createPendingBooking(server)));
    paymentProvider.addCharge(results[0].payment.id);
    const lookupSpy = vi.spyOn(paymentProvider, 'getStatus').mockReturnValue(new Promise(() => {}));
    clock.advanceTime(DAY_MS);
    await jobRunner.runAllJobs();
    for (const { booking } of results)
      expect(await getStoredStatus('bookings', booking)).toBe('expired');

    lookupSpy.mockRestore();
    await jobRunner.runAllJobs();
    expect(await getBalanceCents(server, results[0].user)).toBe(8000);
  });
});

describe('surplus charges', () => {
  it('credits an approval that arrives after another account booked the slot', async () => {
    const { user, slot, booking, payment } = await createPendingBooking(server);
    clock.advanceTime(HOLD_DURATION_MS);
    const nextCheckout = await createPendingBooking(server, { slot });
    await approvePayment(server, nextCheckout.payment.id);
    await approvePayment(server, payment.id);

    expect(await fetchPayment(user, payment)).toMatchObject({
      status: 'approved',
      isCreditedToBalance: true,
    });
    expect(await getStoredStatus('bookings', booking)).toBe('expired');
    expect(await getStoredStatus('bookings', nextCheckout.booking)).toBe('confirmed');
    expect(await getBalanceCents(server, user)).toBe(8000);
    expect(await listInboxItems(server, user)).toMatchObject([
      { kind: 'booking_expired' },
      { kind: 'balance_credit', details: { roomName: 'El Sótano', amountCents: 8000 } },
    ]);
  });

  it('credits duplicate charges and a second approved attempt once each', async () => {
    const { user, booking, payment } = await createPendingBooking(server);
    const retry = (await requestRetry(user, booking)).body.payment;
    paymentProvider.addCharge(payment.id);
    await approvePayment(server, payment.id);
    await approvePayment(server, retry.id);
    await jobRunner.runAllJobs();
    expect(await getBalanceCents(server, user)).toBe(16_000);
    expect((await fetchPayment(user, payment)).isCreditedToBalance).toBe(false);
    expect((await fetchBooking(user, booking)).payers).toMatchObject([{ amountCents: 8000 }]);
  });

  it('credits a charge of the wrong amount without confirming', async () => {
    const { user, booking, payment } = await createPendingBooking(server);
    paymentProvider.addCharge(payment.id, 7999);
    await sendPaymentWebhook(server, payment.id);
    expect(await getStoredStatus('bookings', booking)).toBe('pending_payment');
    expect(await getBalanceCents(server, user)).toBe(7999);
  });
});

describe('provider refunds', () => {
  it.each([true, false])(
    'excludes the charge from a cancellation, with sendWebhook %s',
    async (sendWebhook) => {
      const { user, booking, payment } = await createPartlyDebitedBooking();
      paymentProvider.refundCharge(await approvePayment(server, payment.id));
      if (sendWebhook) await sendPaymentWebhook(server, payment.id);
      await expectIntegrity(server);

      const { body } = await user.api.post(`/bookings/${booking.id}/cancel`);
      expect(body.payers).toMatchObject([{ amountCents: 3000 }]);
      expect(await getBalanceCents(server, user)).toBe(3000);
      expect(await getStoredStatus('payments', payment)).toBe('refunded');
    },
  );

  it('returns the remainder of partial refunds on cancellation, and exports each state', async () => {
    const { user, booking, payment, slot } = await createPendingBooking(server);
    const charge = await approvePayment(server, payment.id);
    async function recordRefund(refundedCents) {
      paymentProvider.refundCharge(charge, refundedCents);
      await sendPaymentWebhook(server, payment.id);
      await expectIntegrity(server);
    }
    const exportCsv = () =>
      exportBookings(server.database, slot.room.venue.venueKey, {
        from: '2027-01-01',
        to: '2099-01-01',
      });

    // The last amount is that of a stale lookup.
    for (const refundedCents of [1000, 3000, 1000]) await recordRefund(refundedCents);
    expect(await exportCsv()).toContain(',confirmed,80.00,30.00,50.00,30.00');

    const { body } = await user.api.post(`/bookings/${booking.id}/cancel`);
    expect(body.payers).toMatchObject([{ amountCents: 5000 }]);
    await expectIntegrity(server);

    await recordRefund(8000);
    expect(await getBalanceCents(server, user)).toBe(5000);
    expect(await exportCsv()).toContain(',cancelled,80.00,80.00,0.00,80.00');
  });

  it('credits the remainder of a charge that is first seen partially refunded', async () => {
    const { user, booking, payment } = await createPendingBooking(server);
    paymentProvider.refundCharge(paymentProvider.addCharge(payment.id), 3000);
    await sendPaymentWebhook(server, payment.id);
    expect(await getStoredStatus('bookings', booking)).toBe('pending_payment');
    expect(await getBalanceCents(server, user)).toBe(5000);
    await expectIntegrity(server);
  });

  it('neither confirms nor credits a charge that is first seen refunded', async () => {
    const { user, booking, payment } = await createPendingBooking(server);
    paymentProvider.refundCharge(paymentProvider.addCharge(payment.id));
    expect((await fetchPayment(user, payment)).status).toBe('refunded');
    expect(await getStoredStatus('bookings', booking)).toBe('pending_payment');
    expect(await getBalanceCents(server, user)).toBe(0);
  });
});

describe('reconciliation', () => {
  it('checks an open checkout on every run', async () => {
    const { booking, payment } = await createPendingBooking(server);
    clock.advanceTime(5 * MINUTE_MS);
    await jobRunner.runAllJobs();
    paymentProvider.addCharge(payment.id);
    await jobRunner.runAllJobs();
    expect(await getStoredStatus('bookings', booking)).toBe('confirmed');
  });

  it('checks a new payment before a backlog of old ones', async () => {
    const { booking, payment, user } = await createPendingBooking(server);
    const createdAt = new Date(clock.getCurrentTime().getTime() - 200 * DAY_MS);
    const oldPayment = { userId: user.id, bookingId: booking.id, amountCents: 1, createdAt };
    await server.database
      .insertInto('payments')
      .values(Array(300).fill({ ...oldPayment, nextReconciliationAt: createdAt }))
      .execute();
    paymentProvider.addCharge(payment.id);
    await jobRunner.runAllJobs();
    expect(await getStoredStatus('bookings', booking)).toBe('confirmed');
  });

  it('backs off, finds a late approval and a late refund, and stops after 180 days', async () => {
    const { user, payment } = await createPendingBooking(server);
    const lookupSpy = vi.spyOn(paymentProvider, 'getStatus');
    async function countLookupsAfter(durationMs) {
      lookupSpy.mockClear();
      clock.advanceTime(durationMs);
      await jobRunner.runAllJobs();
      return lookupSpy.mock.calls.filter(([paymentId]) => paymentId === payment.id).length;
    }
    await countLookupsAfter(20 * DAY_MS);
    expect(await countLookupsAfter(DAY_MS)).toBe(0);

    const charge = paymentProvider.addCharge(payment.id);
    expect(await countLookupsAfter(14 * DAY_MS)).toBe(1);
    expect(await getBalanceCents(server, user)).toBe(8000);

    paymentProvider.refundCharge(charge);
    expect(await countLookupsAfter(150 * DAY_MS)).toBe(1);
    expect(await getStoredStatus('payments', payment)).toBe('refunded');
    expect(await countLookupsAfter(30 * DAY_MS)).toBe(0);
  });
});
