import type { Endpoint } from '@escape-room/contract';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { RequestInput } from './createApiClient';

const PAGED_KEY_SUFFIX = 'paged';

/** The key of useApiQuery. As a filter, it matches every query, paged or not, that includes input. */
export function getQueryKey<E extends Endpoint>(
  endpoint: E,
  input: Partial<RequestInput<E>> = {},
): QueryKey {
  return [endpoint.path, input];
}

export function getPagedQueryKey<E extends Endpoint>(
  endpoint: E,
  input: Partial<RequestInput<E>> = {},
): QueryKey {
  return [...getQueryKey(endpoint, input), PAGED_KEY_SUFFIX];
}

export function isPagedQueryKey(queryKey: QueryKey): boolean {
  return queryKey.includes(PAGED_KEY_SUFFIX);
}

export async function invalidateEndpoints(
  queryClient: QueryClient,
  endpoints: readonly Endpoint[],
): Promise<void> {
  await Promise.all(
    endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })),
  );
}
