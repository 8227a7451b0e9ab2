import { SignJWT, UnsecuredJWT } from 'jose';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createGoogleIdentity } from '../../src/adapters/googleIdentity';
import { createTestKeyPair } from '../support/credentials';
import {
  createHtmlReply,
  createJsonReply,
  resetConnection,
  startFakeHttpService,
  withholdBody,
  withholdHeaders,
} from '../support/fakeHttpService';

const WEB_CLIENT_ID = '1234-abcd.apps.googleusercontent.com';
const CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: WEB_CLIENT_ID,
  exp: Math.floor(Date.now() / 1000) + 3600,
  sub: '110169484474386276334',
  email: 'Ana@Example.com',
  email_verified: true,
  name: 'Ana Pérez',
};
const EXPECTED_ACCOUNT = { subject: CLAIMS.sub, email: 'ana@example.com', name: 'Ana Pérez' };
const { publicKey, privateKey } = createTestKeyPair('rsa');

let keyService;
beforeEach(async () => {
  const keys = [{ ...publicKey.export({ format: 'jwk' }), kid: 'key-1', alg: 'RS256', use: 'sig' }];
  keyService = await startFakeHttpService(() => createJsonReply(200, { keys }));
});
afterEach(() => keyService.close());

const createIdentity = (timeoutMs = 60_000) =>
  createGoogleIdentity({ webClientId: WEB_CLIENT_ID, jwksUrl: keyService.url, timeoutMs });

const signIdToken = (claims = {}, header = {}, key = privateKey) =>
  new SignJWT({ ...CLAIMS, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'key-1', ...header })
    .sign(key);

it('accepts both issuers and downloads the keys once', async () => {
  const identity = createIdentity();
  for (const iss of ['accounts.google.com', 'https://accounts.google.com']) {
    expect(await identity.verifyIdToken(await signIdToken({ iss }))).toEqual(EXPECTED_ACCOUNT);
  }
  expect(keyService.requests).toHaveLength(1);
});

it('derives a missing name from the email', async () => {
  const account = await createIdentity().verifyIdToken(await signIdToken({ name: undefined }));
  expect(account.name).toBe('ana');
});

it.each([
  ['another audience', () => signIdToken({ aud: 'another-client' })],
  ['another issuer', () => signIdToken({ iss: 'https://issuer.example' })],
  ['a past expiry', () => signIdToken({ exp: 1 })],
  ['no expiry', () => signIdToken({ exp: undefined })],
  ['an unverified email', () => signIdToken({ email_verified: false })],
  ['no email', () => signIdToken({ email: undefined })],
  ['an unknown key id', () => signIdToken({}, { kid: 'key-2' })],
  ["another key's signature", () => signIdToken({}, {}, createTestKeyPair('rsa').privateKey)],
  ['a symmetric algorithm', () => signIdToken({}, { alg: 'HS256' }, Buffer.alloc(32))],
  ['no signature', () => new UnsecuredJWT(CLAIMS).encode()],
  ['no JWT structure', () => 'text'],
])('resolves to null for a token with %s', async (_description, createIdToken) => {
  expect(await createIdentity().verifyIdToken(await createIdToken())).toBeNull();
});

it.each([
  ['a 429', createJsonReply(429, {})],
  ['a 503', createHtmlReply(503)],
  ['a body that is not JSON', createHtmlReply(200)],
  ['a body that is not a key set', createJsonReply(200, {})],
  ['an empty key set', createJsonReply(200, { keys: [] })],
  ['a connection reset', resetConnection],
  ['headers that never arrive', withholdHeaders, 100],
  ['a body that never ends', withholdBody, 100],
])('rejects with service_unavailable on %s', async (_description, reply, timeoutMs = undefined) => {
  keyService.setFixedReply(reply);
  await expect(createIdentity(timeoutMs).verifyIdToken(await signIdToken())).rejects.toMatchObject({
    code: 'service_unavailable',
  });
});

it('recovers after a failed key download', async () => {
  const identity = createIdentity();
  keyService.queueReplies(createHtmlReply(503));
  await expect(identity.verifyIdToken(await signIdToken())).rejects.toThrow();
  expect(await identity.verifyIdToken(await signIdToken())).toEqual(EXPECTED_ACCOUNT);
});
