import { addDays, formatDate } from '@escape-room/i18n';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_TARGET, spacing } from '../../ui/theme';
import { DateCell } from './DateCell';
import type { BookableDates } from './useBookableDates';

const DAYS_PER_WEEK = 7;
/** Every month gets the maximum, so that the arrows do not move between months. */
const WEEK_COUNT = 6;

interface CalendarSheetProps {
  bookableDates: BookableDates;
  /** If set, the other dates are marked as having no open slot. */
  openDates?: string[];
  selectedDate: string | undefined;
  footer?: ReactNode;
  /** The sheet calls onClose after it. */
  onSelect: (date: string) => void;
  onClose: () => void;
}

function getMonthStart(date: string): string {
  return date.replace(/\d\d$/, '01');
}

/** Weeks start on Monday, and include dates of the adjacent months. */
function listWeeks(monthStart: string): string[][] {
  const daysSinceMonday = (new Date(monthStart).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(monthStart, weekIndex * DAYS_PER_WEEK + dayIndex - daysSinceMonday),
    ),
  );
}

/** Visible while it is mounted. Opens on the month of selectedDate. */
export function CalendarSheet({
  bookableDates,
  openDates,
  selectedDate,
  footer,
  onSelect,
  onClose,
}: CalendarSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const [today] = bookableDates;
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate ?? today));
  const monthStarts = [...new Set(bookableDates.map(getMonthStart))];
  const previousMonthStart = monthStarts[monthStarts.indexOf(monthStart) - 1];
  const nextMonthStart = monthStarts[monthStarts.indexOf(monthStart) + 1];
  const weeks = listWeeks(monthStart);

  function renderDate(date: string): ReactElement {
    if (getMonthStart(date) !== monthStart) return <View key={date} style={styles.day} />;
    return (
      <DateCell
        key={date}
        date={date}
        isSelected={date === selectedDate}
        hasOpenSlot={(openDates ?? bookableDates).includes(date)}
        isDisabled={!bookableDates.includes(date)}
        onSelect={() => {
          onSelect(date);
          onClose();
        }}
        style={[styles.day, date === today && styles.today]}
      />
    );
  }

  return (
    <Sheet isVisible title={t('slots.date')} footer={footer} onClose={onClose}>
      <View style={styles.calendar}>
        <View style={styles.row}>
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel={t('slots.previousMonth')}
            isDisabled={!previousMonthStart}
            onPress={() => setMonthStart(previousMonthStart ?? monthStart)}
          />
          <Text aria-live="polite" isBold align="center" style={styles.column}>
            {formatDate(monthStart, language, 'monthYear')}
          </Text>
          <IconButton
            icon={ChevronRight}
            accessibilityLabel={t('slots.nextMonth')}
            isDisabled={!nextMonthStart}
            onPress={() => setMonthStart(nextMonthStart ?? monthStart)}
          />
        </View>
        <View aria-hidden style={[styles.row, styles.weekdays]}>
          {weeks[0]?.map((date) => (
            <Text
              key={date}
              variant="caption"
              color="textMuted"
              align="center"
              isUppercase
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.column}
            >
              {formatDate(date, language, 'weekday')}
            </Text>
          ))}
        </View>
        <View role="radiogroup" aria-label={t('slots.date')}>
          {weeks.map((week) => (
            <View key={week[0]} style={styles.row}>
              {week.map(renderDate)}
            </View>
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  calendar: { marginHorizontal: -spacing.md, marginBottom: -spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: spacing.sm },
  column: { flex: 1 },
  day: { flex: 1, minHeight: MIN_TOUCH_TARGET },
  today: { backgroundColor: colors.surface },
}));
