import * as z from 'zod';
import type { ProviderCharge, ProviderPaymentStatus } from '../../services/PaymentProvider';

export const CURRENCY_ID = 'ARS';
export const CENTS_PER_PESO = 100;

const COLLECTED_STATUSES = ['approved', 'in_mediation'];
const REVERSED_STATUSES = ['refunded', 'charged_back'];
const PENDING_STATUSES = ['pending', 'in_process', 'authorized'];
const REJECTED_STATUSES = ['rejected', 'cancelled'];

/** What Mercado Pago calls a payment: one attempt to pay a preference. */
export const attemptSchema = z.object({
  // The API reference has a number; the Node SDK types the id of a search result as a string.
  id: z.union([z.int(), z.string().regex(/^\d+$/)]),
  status: z.string(),
  external_reference: z.string().nullish(),
  currency_id: z.string(),
  transaction_amount: z.number().nonnegative(),
  transaction_amount_refunded: z.number().nonnegative().nullish(),
});
export type Attempt = z.infer<typeof attemptSchema>;

function isCharge({ status, currency_id }: Attempt): boolean {
  return (
    currency_id === CURRENCY_ID && [...COLLECTED_STATUSES, ...REVERSED_STATUSES].includes(status)
  );
}

function convertToCents(amountPesos: number): number {
  return Math.round(amountPesos * CENTS_PER_PESO);
}

function convertToCharge(attempt: Attempt): ProviderCharge {
  const amountCents = convertToCents(attempt.transaction_amount);
  return {
    providerChargeId: String(attempt.id),
    amountCents,
    // A partial refund leaves the status `approved`.
    refundedCents: REVERSED_STATUSES.includes(attempt.status)
      ? amountCents
      : Math.min(convertToCents(attempt.transaction_amount_refunded ?? 0), amountCents),
  };
}

export function summarizeAttempts(attempts: Attempt[], amountCents: number): ProviderPaymentStatus {
  const charges = attempts.filter(isCharge).map(convertToCharge);
  const hasStatus = (statuses: string[]): boolean =>
    attempts.some(({ status }) => statuses.includes(status));

  if (charges.some((charge) => charge.refundedCents === 0 && charge.amountCents === amountCents)) {
    return { status: 'approved', charges };
  }
  if (hasStatus(PENDING_STATUSES)) return { status: 'pending', charges };
  if (charges.some((charge) => charge.refundedCents > 0)) return { status: 'refunded', charges };
  return { status: hasStatus(REJECTED_STATUSES) ? 'rejected' : 'pending', charges };
}
