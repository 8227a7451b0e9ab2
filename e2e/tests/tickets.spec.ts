import { DAY_MS, HOUR_MS } from '@escape-room/contract';
import { createConfirmedBooking, getBalanceCents } from '../../apps/server/test/support/bookings';
import { createCheckedInGame, createTestJpeg } from '../../apps/server/test/support/checkIns';
import { createTestSlot, createTestUser } from '../../apps/server/test/support/factories';
import { parsePdf } from '../../apps/server/test/support/pdf';
import {
  blockApi,
  downloadFile,
  expectNoSeriousAxeViolations,
  getButton,
  getVisibleText,
  readDeviceStorage,
  signIn,
  waitUntilStored,
} from '../support/app';
import { expectQrPayload, getQrCode, openPdf } from '../support/bookings';
import { expect, test } from '../support/fixtures';

async function sharePdf(page, buttonName) {
  return parsePdf(await downloadFile(page, getButton(page, buttonName)));
}

test('opens a ticket, its QR and its PDF offline after 10 days, without an earlier visit', async ({
  page,
  server,
}) => {
  const slot = await createTestSlot(server, { startsAt: new Date('2027-01-31T01:30Z') });
  const { user, booking } = await createConfirmedBooking(server, { slot });
  await signIn(page, user);
  await waitUntilStored(page, booking.qrPayload);
  await waitUntilStored(page, `ticket-${booking.code}`);

  await blockApi(page, server);
  await page.clock.install({ time: Date.now() + 10 * DAY_MS });
  await page.goto('/tickets');

  await getButton(page, /El Sótano.*Sat 30 Jan, 22:30/).click();
  await expect(getVisibleText(page, 'Showing what was saved')).toBeVisible();
  await expectQrPayload(getQrCode(page), booking.qrPayload);
  await openPdf(page, booking.qrPayload);
});

test('shares the PDF, and replaces the cached one when the language changes', async ({
  page,
  server,
}) => {
  const { user, booking } = await createConfirmedBooking(server);
  await signIn(page, user, `/bookings/${booking.id}`);
  expect((await sharePdf(page, 'Share PDF')).text).toMatch(/January/i);

  await user.api.patch('/me', { locale: 'es' });
  await page.reload();

  await waitUntilStored(page, `ticket-${booking.code}-2027-01-14-1200-es.pdf`);
  expect((await sharePdf(page, 'Compartir PDF')).text).toMatch(/enero/i);
  expect(await readDeviceStorage(page)).not.toContain('-en.pdf');
});

test('names each refund before a cancellation, and then removes the QR and the PDF', async ({
  page,
  server,
}) => {
  const member = await createTestUser(server, { name: 'Bruno Díaz' });
  const { user, booking } = await createConfirmedBooking(server, { members: [member] });
  await signIn(page, user, `/bookings/${booking.id}`);
  await waitUntilStored(page, `ticket-${booking.code}`);

  await getButton(page, 'Cancel booking').click();
  const dialog = page.getByRole('dialog', { name: 'Cancel this booking?' });
  await expect(dialog).toContainText('YouARS 40');
  await expect(dialog).toContainText('BrunoARS 40');
  await getButton(dialog, 'Cancel booking').click();

  await expect(page.getByText('ARS 40 went back to your balance.')).toBeVisible();
  await expect(getQrCode(page)).toBeHidden();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(`ticket-${booking.code}`);
  expect(await getBalanceCents(server, member)).toBe(4000);

  await page.goto('/tickets');
  await expect(page.getByText('No upcoming games')).toBeVisible();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(getButton(page, /El Sótano.*Cancelled/)).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test("lets only the organiser cancel, and then deletes a member's cached PDF", async ({
  page,
  server,
}) => {
  const member = await createTestUser(server);
  const { user, booking } = await createConfirmedBooking(server, { members: [member] });
  await signIn(page, member, `/bookings/${booking.id}`);
  await expect(page.getByText('Only the organiser can cancel.')).toBeVisible();
  await expect(getButton(page, 'Cancel booking')).toBeHidden();
  await waitUntilStored(page, `ticket-${booking.code}`);

  await user.api.post(`/bookings/${booking.id}/cancel`);
  await page.goto('/profile');

  await expect.poll(() => readDeviceStorage(page)).not.toContain(`ticket-${booking.code}`);
});

test('states why a booking cannot be cancelled after the cutoff', async ({ page, server }) => {
  const { user, booking } = await createConfirmedBooking(server);
  await server.clock.advanceTime(2 * DAY_MS + HOUR_MS);
  await signIn(page, user, `/bookings/${booking.id}`);
  await expect(
    page.getByText('the venue allowed it until Wednesday 13 January, 12:00'),
  ).toBeVisible();
  await expect(getButton(page, 'Cancel booking')).toBeHidden();
});

test('shows and shares the finish photo, and offers the review for 30 days', async ({
  page,
  server,
}) => {
  const { user, booking, gameMaster } = await createCheckedInGame(server);
  const { body } = await gameMaster.api.post(`/gm/bookings/${booking.id}/finish-photo-upload-url`);
  await server.api.put(body.url, await createTestJpeg(30, 60), { 'content-type': 'image/jpeg' });
  await signIn(page, user, `/bookings/${booking.id}`);

  const photo = page.getByRole('img', { name: 'Your finish photo' });
  await expect.poll(() => photo.boundingBox()).toMatchObject({ width: 358, height: 716 });
  await expectNoSeriousAxeViolations(page);
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'Share photo').click();
  expect((await pendingDownload).suggestedFilename()).toMatch(/^photo-.*\.jpg$/);

  await getButton(page, 'Write review').click();
  await expect(page).toHaveURL(`/bookings/${booking.id}/review`);

  await user.api.put(`/bookings/${booking.id}/review`, { stars: 5 });
  await page.goto(`/bookings/${booking.id}`);
  await expect(getButton(page, 'Edit review')).toBeVisible();

  await server.clock.advanceTime(31 * DAY_MS);
  await page.reload();
  await expect(page.getByText('Thanks for playing.')).toBeVisible();
  await expect(getButton(page, /review/)).toBeHidden();
});
