import {
  gameMasterEndpoints,
  MAX_PAGE_SIZE,
  SECOND_MS,
  type GameMasterBooking,
  type Page,
} from '@escape-room/contract';
import { useApiMutation, type ApiMutationResult } from './useApiMutation';
import { usePagedApiQuery, type PagedQueryResult } from './useApiQuery';

const { listTodayBookings, checkIn, saveGameResult } = gameMasterEndpoints;

const POLLING_INTERVAL_MS = 30 * SECOND_MS;

export function useTodayBookingsQuery(): PagedQueryResult<Page<GameMasterBooking>> {
  return usePagedApiQuery(
    listTodayBookings,
    // The largest page caches the day for offline reading without scrolling.
    { query: { limit: MAX_PAGE_SIZE } },
    { refetchInterval: POLLING_INTERVAL_MS },
  );
}

export function useCheckIn(): ApiMutationResult<typeof checkIn> {
  return useApiMutation(checkIn, { invalidatedEndpoints: [listTodayBookings] });
}

export function useSaveGameResult(): ApiMutationResult<typeof saveGameResult> {
  return useApiMutation(saveGameResult, { invalidatedEndpoints: [listTodayBookings] });
}
