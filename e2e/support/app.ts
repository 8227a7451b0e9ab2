import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { TEST_PASSWORD } from '../../apps/server/test/support/factories';

/** Screens lower in the stack stay in the document, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Fills and submits the sign-in form, in either language. */
export async function submitSignInForm(page, email, password = TEST_PASSWORD) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: /^(Password|Contraseña)$/ }).fill(password);
  await page.getByRole('button', { name: /^(Sign in|Ingresar)$/ }).click();
}

/** Signs in a user from createTestUser, then opens path if it is given. */
export async function signIn(page, user, path = undefined) {
  await page.goto('/sign-in');
  await submitSignInForm(page, user.email);
  await expect(page.getByRole('tab', { name: /Profile|Perfil/ })).toBeVisible();
  if (path) await page.goto(path);
}

export async function signOut(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
}

export async function downloadFile(page, control) {
  const downloadEvent = page.waitForEvent('download');
  await control.click();
  return readFile(await (await downloadEvent).path());
}

/** Makes the API unreachable for page, and returns the function that restores it. */
export async function blockApi(page, server) {
  const urlPattern = `${server.url}/**`;
  await page.route(urlPattern, (route) => route.abort());
  return () => page.unroute(urlPattern);
}

/** Returns everything that the app has stored in the browser, as one string. */
export async function readDeviceStorage(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** Cache writes are throttled, so call this before a reload that must find text offline. */
export async function waitUntilStored(page, text) {
  await expect.poll(() => readDeviceStorage(page)).toContain(text);
}

export async function listSeriousAxeViolations(page) {
  // Legacy mode runs in page itself; the default opens another page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export async function expectNoSeriousAxeViolations(page) {
  expect(await listSeriousAxeViolations(page)).toEqual([]);
}
