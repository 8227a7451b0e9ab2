import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { MAX_IMAGE_BYTES, MAX_JSON_BODY_BYTES } from '@escape-room/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTestUser } from '../support/factories';
import { startTestServer } from '../support/testServer';

const CONCURRENT_UPLOAD_COUNT = 12;
/** More than the server reads without a reservation. */
const LARGE_UPLOAD_BYTES = 513 * 1024;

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

it('refuses a Content-Length past the image limit before the body starts', async () => {
  const headers = { 'content-length': MAX_IMAGE_BYTES + 1 };
  const request = http.request(uploadUrl, { method: 'PUT', headers, agent: false });
  request.on('error', () => {}).flushHeaders();

  const [response] = await once(request, 'response');

  expect(response.statusCode).toBe(413);
  request.destroy();
});

it('accepts a small upload while large ones stall, and large ones after those are aborted', async () => {
  const paddedBytes = Buffer.concat([jpegBytes], LARGE_UPLOAD_BYTES);
  const startUploads = () =>
    Array.from({ length: CONCURRENT_UPLOAD_COUNT }, () => startUpload(paddedBytes));
  const abortedRequests = startUploads();
  await Promise.all(
    abortedRequests.map((request) => new Promise((resolve) => request.write('0', resolve))),
  );
  expect((await server.api.put(uploadUrl, jpegBytes)).status).toBe(204);
  for (const request of abortedRequests.toReversed()) request.destroy();

  const results = await Promise.all(
    startUploads().map((request) => once(request.end(), 'response')),
  );

  expect(results.map(([response]) => response.resume().statusCode)).toEqual(
    Array(CONCURRENT_UPLOAD_COUNT).fill(204),
  );
});

it.each([512 * 1024, 512 * 1024 + 1, MAX_IMAGE_BYTES])(
  'accepts an image of %i bytes',
  async (byteCount) => {
    expect((await server.api.put(uploadUrl, Buffer.concat([jpegBytes], byteCount))).status).toBe(
      204,
    );
  },
);
