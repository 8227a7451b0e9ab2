import { createEmail } from '../../apps/server/test/support/accounts';
import { createTestUser, TEST_PASSWORD } from '../../apps/server/test/support/factories';
import { blockApi, expectNoSeriousAxeViolations, submitSignInForm } from '../support/app';
import { expect, test } from '../support/fixtures';

const FAKE_GOOGLE_EMAIL = 'google.demo@example.com';

async function fillSignUpFields(page, email) {
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Pérez');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
}

async function submitSignUpForm(page, email) {
  await fillSignUpFields(page, email);
  await page.getByRole('checkbox', { name: 'I accept the terms' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
}

async function expectExploreTab(page) {
  await expect(page.getByRole('tab', { name: 'Explore', selected: true })).toBeVisible();
}

test('acceptance 1: sign-up opens Explore, with empty Favourites, Tickets and Notifications', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign up' }).click();
  await submitSignUpForm(page, createEmail());

  await expectExploreTab(page);
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(page.getByRole('heading', { name: 'Nothing saved yet' })).toBeVisible();
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await expect(page.getByRole('heading', { name: 'No upcoming' })).toBeVisible();
  await page.getByRole('tab', { name: 'Notifications' }).click();
  await expect(page.getByRole('heading', { name: 'No notifications yet' })).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('radio', { name: 'Email' })).toBeChecked();
});

test('the first screen shows the withdrawal link without scrolling', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  const link = page.getByRole('link', { name: 'Botón de Arrepentimiento' });
  await expect(link).toBeInViewport({ ratio: 1 });
  await expectNoSeriousAxeViolations(page);

  const [openedPage] = await Promise.all([page.context().waitForEvent('page'), link.click()]);

  await expect(openedPage).toHaveURL(`${server.url}/withdrawal`);

  // Sign up is the first screen of an invited friend.
  await page.goto('/sign-up');
  await expect(link).toBeInViewport({ ratio: 1 });
});

test('sign-up shows each error at its field and keeps the input', async ({ page, server }) => {
  const existingUser = await createTestUser(server);
  await page.goto('/sign-up');
  await page.getByRole('textbox', { name: 'Password' }).fill('1234567');
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByRole('alert')).toHaveText([
    /Enter your name/,
    /Enter an email/,
    /between 8 and 128/,
    /Accept the terms/,
  ]);
  await expectNoSeriousAxeViolations(page);

  await submitSignUpForm(page, existingUser.email.toUpperCase());

  await expect(page.getByRole('alert')).toHaveText([/This email already has an account/]);
  await expect(page.getByRole('textbox', { name: 'Password' })).toHaveValue(TEST_PASSWORD);
});

test('sign-up scrolls to the terms if they are the only error', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await page.goto('/sign-up');
  await fillSignUpFields(page, createEmail());
  await page.getByRole('textbox', { name: 'Name' }).click();

  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByText('Accept the terms to create')).toBeInViewport();
});

test('sign-in distinguishes a wrong password from an unreachable server', async ({
  page,
  server,
}) => {
  const user = await createTestUser(server);
  await page.goto('/');
  await submitSignInForm(page, user.email, 'wrong password');
  await expect(page.getByRole('alert')).toHaveText('The email or password is incorrect.');

  const restoreApi = await blockApi(page, server);
  await submitSignInForm(page, user.email);
  await expect(page.getByRole('alert')).toHaveText(/We couldn't connect/);

  await restoreApi();
  await page.getByRole('textbox', { name: 'Password' }).press('Enter');
  await expectExploreTab(page);
});

test('the mailed reset link sets a password that signs in', async ({ page, server }) => {
  const user = await createTestUser(server);
  const newPassword = 'another password 2';
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await page.getByText('Forgot password').click();
  await page.getByRole('button', { name: 'Send link' }).click();
  await expect(page.getByText(`If ${user.email} has an account`)).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await expect.poll(() => server.smtpServer.listMailsTo(user.email)).toHaveLength(1);
  const [mail] = server.smtpServer.listMailsTo(user.email);
  const resetPage = await page.context().newPage();
  await resetPage.goto(mail.text.match(/http\S+\/reset-password\?token=[\w-]+/)[0]);
  await resetPage.getByLabel('New password').fill(newPassword);
  await resetPage.getByRole('button', { name: 'Save password' }).click();
  await expect(resetPage.getByRole('heading', { name: 'Password changed' })).toBeVisible();

  await page.getByRole('button', { name: 'Back to sign in' }).click();
  await submitSignInForm(page, user.email, newPassword);
  await expectExploreTab(page);
});

test('a link survives a reload and sign-up, and Back leads to the tabs', async ({ page }) => {
  await page.goto('/profile/edit');
  await page.getByRole('button', { name: 'Sign up' }).click();
  await expect(page).toHaveURL('/sign-up');
  await page.reload();
  await submitSignUpForm(page, createEmail());

  await expect(page.getByRole('heading', { name: 'Edit profile' })).toBeVisible();
  await expect(page).toHaveURL('/profile/edit');
  await page.getByRole('button', { name: 'Back' }).click();
  await expectExploreTab(page);
  await expect(page).toHaveURL('/explore');
});

test.describe('Google sign-in', () => {
  test('asks a new account to accept the terms', async ({ page }) => {
    await page.goto('/profile');
    await page.getByRole('button', { name: 'Continue with Google' }).click();
    await expect(page.getByRole('link', { name: 'Terms and conditions' })).toBeVisible();
    await expectNoSeriousAxeViolations(page);
    await page.getByRole('button', { name: 'Accept and create account' }).click();

    await expect(page.getByText('Gabriela Ferreyra')).toBeVisible();
  });

  test('links a password account only with its password', async ({ page, server }) => {
    await createTestUser(server, { email: FAKE_GOOGLE_EMAIL, name: 'Gabi Existente' });
    await page.goto('/profile');
    await page.getByRole('button', { name: 'Continue with Google' }).click();
    const dialog = page.getByRole('dialog', { name: 'You already have an account' });

    await dialog.getByLabel('Password').fill('wrong password');
    await dialog.getByRole('button', { name: 'Link and sign in' }).click();
    await expect(dialog.getByRole('alert')).toHaveText(/password is incorrect/);
    await dialog.getByLabel('Password').fill(TEST_PASSWORD);
    await dialog.getByRole('button', { name: 'Link and sign in' }).click();

    await expect(page.getByText('Gabi Existente')).toBeVisible();
  });
});
