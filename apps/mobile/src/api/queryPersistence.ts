import { MINUTE_MS } from '@escape-room/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, QueryKey } from '@tanstack/react-query';
import type {
  AsyncStorage,
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { migrateResponse } from './migrateResponse';
import { PERSISTED_ENDPOINTS, type PersistedEndpoint } from './persistedEndpoints';
import { isPagedQueryKey } from './queryKeys';
import { getServerTimeOffsetMs, restoreServerTimeOffset } from './serverTime';

type DehydratedQuery = DehydratedState['queries'][number];

interface StoredClient extends PersistedClient {
  serverTimeOffsetMs: number;
}

const WRITE_THROTTLE_MS = 250;

/** For a query of a persisted endpoint that must not evict the endpoint's other queries. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: 5 * MINUTE_MS, meta: { isTransient: true } };

function findPersistedEndpoint(queryKey: QueryKey): PersistedEndpoint | undefined {
  return PERSISTED_ENDPOINTS.find(({ endpoint }) => endpoint.path === queryKey[0]);
}

function truncatePages(
  { pages, pageParams }: InfiniteData<unknown>,
  maxPageCount: number,
): InfiniteData<unknown> {
  return { pages: pages.slice(0, maxPageCount), pageParams: pageParams.slice(0, maxPageCount) };
}

/** Keeps the data of a query whose last refetch failed, and drops that failure. */
function prepareQuery(query: DehydratedQuery, maxPageCount: number): DehydratedQuery {
  const data = isPagedQueryKey(query.queryKey)
    ? truncatePages(query.state.data as InfiniteData<unknown>, maxPageCount)
    : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function serializeClient(client: PersistedClient): string {
  const queries = PERSISTED_ENDPOINTS.flatMap(({ endpoint, maxQueryCount, maxPageCount = 1 }) =>
    client.clientState.queries
      .filter(({ queryKey }) => queryKey[0] === endpoint.path)
      .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
      .slice(0, maxQueryCount)
      .map((query) => prepareQuery(query, maxPageCount)),
  );
  return JSON.stringify({
    ...client,
    clientState: { queries, mutations: [] },
    serverTimeOffsetMs: getServerTimeOffsetMs(),
  } satisfies StoredClient);
}

/** Modifies the query's data, and returns whether it then matches the contract. */
function migrateQuery({ queryKey, state: { data } }: DehydratedQuery): boolean {
  const schema = findPersistedEndpoint(queryKey)?.endpoint.response;
  const responses = isPagedQueryKey(queryKey) ? (data as InfiniteData<unknown>).pages : [data];
  return responses.every((response) => schema && migrateResponse(response, schema));
}

function deserializeClient(serializedClient: string): PersistedClient {
  const { serverTimeOffsetMs, ...client } = JSON.parse(serializedClient) as StoredClient;
  restoreServerTimeOffset(serverTimeOffsetMs);
  const queries = client.clientState.queries.filter(migrateQuery);
  return { ...client, clientState: { queries, mutations: [] } };
}

export function createPersistOptions(
  storage: AsyncStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'queries',
      throttleTime: WRITE_THROTTLE_MS,
      serialize: serializeClient,
      deserialize: deserializeClient,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
    },
  };
}
