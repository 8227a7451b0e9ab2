import { createHmac, randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createMercadoPagoPaymentProvider } from '../../src/adapters/mercadoPago/mercadoPagoPaymentProvider';
import {
  createHtmlReply,
  createJsonReply,
  resetConnection,
  withholdBody,
  withholdHeaders,
} from '../support/fakeHttpService';
import { createSignedWebhook, startFakeMercadoPago } from '../support/fakeMercadoPago';

const PAYMENT_ID = randomUUID();
const AMOUNT_CENTS = 333_334;
const AMOUNT_PESOS = 3333.34;
const CHECKOUT_OPTIONS = {
  title: 'El Sótano',
  expiresAt: new Date('2027-03-05T00:30:00Z'),
  returnUrl: `https://rooms.example/payment-return/${PAYMENT_ID}`,
};

let mercadoPago;
beforeEach(async () => {
  mercadoPago = await startFakeMercadoPago();
});
afterEach(() => mercadoPago.close());

const createProvider = (overrides = {}) =>
  createMercadoPagoPaymentProvider({
    apiUrl: mercadoPago.url,
    accessToken: mercadoPago.accessToken,
    webhookSecret: mercadoPago.webhookSecret,
    minimumChargeCents: 10_000,
    timeoutMs: 60_000,
    ...overrides,
  });
const addAttempt = (overrides = {}) => mercadoPago.addAttempt(PAYMENT_ID, AMOUNT_PESOS, overrides);
const getStatus = () => createProvider().getStatus(PAYMENT_ID, AMOUNT_CENTS);

