import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { insertSlotBooking } from '../support/catalog';
import { createTestRoom, createTestSlot } from '../support/factories';
import { startTestServer } from '../support/testServer';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

it("lists each date with an open slot once, in the venue's time zone, through the horizon", async () => {
  const room = await createTestRoom(server);
  const addSlot = (startsAt, isClosed = false) =>
    createTestSlot(server, { room, startsAt, isClosed });
  await addSlot('2027-01-11T14:00Z');
  await addSlot('2027-01-12T20:00Z', true);
  await insertSlotBooking(server, (await addSlot('2027-01-13T20:00Z')).id);
  await addSlot('2027-01-16T20:00Z');
  await addSlot('2027-01-17T01:30Z');
  await addSlot('2027-04-12T01:30Z');
  await addSlot('2027-04-12T20:00Z');

  expect((await server.api.get(`/rooms/${room.id}/open-dates`)).body).toEqual({
    items: ['2027-01-16', '2027-04-11'],
    nextCursor: null,
    initialDay: {
      date: '2027-01-16',
      slots: (await server.api.get(`/rooms/${room.id}/slots?date=2027-01-16`)).body.items,
    },
  });
});

it("returns today's slots as initialDay if no date is open", async () => {
  const slot = await createTestSlot(server, { startsAt: '2027-01-12T01:30Z' });
  await insertSlotBooking(server, slot.id);
  expect((await server.api.get(`/rooms/${slot.roomId}/open-dates`)).body).toMatchObject({
    items: [],
    initialDay: { date: '2027-01-11', slots: [{ id: slot.id, status: 'booked' }] },
  });
});

it('returns no dates for an inactive room and 404 for an unknown room', async () => {
  const room = await createTestRoom(server, { active: false });
  await createTestSlot(server, { room });
  expect((await server.api.get(`/rooms/${room.id}/open-dates`)).body.items).toEqual([]);
  expect((await server.api.get(`/rooms/${randomUUID()}/open-dates`)).status).toBe(404);
});
