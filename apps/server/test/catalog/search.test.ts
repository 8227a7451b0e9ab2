import { catalogEndpoints } from '@escape-room/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { insertSlotBooking } from '../support/catalog';
import { createTestRoom, createTestSlot, createTestVenue } from '../support/factories';
import { startTestServer } from '../support/testServer';

const PHOTO_HASH = 'a'.repeat(64);
let server;
let rooms;

beforeAll(async () => {
  server = await startTestServer();
  const centre = await createTestVenue(server);
  const north = await createTestVenue(server, { lat: -31.31 });
  const rosario = await createTestVenue(server, { city: 'Rosario', lat: -32.95, lng: -60.65 });
  const salta = await createTestVenue(server, { city: 'Salta' });
  const overridesByName = {
    basement: { venue: centre, ratingAvg: 4.2, photoHashes: [PHOTO_HASH] },
    jungle: { venue: north, ratingAvg: 14 / 3, type: 'adventure' },
    party: { venue: north, ratingAvg: 3, type: 'kids', minPlayers: 6, maxPlayers: 10 },
    river: { venue: rosario, ratingAvg: 5 },
    inactive: { venue: salta, active: false },
  };
  rooms = {};
  for (const [name, overrides] of Object.entries(overridesByName)) {
    rooms[name] = await createTestRoom(server, { name, ...overrides });
  }
});
afterAll(() => server.close());

async function searchRooms(query) {
  const { body } = await server.api.get(`/rooms?${new URLSearchParams(query)}`);
  expect(body).toEqual(catalogEndpoints.searchRooms.response.safeParse(body).data);
  return body;
}

