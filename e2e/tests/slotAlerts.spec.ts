import { createConfirmedBooking } from '../../apps/server/test/support/bookings';
import { createTestSlot, createTestUser } from '../../apps/server/test/support/factories';
import { expectNoSeriousAxeViolations, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

const DATE = '2027-01-16';

async function createTakenSlot(server) {
  const slot = await createTestSlot(server, { startsAt: '2027-01-17T01:30Z' });
  await createTestSlot(server, { room: slot.room, startsAt: '2027-01-13T21:00Z' });
  return createConfirmedBooking(server, { slot });
}

const getAlertSwitch = (page) => page.getByRole('switch', { name: 'Tell me if a time opens' });
const countAlerts = async (user) => (await user.api.get('/me/slot-alerts')).body.items.length;

test('turns an alert on, and its notification and mail open the room on that date', async ({
  page,
  server,
}) => {
  const { user: booker, booking, slot } = await createTakenSlot(server);
  const user = await createTestUser(server, { contactChannel: 'email' });
  await signIn(page, user, `/rooms/${slot.roomId}`);
  await expect(page.getByRole('button', { name: '18:00' })).toBeEnabled();
  await expect(getAlertSwitch(page)).toBeHidden();

  await page.getByRole('radio', { name: '16 January' }).click();
  await getAlertSwitch(page).click();
  await expect.poll(() => countAlerts(user)).toBe(1);
  await page.reload();
  await expect(getAlertSwitch(page)).toBeChecked();
  await expectNoSeriousAxeViolations(page);

  await booker.api.post(`/bookings/${booking.id}/cancel`);
  await server.api.post('/dev/jobs/run');
  await page.goto('/notifications');
  await page.getByRole('button', { name: 'A time opened up' }).click();
  await expect(page.getByRole('radio', { name: '16 January' })).toBeChecked();
  await expect(page.getByRole('button', { name: '22:30', exact: true })).toBeEnabled();
  await expect(getAlertSwitch(page)).toBeHidden();

  const [mail] = server.smtpServer.listMailsTo(user.email);
  await page.goto(/http\S+date=[\d-]+/.exec(mail.text)[0]);
  await expect(page.getByRole('radio', { name: '16 January' })).toBeChecked();
});

test('explains the limit, and accepts the alert after a removal from the list', async ({
  page,
  server,
}) => {
  const { slot } = await createTakenSlot(server);
  const user = await createTestUser(server);
  for (let day = 10; day < 30; day++)
    await user.api.put(`/me/slot-alerts/${slot.roomId}/2027-03-${day}`);
  await signIn(page, user, `/rooms/${slot.roomId}?date=${DATE}`);
  await getAlertSwitch(page).click();
  await expect(page.getByRole('alert')).toContainText('You have too many alerts.');
  await expect(getAlertSwitch(page)).not.toBeChecked();

  await page.getByRole('button', { name: 'My alerts' }).click();
  const removeButton = page.getByRole('button', { name: /^Remove the alert.* 10 March/ });
  await expect(removeButton).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await removeButton.click();
  await expect(removeButton).toBeHidden();

  await page.getByRole('button', { name: 'Back' }).click();
  await getAlertSwitch(page).click();
  await expect.poll(() => countAlerts(user)).toBe(20);
  await page.goto('/notifications');
  await page.getByRole('button', { name: 'My alerts 20' }).click();
  await page.getByRole('link', { name: '16 January' }).click();
  await expect(getAlertSwitch(page)).toBeChecked();
});
