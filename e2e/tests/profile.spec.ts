import {
  createPendingBooking,
  createUserWithBalance,
} from '../../apps/server/test/support/bookings';
import {
  createTestGameMaster,
  createTestUser,
  createTestVenue,
} from '../../apps/server/test/support/factories';
import { blockApi, expectNoSeriousAxeViolations, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

async function expectSavedProfile(user, expectedFields) {
  await expect.poll(async () => (await user.api.get('/me')).body).toMatchObject(expectedFields);
}

test('acceptance 9: Profile has no Game Master entry for a player', async ({ page, server }) => {
  await signIn(page, await createTestUser(server), '/profile');

  await expect(page.getByText('Ana Pérez')).toBeVisible();
  await expect(page.getByText('Game Master')).toHaveCount(0);
  await expectNoSeriousAxeViolations(page);
  await page.emulateMedia({ colorScheme: 'light' });
  await expectNoSeriousAxeViolations(page);
});

test('Profile leads a Game Master to the panel', async ({ page, server }) => {
  const venue = await createTestVenue(server);
  await signIn(page, await createTestGameMaster(server, venue.id), '/profile');

  await page.getByRole('button', { name: 'Game Master panel' }).click();

  await expect(page).toHaveURL('/game-master');
});

test.describe('on a Spanish device', () => {
  test.use({ locale: 'es-AR' });

  test('acceptance 12: the app is in Spanish until Profile switches it to English', async ({
    page,
    server,
  }) => {
    const user = await createTestUser(server);
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Ingresar' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
    await signIn(page, user);

    await page.getByRole('tab', { name: 'Perfil' }).click();
    await page.getByRole('button', { name: 'Idioma' }).click();
    await page.getByRole('radio', { name: 'English' }).click();

    await expect(page.getByRole('heading', { name: 'Preferences' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
    await expectSavedProfile(user, { locale: 'en' });
    await page.reload();
    await page.getByRole('button', { name: 'Language' }).click();
    await page.getByRole('radio', { name: 'Same as device' }).click();
    await expect(page.getByRole('tab', { name: 'Perfil' })).toBeVisible();
  });
});

test('preferences changed in quick succession are all saved', async ({ page, server }) => {
  const user = await createTestUser(server);
  await signIn(page, user, '/profile');

  for (let pressCount = 0; pressCount < 4; pressCount++) {
    await page.getByRole('button', { name: 'Increase: Usual players' }).click();
  }
  await page.getByRole('checkbox', { name: 'Horror' }).click();
  await page.getByRole('checkbox', { name: 'Mystery' }).press('Space');
  await page.getByRole('switch', { name: 'Reminders' }).click();
  await page.getByText('News and offers').click();
  await page.getByRole('radio', { name: 'Email' }).click();

  await expectSavedProfile(user, {
    preferredPlayers: 4,
    favouriteTypes: ['horror', 'mystery'],
    notifyPrefs: { reminders: false, groups: true, reviews: true, marketing: true },
    contactChannel: 'email',
  });
});

test('preferences that cannot be saved are reported and reverted', async ({ page, server }) => {
  await signIn(page, await createTestUser(server), '/profile');
  await blockApi(page, server);

  await page.getByRole('switch', { name: 'Reminders' }).click();
  await page.getByRole('switch', { name: 'Groups' }).click();

  await expect(page.getByText("Your change wasn't saved")).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Reminders' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Groups' })).toBeChecked();
});

test('the form saves a name and a phone, and asks before discarding them', async ({
  page,
  server,
}) => {
  const user = await createTestUser(server);
  await signIn(page, user, '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Núñez');
  await page.getByRole('textbox', { name: 'Phone' }).fill('123');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText(/Enter a number with its area code/);
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('011 15-2345-6789');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Ana Núñez')).toBeVisible();
  await expect(page.getByText('011 15-2345-6789', { exact: true })).toBeVisible();
  await expectSavedProfile(user, { name: 'Ana Núñez', phone: '+5491123456789' });
});

test('an avatar can be uploaded and removed, and a non-image is refused', async ({
  page,
  server,
}) => {
  const user = await createTestUser(server);
  await signIn(page, user, '/profile/edit');
  async function choosePhoto(buffer) {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      page.getByRole('button', { name: 'Choose a photo' }).click(),
    ]);
    await fileChooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  }

  await choosePhoto(Buffer.from('not an image'));
  await expect(page.getByRole('alert')).toHaveText(/We couldn't use that photo/);

  await choosePhoto(await page.screenshot());
  const image = page.getByRole('img', { name: 'Profile photo' }).locator('img');
  await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);

  await page.getByRole('button', { name: 'Remove photo' }).click();
  await expect(image).toHaveCount(0);
  await expectSavedProfile(user, { avatarUrl: null });
});

test('Balance history lists each entry and links it to its booking', async ({ page, server }) => {
  const user = await createUserWithBalance(server, 10_000);
  const { booking } = await createPendingBooking(server, { user, applyBalance: true });
  await signIn(page, user, '/profile');

  await page.getByRole('button', { name: /Balance ARS\s20 / }).click();
  await expect(page.getByText(/\+ARS\s100/)).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await page
    .getByRole('button', { name: /Booking payment El Sótano −ARS\s80 11\/01\/2027/ })
    .click();

  await expect(page).toHaveURL(`/bookings/${booking.id}`);
});
