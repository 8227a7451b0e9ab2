import { randomUUID } from 'node:crypto';
import http2 from 'node:http2';
import { jwtVerify } from 'jose';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createApnsPushSender } from '../../src/adapters/push/apnsPushSender';
import { combinePushSenders } from '../../src/adapters/push/combinePushSenders';
import { createFcmPushSender } from '../../src/adapters/push/fcmPushSender';
import { createLoopbackCertificate, createTestKeyPair } from '../support/credentials';
import {
  createHtmlReply,
  createJsonReply,
  resetConnection,
  startFakeHttpService,
  withholdBody,
  withholdHeaders,
} from '../support/fakeHttpService';
import { FakePushSender } from '../support/fakes';

const ANDROID_TOKEN = { platform: 'android', token: 'fcm:device-token' };
const IOS_TOKEN = { platform: 'ios', token: 'ab12'.repeat(16) };
const MESSAGE = {
  title: '¡Reserva confirmada!',
  body: 'El Sótano 👻',
  data: {
    notificationId: randomUUID(),
    kind: 'booking_confirmed',
    refType: 'booking',
    refId: randomUUID(),
  },
};
const RETRYABLE = { status: 'retryable' };
const TRANSPORT_FAILURES = [
  ['a 502 that is not JSON', createHtmlReply(502), RETRYABLE],
  ['a 503 with an empty body', createJsonReply(503, undefined), RETRYABLE],
  ['a connection reset', resetConnection, RETRYABLE],
  ['headers that never arrive', withholdHeaders, RETRYABLE, 300],
  ['a body that never ends', withholdBody, RETRYABLE, 300],
];

