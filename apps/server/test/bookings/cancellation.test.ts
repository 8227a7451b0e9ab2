import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOLD_DURATION_MS, ledgerEndpoints } from '@escape-room/contract';
import { sql } from 'kysely';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { releaseUserHolds } from '../../src/features/bookings/releaseUserHolds';
import {
  approvePayment,
  createConfirmedBooking,
  createPendingBooking,
  createUserWithBalance,
  expectApiError,
  expectIntegrity,
  fetchBooking,
  fetchGroup,
  getBalanceCents,
  listInboxItems,
  payTestShare,
  requestBooking,
  requestSharePayment,
} from '../support/bookings';
import { createTestSlot, createTestUser } from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { clock, database } = server;
afterAll(() => server.close());
afterEach(() => expectIntegrity(server));

const requestCancellation = ({ user, booking }) => user.api.post(`/bookings/${booking.id}/cancel`);

describe('POST /bookings/:id/cancel', () => {
  it('refunds balance and charge together, once, and releases the slot', async () => {
    const user = await createUserWithBalance(server, 3000);
    const result = await createConfirmedBooking(server, { user, applyBalance: true });
    await server.jobRunner.drainQueue();
    const { body } = await requestCancellation(result);
    expect(body).toMatchObject({
      status: 'cancelled',
      qrPayload: null,
      payers: [{ amountCents: 8000 }],
    });
    expect((await requestCancellation(result)).body).toEqual(body);
    expect(await getBalanceCents(server, user)).toBe(8000);
    expect(await listInboxItems(server, user)).toMatchObject([
      { kind: 'confirmation' },
      { kind: 'booking_cancelled', refId: body.id, details: { amountCents: 8000 } },
    ]);
    await server.jobRunner.drainQueue();
    expect(server.smtpServer.listMailsTo(result.slot.room.venue.email)).toHaveLength(2);
    await createPendingBooking(server, { slot: result.slot });
  });

  it('applies the cutoff that the booking copied, inclusive', async () => {
    const [firstCheckout, secondCheckout] = [
      await createConfirmedBooking(server),
      await createConfirmedBooking(server),
    ];
    await database.updateTable('venues').set({ cancellationCutoffHours: 48 }).execute();
    clock.setCurrentTime(addMilliseconds(firstCheckout.slot.startsAt, -DAY_MS));
    expect((await requestCancellation(firstCheckout)).body.status).toBe('cancelled');
    clock.advanceTime(1);
    expectApiError(await requestCancellation(secondCheckout), 409, 'cancellation_not_allowed');

    const pendingCheckout = await createPendingBooking(server, { slot: firstCheckout.slot });
    expect((await requestCancellation(pendingCheckout)).body.status).toBe('cancelled');
    await approvePayment(server, pendingCheckout.payment.id);
    expect(await getBalanceCents(server, pendingCheckout.user)).toBe(8000);
  });

  it('is not reversed by a replay of the booking request 88 days later', async () => {
    const user = await createUserWithBalance(server, 8000);
    const slot = await createTestSlot(server, {
      startsAt: addMilliseconds(clock.getCurrentTime(), 89 * DAY_MS),
    });
    const headers = { 'idempotency-key': randomUUID() };
    const { body } = await requestBooking(user, slot, { applyBalance: true }, headers);
    await requestCancellation({ user, booking: body.booking });
    clock.advanceTime(88 * DAY_MS);
    await server.jobRunner.runAllJobs();

    expect((await requestBooking(user, slot, { applyBalance: true }, headers)).body).toEqual(body);
    expect(await getBalanceCents(server, user)).toBe(8000);
  });

  it('refuses an expired booking', async () => {
    const result = await createPendingBooking(server);
    clock.advanceTime(HOLD_DURATION_MS);
    expectApiError(await requestCancellation(result), 409, 'cancellation_not_allowed');
  });

  it('refunds each payer of a confirmed group, at the request of its booker only', async () => {
    const member = await createTestUser(server, { name: 'Bruno Díaz' });
    const { user, booking, group } = await createConfirmedBooking(server, { members: [member] });
    const expectedPayers = [
      { userId: user.id, firstName: 'Ana', amountCents: 4000 },
      { userId: member.id, firstName: 'Bruno', amountCents: 4000 },
    ];
    expect(booking.payers).toEqual(expectedPayers);
    expectApiError(await requestCancellation({ user: member, booking }), 404, 'not_found');

    expect((await requestCancellation({ user, booking })).body.payers).toEqual(expectedPayers);
    for (const payer of [user, member]) {
      expect(await getBalanceCents(server, payer)).toBe(4000);
      expect((await listInboxItems(server, payer)).at(-1)).toMatchObject({
        kind: 'booking_cancelled',
        details: { amountCents: 4000 },
      });
    }
    expect((await fetchGroup(user, group)).shares).toMatchObject(
      Array(2).fill({ status: 'refunded' }),
    );
  });

  it('fails an open group, after which its organiser can pay all', async () => {
    const { user, slot, booking, group } = await createPendingBooking(server, { shareCount: 4 });
    const member = await payTestShare(server, group);
    await requestCancellation({ user, booking });
    expect(await fetchGroup(member.user, group)).toMatchObject({
      status: 'failed',
      bookingStatus: 'cancelled',
    });
    expect(await getBalanceCents(server, member.user)).toBe(2000);
    await server.jobRunner.drainQueue();
    expect(server.smtpServer.listMailsTo(slot.room.venue.email)).toEqual([]);
    await createConfirmedBooking(server, { user, slot });
  });
});

