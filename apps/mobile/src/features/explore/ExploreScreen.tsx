import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { useRoomSearchQuery, type RoomFilters } from '../../api/roomSearch';
import { useSavedRoomPredicate } from '../../api/savedRooms';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RoomSkeleton } from '../../components/RoomSkeleton';
import type { Coordinates } from '../../device/DeviceServices';
import { useStoredValue } from '../../session/useStoredValue';
import type { ButtonAction } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { CitySheet } from './CitySheet';
import { FilterBar } from './FilterBar';
import { RoomCard } from './RoomCard';
import { useRoomFilters } from './useRoomFilters';

const storedCitySchema = z.string();
const storedExcludePlayedSchema = z.boolean();
/** The city is kept: every listed city has a room. */
const CLEARED_FILTERS = {
  searchText: undefined,
  excludePlayed: undefined,
  type: undefined,
  players: undefined,
  date: undefined,
};

interface RoomSearchProps {
  initialFilters: RoomFilters;
  onFiltersChange: (changes: RoomFilters) => void;
}

function RoomSearch({ initialFilters, onFiltersChange }: RoomSearchProps): ReactElement {
  const { t } = useTranslation();
  const filterState = useRoomFilters(initialFilters, onFiltersChange);
  const { filters, updateFilters } = filterState;
  const searchQuery = useRoomSearchQuery(filters);
  const isFavourite = useSavedRoomPredicate('favourites');
  const [isCitySheetVisible, setIsCitySheetVisible] = useState(false);
  const cityLabel = filters.city ?? t('explore.allCities');

  function selectCity(city: string | undefined, coordinates?: Coordinates): void {
    updateFilters({ city, lat: coordinates?.lat, lng: coordinates?.lng });
  }

  function getEmptyStateProps(): { message: string; action: ButtonAction } {
    const { searchText, city } = filters;
    if (searchText && city) {
      return {
        message: t('explore.noMatchInCity', { searchText, city }),
        action: {
          label: t('explore.searchAllCities'),
          onPress: () => updateFilters({ city: undefined }),
        },
      };
    }
    return {
      message: searchText ? t('explore.noMatch', { searchText }) : t('explore.emptyMessage'),
      action: { label: t('explore.resetFilters'), onPress: () => updateFilters(CLEARED_FILTERS) },
    };
  }

  return (
    <Screen
      title={t('common.tabs.Explore')}
      headerAction={
        <View style={styles.cityButton}>
          <Chip
            role="button"
            icon={filters.lat === undefined ? MapPin : LocateFixed}
            trailingIcon={ChevronDown}
            label={cityLabel}
            accessibilityLabel={`${t('explore.city')}: ${cityLabel}`}
            onPress={() => setIsCitySheetVisible(true)}
          />
        </View>
      }
      banner={<OfflineBanner query={searchQuery} />}
      isScrollable={false}
    >
      <PagedList
        // The city can change while the list is scrolled; a new list starts at the top.
        key={`${filters.city}:${filters.lat}`}
        query={searchQuery}
        header={<FilterBar {...filterState} />}
        renderItem={(room) => (
          <RoomCard room={room} players={filters.players} isFavourite={isFavourite(room.id)} />
        )}
        skeleton={<RoomSkeleton />}
        emptyState={
          <EmptyState icon={SearchX} title={t('explore.emptyTitle')} {...getEmptyStateProps()} />
        }
      />
      {isCitySheetVisible && (
        <CitySheet
          selectedCity={filters.city}
          onSelect={selectCity}
          onClose={() => setIsCitySheetVisible(false)}
        />
      )}
    </Screen>
  );
}

/** Reads the remembered filters first, so that no search is sent without them. */
export function ExploreScreen(): ReactElement | null {
  const [storedCity, storeCity] = useStoredValue('exploreCity', storedCitySchema);
  const [excludePlayed, storeExcludePlayed] = useStoredValue(
    'exploreExcludePlayed',
    storedExcludePlayedSchema,
  );
  if (storedCity === undefined || excludePlayed === undefined) return null;

  function storeFilters(changes: RoomFilters): void {
    if ('city' in changes) storeCity(changes.city ?? null);
    if ('excludePlayed' in changes) storeExcludePlayed(changes.excludePlayed ?? null);
  }

  return (
    <RoomSearch
      initialFilters={{ city: storedCity ?? undefined, excludePlayed: excludePlayed ?? undefined }}
      onFiltersChange={storeFilters}
    />
  );
}

const styles = StyleSheet.create({ cityButton: { flexShrink: 1, marginRight: spacing.md } });
