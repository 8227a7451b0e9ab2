import { createHmac, randomUUID } from 'node:crypto';
import { createJsonReply, startFakeHttpService } from './fakeHttpService';

const ACCESS_TOKEN = 'APP_USR-test-access-token';
const WEBHOOK_SECRET = 'test-webhook-secret';

const createErrorReply = (status, error) =>
  createJsonReply(status, { status, error, message: error, cause: [] });

/** An HTTP server with Checkout Pro's documented replies. Opening an `init_point` pays it. */
export async function startFakeMercadoPago() {
  const preferences = [];
  const attempts = [];

  function addAttempt(paymentId, amountPesos, overrides = {}) {
    const attempt = {
      id: 90_000_000_001 + attempts.length,
      status: 'approved',
      external_reference: paymentId,
      currency_id: 'ARS',
      transaction_amount: amountPesos,
      transaction_amount_refunded: 0,
      ...overrides,
    };
    attempts.push(attempt);
    return attempt;
  }

  function createPreference(preference) {
    if (!preference.items?.length) return createErrorReply(400, 'invalid_items');
    if (Object.values(preference.back_urls).some((url) => url.startsWith('http:'))) {
      return createErrorReply(400, 'invalid_back_urls');
    }
    const id = `123456789-${randomUUID()}`;
    preferences.push({ ...preference, id });
    return createJsonReply(201, { id, init_point: `${service.url}/checkout?pref_id=${id}` });
  }

  function payPreference(preferenceId) {
    const { items, external_reference, back_urls } = preferences.find(
      ({ id }) => id === preferenceId,
    );
    addAttempt(external_reference, items[0].unit_price);
    return (response) =>
      response.writeHead(302, { location: `${back_urls.success}?status=approved` }).end();
  }

  function searchAttempts(query) {
    if (!query.sort || !query.criteria) return createErrorReply(400, 'bad_request');
    const [offset, limit] = [Number(query.offset ?? 0), Number(query.limit ?? 30)];
    const matches = attempts.filter(
      (attempt) => attempt.external_reference === query.external_reference,
    );
    if (query.criteria === 'desc') matches.reverse();
    return createJsonReply(200, {
      paging: { total: matches.length, limit, offset },
      results: matches.slice(offset, offset + limit),
    });
  }

  const service = await startFakeHttpService(({ method, url, headers, body }) => {
    const route = `${method} ${url.pathname}`;
    const query = Object.fromEntries(url.searchParams);
    if (route === 'GET /checkout') return payPreference(query.pref_id);
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
      return createErrorReply(401, 'unauthorized');
    }
    if (route === 'POST /checkout/preferences') return createPreference(JSON.parse(body));
    if (route === 'GET /v1/payments/search') return searchAttempts(query);
    const attempt = attempts.find(({ id }) => route === `GET /v1/payments/${id}`);
    return attempt ? createJsonReply(200, attempt) : createErrorReply(404, 'not_found');
  });

  return {
    ...service,
    accessToken: ACCESS_TOKEN,
    webhookSecret: WEBHOOK_SECRET,
    preferences,
    addAttempt,
  };
}

export function createSignedWebhook(attemptId, secret = WEBHOOK_SECRET) {
  const requestId = randomUUID();
  const timestamp = '1799679600';
  const signature = createHmac('sha256', secret)
    .update(`id:${attemptId};request-id:${requestId};ts:${timestamp};`)
    .digest('hex');
  return {
    query: { 'data.id': String(attemptId), type: 'payment' },
    headers: { 'x-request-id': requestId, 'x-signature': `ts=${timestamp},v1=${signature}` },
    body: { type: 'payment', action: 'payment.updated', data: { id: String(attemptId) } },
  };
}
