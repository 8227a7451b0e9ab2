import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@escape-room/contract';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { cancelBookingByCode } from '../../src/features/bookings/cancelBookingByCode';
import {
  createPendingBooking,
  expectApiError,
  expectIntegrity,
  fetchBooking,
  getBalanceCents,
} from '../support/bookings';
import { createCheckedInGame, createTestGame, scanTicket } from '../support/checkIns';
import { runBackoffice } from '../support/childProcesses';
import {
  createTestGameMaster,
  createTestRoom,
  createTestSlot,
  createTestUser,
  createTestVenue,
} from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.clock.setCurrentTime('2027-01-11T12:00:00-03:00'));

async function getScanStatus(gameMaster, booking) {
  return (await scanTicket(gameMaster, booking)).body.checkInStatus;
}

async function sendManualCheckIn(gameMaster, { id }) {
  return (await gameMaster.api.post('/gm/check-ins', { bookingId: id })).body;
}

async function listTodayIds(gameMaster) {
  return (await gameMaster.api.get('/gm/bookings')).body.items.map(({ id }) => id);
}

describe('scan', () => {
  it('checks the booking in and records the Game Master and the time', async () => {
    const { gameMaster, booking, user } = await createTestGame(server);
    const { body } = await scanTicket(gameMaster, booking);
    expect(body).toEqual({
      checkInStatus: 'checked_in',
      booking: {
        id: booking.id,
        code: booking.code,
        status: 'checked_in',
        startsAt: '2027-01-11T15:20:00.000Z',
        endsAt: '2027-01-11T16:20:00.000Z',
        players: 4,
        bookerName: 'Ana Pérez',
        checkedInAt: '2027-01-11T15:00:00.000Z',
        checkedInBy: gameMaster.id,
        finishPhotoUpdatedAt: null,
        gameResult: null,
        room: booking.room,
        venue: { id: booking.venue.id, name: booking.venue.name, timeZone: booking.venue.timeZone },
      },
    });
    expect((await fetchBooking(user, booking)).status).toBe('checked_in');
  });

  it.each([
    [30 * MINUTE_MS + 1, 'wrong_time', 'confirmed'],
    [30 * MINUTE_MS, 'checked_in', 'checked_in'],
    [-60 * MINUTE_MS, 'checked_in', 'checked_in'],
    [-60 * MINUTE_MS - 1, 'wrong_time', 'confirmed'],
  ])('with startsAt %i ms from now returns %s', async (offsetMs, checkInStatus, status) => {
    const { gameMaster, booking } = await createTestGame(server);
    server.clock.setCurrentTime(Date.parse(booking.startsAt) - offsetMs);
    expect((await scanTicket(gameMaster, booking)).body).toMatchObject({
      checkInStatus,
      booking: { status, startsAt: booking.startsAt },
    });
  });

  it('returns unknown_code unless both the code and the token match', async () => {
    const { gameMaster, booking, user } = await createTestGame(server);
    const [code, qrToken] = booking.qrPayload.split(':');
    for (const qrPayload of [
      code,
      booking.id,
      `${code}:`,
      `${code}:${qrToken}x`,
      `ZZZZZZZZ:${qrToken}`,
      'https://menu.example/carta?mesa=4',
      "Ñandú 👻 O'Higgins",
    ]) {
      const { body } = await scanTicket(gameMaster, { qrPayload });
      expect(body).toEqual({ checkInStatus: 'unknown_code' });
    }
    expect((await fetchBooking(user, booking)).status).toBe('confirmed');
  });

  it('returns the first reason that applies, and no details to another venue', async () => {
    const { gameMaster, booking } = await createCheckedInGame(server);
    const otherGameMaster = await createTestGameMaster(server, (await createTestVenue(server)).id);
    server.clock.advanceTime(3 * HOUR_MS);
    expect(await getScanStatus(gameMaster, booking)).toBe('already_checked_in');
    await cancelBookingByCode(server, booking.code, 'Power outage');
    expect(await getScanStatus(gameMaster, booking)).toBe('cancelled');
    expect((await sendManualCheckIn(gameMaster, booking)).checkInStatus).toBe('cancelled');

    const expectedResult = { checkInStatus: 'wrong_venue' };
    expect((await scanTicket(otherGameMaster, booking)).body).toEqual(expectedResult);
    expect(await sendManualCheckIn(otherGameMaster, booking)).toEqual(expectedResult);
    const qrPayload = `${booking.code}:incorrect`;
    expect(await getScanStatus(otherGameMaster, { qrPayload })).toBe('unknown_code');
  });

  it('returns checked_in, checked_in, already_checked_in for idempotency keys A, A, B', async () => {
    const { gameMaster, booking } = await createTestGame(server);
    const headers = { 'idempotency-key': randomUUID() };
    const firstResult = (await scanTicket(gameMaster, booking, headers)).body;
    expect(firstResult.checkInStatus).toBe('checked_in');
    expect((await scanTicket(gameMaster, booking, headers)).body).toEqual(firstResult);
    expect(await getScanStatus(gameMaster, booking)).toBe('already_checked_in');
    const otherTicketResponse = await scanTicket(gameMaster, { qrPayload: 'other' }, headers);
    expectApiError(otherTicketResponse, 409, 'idempotency_key_reused');
  });

  it("does not store the booker's name with the idempotency key", async () => {
    const { gameMaster, booking, user } = await createCheckedInGame(server);
    const { response } = await server.database
      .selectFrom('idempotencyKeys')
      .select('response')
      .where('userId', '=', gameMaster.id)
      .executeTakeFirstOrThrow();
    expect(response.booking.id).toBe(booking.id);
    expect(JSON.stringify(response)).not.toContain(user.name);
  });

  it('accepts exactly one of 8 concurrent scans', async () => {
    const { gameMaster, booking } = await createTestGame(server);
    const statuses = await Promise.all(
      Array.from({ length: 8 }, () => getScanStatus(gameMaster, booking)),
    );
    expect(statuses.sort()).toEqual([...Array(7).fill('already_checked_in'), 'checked_in']);
  });

  it.each([
    [
      ['scan', 'cancel'],
      ['checked_in', 409, 'checked_in', 0],
    ],
    [
      ['cancel', 'scan'],
      ['cancelled', 200, 'cancelled', 8000],
    ],
  ])('applies only the first of %j when both wait for the lock', async (order, expectedOutcome) => {
    const venue = await createTestVenue(server, { cancellationCutoffHours: 0 });
    const room = await createTestRoom(server, { venue });
    const { gameMaster, booking, user } = await createTestGame(server, { room });
    const requestSenders = {
      scan: () => scanTicket(gameMaster, booking),
      cancel: () => user.api.post(`/bookings/${booking.id}/cancel`),
    };
    async function countBlockedQueries() {
      const { rowCount } = await server.pool.query(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      );
      return rowCount;
    }

    const responses = {};
    await server.database.transaction().execute(async (transaction) => {
      await transaction
        .selectFrom('bookings')
        .select('id')
        .where('id', '=', booking.id)
        .forUpdate()
        .execute();
      for (const [index, name] of order.entries()) {
        responses[name] = requestSenders[name]();
        await expect.poll(countBlockedQueries, { timeout: 10_000 }).toBe(index + 1);
      }
    });
    expect([
      (await responses.scan).body.checkInStatus,
      (await responses.cancel).status,
      (await fetchBooking(user, booking)).status,
      await getBalanceCents(server, user),
    ]).toEqual(expectedOutcome);
    await expectIntegrity(server);
  });

  it.each([
    [{}, {}, 'qrPayload'],
    [{ qrPayload: 'a:b', bookingId: randomUUID() }, {}, 'qrPayload'],
    [{ qrPayload: 'a\0b' }, {}, 'qrPayload'],
    [{ bookingId: 'ABCD2345' }, {}, 'bookingId'],
    [{ qrPayload: 'a:b' }, { 'idempotency-key': undefined }, 'Idempotency-Key'],
  ])('names the invalid field of request %#', async (body, headers, fieldName) => {
    const gameMaster = await createTestGameMaster(server, (await createTestVenue(server)).id);
    const response = await gameMaster.api.post('/gm/check-ins', body, headers);
    expectApiError(response, 400, 'invalid_input');
    expect(Object.keys(response.body.error.fieldErrors)).toEqual([fieldName]);
  });
});

