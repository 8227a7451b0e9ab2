import {
  createConfirmedBooking,
  createPendingBooking,
  createUserWithBalance,
} from '../../apps/server/test/support/bookings';
import {
  expectNoSeriousAxeViolations,
  readDeviceStorage,
  signIn,
  submitSignInForm,
} from '../support/app';
import { expect, test } from '../support/fixtures';

test('deletion shows the balance and bookings first, then closes the account', async ({
  page,
  server,
}) => {
  const user = await createUserWithBalance(server, 300_000);
  await createConfirmedBooking(server, { user });
  await createPendingBooking(server, { user });
  await signIn(page, user, '/profile');

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await expect(page.getByText(/lose your balance of ARS\s3,000/)).toBeVisible();
  await expect(page.getByText("You'll lose this ticket")).toBeVisible();
  await expect(page.getByText('It will be cancelled')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await expect(page.getByRole('dialog')).toContainText(/ARS\s3,000/);
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account is closed')).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(user.id);
  expect((await user.api.get('/me')).status).toBe(401);
  await submitSignInForm(page, user.email);
  await expect(page.getByRole('alert')).toHaveText('The email or password is incorrect.');
});
