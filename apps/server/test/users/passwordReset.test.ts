import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@escape-room/contract';
import { afterAll, describe, expect, it } from 'vitest';
import { countStatuses, createEmail, signIn, signUp } from '../support/accounts';
import { createTestUser } from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const NEW_PASSWORD = 'nueva contraseña & más';

async function requestResetLink(email) {
  await server.api.post('/auth/reset', { email });
  await server.jobRunner.drainQueue();
  const mail = server.smtpServer.listMailsTo(email).at(-1);
  const [url] = mail.text.match(/http\S+/);
  return { mail, url, token: new URL(url).searchParams.get('token') };
}

const confirmReset = (token, password = NEW_PASSWORD) =>
  server.api.post('/auth/reset/confirm', { token, password });
const submitForm = (fields) =>
  server.api.post('/reset-password', Buffer.from(new URLSearchParams(fields).toString()), {
    'content-type': 'application/x-www-form-urlencoded',
    'accept-language': 'en',
  });

it('mails a 256-bit token to ana@example.com after a sign-up as "Ana@Example.com "', async () => {
  await signUp(server, { email: 'Ana@Example.com ' });
  expect((await signUp(server, { email: 'ana@example.com' })).body.error.code).toBe('email_taken');
  const { url, token } = await requestResetLink('ana@example.com');
  expect(url).toBe(`${server.url}/reset-password?token=${token}`);
  expect(token).toMatch(/^[\da-f]{64}$/);
});

it('replies and enqueues alike for an unknown email, and stores no raw token', async () => {
  const user = await createTestUser(server);
  const unknownEmail = createEmail();
  for (const email of [user.email, unknownEmail])
    expect((await server.api.post('/auth/reset', { email })).status).toBe(204);
  const jobs = await server.pool.query(
    'SELECT payload FROM graphile_worker._private_jobs ORDER BY id',
  );
  expect(jobs.rows).toEqual(
    [user.id, null].map((userId) => ({ payload: { userId, expiresAt: expect.any(String) } })),
  );

  const { token } = await requestResetLink(user.email);
  expect(server.smtpServer.listMailsTo(unknownEmail)).toEqual([]);
  const tokenRows = await server.database.selectFrom('passwordResetTokens').selectAll().execute();
  expect(JSON.stringify([tokenRows, server.logs])).not.toContain(token);
});

it('mails in the profile language, else in the device language last seen', async () => {
  const user = await createTestUser(server, { deviceLanguage: 'en' });
  await signIn(server, user.email, undefined, { 'accept-language': 'es-AR,en;q=0.8' });
  expect((await requestResetLink(user.email)).mail.subject).toBe('Restablecé tu contraseña');
  await user.api.get('/me', undefined, { 'accept-language': 'pt-BR' });
  expect((await requestResetLink(user.email)).mail.subject).toBe('Reset your password');
  await user.api.patch('/me', { locale: 'es' });
  expect((await requestResetLink(user.email)).mail.subject).toBe('Restablecé tu contraseña');
});

describe('POST /auth/reset/confirm', () => {
  it('consumes the token once, and revokes every session and other token', async () => {
    const user = await createTestUser(server);
    const otherLink = await requestResetLink(user.email);
    const { token } = await requestResetLink(user.email);
    expect(await countStatuses(5, () => confirmReset(token))).toEqual({ 204: 1, 400: 4 });
    expect((await confirmReset(otherLink.token)).body.error.code).toBe('invalid_reset_token');
    expect((await user.api.get('/me')).status).toBe(401);
    expect((await signIn(server, user.email)).status).toBe(401);
    expect((await signIn(server, user.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('refuses a token after 30 minutes', async () => {
    const { url, token } = await requestResetLink((await createTestUser(server)).email);
    server.clock.advanceTime(30 * MINUTE_MS - 1);
    expect((await server.api.get(url)).status).toBe(200);
    server.clock.advanceTime(1);
    expect((await confirmReset(token)).body.error.code).toBe('invalid_reset_token');
  });

  it('clears the failed sign-ins that preceded it', async () => {
    const { email } = await createTestUser(server);
    await countStatuses(10, () => signIn(server, email, 'forgotten'));
    await confirmReset((await requestResetLink(email)).token);
    expect((await signIn(server, email, NEW_PASSWORD)).status).toBe(200);
  });
});

describe('/reset-password', () => {
  it('works once after a mail scanner has fetched the link', async () => {
    const { email } = await createTestUser(server);
    const { url, token } = await requestResetLink(email);
    await server.api.get(url);
    expect((await server.api.get(url)).body).toContain(`name="token" value="${token}"`);
    expect(await submitForm({ token, password: NEW_PASSWORD })).toMatchObject({
      status: 200,
      body: expect.stringContaining('Password changed'),
    });
    expect(await submitForm({ token, password: 'another password' })).toMatchObject({
      status: 400,
      body: expect.stringContaining('This link no longer works'),
    });
    expect((await signIn(server, email, NEW_PASSWORD)).status).toBe(200);
  });

  it('shows the error at the field and keeps the token for a short password', async () => {
    const { token } = await requestResetLink((await createTestUser(server)).email);
    expect(await submitForm({ token, password: 'short' })).toMatchObject({
      status: 400,
      body: expect.stringContaining('class="error">Use between 8 and 128'),
    });
    expect((await confirmReset(token)).status).toBe(204);
  });

  it.each(['', '?token=', '?token=%00', '?token=a&token=b', '?token="><script>'])(
    'shows the invalid link page for the query "%s"',
    async (query) => {
      const { status, body } = await server.api.get(`/reset-password${query}`, undefined, {
        'accept-language': 'es',
      });
      expect(status).toBe(400);
      expect(body).toContain('Este link ya no sirve');
      expect(body).not.toContain('<script');
    },
  );
});

it('deletes expired sessions, reset tokens, idempotency keys and rate limit rows', async () => {
  async function insertRows() {
    const user = await createTestUser(server);
    await requestResetLink(user.email);
    await server.database
      .insertInto('idempotencyKeys')
      .values({
        userId: user.id,
        key: randomUUID(),
        requestHash: '',
        createdAt: server.clock.getCurrentTime(),
      })
      .execute();
    return user.id;
  }
  await insertRows();
  server.clock.advanceTime(91 * DAY_MS);
  await server.database.updateTable('rateLimits').set({ expire: 1 }).execute();
  const userId = await insertRows();

  await server.jobRunner.runAllJobs();
  for (const table of ['sessions', 'passwordResetTokens', 'idempotencyKeys']) {
    expect(await server.database.selectFrom(table).select('userId').execute()).toEqual([
      { userId },
    ]);
  }
  expect(await server.database.selectFrom('rateLimits').select('key').execute()).toHaveLength(1);
});
