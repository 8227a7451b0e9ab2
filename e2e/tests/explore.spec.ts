import { DEFAULT_PAGE_SIZE } from '@escape-room/contract';
import { createConfirmedBooking } from '../../apps/server/test/support/bookings';
import {
  createTestRoom,
  createTestSlot,
  createTestUser,
} from '../../apps/server/test/support/factories';
import { blockApi, expectNoSeriousAxeViolations, signIn, waitUntilStored } from '../support/app';
import {
  createIsolatedVenue,
  getRoomCard,
  increasePlayerCount,
  listRowTexts,
  selectCity,
} from '../support/explore';
import { expect, test } from '../support/fixtures';

async function openExplore(page, server, venue, userOverrides = {}) {
  await signIn(page, await createTestUser(server, userOverrides));
  await selectCity(page, venue.city);
}

test('acceptance 2: shows 2 of 3 cards for 4 players when one room is for 6 to 10', async ({
  page,
  server,
}) => {
  const venue = await createIsolatedVenue(server);
  await createTestRoom(server, { venue, name: 'El Sótano' });
  await createTestRoom(server, { venue, name: 'El Faro' });
  await createTestRoom(server, { venue, name: 'El Estadio', minPlayers: 6, maxPlayers: 10 });
  await openExplore(page, server, venue);
  await expect(page.getByRole('group', { name: 'Players' })).toHaveText('Any');
  await expect(page.getByRole('article')).toHaveCount(3);

  await increasePlayerCount(page, 4);

  await expect(page.getByRole('group', { name: 'Players' })).toHaveText('4');
  await expect(page.getByRole('article')).toHaveCount(2);
  await expect(getRoomCard(page, 'El Estadio')).toHaveCount(0);
  await expectNoSeriousAxeViolations(page);
});

test('starts from the play preferences, and resets an empty result', async ({ page, server }) => {
  const venue = await createIsolatedVenue(server);
  await createTestRoom(server, { venue });
  await openExplore(page, server, venue, { preferredPlayers: 9, favouriteTypes: ['kids'] });
  await expect(page.getByRole('group', { name: 'Players' })).toHaveText('9');
  await expect(page.getByRole('radio')).toHaveText([
    'All',
    'Kids',
    'Horror',
    'Adventure',
    'Mystery',
    'Sci-fi',
    'Other',
  ]);
  await page.getByRole('radio', { name: 'Kids' }).click();
  await expect(page.getByRole('heading', { name: 'No rooms match' })).toBeVisible();

  await page.getByRole('button', { name: 'Reset filters' }).click();

  await expect(page.getByRole('article')).toHaveCount(1);
  await expect(page.getByRole('radio', { name: 'All' })).toBeChecked();
  await expect(page.getByRole('group', { name: 'Players' })).toHaveText('Any');
});

test('lists a slot at 2027-01-17T01:30Z under 16 January at 22:30', async ({ page, server }) => {
  const venue = await createIsolatedVenue(server);
  const room = await createTestRoom(server, { venue });
  await createTestSlot(server, { room, startsAt: '2027-01-17T01:30Z' });
  await openExplore(page, server, venue);

  await page.getByRole('button', { name: 'Date: Any date' }).click();
  await page.getByRole('radio', { name: '17 January' }).click();
  await expect(page.getByRole('heading', { name: 'No rooms match' })).toBeVisible();
  await page.getByRole('button', { name: /^Date:/ }).click();
  await page.getByRole('radio', { name: '16 January' }).click();
  await expect(page.getByRole('button', { name: /22:30 Sat,? 16 Jan/ })).toBeVisible();

  await page.getByRole('link', { name: room.name }).click();
  await expect(page.getByRole('radio', { name: '16 January' })).toBeChecked();
  await expect(page.getByRole('button', { name: '22:30', exact: true })).toBeEnabled();
});

