import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { getClientNetwork } from '../../src/http/rateLimiter';
import { countStatuses, createEmail, signIn, signUp } from '../support/accounts';
import { createTestUser, TEST_PASSWORD } from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.database.deleteFrom('rateLimits').execute());

const signInFrom = (ipAddress, email, password = TEST_PASSWORD) =>
  signIn(server, email, password, { 'x-forwarded-for': ipAddress });

describe('failed sign-ins', () => {
  it('allows 10 per email and IP address, also when concurrent', async () => {
    const { email } = await createTestUser(server);
    expect(await countStatuses(110, () => signInFrom('192.0.2.1', email, 'wrong'))).toEqual({
      401: 10,
      429: 100,
    });

    const response = await signInFrom('192.0.2.1', email);
    expect(response.body.error).toEqual({
      code: 'rate_limited',
      message: 'failed_sign_ins_per_email_and_ip_address is limited to 10 per 900 seconds',
    });
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await signInFrom('192.0.2.2', email)).status).toBe(200);

    await server.database.updateTable('rateLimits').set({ expire: 1 }).execute();
    expect((await signInFrom('192.0.2.1', email)).status).toBe(200);
  });

  it('does not count successful sign-ins, also when concurrent', async () => {
    const { email } = await createTestUser(server);
    await countStatuses(9, () => signIn(server, email, 'wrong'));
    expect(await countStatuses(15, () => signIn(server, email))).toEqual({ 200: 15 });
    expect(await countStatuses(2, () => signIn(server, email, 'wrong'))).toEqual({
      401: 1,
      429: 1,
    });
  });

  it('allows 100 per email, with or without an account', async () => {
    const email = createEmail();
    expect(await countStatuses(103, (index) => signInFrom(`192.0.2.${index}`, email))).toEqual({
      401: 100,
      429: 3,
    });
  });

  it('allows 300 per IPv6 prefix', async () => {
    expect(
      await countStatuses(303, (index) => signInFrom(`2001:db8::${index}`, createEmail())),
    ).toEqual({ 401: 300, 429: 3 });
    expect((await signInFrom('2001:db8:0:1::1', createEmail())).status).toBe(401);
  });
});

it('allows 60 sign-ups per IP address, with Google too', async () => {
  expect(await countStatuses(62, () => signUp(server))).toEqual({ 200: 60, 429: 2 });
  const idToken = server.googleIdentity.issueIdToken({
    subject: 'subject',
    email: createEmail(),
    name: 'Ana',
  });
  expect((await server.api.post('/auth/google', { idToken, acceptedTerms: true })).status).toBe(
    429,
  );
  expect((await signUp(server, {}, { 'x-forwarded-for': '192.0.2.1' })).status).toBe(200);
});

it('allows 5 reset requests per email, with or without an account', async () => {
  const user = await createTestUser(server);
  for (const email of [user.email, createEmail()]) {
    expect(await countStatuses(7, () => server.api.post('/auth/reset', { email }))).toEqual({
      204: 5,
      429: 2,
    });
  }
  await server.jobRunner.drainQueue();
  expect(server.smtpServer.listMailsTo(user.email)).toHaveLength(5);
});

it.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:DB8:0:1:2:3:4:5', '2001:db8:0:1::'],
  ['fe80::1%eth0', 'fe80::'],
  ['unknown', 'unknown'],
])('maps the address %s to the network %s', (ipAddress, expectedNetwork) => {
  expect(getClientNetwork(ipAddress)).toBe(expectedNetwork);
});
