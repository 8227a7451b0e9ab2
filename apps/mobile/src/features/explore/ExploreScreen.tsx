import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { useRoomSearchQuery } from '../../api/roomSearch';
import { useSavedRoomPredicate } from '../../api/savedRooms';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RoomSkeleton } from '../../components/RoomSkeleton';
import type { Coordinates } from '../../device/DeviceServices';
import { useStoredValue } from '../../session/useStoredValue';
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
/** The city is kept: every listed city has a room. */
const CLEARED_FILTERS = { type: undefined, players: undefined, date: undefined };

interface RoomSearchProps {
  initialCity: string | undefined;
  onCityChange: (city: string | null) => void;
}

function RoomSearch({ initialCity, onCityChange }: RoomSearchProps): ReactElement {
  const { t } = useTranslation();
  const filterState = useRoomFilters(initialCity);
  const { filters, updateFilters } = filterState;
  const searchQuery = useRoomSearchQuery(filters);
  const isFavourite = useSavedRoomPredicate('favourites');
  const [isCitySheetVisible, setIsCitySheetVisible] = useState(false);
  const cityLabel = filters.city ?? t('explore.allCities');

  function selectCity(city: string | undefined, coordinates?: Coordinates): void {
    updateFilters({ city, lat: coordinates?.lat, lng: coordinates?.lng });
    onCityChange(city ?? null);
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
          <EmptyState
            icon={SearchX}
            title={t('explore.emptyTitle')}
            message={t('explore.emptyMessage')}
            action={{
              label: t('explore.resetFilters'),
              onPress: () => updateFilters(CLEARED_FILTERS),
            }}
          />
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

/** Reads the remembered city first, so that no search is sent without it. */
export function ExploreScreen(): ReactElement | null {
  const [storedCity, storeCity] = useStoredValue('exploreCity', storedCitySchema);
  if (storedCity === undefined) return null;
  return <RoomSearch initialCity={storedCity ?? undefined} onCityChange={storeCity} />;
}

const styles = StyleSheet.create({ cityButton: { maxWidth: '54%', marginRight: spacing.md } });
