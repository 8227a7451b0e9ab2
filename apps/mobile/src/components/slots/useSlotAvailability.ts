import type { Page, Slot } from '@escape-room/contract';
import { useOpenDatesQuery, useSlotsQuery } from '../../api/rooms';
import { EMBEDDED_QUERY_OPTIONS, type ApiQueryResult } from '../../api/useApiQuery';
import { useBookableDates, type BookableDates } from './useBookableDates';

export interface SlotAvailability {
  bookableDates: BookableDates;
  /** Undefined until it has loaded. */
  openDates: string[] | undefined;
  selectedDate: string;
  /** True while selectedDate may still change to the first open date. */
  isLoadingOpenDates: boolean;
  slotsQuery: ApiQueryResult<Page<Slot>>;
  refetch: () => Promise<unknown>;
}

/**
 * The state of SlotPicker. Call it in the screen, so that its requests start with the room's.
 * Selects requestedDate if it is bookable, else the first date with an open slot, else today.
 */
export function useSlotAvailability(
  roomId: string,
  timeZone: string | undefined,
  requestedDate: string | undefined,
): SlotAvailability {
  const bookableDates = useBookableDates(timeZone);
  const openDatesQuery = useOpenDatesQuery(roomId);
  const [today] = bookableDates;
  const openDates = openDatesQuery.data?.items.filter((date) => date >= today);
  const selectedDate =
    bookableDates.find((date) => date === requestedDate) ?? openDates?.[0] ?? today;
  const slotsQuery = useSlotsQuery(
    roomId,
    selectedDate,
    selectedDate === requestedDate
      ? undefined
      : { ...EMBEDDED_QUERY_OPTIONS, enabled: !openDatesQuery.isFetching },
  );
  return {
    bookableDates,
    openDates,
    selectedDate,
    isLoadingOpenDates: openDatesQuery.isPending,
    slotsQuery,
    refetch: () => Promise.all([openDatesQuery.refetch(), slotsQuery.refetch()]),
  };
}