const searchRoomNames = async (query) => (await searchRooms(query)).items.map(({ name }) => name);
const encodeCursor = (sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url');

describe('GET /cities', () => {
  it('lists each city that has an active room, at the centroid of its venues', async () => {
    const timeZone = 'America/Argentina/Cordoba';
    expect((await server.api.get('/cities')).body).toEqual({
      items: [
        { name: 'Córdoba', lat: expect.closeTo(-31.36), lng: -64.18, timeZone },
        { name: 'Rosario', lat: -32.95, lng: -60.65, timeZone },
      ],
      nextCursor: null,
    });
  });
});

describe('GET /rooms/:id', () => {
  it('returns the room with its photos and the public fields of its venue', async () => {
    const { body } = await server.api.get(`/rooms/${rooms.basement.id}`);
    expect(body).toEqual(catalogEndpoints.getRoom.response.parse(body));
    expect(body).toMatchObject({
      description: { es: 'Bajá, si te animás.', en: 'Go down, if you dare.' },
      photos: [`${server.url}/room-photos/${PHOTO_HASH}/full.jpg`],
      venue: { lat: -31.41, timeZone: 'America/Argentina/Cordoba', cancellationCutoffHours: 24 },
    });
    const { items } = await searchRooms({ city: 'Córdoba', type: 'horror' });
    expect(items[0].thumbnailUrl).toBe(body.thumbnailUrl);
  });

  it('returns an inactive room, and 404 for an unknown one', async () => {
    expect((await server.api.get(`/rooms/${rooms.inactive.id}`)).body.active).toBe(false);
    expect((await server.api.get(`/rooms/${rooms.inactive.venueId}`)).status).toBe(404);
  });
});

describe('GET /rooms', () => {
  it.each([
    [{}, ['river', 'jungle', 'basement', 'party']],
    [{ city: 'Córdoba' }, ['jungle', 'basement', 'party']],
    [{ city: ' CORDOBA' }, ['jungle', 'basement', 'party']],
    [{ city: 'CÓRDOBA', players: 4 }, ['jungle', 'basement']],
    [{ city: 'Córdoba', players: 6 }, ['jungle', 'basement', 'party']],
    [{ players: 11 }, []],
    [{ type: 'horror' }, ['river', 'basement']],
    [{ city: "x' OR '1'='1" }, []],
    [{ lat: -31.42, lng: -64.18, players: 2 }, ['basement', 'jungle', 'river']],
    [{ lat: -31.3, lng: -64.18, players: 2, city: 'cordoba' }, ['jungle', 'basement']],
    [{ lat: 5e-324, lng: 0, type: 'horror' }, ['river', 'basement']],
  ])('filters and sorts by %j', async (query, expectedNames) => {
    expect(await searchRoomNames(query)).toEqual(expectedNames);
  });

  it('returns the great-circle distance', async () => {
    const { items } = await searchRooms({ lat: -31.41, lng: -64.18, players: 2 });
    expect(items.map((item) => Math.round(item.distanceKm))).toEqual([0, 11, 374]);
  });

  it('lists the next open slots, and with a date only the rooms that have one on it', async () => {
    const createSlot = (room, time, overrides = {}) =>
      createTestSlot(server, { room, startsAt: new Date(`2027-01-${time}-03:00`), ...overrides });
    for (const time of ['11T12:05', '15T20:00', '16T22:30', '17T00:30', '18T20:00']) {
      await createSlot(rooms.basement, time);
    }
    await insertSlotBooking(server, (await createSlot(rooms.jungle, '16T18:00')).id);
    await createSlot(rooms.party, '16T18:00', { isClosed: true });
    await createSlot(rooms.inactive, '16T18:00');

    const listStartTimes = async (query) =>
      (await searchRooms(query)).items.map((item) => item.nextSlots.map((slot) => slot.startsAt));
    expect(await listStartTimes({ city: 'Córdoba' })).toEqual([
      [],
      ['2027-01-15T23:00:00.000Z', '2027-01-17T01:30:00.000Z', '2027-01-17T03:30:00.000Z'],
      [],
    ]);
    expect(await listStartTimes({ date: '2027-01-16' })).toEqual([['2027-01-17T01:30:00.000Z']]);
    expect(await listStartTimes({ date: '2027-01-11' })).toEqual([]);
  });

  it('lists no room on a date before today or more than 90 days ahead', async () => {
    for (const date of ['2027-01-10', '2027-04-11', '2027-04-12']) {
      await createTestSlot(server, {
        room: rooms.river,
        startsAt: new Date(`${date}T23:00-03:00`),
      });
    }
    expect(await searchRoomNames({ date: '2027-01-10' })).toEqual([]);
    expect(await searchRoomNames({ date: '2027-04-11' })).toEqual(['river']);
    expect(await searchRoomNames({ date: '2027-04-12' })).toEqual([]);
  });

  it.each([
    ['Mendoza', {}],
    ['Ushuaia', { lat: -33.3, lng: -61.7 }],
  ])('pages through equal sort values without a gap or a repeat (%s %j)', async (city, query) => {
    for (const lat of [-32.1, -32.1, -32.7]) {
      const venue = await createTestVenue(server, { city, lat });
      for (const ratingAvg of [0, 0, 13 / 3]) await createTestRoom(server, { venue, ratingAvg });
    }
    const items = [];
    let cursor;
    do {
      const page = await searchRooms({ city, limit: 2, ...query, ...(cursor && { cursor }) });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(items).toHaveLength(9);
    expect(items).toEqual((await searchRooms({ city, ...query })).items);
  });

  it.each([
    ['players', 'players=13'],
    ['type', 'type=comedy'],
    ['date', 'date=2027-02-30'],
    ['lng', 'lat=1'],
    ['city', 'city=%00'],
    ['cursor', 'cursor=abc'],
    ['cursor', `cursor=${encodeCursor([1, 'not-a-uuid'])}`],
  ])('returns 400 that names %s for %s', async (fieldName, queryString) => {
    const { status, body } = await server.api.get(`/rooms?${queryString}`);
    expect([status, Object.keys(body.error.fieldErrors)]).toEqual([400, [fieldName]]);
  });
});
