import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { expect, test as baseTest } from '@playwright/test';
import { createTestSlot, createTestUser } from '../../apps/server/test/support/factories';
import {
  buildProductionBundles,
  startProductionServer,
} from '../../apps/server/test/support/productionProcess';
import { expectNoSeriousAxeViolations, getButton, submitSignInForm } from '../support/app';
import { getCheckoutPath, getQrCode, listBookings } from '../support/bookings';
import { CHROMIUM_LAUNCH_OPTIONS } from '../support/chromium';

const ASSET_DIRECTORY = new URL('../../apps/mobile/dist/browser/assets', import.meta.url);
const GOOGLE_CLIENT_ID = '1234-abcd.apps.googleusercontent.com';
const GOOGLE_URL = 'https://accounts.google.com/gsi';

/** Uses each kind of resource for which Google documents a policy directive. */
const FAKE_GOOGLE_SCRIPT = `{
  let clientId;
  window.google = { accounts: { id: {
    initialize: (settings) => (clientId = settings.client_id),
    async renderButton(container) {
      await fetch('${GOOGLE_URL}/status');
      container.innerHTML = '<link rel="stylesheet" href="${GOOGLE_URL}/style">' +
        '<iframe title="Google" src="${GOOGLE_URL}/button?' + clientId + '"></iframe>';
    },
  } } };
}`;

const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provideFixture) => {
      await buildProductionBundles();
      const server = await startProductionServer({
        GOOGLE_WEB_CLIENT_ID: GOOGLE_CLIENT_ID,
        // No test here submits an ID token.
        GOOGLE_JWKS_URL: 'https://keys.invalid',
      });
      await provideFixture(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provideFixture) => provideFixture(server.publicUrl),
  page: async ({ page }, provideFixture) => {
    const policyViolations = [];
    await page.exposeFunction('reportViolation', (violation) => policyViolations.push(violation));
    await page.addInitScript(() =>
      document.addEventListener('securitypolicyviolation', (event) =>
        window.reportViolation(`${event.effectiveDirective}: ${event.blockedURI}`),
      ),
    );
    await page.route(`${GOOGLE_URL}/**`, (route) => {
      const { pathname, search } = new URL(route.request().url());
      return pathname.endsWith('/client')
        ? route.fulfill({ contentType: 'text/javascript', body: FAKE_GOOGLE_SCRIPT })
        : route.fulfill({ contentType: 'text/html', body: search.slice(1) });
    });
    await provideFixture(page);
    expect(policyViolations).toEqual([]);
  },
});

test.use({
  ignoreHTTPSErrors: true,
  hasTouch: true,
  launchOptions: {
    ...CHROMIUM_LAUNCH_OPTIONS,
    // A request that no route handles must not reach Google.
    args: [
      ...CHROMIUM_LAUNCH_OPTIONS.args,
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  },
});

test('pays at the provider, returns without a tap, and renders the ticket PDF', async ({
  page,
  server,
}) => {
  const user = await createTestUser(server);
  await page.goto('/');
  await submitSignInForm(page, user.email);
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await page.goto(`/app${getCheckoutPath(await createTestSlot(server))}`);

  await getButton(page, 'Confirm · ARS 80').click();
  await expect(getQrCode(page)).toBeVisible();
  const [booking] = await listBookings(user);
  expect(
    server.mercadoPago.requests.filter(({ url }) => url.pathname === '/checkout'),
  ).toHaveLength(1);

  // Decoding the rendered page exercises both the PDF worker and the scanner's WebAssembly.
  await page.goto(`/app/bookings/${booking.id}/pdf`);
  const decoderFileName = (await readdir(ASSET_DIRECTORY)).find((name) =>
    /^readQrPayload.*js$/.test(name),
  );
  const qrPayload = await page.locator('canvas').evaluate(async (canvas, decoderUrl) => {
    const { readQrPayload } = await import(decoderUrl);
    const image = new Image();
    image.src = URL.createObjectURL(await new Promise((resolve) => canvas.toBlob(resolve)));
    await image.decode();
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    return readQrPayload(context.getImageData(0, 0, image.width, image.height));
  }, `/app/assets/${decoderFileName}`);
  expect(qrPayload).toBe(booking.qrPayload);
});

test("loads Google's button with the configured client id", async ({ page }) => {
  await page.goto('/');
  await expect(page.frameLocator('iframe').getByText(GOOGLE_CLIENT_ID)).toBeVisible();
});

test('opens the phone app after a checkout that the browser app did not start', async ({
  page,
}) => {
  const paymentId = randomUUID();
  await page.addInitScript(() =>
    document.addEventListener('click', (event) => {
      event.preventDefault();
      window.openedUrl = event.target.href;
    }),
  );
  await page.goto(`/payment-return/${paymentId}?status=approved`);
  expect(await page.evaluate(() => window.openedUrl)).toBe(`escaperoom://payments/${paymentId}`);
  await expect(page.getByRole('link', { name: 'Continue in the browser' })).toBeVisible();
});

test('gives a withdrawal request code after an error is corrected', async ({ page }) => {
  await page.goto('/withdrawal');
  await page.getByLabel('Full name').fill('Ana Núñez');
  await page.getByLabel('Email').fill('ana@example');
  await getButton(page, 'Send request').click();

  await expect(page.getByLabel('Email')).toHaveAccessibleDescription(/^Enter an email/);
  await expectNoSeriousAxeViolations(page);
  await page.getByLabel('Email').fill('ana@example.com');
  await getButton(page, 'Send request').click();
  await expect(page.getByText(/^ARR-\d+$/)).toBeVisible();
});
