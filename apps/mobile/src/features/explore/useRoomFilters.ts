import { useState } from 'react';
import { useProfile } from '../../api/profile';
import { useCitiesQuery } from '../../api/rooms';
import type { RoomFilters } from '../../api/roomSearch';
import { useBookableDates, type BookableDates } from '../../components/slots/useBookableDates';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 300;

export interface RoomFilterState {
  filters: RoomFilters;
  /** The search field's value, which filters.searchText follows after SEARCH_DEBOUNCE_MS. */
  typedText: string;
  bookableDates: BookableDates;
  /** A field that is present and undefined clears that filter. */
  updateFilters: (changes: RoomFilters) => void;
}

export function useRoomFilters(
  initialFilters: RoomFilters,
  onChange: (changes: RoomFilters) => void,
): RoomFilterState {
  const { preferredPlayers } = useProfile();
  const cities = useCitiesQuery().data?.items;
  const [selection, setSelection] = useState<RoomFilters>(initialFilters);
  const selectedCity = cities?.find(({ name }) => name === selection.city);
  const bookableDates = useBookableDates(selectedCity?.timeZone);
  const typedText = selection.searchText ?? '';
  const searchText = useDebouncedValue(typedText.trim(), typedText ? SEARCH_DEBOUNCE_MS : 0);
  return {
    filters: {
      players: preferredPlayers ?? undefined,
      ...selection,
      searchText: searchText || undefined,
      excludePlayed: selection.excludePlayed ? true : undefined,
      // A remembered city can lose its last room, and a selected date can pass at midnight.
      city: cities ? selectedCity?.name : selection.city,
      date: bookableDates.find((date) => date === selection.date),
    },
    typedText,
    bookableDates,
    updateFilters(changes) {
      setSelection((previous) => ({ ...previous, ...changes }));
      onChange(changes);
    },
  };
}
