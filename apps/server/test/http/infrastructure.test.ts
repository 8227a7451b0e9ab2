import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { afterAll, describe, expect, it } from 'vitest';
import * as z from 'zod';
import { runIdempotentTransaction } from '../../src/http/idempotency';
import { consumeRateLimit } from '../../src/http/rateLimiter';
import { createJobRunner } from '../../src/jobs/createJobRunner';
import { createJobHandler, defineJob, enqueueJob } from '../../src/jobs/job';
import { renderMail } from '../../src/mail/renderMail';
import { startServerProcess } from '../support/childProcesses';
import { createTestVenue } from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

it('reports readiness with the server time', async () => {
  const response = await server.api.get('/health/ready');
  expect(response.body).toEqual({ status: 'ok' });
  expect(response.headers.get('x-server-time')).toBe('2027-01-11T15:00:00.000Z');
});

it.each([
  ['/unknown', 404, 'not_found'],
  ['/assets/unknown.css', 404, 'not_found'],
  ['/assets/%zz', 400, 'invalid_input'],
])('returns the error format for %s', async (path, status, code) => {
  expect(await server.api.get(path)).toMatchObject({ status, body: { error: { code } } });
});

it('serves page assets without a session', async () => {
  expect((await server.api.get('/assets/pages.css')).status).toBe(200);
});

describe('runIdempotentTransaction', () => {
  const createRequest = () => ({ userId: randomUUID(), key: randomUUID(), requestHash: 'a' });

  it('commits the operation once for concurrent requests with one key', async () => {
    const request = createRequest();
    const results = await Promise.all(
      [1, 2, 3].map(() =>
        runIdempotentTransaction(server, request, (database) =>
          createTestVenue({ database }, { name: request.key }),
        ),
      ),
    );
    const venues = await server.database
      .selectFrom('venues')
      .selectAll()
      .where('name', '=', request.key)
      .execute();
    expect(venues).toHaveLength(1);
    expect(results).toEqual(Array(3).fill(venues[0]));
  });

  it('rejects a key that was used for a different request', async () => {
    const request = createRequest();
    await runIdempotentTransaction(server, request, async () => ({}));
    await expect(
      runIdempotentTransaction(server, { ...request, requestHash: 'b' }, async () => ({})),
    ).rejects.toMatchObject({ code: 'idempotency_key_reused' });
  });
});

it('throws rate_limited past maxCount, per subject', async () => {
  const rateLimit = { name: 'test_events', maxCount: 1, windowMs: 60_000 };
  await consumeRateLimit(server.pool, rateLimit, 'a');
  await consumeRateLimit(server.pool, rateLimit, 'b');
  await expect(consumeRateLimit(server.pool, rateLimit, 'a')).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

it('drains jobs that other jobs enqueue', async () => {
  const job = defineJob('count_down', z.object({ count: z.int() }));
  const counts = [];
  const jobHandler = createJobHandler(job, async ({ count }) => {
    counts.push(count);
    if (count > 0) await enqueueJob(server.database, job, { count: count - 1 });
  });
  await enqueueJob(server.database, job, { count: 2 });
  await createJobRunner(server, [jobHandler], []).drainQueue();
  expect(counts).toEqual([2, 1, 0]);
});

it('escapes markup in the HTML part of a mail', async () => {
  await server.mailSender.sendMail({
    to: 'ana@example.com',
    ...renderMail({ language: 'es', subject: 'Ñandú', paragraphs: ['<b>Ana</b>'] }),
  });
  const [mail] = server.smtpServer.listMailsTo('ana@example.com');
  expect(mail).toMatchObject({
    subject: 'Ñandú',
    text: expect.stringContaining('<b>Ana</b>'),
    html: expect.stringContaining('&lt;b&gt;Ana'),
  });
});

describe('dev entry point', () => {
  it('moves its clock and runs jobs', async ({ onTestFinished }) => {
    const serverProcess = await startServerProcess(server, server.smtpServer);
    onTestFinished(() => serverProcess.close());
    await serverProcess.clock.setCurrentTime('2030-05-01T12:00:00Z');
    expect((await serverProcess.api.post('/dev/jobs/run')).body.currentTime).toMatch(
      /^2030-05-01T12/,
    );
  });

  it('shuts down while a connection that has sent no request is open', async () => {
    const serverProcess = await startServerProcess(server, server.smtpServer);
    const socket = net.connect(new URL(serverProcess.url).port, '127.0.0.1').resume();
    await once(socket, 'connect');
    // The server accepts connections in order, so it has accepted socket before this reply.
    await serverProcess.api.get('/health/live');
    expect(await serverProcess.close()).toBe(0);
  });

  it('refuses a production database', async () => {
    await server.database.insertInto('productionMarker').values({ isProduction: true }).execute();
    await expect(startServerProcess(server, server.smtpServer)).rejects.toThrow(
      'The production server has started',
    );
  });
});
