import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../apps/server/dev/seed/demoAccounts';
import { resolvePackagePath } from '../../apps/server/src/packagePath';
import { getButton, getVisibleText, submitSignInForm } from '../support/app';
import { getQrCode } from '../support/bookings';
import { selectCity } from '../support/explore';
import { test, writeCameraVideo } from '../support/fakeCamera';
import { expect } from '../support/fixtures';

const OUTPUT_DIRECTORY = resolvePackagePath('../../docs/screenshots');

/** Waits until two consecutive frames are equal, so that no photo or transition is incomplete. */
async function saveScreenshot(page, fileName) {
  let imageBytes = await page.screenshot();
  await expect(async () => {
    const previousBytes = imageBytes;
    imageBytes = await page.screenshot();
    expect(imageBytes.equals(previousBytes)).toBe(true);
  }).toPass();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(imageBytes).png({ palette: true }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

async function signInToDemo(page, { email }) {
  await page.goto('/sign-in');
  await submitSignInForm(page, email, DEMO_PASSWORD);
}

test.use({ hasDemoData: true, permissions: ['camera'] });

test("captures the player's screens", async ({ page }) => {
  await signInToDemo(page, DEMO_ACCOUNTS.player);
  await selectCity(page, 'Buenos Aires');
  const roomCard = page.getByRole('article').first();
  await expect(page.getByRole('article').filter({ hasNotText: 'Buenos Aires' })).toHaveCount(0);
  await expect(roomCard.locator('img')).toBeAttached();
  await saveScreenshot(page, 'explore.png');

  await roomCard.getByRole('link').click();
  await getButton(page, 'View times').waitFor();
  await page.locator('img').filter({ visible: true }).first().waitFor();
  await saveScreenshot(page, 'room.png');

  // A slot several days ahead can be split and cancelled, whatever the time of day.
  await page
    .getByRole('radio', { name: /^(?!.*no open times)/ })
    .nth(2)
    .click();
  await getButton(page, /^\d\d:\d\d$/)
    .last()
    .click();
  await getButton(page, 'Increase: Players').click();
  await page.getByRole('radio', { name: 'Split with group' }).click();
  await saveScreenshot(page, 'checkout.png');

  await page.goto('/tickets');
  await getButton(page, /Confirmed/)
    .first()
    .click();
  await getQrCode(page).waitFor();
  await saveScreenshot(page, 'ticket.png');

  await getButton(page, 'Back').click();
  await getButton(page, /\d\/\d paid/).click();
  await getButton(page, 'Share link').waitFor();
  await saveScreenshot(page, 'group.png');
});

test("captures the Game Master's scan result", async ({ page, server, cameraVideoPath }) => {
  await page.goto(`${server.url}/dev`);
  await writeCameraVideo(cameraVideoPath, await page.locator('img[src^="data:"]').screenshot());
  await signInToDemo(page, DEMO_ACCOUNTS.gameMaster);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, /^Game Master panel/).click();
  await getButton(page, 'Scan').click();
  await getVisibleText(page, 'The group can go in.').waitFor();
  await saveScreenshot(page, 'check-in.png');
});
