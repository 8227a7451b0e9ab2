import { DAY_MS, SHARE_CLAIM_DURATION_MS } from '@escape-room/contract';
import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import {
  approvePayment,
  createPendingBooking,
  expectApiError,
  payTestShare,
  requestSharePayment,
} from '../support/bookings';
import { createTestRoom, createTestSlot, createTestUser } from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { api, clock, database } = server;
afterAll(() => server.close());

const fetchPage = async ({ inviteUrl }, language = 'en') =>
  (await api.get(inviteUrl, undefined, { 'accept-language': language })).body;
const fetchInvite = async ({ inviteToken }) => (await api.get(`/invites/${inviteToken}`)).body;
const getOpenGraphValue = (html, name) =>
  new RegExp(`property="og:${name}" content="([^"]*)"`).exec(html)[1];

it('renders the summary, the terms and the preview in venue time, in both languages', async () => {
  clock.setCurrentTime('2027-01-11T15:00:00Z');
  const room = await createTestRoom(server, { photoHashes: ['abc'] });
  const slot = await createTestSlot(server, { room, startsAt: new Date('2027-01-17T01:30Z') });
  const { group } = await createPendingBooking(server, { slot, players: 5, shareCount: 3 });

  const html = await fetchPage(group);
  expect(getOpenGraphValue(html, 'title')).toBe('Ana invited you to play El Sótano');
  expect(getOpenGraphValue(html, 'description')).toMatch(/16 Jan, 22:30.*33\.33.*12 Jan, 12:00/);
  expect(getOpenGraphValue(html, 'url')).toBe(group.inviteUrl);
  expect(getOpenGraphValue(html, 'image')).toBe(`${server.url}/room-photos/abc/thumbnail.jpg`);
  expect(html).toMatch(/confirmed booking until Friday,? 15 January, 22:30/);
  expect(html).toContain('Refunds go to your balance');
  expect(html).toContain(`href="https://app.example/join/${group.inviteToken}">Pay my share`);
  expect(html).toContain(`href="escaperoom://join/${group.inviteToken}"`);
  expect(await fetchPage(group, 'es-AR')).toMatch(/16 de enero, 22:30.*33,33.*Pagar mi parte/);
});

it('states that a booking past its cutoff cannot be cancelled', async () => {
  const slot = await createTestSlot(server);
  clock.setCurrentTime(slot.startsAt.getTime() - DAY_MS + 1);
  const { group } = await createPendingBooking(server, { slot, shareCount: 2 });
  expect(await fetchPage(group)).toContain('can’t be cancelled');
});

it('serves a preview image for a room without a photo', async () => {
  const { group } = await createPendingBooking(server, { shareCount: 2 });
  const { body } = await api.get(getOpenGraphValue(await fetchPage(group), 'image'));
  expect((await sharp(body).metadata()).width).toBeGreaterThanOrEqual(300);
});

it('escapes names, and reveals no code, id or contact data', async () => {
  const user = await createTestUser(server, { name: '"><b>Ana Pérez' });
  const { booking, group } = await createPendingBooking(server, { user, shareCount: 3 });
  await payTestShare(server, group);
  const html = await fetchPage(group);
  expect(html).not.toContain('<b>');
  const publicText = html + JSON.stringify(await fetchInvite(group));
  for (const privateValue of [booking.code, booking.id, user.id, user.email, 'Pérez', 'Bruno']) {
    expect(publicText).not.toContain(privateValue);
  }
});

it('changes nothing when fetched, yet reports an overdue claim and a passed deadline', async () => {
  const { group } = await createPendingBooking(server, { shareCount: 2 });
  await requestSharePayment(await createTestUser(server), group);
  const visitor = await createTestUser(server);
  const readTables = () =>
    Promise.all(
      ['bookings', 'bookingGroups', 'groupMembers', 'shares', 'shareClaims', 'payments'].map(
        (tableName) => database.selectFrom(tableName).selectAll().execute(),
      ),
    );
  const initialTables = await readTables();

  await visitor.api.get(group.inviteUrl);
  await visitor.api.get(`/invites/${group.inviteToken}`);
  expect(await fetchPage(group)).toContain('No share is free right now');
  clock.advanceTime(SHARE_CLAIM_DURATION_MS);
  expect(await fetchInvite(group)).toMatchObject({ status: 'open', availableShareCount: 1 });
  clock.setCurrentTime(group.deadline);
  expect((await fetchInvite(group)).status).toBe('failed');
  expect(await fetchPage(group)).toContain('This group has closed');
  expect(await readTables()).toEqual(initialTables);
});

it('has a message for each later state, and no payment button', async () => {
  const { user, booking, group, payment } = await createPendingBooking(server, { shareCount: 2 });
  const steps = {
    'Only the organiser’s share is left': () => payTestShare(server, group),
    'Everyone has paid': () => approvePayment(server, payment.id),
    'This group has closed': () => user.api.post(`/bookings/${booking.id}/cancel`),
  };
  for (const [expectedMessage, runStep] of Object.entries(steps)) {
    await runStep();
    const html = await fetchPage(group);
    expect(html).toContain(expectedMessage);
    expect(html).not.toContain('Pay my share');
  }
});

it('returns 404 for an unknown link', async () => {
  expectApiError(await api.get('/invites/unknown'), 404, 'not_found');
  for (const token of ['unknown', '%00']) {
    expect(await api.get(`/join/${token}`)).toMatchObject({
      status: 404,
      body: expect.stringContaining('No encontramos esta invitación'),
    });
  }
});
