import {
  approvePayment,
  createConfirmedBooking,
  createPendingBooking,
  payTestShare,
} from '../../apps/server/test/support/bookings';
import { createTestSlot, createTestUser } from '../../apps/server/test/support/factories';
import { getButton, getVisibleText, signIn } from '../support/app';
import { getReschedulePath } from '../support/bookings';
import { expect, test } from '../support/fixtures';

/** Leaves each API request whose path matches pathPattern unanswered, and returns their paths. */
async function suspendRequests(page, server, pathPattern) {
  const paths = [];
  await page.route(
    ({ origin, pathname }) => origin === server.url && pathPattern.test(pathname),
    (route) => paths.push(new URL(route.request().url()).pathname),
  );
  return paths;
}

test('Room detail shows the first open date without a slots response', async ({ page, server }) => {
  const slot = await createTestSlot(server);
  await suspendRequests(page, server, /\/slots$/);
  await signIn(page, await createTestUser(server), `/rooms/${slot.roomId}`);
  await expect(getButton(page, '12:00')).toBeEnabled();
});

test('Payment status shows the game without a booking response', async ({ page, server }) => {
  const { user, payment } = await createPendingBooking(server);
  await suspendRequests(page, server, /^\/(bookings|rooms)/);
  await signIn(page, user, `/payments/${payment.id}`);
  await expect(getVisibleText(page, 'El Sótano')).toBeVisible();
});

test('Change time requests the slots without a booking response', async ({ page, server }) => {
  const { user, booking } = await createConfirmedBooking(server);
  const paths = await suspendRequests(page, server, /^\/(bookings|rooms)/);
  await signIn(page, user, getReschedulePath(booking));
  await expect.poll(() => paths).toContain(`/rooms/${booking.room.id}/slots`);
});

test('Tickets shows and updates an open group without a group request', async ({
  page,
  server,
}) => {
  const { user, group, payment } = await createPendingBooking(server, { shareCount: 2 });
  const paths = await suspendRequests(page, server, /^\/groups/);
  await signIn(page, user, '/tickets');
  await expect(getButton(page, /0\/2 paid/)).toBeVisible();
  await expect(getButton(page, 'Finish paying')).toBeVisible();

  await approvePayment(server, payment.id);
  await expect(getButton(page, /1\/2 paid/)).toBeVisible();
  await expect(getButton(page, 'Finish paying')).toBeHidden();

  await payTestShare(server, group);
  await expect(getButton(page, /El Sótano.*Confirmed/)).toBeVisible();
  expect(paths).toEqual([]);
});
