import { readdir, readFile } from 'node:fs/promises';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { resolvePackagePath } from '../../src/packagePath';
import { createApiClient } from '../support/apiClient';
import { startServerProcess } from '../support/childProcesses';
import { createTestSlot, createTestUser } from '../support/factories';
import { createJsonReply } from '../support/fakeHttpService';
import { createSignedWebhook } from '../support/fakeMercadoPago';
import {
  buildProductionBundles,
  runNpmStart,
  startProductionServer,
} from '../support/productionProcess';

const FINGERPRINT = Array(32).fill('AB').join(':');
const TOTAL_CENTS = 8000;
const TOTAL_PESOS = 80;

await buildProductionBundles();
const server = await startProductionServer({
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
});
afterAll(() => server.close());

async function createBooking(api, targetServer = server) {
  const slot = await createTestSlot(targetServer);
  const request = {
    slotId: slot.id,
    players: 4,
    applyBalance: false,
    expectedTotalCents: TOTAL_CENTS,
  };
  return (await api.post('/bookings', request)).body;
}

async function deliverWebhook(attempt, secret = undefined) {
  const { query, body, headers } = createSignedWebhook(attempt.id, secret);
  const path = `/webhooks/payments?${new URLSearchParams(query)}`;
  return (await server.api.post(path, body, headers)).status;
}

describe('payments through Mercado Pago', () => {
  it('confirms a booking on a signed webhook, serves its PDF and logs no secret', async () => {
    const account = {
      name: 'Inés Quiroga',
      email: 'ines@example.com',
      password: 'a long password',
    };
    const { token } = (await server.api.post('/auth/signup', { ...account, acceptedTerms: true }))
      .body;
    const api = createApiClient(server.url, token);
    const { booking, payment } = await createBooking(api);
    const preference = server.mercadoPago.preferences.at(-1);
    expect(payment.checkoutUrl).toContain(preference.id);
    expect(preference.back_urls.success).toBe(`${server.publicUrl}/payment-return/${payment.id}`);
    // Otherwise the reconciliation job could confirm the booking before the webhook does.
    await server.database.updateTable('payments').set({ nextReconciliationAt: null }).execute();
    const getStoredStatus = async () =>
      (await server.pool.query('SELECT status FROM bookings WHERE id = $1', [booking.id])).rows[0]
        .status;

    const attempt = server.mercadoPago.addAttempt(payment.id, TOTAL_PESOS);
    expect(await deliverWebhook(attempt, 'another secret')).toBe(401);
    expect(await getStoredStatus()).toBe('pending_payment');
    expect(await deliverWebhook(attempt)).toBe(200);
    expect(await getStoredStatus()).toBe('confirmed');

    const pdfUrl = new URL((await api.get(`/bookings/${booking.id}/pdf-url`)).body.url);
    expect(pdfUrl.origin).toBe(server.publicUrl);
    const { body: pdf } = await server.api.get(pdfUrl.pathname + pdfUrl.search);
    expect(pdf.toString('latin1', 0, 5)).toBe('%PDF-');
    await expect
      .poll(() => server.smtpServer.listMailsTo(account.email), { timeout: 60_000 })
      .toHaveLength(1);

    for (const secret of [
      ...Object.values(account),
      token,
      pdfUrl.searchParams.get('signature'),
      server.mercadoPago.accessToken,
    ]) {
      expect(server.getOutput()).not.toContain(secret);
    }
    const records = server
      .getOutput()
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line));
    expect(records).toContainEqual(
      expect.objectContaining({ route: '/webhooks/payments', statusCode: 401 }),
    );
  });

  it('credits duplicate and mismatched charges to the balance, once each', async () => {
    const { api } = await createTestUser(server);
    const { booking, payment } = await createBooking(api);
    for (const amountPesos of [12.34, TOTAL_PESOS, TOTAL_PESOS]) {
      const attempt = server.mercadoPago.addAttempt(payment.id, amountPesos);
      expect([await deliverWebhook(attempt), await deliverWebhook(attempt)]).toEqual([200, 200]);
    }
    expect((await api.get(`/bookings/${booking.id}`)).body.status).toBe('confirmed');
    expect((await api.get('/me')).body.balanceCents).toBe(1234 + TOTAL_CENTS);
  });

  it.each([
    [0, { status: 'refunded', transaction_amount_refunded: TOTAL_PESOS }],
    [5000, { status: 'approved', transaction_amount_refunded: 30 }],
  ])('credits %i on cancellation after the refund %j', async (expectedCents, refund) => {
    const { api } = await createTestUser(server);
    const { booking, payment } = await createBooking(api);
    const attempt = server.mercadoPago.addAttempt(payment.id, TOTAL_PESOS);
    await deliverWebhook(attempt);
    await deliverWebhook(Object.assign(attempt, refund));

    expect((await api.post(`/bookings/${booking.id}/cancel`)).body.status).toBe('cancelled');
    expect((await api.get(`/payments/${payment.id}`)).body.status).toBe('refunded');
    expect((await api.get('/me')).body.balanceCents).toBe(expectedCents);
  });
});

