import { randomUUID } from 'node:crypto';
import {
  addMilliseconds,
  bookingEndpoints,
  DAY_MS,
  HOLD_DURATION_MS,
  HOUR_MS,
  MINUTE_MS,
} from '@escape-room/contract';
import { sql } from 'kysely';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { parseQrPayload } from '../../src/features/bookings/ticketCredentials';
import {
  approvePayment,
  createConfirmedBooking,
  createPendingBooking,
  createUserWithBalance,
  creditTestBalance,
  expectApiError,
  expectIntegrity,
  fetchBooking,
  getBalanceCents,
  listInboxItems,
  requestBooking,
} from '../support/bookings';
import { createTestRoom, createTestSlot, createTestUser } from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { clock, database, paymentProvider } = server;
afterAll(() => server.close());
afterEach(async () => {
  paymentProvider.minimumChargeCents = 0;
  await expectIntegrity(server);
});

const getTimeAfter = (durationMs) => addMilliseconds(clock.getCurrentTime(), durationMs);
const listBookings = async (user, query = '') => (await user.api.get(`/bookings?${query}`)).body;
const createOverlappingSlot = ({ room, startsAt }) =>
  createTestSlot(server, { room, startsAt: addMilliseconds(startsAt, 30 * MINUTE_MS) });

describe('POST /bookings', () => {
  it('holds the slot for 10 minutes and confirms it on approval', async () => {
    const { user, slot, ...body } = await createPendingBooking(server);
    const { booking, payment, group } = bookingEndpoints.createBooking.response.parse(body);
    expect(booking).toMatchObject({
      code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
      status: 'pending_payment',
      totalCents: 8000,
      balanceUsedCents: 0,
      startsAt: slot.startsAt.toISOString(),
      holdUntil: getTimeAfter(10 * MINUTE_MS).toISOString(),
      qrToken: null,
      qrPayload: null,
      pdfKey: null,
      latestPaymentId: payment.id,
      payers: [],
    });
    expect(body.booking).toEqual(booking);
    expect(await fetchBooking(user, booking)).toEqual(booking);
    expect((await user.api.get(`/payments/${payment.id}`)).body).toEqual(payment);
    expect((await user.api.get(`/payments/${payment.id}?include=game`)).body).toEqual({
      ...payment,
      booking,
    });
    expect(group).toBeNull();
    expect(paymentProvider.checkouts.get(payment.id)).toEqual({
      amountCents: 8000,
      title: 'El Sótano',
      expiresAt: new Date(booking.holdUntil),
      returnUrl: `${server.url}/payment-return/${payment.id}`,
    });

    await approvePayment(server, payment.id);
    const confirmedBooking = await fetchBooking(user, booking);
    expect(confirmedBooking).toMatchObject({
      status: 'confirmed',
      holdUntil: null,
      pdfKey: `tickets/${booking.id}`,
      payers: [{ userId: user.id, firstName: 'Ana', amountCents: 8000 }],
    });
    expect(parseQrPayload(confirmedBooking.qrPayload)).toEqual({
      code: booking.code,
      qrToken: confirmedBooking.qrToken,
    });
    expect(await listInboxItems(server, user)).toEqual([
      {
        kind: 'confirmation',
        refType: 'booking',
        refId: booking.id,
        details: {
          roomName: 'El Sótano',
          startsAt: booking.startsAt,
          timeZone: 'America/Argentina/Cordoba',
        },
      },
    ]);
  });

  it.each([
    { balanceCents: 3000, applyBalance: true, balanceUsedCents: 3000, chargeCents: 5000 },
    { balanceCents: 3000, applyBalance: false, balanceUsedCents: 0, chargeCents: 8000 },
    { balanceCents: 9000, applyBalance: true, balanceUsedCents: 8000, chargeCents: undefined },
  ])(
    'charges $chargeCents with balance $balanceCents and applyBalance $applyBalance',
    async ({ balanceCents, applyBalance, balanceUsedCents, chargeCents }) => {
      const user = await createUserWithBalance(server, balanceCents);
      const { booking, payment } = await createPendingBooking(server, { user, applyBalance });
      expect(booking).toMatchObject({
        balanceUsedCents,
        status: chargeCents ? 'pending_payment' : 'confirmed',
      });
      expect(await fetchBooking(user, booking)).toEqual(booking);
      expect(payment?.amountCents).toBe(chargeCents);
      expect(await getBalanceCents(server, user)).toBe(balanceCents - balanceUsedCents);
    },
  );

  it("resumes the caller's own hold without extending it or debiting again", async () => {
    const user = await createUserWithBalance(server, 3000);
    const firstCheckout = await createPendingBooking(server, { user, applyBalance: true });
    clock.advanceTime(MINUTE_MS);
    await creditTestBalance(server, user, 500);
    const resumedCheckout = await createPendingBooking(server, {
      user,
      slot: firstCheckout.slot,
      applyBalance: true,
    });
    expect(resumedCheckout.booking).toEqual({
      ...firstCheckout.booking,
      latestPaymentId: resumedCheckout.payment.id,
    });
    expect(resumedCheckout.payment.amountCents).toBe(5000);
    expect(await getBalanceCents(server, user)).toBe(500);
  });

  it("creates one booking for an account's concurrent requests with different keys", async () => {
    const [user, slot] = [await createTestUser(server), await createTestSlot(server)];
    const results = await Promise.all(
      [1, 2, 3, 4].map(() => createPendingBooking(server, { user, slot })),
    );
    expect(new Set(results.map(({ booking }) => booking.id)).size).toBe(1);
  });

  it.each([3000, 8000])(
    'repeats the first response for one key, with balance %i',
    async (balanceCents) => {
      const [user, slot] = [
        await createUserWithBalance(server, balanceCents),
        await createTestSlot(server),
      ];
      const headers = { 'idempotency-key': randomUUID() };
      const sendRequest = async () =>
        (await requestBooking(user, slot, { applyBalance: true }, headers)).body;
      const bodies = await Promise.all([sendRequest(), sendRequest(), sendRequest()]);
      if (bodies[0].payment) await approvePayment(server, bodies[0].payment.id);
      bodies.push(await sendRequest());

      expect(bodies[0].booking.balanceUsedCents).toBe(balanceCents);
      expect(bodies).toEqual(Array(4).fill(bodies[0]));
      expectApiError(
        await requestBooking(user, slot, { players: 5 }, headers),
        409,
        'idempotency_key_reused',
      );
    },
  );

  it('repeats a stored response that lacks a field of the current contract', async () => {
    const [user, slot] = [await createTestUser(server), await createTestSlot(server)];
    const key = randomUUID();
    const { body } = await requestBooking(user, slot, {}, { 'idempotency-key': key });
    await sql`UPDATE idempotency_keys SET response = response #- '{booking,review}'
      WHERE key = ${key}`.execute(database);

    expect((await requestBooking(user, slot, {}, { 'idempotency-key': key })).body).toEqual({
      ...body,
      booking: { ...body.booking, review: undefined },
    });
  });
});

