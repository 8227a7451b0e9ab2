import { BOOKING_HORIZON_DAYS, type Slot } from '@escape-room/contract';
import { formatDate, formatDateTime } from '@escape-room/i18n';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { useLanguage } from '../../i18n/useLanguage';
import { Banner } from '../../ui/Banner';
import { Button, type ButtonAction } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '../../ui/theme';
import { CalendarSheet } from './CalendarSheet';
import { DateStrip } from './DateStrip';
import { TimeButton, TimeGrid } from './TimeButton';
import type { SlotAvailability } from './useSlotAvailability';

interface SlotPickerProps {
  availability: SlotAvailability;
  timeZone: string;
  /** Slots of the player's own bookings, which stay selectable although they are not open. */
  ownSlotIds?: string[];
  /** Offered if no date has an open slot. */
  fallbackAction?: ButtonAction;
  onSelectDate: (date: string) => void;
  onSelectSlot: (slot: Slot) => void;
}

/** The date strip and the slots of its selected date. Needs a parent with the screen gutter. */
export function SlotPicker({
  availability,
  timeZone,
  ownSlotIds = [],
  fallbackAction,
  onSelectDate,
  onSelectSlot,
}: SlotPickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const translateError = useErrorTranslator();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const { bookableDates, openDates, selectedDate, slotsQuery, refetch } = availability;

  function renderSlot(slot: Slot): ReactElement {
    const status = slot.status !== 'open' && ownSlotIds.includes(slot.id) ? 'own' : slot.status;
    return (
      <TimeButton
        key={slot.id}
        time={formatDateTime(slot.startsAt, timeZone, language, 'time')}
        caption={status === 'open' ? undefined : t(`slots.statuses.${status}`)}
        isDisabled={status !== 'open' && status !== 'own'}
        onPress={() => onSelectSlot(slot)}
      />
    );
  }

  function renderNextStep(): ReactElement {
    const otherDates = openDates?.filter((date) => date !== selectedDate);
    const suggestedDate = otherDates?.find((date) => date > selectedDate) ?? otherDates?.at(-1);
    const action = suggestedDate
      ? {
          label: t('slots.showDate', { date: formatDate(suggestedDate, language, 'longDate') }),
          onPress: () => onSelectDate(suggestedDate),
        }
      : fallbackAction;
    return (
      <>
        <Text color="textMuted">
          {openDates?.length === 0
            ? t('slots.noTimes', { dayCount: BOOKING_HORIZON_DAYS })
            : t('slots.noTimesOnDate')}
        </Text>
        {action && <Button variant="secondary" {...action} />}
      </>
    );
  }

  function renderSlots(): ReactElement {
    // A failed refresh replaces the cached slots, which may have been taken since.
    if (slotsQuery.error) {
      const action = { label: t('common.retry'), onPress: refetch };
      return <Banner message={translateError(slotsQuery.error)} action={action} />;
    }
    const slots = slotsQuery.data?.items;
    const hasOpenSlot = slots?.some(({ status }) => status === 'open');
    if (!slots || (!hasOpenSlot && availability.isLoadingOpenDates)) {
      return (
        <SkeletonGroup style={styles.skeletons}>
          <Skeleton height={MIN_TOUCH_TARGET} />
          <Skeleton height={MIN_TOUCH_TARGET} />
        </SkeletonGroup>
      );
    }
    return (
      <>
        {slots.length > 0 && <TimeGrid>{slots.map(renderSlot)}</TimeGrid>}
        {!hasOpenSlot && renderNextStep()}
      </>
    );
  }

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <Text aria-live="polite" color="textMuted" style={styles.selectedDate}>
          {formatDate(selectedDate, language, 'longDate')}
        </Text>
        <IconButton
          icon={CalendarDays}
          accessibilityLabel={t('slots.openCalendar')}
          onPress={() => setIsCalendarVisible(true)}
        />
      </View>
      <DateStrip availability={availability} onSelect={onSelectDate} />
      {renderSlots()}
      {isCalendarVisible && (
        <CalendarSheet
          bookableDates={bookableDates}
          openDates={openDates}
          selectedDate={selectedDate}
          onSelect={onSelectDate}
          onClose={() => setIsCalendarVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
  selectedDate: { flex: 1 },
  skeletons: { gap: spacing.sm },
});
