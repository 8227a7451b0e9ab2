import { bookingEndpoints, paymentEndpoints } from '@escape-room/contract';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../../http/registerEndpoint';
import { getBooking } from '../getBooking';
import { getGroup } from '../groups/getGroup';
import { getPayment } from './getPayment';
import { handleWebhook } from './handleWebhook';
import type { PaymentDependencies } from './PaymentDependencies';
import { retryPayment } from './retryPayment';

export function registerPaymentRoutes(
  server: FastifyInstance,
  dependencies: PaymentDependencies,
): void {
  registerEndpoint(server, bookingEndpoints.retryPayment, ({ idempotentRequest, params }) =>
    retryPayment(dependencies, idempotentRequest, params.id),
  );
  registerEndpoint(server, paymentEndpoints.getPayment, async ({ caller, params, query }) => {
    const payment = await getPayment(dependencies, caller.userId, params.id);
    if (query.include === undefined) return payment;
    // A member cannot read the booking until their share is paid.
    return payment.groupId === null
      ? { ...payment, booking: await getBooking(dependencies, caller.userId, payment.bookingId) }
      : { ...payment, group: await getGroup(dependencies, caller.userId, payment.groupId) };
  });
  server.post(
    '/webhooks/payments',
    { config: { access: 'public' } },
    async ({ headers, query, body }) => {
      await handleWebhook(dependencies, { headers, query, body });
      return {};
    },
  );
}
