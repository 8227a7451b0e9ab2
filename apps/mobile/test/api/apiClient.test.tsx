import {
  authEndpoints,
  bookingEndpoints,
  catalogEndpoints,
  groupEndpoints,
  SERVER_TIME_HEADER,
  userEndpoints,
} from '@escape-room/contract';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { ApiClientContext } from '../../src/api/apiContext';
import { createApiClient } from '../../src/api/createApiClient';
import { createQueryClient } from '../../src/api/createQueryClient';
import { getServerTime } from '../../src/api/serverTime';
import { useApiMutation } from '../../src/api/useApiMutation';
import { createErrorReply, DROPPED_REPLY, setUpFakeApiServer } from '../support/fakeApiServer';

const PAYMENT_ROUTE = 'POST /bookings/1/payments';
const api = setUpFakeApiServer();

function createTestClient(onUnauthorized = undefined) {
  return createApiClient({
    apiUrl: api.url,
    token: 'token-1',
    locale: { getLanguageTag: () => 'es-AR' },
    onUnauthorized,
  });
}

function listIdempotencyKeys() {
  return api.listRequests(PAYMENT_ROUTE).map(({ headers }) => headers['idempotency-key']);
}

afterEach(() => onlineManager.setOnline(true));

it('encodes params and query values, and omits undefined ones', async () => {
  const client = createTestClient();
  await Promise.allSettled([
    client.sendRequest(groupEndpoints.getInvite, { params: { token: 'a/b?c' } }),
    client.sendRequest(catalogEndpoints.searchRooms, {
      query: { city: 'Córdoba & Co', type: undefined, lat: 0 },
    }),
  ]);

  expect(
    api
      .listRequests('GET')
      .map(({ url }) => url)
      .sort(),
  ).toEqual(['/invites/a%2Fb%3Fc', '/rooms?city=C%C3%B3rdoba%20%26%20Co&lat=0']);
});

it('sends the token and the device language, and adopts the server time', async () => {
  api.setReplies('GET /me', {
    body: {},
    headers: { [SERVER_TIME_HEADER]: '2040-06-01T12:00:00Z' },
  });

  await createTestClient().sendRequest(userEndpoints.getProfile);

  expect(api.listRequests('GET /me')[0].headers).toMatchObject({
    authorization: 'Bearer token-1',
    'accept-language': 'es-AR',
  });
  expect(getServerTime().toISOString()).toMatch(/^2040-06-01/);
});

it('retries a POST that has an Idempotency-Key, with the same key', async () => {
  api.setReplies(PAYMENT_ROUTE, DROPPED_REPLY, { status: 503 }, { body: { payment: 1 } });

  const response = await createTestClient().sendRequest(bookingEndpoints.retryPayment, {
    params: { id: '1' },
  });

  expect(response).toEqual({ payment: 1 });
  const [firstKey] = listIdempotencyKeys();
  expect(firstKey).toHaveLength(36);
  expect(listIdempotencyKeys()).toEqual([firstKey, firstKey, firstKey]);
});

it('does not retry any other POST', async () => {
  api.setReplies('POST /auth/signup', DROPPED_REPLY);

  await expect(
    createTestClient().sendRequest(authEndpoints.signUp, { body: {} }),
  ).rejects.toMatchObject({ code: 'unreachable' });
  expect(api.listRequests('POST')).toHaveLength(1);
});

it.each([
  { reply: createErrorReply('unauthorized'), code: 'unauthorized', signOutCount: 1 },
  { reply: createErrorReply('invalid_credentials'), code: 'invalid_credentials', signOutCount: 0 },
  { reply: { status: 401, body: 'Proxy login required' }, code: 'unreachable', signOutCount: 0 },
  { reply: DROPPED_REPLY, isOnline: false, code: 'offline', signOutCount: 0 },
])(
  'rejects with $code and calls onUnauthorized $signOutCount times',
  async ({ reply, isOnline = true, code, signOutCount }) => {
    const onUnauthorized = jest.fn();
    api.setReplies('GET /me', reply);
    onlineManager.setOnline(isOnline);

    await expect(
      createTestClient(onUnauthorized).sendRequest(userEndpoints.getProfile),
    ).rejects.toMatchObject({ code });
    expect(onUnauthorized).toHaveBeenCalledTimes(signOutCount);
  },
);

it("repeats a mutation's Idempotency-Key only while its outcome is unknown", async () => {
  const replies = [
    createErrorReply('internal_error'),
    createErrorReply('booking_not_payable'),
    { body: {} },
    { body: {} },
  ];
  api.setReplies(PAYMENT_ROUTE, ...replies);
  const queryClient = createQueryClient();
  const { result } = renderHook(() => useApiMutation(bookingEndpoints.retryPayment), {
    wrapper: ({ children }) => (
      <ApiClientContext value={createTestClient()}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ApiClientContext>
    ),
  });

  for (let requestCount = 1; requestCount <= replies.length; requestCount++) {
    act(() => result.current.mutate({ params: { id: '1' } }));
    await waitFor(() => {
      expect(listIdempotencyKeys()).toHaveLength(requestCount);
      expect(result.current.isPending).toBe(false);
    });
  }

  const keys = listIdempotencyKeys();
  expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 0, 2, 3]);
});
