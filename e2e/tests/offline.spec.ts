import { createConfirmedBooking } from '../../apps/server/test/support/bookings';
import {
  createTestRoom,
  createTestSlot,
  createTestUser,
} from '../../apps/server/test/support/factories';
import { getButton, signIn } from '../support/app';
import { openPdf } from '../support/bookings';
import { createIsolatedVenue, selectCity } from '../support/explore';
import { expect, test } from '../support/fixtures';

async function openExploreThenDisconnect(page, server) {
  const venue = await createIsolatedVenue(server);
  await createTestSlot(server, { room: await createTestRoom(server, { venue }) });
  await signIn(page, await createTestUser(server));
  await selectCity(page, venue.city);
  await expect(page.getByRole('article')).toHaveCount(1);
  await page.context().setOffline(true);
}

test('opens a cached PDF twice offline, without an earlier visit', async ({
  page,
  context,
  server,
}) => {
  const { user, booking } = await createConfirmedBooking(server);
  const workerEvent = page.waitForEvent('worker');
  await signIn(page, user);
  const worker = await workerEvent;
  await expect.poll(() => worker.evaluate(() => 'pdfjsWorker' in globalThis)).toBe(true);
  await context.setOffline(true);

  await page.getByRole('tab', { name: 'Tickets' }).click();
  await getButton(page, /El Sótano.*14 Jan/).click();
  await openPdf(page, booking.qrPayload);
  await getButton(page, 'Back').click();
  await openPdf(page, booking.qrPayload);
});

test('blocks Checkout offline, opens it after reconnecting, and loads no pdf.js', async ({
  page,
  context,
  server,
}) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await openExploreThenDisconnect(page, server);
  await getButton(page, /12:00/).click();
  await expect(page.getByText('Connect to the internet to book or pay.')).toBeVisible();
  expect(requestedUrls.filter((url) => /pdf|CheckoutScreen/i.test(url))).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByText("You're offline")).toBeHidden();
  await getButton(page, /12:00/).click();
  await expect(getButton(page, /^Confirm/)).toBeEnabled();
});

test('shows the offline state for an uncached room, and loads it on reconnection', async ({
  page,
  context,
  server,
}) => {
  await openExploreThenDisconnect(page, server);
  await page.getByRole('article').getByText('El Sótano').click();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getButton(page, 'Back')).toBeVisible();

  await context.setOffline(false);
  await expect(getButton(page, '12:00')).toBeVisible();
});
