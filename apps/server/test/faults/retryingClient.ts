import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { createApiClient } from '../support/apiClient';

const RETRY_DELAY_MS = 100;

/**
 * Has the methods of createApiClient, and alternates between the processes. After a network error
 * or a 503 it repeats the request with the same Idempotency-Key. Any other 5xx fails the test.
 */
export function createRetryingClient({ serverProcesses, events }, token = undefined) {
  let attemptCount = 0;
  const createMethod =
    (methodName) =>
    async (path, body = undefined, headers = {}) => {
      const requestHeaders = { 'idempotency-key': randomUUID(), ...headers };
      for (;;) {
        const { url, crashes } = serverProcesses[attemptCount++ % serverProcesses.length];
        assert.deepEqual(crashes, []);
        if (url) {
          events.emit('request');
          const sendRequest = createApiClient(url, token)[methodName];
          const response = await sendRequest(path, body, requestHeaders).catch(() => null);
          if (response && response.status !== 503) {
            assert.ok(response.status < 500, `${methodName} ${path} returned ${response.status}`);
            return response;
          }
        }
        await setTimeout(RETRY_DELAY_MS);
      }
    };
  return { get: createMethod('get'), post: createMethod('post'), put: createMethod('put') };
}
