import { bookingEndpoints, paymentEndpoints } from '@escape-room/contract';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../../http/registerEndpoint';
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
  registerEndpoint(server, paymentEndpoints.getPayment, ({ caller, params }) =>
    getPayment(dependencies, caller.userId, params.id),
  );
  server.post(
    '/webhooks/payments',
    { config: { access: 'public' } },
    async ({ headers, query, body }) => {
      await handleWebhook(dependencies, { headers, query, body });
      return {};
    },
  );
}
