import { SECOND_MS, type Endpoint, type Page } from '@escape-room/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from './apiContext';
import type { ApiError } from './ApiError';
import type { ApiResponse, RequestInput, UntypedInput } from './createApiClient';
import { getPagedQueryKey, getQueryKey } from './queryKeys';

export type ApiQueryResult<Data> = UseQueryResult<Data, ApiError>;
export type PagedQueryResult<PageData> = UseInfiniteQueryResult<InfiniteData<PageData>, ApiError>;

type Cursor = string | undefined;
export type QueryOptions<Data> = Omit<UseQueryOptions<Data, ApiError>, 'queryKey' | 'queryFn'> & {
  /** Writes the resources that response embeds to their own queries. */
  storeEmbeddedData?: (response: Data) => void;
};
type PagedQueryOptions<PageData> = Omit<
  UseInfiniteQueryOptions<PageData, ApiError, InfiniteData<PageData>, QueryKey, Cursor>,
  'queryKey' | 'queryFn' | 'initialPageParam' | 'getNextPageParam'
>;

/** For a query whose data another response embeds, so that it is not requested right after it. */
export const EMBEDDED_QUERY_OPTIONS = { staleTime: SECOND_MS };

/**
 * Returns cached data first. It refetches whenever its screen gains focus, and neither polls nor
 * renders while the screen is covered. After a failed refetch both `data` and `error` are set.
 */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: RequestInput<E>,
  { storeEmbeddedData, ...options }: QueryOptions<ApiResponse<E>> = {},
): ApiQueryResult<ApiResponse<E>> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: getQueryKey(endpoint, input),
    queryFn: async (context) => {
      const response = await apiClient.sendUntypedRequest<ApiResponse<E>>(endpoint, input);
      // The response to a superseded request can arrive after a newer one.
      if (storeEmbeddedData && !context.signal.aborted) storeEmbeddedData(response);
      return response;
    },
    subscribed: useIsFocused(),
    ...options,
  });
}

/** Like useApiQuery, for an endpoint that takes `cursor` and returns `{items, nextCursor}`. */
export function usePagedApiQuery<E extends Endpoint>(
  endpoint: E,
  input: RequestInput<E>,
  options?: PagedQueryOptions<ApiResponse<E>>,
): PagedQueryResult<ApiResponse<E>> {
  const apiClient = useApiClient();
  const { params, query }: UntypedInput = input;
  return useInfiniteQuery({
    queryKey: getPagedQueryKey(endpoint, input),
    queryFn: ({ pageParam }) =>
      apiClient.sendUntypedRequest<ApiResponse<E>>(endpoint, {
        params,
        // JSON persistence turns the first page's undefined cursor into null.
        query: { ...query, cursor: pageParam ?? undefined },
      }),
    initialPageParam: undefined,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
    subscribed: useIsFocused(),
    ...options,
  });
}
