import { createTestRoom, createTestUser } from '../../apps/server/test/support/factories';
import { blockApi, expectNoSeriousAxeViolations, signIn, waitUntilStored } from '../support/app';
import { createIsolatedVenue, selectCity } from '../support/explore';
import { expect, test } from '../support/fixtures';

async function listSavedRoomIds(user, list) {
  return (await user.api.get(`/me/${list}`)).body.items.map(({ id }) => id);
}

for (const { list, toggleName, tabName } of [
  { list: 'favourites', toggleName: 'Favourite', tabName: 'Favourites' },
  { list: 'played', toggleName: 'Already played', tabName: 'Played' },
]) {
  test(`adds a room to ${list} and removes it from the list`, async ({ page, server }) => {
    const [user, room] = [await createTestUser(server), await createTestRoom(server)];
    await signIn(page, user, `/rooms/${room.id}`);
    await page.getByRole('checkbox', { name: toggleName }).click();
    await expect(page.getByRole('checkbox', { name: toggleName })).toBeChecked();

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Saved' }).click();
    await page.getByRole('tab', { name: tabName }).click();
    await expect(page.getByRole('article')).toHaveText([/El Sótano/]);
    await expectNoSeriousAxeViolations(page);

    await page.getByRole('button', { name: 'Remove El Sótano' }).click();
    await expect(page.getByRole('heading', { name: 'Nothing saved yet' })).toBeVisible();
    await expect.poll(() => listSavedRoomIds(user, list)).toEqual([]);
  });
}

test('toggles before the reply, and stores the last of several taps', async ({ page, server }) => {
  const user = await createTestUser(server);
  const room = await createTestRoom(server, { venue: await createIsolatedVenue(server) });
  await signIn(page, user);
  await selectCity(page, room.city);
  await expect(page.getByRole('article')).toHaveCount(1);
  let releaseRequests;
  const requestsReleased = new Promise((resolve) => (releaseRequests = resolve));
  const completedMethods = [];
  await page.route(`${server.url}/me/favourites/*`, async (route) => {
    await requestsReleased;
    await route.fulfill({ response: await route.fetch() });
    completedMethods.push(route.request().method());
  });

  const toggle = page.getByRole('checkbox', { name: 'Favourite: El Sótano' });
  for (const isChecked of [true, false, true]) {
    await toggle.click();
    await expect(toggle).toBeChecked({ checked: isChecked });
  }
  releaseRequests();

  await expect.poll(() => completedMethods).toEqual(['PUT', 'DELETE', 'PUT']);
  expect(await listSavedRoomIds(user, 'favourites')).toEqual([room.id]);
  await expect(toggle).toBeChecked();
});

test('reads a list offline that was never opened, and reverts a failed removal', async ({
  page,
  server,
}) => {
  const user = await createTestUser(server);
  // Explore omits an inactive room, so only the favourites query can store its venue's id.
  const room = await createTestRoom(server, { active: false });
  await user.api.put(`/me/favourites/${room.id}`);
  await signIn(page, user);
  await waitUntilStored(page, room.venueId);

  await blockApi(page, server);
  await page.goto('/saved');
  await expect(page.getByRole('status')).toContainText('Showing what was saved');
  await page.getByRole('button', { name: 'Remove El Sótano' }).click();
  await expect(page.getByText("We couldn't connect. Try again in a moment.")).toBeVisible();
  await expect(page.getByRole('article')).toHaveText([/El Sótano/]);
});
