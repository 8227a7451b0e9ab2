import * as z from 'zod';
import { bookingSchema } from './bookings';
import { defineEndpoint } from './endpoint';
import { groupSchema } from './groups';
import { paymentSchema } from './payments';
import { idParamsSchema } from './primitives';

export const paymentEndpoints = {
  getPayment: defineEndpoint({
    method: 'GET',
    path: '/payments/:id',
    summary: 'Get a payment after synchronizing it with the provider',
    access: 'user',
    params: idParamsSchema,
    query: z.object({
      include: z
        .literal('game')
        .optional()
        .describe('Adds `group` to the payment of a share, and `booking` to any other'),
    }),
    response: paymentSchema.extend({
      booking: bookingSchema.optional(),
      group: groupSchema.optional(),
    }),
  }),
};
