import { idSchema } from '@escape-room/contract';
import type { KyInstance } from 'ky';
import { Temporal } from 'temporal-polyfill';
import * as z from 'zod';
import type { Checkout, CheckoutOptions, PaymentProvider } from '../../services/PaymentProvider';
import { createMercadoPagoClient, type MercadoPagoClientSettings } from './createMercadoPagoClient';
import {
  attemptSchema,
  CENTS_PER_PESO,
  CURRENCY_ID,
  summarizeAttempts,
  type Attempt,
} from './summarizeAttempts';
import { verifyWebhookSignature } from './verifyWebhookSignature';

const ARGENTINA_UTC_OFFSET = '-03:00';

const SEARCH_PARAMETERS = {
  // In ascending order, an attempt that is made during the search does not shift the pages.
  sort: 'date_created',
  criteria: 'asc',
  // The default of 3 months would miss a later chargeback. The range must be under a year.
  range: 'date_created',
  begin_date: 'NOW-360DAYS',
  end_date: 'NOW',
  limit: 30,
};

const preferenceSchema = z.object({
  id: z.string().min(1),
  init_point: z.url({ protocol: /^https?$/ }),
});
const searchPageSchema = z.object({
  paging: z.object({ total: z.int() }),
  results: z.array(attemptSchema),
});
const paymentEventSchema = z.object({ type: z.literal('payment') });

interface MercadoPagoSettings extends MercadoPagoClientSettings {
  webhookSecret: string;
  minimumChargeCents: number;
}

async function createPreference(
  client: KyInstance,
  paymentId: string,
  amountCents: number,
  { title, expiresAt, returnUrl }: CheckoutOptions,
): Promise<Checkout> {
  const response = await client.post('checkout/preferences', {
    headers: { 'x-idempotency-key': paymentId },
    json: {
      items: [
        {
          id: paymentId,
          title,
          quantity: 1,
          currency_id: CURRENCY_ID,
          unit_price: amountCents / CENTS_PER_PESO,
        },
      ],
      external_reference: paymentId,
      back_urls: { success: returnUrl, pending: returnUrl, failure: returnUrl },
      auto_return: 'approved',
      expires: true,
      expiration_date_to: Temporal.Instant.fromEpochMilliseconds(expiresAt.getTime()).toString({
        timeZone: ARGENTINA_UTC_OFFSET,
        fractionalSecondDigits: 3,
      }),
      // A manual review or a cash payment would settle after the hold has expired.
      binary_mode: true,
      payment_methods: { excluded_payment_types: [{ id: 'ticket' }, { id: 'atm' }] },
    },
  });
  const preference = preferenceSchema.parse(await response.json());
  return { providerRef: preference.id, checkoutUrl: preference.init_point };
}

async function listAttempts(client: KyInstance, paymentId: string): Promise<Attempt[]> {
  const attempts: Attempt[] = [];
  for (;;) {
    const offset = attempts.length;
    const response = await client.get('v1/payments/search', {
      searchParams: { ...SEARCH_PARAMETERS, external_reference: paymentId, offset },
    });
    const { paging, results } = searchPageSchema.parse(await response.json());
    if (results.some((attempt) => attempt.external_reference !== paymentId)) {
      throw new Error(`search for external_reference ${paymentId} returned another reference`);
    }
    attempts.push(...results);
    if (attempts.length >= paging.total) return attempts;
    if (results.length === 0) {
      throw new Error(`search page at offset ${offset} is empty, but total is ${paging.total}`);
    }
  }
}

/** The account can also receive payments that are not ours, and the dashboard simulates events. */
async function findPaymentId(client: KyInstance, attemptId: string): Promise<string | null> {
  const response = await client.get(`v1/payments/${attemptId}`, {
    throwHttpErrors: (status) => status !== 404,
  });
  if (!response.ok) return null;
  const attempt = attemptSchema.parse(await response.json());
  return idSchema.safeParse(attempt.external_reference).data ?? null;
}

export function createMercadoPagoPaymentProvider(settings: MercadoPagoSettings): PaymentProvider {
  const client = createMercadoPagoClient(settings);
  return {
    minimumChargeCents: settings.minimumChargeCents,
    createCheckout: (paymentId, amountCents, options) =>
      createPreference(client, paymentId, amountCents, options),
    getStatus: async (paymentId, amountCents) =>
      summarizeAttempts(await listAttempts(client, paymentId), amountCents),
    async parseWebhook(request) {
      const resourceId = verifyWebhookSignature(request, settings.webhookSecret) ?? '';
      return paymentEventSchema.safeParse(request.body).success && /^\d+$/.test(resourceId)
        ? findPaymentId(client, resourceId)
        : null;
    },
  };
}
