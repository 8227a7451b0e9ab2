import { addMilliseconds, DAY_MS, idParamsSchema, SECOND_MS } from '@escape-room/contract';
import * as z from 'zod';
import type { App } from '../src/app';
import { parseInput } from '../src/http/parseInput';
import { PUBLIC_ROUTE } from '../src/pages/publicRoute';
import type { AdjustableClock } from './adjustableClock';
import type { FakePaymentProvider } from './fakePaymentProvider';

const MAX_ADVANCE_SECONDS = (3650 * DAY_MS) / SECOND_MS;
const RESULT_BY_ACTION = { approve: 'approved', reject: 'rejected' } as const;

const clockBodySchema = z
  .object({
    currentTime: z.iso.datetime({ offset: true }).startsWith('2').optional(),
    advanceSeconds: z.number().min(-MAX_ADVANCE_SECONDS).max(MAX_ADVANCE_SECONDS).optional(),
  })
  .refine((body) => (body.currentTime === undefined) !== (body.advanceSeconds === undefined), {
    path: ['currentTime'],
    error: 'exactly one of currentTime and advanceSeconds is required',
  });
const paymentResultBodySchema = z.object({ sendWebhook: z.boolean().default(true) }).prefault({});

interface DevRouteDependencies {
  clock: AdjustableClock;
  paymentProvider: FakePaymentProvider;
}

export function registerDevRoutes(
  { server, jobRunner }: App,
  { clock, paymentProvider }: DevRouteDependencies,
): void {
  server.post('/dev/clock', PUBLIC_ROUTE, (request) => {
    const { currentTime, advanceSeconds = 0 } = parseInput(clockBodySchema, request.body, 'body');
    clock.setCurrentTime(
      currentTime
        ? new Date(currentTime)
        : addMilliseconds(clock.getCurrentTime(), advanceSeconds * SECOND_MS),
    );
    return { currentTime: clock.getCurrentTime() };
  });

  server.post('/dev/jobs/run', PUBLIC_ROUTE, async () => {
    await jobRunner.runAllJobs();
    return { currentTime: clock.getCurrentTime() };
  });

  for (const [action, result] of Object.entries(RESULT_BY_ACTION)) {
    server.post(`/dev/payments/:id/${action}`, PUBLIC_ROUTE, async (request) => {
      const { id: paymentId } = parseInput(idParamsSchema, request.params, 'params');
      const { sendWebhook } = parseInput(paymentResultBodySchema, request.body, 'body');
      await paymentProvider.recordResult(paymentId, result);
      if (sendWebhook) {
        const response = await server.inject({
          method: 'POST',
          url: '/webhooks/payments',
          body: { paymentId },
        });
        if (response.statusCode >= 400)
          throw new Error(`webhook returned status ${response.statusCode}: ${response.body}`);
      }
      return { result };
    });
  }
}
