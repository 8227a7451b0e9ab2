import {
  bookingEndpoints,
  catalogEndpoints,
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
  SECOND_MS,
  type Booking,
  type BookingPeriod,
  type GameTotals,
  type Page,
} from '@escape-room/contract';
import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { BOOKING_DEPENDENT_ENDPOINTS, useBookingInvalidation } from './bookingInvalidation';
import { storeGroup } from './groups';
import { listPageItems } from './pageItems';
import { getQueryKey } from './queryKeys';
import { useApiMutation, type ApiMutationResult } from './useApiMutation';
import {
  useApiQuery,
  usePagedApiQuery,
  type ApiQueryResult,
  type PagedQueryResult,
  type QueryOptions,
} from './useApiQuery';

const { getBooking, listBookings, createBooking, cancelBooking, rescheduleBooking, retryPayment } =
  bookingEndpoints;

const UNPAID_BOOKING_POLLING_INTERVAL_MS = 10 * SECOND_MS;
/** Every upcoming booking is loaded for offline use, so that list takes the fewest requests. */
const PAGE_SIZE_BY_PERIOD = { upcoming: MAX_PAGE_SIZE, past: DEFAULT_PAGE_SIZE };

function getBookingKey(id: string): QueryKey {
  return getQueryKey(getBooking, { params: { id } });
}

function getPollingInterval(bookings: readonly Booking[] = []): number | false {
  return (
    bookings.some(({ status }) => status === 'pending_payment') &&
    UNPAID_BOOKING_POLLING_INTERVAL_MS
  );
}

export function storeBooking(queryClient: QueryClient, booking: Booking): void {
  queryClient.setQueryData(getBookingKey(booking.id), booking);
}

export function listCachedBookings(queryClient: QueryClient): Booking[] {
  return queryClient
    .getQueriesData<Booking>({ queryKey: getQueryKey(getBooking) })
    .flatMap(([, booking]) => booking ?? []);
}

/** Disabled while bookingId is null. */
export function useBookingQuery(
  bookingId: string | null,
  options?: QueryOptions<Booking>,
): ApiQueryResult<Booking> {
  const query = useApiQuery(
    getBooking,
    { params: { id: bookingId ?? '' } },
    {
      enabled: bookingId !== null,
      refetchInterval: ({ state: { data } }) => getPollingInterval(data && [data]),
      ...options,
    },
  );
  useBookingInvalidation(query.data?.status);
  return query;
}

/** Also stores each booking under its own key, so that its detail opens at once, and offline. */
export function useBookingListQuery(
  period: BookingPeriod,
  options?: { subscribed: boolean },
): PagedQueryResult<Page<Booking>> {
  const queryClient = useQueryClient();
  const query = usePagedApiQuery(
    listBookings,
    { query: { period, limit: PAGE_SIZE_BY_PERIOD[period] } },
    {
      refetchInterval: ({ state }) => getPollingInterval(listPageItems(state.data)),
      ...options,
    },
  );

  const { data, dataUpdatedAt } = query;
  useEffect(() => {
    for (const booking of listPageItems(data)) {
      const queryKey = getBookingKey(booking.id);
      if ((queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) < dataUpdatedAt) {
        queryClient.setQueryData(queryKey, booking, { updatedAt: dataUpdatedAt });
      }
    }
  }, [queryClient, data, dataUpdatedAt]);

  return query;
}

export function useCreateBooking(): ApiMutationResult<typeof createBooking> {
  const queryClient = useQueryClient();
  return useApiMutation(createBooking, {
    // After price_changed, the room has the new price.
    invalidatedEndpoints: [...BOOKING_DEPENDENT_ENDPOINTS, catalogEndpoints.getRoom],
    onSuccess: ({ booking, group }) => {
      storeBooking(queryClient, booking);
      if (group) storeGroup(queryClient, group);
    },
  });
}

export function useRetryPayment(): ApiMutationResult<typeof retryPayment> {
  return useApiMutation(retryPayment, { invalidatedEndpoints: BOOKING_DEPENDENT_ENDPOINTS });
}

export function useCancelBooking(): ApiMutationResult<typeof cancelBooking> {
  const queryClient = useQueryClient();
  return useApiMutation(cancelBooking, {
    invalidatedEndpoints: BOOKING_DEPENDENT_ENDPOINTS,
    onSuccess: (booking) => storeBooking(queryClient, booking),
  });
}

export function useRescheduleBooking(): ApiMutationResult<typeof rescheduleBooking> {
  const queryClient = useQueryClient();
  return useApiMutation(rescheduleBooking, {
    invalidatedEndpoints: BOOKING_DEPENDENT_ENDPOINTS,
    onSuccess: (booking) => storeBooking(queryClient, booking),
  });
}

export function useGameTotalsQuery(): ApiQueryResult<GameTotals> {
  return useApiQuery(bookingEndpoints.getGameTotals, {});
}
