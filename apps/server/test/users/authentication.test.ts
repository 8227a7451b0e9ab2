import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@escape-room/contract';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, it } from 'vitest';
import { findUserByEmail } from '../../src/features/users/queries';
import { signInWithGoogle } from '../../src/features/users/signInWithGoogle';
import { startSession } from '../../src/features/users/startSession';
import {
  countStatuses,
  createEmail,
  createSessionClient,
  signIn,
  signUp,
} from '../support/accounts';
import { createApiClient } from '../support/apiClient';
import { createTestUser, TEST_PASSWORD } from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const getProfile = (token) => createApiClient(server.url, token).get('/me');

describe('POST /auth/signup', () => {
  it('creates an account with the default profile, an empty inbox and a session', async () => {
    const { body } = await signUp(server, { email: ' New@Example.com ', name: ' Ana Pérez ' });
    expect(body.user).toEqual({
      id: expect.any(String),
      email: 'new@example.com',
      name: 'Ana Pérez',
      phone: null,
      formattedPhone: null,
      avatarUrl: null,
      locale: null,
      preferredPlayers: null,
      favouriteTypes: [],
      notifyPrefs: { reminders: true, groups: true, reviews: true, marketing: false },
      contactChannel: 'push',
      balanceCents: 0,
      isGameMaster: false,
      gmVenueIds: [],
      createdAt: server.clock.getCurrentTime().toISOString(),
      deletionRequestedAt: null,
    });
    const api = createApiClient(server.url, body.token);
    expect((await api.get('/me')).body).toEqual(body.user);
    expect((await api.get('/notifications')).body.items).toEqual([]);
    expect((await findUserByEmail(server.database, 'NEW@example.com ')).passwordHash).toMatch(
      /^\$argon2id\$v=19\$m=19456,t=2,/,
    );
  });

  it('stores the contactChannel that a browser sends', async () => {
    expect((await signUp(server, { contactChannel: 'email' })).body.user.contactChannel).toBe(
      'email',
    );
  });

  it('creates one account for concurrent requests with one email', async () => {
    const email = createEmail();
    expect(
      await countStatuses(5, (index) =>
        signUp(server, { email: index % 2 ? email : email.toUpperCase() }),
      ),
    ).toEqual({ 200: 1, 409: 4 });
  });

  it.each([
    ['password', '1234567'],
    ['password', 'a'.repeat(129)],
    ['email', 'ana@'],
    ['email', 'ana@example.com\r\nBcc: other@example.com'],
    ['name', '  '],
    ['name', 'A\0na'],
    ['acceptedTerms', false],
  ])('returns 400 for an invalid %s (%#)', async (fieldName, value) => {
    const { status, body } = await signUp(server, { [fieldName]: value });
    expect([status, Object.keys(body.error.fieldErrors)]).toEqual([400, [fieldName]]);
  });
});

describe('POST /auth/login', () => {
  it('ignores the case of the email and the Unicode composition of the password', async () => {
    const { user } = (await signUp(server, { password: 'contraseña'.normalize('NFC') })).body;
    const response = await signIn(
      server,
      ` ${user.email.toUpperCase()}`,
      'contraseña'.normalize('NFD'),
    );
    expect(response.body.user).toEqual(user);
  });

  it('returns the same 401 for a wrong password and an unknown email', async () => {
    const user = await createTestUser(server);
    const { status, body } = await signIn(server, user.email, `${TEST_PASSWORD} `);
    expect([status, body.error.code]).toEqual([401, 'invalid_credentials']);
    expect(await signIn(server, createEmail())).toMatchObject({ status, body });
  });

  it('refuses a deleted account, whose email can sign up again', async () => {
    const user = await createTestUser(server, { deletionRequestedAt: new Date() });
    expect((await user.api.get('/me')).status).toBe(401);
    expect((await signIn(server, user.email)).status).toBe(401);
    expect((await signUp(server, { email: user.email })).status).toBe(200);
  });

  it('starts no session if the password changed after it was verified', async () => {
    const user = await createTestUser(server);
    await expect(
      startSession(server, { ...user, passwordHash: 'previous hash' }, {}),
    ).rejects.toMatchObject({ code: 'invalid_credentials' });
  });
});

