import {
  BOOKING_HORIZON_DAYS,
  COUNTRY_CONFIG,
  LAUNCH_COUNTRY,
  MINUTE_MS,
} from '@escape-room/contract';
import { addDays, getLocalDate } from '@escape-room/i18n';
import { useMemo } from 'react';
import { useServerTime } from '../../api/serverTime';

/** Every date of the booking horizon in order, starting with today. */
export type BookableDates = readonly [today: string, ...laterDates: string[]];

export function useBookableDates(
  timeZone = COUNTRY_CONFIG[LAUNCH_COUNTRY].timeZone,
): BookableDates {
  const today = getLocalDate(useServerTime(MINUTE_MS), timeZone);
  return useMemo(
    () => [
      today,
      ...Array.from({ length: BOOKING_HORIZON_DAYS }, (_, index) => addDays(today, index + 1)),
    ],
    [today],
  );
}
