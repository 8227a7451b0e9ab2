import {
  MAX_SLOT_ALERT_COUNT,
  slotAlertEndpoints,
  type Page,
  type SlotAlert,
  type SlotAlertKey,
} from '@escape-room/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApiClient } from './apiContext';
import type { ApiError } from './ApiError';
import { listPageItems } from './pageItems';
import { invalidateEndpoints } from './queryKeys';
import { usePagedApiQuery, type PagedQueryResult } from './useApiQuery';

const { listSlotAlerts, addSlotAlert, removeSlotAlert } = slotAlertEndpoints;

interface SlotAlertChange extends SlotAlertKey {
  isOn: boolean;
}

/** The first page holds every alert. */
export function useSlotAlertsQuery(): PagedQueryResult<Page<SlotAlert>> {
  return usePagedApiQuery(listSlotAlerts, { query: { limit: MAX_SLOT_ALERT_COUNT } });
}

export function useSlotAlerts(): SlotAlert[] {
  return listPageItems(useSlotAlertsQuery().data);
}

/** Stays pending until useSlotAlertsQuery has the change. */
export function useSlotAlertMutation(
  onError?: (error: ApiError) => void,
): UseMutationResult<void, ApiError, SlotAlertChange> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations of one scope run in order, so the last tap decides the stored state.
    scope: { id: listSlotAlerts.path },
    mutationFn: ({ isOn, ...params }) =>
      apiClient.sendRequest(isOn ? addSlotAlert : removeSlotAlert, { params }),
    onSuccess: () => invalidateEndpoints(queryClient, [listSlotAlerts]),
    onError,
  });
}
