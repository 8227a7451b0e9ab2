import { QueryClient } from '@tanstack/react-query';
import { PERSISTED_ENDPOINTS } from './persistedEndpoints';

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    // Offline requests fail instead of pausing: a paused payment would run later, unannounced.
    // Retries belong to the API client, which knows which requests are idempotent.
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  for (const { endpoint } of PERSISTED_ENDPOINTS) {
    // A garbage-collected query would also be removed from storage.
    queryClient.setQueryDefaults([endpoint.path], { gcTime: Infinity });
  }
  return queryClient;
}
