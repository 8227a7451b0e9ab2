import { randomUUID } from 'node:crypto';
import { BROWSER_CHECKOUT_COOKIE } from '@escape-room/contract';
import { Validator } from '@seriousme/openapi-schema-validator';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const getPage = (path, headers = {}) => server.api.get(path, undefined, headers);

describe('/payment-return/:id', () => {
  const paymentId = randomUUID();
  const path = `/payment-return/${paymentId}`;

  it("links to both apps, whatever the provider's parameters say", async () => {
    const { body } = await getPage(`${path}?status=approved&payment_id=1`);
    expect(body).toContain(`href="escaperoom://payments/${paymentId}"`);
    expect(body).toContain(`href="https://app.example/payments/${paymentId}"`);
    expect((await getPage(`${path}?status=rejected`)).body).toBe(body);
  });

  it('redirects a checkout that the browser app started', async () => {
    const { headers } = await getPage(path, { cookie: `other=1; ${BROWSER_CHECKOUT_COOKIE}` });
    expect(headers.get('location')).toBe(`https://app.example/payments/${paymentId}`);
  });

  it('refuses an id that is not a UUID', async () => {
    expect((await getPage('/payment-return/..%2Fprofile')).status).toBe(400);
  });
});

it("leads to the operator's terms, privacy policy and address", async () => {
  expect((await getPage('/terms')).headers.get('location')).toBe(server.config.termsUrl);
  expect((await getPage('/privacy')).headers.get('location')).toBe(server.config.privacyUrl);
  expect((await getPage('/contact')).body).toContain('href="mailto:operator@example.com"');
});

it('reports an error as a page to a navigation, and as JSON otherwise', async () => {
  expect(await getPage('/absent', { 'sec-fetch-dest': 'document' })).toMatchObject({
    status: 404,
    body: expect.stringContaining('<h1>Este enlace no funciona</h1>'),
  });
  expect((await getPage('/absent')).body.error.code).toBe('not_found');
});

describe('/openapi.json', async () => {
  const { body: document } = await server.api.get('/openapi.json');

  it('is a valid OpenAPI document with unique operation ids', async () => {
    expect(await new Validator().validate(structuredClone(document))).toEqual({ valid: true });
    const operationIds = Object.values(document.paths)
      .flatMap(Object.values)
      .map(({ operationId }) => operationId);
    expect([...new Set(operationIds)]).toEqual(operationIds);
  });

  it('describes every JSON, file and webhook route', () => {
    const apiRoutes = server.routes.filter(
      ({ method, url, schema, config }) =>
        method !== 'HEAD' &&
        (schema?.response ||
          ['user', 'gameMaster', 'signedUrl'].includes(config?.access) ||
          /^\/webhooks|\.jpg$/.test(url)),
    );
    expect(apiRoutes).not.toEqual([]);
    for (const { method, url } of apiRoutes) {
      expect(document.paths).toHaveProperty([url.replace(/:(\w+)/g, '{$1}'), method.toLowerCase()]);
    }
  });

  it('describes parameters, bodies and access', () => {
    expect(document.paths['/bookings'].post).toMatchObject({
      security: [{ session: [] }],
      parameters: [{ name: 'Idempotency-Key', in: 'header', required: true }],
      requestBody: {
        content: {
          'application/json': { schema: { required: expect.arrayContaining(['slotId']) } },
        },
      },
    });
    expect(document.paths['/cities'].get.security).toEqual([]);
    expect(document.paths['/rooms'].get.security).toEqual([{}, { session: [] }]);
    expect(document.paths['/rooms'].get.parameters).toContainEqual(
      expect.objectContaining({ name: 'limit', in: 'query', required: false }),
    );
  });
});
