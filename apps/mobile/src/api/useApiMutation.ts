import type { Endpoint } from '@escape-room/contract';
import {
  hashKey,
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useApiClient } from './apiContext';
import { isClientError, type ApiError } from './ApiError';
import type { ApiResponse, HasNoInput, RequestInput, UntypedInput } from './createApiClient';
import { invalidateEndpoints } from './queryKeys';

type MutationInput<E extends Endpoint> = HasNoInput<E> extends true ? void : RequestInput<E>;

export type ApiMutationResult<E extends Endpoint, Context = unknown> = UseMutationResult<
  ApiResponse<E>,
  ApiError,
  MutationInput<E>,
  Context
>;

interface MutationOptions<E extends Endpoint, Context> extends Omit<
  UseMutationOptions<ApiResponse<E>, ApiError, MutationInput<E>, Context>,
  'mutationFn'
> {
  /** Their queries are refetched after the request, whether it succeeded or failed. */
  invalidatedEndpoints?: readonly Endpoint[];
}

/**
 * Repeating an input whose outcome is unknown repeats its Idempotency-Key, so neither a double tap
 * nor a retry after a lost reply takes effect twice.
 */
export function useApiMutation<E extends Endpoint, Context = unknown>(
  endpoint: E,
  { invalidatedEndpoints = [], onSettled, ...options }: MutationOptions<E, Context> = {},
): ApiMutationResult<E, Context> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const unsettledRequestRef = useRef<{ inputHash: string; idempotencyKey: string } | null>(null);

  async function sendMutation(input: MutationInput<E>): Promise<ApiResponse<E>> {
    const inputHash = hashKey([input]);
    if (unsettledRequestRef.current?.inputHash !== inputHash) {
      unsettledRequestRef.current = { inputHash, idempotencyKey: generateUuid() };
    }
    try {
      const response = await apiClient.sendUntypedRequest<ApiResponse<E>>(endpoint, {
        idempotencyKey: unsettledRequestRef.current.idempotencyKey,
        ...(input as UntypedInput | undefined),
      });
      unsettledRequestRef.current = null;
      return response;
    } catch (error) {
      if (isClientError(error)) unsettledRequestRef.current = null;
      throw error;
    }
  }

  return useMutation({
    ...options,
    mutationFn: sendMutation,
    onSettled: (...settledArguments) => {
      void invalidateEndpoints(queryClient, invalidatedEndpoints);
      return onSettled?.(...settledArguments);
    },
  });
}
