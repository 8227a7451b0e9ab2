import {
  catalogEndpoints,
  type City,
  type Page,
  type Room,
  type Slot,
} from '@escape-room/contract';
import { useQueryClient } from '@tanstack/react-query';
import { getQueryKey } from './queryKeys';
import { useApiQuery, type ApiQueryResult, type QueryOptions } from './useApiQuery';

export function useCitiesQuery(): ApiQueryResult<Page<City>> {
  return useApiQuery(catalogEndpoints.listCities, {});
}

export function useRoomQuery(roomId: string): ApiQueryResult<Room> {
  return useApiQuery(catalogEndpoints.getRoom, { params: { id: roomId } });
}

/** date is YYYY-MM-DD in the venue's time zone. */
export function useSlotsQuery(
  roomId: string,
  date: string,
  options?: QueryOptions<Page<Slot>>,
): ApiQueryResult<Page<Slot>> {
  return useApiQuery(
    catalogEndpoints.listSlots,
    { params: { id: roomId }, query: { date } },
    options,
  );
}

/** Also stores the slots of the first open date, or else of today, for useSlotsQuery. */
export function useOpenDatesQuery(roomId: string): ApiQueryResult<Page<string>> {
  const queryClient = useQueryClient();
  const params = { id: roomId };
  return useApiQuery(
    catalogEndpoints.listOpenDates,
    { params },
    {
      storeEmbeddedData: ({ initialDay: { date, slots } }) =>
        queryClient.setQueryData<Page<Slot>>(
          getQueryKey(catalogEndpoints.listSlots, { params, query: { date } }),
          { items: slots, nextCursor: null },
        ),
    },
  );
}
