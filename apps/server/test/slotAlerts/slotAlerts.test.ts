import { randomUUID } from 'node:crypto';
import { DAY_MS, HOLD_DURATION_MS, HOUR_MS, MINUTE_MS } from '@escape-room/contract';
import { addDays } from '@escape-room/i18n';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { closeSlots } from '../../src/features/bookings/closeSlots';
import { openSlots } from '../../src/features/catalog/slotClosure';
import { notifySubscribers } from '../../src/features/slotAlerts/notifySubscribers';
import {
  createConfirmedBooking,
  createPendingBooking,
  expectApiError,
  listInboxItems,
  requestReschedule,
} from '../support/bookings';
import { runBackoffice } from '../support/childProcesses';
import {
  createOffsetSlot,
  createTestRoom,
  createTestSlot,
  createTestUser,
} from '../support/factories';
import { startTestServer } from '../support/testServer';

const TODAY = '2027-01-11';
const DATE = '2027-01-16';
/** 22:30 on DATE in Córdoba. */
const STARTS_AT = '2027-01-17T01:30:00.000Z';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.clock.setCurrentTime(`${TODAY}T15:00Z`));

const createSlot = () => createTestSlot(server, { startsAt: STARTS_AT });
const addAlert = (user, roomId, date = DATE) => user.api.put(`/me/slot-alerts/${roomId}/${date}`);
const cancelBooking = ({ user, booking }) => user.api.post(`/bookings/${booking.id}/cancel`);
const listAlertDates = async (user) =>
  (await user.api.get('/me/slot-alerts?limit=100')).body.items.map(({ date }) => date);
const listAlertRows = (user) =>
  server.database.selectFrom('slotAlerts').select('date').where('userId', '=', user.id).execute();

async function createSubscriber(roomId, date = DATE, overrides = {}) {
  const user = await createTestUser(server, overrides);
  expect((await addAlert(user, roomId, date)).status).toBe(204);
  return user;
}

async function expectOneNotification(user, { roomId, startsAt }, date = DATE) {
  const details = {
    roomName: 'El Sótano',
    timeZone: 'America/Argentina/Cordoba',
    date,
    startsAt: startsAt.toISOString(),
  };
  expect((await user.api.get('/notifications')).body.items).toMatchObject([
    { kind: 'slot_available', refType: 'room', refId: roomId, details },
  ]);
  expect(await listAlertDates(user)).toEqual([]);
}

async function expectPendingAlert(user, date = DATE) {
  expect(await listInboxItems(server, user)).toEqual([]);
  expect(await listAlertDates(user)).toEqual([date]);
}

function runJobsAfter(durationMs) {
  server.clock.advanceTime(durationMs);
  return server.jobRunner.runAllJobs();
}

describe('subscription', () => {
  it('adds and removes idempotently, and pages by date', async () => {
    const room = await createTestRoom(server);
    const user = await createSubscriber(room.id);
    await Promise.all([1, 2, 3].map(() => addAlert(user, room.id, TODAY)));

    const { body: page } = await user.api.get('/me/slot-alerts?limit=1');
    expect(page.items).toMatchObject([
      { roomId: room.id, date: TODAY, room: { name: 'El Sótano', venue: { city: 'Córdoba' } } },
    ]);
    expect((await user.api.get(`/me/slot-alerts?cursor=${page.nextCursor}`)).body).toMatchObject({
      items: [{ date: DATE }],
      nextCursor: null,
    });

    const removeAlert = () => user.api.delete(`/me/slot-alerts/${room.id}/${TODAY}`);
    expect([(await removeAlert()).status, (await removeAlert()).status]).toEqual([204, 204]);
    expect(await listAlertDates(user)).toEqual([DATE]);
  });

  it('refuses an unknown room and a date outside the booking horizon', async () => {
    const room = await createTestRoom(server);
    const user = await createSubscriber(room.id, addDays(TODAY, 90));
    expectApiError(await addAlert(user, randomUUID()), 404, 'not_found');
    for (const date of [addDays(TODAY, -1), addDays(TODAY, 91), '2027-02-30']) {
      const response = await addAlert(user, room.id, date);
      expectApiError(response, 400, 'invalid_input');
      expect(response.body.error.fieldErrors).toHaveProperty('date');
    }
    expect(await listAlertRows(user)).toHaveLength(1);
  });

  it('accepts 20 of 30 concurrent alerts, and a repeated one at the limit', async () => {
    const [user, room] = [await createTestUser(server), await createTestRoom(server)];
    const responses = await Promise.all(
      Array.from({ length: 30 }, (_, index) => addAlert(user, room.id, addDays(TODAY, index))),
    );
    const refusals = responses.filter(({ status }) => status !== 204);
    expect(refusals).toHaveLength(10);
    for (const refusal of refusals) expectApiError(refusal, 409, 'too_many_slot_alerts');
    const [firstDate] = await listAlertDates(user);
    expect((await addAlert(user, room.id, firstDate)).status).toBe(204);
    expect(await listAlertRows(user)).toHaveLength(20);

    server.clock.setCurrentTime(`${addDays(firstDate, 1)}T03:00Z`);
    expect((await addAlert(user, room.id, addDays(TODAY, 40))).status).toBe(204);
  });

  it("ends an alert at the venue's midnight", async () => {
    const user = await createSubscriber((await createTestRoom(server)).id);
    server.clock.setCurrentTime('2027-01-17T02:59Z');
    await server.jobRunner.runAllJobs();
    expect(await listAlertDates(user)).toEqual([DATE]);

    server.clock.advanceTime(MINUTE_MS);
    expect(await listAlertDates(user)).toEqual([]);
    await server.jobRunner.runAllJobs();
    expect(await listAlertRows(user)).toEqual([]);
  });

  it('ends alerts on account deletion, also those that race it', async () => {
    const room = await createTestRoom(server);
    const user = await createSubscriber(room.id);
    await Promise.all([
      user.api.delete('/me'),
      ...[1, 2, 3, 4].map((dayCount) => addAlert(user, room.id, addDays(DATE, dayCount))),
    ]);
    expect(await listAlertRows(user)).toEqual([]);
  });
});

