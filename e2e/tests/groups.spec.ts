import { randomUUID } from 'node:crypto';
import {
  approvePayment,
  createPendingBooking,
  createUserWithBalance,
  expectIntegrity,
  fetchGroup,
  getBalanceCents,
  listInboxItems,
  payTestShare,
  requestSharePayment,
} from '../../apps/server/test/support/bookings';
import {
  createTestRoom,
  createTestSlot,
  createTestUser,
  TEST_PASSWORD,
} from '../../apps/server/test/support/factories';
import { expectNoSeriousAxeViolations, getButton, getVisibleText, signIn } from '../support/app';
import {
  completeProviderCheckout,
  getCheckoutPath,
  getQrCode,
  listBookings,
} from '../support/bookings';
import { expect, test as baseTest } from '../support/fixtures';

const test = baseTest.extend({
  /** Opens a page in a browser context of its own, which is another person's device. */
  openSeparatePage: async ({ browser }, provideFixture) => {
    const pages = [];
    await provideFixture(async () => {
      pages.push(await browser.newPage());
      return pages.at(-1);
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const getShareRows = (page) => page.getByRole('list', { name: 'Shares' }).getByRole('listitem');

/** Returns a group for a total of 8,000 whose organiser has paid. */
async function createOpenGroup(server, shareCount) {
  const result = await createPendingBooking(server, { shareCount });
  await approvePayment(server, result.payment.id);
  return { ...result, joinPath: `/join/${result.group.inviteToken}` };
}

test('acceptance 7: splits 10,000 into 3,334, 3,333 and 3,333, shows 2/3, and confirms on the last share', async ({
  page,
  server,
  openSeparatePage,
}) => {
  test.slow();
  const organiser = await createTestUser(server);
  const room = await createTestRoom(server, { pricePerPlayerCents: 2500 });
  await signIn(page, organiser, getCheckoutPath(await createTestSlot(server, { room })));
  await page.getByRole('radio', { name: 'Split with group' }).click();
  await getButton(page, 'Decrease: Shares').click();
  await expect(page.getByRole('dialog')).toContainText('2 friends, eachARS 33.33');
  await expect(page.getByText(/Pay by Tuesday 12 January, 12:0\d/)).toBeVisible();
  await getButton(page, 'Confirm · ARS 33.34').click();
  await completeProviderCheckout(page, 'ARS 33.34');
  await expect(getShareRows(page)).toHaveText([
    'YouPaidARS 33.34',
    'Share 2UnpaidARS 33.33',
    'Share 3UnpaidARS 33.33',
  ]);
  await expectNoSeriousAxeViolations(page);

  await getButton(page, 'Share link').click();
  await expect(page.getByText('Copied.')).toBeVisible();
  const [inviteText, inviteUrl] = (await page.evaluate(() => navigator.clipboard.readText())).split(
    '\n',
  );
  expect(inviteText).toMatch(/ARS\s33\.33.*Tuesday 12 January, 12:0\d/);

  const newFriendPage = await openSeparatePage();
  await newFriendPage.goto(inviteUrl);
  const [{ groupId }] = await listBookings(organiser);
  expect(await fetchGroup(organiser, { id: groupId })).toMatchObject({
    unpaidMemberCount: 0,
    availableShareCount: 2,
  });
  await newFriendPage.getByRole('link', { name: /Pay my share/ }).click();
  await newFriendPage.getByRole('textbox', { name: 'Name' }).fill('Carla Ruiz');
  await newFriendPage.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@example.com`);
  await newFriendPage.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await newFriendPage.getByRole('checkbox').click();
  await getButton(newFriendPage, 'Create account').click();
  await getButton(newFriendPage, 'Pay my share · ARS 33.33').click();
  await completeProviderCheckout(newFriendPage, 'ARS 33.33');
  await expect(newFriendPage).toHaveURL(`/groups/${groupId}`);
  await expect(getVisibleText(newFriendPage, '2/3 paid')).toBeVisible();
  await expect(getVisibleText(page, '2/3 paid')).toBeVisible();
  await expect(getShareRows(page).nth(1)).toHaveText('CarlaPaidARS 33.33');

  const friendPage = await openSeparatePage();
  await signIn(friendPage, await createUserWithBalance(server, 1000), new URL(inviteUrl).pathname);
  await getButton(friendPage, 'Pay my share · ARS 23.33').click();
  await completeProviderCheckout(friendPage, 'ARS 23.33', 'Reject');
  await friendPage.reload();
  await getButton(friendPage, 'Try again · ARS 23.33').click();
  await completeProviderCheckout(friendPage, 'ARS 23.33');

  for (const payerPage of [page, newFriendPage, friendPage]) {
    await getButton(payerPage, 'View ticket').click();
    await expect(getQrCode(payerPage)).toBeVisible();
  }
  await expectIntegrity(server);
});

test('acceptance 8: fails a group with one unpaid share at the deadline and credits each payer', async ({
  page,
  server,
  openSeparatePage,
}) => {
  const { user, group } = await createOpenGroup(server, 3);
  const { user: member } = await payTestShare(server, group);
  const memberPage = await openSeparatePage();
  await signIn(page, user, `/groups/${group.id}`);
  await signIn(memberPage, member, '/tickets');
  await getButton(memberPage, /2\/3 paid/).click();
  await expect(page.getByRole('timer')).toHaveText(/^23 h \d\d min left to pay$/);

  await server.clock.setCurrentTime(group.deadline);

  for (const [payerPage, amount] of [
    [page, 'ARS 26.68'],
    [memberPage, 'ARS 26.66'],
  ]) {
    await expect(payerPage.getByText('This group has closed')).toBeVisible();
    await expect(payerPage.getByText(`${amount} went back to your balance.`)).toBeVisible();
    await getButton(payerPage, 'Back').click();
    await payerPage.getByRole('tab', { name: 'Profile' }).click();
    await expect(getVisibleText(payerPage, amount)).toBeVisible();
  }
  expect((await fetchGroup(user, group)).status).toBe('failed');
});

test('joins on opening the invite, lists the group in Tickets, and pays it from the balance', async ({
  page,
  server,
}) => {
  const { user, group, joinPath } = await createOpenGroup(server, 4);
  const member = await createUserWithBalance(server, 5000);
  await signIn(page, member, joinPath);
  await expect(page.getByText('The organiser can cancel with a full refund until')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  expect((await fetchGroup(user, group)).unpaidMemberCount).toBe(1);

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await getButton(page, 'Finish paying').click();
  await getButton(page, 'Pay my share · ARS 20 from balance').click();
  await expect(getVisibleText(page, '2/4 paid')).toBeVisible();
  expect(await getBalanceCents(server, member)).toBe(3000);

  await page.goto(joinPath);
  await expect(page.getByText("You've already paid your share")).toBeVisible();
  await expect(getButton(page, /^Pay my share/)).toBeHidden();
});

test('has a message for an invite that is fully claimed, funded, reserved, closed or unknown', async ({
  page,
  server,
}) => {
  const { group, joinPath } = await createOpenGroup(server, 2);
  const { group: unfundedGroup } = await createPendingBooking(server, { shareCount: 2 });
  await payTestShare(server, unfundedGroup);
  const { body } = await requestSharePayment(await createTestUser(server), group);
  await signIn(page, await createTestUser(server), joinPath);
  await expect(page.getByText('Others are paying every remaining share')).toBeVisible();
  await expect(getButton(page, /^Pay my share/)).toBeHidden();

  await approvePayment(server, body.payment.id);
  await expect(page.getByText('This group is fully paid')).toBeVisible();

  await page.goto(`/join/${unfundedGroup.inviteToken}`);
  await expect(page.getByText("Only the organiser's share is left")).toBeVisible();

  const overdue = await createOpenGroup(server, 2);
  await server.clock.setCurrentTime(overdue.group.deadline);
  await page.goto(overdue.joinPath);
  await expect(page.getByText('This group has closed')).toBeVisible();

  await page.goto('/join/unknown');
  await expect(page.getByText("We couldn't find this invite")).toBeVisible();
});

test('reminds unpaid members once an hour and offers the link again', async ({ page, server }) => {
  const { user, group } = await createOpenGroup(server, 3);
  const member = await createTestUser(server);
  await member.api.post(`/invites/${group.inviteToken}/members`);
  await signIn(page, user, `/groups/${group.id}`);

  await getButton(page, 'Remind').click();
  await getButton(page.getByRole('dialog', { name: 'Reminder sent' }), 'Share link').click();

  await expect(page.getByText(/You can send another reminder at 13:0\d/)).toBeVisible();
  await expect(getButton(page, 'Remind')).toBeDisabled();
  expect(await listInboxItems(server, member)).toMatchObject([{ kind: 'group_reminder' }]);
});

test('cancels a group and then books the same time with "Pay all"', async ({ page, server }) => {
  const { user, group, slot } = await createOpenGroup(server, 4);
  await signIn(page, user, `/groups/${group.id}`);
  await expect(getShareRows(page)).toHaveCount(4);
  await payTestShare(server, group);

  await getButton(page, 'Cancel group').click();
  const dialog = page.getByRole('dialog', { name: 'Cancel this group?' });
  await expect(dialog).toContainText('BrunoARS 20');
  await getButton(dialog, 'Cancel group').click();
  await getButton(page, 'Book this time with “Pay all”').click();
  await getButton(page, 'Confirm · ARS 60').click();
  await completeProviderCheckout(page, 'ARS 60');

  await expect(getQrCode(page)).toBeVisible();
  expect(await listBookings(user)).toMatchObject([{ slotId: slot.id, players: 4, groupId: null }]);
});