it.each([
  ['get', '/dev'],
  ['get', '/dev/terms'],
  ['post', '/dev/clock'],
  ['post', '/dev/jobs/run'],
  ['post', '/dev/payments/00000000-0000-4000-8000-000000000000/approve'],
  ['post', '/dev/payments/00000000-0000-4000-8000-000000000000/reject'],
])('returns 404 for %s %s', async (method, path) => {
  expect((await server.api[method](path)).status).toBe(404);
});

it('bundles only modules from src directories of the workspaces', async () => {
  const { sources } = JSON.parse(await readFile(resolvePackagePath('dist/main.js.map'), 'utf8'));
  expect(sources).toContain('../src/main.ts');
  expect(sources.filter((source) => !/^(\.\.\/)+(packages\/\w+\/)?src\//.test(source))).toEqual([]);
});

it('requires HTTPS except for health checks, and sets HSTS and a policy', async () => {
  const directApi = createApiClient(server.directUrl);
  for (const path of ['/rooms', '/app/', '/assets/pages.css']) {
    expect((await directApi.get(path)).body.error.message).toContain('HTTPS is required');
    const { status, headers } = await server.api.get(path);
    expect(status).toBe(200);
    expect(headers.get('strict-transport-security')).toContain('max-age=31536000');
    expect(headers.get('content-security-policy')).toContain(
      "script-src 'self' 'wasm-unsafe-eval';",
    );
  }
  for (const path of ['/health/live', '/health/ready']) {
    expect((await directApi.get(path)).status).toBe(200);
  }
});

it('serves the browser app at every path under /app/ except that of a missing asset', async () => {
  expect((await server.api.get('/')).headers.get('location')).toBe('/app/');
  const { body, headers } = await server.api.get('/app/rooms/1?date=2027-01-16');
  expect(body).toContain('<meta name="google-web-client-id" content=""');
  expect(headers.get('cache-control')).toBe('no-cache');

  const missingAsset = await server.api.get('/app/assets/index-absent.js');
  expect([missingAsset.status, missingAsset.headers.get('cache-control')]).toEqual([
    404,
    'no-store',
  ]);
});

it('serves hashed assets compressed and immutable', async () => {
  const assetDirectory = resolvePackagePath('../mobile/dist/browser/assets');
  const fileNames = (await readdir(assetDirectory)).filter((name) =>
    /^index.*\.js$|\.(mjs|wasm|ttf)$/.test(name),
  );
  expect(fileNames).not.toEqual([]);
  for (const fileName of fileNames) {
    const response = await fetch(`${server.url}/app/assets/${fileName}`, {
      headers: { 'accept-encoding': 'br' },
    });
    expect(response.headers.get('content-encoding'), fileName).toBe('br');
    expect(response.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
    const expectedContent = await readFile(`${assetDirectory}/${fileName}`);
    expect(expectedContent.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  }
});

it('serves both app link files', async () => {
  const { body: association } = await server.api.get('/.well-known/apple-app-site-association');
  expect(association.applinks.details).toEqual([
    {
      appIDs: ['TEAM123456.ar.escaperoombooking.app'],
      components: [{ '/': '/join/*' }, { '/': '/payment-return/*' }],
    },
  ]);
  expect((await server.api.get('/.well-known/assetlinks.json')).body).toMatchObject([
    {
      target: { package_name: 'ar.escaperoombooking.app', sha256_cert_fingerprints: [FINGERPRINT] },
    },
  ]);
});

it('makes the dev entry point refuse its database', async () => {
  await expect(startServerProcess(server, server.smtpServer)).rejects.toThrow(
    'The production server has started on database',
  );
});

it('exits with the list of invalid variables and no stack trace', async () => {
  const serverProcess = await runNpmStart({ SIGNING_SECRET: 'development-secret' });
  expect(await serverProcess.waitForExit()).toBe(1);
  expect(serverProcess.getOutput()).toMatch(
    /^Invalid environment variables:\n {2}DATABASE_URL: is required\n( {2}[A-Z_]+: .*\n)+$/,
  );
});

it('finishes a running request and exits with 0 after a repeated SIGTERM to npm', async () => {
  const stoppingServer = await startProductionServer();
  onTestFinished(() => stoppingServer.close());
  const { api } = await createTestUser(stoppingServer);
  const providerResponsePromise = new Promise((resolve) =>
    stoppingServer.mercadoPago.queueReplies(resolve),
  );
  const bookingPromise = createBooking(api, stoppingServer);
  const providerResponse = await providerResponsePromise;

  stoppingServer.sendSignal('SIGTERM');
  await stoppingServer.waitForOutput('shutting down');
  const [, serverPid] = /"pid":(\d+)/.exec(stoppingServer.getOutput());
  process.kill(Number(serverPid), 'SIGTERM');
  createJsonReply(503, {})(providerResponse);

  expect((await bookingPromise).payment.checkoutUrl).toContain('pref_id');
  expect(await stoppingServer.waitForExit()).toBe(0);
});
