import { HOLD_DURATION_MS } from '@escape-room/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { insertSlotBooking, listSlots, listSlotStatuses } from '../support/catalog';
import { createTestRoom, createTestSlot } from '../support/factories';
import { startTestServer } from '../support/testServer';

const DATE = '2027-01-16';
let server;
let room;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.setCurrentTime('2027-01-11T15:00:00Z');
  room = await createTestRoom(server);
});
afterAll(() => server.close());

const createSlot = (time, { date = DATE, ...overrides } = {}) =>
  createTestSlot(server, { room, startsAt: new Date(`${date}T${time}-03:00`), ...overrides });
const listStatuses = (date = DATE) => listSlotStatuses(server, room.id, date);

describe('GET /rooms/:id/slots', () => {
  it("lists a slot under its date in the venue's time zone", async () => {
    const { id } = await createTestSlot(server, { room, startsAt: new Date('2027-01-17T01:30Z') });
    expect(await listSlots(server, room.id, '2027-01-16')).toEqual([
      { id, startsAt: '2027-01-17T01:30:00.000Z', status: 'open', holdUntil: null },
    ]);
    expect(await listSlots(server, room.id, '2027-01-17')).toEqual([]);
  });

  it('derives each status, in order of start', async () => {
    await createSlot('20:00', { isClosed: true });
    await insertSlotBooking(server, (await createSlot('19:00')).id);
    await insertSlotBooking(server, (await createSlot('18:00')).id, { status: 'pending_payment' });
    await insertSlotBooking(server, (await createSlot('17:00')).id, { status: 'cancelled' });
    await createSlot('16:00', { isScheduled: false });
    expect(await listStatuses()).toEqual([
      '17:00 open',
      '18:00 held',
      '19:00 booked',
      '20:00 closed',
    ]);
  });

  it('opens a held slot at holdUntil, before any job runs', async () => {
    await insertSlotBooking(server, (await createSlot('18:00')).id, { status: 'pending_payment' });
    server.clock.advanceTime(HOLD_DURATION_MS - 1);
    expect(await listSlots(server, room.id, DATE)).toMatchObject([
      { status: 'held', holdUntil: '2027-01-11T15:10:00.000Z' },
    ]);
    server.clock.advanceTime(1);
    expect(await listSlots(server, room.id, DATE)).toMatchObject([
      { status: 'open', holdUntil: null },
    ]);
  });

  it('omits a slot that overlaps a held, booked or closed one, but not an adjacent one', async () => {
    await insertSlotBooking(server, (await createSlot('10:00')).id, { status: 'pending_payment' });
    await insertSlotBooking(server, (await createSlot('14:00')).id);
    await createSlot('18:00', { isClosed: true });
    for (const time of ['09:01', '13:00', '14:59', '15:00', '17:00', '17:01', '18:59', '19:00']) {
      await createSlot(time);
    }
    expect(await listStatuses()).toEqual([
      '10:00 held',
      '13:00 open',
      '14:00 booked',
      '15:00 open',
      '17:00 open',
      '18:00 closed',
      '19:00 open',
    ]);
  });

  it('closes a slot after the minimum notice, and omits it once it has started', async () => {
    await createSlot('18:00');
    server.clock.setCurrentTime(`${DATE}T17:50-03:00`);
    expect(await listStatuses()).toEqual(['18:00 open']);
    server.clock.advanceTime(1);
    expect(await listStatuses()).toEqual(['18:00 closed']);
    server.clock.setCurrentTime(`${DATE}T18:00-03:00`);
    expect(await listStatuses()).toEqual([]);
  });

  it("advances the 90-day horizon at the venue's midnight", async () => {
    await createSlot('23:00', { date: '2027-04-12' });
    server.clock.setCurrentTime('2027-01-11T23:59:59-03:00');
    expect(await listStatuses('2027-04-12')).toEqual([]);
    server.clock.setCurrentTime('2027-01-12T00:00-03:00');
    expect(await listStatuses('2027-04-12')).toEqual(['23:00 open']);
  });

  it('lists no slot of an inactive room, and returns 404 for an unknown room', async () => {
    room = await createTestRoom(server, { active: false });
    await createSlot('18:00');
    expect(await listStatuses()).toEqual([]);
    expect((await server.api.get(`/rooms/${room.venueId}/slots?date=${DATE}`)).status).toBe(404);
  });
});
