import { idSchema } from '@escape-room/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../src/database/connection';
import { parseInput } from '../src/http/parseInput';
import type { PaymentProvider } from '../src/services/PaymentProvider';

type PaymentResult = 'approved' | 'rejected';

export interface FakePaymentProvider extends PaymentProvider {
  recordResult(paymentId: string, result: PaymentResult): Promise<void>;
}

const webhookBodySchema = z.object({ paymentId: idSchema });

/** Results are stored in the `dev` schema, so they are shared by processes and survive a restart. */
export async function createFakePaymentProvider(
  database: Database,
  browserAppUrl: string,
): Promise<FakePaymentProvider> {
  await sql`
    SELECT pg_advisory_xact_lock(hashtext('dev.payment_results'));
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.payment_results (
      payment_id uuid, result text, PRIMARY KEY (payment_id, result))`.execute(database);

  return {
    minimumChargeCents: 0,
    createCheckout: (paymentId) =>
      Promise.resolve({
        providerRef: `fake-${paymentId}`,
        checkoutUrl: `${browserAppUrl}/payments/${paymentId}`,
      }),
    async getStatus(paymentId, amountCents) {
      const { rows } = await sql<{ result: PaymentResult }>`
        SELECT result FROM dev.payment_results WHERE payment_id = ${paymentId}`.execute(database);
      // As at the real provider, a rejected attempt does not reverse an approved one.
      if (rows.some(({ result }) => result === 'approved')) {
        return {
          status: 'approved',
          charges: [{ providerChargeId: `fake-${paymentId}`, amountCents, refundedCents: 0 }],
        };
      }
      return { status: rows.length > 0 ? 'rejected' : 'pending', charges: [] };
    },
    parseWebhook: ({ body }) =>
      Promise.resolve(parseInput(webhookBodySchema, body, 'body').paymentId),
    async recordResult(paymentId, result) {
      await sql`INSERT INTO dev.payment_results VALUES (${paymentId}, ${result})
        ON CONFLICT DO NOTHING`.execute(database);
      // Skips the reconciliation backoff, so that the next /dev/jobs/run finds this result.
      await database
        .updateTable('payments')
        .set({ nextReconciliationAt: new Date(0) })
        .where('id', '=', paymentId)
        .execute();
    },
  };
}
