import { afterAll, describe, expect, it } from 'vitest';
import { expectApiError } from '../support/bookings';
import {
  createTestRoom,
  createTestSlot,
  createTestUser,
  createTestVenue,
} from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

async function listAllRooms(query, { api } = server) {
  const { body } = await api.get(`/rooms?${new URLSearchParams(query)}`);
  const cursor = body.nextCursor;
  return [...body.items, ...(cursor ? await listAllRooms({ ...query, cursor }, { api }) : [])];
}

const searchNames = async (searchText) =>
  (await listAllRooms({ searchText })).map(({ name }) => name).sort();

describe('searchText', async () => {
  const venue = await createTestVenue(server, { name: 'Enigma Güemes' });
  for (const name of ['El Ñandú', '100% Terror', 'Zona_X', 'C:\\Virus', "Joe's Bar"]) {
    await createTestRoom(server, { venue, name });
  }
  await createTestRoom(server, { venue, name: 'Ñandú II', active: false });

  it.each([
    ['NANDU', ['El Ñandú']],
    ['ÑANDÚ'.normalize('NFD'), ['El Ñandú']],
    ['andu', ['El Ñandú']],
    ['  guemes \t ñandú el ', ['El Ñandú']],
    ['térror', ['100% Terror']],
    ['%', ['100% Terror']],
    ['％', ['100% Terror']],
    ['_', ['Zona_X']],
    ['\\', ['C:\\Virus']],
    ['joe’s', ["Joe's Bar"]],
    ['t%r', []],
    ['t_rror', []],
    ['elnandu', []],
    ['ñandú terror', []],
  ])('%j matches %j', async (searchText, expectedNames) => {
    expect(await searchNames(searchText)).toEqual(expectedNames);
  });

  it.each(['', '  ', '\u0301'])('does not filter by %j', async (searchText) => {
    expect(await listAllRooms({ searchText, limit: 100 })).toEqual(
      await listAllRooms({ limit: 100 }),
    );
  });

  it('follows a renamed room, a renamed venue and a change of venue', async () => {
    const room = await createTestRoom(server, { name: 'Cripta' });
    const updateRow = (table, id, values) =>
      server.database.updateTable(table).set(values).where('id', '=', id).execute();
    await updateRow('rooms', room.id, { name: 'Faro' });
    await updateRow('venues', room.venueId, { name: 'Candado' });
    expect([await searchNames('candado faro'), await searchNames('cripta')]).toEqual([
      ['Faro'],
      [],
    ]);
    await updateRow('rooms', room.id, { venueId: venue.id });
    expect([await searchNames('enigma faro'), await searchNames('candado')]).toEqual([
      ['Faro'],
      [],
    ]);
  });
});

it('treats an invalid token as no session', async () => {
  const headers = { authorization: 'Bearer invalid' };
  expect((await server.api.get('/rooms', undefined, headers)).status).toBe(200);
  expectApiError(
    await server.api.get('/rooms?excludePlayed=true', undefined, headers),
    401,
    'unauthorized',
  );
});

it.each([
  ['excludePlayed=true', 401, 'unauthorized'],
  ['excludePlayed=maybe', 400, 'invalid_input'],
  [`searchText=${'a'.repeat(101)}`, 400, 'invalid_input'],
])('refuses %s without a session', async (query, expectedStatus, expectedCode) => {
  expectApiError(await server.api.get(`/rooms?${query}`), expectedStatus, expectedCode);
});

describe('combined filters', async () => {
  const user = await createTestUser(server);
  const playedRoomIds = [];
  const venues = await Promise.all(
    ['Córdoba', 'Córdoba', 'Rosario'].map((city, index) =>
      createTestVenue(server, { city, lat: -31 - index / 10 }),
    ),
  );
  // "mision" exceeds MAX_SELECTIVE_MATCH_COUNT and "mision 1" does not, so both plans run.
  for (let index = 0; index < 110; index++) {
    const room = await createTestRoom(server, {
      venue: venues[index % 3],
      name: `Misión ${index}`,
      type: index % 2 ? 'horror' : 'kids',
      ratingAvg: index % 5,
      maxPlayers: 2 + (index % 7),
    });
    if (index % 4 > 0) await createTestSlot(server, { room });
    if (index % 11 < 3) {
      await user.api.put(`/me/played/${room.id}`);
      playedRoomIds.push(room.id);
    }
  }
  const ORIGIN = { lat: -31.12, lng: -64.18 };
  const FILTERS = { city: 'cordoba', type: 'kids', players: 4, date: '2027-01-14' };

  it.each([{}, ORIGIN, FILTERS, { ...FILTERS, ...ORIGIN }])(
    'keeps the cards and the order of %j across pages',
    async (query) => {
      const rooms = await listAllRooms({ ...query, limit: 100 });
      for (const [searchText, namePattern] of [
        ['', /./],
        ['mision', /^Misión/],
        ['1 mision', /^Misión.*1/],
      ]) {
        for (const excludePlayed of [false, true]) {
          const expectedRooms = rooms.filter(
            ({ id, name }) =>
              namePattern.test(name) && !(excludePlayed && playedRoomIds.includes(id)),
          );
          const limit = Math.ceil(expectedRooms.length / 3);
          expect(await listAllRooms({ ...query, searchText, excludePlayed, limit }, user)).toEqual(
            expectedRooms,
          );
        }
      }
    },
  );

  it("keeps another account's played rooms", async () => {
    const rooms = await listAllRooms(
      { excludePlayed: true, limit: 100 },
      await createTestUser(server),
    );
    expect(rooms.map(({ id }) => id)).toEqual(expect.arrayContaining(playedRoomIds));
  });
});
