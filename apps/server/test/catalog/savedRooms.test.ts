import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@escape-room/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestRoom, createTestUser } from '../support/factories';
import { startTestServer } from '../support/testServer';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe.each([
  ['/me/favourites', 'favouriteRoomIds'],
  ['/me/played', 'playedRoomIds'],
])('%s', (path, idsField) => {
  it('adds and removes a room idempotently, for the caller only', async () => {
    const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];
    const { id } = await createTestRoom(server);
    expect((await user.api.put(`${path}/${id}`)).status).toBe(204);
    expect((await user.api.put(`${path}/${id}`)).status).toBe(204);
    expect((await otherUser.api.delete(`${path}/${id}`)).status).toBe(204);

    expect((await otherUser.api.get(path)).body.items).toEqual([]);
    expect((await user.api.get(path)).body.items).toMatchObject([
      { id, roomId: id, name: 'El Sótano', pricePerPlayerCents: 2000, venue: { city: 'Córdoba' } },
    ]);
    expect((await user.api.get('/me/saved-room-ids')).body).toEqual({
      favouriteRoomIds: [],
      playedRoomIds: [],
      [idsField]: [id],
    });

    await user.api.delete(`${path}/${id}`);
    expect((await user.api.get(path)).body).toEqual({ items: [], nextCursor: null });
  });

  it('pages newest first through rooms saved at the same time', async () => {
    const user = await createTestUser(server);
    const roomIds = [];
    for (const delayMs of [0, 0, 0, DAY_MS]) {
      server.clock.advanceTime(delayMs);
      roomIds.unshift((await createTestRoom(server)).id);
      await user.api.put(`${path}/${roomIds[0]}`);
    }
    const { body: firstPage } = await user.api.get(`${path}?limit=2`);
    const { body: lastPage } = await user.api.get(`${path}?limit=2&cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual([
      roomIds[0],
      ...roomIds.slice(1).sort().reverse(),
    ]);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('refuses an unknown room, an invalid cursor and a signed-out caller', async () => {
    const user = await createTestUser(server);
    expect((await user.api.put(`${path}/${randomUUID()}`)).status).toBe(404);
    expect((await user.api.get(`${path}?cursor=abc`)).status).toBe(400);
    expect((await server.api.get(path)).status).toBe(401);
  });
});

it("dates a played mark in the venue's time zone", async () => {
  server.clock.setCurrentTime('2027-01-17T01:30Z');
  const user = await createTestUser(server);
  await user.api.put(`/me/played/${(await createTestRoom(server)).id}`);
  expect((await user.api.get('/me/played')).body.items[0].playedOn).toBe('2027-01-16');
});