describe('notification', () => {
  const createOpenGroup = (_server, options) =>
    createPendingBooking(server, { ...options, shareCount: 4 });

  it.each([
    ['an expiry', createPendingBooking, () => runJobsAfter(HOLD_DURATION_MS)],
    ['a group failure', createOpenGroup, () => runJobsAfter(DAY_MS)],
    ["the booker's cancellation", createConfirmedBooking, cancelBooking],
    [
      'cancel-booking',
      createConfirmedBooking,
      ({ booking }) =>
        runBackoffice(server, 'cancel-booking', booking.code, '--reason', 'Phone call'),
    ],
    [
      "the deletion of the holder's account",
      createPendingBooking,
      ({ user }) => user.api.delete('/me'),
    ],
    [
      'a reschedule',
      createConfirmedBooking,
      async ({ user, booking, slot }) =>
        requestReschedule(user, booking, await createOffsetSlot(server, slot, DAY_MS)),
    ],
  ])('follows %s, for that room and venue date only', async (_name, createBooking, releaseSlot) => {
    const slot = await createSlot();
    await createOffsetSlot(server, slot, -HOUR_MS);
    await createOffsetSlot(server, slot, 2 * HOUR_MS);
    const bookingResult = await createBooking(server, { slot });
    const subscribers = [await createSubscriber(slot.roomId), await createSubscriber(slot.roomId)];
    const nextDateSubscriber = await createSubscriber(slot.roomId, '2027-01-17');
    const otherRoomSubscriber = await createSubscriber((await createSlot()).roomId);

    await releaseSlot(bookingResult);
    await server.jobRunner.drainQueue();

    for (const subscriber of subscribers) await expectOneNotification(subscriber, slot);
    await expectPendingAlert(nextDateSubscriber, '2027-01-17');
    await expectPendingAlert(otherRoomSubscriber);
  });

  it('follows open-slots only if it opens a closed slot', async () => {
    const slot = await createSlot();
    const selection = { roomKey: slot.room.roomKey, date: DATE };
    const user = await createSubscriber(slot.roomId);
    await openSlots(server, selection);
    await server.jobRunner.drainQueue();
    await expectPendingAlert(user);

    await closeSlots(server, selection);
    await openSlots(server, selection);
    await server.jobRunner.drainQueue();
    await expectOneNotification(user, slot);
  });

  it('reports a slot of the next date that the released booking overlapped', async () => {
    const slot = await createTestSlot(server, { startsAt: '2027-01-17T02:45Z' });
    const overlappingSlot = await createOffsetSlot(server, slot, 30 * MINUTE_MS);
    const hold = await createPendingBooking(server, { slot });
    const user = await createSubscriber(slot.roomId, '2027-01-17');
    await cancelBooking(hold);
    await server.jobRunner.drainQueue();
    await expectOneNotification(user, overlappingSlot, '2027-01-17');
  });

  const updateRow = (table, id, values) =>
    server.database.updateTable(table).set(values).where('id', '=', id).execute();

  it.each([
    ['is taken again', (slot) => createPendingBooking(server, { slot })],
    ['has left the schedule', ({ id }) => updateRow('slots', id, { isScheduled: false })],
    ['is in an inactive room', ({ roomId }) => updateRow('rooms', roomId, { active: false })],
    ['is within the minimum notice', () => server.clock.setCurrentTime('2027-01-17T01:21Z')],
  ])('keeps the alert if the released slot %s', async (_name, blockSlot) => {
    const slot = await createSlot();
    await createOffsetSlot(server, slot, HOUR_MS);
    const hold = await createPendingBooking(server, { slot });
    const user = await createSubscriber(slot.roomId);
    await cancelBooking(hold);
    await blockSlot(slot);
    await server.jobRunner.drainQueue();
    await expectPendingAlert(user);
  });

  it('notifies each subscriber once when jobs run concurrently', async () => {
    const slot = await createSlot();
    const users = await Promise.all([1, 2, 3, 4, 5].map(() => createSubscriber(slot.roomId)));
    const release = { roomId: slot.roomId, startsAt: STARTS_AT, endsAt: '2027-01-17T02:30:00Z' };
    await Promise.all(Array.from({ length: 8 }, () => notifySubscribers(server, release)));
    for (const user of users) await expectOneNotification(user, slot);
  });

  it('names the room and the date in the mail link and the push data', async () => {
    const slot = await createSlot();
    const hold = await createPendingBooking(server, { slot });
    const mailUser = await createSubscriber(slot.roomId, DATE, { contactChannel: 'email' });
    const pushUser = await createSubscriber(slot.roomId);
    await pushUser.api.put(`/me/device-tokens/${randomUUID()}`, { platform: 'ios', token: 'abc' });
    await cancelBooking(hold);
    await server.jobRunner.drainQueue();

    expect(server.smtpServer.listMailsTo(mailUser.email)).toMatchObject([
      {
        subject: 'A time opened up',
        text: expect.stringContaining(`https://app.example/rooms/${slot.roomId}?date=${DATE}`),
      },
    ]);
    expect(server.pushSender.pushes).toMatchObject([
      {
        body: expect.stringContaining('16 January, 22:30'),
        data: { kind: 'slot_available', refType: 'room', refId: slot.roomId, date: DATE },
      },
    ]);
  });
});
