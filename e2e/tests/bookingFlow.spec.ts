import { resolvePackagePath } from '../../apps/server/src/packagePath';
import { runBackoffice } from '../../apps/server/test/support/childProcesses';
import {
  createTestRoom,
  createTestSlot,
  createTestUser,
  createTestVenue,
} from '../../apps/server/test/support/factories';
import { parsePdf } from '../../apps/server/test/support/pdf';
import { expectNoSeriousAxeViolations, getButton, getVisibleText, signIn } from '../support/app';
import {
  completeProviderCheckout,
  expectQrPayload,
  getQrCode,
  listBookings,
  openPdf,
} from '../support/bookings';
import { expect, test } from '../support/fixtures';

test('acceptance 4: books 4 players at 2,000 in two taps and delivers the ticket, PDF, inbox item and mail', async ({
  page,
  server,
}) => {
  const user = await createTestUser(server, { preferredPlayers: 4 });
  const venue = await createTestVenue(server, { city: 'Tandil' });
  await createTestSlot(server, { room: await createTestRoom(server, { venue }) });
  await signIn(page, user);
  await getButton(page, /^City/).click();
  await page.getByRole('radio', { name: 'Tandil' }).click();

  await getButton(page, /12:00/).click();
  await getButton(page, 'Confirm · ARS 80').click();
  await completeProviderCheckout(page, 'ARS 80');

  await expect(getQrCode(page)).toBeVisible();
  const [booking] = await listBookings(user);
  expect(booking).toMatchObject({ status: 'confirmed', players: 4, totalCents: 8000 });
  await expect(getVisibleText(page, booking.code)).toBeVisible();
  await expectQrPayload(getQrCode(page), booking.qrPayload);
  await expectNoSeriousAxeViolations(page);
  await openPdf(page, booking.qrPayload);

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /El Sótano.*Thu 14 Jan, 12:00.*4 players.*Confirmed/)).toBeVisible();
  await page.getByRole('tab', { name: /^Notifications.*1/ }).click();
  await getButton(page, /Booking confirmed/).click();
  await expect(page).toHaveURL(`/bookings/${booking.id}`);

  await expect.poll(() => server.smtpServer.listMailsTo(user.email)).toHaveLength(1);
  const [{ attachments }] = server.smtpServer.listMailsTo(user.email);
  const pdf = attachments.find(({ contentType }) => contentType === 'application/pdf');
  expect((await parsePdf(pdf.content)).qrPayload).toBe(booking.qrPayload);
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-AR' });

  test('books a room imported from an Argentine Excel export', async ({ page, server }) => {
    // The back office generates slots from the system time.
    await server.clock.setCurrentTime(new Date());
    const directory = resolvePackagePath('test/fixtures/catalog-samples/excel-argentina');
    expect(await runBackoffice(server, 'import-catalog', directory)).toMatchObject({ exitCode: 0 });
    const room = await server.database
      .selectFrom('rooms')
      .select('id')
      .where('roomKey', '=', 'sotano')
      .executeTakeFirstOrThrow();
    const user = await createTestUser(server);
    await signIn(page, user, `/rooms/${room.id}`);

    await getButton(page, /\d\d:\d\d/)
      .last()
      .click();
    await getButton(page, 'Sumar: Jugadores').click();
    await getButton(page, 'Confirmar · $ 37.501,50').click();
    await getButton(page, 'Aprobar').click();
    await getButton(page, 'Abrir PDF').click();

    const [booking] = await listBookings(user);
    expect(booking).toMatchObject({ status: 'confirmed', totalCents: 3 * 1_250_050 });
    await expectQrPayload(page.getByRole('img', { name: 'Entrada en PDF' }), booking.qrPayload);
  });
});
