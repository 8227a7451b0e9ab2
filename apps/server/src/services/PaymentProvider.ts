import type { IncomingHttpHeaders } from 'node:http';
import type { Payment } from '@escape-room/contract';

export interface CheckoutOptions {
  title: string;
  expiresAt: Date;
  /** Where the provider sends the payer afterwards, whatever the result. */
  returnUrl: string;
}

export interface Checkout {
  providerRef: string;
  checkoutUrl: string;
}

/** Money that the provider collected. One payment can have several, of any amount. */
export interface ProviderCharge {
  providerChargeId: string;
  amountCents: number;
  /** The part of amountCents that the provider has returned, by refunds or a chargeback. */
  refundedCents: number;
}

export interface ProviderPaymentStatus {
  status: Payment['status'];
  charges: ProviderCharge[];
}

export interface WebhookRequest {
  headers: IncomingHttpHeaders;
  query: unknown;
  body: unknown;
}

export interface PaymentProvider {
  minimumChargeCents: number;
  createCheckout(
    paymentId: string,
    amountCents: number,
    options: CheckoutOptions,
  ): Promise<Checkout>;
  /** Rejects if the lookup fails; a failure is never reported as `rejected`. */
  getStatus(paymentId: string, amountCents: number): Promise<ProviderPaymentStatus>;
  /**
   * Resolves to the payment id, or to null for an event about no payment of ours. Rejects with an
   * `unauthorized` ApiError if the signature is invalid.
   */
  parseWebhook(request: WebhookRequest): Promise<string | null>;
}
