import { createConfirmedBooking } from '../../apps/server/test/support/bookings';
import { createTestUser } from '../../apps/server/test/support/factories';
import { expectNoSeriousAxeViolations, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

test('an unread item has a badge, and opens its booking', async ({ page, server }) => {
  const user = await createTestUser(server);
  const { booking } = await createConfirmedBooking(server, { user });
  await signIn(page, user);

  await page.getByRole('tab', { name: 'Notifications, 1 unread' }).click();
  const item = page.getByRole('button', { name: /Booking confirmed El Sótano/ });
  await expect(item).toHaveAccessibleName(/Unread/);
  await expectNoSeriousAxeViolations(page);
  await item.click();

  await expect(page).toHaveURL(`/bookings/${booking.id}`);
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Notifications', exact: true })).toBeVisible();
  await expect(item).not.toHaveAccessibleName(/Unread/);
});

test('a long inbox loads page by page, and can be marked as read at once', async ({
  page,
  server,
}) => {
  const user = await createTestUser(server);
  const notifications = Array.from({ length: 45 }, (_, index) => ({
    userId: user.id,
    kind: 'balance_credit',
    refType: 'balance_entry',
    refId: user.id,
    details: { amountCents: (index + 1) * 100 },
    createdAt: new Date(Date.UTC(2027, 0, 1, index)),
  }));
  await server.database.insertInto('notifications').values(notifications).execute();
  await signIn(page, user);

  await page.getByRole('tab', { name: 'Notifications, 45 unread' }).click();
  await page.getByText(/We added ARS\s45 /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByText(/We added ARS\s1 /).isVisible()).toBe(true);
  }).toPass();
  await page.getByRole('button', { name: 'Mark all as read' }).click();

  await expect(page.getByRole('tab', { name: 'Notifications', exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});