describe('refusals', () => {
  async function expectRefusal(slot, overrides, expectedStatus, expectedCode) {
    const user = await createUserWithBalance(server, 7950);
    const response = await requestBooking(user, slot, { applyBalance: true, ...overrides });
    expectApiError(response, expectedStatus, expectedCode);
    expect((await listBookings(user)).items).toEqual([]);
    expect(await getBalanceCents(server, user)).toBe(7950);
    return response.body.error;
  }

  it.each([
    ['players', 1],
    ['players', 7],
    ['players', 2.5],
    ['shareCount', 1],
    ['shareCount', 7],
    ['slotId', 'x'],
    ['applyBalance', 'yes'],
    ['expectedTotalCents', -1],
  ])('names the field when %s is %s', async (fieldName, value) => {
    const error = await expectRefusal(
      await createTestSlot(server),
      { [fieldName]: value },
      400,
      'invalid_input',
    );
    expect(Object.keys(error.fieldErrors)).toEqual([fieldName]);
  });

  it('requires Idempotency-Key', async () => {
    const response = await requestBooking(
      await createTestUser(server),
      await createTestSlot(server),
      {},
      { 'idempotency-key': undefined },
    );
    expect(response.body.error.fieldErrors).toHaveProperty('Idempotency-Key');
  });

  it('returns 404 for an unknown slot', async () => {
    await expectRefusal(await createTestSlot(server), { slotId: randomUUID() }, 404, 'not_found');
  });

  it.each([
    ['is held', async () => (await createPendingBooking(server)).slot],
    ['is booked', async () => (await createConfirmedBooking(server)).slot],
    [
      'overlaps a hold',
      async () => createOverlappingSlot((await createPendingBooking(server)).slot),
    ],
    ['is closed', () => createTestSlot(server, { isClosed: true })],
    ['left the schedule', () => createTestSlot(server, { isScheduled: false })],
    [
      'is within the minimum notice',
      () => createTestSlot(server, { startsAt: getTimeAfter(10 * MINUTE_MS - 1) }),
    ],
    ['is past the horizon', () => createTestSlot(server, { startsAt: getTimeAfter(92 * DAY_MS) })],
    [
      'has an inactive room',
      async () => createTestSlot(server, { room: await createTestRoom(server, { active: false }) }),
    ],
  ])('returns 409 slot_unavailable when the slot %s', async (_description, createSlot) => {
    await expectRefusal(await createSlot(), {}, 409, 'slot_unavailable');
  });

  it('returns 409 price_changed', async () => {
    await expectRefusal(
      await createTestSlot(server),
      { expectedTotalCents: 7000 },
      409,
      'price_changed',
    );
  });

  it('returns 409 amount_below_minimum for the remainder, or for a member share', async () => {
    paymentProvider.minimumChargeCents = 2001;
    const slot = await createTestSlot(server);
    await expectRefusal(slot, {}, 409, 'amount_below_minimum');
    await expectRefusal(slot, { shareCount: 4 }, 409, 'amount_below_minimum');
    await createPendingBooking(server, { slot });
  });

  it('returns 409 split_unavailable when the deadline is under 30 minutes away', async () => {
    const lateSlot = await createTestSlot(server, { startsAt: getTimeAfter(6.5 * HOUR_MS - 1) });
    await expectRefusal(lateSlot, { shareCount: 2 }, 409, 'split_unavailable');
    const slot = await createTestSlot(server, { startsAt: getTimeAfter(6.5 * HOUR_MS) });
    const { group } = await createPendingBooking(server, { slot, shareCount: 2 });
    expect(group.deadline).toBe(getTimeAfter(30 * MINUTE_MS).toISOString());
  });

  it('allows 3 pending bookings under concurrency, and does not count overdue ones', async () => {
    const user = await createTestUser(server);
    const slots = await Promise.all(Array.from({ length: 6 }, () => createTestSlot(server)));
    const responses = await Promise.all(slots.map((slot) => requestBooking(user, slot)));
    expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual(
      Array(3).fill('too_many_pending_bookings'),
    );
    clock.advanceTime(HOLD_DURATION_MS);
    await createPendingBooking(server, { user });
  });

  it('allows 1 group with no paid share', async () => {
    const { user, payment } = await createPendingBooking(server, { shareCount: 2 });
    const slot = await createTestSlot(server);
    expectApiError(
      await requestBooking(user, slot, { shareCount: 2 }),
      409,
      'too_many_unpaid_groups',
    );
    await approvePayment(server, payment.id);
    await createPendingBooking(server, { user, slot, shareCount: 2 });
  });

  it('allows 20 new groups per IP address, not counting refusals or replays', async () => {
    const [user, slot] = [await createTestUser(server), await createTestSlot(server)];
    const requestGroup = (shareCount, key = randomUUID()) =>
      requestBooking(
        user,
        slot,
        { shareCount },
        { 'x-forwarded-for': '192.0.2.1', 'idempotency-key': key },
      );
    expectApiError(await requestGroup(7), 400, 'invalid_input');
    for (let index = 0; index < 20; index++) {
      const key = randomUUID();
      const { booking } = (await requestGroup(2, key)).body;
      await user.api.post(`/bookings/${booking.id}/cancel`);
      expect((await requestGroup(2, key)).body.booking.id).toBe(booking.id);
    }
    expectApiError(await requestGroup(2), 429, 'rate_limited');
    expect((await requestGroup(undefined)).status).toBe(200);
  });
});