describe('sessions', () => {
  it('revokes only the current session on sign-out', async () => {
    const user = await createTestUser(server);
    const otherSession = await createSessionClient(server, user);
    expect((await user.api.post('/auth/logout')).status).toBe(204);
    expect((await user.api.get('/me')).status).toBe(401);
    expect((await otherSession.get('/me')).status).toBe(200);
  });

  it('expires 90 days after the last use', async () => {
    const user = await createTestUser(server);
    const statuses = [];
    for (const idleDays of [89, 89, 90]) {
      server.clock.advanceTime(idleDays * DAY_MS);
      statuses.push((await user.api.get('/me')).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  it('refuses a token that is unsigned or signed with another key', async () => {
    const claims = decodeJwt((await createTestUser(server)).token);
    const foreignToken = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256' })
      .sign(Buffer.from(randomUUID()));
    expect((await getProfile(foreignToken)).status).toBe(401);
    expect((await getProfile(new UnsecuredJWT(claims).encode())).status).toBe(401);
  });
});

describe('POST /auth/google', () => {
  const createAccount = (overrides = {}) => ({
    subject: randomUUID(),
    email: createEmail(),
    name: 'Gabriela Ferreyra',
    ...overrides,
  });
  const postIdToken = (account, fields = {}) =>
    server.api.post('/auth/google', {
      idToken: server.googleIdentity.issueIdToken(account),
      ...fields,
    });

  it('requires the terms for a new account, then identifies it by subject', async () => {
    const account = createAccount();
    expect((await postIdToken(account)).body.error.code).toBe('terms_required');
    expect(await findUserByEmail(server.database, account.email)).toBeUndefined();

    const { user } = (await postIdToken(account, { acceptedTerms: true })).body;
    expect(user).toMatchObject({ email: account.email, name: account.name });
    const { token } = (await postIdToken({ ...account, email: createEmail() })).body;
    expect((await getProfile(token)).body).toEqual(user);
    expect((await signIn(server, account.email)).status).toBe(401);
  });

  it('accepts concurrent first sign-ins', async () => {
    const account = createAccount();
    expect(await countStatuses(8, () => postIdToken(account, { acceptedTerms: true }))).toEqual({
      200: 8,
    });
  });

  it('links a password account only with its password', async () => {
    const user = await createTestUser(server);
    const account = createAccount({ email: user.email.toUpperCase() });
    expect((await postIdToken(account, { password: 'wrong' })).body.error.code).toBe(
      'invalid_credentials',
    );
    expect((await postIdToken(account, { acceptedTerms: true })).body.error.code).toBe(
      'password_required',
    );
    expect((await postIdToken(account, { password: TEST_PASSWORD })).body.user.id).toBe(user.id);
    expect((await postIdToken(account)).body.user.id).toBe(user.id);
    expect((await signIn(server, user.email)).status).toBe(200);
  });

  it('counts a wrong linking password as a failed sign-in', async () => {
    const { email } = await createTestUser(server);
    expect(
      await countStatuses(11, () => postIdToken(createAccount({ email }), { password: 'wrong' })),
    ).toEqual({ 401: 10, 429: 1 });
    expect((await signIn(server, email)).status).toBe(429);
  });

  it("returns email_taken for another subject with a Google account's email", async () => {
    const email = createEmail();
    await postIdToken(createAccount({ email }), { acceptedTerms: true });
    expect(
      (await postIdToken(createAccount({ email }), { acceptedTerms: true })).body.error.code,
    ).toBe('email_taken');
  });

  it('returns 401 for an invalid idToken', async () => {
    expect((await server.api.post('/auth/google', { idToken: 'unknown' })).status).toBe(401);
  });

  it.each([
    ['not_found', 'not configured', null],
    [
      'service_unavailable',
      'unreachable',
      { verifyIdToken: () => Promise.reject(new Error('key download failed')) },
    ],
  ])('throws %s if Google is %s', async (code, _state, googleIdentity) => {
    await expect(
      signInWithGoogle({ ...server, googleIdentity }, { idToken: 'token' }, {}),
    ).rejects.toMatchObject({ code });
  });
});
