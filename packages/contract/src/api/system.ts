import * as z from 'zod';
import { defineEndpoint } from './endpoint';

/** Response header with the server's business time as an ISO 8601 instant, for countdowns. */
export const SERVER_TIME_HEADER = 'x-server-time';

const healthSchema = z.object({ status: z.literal('ok') });

export const systemEndpoints = {
  checkLiveness: defineEndpoint({
    method: 'GET',
    path: '/health/live',
    summary: 'Check that the process responds',
    access: 'public',
    response: healthSchema,
  }),
  checkReadiness: defineEndpoint({
    method: 'GET',
    path: '/health/ready',
    summary: 'Check that the database responds',
    access: 'public',
    response: healthSchema,
  }),
};
