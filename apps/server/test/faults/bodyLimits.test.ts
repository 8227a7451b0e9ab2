import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { MAX_IMAGE_BYTES, MAX_JSON_BODY_BYTES } from '@escape-room/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTestUser } from '../support/factories';
import { startTestServer } from '../support/testServer';

const CONCURRENT_UPLOAD_COUNT = 12;

let server, uploadUrl, jpegBytes;
beforeAll(async () => {
  server = await startTestServer();
  const user = await createTestUser(server);
  uploadUrl = (await user.api.post('/me/avatar-upload-url')).body.url;
  const create = { width: 64, height: 64, channels: 3, background: 'red' };
  jpegBytes = await sharp({ create }).jpeg().toBuffer();
});
afterAll(() => server.close());

/** Sends bytes as a chunk of a body that has no Content-Length, and leaves the body open. */
function startChunkedRequest(method, url, contentType, bytes) {
  const headers = { 'content-type': contentType };
  const request = http.request(url, { method, headers, agent: false }).on('error', () => {});
  request.write(bytes);
  return request;
}

const startUpload = (bytes) => startChunkedRequest('PUT', uploadUrl, 'image/jpeg', bytes);
const startLogin = (bytes) =>
  startChunkedRequest('POST', `${server.url}/auth/login`, 'application/json', bytes);

it.each([
  ['JSON body', MAX_JSON_BODY_BYTES, startLogin],
  ['image', MAX_IMAGE_BYTES, startUpload],
])('refuses a chunked %s past %i bytes before it ends', async (_, maxByteCount, startRequest) => {
  const request = startRequest(Buffer.alloc(maxByteCount + 1, ' '));

  const [response] = await once(request, 'response');

  expect(response.statusCode).toBe(413);
  expect((await json(response)).error.message).toBe(`body must be at most ${maxByteCount} bytes`);
  request.destroy();
});

it('accepts more uploads than it buffers at once, also after as many were aborted', async () => {
  const startUploads = () =>
    Array.from({ length: CONCURRENT_UPLOAD_COUNT }, () => startUpload(jpegBytes));
  const abortedRequests = startUploads();
  await Promise.all(
    abortedRequests.map((request) => new Promise((resolve) => request.write('0', resolve))),
  );
  await server.api.get('/health/ready');
  for (const request of abortedRequests.toReversed()) request.destroy();

  const results = await Promise.all(
    startUploads().map((request) => once(request.end(), 'response')),
  );

  expect(results.map(([response]) => response.resume().statusCode)).toEqual(
    Array(CONCURRENT_UPLOAD_COUNT).fill(204),
  );
});
