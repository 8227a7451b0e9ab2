import { notificationEndpoints, SECOND_MS } from '@escape-room/contract';
import type { ApiResponse } from './createApiClient';
import { useApiMutation, type ApiMutationResult } from './useApiMutation';
import { usePagedApiQuery, type PagedQueryResult } from './useApiQuery';

const { listNotifications, markNotificationRead, markAllNotificationsRead } = notificationEndpoints;

/** Browsers, and phones without the push permission, learn of new items only by polling. */
const POLLING_INTERVAL_MS = 30 * SECOND_MS;

export function useNotificationsQuery(): PagedQueryResult<ApiResponse<typeof listNotifications>> {
  return usePagedApiQuery(
    listNotifications,
    { query: {} },
    { refetchInterval: POLLING_INTERVAL_MS },
  );
}

export function useUnreadCount(): number {
  return useNotificationsQuery().data?.pages[0]?.unreadCount ?? 0;
}

export function useMarkNotificationRead(): ApiMutationResult<typeof markNotificationRead> {
  return useApiMutation(markNotificationRead, { invalidatedEndpoints: [listNotifications] });
}

export function useMarkAllNotificationsRead(): ApiMutationResult<typeof markAllNotificationsRead> {
  return useApiMutation(markAllNotificationsRead, { invalidatedEndpoints: [listNotifications] });
}