describe('account deletion', () => {
  it("cancels the user's unpaid bookings and releases their claims", async () => {
    const user = await createUserWithBalance(server, 500);
    const confirmedCheckout = await createConfirmedBooking(server, { user });
    const ownGroup = await createPendingBooking(server, { user, shareCount: 4 });
    const member = await payTestShare(server, ownGroup.group);
    const otherGroup = await createPendingBooking(server, { shareCount: 2 });
    await requestSharePayment(user, otherGroup.group, true);

    await releaseUserHolds(server, user.id);
    await releaseUserHolds(server, user.id);
    expect((await fetchBooking(user, confirmedCheckout.booking)).status).toBe('confirmed');
    expect((await fetchBooking(user, ownGroup.booking)).status).toBe('cancelled');
    expect(await getBalanceCents(server, member.user)).toBe(2000);
    expect(await getBalanceCents(server, user)).toBe(500);
    expect(await fetchGroup(otherGroup.user, otherGroup.group)).toMatchObject({
      status: 'open',
      availableShareCount: 1,
    });
  });
});

describe('ledger', () => {
  it('pages signed entries, newest first, with their booking', async () => {
    const user = await createUserWithBalance(server, 3000);
    const { booking } = await createPendingBooking(server, { user, applyBalance: true });
    await requestCancellation({ user, booking });
    const link = { bookingId: booking.id, roomName: 'El Sótano', groupId: null };

    const { body } = await user.api.get('/me/balance-entries?limit=2');
    expect(ledgerEndpoints.listBalanceEntries.response.parse(body).items).toMatchObject([
      { ...link, sourceType: 'restoration', amountCents: 3000 },
      { ...link, sourceType: 'booking', amountCents: -3000 },
    ]);
    expect(
      (await user.api.get(`/me/balance-entries?cursor=${body.nextCursor}`)).body,
    ).toMatchObject({
      items: [
        { sourceType: 'adjustment', amountCents: 3000, reason: 'Test credit', bookingId: null },
      ],
      nextCursor: null,
    });
  });

  it('links the debit of an unpaid member to the group, not to the booking', async () => {
    const { group } = await createPendingBooking(server, { shareCount: 2 });
    const member = await createUserWithBalance(server, 500);
    await requestSharePayment(member, group, true);
    const { body } = await member.api.get('/me/balance-entries');
    expect(body.items[0]).toMatchObject({
      sourceType: 'share_claim',
      bookingId: null,
      groupId: group.id,
    });
  });

  it.each([
    ['UPDATE balance_entries SET amount_cents = 1', 'append-only'],
    ['DELETE FROM balance_entries', 'append-only'],
    ['TRUNCATE balance_entries', 'append-only'],
    [
      `INSERT INTO balance_entries (user_id, amount_cents, source_type, source_id, reason, created_at)
       SELECT user_id, amount_cents, source_type, source_id, reason, created_at
       FROM balance_entries WHERE source_type = 'adjustment'`,
      'duplicate key',
    ],
  ])('rejects %s', async (statement, expectedMessage) => {
    await createUserWithBalance(server, 100);
    await expect(sql.raw(statement).execute(database)).rejects.toThrow(expectedMessage);
  });
});
