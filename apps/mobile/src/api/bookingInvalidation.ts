import {
  bookingEndpoints,
  catalogEndpoints,
  groupEndpoints,
  ledgerEndpoints,
  notificationEndpoints,
  userEndpoints,
} from '@escape-room/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { invalidateEndpoints } from './queryKeys';

/** The responses that a hold, a payment, an expiry or a cancellation can change. */
export const BOOKING_DEPENDENT_ENDPOINTS = [
  bookingEndpoints.getBooking,
  bookingEndpoints.listBookings,
  groupEndpoints.getGroup,
  groupEndpoints.getInvite,
  groupEndpoints.listOpenGroups,
  catalogEndpoints.listOpenDates,
  catalogEndpoints.listSlots,
  catalogEndpoints.searchRooms,
  userEndpoints.getProfile,
  ledgerEndpoints.listBalanceEntries,
  notificationEndpoints.listNotifications,
];

/** For transitions that polling discovers. `state` is undefined while it is unknown. */
export function useBookingInvalidation(state: string | undefined): void {
  const queryClient = useQueryClient();
  const previousStateRef = useRef(state);
  useEffect(() => {
    if (previousStateRef.current !== undefined && previousStateRef.current !== state) {
      void invalidateEndpoints(queryClient, BOOKING_DEPENDENT_ENDPOINTS);
    }
    previousStateRef.current = state;
  }, [queryClient, state]);
}
