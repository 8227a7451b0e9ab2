import { createConfirmedBooking } from '../../apps/server/test/support/bookings';
import { createTestUser } from '../../apps/server/test/support/factories';
import {
  blockApi,
  readDeviceStorage,
  signIn,
  signOut,
  submitSignInForm,
  waitUntilStored,
} from '../support/app';
import { expect, test } from '../support/fixtures';

function listSessions(server, user) {
  return server.database
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', user.id)
    .execute();
}

test('after A signs out and B signs in, nothing of A is shown or stored', async ({
  page,
  server,
}) => {
  const userA = await createTestUser(server, { name: 'Ana Primera' });
  const userB = await createTestUser(server, { name: 'Bruno Segundo' });
  const { booking } = await createConfirmedBooking(server, { user: userA });
  await signIn(page, userA, '/notifications');
  await expect(page.getByText('Booking confirmed')).toBeVisible();
  await waitUntilStored(page, booking.code);
  await waitUntilStored(page, '.pdf');

  await signOut(page);
  await submitSignInForm(page, userB.email);

  await expect(page).toHaveURL('/explore');
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await expect(page.getByRole('heading', { name: 'No upcoming' })).toBeVisible();
  await page.getByRole('tab', { name: 'Notifications' }).click();
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await waitUntilStored(page, `account:${userB.id}:queries`);
  const storedAndShownText = (await readDeviceStorage(page)) + (await page.content());
  for (const text of [userA.id, userA.email, userA.name, booking.id, booking.code, '.pdf']) {
    expect(storedAndShownText).not.toContain(text);
  }
});

test('an unreachable server keeps the session and offers a retry', async ({ page, server }) => {
  await signIn(page, await createTestUser(server));
  const restoreApi = await blockApi(page, server);

  await page.goto('/profile');
  await expect(page.getByRole('status')).toContainText("We can't reach the server");
  await expect(page.getByText('Ana Pérez')).toBeVisible();
  await page.getByRole('button', { name: 'Balance history' }).click();
  await expect(page.getByRole('heading', { name: "We can't reach the server" })).toBeVisible();

  await restoreApi();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No activity yet')).toBeVisible();
});

test('a sign-out while offline revokes the session on reconnection', async ({ page, server }) => {
  const user = await createTestUser(server);
  const otherSessions = await listSessions(server, user);
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.context().setOffline(true);
  await expect(page.getByRole('status')).toContainText("You're offline");

  await signOut(page);
  expect(await listSessions(server, user)).toHaveLength(otherSessions.length + 1);
  await page.context().setOffline(false);

  await expect.poll(() => listSessions(server, user)).toEqual(otherSessions);
});

test('a revoked session returns to Sign in and says why', async ({ page, server }) => {
  const user = await createTestUser(server);
  await signIn(page, user);
  await page.goto('about:blank');
  await server.database.deleteFrom('sessions').where('userId', '=', user.id).execute();

  await page.goto('/profile');

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(user.id);
});
