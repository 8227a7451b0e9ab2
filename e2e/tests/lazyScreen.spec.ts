import { createTestSlot, createTestUser } from '../../apps/server/test/support/factories';
import { signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

const CHECKOUT_CHUNK_PATTERN = '**/assets/CheckoutScreen-*.js';

test('a screen whose code fails to download offers Back and a retry that works', async ({
  page,
  server,
}) => {
  const slot = await createTestSlot(server);
  await page.route(CHECKOUT_CHUNK_PATTERN, (route) => route.abort());
  await signIn(
    page,
    await createTestUser(server),
    `/checkout/${slot.roomId}/${slot.id}?date=2027-01-14`,
  );
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('This needs an internet connection').last()).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await page.unroute(CHECKOUT_CHUNK_PATTERN);
  await page.getByRole('button', { name: 'Retry' }).last().click();

  await expect(page.getByRole('button', { name: /^Confirm/ })).toBeVisible();
});
