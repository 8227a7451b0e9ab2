import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { isBookingPaid } from '@escape-room/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { resolvePackagePath } from '../../src/packagePath';
import { createApiClient } from '../support/apiClient';
import { expectIntegrity, requestReschedule } from '../support/bookings';
import { listSlots } from '../support/catalog';
import { TEST_PASSWORD } from '../support/factories';
import { parsePdf } from '../support/pdf';
import { startTestServer } from '../support/testServer';

/**
 * The database, storage directory and API responses of a server whose last migration was 0011. It
 * has a booking in each status and a group in each status. Never regenerate or edit the data.
 */
const FIXTURE_DIRECTORY = resolvePackagePath('test/fixtures/schema-0011');

const getFixturePath = (...segments) => path.join(FIXTURE_DIRECTORY, ...segments);
const { currentTime, responsesByEmail } = JSON.parse(
  await readFile(getFixturePath('responses.json'), 'utf8'),
);
const server = await startTestServer();
afterAll(() => server.close());

beforeAll(async () => {
  const dumpSql = await readFile(getFixturePath('database.sql'), 'utf8');
  const client = await server.pool.connect();
  await client
    .query(`DROP SCHEMA public, graphile_worker CASCADE; CREATE SCHEMA public; ${dumpSql}`)
    // The dump changes the session's search_path, so the connection is destroyed.
    .finally(() => client.release(true));
  await cp(getFixturePath('storage'), server.storageDirectory, { recursive: true });
  server.clock.setCurrentTime(currentTime);
  expect((await migrateDatabase(server))[0]).toMatch(/^0012_/);
});

async function signIn(email) {
  const { body } = await server.api.post('/auth/login', { email, password: TEST_PASSWORD });
  return createApiClient(server.url, body.token);
}

async function downloadFile(api, urlRoute) {
  const { status, body } = await api.get((await api.get(urlRoute)).body.url);
  expect(status).toBe(200);
  return body;
}

const listBookings = (responses) =>
  ['upcoming', 'past'].flatMap((period) => responses[`/bookings?period=${period}`].items);

it.each(Object.entries(responsesByEmail))(
  'keeps the bookings, groups, balance and files of %s',
  async (email, expectedResponses) => {
    const api = await signIn(email);
    for (const [route, expectedBody] of Object.entries(expectedResponses)) {
      const bodyJson = JSON.stringify((await api.get(route)).body).replaceAll(server.url, '');
      expect(JSON.parse(bodyJson), route).toMatchObject(expectedBody);
    }
    for (const { id, status, qrPayload } of listBookings(expectedResponses)) {
      if (!isBookingPaid(status)) continue;
      const pdf = await parsePdf(await downloadFile(api, `/bookings/${id}/pdf-url`));
      expect(pdf.qrPayload).toBe(qrPayload);
      if (status === 'completed') await downloadFile(api, `/bookings/${id}/finish-photo-url`);
    }
  },
);

it('finds an existing room by name', async () => {
  const { body } = await server.api.get('/rooms?searchText=sotano+llave');
  expect(body.items).toMatchObject([{ name: 'El Sótano', ratingCount: 1 }]);
});

it('reschedules, cancels and expires existing bookings without breaking an invariant', async () => {
  await expectIntegrity(server);
  const api = await signIn('ana@example.com');
  const booking = listBookings(responsesByEmail['ana@example.com']).find(
    ({ status }) => status === 'confirmed',
  );
  const [slot] = await listSlots(server, booking.room.id, '2027-01-16');
  expect((await requestReschedule({ api }, booking, slot)).body.startsAt).toBe(slot.startsAt);
  expect((await api.post(`/bookings/${booking.id}/cancel`)).body.status).toBe('cancelled');

  server.clock.setCurrentTime('2027-01-15T00:00Z');
  await server.jobRunner.runAllJobs();
  const rows = await server.database.selectFrom('bookings').select('status').distinct().execute();
  expect(rows.map(({ status }) => status).sort()).toEqual(['cancelled', 'completed', 'expired']);
  await expectIntegrity(server);
});
