import {
  groupEndpoints,
  MAX_PAGE_SIZE,
  SECOND_MS,
  type Group,
  type Invite,
  type Page,
} from '@escape-room/contract';
import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useApiClient } from './apiContext';
import { getErrorCode } from './ApiError';
import { BOOKING_DEPENDENT_ENDPOINTS, useBookingInvalidation } from './bookingInvalidation';
import { getQueryKey } from './queryKeys';
import { useApiMutation, type ApiMutationResult } from './useApiMutation';
import { useApiQuery, type ApiQueryResult, type QueryOptions } from './useApiQuery';

const { getGroup, getInvite, listOpenGroups, joinGroup, payShare, remindMembers } = groupEndpoints;

const OPEN_GROUP_POLLING_INTERVAL_MS = 4 * SECOND_MS;

function getPollingInterval(group: Invite | undefined): number | false {
  return group?.status === 'open' && OPEN_GROUP_POLLING_INTERVAL_MS;
}

export function storeGroup(queryClient: QueryClient, group: Group): void {
  queryClient.setQueryData(getQueryKey(getGroup, { params: { id: group.id } }), group);
}

/** Disabled while groupId is null. */
export function useGroupQuery(
  groupId: string | null,
  options?: QueryOptions<Group>,
): ApiQueryResult<Group> {
  const query = useApiQuery(
    getGroup,
    { params: { id: groupId ?? '' } },
    {
      enabled: groupId !== null,
      refetchInterval: ({ state }) => getPollingInterval(state.data),
      ...options,
    },
  );
  const group = query.data;
  useBookingInvalidation(
    group && [group.bookingStatus, group.paidShareCount, group.claimBalanceUsedCents].join(),
  );
  return query;
}

export function useInviteQuery(token: string, isEnabled: boolean): ApiQueryResult<Invite> {
  return useApiQuery(
    getInvite,
    { params: { token } },
    { enabled: isEnabled, refetchInterval: ({ state }) => getPollingInterval(state.data) },
  );
}

/** Also stores each group under its own key, for useGroupQuery. */
export function useOpenGroupsQuery(): ApiQueryResult<Page<Group>> {
  const queryClient = useQueryClient();
  const query = useApiQuery(
    listOpenGroups,
    { query: { limit: MAX_PAGE_SIZE } },
    {
      storeEmbeddedData: ({ items }) => items.forEach((group) => storeGroup(queryClient, group)),
      refetchInterval: ({ state }) => getPollingInterval(state.data?.items[0]),
    },
  );
  useBookingInvalidation(
    query.data?.items.map(({ id, paidShareCount }) => `${id}:${paidShareCount}`).join(),
  );
  return query;
}

/**
 * Joins the group and returns its id, or null if it accepts no more members. Joining is
 * idempotent, so it is a query: it runs on mount, and a failure is retried on reconnection.
 */
export function useMembershipQuery(token: string): ApiQueryResult<string | null> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const input = { params: { token } };
  return useQuery({
    queryKey: getQueryKey(joinGroup, input),
    queryFn: async () => {
      try {
        const group = await apiClient.sendRequest(joinGroup, input);
        storeGroup(queryClient, group);
        return group.id;
      } catch (error) {
        if (getErrorCode(error) === 'group_closed') return null;
        throw error;
      }
    },
    staleTime: Infinity,
  });
}

export function usePayShare(): ApiMutationResult<typeof payShare> {
  const queryClient = useQueryClient();
  return useApiMutation(payShare, {
    invalidatedEndpoints: BOOKING_DEPENDENT_ENDPOINTS,
    onSuccess: ({ group }) => storeGroup(queryClient, group),
  });
}

export function useRemindMembers(): ApiMutationResult<typeof remindMembers> {
  return useApiMutation(remindMembers, { invalidatedEndpoints: [getGroup] });
}
