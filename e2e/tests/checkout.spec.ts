import { HOUR_MS } from '@escape-room/contract';
import {
  createPendingBooking,
  createUserWithBalance,
  getBalanceCents,
} from '../../apps/server/test/support/bookings';
import { createTestSlot, createTestUser } from '../../apps/server/test/support/factories';
import { expectNoSeriousAxeViolations, getButton, getVisibleText, signIn } from '../support/app';
import {
  completeProviderCheckout,
  getCheckoutPath,
  getProviderCheckout,
  getQrCode,
  listBookings,
} from '../support/bookings';
import { expect, test } from '../support/fixtures';

async function openCheckout(page, server, { user = undefined, slot = undefined } = {}) {
  user ??= await createTestUser(server);
  slot ??= await createTestSlot(server);
  await signIn(page, user, getCheckoutPath(slot));
  await expect(getButton(page, /^Confirm/)).toBeVisible();
  await page.waitForLoadState('networkidle');
  return { user, slot };
}

test('acceptance 5: charges 5,000 of a total of 8,000 and empties a balance of 3,000', async ({
  page,
  server,
}) => {
  const { user } = await openCheckout(page, server, {
    user: await createUserWithBalance(server, 3000),
  });
  await page.getByRole('switch', { name: 'Use my balance' }).uncheck();
  await expect(getButton(page, 'Confirm · ARS 80')).toBeVisible();
  await page.getByRole('switch', { name: 'Use my balance' }).check();
  await expect(
    page.getByText('Free cancellation until Wednesday 13 January, 12:00.'),
  ).toBeVisible();
  await expect(page.getByText('Refunds go to your balance')).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await getButton(page, 'Confirm · ARS 50').click();
  await completeProviderCheckout(page, 'ARS 50');

  await expect(getQrCode(page)).toBeVisible();
  expect(await listBookings(user)).toMatchObject([
    { status: 'confirmed', totalCents: 8000, balanceUsedCents: 3000 },
  ]);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(getVisibleText(page, /^ARS\s0$/)).toBeVisible();
});

test('confirms without the provider when the balance covers the total', async ({
  page,
  server,
}) => {
  const { user } = await openCheckout(page, server, {
    user: await createUserWithBalance(server, 9000),
  });
  await getButton(page, 'Confirm · ARS 80 from balance').click();
  await expect(getQrCode(page)).toBeVisible();
  expect(await listBookings(user)).toMatchObject([{ status: 'confirmed', latestPaymentId: null }]);
  expect(await getBalanceCents(server, user)).toBe(1000);
});

test('shows the new total after a price change and charges it only once confirmed', async ({
  page,
  server,
}) => {
  const { user, slot } = await openCheckout(page, server);
  await server.database
    .updateTable('rooms')
    .set({ pricePerPlayerCents: 2500 })
    .where('id', '=', slot.roomId)
    .execute();

  await getButton(page, 'Confirm · ARS 80').click();
  await expect(page.getByRole('alert')).toHaveText(
    'The price has changed. The new total is ARS 100.',
  );
  expect(await listBookings(user)).toEqual([]);

  await getButton(page, 'Confirm · ARS 100').click();
  await completeProviderCheckout(page, 'ARS 100');
  await expect(getQrCode(page)).toBeVisible();
});

test('asks before charging more when the balance was spent elsewhere', async ({ page, server }) => {
  const { user } = await openCheckout(page, server, {
    user: await createUserWithBalance(server, 3000),
  });
  await createPendingBooking(server, { user, applyBalance: true });

  await getButton(page, 'Confirm · ARS 50').click();
  await expect(page.getByRole('heading', { name: 'The amount has changed' })).toBeVisible();
  await expect(getProviderCheckout(page)).toBeHidden();
  await getButton(page, 'Go to payment · ARS 80').click();
  await completeProviderCheckout(page, 'ARS 80');
});

test('offers another time when the slot is taken first', async ({ page, server }) => {
  const { slot } = await openCheckout(page, server);
  await createPendingBooking(server, { slot });
  await getButton(page, 'Confirm · ARS 80').click();
  await expect(page.getByText('Someone just took this time. Pick another one.')).toBeVisible();
  await getButton(page, 'Pick another time').click();
  await expect(page).toHaveURL(`/rooms/${slot.roomId}?date=2027-01-14`);
});

test('leads to Tickets at the limit of unpaid bookings', async ({ page, server }) => {
  const { user } = await openCheckout(page, server);
  for (let index = 0; index < 3; index++) await createPendingBooking(server, { user });
  await getButton(page, 'Confirm · ARS 80').click();
  await expect(page.getByRole('alert')).toContainText('too many unpaid bookings');
  await getButton(page, 'Go to Tickets').click();
  await expect(getButton(page, 'Finish paying · ARS 80')).toHaveCount(3);
});

