import {
  bookingEndpoints,
  catalogEndpoints,
  DAY_MS,
  notificationEndpoints,
  userEndpoints,
} from '@escape-room/contract';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createQueryClient } from '../../src/api/createQueryClient';
import { getPagedQueryKey, getQueryKey } from '../../src/api/queryKeys';
import { createPersistOptions } from '../../src/api/queryPersistence';
import { createTestBooking } from '../support/bookingFactories';
import { createTestInboxPage, createTestSession } from '../support/factories';
import { createFakeDeviceServices } from '../support/fakeDeviceServices';

const PROFILE_KEY = getQueryKey(userEndpoints.getProfile);
const INBOX_KEY = getPagedQueryKey(notificationEndpoints.listNotifications);
const EMPTY_PAGE = { items: [], nextCursor: null };
const { user } = createTestSession();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function restartQueryClient(queryClient, downtimeMs = 0) {
  const options = createPersistOptions(createFakeDeviceServices().cacheStorage);
  await persistQueryClientSave({ queryClient, ...options });
  jest.advanceTimersByTime(downtimeMs);
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...options });
  return restoredClient;
}

/** The server time offset is module state, which a restart resets. */
function reloadModules() {
  jest.resetModules();
  return {
    ...jest.requireActual('../../src/api/queryPersistence'),
    ...jest.requireActual('../../src/api/serverTime'),
  };
}

it('keeps a response for a year, both stored and unobserved in memory', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(PROFILE_KEY, user);

  const restoredClient = await restartQueryClient(queryClient, 365 * DAY_MS);
  jest.advanceTimersByTime(365 * DAY_MS);

  expect(restoredClient.getQueryData(PROFILE_KEY)).toEqual(user);
});

it('keeps the data of a query whose refetch failed', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(PROFILE_KEY, user);
  await queryClient.prefetchQuery({
    queryKey: PROFILE_KEY,
    queryFn: () => Promise.reject(new Error('offline')),
  });
  expect(queryClient.getQueryState(PROFILE_KEY).status).toBe('error');

  const restoredClient = await restartQueryClient(queryClient);

  expect(restoredClient.getQueryState(PROFILE_KEY)).toMatchObject({
    data: user,
    status: 'success',
    error: null,
  });
});

it('drops availability, and responses that no longer match the contract', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(PROFILE_KEY, user);
  queryClient.setQueryData(getQueryKey(catalogEndpoints.listSlots), EMPTY_PAGE);
  queryClient.setQueryData(INBOX_KEY, { pages: [{ notifications: [] }], pageParams: [null] });

  const queries = (await restartQueryClient(queryClient)).getQueryCache().getAll();

  expect(queries.map(({ queryKey }) => queryKey)).toEqual([PROFILE_KEY]);
});

it('keeps tickets that were stored before the contract gained a nullable field', async () => {
  const booking = createTestBooking();
  const storedBooking = {
    ...booking,
    review: undefined,
    venue: { ...booking.venue, phone: undefined },
  };
  const detailKey = getQueryKey(bookingEndpoints.getBooking, { params: { id: booking.id } });
  const listKey = getPagedQueryKey(bookingEndpoints.listBookings);
  const queryClient = createQueryClient();
  queryClient.setQueryData(detailKey, storedBooking);
  queryClient.setQueryData(listKey, {
    pages: [{ items: [storedBooking], nextCursor: null }],
    pageParams: [null],
  });

  const restoredClient = await restartQueryClient(queryClient);

  expect(restoredClient.getQueryData(detailKey)).toEqual(booking);
  expect(restoredClient.getQueryData(listKey).pages[0].items).toEqual([booking]);
});

it("keeps the server's time across a restart, until a reply corrects it", async () => {
  const { cacheStorage } = createFakeDeviceServices();
  const queryClient = createQueryClient();
  const previousLaunch = reloadModules();
  previousLaunch.synchronizeServerTime('2040-06-01T12:00:00Z');
  await persistQueryClientSave({
    queryClient,
    ...previousLaunch.createPersistOptions(cacheStorage),
  });

  const launch = reloadModules();
  await persistQueryClientRestore({ queryClient, ...launch.createPersistOptions(cacheStorage) });
  expect(launch.getServerTime()).toEqual(new Date('2040-06-01T12:00:00Z'));

  launch.synchronizeServerTime(new Date().toISOString());
  expect(launch.getServerTime()).toEqual(new Date());
});

it('stores only the newest searches and the first inbox page', async () => {
  const queryClient = createQueryClient();
  const pages = [createTestInboxPage(1), createTestInboxPage(1)];
  queryClient.setQueryData(INBOX_KEY, { pages, pageParams: [null, 'cursor-1'] });
  for (let players = 1; players <= 8; players++) {
    const queryKey = getQueryKey(catalogEndpoints.searchRooms, { query: { players } });
    queryClient.setQueryData(queryKey, EMPTY_PAGE, { updatedAt: players });
  }

  const restoredClient = await restartQueryClient(queryClient);

  const searches = restoredClient.getQueriesData({
    queryKey: getQueryKey(catalogEndpoints.searchRooms),
  });
  expect(searches.map(([[, { query }]]) => query.players)).toEqual([8, 7, 6, 5, 4]);
  expect(restoredClient.getQueryData(INBOX_KEY)).toEqual({ pages: [pages[0]], pageParams: [null] });
});
