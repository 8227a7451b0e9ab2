import { HOLD_DURATION_MS, PAYMENT_POLLING_TIMEOUT_MS } from '@escape-room/contract';
import {
  approvePayment,
  createPendingBooking,
  createUserWithBalance,
  expectIntegrity,
  getBalanceCents,
} from '../../apps/server/test/support/bookings';
import { createTestSlot, createTestUser } from '../../apps/server/test/support/factories';
import { expectNoSeriousAxeViolations, getButton, signIn } from '../support/app';
import {
  completeProviderCheckout,
  getCheckoutPath,
  getProviderCheckout,
  getQrCode,
  listBookings,
} from '../support/bookings';
import { expect, test } from '../support/fixtures';

async function startPayment(page, server, user = undefined) {
  user ??= await createTestUser(server);
  await signIn(page, user, getCheckoutPath(await createTestSlot(server)));
  await getButton(page, /^Confirm/).click();
  await expect(getProviderCheckout(page)).toBeVisible();
  return user;
}

test('acceptance 6: expires a booking that is unpaid for 10 minutes, and its slot can be booked again', async ({
  page,
  server,
}) => {
  const user = await startPayment(page, server, await createUserWithBalance(server, 3000));
  await completeProviderCheckout(page, 'ARS 50', 'Leave without paying');
  await expect(page.getByRole('timer')).toHaveText(/^\d:\d\d left to pay$/);

  await server.clock.advanceTime(HOLD_DURATION_MS);

  await expect(page.getByRole('heading', { name: 'Time ran out' })).toBeVisible();
  expect(await listBookings(user, 'past')).toMatchObject([{ status: 'expired' }]);
  await getButton(page, 'Book again').click();
  await getButton(page, /12:00/).click();
  await getButton(page, 'Confirm · ARS 10').click();
  await completeProviderCheckout(page, 'ARS 10');
  await expect(getQrCode(page)).toBeVisible();
});

test('keeps the hold after a rejection and confirms the second attempt', async ({
  page,
  server,
}) => {
  const user = await startPayment(page, server);
  await completeProviderCheckout(page, 'ARS 80', 'Reject');
  await expect(page.getByRole('heading', { name: 'Payment rejected' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await getButton(page, 'Try again · ARS 80').click();
  await completeProviderCheckout(page, 'ARS 80');

  await expect(getQrCode(page)).toBeVisible();
  expect(await listBookings(user)).toMatchObject([
    { status: 'confirmed', payers: [{ amountCents: 8000 }] },
  ]);
  await expectIntegrity(server);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Upcoming' })).toBeVisible();
});

test('shows "Payment pending" after 2 minutes of polling, and checks again on request', async ({
  page,
  server,
}) => {
  await page.clock.install();
  const user = await startPayment(page, server);
  await completeProviderCheckout(page, 'ARS 80', 'Leave without paying');
  await page.clock.fastForward(PAYMENT_POLLING_TIMEOUT_MS / 2);
  await expect(page.getByRole('heading', { name: 'Checking your payment' })).toBeVisible();
  await page.clock.fastForward(PAYMENT_POLLING_TIMEOUT_MS / 2);
  await expect(page.getByRole('heading', { name: 'Payment pending' })).toBeVisible();

  await getButton(page, 'Check again').click();
  const [{ latestPaymentId }] = await listBookings(user);
  await approvePayment(server, latestPaymentId, { sendWebhook: false });
  await expect(getQrCode(page)).toBeVisible();
});

test('does not reopen the provider after a reload', async ({ page, server }) => {
  await startPayment(page, server);
  await expect(page).toHaveURL(/\/payments\//);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Checking your payment' })).toBeVisible();
  await expect(getProviderCheckout(page)).toBeHidden();

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await getButton(page, 'Finish paying · ARS 80').click();
  await completeProviderCheckout(page, 'ARS 80');
  await expect(getQrCode(page)).toBeVisible();
});

test('opens the ticket on the return from an approved checkout', async ({ page, server }) => {
  const { user, booking, payment } = await createPendingBooking(server);
  await signIn(page, user);
  await approvePayment(server, payment.id, { sendWebhook: false });
  await page.goto(`/payments/${payment.id}`);
  await expect(getQrCode(page)).toBeVisible();
  await expect(page).toHaveURL(`/bookings/${booking.id}`);
});

test('retries an attempt for which the provider was unreachable', async ({ page, server }) => {
  const { user, payment } = await createPendingBooking(server);
  await server.database
    .updateTable('payments')
    .set({ checkoutUrl: null, providerRef: null })
    .where('id', '=', payment.id)
    .execute();
  await signIn(page, user, `/payments/${payment.id}`);
  await expect(page.getByRole('heading', { name: "We couldn't start the payment" })).toBeVisible();
  await getButton(page, 'Try again · ARS 80').click();
  await completeProviderCheckout(page, 'ARS 80');
  await expect(getQrCode(page)).toBeVisible();
});

test('reports an approval after the expiry as a credit to the balance', async ({
  page,
  server,
}) => {
  const user = await startPayment(page, server);
  const [{ latestPaymentId }] = await listBookings(user);
  await server.clock.advanceTime(HOLD_DURATION_MS);
  await server.api.post('/dev/jobs/run');
  await expect(getProviderCheckout(page)).toBeHidden();

  await approvePayment(server, latestPaymentId);

  await expect(page.getByText('ARS 80 went to your balance')).toBeVisible();
  expect(await getBalanceCents(server, user)).toBe(8000);
  await getButton(page, 'View my balance').click();
  await expect(page).toHaveURL('/profile/balance');
});
