import { ROOM_TYPES } from '@escape-room/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { seedDemoData } from '../../dev/seed/seedDemoData';
import { startTestServer } from '../support/testServer';

let server;

beforeAll(async () => {
  server = await startTestServer();
  await Promise.all([seedDemoData(server), seedDemoData(server)]);
});
afterAll(() => server.close());

it('seeds 24 illustrated, bookable rooms of every type in 3 cities', async () => {
  const { items: rooms } = (await server.api.get('/rooms?limit=100')).body;
  expect(rooms.filter((room) => room.thumbnailUrl && room.nextSlots.length > 0)).toHaveLength(24);
  expect(new Set(rooms.map((room) => room.type))).toEqual(new Set(ROOM_TYPES));
  expect((await server.api.get('/cities')).body.items).toHaveLength(3);
});

it('seeds a demo player whose balance equals the sum of their ledger entries', async () => {
  const { body } = await server.api.post('/auth/login', {
    email: 'demo@example.com',
    password: 'demo1234',
  });
  const entries = await server.database
    .selectFrom('balanceEntries')
    .select('amountCents')
    .where('userId', '=', body.user.id)
    .execute();
  expect(body.user.balanceCents).toBeGreaterThan(0);
  expect(entries.reduce((sum, entry) => sum + entry.amountCents, 0)).toBe(body.user.balanceCents);
});
