import { once } from 'node:events';
import ky from 'ky';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, expect, it, onTestFinished } from 'vitest';
import * as z from 'zod';
import { createSmtpMailSender } from '../../src/adapters/smtpMailSender';
import { createLogger } from '../../src/production/createLogger';
import { createTestUser } from '../support/factories';
import { createJsonReply, startFakeHttpService } from '../support/fakeHttpService';
import { startTestServer } from '../support/testServer';

/** Every token and personal datum in these tests contains this text. */
const SECRET = 'confidential';

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, callback) =>
    callback(
      new Error(
        address.startsWith('unknown.')
          ? `5.1.1 ${address} is unknown`
          : `5.7.1 ${address} is blocked`,
      ),
    ),
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

const logLines = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const server = await startTestServer({
  logger,
  mailSender: createSmtpMailSender(
    `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    'no-reply@example.com',
  ),
});
afterAll(() => Promise.all([server.close(), smtpServer.close()]));
afterEach(() => expect(logLines.splice(0).join('')).not.toContain(SECRET));

const findRecord = (message) =>
  logLines.map((line) => JSON.parse(line)).find(({ msg }) => msg === message);

async function logFailure(runOperation) {
  await Promise.resolve()
    .then(runOperation)
    .catch((error) => logger.error({ err: error }, 'operation failed'));
  return findRecord('operation failed').err;
}

it('logs the route and the request id, not the URL or the headers', async () => {
  const { headers } = await server.api.get(`/rooms/${SECRET}?signature=${SECRET}`, undefined, {
    authorization: `Bearer ${SECRET}`,
    'x-request-id': SECRET,
    'x-forwarded-for': SECRET,
  });
  await server.api.get(`/${SECRET}`);
  await server.api.get(`/${SECRET}%`);
  expect(findRecord('request completed')).toMatchObject({
    reqId: headers.get('x-request-id'),
    route: '/rooms/:id',
    statusCode: 400,
  });
});

it("logs a failed request's constraint, not the row", async () => {
  await server.pool.query(
    `ALTER TABLE users ADD CONSTRAINT test_check CHECK (name <> '${SECRET}')`,
  );
  const { status } = await server.api.post('/auth/signup', {
    name: SECRET,
    email: `${SECRET}@example.com`,
    password: SECRET,
    acceptedTerms: true,
  });
  expect(status).toBe(500);
  expect(findRecord('request failed').err).toMatchObject({
    type: 'DatabaseError',
    code: '23514',
    constraint: 'test_check',
    stack: expect.arrayContaining([expect.stringContaining('features/users/')]),
  });
});

it("logs a failed job's SMTP status, not the recipient", async () => {
  const { email } = await createTestUser(server, { email: `${SECRET}@example.org` });
  await server.api.post('/auth/reset', { email });
  await server.jobRunner.drainQueue();
  expect(findRecord('job failed')).toMatchObject({
    jobName: 'send_reset_mail',
    err: { cause: { code: 'EENVELOPE', command: 'RCPT TO', responseCode: 550, message: '5.7.1' } },
  });
  const { rows } = await server.pool.query('SELECT last_error FROM graphile_worker.jobs');
  expect(rows).toEqual([{ last_error: 'job send_reset_mail failed' }]);
});

it("logs a discarded job's SMTP status, not the recipient", async () => {
  const { email } = await createTestUser(server, { email: `unknown.${SECRET}@example.org` });
  await server.api.post('/auth/reset', { email });
  await server.jobRunner.drainQueue();
  expect(findRecord('job discarded')).toMatchObject({ jobName: 'send_reset_mail' });
  expect(logLines.join('')).toContain('5.1.1');
});

it('omits the value that a PostgreSQL message quotes', async () => {
  const error = await logFailure(() =>
    server.pool.query('SELECT $1::uuid', [`\n    at ${SECRET}`]),
  );
  expect(error.code).toBe('22P02');
});

it.each([
  ['relation "absent" does not exist', () => server.pool.query('SELECT $1 FROM absent', [SECRET])],
  [
    'paging.total: invalid_type',
    () => z.object({ paging: z.object({ total: z.int() }) }).parse({ paging: { total: SECRET } }),
  ],
  ['Cannot read properties of null', () => JSON.parse('null')[SECRET]],
])('logs the message %j', async (expectedMessage, runOperation) => {
  expect((await logFailure(runOperation)).message).toBe(expectedMessage);
});

it("logs a ky error's status, not its URL, headers or body", async () => {
  const service = await startFakeHttpService(() => createJsonReply(401, { message: SECRET }));
  onTestFinished(() => service.close());
  const error = await logFailure(() =>
    ky.post(`${service.url}/${SECRET}`, { headers: { authorization: SECRET }, json: SECRET }),
  );
  expect(error).toMatchObject({ type: 'HTTPError', responseCode: 401 });
});

it("omits an error's message in every form of the call", () => {
  const error = new Error(SECRET, { cause: SECRET });
  const childLogger = logger.child({});
  childLogger.error(error);
  childLogger.error({ err: error });
  childLogger.error({ err: error }, error.message);
  expect(logLines).toHaveLength(3);
});
