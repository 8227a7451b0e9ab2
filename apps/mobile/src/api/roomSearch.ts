import {
  catalogEndpoints,
  type Page,
  type RoomSearchQuery,
  type RoomSearchResult,
} from '@escape-room/contract';
import { getLocalDate } from '@escape-room/i18n';
import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { isClientError } from './ApiError';
import { getQueryKey } from './queryKeys';
import { usePagedApiQuery, type PagedQueryResult } from './useApiQuery';

export type RoomFilters = Omit<RoomSearchQuery, 'cursor' | 'limit'>;
type RoomPage = Page<RoomSearchResult>;

function matchesFilters(
  room: RoomSearchResult,
  { city, type, players, date }: RoomFilters,
): boolean {
  const { venue, nextSlots } = room;
  return (
    (!city || venue.city === city) &&
    (!type || room.type === type) &&
    (!players || (room.minPlayers <= players && players <= room.maxPlayers)) &&
    (!date || nextSlots.some(({ startsAt }) => getLocalDate(startsAt, venue.timeZone) === date))
  );
}

/** Returns the most recently fetched card of each room that any cached search contains. */
function listCachedRooms(queryClient: QueryClient): RoomSearchResult[] {
  const rooms = queryClient
    .getQueryCache()
    .findAll({ queryKey: getQueryKey(catalogEndpoints.searchRooms) })
    .sort((left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<RoomPage> | undefined)?.pages ?? [])
    .flatMap((page) => page.items);
  return [...new Map(rooms.map((room) => [room.id, room])).values()];
}

/** If a search fails and was never cached, its data is the matching cards of the cached ones. */
export function useRoomSearchQuery(filters: RoomFilters): PagedQueryResult<RoomPage> {
  const queryClient = useQueryClient();
  const query = usePagedApiQuery(catalogEndpoints.searchRooms, { query: filters });
  if (!query.isLoadingError || isClientError(query.error)) return query;

  const items = listCachedRooms(queryClient).filter((room) => matchesFilters(room, filters));
  if (items.length === 0) return query;
  return {
    ...query,
    data: { pages: [{ items, nextCursor: null }], pageParams: [undefined] },
    isLoadingError: false,
    isRefetchError: true,
  };
}
