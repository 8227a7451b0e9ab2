import type { Payment } from '@escape-room/contract';
import { sql } from 'kysely';
import { createNotFoundError } from '../../../http/ApiError';
import type { PaymentDependencies } from './PaymentDependencies';
import { PAYMENT_REFERENCE_COLUMNS } from './recordCharges';
import { synchronizePayments } from './synchronizePayment';

/** Returns the last known state if the provider cannot be reached. */
export async function getPayment(
  dependencies: PaymentDependencies,
  userId: string,
  paymentId: string,
): Promise<Payment> {
  const readPayment = (): Promise<Payment> =>
    dependencies.database
      .selectFrom('payments')
      .select([...PAYMENT_REFERENCE_COLUMNS, 'shareId', 'providerRef', 'status', 'checkoutUrl'])
      .select((builder) =>
        builder
          .selectFrom('shares')
          .select('groupId')
          .whereRef('shares.id', '=', 'payments.shareId')
          .as('groupId'),
      )
      .select(
        sql<boolean>`(
          SELECT count(credits.id) > 0 AND NOT bool_or(charges.is_applied)
          FROM provider_charges charges
          LEFT JOIN balance_entries credits
            ON credits.source_type = 'charge' AND credits.source_id = charges.id
          WHERE charges.payment_id = payments.id)`.as('isCreditedToBalance'),
      )
      .where('id', '=', paymentId)
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow(() => createNotFoundError('payment', paymentId));

  await synchronizePayments(dependencies, [await readPayment()]);
  return readPayment();
}