test('offers to pay without the balance when the charge is below the minimum', async ({
  page,
  server,
}) => {
  await openCheckout(page, server, { user: await createUserWithBalance(server, 7999) });
  // The fake provider has no minimum charge.
  const json = { error: { code: 'amount_below_minimum', message: 'chargeCents is 1' } };
  await page.route(`${server.url}/bookings`, (route) => route.fulfill({ status: 409, json }), {
    times: 1,
  });

  await getButton(page, 'Confirm · ARS 0.01').click();
  await getButton(page, 'Pay without my balance').click();
  await getButton(page, 'Confirm · ARS 80').click();
  await completeProviderCheckout(page, 'ARS 80');
});

test('states why a slot that starts soon cannot be split or cancelled', async ({
  page,
  server,
}) => {
  const startsAt = new Date((await server.clock.getCurrentTime()).getTime() + 6 * HOUR_MS);
  await openCheckout(page, server, { slot: await createTestSlot(server, { startsAt }) });
  await expect(page.getByRole('radio', { name: 'Split with group' })).toBeDisabled();
  await expect(page.getByText("It's too close to the game to split")).toBeVisible();
  await expect(page.getByText("Once confirmed, this booking can't be cancelled.")).toBeVisible();
});

test('resumes a held slot with its own amount and its existing payment', async ({
  page,
  server,
}) => {
  const { user, slot, payment } = await createPendingBooking(server, { players: 3 });
  await signIn(page, user, getCheckoutPath(slot, 5));
  await getButton(page, 'Finish paying · ARS 60').click();
  await completeProviderCheckout(page, 'ARS 60');
  await expect(getQrCode(page)).toBeVisible();
  expect(await listBookings(user)).toMatchObject([{ players: 3, latestPaymentId: payment.id }]);
});

test('shows a hold made on another device instead of charging it', async ({ page, server }) => {
  const { user, slot } = await openCheckout(page, server);
  await createPendingBooking(server, { user, slot, players: 6 });
  await getButton(page, 'Confirm · ARS 80').click();
  await expect(getButton(page, 'Finish paying · ARS 120')).toBeVisible();
  await expect(getProviderCheckout(page)).toBeHidden();
});

test('repeats the Idempotency-Key of a failed request, and changes it with the request', async ({
  page,
  server,
}) => {
  await openCheckout(page, server);
  const idempotencyKeys = new Set();
  await page.route(`${server.url}/bookings`, (route) => {
    idempotencyKeys.add(route.request().headers()['idempotency-key']);
    return route.abort();
  });

  async function confirmAndExpectFailure() {
    const pendingRequest = page.waitForRequest(`${server.url}/bookings`);
    await getButton(page, /^Confirm/).click();
    await pendingRequest;
    await expect(page.getByRole('alert')).toContainText("We couldn't connect");
  }

  await confirmAndExpectFailure();
  await confirmAndExpectFailure();
  expect(idempotencyKeys.size).toBe(1);
  await getButton(page.getByRole('dialog'), 'Increase: Players').click();
  await confirmAndExpectFailure();
  expect(idempotencyKeys.size).toBe(2);
});

test('opens the ticket when the reply to a booking paid by balance is lost', async ({
  page,
  server,
}) => {
  const { user } = await openCheckout(page, server, {
    user: await createUserWithBalance(server, 20_000),
  });
  await page.route(`${server.url}/bookings`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, /^Confirm/).click();
  await expect(getQrCode(page)).toBeVisible();
  expect(await getBalanceCents(server, user)).toBe(12_000);
});

test('blocks Confirm while offline, and closes', async ({ page, context, server }) => {
  await openCheckout(page, server);
  await context.setOffline(true);
  await expect(page.getByText('Connect to the internet to book or pay.')).toBeVisible();
  await expect(getButton(page, /^Confirm/)).toBeDisabled();
  await context.setOffline(false);
  await expect(getButton(page, /^Confirm/)).toBeEnabled();
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('opens the booking if the sheet is closed while Confirm is pending', async ({
  page,
  server,
}) => {
  const { user } = await openCheckout(page, server);
  const pendingRoutes = [];
  await page.route(`${server.url}/bookings`, (route) => pendingRoutes.push(route));
  await getButton(page, /^Confirm/).click();
  await expect.poll(() => pendingRoutes).toHaveLength(1);
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await pendingRoutes[0].continue();

  await expect(getButton(page, /^Finish paying/)).toBeVisible();
  await expect(page).toHaveURL(`/bookings/${(await listBookings(user))[0].id}`);
  await expect(getProviderCheckout(page)).toBeHidden();
});
