import * as z from 'zod';
import { centsSchema, idSchema } from './primitives';

export const paymentSchema = z.object({
  id: idSchema,
  userId: idSchema,
  bookingId: idSchema,
  groupId: idSchema.nullable(),
  shareId: idSchema.nullable(),
  amountCents: centsSchema,
  providerRef: z.string().nullable(),
  status: z.enum(['pending', 'approved', 'rejected', 'refunded']),
  checkoutUrl: z
    .string()
    .nullable()
    .describe('Null if the provider was unreachable; start another attempt'),
  isCreditedToBalance: z
    .boolean()
    .describe('True if it was approved too late to pay its booking or share'),
});
export type Payment = z.infer<typeof paymentSchema>;

/** Where the provider sends the payer after checkout. */
export function getPaymentReturnPath(paymentId: string): string {
  return `/payment-return/${paymentId}`;
}

/** Set for a payment's return path by the browser app, to which the server then redirects. */
export const BROWSER_CHECKOUT_COOKIE = 'checkout_client=browser';
