import { randomUUID } from 'node:crypto';
import { createApiClient } from './apiClient';
import { TEST_PASSWORD } from './factories';

export const createEmail = () => `${randomUUID()}@example.com`;

export function signUp(server, overrides = {}, headers = {}) {
  const body = {
    name: 'Ana Pérez',
    email: createEmail(),
    password: TEST_PASSWORD,
    acceptedTerms: true,
    ...overrides,
  };
  return server.api.post('/auth/signup', body, headers);
}

export function signIn(server, email, password = TEST_PASSWORD, headers = {}) {
  return server.api.post('/auth/login', { email, password }, headers);
}

/** Returns an API client with a new session of user. */
export async function createSessionClient(server, user) {
  return createApiClient(server.url, (await signIn(server, user.email)).body.token);
}

/** Sends requestCount requests at once, and returns the number of responses by HTTP status. */
export async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  const countByStatus = {};
  for (const { status } of responses) countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  return countByStatus;
}