describe('database constraints', () => {
  async function insertCopy({ id }, overrides) {
    const row = await database
      .selectFrom('bookings')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    return database
      .insertInto('bookings')
      .values({ ...row, id: randomUUID(), code: randomUUID(), ...overrides })
      .execute();
  }

  it('rejects a second active booking of one slot', async () => {
    const { booking } = await createPendingBooking(server);
    const otherPeriod = { startsAt: getTimeAfter(0), endsAt: getTimeAfter(HOUR_MS) };
    await expect(insertCopy(booking, otherPeriod)).rejects.toMatchObject({
      constraint: 'bookings_active_slot_key',
    });
    await insertCopy(booking, { status: 'expired' });
  });

  it('rejects overlapping active bookings of one room', async () => {
    const { booking, slot } = await createPendingBooking(server);
    const { id: slotId } = await createOverlappingSlot(slot);
    await expect(insertCopy(booking, { slotId })).rejects.toMatchObject({
      constraint: 'bookings_active_overlap_excl',
    });
  });
});

describe('GET /bookings', () => {
  it('pages own bookings and paid shares by start time, in both periods', async () => {
    const user = await createTestUser(server);
    const bookingIds = [];
    for (let index = 0; index < 6; index++) {
      const slot = await createTestSlot(server, { startsAt: getTimeAfter((index + 1) * DAY_MS) });
      const options = index % 2 ? { user } : { members: [user] };
      bookingIds.push((await createConfirmedBooking(server, { slot, ...options })).booking.id);
    }
    await user.api.post(`/bookings/${bookingIds[5]}/cancel`);
    clock.advanceTime(3 * DAY_MS + 59 * MINUTE_MS);

    for (const [period, indexes] of Object.entries({ upcoming: [2, 3, 4], past: [5, 1, 0] })) {
      const firstPage = await listBookings(user, `period=${period}&limit=2`);
      const lastPage = await listBookings(
        user,
        `period=${period}&limit=2&cursor=${firstPage.nextCursor}`,
      );
      expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(
        indexes.map((index) => bookingIds[index]),
      );
      expect(lastPage.nextCursor).toBeNull();
    }
    expect((await listBookings(user, 'cursor=abc')).error.fieldErrors).toHaveProperty('cursor');
  });

  it("returns 404 on every route of another account's booking", async () => {
    const { booking, payment } = await createPendingBooking(server);
    const { api } = await createTestUser(server);
    for (const response of [
      await api.get(`/bookings/${booking.id}`),
      await api.get(`/payments/${payment.id}`),
      await api.post(`/bookings/${booking.id}/payments`),
      await api.post(`/bookings/${booking.id}/cancel`),
    ])
      expectApiError(response, 404, 'not_found');
  });
});
