import { idSchema } from '@escape-room/contract';
import { ApiError } from '../../../http/ApiError';
import type { WebhookRequest } from '../../../services/PaymentProvider';
import type { PaymentDependencies } from './PaymentDependencies';
import { PAYMENT_REFERENCE_COLUMNS } from './recordCharges';
import { synchronizePayments } from './synchronizePayment';

/** The request only names a payment; getStatus decides its result. An unknown one is ignored. */
export async function handleWebhook(
  dependencies: PaymentDependencies,
  request: WebhookRequest,
): Promise<void> {
  const { database, paymentProvider } = dependencies;
  const reference = await paymentProvider.parseWebhook(request).catch((cause: unknown) => {
    if (cause instanceof ApiError) throw cause;
    throw new ApiError('service_unavailable', 'parseWebhook failed', { cause });
  });
  const { data: paymentId } = idSchema.safeParse(reference);
  if (!paymentId) return;
  const payments = await database
    .selectFrom('payments')
    .select(PAYMENT_REFERENCE_COLUMNS)
    .where('id', '=', paymentId)
    .execute();
  const failedPaymentIds = await synchronizePayments(dependencies, payments);
  // An error response makes the provider deliver the webhook again.
  if (failedPaymentIds.length > 0) {
    throw new ApiError('service_unavailable', `synchronization of payment ${paymentId} failed`);
  }
}
