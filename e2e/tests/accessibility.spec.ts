import { HOUR_MS } from '@escape-room/contract';
import {
  createConfirmedBooking,
  createPendingBooking,
  createUserWithBalance,
} from '../../apps/server/test/support/bookings';
import { createTestGame } from '../../apps/server/test/support/checkIns';
import {
  createOffsetSlot,
  createTestRoom,
  createTestSlot,
  createTestUser,
  createTestVenue,
} from '../../apps/server/test/support/factories';
import { createTestReview, insertCompletedBooking } from '../../apps/server/test/support/reviews';
import { expectAccessibleScreen } from '../support/accessibility';
import { getButton, getVisibleText, signIn, submitSignInForm } from '../support/app';
import { getQrCode } from '../support/bookings';
import { selectCity } from '../support/explore';
import { expect, test } from '../support/fixtures';

const getTab = (page, name) => page.getByRole('tab', { name });

/** Opens a sheet or a dialog with openButton, checks it, and closes it with closeButtonName. */
async function expectAccessibleDialog(openButton, closeButtonName) {
  const dialog = openButton.page().getByRole('dialog');
  await openButton.click();
  await expectAccessibleScreen(getButton(dialog, closeButtonName));
  await getButton(dialog, closeButtonName).last().click();
}

// Seven calendar columns of 48 dp do not fit in a narrower phone.
test.use({ viewport: { width: 360, height: 640 } });
test.slow();

test('sign-in, invite and group screens', async ({ page, server }) => {
  const { group } = await createPendingBooking(server, { shareCount: 3 });
  await page.goto('/sign-in');
  await expectAccessibleScreen(getButton(page, 'Sign in'));
  await page.getByRole('link', { name: 'Forgot password' }).click();
  await expectAccessibleScreen(getButton(page, 'Send link'));

  await page.goto(`/join/${group.inviteToken}`);
  await expectAccessibleScreen(getVisibleText(page, 'Ana invited you to'));
  await getButton(page, 'Sign in').click();
  await submitSignInForm(page, (await createTestUser(server)).email);
  await expectAccessibleScreen(getButton(page, /^Pay my share/));
  await getButton(page, /^Pay my share/).click();
  await getButton(page, 'Reject').click();
  await expectAccessibleScreen(getButton(page, /^Try again/));
});

test("the organiser's group screen", async ({ page, server }) => {
  const { user, group } = await createPendingBooking(server, { shareCount: 3 });
  await signIn(page, user, `/groups/${group.id}`);
  await expectAccessibleScreen(getButton(page, 'Share link'));
  await expectAccessibleDialog(getButton(page, 'Cancel group'), 'Keep group');
  await getButton(page, 'Remind').click();
  await expectAccessibleScreen(page.getByRole('dialog'));
});

test('discovery and checkout screens', async ({ page, server }) => {
  const { room } = await createTestSlot(server);
  await createTestReview(server, room);
  const user = await createUserWithBalance(server, 1000);
  await user.api.put(`/me/favourites/${room.id}`);
  await signIn(page, user);
  await expectAccessibleScreen(page.getByRole('article'));
  await expectAccessibleDialog(getButton(page, /^City:/), 'Close');
  await expectAccessibleDialog(getButton(page, /^Date:/), 'Close');
  await getTab(page, 'Saved').click();
  await expectAccessibleScreen(getButton(page, `Remove ${room.name}`));

  await page.goto(`/rooms/${room.id}`);
  await getButton(page, 'View times').click();
  await expect(getButton(page, '12:00')).toBeInViewport({ ratio: 1 });
  await expectAccessibleScreen(getButton(page, '12:00'));
  await expectAccessibleDialog(getButton(page, /^Options for the review/), /^Report review/);
  await expectAccessibleScreen(getButton(page, 'Report'));
  await getButton(page, 'Report').click();
  await getButton(page, '12:00').click();
  await page.getByRole('radio', { name: 'Split with group' }).click();
  await expectAccessibleScreen(getButton(page, /^Confirm/));
});

test.describe('in Spanish at 320×568', () => {
  test.use({ locale: 'es-AR', viewport: { width: 320, height: 568 } });

  test("shows the first card's times without scrolling", async ({ page, server }) => {
    const venue = await createTestVenue(server, { city: 'Azul' });
    await createTestSlot(server, { room: await createTestRoom(server, { venue }) });
    await signIn(page, await createTestUser(server));
    await selectCity(page, venue.city);
    await expect(page.getByRole('article')).toHaveCount(1);
    await expect(getButton(page, /12:00/)).toBeInViewport({ ratio: 1 });
  });
});

test('ticket screens', async ({ page, server }) => {
  const { user, slot } = await createConfirmedBooking(server);
  await createOffsetSlot(server, slot, 6 * HOUR_MS);
  const completedBooking = await insertCompletedBooking(server, slot.room, user);
  await signIn(page, user);
  await getTab(page, 'Notifications').click();
  await expectAccessibleScreen(getButton(page, /Booking confirmed/));
  await getTab(page, 'Tickets').click();
  await expectAccessibleScreen(getButton(page, /Confirmed/));
  await getButton(page, /Confirmed/).click();
  await expectAccessibleScreen(getQrCode(page));
  await expectAccessibleDialog(getButton(page, 'Cancel booking'), 'Keep booking');
  await getButton(page, 'Open PDF').click();
  await expectAccessibleScreen(page.getByRole('img', { name: 'Ticket PDF' }));
  await getButton(page, 'Back').click();
  await getButton(page, /^Change time/).click();
  await expectAccessibleScreen(getButton(page, '18:00'));
  await expectAccessibleDialog(getButton(page, '18:00'), 'Keep my time');
  await page.goto(`/bookings/${completedBooking.id}/review`);
  await expectAccessibleScreen(getButton(page, 'Publish'));
});

test('profile screens', async ({ page, server }) => {
  const user = await createUserWithBalance(server, 1000);
  await user.api.put(`/me/slot-alerts/${(await createTestRoom(server)).id}/2027-01-16`);
  await signIn(page, user);
  await getTab(page, 'Notifications').click();
  await getButton(page, /^My alerts/).click();
  await expectAccessibleScreen(getButton(page, /^Remove the alert/));
  await getButton(page, 'Back').click();
  await getTab(page, 'Profile').click();
  await expectAccessibleScreen(getButton(page, 'Edit profile'));
  await expectAccessibleDialog(getButton(page, /^Language/), 'Close');
  await expectAccessibleDialog(getButton(page, 'Sign out'), 'Cancel');
  for (const [buttonName, expectedText] of [
    [/Balance history/, 'Test credit'],
    ['Edit profile', 'Phone (optional)'],
  ]) {
    await getButton(page, buttonName).click();
    await expectAccessibleScreen(getVisibleText(page, expectedText));
    await getButton(page, 'Back').click();
  }
  await getButton(page, 'Delete my data').click();
  await expectAccessibleScreen(getVisibleText(page, 'You have no upcoming bookings.'));
  await expectAccessibleDialog(getButton(page, 'Delete my data'), 'Keep my account');
});

test('Game Master screens', async ({ page, server }) => {
  const { gameMaster } = await createTestGame(server);
  await signIn(page, gameMaster, '/game-master');
  await expectAccessibleScreen(getButton(page, /^Check in/));
  await expectAccessibleDialog(getButton(page, /^Check in/), 'Check in');
  await expectAccessibleDialog(getButton(page, 'Record result'), 'Close');
  await getButton(page, 'Scan').click();
  await expectAccessibleScreen(getButton(page, 'Scan an image'));
});
