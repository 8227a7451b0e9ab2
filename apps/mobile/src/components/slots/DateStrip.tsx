import { formatDate } from '@escape-room/i18n';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { SCREEN_GUTTER, spacing } from '../../ui/theme';
import { DateCell } from './DateCell';
import type { SlotAvailability } from './useSlotAvailability';

const BASE_CELL_WIDTH = 56;
/** The number of dates that stay visible before the selected one. */
const LEADING_CELL_COUNT = 2;

interface DateStripProps {
  availability: SlotAvailability;
  onSelect: (date: string) => void;
}

/** Extends into the screen gutter on both sides. */
export function DateStrip({ availability, onSelect }: DateStripProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { bookableDates, openDates, selectedDate } = availability;
  const listRef = useRef<FlatList<string>>(null);
  const [isMeasured, setIsMeasured] = useState(false);
  const cellWidth = BASE_CELL_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const offset = cellWidth * Math.max(0, bookableDates.indexOf(selectedDate) - LEADING_CELL_COUNT);

  useEffect(() => {
    if (isMeasured) listRef.current?.scrollToOffset({ offset });
  }, [isMeasured, offset]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label={t('slots.date')}
      data={bookableDates}
      keyExtractor={(date) => date}
      getItemLayout={(_dates, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
      renderItem={({ item: date, index }) => (
        <DateCell
          date={date}
          caption={index === 0 ? t('slots.today') : formatDate(date, language, 'weekday')}
          isSelected={date === selectedDate}
          hasOpenSlot={openDates?.includes(date) ?? true}
          onSelect={onSelect}
          style={[styles.cell, { width: cellWidth }]}
        />
      )}
      onContentSizeChange={() => setIsMeasured(true)}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER },
  content: { paddingHorizontal: SCREEN_GUTTER },
  cell: { paddingVertical: spacing.sm },
});