describe('createCheckout', () => {
  it('creates a preference in pesos that expires with the hold', async () => {
    const checkout = await createProvider().createCheckout(
      PAYMENT_ID,
      AMOUNT_CENTS,
      CHECKOUT_OPTIONS,
    );

    const { returnUrl } = CHECKOUT_OPTIONS;
    expect(mercadoPago.preferences).toEqual([
      {
        id: checkout.providerRef,
        items: [
          {
            id: PAYMENT_ID,
            title: 'El Sótano',
            quantity: 1,
            currency_id: 'ARS',
            unit_price: 3333.34,
          },
        ],
        external_reference: PAYMENT_ID,
        back_urls: { success: returnUrl, pending: returnUrl, failure: returnUrl },
        auto_return: 'approved',
        expires: true,
        expiration_date_to: '2027-03-04T21:30:00.000-03:00',
        binary_mode: true,
        payment_methods: { excluded_payment_types: [{ id: 'ticket' }, { id: 'atm' }] },
      },
    ]);
    expect(checkout.checkoutUrl).toBe(
      `${mercadoPago.url}/checkout?pref_id=${checkout.providerRef}`,
    );
  });

  it('rejects with the error code of a 400, without a retry', async () => {
    const options = { ...CHECKOUT_OPTIONS, returnUrl: 'http://rooms.example' };
    await expect(
      createProvider().createCheckout(PAYMENT_ID, AMOUNT_CENTS, options),
    ).rejects.toMatchObject({ code: 'invalid_back_urls' });
    expect(mercadoPago.requests).toHaveLength(1);
  });

  it('preserves any amount through the conversion to pesos and back', () => {
    const provider = createProvider();
    return fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 2_000_000_000 }), async (amountCents) => {
        const paymentId = randomUUID();
        const { checkoutUrl } = await provider.createCheckout(
          paymentId,
          amountCents,
          CHECKOUT_OPTIONS,
        );
        await fetch(checkoutUrl, { redirect: 'manual' });
        expect(await provider.getStatus(paymentId, amountCents)).toMatchObject({
          status: 'approved',
          charges: [{ amountCents }],
        });
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('getStatus', () => {
  it.each([
    [[], 'pending', []],
    [['approved'], 'approved', [false]],
    [['in_mediation'], 'approved', [false]],
    [['rejected'], 'rejected', []],
    [['cancelled'], 'rejected', []],
    [['rejected', 'approved'], 'approved', [false]],
    [['approved', 'rejected'], 'approved', [false]],
    [['rejected', 'pending'], 'pending', []],
    [['rejected', 'in_process'], 'pending', []],
    [['rejected', 'authorized'], 'pending', []],
    [['approved', 'approved'], 'approved', [false, false]],
    [['refunded', 'approved'], 'approved', [true, false]],
    [['rejected', 'refunded'], 'refunded', [true]],
    [['charged_back'], 'refunded', [true]],
    [['undocumented'], 'pending', []],
  ])('maps the attempts %j to %s', async (statuses, expectedStatus, expectedRefundFlags) => {
    for (const status of statuses) addAttempt({ status });
    const { status, charges } = await getStatus();
    expect(status).toBe(expectedStatus);
    expect(charges.map(({ refundedCents }) => refundedCents === AMOUNT_CENTS)).toEqual(
      expectedRefundFlags,
    );
  });

  it('reports a charge of another amount without approving the payment', async () => {
    const { id } = addAttempt({ transaction_amount: 3333.33 });
    expect(await getStatus()).toEqual({
      status: 'pending',
      charges: [{ providerChargeId: String(id), amountCents: 333_333, refundedCents: 0 }],
    });
  });

  it('ignores a charge in another currency', async () => {
    addAttempt({ currency_id: 'CLP' });
    expect(await getStatus()).toEqual({ status: 'pending', charges: [] });
  });

  it('reports the amount of a partial refund', async () => {
    addAttempt({ status_detail: 'partially_refunded', transaction_amount_refunded: 1000 });
    expect(await getStatus()).toMatchObject({
      status: 'refunded',
      charges: [{ amountCents: AMOUNT_CENTS, refundedCents: 100_000 }],
    });
  });

  it('accepts an id that is a string', async () => {
    addAttempt({ id: '90000000001' });
    expect((await getStatus()).charges).toMatchObject([{ providerChargeId: '90000000001' }]);
  });

  it('finds an approval on the second page', async () => {
    for (let index = 0; index < 30; index++) addAttempt({ status: 'rejected' });
    addAttempt();
    expect((await getStatus()).status).toBe('approved');
    expect(mercadoPago.requests.map(({ url }) => url.searchParams.get('offset'))).toEqual([
      '0',
      '30',
    ]);
  });

  it('rejects if a page is empty before the total is reached', async () => {
    mercadoPago.setFixedReply(createJsonReply(200, { paging: { total: 1 }, results: [] }));
    await expect(getStatus()).rejects.toThrow('total is 1');
  });

  it("rejects if the results include another payment's attempt", async () => {
    const results = [mercadoPago.addAttempt(randomUUID(), AMOUNT_PESOS)];
    mercadoPago.setFixedReply(createJsonReply(200, { paging: { total: 1 }, results }));
    await expect(getStatus()).rejects.toThrow('another reference');
  });
});

describe('parseWebhook', () => {
  it('resolves to the payment of the signed id, whatever id the body has', async () => {
    const otherAttempt = mercadoPago.addAttempt(randomUUID(), 1);
    const webhook = createSignedWebhook(addAttempt().id);
    webhook.body.data.id = String(otherAttempt.id);
    expect(await createProvider().parseWebhook(webhook)).toBe(PAYMENT_ID);
  });

  it('omits an absent x-request-id from the manifest', async () => {
    const { id } = addAttempt();
    const signature = createHmac('sha256', mercadoPago.webhookSecret)
      .update(`id:${id};ts:1799679600000;`)
      .digest('hex');
    const headers = { 'x-signature': `v1=${signature}, ts=1799679600000` };
    expect(await createProvider().parseWebhook({ ...createSignedWebhook(id), headers })).toBe(
      PAYMENT_ID,
    );
  });

  it.each([
    ['another secret', createSignedWebhook(1, 'another secret')],
    ['another id', { ...createSignedWebhook(1), query: { 'data.id': '2' } }],
    ['a repeated id', { ...createSignedWebhook(1), query: { 'data.id': ['1', '2'] } }],
    ['no signature', { ...createSignedWebhook(1), headers: {} }],
    ['a short signature', { ...createSignedWebhook(1), headers: { 'x-signature': 'ts=1,v1=ab' } }],
  ])('rejects %s as unauthorized, without a lookup', async (_description, webhook) => {
    await expect(createProvider().parseWebhook(webhook)).rejects.toMatchObject({
      code: 'unauthorized',
    });
    expect(mercadoPago.requests).toEqual([]);
  });

  it('resolves to null for an event about no payment of ours', async () => {
    for (const webhook of [
      createSignedWebhook(123456),
      createSignedWebhook('search'),
      createSignedWebhook(addAttempt({ external_reference: null }).id),
      createSignedWebhook(addAttempt({ external_reference: 'point-of-sale-7' }).id),
      { ...createSignedWebhook(addAttempt().id), body: { type: 'topic_merchant_order_wh' } },
    ]) {
      expect(await createProvider().parseWebhook(webhook)).toBeNull();
    }
  });
});

describe.each([
  [
    'createCheckout',
    (provider) => provider.createCheckout(PAYMENT_ID, AMOUNT_CENTS, CHECKOUT_OPTIONS),
  ],
  ['getStatus', (provider) => provider.getStatus(PAYMENT_ID, AMOUNT_CENTS)],
  ['parseWebhook', (provider) => provider.parseWebhook(createSignedWebhook(addAttempt().id))],
])('%s when the provider fails', (_methodName, callProvider) => {
  it.each([
    ['a 429', createJsonReply(429, {}, { 'retry-after': '0' })],
    ['a 502', createHtmlReply(502)],
    ['a connection reset', resetConnection],
  ])('repeats the request after %s', async (_description, reply) => {
    mercadoPago.queueReplies(reply);
    await expect(callProvider(createProvider())).resolves.toBeTruthy();
    const [{ url, body }] = mercadoPago.requests;
    expect(mercadoPago.requests).toMatchObject([
      { url, body },
      { url, body },
    ]);
  });

  it.each([
    ['a persistent 500', createJsonReply(500, { error: 'internal_error' }), 3],
    ['a 429 with a long Retry-After', createJsonReply(429, {}, { 'retry-after': '60' }), 1],
    ['a 401', createJsonReply(401, { error: 'unauthorized' }), 1],
    ['a 200 that is not JSON', createHtmlReply(200), 1],
    ['a 200 without the documented fields', createJsonReply(200, {}), 1],
  ])('rejects on %s', async (_description, reply, expectedRequestCount) => {
    mercadoPago.setFixedReply(reply);
    await expect(callProvider(createProvider())).rejects.toThrow();
    expect(mercadoPago.requests).toHaveLength(expectedRequestCount);
  });

  it.each([
    ['headers', withholdHeaders],
    ['body', withholdBody],
  ])('times out waiting for the %s', async (_description, reply) => {
    mercadoPago.setFixedReply(reply);
    await expect(callProvider(createProvider({ timeoutMs: 100 }))).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });
});
