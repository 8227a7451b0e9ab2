import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type * as z from 'zod';
import { readStoredValue } from './readStoredValue';
import { useAccountStorage } from './sessionContext';

/**
 * State that is kept as JSON in the account's storage and shared by every caller of one key.
 * The value is undefined while it loads, and null if nothing valid is stored.
 */
export function useStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): [Value | null | undefined, (value: Value | null) => void] {
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: ['storedValue', key],
    queryFn: () => readStoredValue(storage, key, schema),
    staleTime: 'static',
  });
  const storeValue = useCallback(
    (value: Value | null) => {
      queryClient.setQueryData(['storedValue', key], value);
      void storage.setItem(key, JSON.stringify(value));
    },
    [queryClient, storage, key],
  );
  return [data, storeValue];
}
