import { notificationEndpoints, notificationKindSchema, SECOND_MS } from '@escape-room/contract';
import type { InfiniteData } from '@tanstack/react-query';
import type { ApiResponse } from './createApiClient';
import { filterPageItems } from './pageItems';
import { useApiMutation, type ApiMutationResult } from './useApiMutation';
import { usePagedApiQuery, type PagedQueryResult } from './useApiQuery';

const { listNotifications, markNotificationRead, markAllNotificationsRead } = notificationEndpoints;

/** Browsers, and phones without the push permission, learn of new items only by polling. */
const POLLING_INTERVAL_MS = 30 * SECOND_MS;

type InboxPage = ApiResponse<typeof listNotifications>;

/** A server that is newer than the installed app can send a kind for which it has no text. */
function omitUnknownKinds(data: InfiniteData<InboxPage>): InfiniteData<InboxPage> {
  return filterPageItems(data, ({ kind }) => notificationKindSchema.safeParse(kind).success);
}

export function useNotificationsQuery(): PagedQueryResult<InboxPage> {
  return usePagedApiQuery(
    listNotifications,
    { query: {} },
    { refetchInterval: POLLING_INTERVAL_MS, select: omitUnknownKinds },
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