describe('manual check-in', () => {
  it.each([
    ['2027-01-11T19:29:59.999-03:00', 'wrong_time'],
    ['2027-01-11T19:30:00.000-03:00', 'checked_in'],
    ['2027-01-12T05:59:59.999-03:00', 'checked_in'],
    ['2027-01-12T06:00:00.000-03:00', 'wrong_time'],
  ])('of a 20:00 booking at %s returns %s', async (currentTime, expectedStatus) => {
    const startsAt = '2027-01-11T20:00:00-03:00';
    const { gameMaster, booking } = await createTestGame(server, { startsAt });
    server.clock.setCurrentTime(currentTime);
    expect((await sendManualCheckIn(gameMaster, booking)).checkInStatus).toBe(expectedStatus);
  });

  it('returns unknown_code for an absent, unpaid or expired booking', async () => {
    const slot = await createTestSlot(server, { startsAt: new Date('2027-01-11T12:25:00-03:00') });
    const { booking, user } = await createPendingBooking(server, { slot });
    const gameMaster = await createTestGameMaster(server, slot.room.venueId);
    const expectedResult = { checkInStatus: 'unknown_code' };
    expect(await sendManualCheckIn(gameMaster, { id: randomUUID() })).toEqual(expectedResult);
    expect(await sendManualCheckIn(gameMaster, booking)).toEqual(expectedResult);
    expect(await listTodayIds(gameMaster)).toEqual([]);
    server.clock.advanceTime(10 * MINUTE_MS);
    expect((await fetchBooking(user, booking)).status).toBe('expired');
    expect(await sendManualCheckIn(gameMaster, booking)).toEqual(expectedResult);
  });
});

