import { bookingEndpoints } from '@escape-room/contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies';
import { registerEndpoint } from '../../http/registerEndpoint';
import { cancelBooking } from './cancelBooking';
import { createBooking } from './createBooking';
import { getGameTotals } from './gameResults';
import { getBooking } from './getBooking';
import { listBookings } from './listBookings';
import type { PaymentDependencies } from './payments/PaymentDependencies';
import { rescheduleBooking } from './rescheduleBooking';

export function registerBookingRoutes(
  server: FastifyInstance,
  dependencies: PaymentDependencies & Dependencies<'pool'>,
): void {
  registerEndpoint(server, bookingEndpoints.createBooking, ({ idempotentRequest, body, request }) =>
    createBooking(dependencies, idempotentRequest, body, request.ip),
  );
  registerEndpoint(server, bookingEndpoints.listBookings, ({ caller, query }) =>
    listBookings(dependencies, caller.userId, query),
  );
  registerEndpoint(server, bookingEndpoints.getBooking, ({ caller, params }) =>
    getBooking(dependencies, caller.userId, params.id),
  );
  registerEndpoint(server, bookingEndpoints.cancelBooking, ({ caller, params }) =>
    cancelBooking(dependencies, caller.userId, params.id),
  );
  registerEndpoint(server, bookingEndpoints.rescheduleBooking, ({ caller, params, body }) =>
    rescheduleBooking(dependencies, caller.userId, params.id, body.slotId),
  );
  registerEndpoint(server, bookingEndpoints.getGameTotals, ({ caller }) =>
    getGameTotals(dependencies.database, caller.userId),
  );
}
