import { DAY_MS, HOUR_MS, MINUTE_MS } from '@escape-room/contract';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { findInviteUrl, findNextReminderTime } from '../../dev/page/queries';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../dev/seed/demoAccounts';
import { provideScannableTicket } from '../../dev/seed/provideScannableTicket';
import { seedDemoData } from '../../dev/seed/seedDemoData';
import { formatQrPayload } from '../../src/features/bookings/ticketCredentials';
import { signIn } from '../support/accounts';
import { createApiClient } from '../support/apiClient';
import { expectIntegrity, payTestShare } from '../support/bookings';
import { scanTicket } from '../support/checkIns';
import { readAllTables } from '../support/storedData';
import { startTestServer } from '../support/testServer';

/** The first seed converts every photo of the demo catalog. */
const SEED_TIMEOUT_MS = 10 * MINUTE_MS;

const server = await startTestServer();
afterAll(() => server.close());

async function signInDemoUser({ email }) {
  return {
    api: createApiClient(server.url, (await signIn(server, email, DEMO_PASSWORD)).body.token),
  };
}

const listItems = async ({ api }, path) => (await api.get(path)).body.items;
const listStatuses = async (user, path) =>
  (await listItems(user, path)).map(({ status }) => status);

beforeAll(async () => {
  // 04:30 in Argentina: every venue is closed, and the Game Master's day is the previous date.
  server.clock.setCurrentTime('2027-01-12T07:30:00Z');
  vi.spyOn(console, 'log').mockReturnValue();
  const { fileStorage } = server;
  // The finish photo is written near the end of the seed.
  const writeFile = (key, content) =>
    key.includes('finish-photos')
      ? Promise.reject(new Error('interrupted'))
      : fileStorage.writeFile(key, content);
  const initialTables = await readAllTables(server);
  await expect(
    seedDemoData({ ...server, fileStorage: { ...fileStorage, writeFile } }),
  ).rejects.toThrow('interrupted');
  expect({ ...(await readAllTables(server)), 'public.rate_limits': [] }).toEqual(initialTables);

  await Promise.all([seedDemoData(server), seedDemoData(server)]);
}, SEED_TIMEOUT_MS);

it('is consistent after an interrupted seed and two concurrent ones, and sends no mail', async () => {
  await server.jobRunner.runAllJobs();
  await expectIntegrity(server);
  expect(server.smtpServer.mails).toEqual([]);
  const rooms = await listItems(server, '/rooms?limit=100');
  expect(rooms.filter(({ ratingCount }) => ratingCount > 0)).toHaveLength(22);
  expect(new Set(rooms.map(({ ratingAvg }) => ratingAvg)).size).toBeGreaterThan(8);
});

it('fills the lists of the player and the Game Master', async () => {
  const player = await signInDemoUser(DEMO_ACCOUNTS.player);
  expect((await player.api.get('/me')).body.balanceCents).toBe(3_000_000);
  expect(await listStatuses(player, '/bookings')).toEqual(['confirmed', 'pending_payment']);
  expect((await listItems(player, '/bookings?period=past'))[0]).toMatchObject({
    status: 'completed',
    review: null,
    finishPhotoUpdatedAt: expect.any(String),
  });
  for (const path of ['/me/favourites', '/me/played'])
    expect(await listItems(player, path)).toHaveLength(3);
  for (const path of ['/notifications', '/me/balance-entries']) {
    const instants = [
      server.clock.getCurrentTime().toISOString(),
      ...(await listItems(player, path)).map(({ createdAt }) => createdAt),
    ];
    expect(instants.length).toBeGreaterThan(5);
    expect(instants).toEqual(instants.toSorted().reverse());
  }
  expect(
    await listItems(await signInDemoUser(DEMO_ACCOUNTS.gameMaster), '/gm/bookings'),
  ).toHaveLength(5);
});

it("sends the player's next reminder while the friend can still complete the group", async () => {
  server.clock.setCurrentTime(await findNextReminderTime(server));
  await server.jobRunner.runAllJobs();
  const player = await signInDemoUser(DEMO_ACCOUNTS.player);
  expect((await listItems(player, '/notifications'))[0].kind).toBe('reminder');

  const inviteToken = (await findInviteUrl(server)).split('/').at(-1);
  await payTestShare(server, { inviteToken }, { user: await signInDemoUser(DEMO_ACCOUNTS.friend) });
  expect(await listStatuses(player, '/bookings')).toEqual(['confirmed', 'confirmed']);
});

it('provides a valid ticket at any time, and the same one until it is scanned', async () => {
  for (const durationMs of [0, 0, 0, 5 * HOUR_MS, 7 * HOUR_MS, 7 * HOUR_MS, 200 * DAY_MS]) {
    server.clock.advanceTime(durationMs);
    const [ticket, concurrentTicket] = await Promise.all([
      provideScannableTicket(server),
      provideScannableTicket(server),
    ]);
    expect(concurrentTicket.id).toBe(ticket.id);
    const { body } = await scanTicket(await signInDemoUser(DEMO_ACCOUNTS.gameMaster), {
      qrPayload: formatQrPayload(ticket),
    });
    expect(body.checkInStatus).toBe('checked_in');
  }
  await expectIntegrity(server);
});
