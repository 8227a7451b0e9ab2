import {
  createConfirmedBooking,
  createPendingBooking,
  fetchBooking,
} from '../../apps/server/test/support/bookings';
import { parseCalendarEvents } from '../../apps/server/test/support/calendar';
import {
  createTestRoom,
  createTestSlot,
  createTestUser,
} from '../../apps/server/test/support/factories';
import { parsePdf } from '../../apps/server/test/support/pdf';
import {
  blockApi,
  downloadFile,
  expectNoSeriousAxeViolations,
  getButton,
  readDeviceStorage,
  signIn,
  waitUntilStored,
} from '../support/app';
import { getReschedulePath } from '../support/bookings';
import { expect, test } from '../support/fixtures';

/** A booking on Saturday 16 at 22:30, with open slots that day at 19:00 and today at 20:00. */
async function createMovableBooking(server, options = {}) {
  const room = await createTestRoom(server);
  const [slot, targetSlot, todaySlot] = await Promise.all(
    ['16T22:30', '16T19:00', '11T20:00'].map((time) =>
      createTestSlot(server, { room, startsAt: new Date(`2027-01-${time}-03:00`) }),
    ),
  );
  return { ...(await createConfirmedBooking(server, { slot, ...options })), targetSlot, todaySlot };
}

test('moves a booking, replaces its cached PDF and updates its calendar event', async ({
  page,
  server,
}) => {
  const { user, booking } = await createMovableBooking(server);
  const downloadEvents = async () =>
    parseCalendarEvents(
      String(await downloadFile(page, page.getByRole('link', { name: 'Add to calendar' }))),
    );
  // Safari's popup blocker refuses a window that opens after a request.
  await page.addInitScript(() => {
    window.open = () => null;
  });
  await signIn(page, user, `/bookings/${booking.id}`);
  await waitUntilStored(page, `ticket-${booking.code}-2027-01-16-2230`);
  expect(await downloadEvents()).toMatchObject([
    { uid: booking.id, sequence: 0, start: '2027-01-17T01:30:00Z' },
  ]);

  await getButton(page, /^Change time/).click();
  await expect(getButton(page, /22:30.*Yours/)).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, '19:00').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Current timeSat,? 16 Jan, 22:30New timeSat,? 16 Jan, 19:00.*until Fri,? 15 Jan, 19:00/,
  );
  await getButton(page, 'Move booking').click();
  await expect(page.getByText(/^Booking moved to Sat,? 16 Jan, 19:00$/)).toBeVisible();
  await expect(page).toHaveURL(`/bookings/${booking.id}`);
  expect(await downloadEvents()).toMatchObject([
    { uid: booking.id, sequence: 1, start: '2027-01-16T22:00:00Z' },
  ]);

  await waitUntilStored(page, `ticket-${booking.code}-2027-01-16-1900`);
  await expect.poll(() => readDeviceStorage(page)).not.toContain(`${booking.code}-2027-01-16-2230`);
  await blockApi(page, server);
  expect(await parsePdf(await downloadFile(page, getButton(page, /^Share/)))).toMatchObject({
    qrPayload: booking.qrPayload,
    text: expect.stringContaining('19:00'),
  });
  await page.getByRole('link', { name: 'Add to calendar' }).click();
  await expect(page.getByText("We couldn't connect. Try again in a moment.")).toBeVisible();
});

test('keeps the time if the target was taken, and warns before a move inside the cutoff', async ({
  page,
  server,
}) => {
  const { user, booking, targetSlot, todaySlot } = await createMovableBooking(server);
  await signIn(page, user, getReschedulePath(booking));
  await getButton(page, '19:00').click();
  await createPendingBooking(server, { slot: targetSlot });
  await getButton(page, 'Move booking').click();
  await expect(page.getByText('Someone just took this time. Pick another one.')).toBeVisible();
  await expect(getButton(page, /19:00.*Taken/)).toBeDisabled();
  expect((await fetchBooking(user, booking)).slotId).toBe(booking.slotId);

  await getButton(page, /^See Monday/).click();
  await getButton(page, '20:00').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('This change is final');
  await getButton(page, 'Move booking').click();
  await expect(page.getByRole('link', { name: 'Add to calendar' })).toBeVisible();
  await expect(getButton(page, /^(Change time|Cancel booking)/)).toHaveCount(0);
  expect((await fetchBooking(user, booking)).slotId).toBe(todaySlot.id);
});

test('completes a move whose response was lost', async ({ page, server }) => {
  const { user, booking } = await createMovableBooking(server);
  await signIn(page, user, getReschedulePath(booking));
  await page.route(`${server.url}/bookings/*/reschedule`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, '19:00').click();
  await getButton(page, 'Move booking').click();
  await expect(page.getByText(/^Booking moved to .*19:00$/)).toBeVisible();
});

test('offers a member the calendar but no move', async ({ page, server }) => {
  const member = await createTestUser(server);
  const { booking } = await createMovableBooking(server, { members: [member] });
  await signIn(page, member, getReschedulePath(booking));
  await expect(page.getByText('Only the organiser can change the time.')).toBeVisible();
  await getButton(page, 'View booking').click();
  await expect(page.getByRole('link', { name: 'Add to calendar' })).toBeVisible();
  await expect(getButton(page, /^Change time/)).toHaveCount(0);
});
