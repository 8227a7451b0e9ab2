import { useState } from 'react';
import { useProfile } from '../../api/profile';
import { useCitiesQuery } from '../../api/rooms';
import type { RoomFilters } from '../../api/roomSearch';
import { useBookableDates, type BookableDates } from '../../components/slots/useBookableDates';

export interface RoomFilterState {
  filters: RoomFilters;
  bookableDates: BookableDates;
  /** A field that is present and undefined clears that filter. */
  updateFilters: (changes: RoomFilters) => void;
}

export function useRoomFilters(initialCity: string | undefined): RoomFilterState {
  const { preferredPlayers } = useProfile();
  const cities = useCitiesQuery().data?.items;
  const [selection, setSelection] = useState<RoomFilters>({ city: initialCity });
  const selectedCity = cities?.find(({ name }) => name === selection.city);
  const bookableDates = useBookableDates(selectedCity?.timeZone);
  return {
    filters: {
      players: preferredPlayers ?? undefined,
      ...selection,
      // A remembered city can lose its last room, and a selected date can pass at midnight.
      city: cities ? selectedCity?.name : selection.city,
      date: bookableDates.find((date) => date === selection.date),
    },
    bookableDates,
    updateFilters: (changes) => setSelection((previous) => ({ ...previous, ...changes })),
  };
}
