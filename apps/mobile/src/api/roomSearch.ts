import {
  catalogEndpoints,
  type Page,
  type RoomSearchQuery,
  type RoomSearchResult,
} from '@escape-room/contract';
import { getLocalDate } from '@escape-room/i18n';
import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { isClientError } from './ApiError';
import { filterPageItems, listPageItems } from './pageItems';
import { getQueryKey } from './queryKeys';
import { TRANSIENT_QUERY_OPTIONS } from './queryPersistence';
import { useSavedRoomPredicate } from './savedRooms';
import { usePagedApiQuery, type PagedQueryResult } from './useApiQuery';

export type RoomFilters = Omit<RoomSearchQuery, 'cursor' | 'limit'>;
type RoomPage = Page<RoomSearchResult>;

/** The counterpart of the database's normalize_name. */
function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .toLowerCase();
}

function matchesSearchText({ name, venue }: RoomSearchResult, searchText: string): boolean {
  const names = normalizeName(`${name} ${venue.name}`);
  return normalizeName(searchText)
    .split(/\s+/)
    .every((word) => names.includes(word));
}

function matchesFilters(
  room: RoomSearchResult,
  { searchText, excludePlayed, city, type, players, date }: RoomFilters,
  isPlayed: (roomId: string) => boolean,
): boolean {
  const { venue, nextSlots } = room;
  return (
    (!searchText || matchesSearchText(room, searchText)) &&
    (!excludePlayed || !isPlayed(room.id)) &&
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
    .flatMap(({ state }) => listPageItems(state.data as InfiniteData<RoomPage> | undefined));
  return [...new Map(rooms.map((room) => [room.id, room])).values()];
}

function createSinglePage(
  items: RoomSearchResult[],
): InfiniteData<RoomPage, undefined> | undefined {
  if (items.length === 0) return undefined;
  return { pages: [{ items, nextCursor: null }], pageParams: [undefined] };
}

/** If a search fails and was never cached, its data is the matching cards of the cached ones. */
export function useRoomSearchQuery(filters: RoomFilters): PagedQueryResult<RoomPage> {
  const queryClient = useQueryClient();
  const isPlayed = useSavedRoomPredicate('played');
  const isMatch = (room: RoomSearchResult): boolean => matchesFilters(room, filters, isPlayed);
  const query = usePagedApiQuery(
    catalogEndpoints.searchRooms,
    { query: filters },
    {
      // Hides a room whose played mark is newer than the response.
      select: filters.excludePlayed
        ? (data) => filterPageItems(data, ({ id }) => !isPlayed(id))
        : undefined,
      ...(filters.searchText !== undefined && {
        ...TRANSIENT_QUERY_OPTIONS,
        // While the player types, the cards that still match stay instead of skeletons.
        placeholderData: (previousData) =>
          createSinglePage(listPageItems(previousData).filter(isMatch)),
      }),
    },
  );
  if (!query.isLoadingError || isClientError(query.error)) return query;

  const data = createSinglePage(listCachedRooms(queryClient).filter(isMatch));
  return data ? { ...query, data, isLoadingError: false, isRefetchError: true } : query;
}