describe('FCM', () => {
  const { publicKey, privateKeyPem } = createTestKeyPair('rsa');
  let tokenService, messageService;
  beforeEach(async () => {
    tokenService = await startFakeHttpService(() =>
      createJsonReply(200, { access_token: 'ya29.test', expires_in: 3599, token_type: 'Bearer' }),
    );
    messageService = await startFakeHttpService(() =>
      createJsonReply(200, { name: 'projects/rooms/messages/1' }),
    );
  });
  afterEach(() => Promise.all([tokenService.close(), messageService.close()]));

  const createSender = (timeoutMs = 60_000) =>
    createFcmPushSender({
      apiUrl: messageService.url,
      serviceAccount: {
        project_id: 'rooms',
        client_email: 'push@rooms.example',
        private_key: privateKeyPem,
        token_uri: tokenService.url,
      },
      timeoutMs,
    });

  const createErrorReply = (code, errorCode, headers = {}) => {
    const details = [
      { '@type': 'type.googleapis.com/google.rpc.BadRequest' },
      { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
    ];
    return createJsonReply(code, { error: { code, details } }, headers);
  };

  it('exchanges one signed assertion for an access token and sends with it', async () => {
    const sender = createSender();
    expect(await sender.sendPush(ANDROID_TOKEN, MESSAGE)).toEqual({ status: 'sent' });
    expect(await sender.sendPush(ANDROID_TOKEN, MESSAGE)).toEqual({ status: 'sent' });

    expect(tokenService.requests).toHaveLength(1);
    const assertion = new URLSearchParams(tokenService.requests[0].body).get('assertion');
    expect((await jwtVerify(assertion, publicKey)).payload).toMatchObject({
      iss: 'push@rooms.example',
      scope: 'https://www.googleapis.com/auth/firebase.messaging',
    });
    const [{ url, headers, body }] = messageService.requests;
    expect(url.pathname).toBe('/v1/projects/rooms/messages:send');
    expect(headers.authorization).toBe('Bearer ya29.test');
    expect(JSON.parse(body).message).toEqual({
      token: ANDROID_TOKEN.token,
      notification: { title: MESSAGE.title, body: MESSAGE.body },
      data: MESSAGE.data,
    });
  });

  it.each([
    ['UNREGISTERED', createErrorReply(404, 'UNREGISTERED'), { status: 'unregistered' }],
    [
      'a 404 for the project',
      createJsonReply(404, { error: { status: 'NOT_FOUND' } }),
      { status: 'rejected', reason: 'FCM returned 404 NOT_FOUND' },
    ],
    ['INVALID_ARGUMENT', createErrorReply(400, 'INVALID_ARGUMENT'), { status: 'rejected' }],
    ['SENDER_ID_MISMATCH', createErrorReply(403, 'SENDER_ID_MISMATCH'), { status: 'rejected' }],
    ['a 429', createErrorReply(429, 'QUOTA_EXCEEDED'), { ...RETRYABLE, retryAfterMs: 60_000 }],
    [
      'a 429 with Retry-After',
      createErrorReply(429, 'QUOTA_EXCEEDED', { 'retry-after': '7' }),
      { ...RETRYABLE, retryAfterMs: 7000 },
    ],
    ['a 500', createErrorReply(500, 'INTERNAL'), RETRYABLE],
    ...TRANSPORT_FAILURES,
  ])('classifies %s', async (_description, reply, expectedResult, timeoutMs = undefined) => {
    messageService.setFixedReply(reply);
    expect(await createSender(timeoutMs).sendPush(ANDROID_TOKEN, MESSAGE)).toMatchObject(
      expectedResult,
    );
  });

  it.each([
    ['invalid_grant', createJsonReply(400, { error: 'invalid_grant' }), RETRYABLE],
    ['a reply without a token', createJsonReply(200, {}), RETRYABLE],
    ...TRANSPORT_FAILURES,
  ])(
    'sends nothing after %s from the token endpoint',
    async (_description, reply, expectedResult, timeoutMs = undefined) => {
      tokenService.setFixedReply(reply);
      expect(await createSender(timeoutMs).sendPush(ANDROID_TOKEN, MESSAGE)).toMatchObject(
        expectedResult,
      );
      expect(messageService.requests).toEqual([]);
    },
  );
});

describe('APNs', async () => {
  const { publicKey, privateKeyPem } = createTestKeyPair('ec');
  const certificate = await createLoopbackCertificate();
  let apnsService;
  beforeEach(async () => {
    apnsService = await startFakeHttpService(
      () => createJsonReply(200, undefined, { 'apns-id': randomUUID() }),
      http2.createSecureServer(certificate),
    );
  });
  afterEach(() => apnsService.close());

  const sendPush = (timeoutMs = 60_000, caCertificates = [certificate.cert]) =>
    createApnsPushSender({
      apiUrl: `https://127.0.0.1:${apnsService.port}`,
      bundleId: 'ar.escaperoombooking.app',
      teamId: 'TEAM123456',
      keyId: 'KEY1234567',
      privateKey: privateKeyPem,
      caCertificates,
      timeoutMs,
    }).sendPush(IOS_TOKEN, MESSAGE);

  it('sends an alert over HTTP/2 with a signed provider token', async () => {
    expect(await sendPush()).toEqual({ status: 'sent' });

    const [{ url, headers, body }] = apnsService.requests;
    expect(url.pathname).toBe(`/3/device/${IOS_TOKEN.token}`);
    expect(headers).toMatchObject({
      'apns-topic': 'ar.escaperoombooking.app',
      'apns-push-type': 'alert',
    });
    expect(await jwtVerify(headers.authorization.replace('bearer ', ''), publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
      payload: { iss: 'TEAM123456' },
    });
    expect(JSON.parse(body)).toEqual({
      ...MESSAGE.data,
      aps: { alert: { title: MESSAGE.title, body: MESSAGE.body }, sound: 'default' },
    });
  });

  it('repeats the request after ExpiredProviderToken', async () => {
    apnsService.queueReplies(createJsonReply(403, { reason: 'ExpiredProviderToken' }));
    expect(await sendPush()).toEqual({ status: 'sent' });
  });

  it('sends nothing to a server with an untrusted certificate', async () => {
    const otherCertificate = await createLoopbackCertificate();
    expect(await sendPush(60_000, [otherCertificate.cert])).toMatchObject(RETRYABLE);
    expect(apnsService.requests).toEqual([]);
  });

  it.each([
    ['a 410', createJsonReply(410, { reason: 'Unregistered' }), { status: 'unregistered' }],
    [
      'BadDeviceToken',
      createJsonReply(400, { reason: 'BadDeviceToken' }),
      { status: 'rejected', reason: 'APNs returned 400: BadDeviceToken' },
    ],
    ['a 413', createJsonReply(413, { reason: 'PayloadTooLarge' }), { status: 'rejected' }],
    ['a 429', createJsonReply(429, { reason: 'TooManyRequests' }), RETRYABLE],
    ['a 500', createJsonReply(500, { reason: 'InternalServerError' }), RETRYABLE],
    ...TRANSPORT_FAILURES,
  ])('classifies %s', async (_description, reply, expectedResult, timeoutMs = undefined) => {
    apnsService.setFixedReply(reply);
    expect(await sendPush(timeoutMs)).toMatchObject(expectedResult);
  });
});

describe('combinePushSenders', () => {
  it("uses the sender of the token's platform only", async () => {
    const android = Object.assign(new FakePushSender(), { platforms: ['android'] });
    const sender = combinePushSenders([android]);
    expect(sender.platforms).toEqual(['android']);
    expect(await sender.sendPush(ANDROID_TOKEN, MESSAGE)).toEqual({ status: 'sent' });
    expect(await sender.sendPush(IOS_TOKEN, MESSAGE)).toMatchObject({ status: 'rejected' });
    expect(android.pushes).toHaveLength(1);
  });
});
