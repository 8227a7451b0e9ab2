import {
  catalogEndpoints,
  type City,
  type Page,
  type Room,
  type Slot,
} from '@escape-room/contract';
import { useApiQuery, type ApiQueryResult } from './useApiQuery';

export function useCitiesQuery(): ApiQueryResult<Page<City>> {
  return useApiQuery(catalogEndpoints.listCities, {});
}

export function useRoomQuery(roomId: string): ApiQueryResult<Room> {
  return useApiQuery(catalogEndpoints.getRoom, { params: { id: roomId } });
}

/** date is YYYY-MM-DD in the venue's time zone. */
export function useSlotsQuery(roomId: string, date: string): ApiQueryResult<Page<Slot>> {
  return useApiQuery(catalogEndpoints.listSlots, { params: { id: roomId }, query: { date } });
}

export function useOpenDatesQuery(roomId: string): ApiQueryResult<Page<string>> {
  return useApiQuery(catalogEndpoints.listOpenDates, { params: { id: roomId } });
}