describe("today's bookings", () => {
  it('runs from 06:00 to 06:00, venue time', async () => {
    const venue = await createTestVenue(server);
    const gameMaster = await createTestGameMaster(server, venue.id);
    const ids = [];
    for (const dayAndTime of ['11T05:59', '11T06:00', '12T00:30', '12T05:59', '12T06:00']) {
      const room = await createTestRoom(server, { venue });
      const startsAt = `2027-01-${dayAndTime}:00-03:00`;
      ids.push((await createTestGame(server, { room, startsAt })).booking.id);
    }
    for (const [currentTime, expectedIds] of [
      ['2027-01-11T05:59:59.999-03:00', ids.slice(0, 1)],
      ['2027-01-11T06:00:00.000-03:00', ids.slice(1, 4)],
      ['2027-01-12T05:59:59.999-03:00', ids.slice(1, 4)],
      ['2027-01-12T06:00:00.000-03:00', ids.slice(4)],
    ]) {
      server.clock.setCurrentTime(currentTime);
      expect(await listTodayIds(gameMaster)).toEqual(expectedIds);
    }
  });

  it("pages through equal start times, without cancelled or other venues' bookings", async () => {
    const { gameMaster, booking, slot } = await createTestGame(server);
    await cancelBookingByCode(server, booking.code, 'Maintenance');
    await createTestGame(server);
    const expectedIds = [];
    for (let index = 0; index < 3; index++) {
      const room = await createTestRoom(server, { venue: slot.room.venue });
      expectedIds.push((await createTestGame(server, { room })).booking.id);
    }
    const firstPage = (await gameMaster.api.get('/gm/bookings?limit=2')).body;
    const lastPage = (await gameMaster.api.get(`/gm/bookings?cursor=${firstPage.nextCursor}`)).body;
    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(expectedIds.sort());
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('grant-game-master and revoke-game-master', () => {
  it('take effect on the next request of an existing session', async () => {
    const { booking, slot } = await createTestGame(server);
    const user = await createTestUser(server);
    const commandArguments = [user.email.toUpperCase(), slot.room.venue.venueKey.toUpperCase()];
    expectApiError(await server.api.get('/gm/bookings'), 401, 'unauthorized');
    expectApiError(await user.api.get('/gm/bookings'), 403, 'forbidden');

    for (const expectedOutput of ['is now', 'is already']) {
      const result = await runBackoffice(server, 'grant-game-master', ...commandArguments);
      expect(result).toMatchObject({
        exitCode: 0,
        stdout: expect.stringContaining(expectedOutput),
      });
    }
    expect(await listTodayIds(user)).toEqual([booking.id]);

    const result = await runBackoffice(server, 'revoke-game-master', ...commandArguments);
    expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('no longer') });
    expectApiError(await scanTicket(user, booking), 403, 'forbidden');
  });

  it('fail with the unknown email or venue_key', async () => {
    const { email } = await createTestUser(server);
    expect(await runBackoffice(server, 'grant-game-master', email, 'absent')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('venue_key "absent"'),
    });
    expect(
      await runBackoffice(server, 'revoke-game-master', 'absent@example.com', 'absent'),
    ).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('email "absent@example.com"') });
  });
});
