import { randomUUID } from 'node:crypto';
import { createTestRoom, createTestUser } from '../../apps/server/test/support/factories';
import {
  blockApi,
  expectNoSeriousAxeViolations,
  readDeviceStorage,
  signIn,
  waitUntilStored,
} from '../support/app';
import { createIsolatedVenue, getRoomCard, selectCity } from '../support/explore';
import { expect, test } from '../support/fixtures';

async function openCityWithTwoRooms(page, server) {
  const venue = await createIsolatedVenue(server, { name: 'Enigma Güemes' });
  for (const name of ['El Ñandú', 'La Cripta']) await createTestRoom(server, { venue, name });
  await signIn(page, await createTestUser(server));
  await selectCity(page, venue.city);
  await expect(page.getByRole('article')).toHaveCount(2);
  return venue;
}

test('searches by name without losing focus, also offline, and clears', async ({
  page,
  server,
}) => {
  await openCityWithTwoRooms(page, server);
  const [searchField, cards] = [page.getByRole('searchbox'), page.getByRole('article')];
  await searchField.click();
  await page.keyboard.type('guemes NANDU');
  await expect(cards).toHaveText([/El Ñandú/]);
  await expectNoSeriousAxeViolations(page);
  await page.keyboard.type('x');
  await expect(page.getByText('Nothing found for “guemes NANDUx”')).toBeVisible();
  await expect(searchField).toBeFocused();

  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(cards).toHaveCount(2);
  await expect(searchField).toBeFocused();
  expect(await readDeviceStorage(page)).not.toContain('searchText');

  await blockApi(page, server);
  await page.keyboard.type('CRÍPTA enigma');
  await expect(page.getByRole('status')).toContainText('Showing what was saved');
  await expect(cards).toHaveText([/La Cripta/]);
});

test('offers all cities for a name that the chosen city lacks', async ({ page, server }) => {
  const { name } = await createTestRoom(server, { name: `Faro ${randomUUID().slice(0, 8)}` });
  const { city } = await openCityWithTwoRooms(page, server);
  await page.getByRole('searchbox').fill(name);
  await expect(page.getByText(`Nothing found for “${name}” in ${city}.`)).toBeVisible();
  await page.getByRole('button', { name: 'Search all cities' }).click();
  await expect(page.getByRole('article')).toContainText([name]);

  await page.getByRole('checkbox', { name: 'Hide played' }).click();
  await page.getByRole('searchbox').fill(`${name} absent`);
  await page.getByRole('button', { name: 'Reset filters' }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(page.getByRole('checkbox', { name: 'Hide played' })).not.toBeChecked();
});

test('hides a room once it is marked as played, and remembers the filter', async ({
  page,
  server,
}) => {
  await openCityWithTwoRooms(page, server);
  const filterChip = page.getByRole('checkbox', { name: 'Hide played' });
  await filterChip.click();
  await getRoomCard(page, 'La Cripta').getByRole('link').click();
  await page.getByRole('checkbox', { name: 'Already played' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('article')).toHaveText([/El Ñandú/]);

  await waitUntilStored(page, 'playedOn');
  await page.reload();
  await expect(filterChip).toBeChecked();
  await expect(page.getByRole('article')).toHaveText([/El Ñandú/]);
  await filterChip.click();
  await expect(page.getByRole('article')).toHaveCount(2);
});
