import {
  catalogEndpoints,
  type City,
  type EndpointInput,
  type Page,
  type Room,
  type RoomSearchResult,
  type Slot,
} from '@escape-room/contract';
import {
  useApiQuery,
  usePagedApiQuery,
  type ApiQueryResult,
  type PagedQueryResult,
} from './useApiQuery';

export function useCitiesQuery(): ApiQueryResult<Page<City>> {
  return useApiQuery(catalogEndpoints.listCities, {});
}

export function useRoomSearchQuery(
  query: EndpointInput<typeof catalogEndpoints.searchRooms, 'query'>,
): PagedQueryResult<Page<RoomSearchResult>> {
  return usePagedApiQuery(catalogEndpoints.searchRooms, { query });
}

export function useRoomQuery(roomId: string): ApiQueryResult<Room> {
  return useApiQuery(catalogEndpoints.getRoom, { params: { id: roomId } });
}

/** date is YYYY-MM-DD in the venue's time zone. */
export function useSlotsQuery(roomId: string, date: string): ApiQueryResult<Page<Slot>> {
  return useApiQuery(catalogEndpoints.listSlots, { params: { id: roomId }, query: { date } });
}