test("offers dates from today to 90 days ahead in the venue's zone", async ({ page, server }) => {
  // It is already 12 January in UTC and in the browser's time zone.
  await server.clock.setCurrentTime('2027-01-12T01:00Z');
  await signIn(page, await createTestUser(server));
  await page.getByRole('button', { name: 'Date: Any date' }).click();
  await expect(page.getByRole('radio', { name: '10 January' })).toBeDisabled();
  await expect(page.getByRole('radio', { name: '11 January' })).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  await expectNoSeriousAxeViolations(page);

  for (const expectedMonth of ['February', 'March', 'April']) {
    await page.getByRole('button', { name: 'Next month' }).click();
    await expect(page.getByText(`${expectedMonth} 2027`)).toBeVisible();
  }
  await expect(page.getByRole('radio', { name: '11 April' })).toBeEnabled();
  await expect(page.getByRole('radio', { name: '12 April' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('opens Checkout with the player count, and refreshes on return', async ({ page, server }) => {
  const venue = await createIsolatedVenue(server);
  const room = await createTestRoom(server, { venue });
  const slot = await createTestSlot(server, { room, startsAt: '2027-01-11T21:00Z' });
  await createTestSlot(server, { room, startsAt: '2027-01-12T23:00Z' });
  await openExplore(page, server, venue, { preferredPlayers: 5 });

  await page.getByRole('button', { name: '18:00 Today' }).click();
  await expect(page).toHaveURL(`/checkout/${room.id}/${slot.id}?date=2027-01-11&players=5`);

  await createConfirmedBooking(server, { slot });
  await page.goBack();
  await expect(page.getByRole('article').getByRole('button')).toHaveText(['20:00Tomorrow']);
});

test('selects the nearest city, sorts by distance and remembers the city', async ({
  page,
  context,
  server,
}) => {
  const nearVenue = await createIsolatedVenue(server, { lat: -54.81, lng: -68.3 });
  const { city } = nearVenue;
  const farVenue = await createIsolatedVenue(server, { city, lat: -54.9, lng: -68.3 });
  await createTestRoom(server, { venue: farVenue, name: 'Lejana', ratingAvg: 5, ratingCount: 1 });
  await createTestRoom(server, { venue: nearVenue, name: 'Cercana' });
  await createTestRoom(server);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -54.8, longitude: -68.3 });
  await signIn(page, await createTestUser(server));

  await page.getByRole('button', { name: 'City: All cities' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect
    .poll(() => listRowTexts(page))
    .toEqual([
      expect.stringMatching(/Cercana.* 1\.1 km/),
      expect.stringMatching(/Lejana.*11\.1 km/),
    ]);

  await waitUntilStored(page, 'exploreCity');
  await page.reload();
  await expect(page.getByRole('button', { name: `City: ${city}` })).toBeVisible();
  await expect
    .poll(() => listRowTexts(page))
    .toEqual([expect.stringContaining('Lejana'), expect.stringContaining('Cercana')]);
});

test('keeps the city list open when the location is denied', async ({ page, context, server }) => {
  await context.grantPermissions([]);
  await signIn(page, await createTestUser(server));
  await page.getByRole('button', { name: 'City: All cities' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('alert')).toContainText("We couldn't get your location");
  await expect(page.getByRole('radio', { name: 'All cities' })).toBeChecked();
});

test('shows and filters cached cards while the API is unreachable', async ({
  page,
  context,
  server,
}) => {
  const venue = await createIsolatedVenue(server);
  await createTestRoom(server, { venue });
  const kidsRoom = await createTestRoom(server, { venue, name: 'La Calesita', type: 'kids' });
  await openExplore(page, server, venue);
  await expect(page.getByRole('article')).toHaveCount(2);
  await waitUntilStored(page, kidsRoom.id);

  await blockApi(page, server);
  await page.reload();
  await expect(page.getByRole('status')).toContainText("We can't reach the server");
  await expect(page.getByRole('article')).toHaveCount(2);

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Kids' }).click();
  await expect(page.getByRole('article')).toHaveText([/La Calesita/]);
  await expect(page.getByRole('status')).toContainText("You're offline");
});

test('mounts at most 30 cards while it pages through 2,000 rooms', async ({ page, server }) => {
  const venue = await createIsolatedVenue(server);
  const room = await createTestRoom(server, { venue, active: false });
  // Distinct ratings fix the order.
  await server.pool.query(
    `INSERT INTO rooms (room_key, name, rating_avg, venue_id, city, type, description_es,
       description_en, difficulty, duration_min, min_players, max_players, price_per_player_cents,
       currency)
     SELECT room_key || index, 'Sala #' || index || '#', -index, venue_id, city, type,
       description_es, description_en, difficulty, duration_min, min_players, max_players,
       price_per_player_cents, currency
     FROM rooms, generate_series(1, 2000) AS index WHERE id = $1`,
    [room.id],
  );
  await openExplore(page, server, venue);
  await expect(getRoomCard(page, 'Sala #1#')).toBeVisible();
  await page.evaluate(() => {
    window.maxCardCount = 0;
    new MutationObserver(() => {
      const cardCount = document.querySelectorAll('article').length;
      window.maxCardCount = Math.max(window.maxCardCount, cardCount);
    }).observe(document.body, { childList: true, characterData: true, subtree: true });
  });

  await page.mouse.move(195, 500);
  async function scrollAndGetRoomNumber() {
    await page.mouse.wheel(0, 3000);
    // The first row can be a cell that stays mounted, far above the viewport, until it is recycled.
    return Number(/#(\d+)#/.exec((await listRowTexts(page)).at(-1))[1]);
  }
  await expect
    .poll(scrollAndGetRoomNumber, { intervals: [50], timeout: 0 })
    .toBeGreaterThan(8 * DEFAULT_PAGE_SIZE);

  const maxCardCount = await page.evaluate(() => window.maxCardCount);
  expect(maxCardCount).toBeGreaterThan(0);
  expect(maxCardCount).toBeLessThanOrEqual(30);
});
