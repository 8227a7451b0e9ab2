import { randomUUID } from 'node:crypto';
import {
  createConfirmedBooking,
  createPendingBooking,
} from '../../apps/server/test/support/bookings';
import {
  createTestRoom,
  createTestSlot,
  createTestUser,
} from '../../apps/server/test/support/factories';
import { blockApi, expectNoSeriousAxeViolations, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

test("acceptance 3: shows the room's details and opens the map at the venue's coordinates", async ({
  page,
  context,
  server,
}) => {
  const room = await createTestRoom(server);
  await context.route(/^https:/, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await signIn(page, await createTestUser(server), `/rooms/${room.id}`);
  for (const expectedText of [
    'Go down, if you dare.',
    'Difficulty 4/5',
    '60 min',
    '2–6 players',
    'ARS 20 per player',
    'Calle Falsa 123, Córdoba',
    'Cancel up to 24 hours before the game. The refund goes to your balance.',
  ]) {
    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
  }

  const mapPageEvent = context.waitForEvent('page');
  await page.getByRole('button', { name: 'Open in maps' }).click();
  await expect(await mapPageEvent).toHaveURL(/\/maps\/search\/.*query=-31\.41,-64\.18$/);
});

test('opens on the first open date, marks taken times and suggests another date', async ({
  page,
  server,
}) => {
  const room = await createTestRoom(server);
  const bookedSlot = await createTestSlot(server, { room, startsAt: '2027-01-13T21:00Z' });
  await createConfirmedBooking(server, { slot: bookedSlot });
  await createTestSlot(server, { room, startsAt: '2027-01-13T23:00Z' });
  const lateSlot = await createTestSlot(server, { room, startsAt: '2027-03-20T19:00Z' });
  await signIn(page, await createTestUser(server), `/rooms/${room.id}?date=2020-01-01&players=3`);

  await expect(page.getByRole('radio', { name: '13 January' })).toBeChecked();
  await expect(page.getByRole('button', { name: '18:00 Taken' })).toBeDisabled();
  await expect(page.getByRole('button', { name: '20:00' })).toBeEnabled();
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('radio', { name: '14 January, no open times' }).click();
  await expect(page.getByText('No open times on this day.')).toBeVisible();
  await page.getByRole('button', { name: /See Saturday,? 20 March/ }).click();
  await expect(page.getByRole('radio', { name: '20 March', checked: true })).toBeInViewport();
  await page.getByRole('button', { name: '16:00' }).click();
  await expect(page).toHaveURL(`/checkout/${room.id}/${lateSlot.id}?date=2027-03-20&players=3`);
});

test('resumes the booking of a slot that the player holds', async ({ page, server }) => {
  const user = await createTestUser(server);
  const slot = await createTestSlot(server, { startsAt: '2027-01-13T21:00Z' });
  const { booking } = await createPendingBooking(server, { user, slot });
  await signIn(page, user, `/rooms/${slot.roomId}?date=2027-01-13`);
  await page.getByRole('button', { name: '18:00 Yours' }).click();
  await expect(page).toHaveURL(`/bookings/${booking.id}`);
});

test("requests the slots and reviews without waiting for the room's reply", async ({
  page,
  server,
}) => {
  const room = await createTestRoom(server);
  const roomUrl = `${server.url}/rooms/${room.id}`;
  await signIn(page, await createTestUser(server));
  await page.route(roomUrl, () => {});
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await page.goto(`/rooms/${room.id}?date=2027-01-13`);
  await expect
    .poll(() => requestedUrls)
    .toEqual(
      expect.arrayContaining(
        ['slots?date=2027-01-13', 'open-dates', 'reviews'].map((path) => `${roomUrl}/${path}`),
      ),
    );
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('loads the room, its slots and its reviews with one retry', async ({ page, server }) => {
  const slot = await createTestSlot(server, { startsAt: '2027-01-13T21:00Z' });
  await signIn(page, await createTestUser(server));
  const restoreApi = await blockApi(page, server);
  await page.goto(`/rooms/${slot.roomId}`);
  await expect(page.getByRole('heading', { name: "We can't reach the server" })).toBeVisible();

  await restoreApi();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: '18:00', exact: true })).toBeVisible();
  await expect(page.getByText('No reviews yet.')).toBeVisible();
});

test('pages through the photos', async ({ page, server }) => {
  const room = await createTestRoom(server, { photoHashes: ['a'.repeat(64), 'b'.repeat(64)] });
  await signIn(page, await createTestUser(server), `/rooms/${room.id}`);
  await expect(page.getByRole('button', { name: 'Previous photo' })).toBeDisabled();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test('leads to Explore from an inactive or unknown room', async ({ page, server }) => {
  const room = await createTestRoom(server, { active: false });
  await signIn(page, await createTestUser(server), `/rooms/${room.id}`);
  await expect(page.getByText("This room isn't taking bookings.")).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Pick a time' })).toHaveCount(0);

  for (const roomId of [randomUUID(), 'malformed']) {
    await page.goto(`/rooms/${roomId}`);
    await expect(page.getByRole('heading', { name: "We couldn't find this room" })).toBeVisible();
  }
  await page.getByRole('button', { name: 'Explore rooms' }).click();
  await expect(page.getByRole('heading', { name: 'Explore' })).toBeVisible();
});
