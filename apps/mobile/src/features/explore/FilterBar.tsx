import { ROOM_TYPES, type RoomType } from '@escape-room/contract';
import { formatDate } from '@escape-room/i18n';
import type { LucideIcon } from 'lucide-react-native';
import Balloon from 'lucide-react-native/icons/balloon';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Ghost from 'lucide-react-native/icons/ghost';
import Mountain from 'lucide-react-native/icons/mountain';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Rocket from 'lucide-react-native/icons/rocket';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useProfile } from '../../api/profile';
import { CalendarSheet } from '../../components/slots/CalendarSheet';
import { useLanguage } from '../../i18n/useLanguage';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { createThemedStyles, SCREEN_GUTTER, spacing } from '../../ui/theme';
import { PlayerCountFilter } from './PlayerCountFilter';
import { SearchField } from './SearchField';
import type { RoomFilterState } from './useRoomFilters';

const ICON_BY_ROOM_TYPE: Record<RoomType, LucideIcon> = {
  horror: Ghost,
  adventure: Mountain,
  mystery: FingerprintPattern,
  'sci-fi': Rocket,
  kids: Balloon,
  other: Puzzle,
};

export function FilterBar({
  filters,
  typedText,
  bookableDates,
  updateFilters,
}: RoomFilterState): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { favouriteTypes } = useProfile();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const orderedTypes = [...new Set([...favouriteTypes, ...ROOM_TYPES])];
  const dateLabel = filters.date
    ? formatDate(filters.date, language, 'shortDate')
    : t('explore.anyDate');

  function clearDate(): void {
    updateFilters({ date: undefined });
    setIsCalendarVisible(false);
  }

  return (
    <View>
      <SearchField text={typedText} onChange={(searchText) => updateFilters({ searchText })} />
      <View style={styles.row}>
        <View style={styles.dateFilter}>
          <Chip
            role="button"
            icon={CalendarDays}
            label={filters.date ? dateLabel : t('explore.pickDate')}
            accessibilityLabel={`${t('slots.date')}: ${dateLabel}`}
            isSelected={filters.date !== undefined}
            onPress={() => setIsCalendarVisible(true)}
          />
        </View>
        <PlayerCountFilter
          playerCount={filters.players}
          onChange={(players) => updateFilters({ players })}
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.chips}
        contentContainerStyle={styles.chipsContent}
      >
        <Chip
          icon={EyeOff}
          label={t('explore.hidePlayed')}
          isSelected={filters.excludePlayed}
          onPress={() => updateFilters({ excludePlayed: !filters.excludePlayed })}
        />
        <View style={styles.separator} />
        <View role="radiogroup" aria-label={t('explore.roomType')} style={styles.types}>
          {[undefined, ...orderedTypes].map((type) => (
            <Chip
              key={String(type)}
              role="radio"
              icon={type && ICON_BY_ROOM_TYPE[type]}
              label={type ? t(`common.roomTypes.${type}`) : t('explore.allTypes')}
              isSelected={type === filters.type}
              onPress={() => updateFilters({ type })}
            />
          ))}
        </View>
      </ScrollView>
      {isCalendarVisible && (
        <CalendarSheet
          bookableDates={bookableDates}
          selectedDate={filters.date}
          footer={<Button variant="secondary" label={t('explore.anyDate')} onPress={clearDate} />}
          onSelect={(date) => updateFilters({ date })}
          onClose={() => setIsCalendarVisible(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  dateFilter: { flexGrow: 1, minWidth: '44%' },
  chips: { marginHorizontal: -SCREEN_GUTTER },
  chipsContent: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER },
  separator: { width: 1, marginVertical: spacing.md, backgroundColor: colors.border },
  types: { flexDirection: 'row', gap: spacing.sm },
}));
