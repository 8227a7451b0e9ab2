import * as z from 'zod';
import { defineEndpoint } from './endpoint';
import { createPageSchema, idSchema, instantSchema, pageQuerySchema } from './primitives';

const balanceEntrySchema = z.object({
  id: idSchema,
  amountCents: z.int().describe('Negative for a debit'),
  sourceType: z.enum(['booking', 'share_claim', 'restoration', 'charge', 'adjustment']),
  reason: z.string().nullable().describe("The operator's text, for an adjustment"),
  bookingId: idSchema.nullable().describe('Null if the caller cannot read the booking'),
  groupId: idSchema.nullable(),
  roomName: z.string().nullable(),
  createdAt: instantSchema,
});
export type BalanceEntry = z.infer<typeof balanceEntrySchema>;

export const ledgerEndpoints = {
  listBalanceEntries: defineEndpoint({
    method: 'GET',
    path: '/me/balance-entries',
    summary: 'List ledger entries, newest first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(balanceEntrySchema),
  }),
};
