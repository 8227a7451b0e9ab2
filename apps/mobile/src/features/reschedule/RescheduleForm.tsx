import { canRescheduleBooking, type Booking, type Slot } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../api/serverTime';
import { GameSummary } from '../../components/booking/GameSummary';
import { SlotPicker } from '../../components/slots/SlotPicker';
import type { SlotAvailability } from '../../components/slots/useSlotAvailability';
import { useLanguage } from '../../i18n/useLanguage';
import { useMainNavigation } from '../../navigation/routes';
import { useUserId } from '../../session/sessionContext';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useToast } from '../../ui/Toast';
import { RescheduleDialog } from './RescheduleDialog';

interface RescheduleFormProps {
  booking: Booking;
  availability: SlotAvailability;
  onSelectDate: (date: string) => void;
}

export function RescheduleForm({
  booking,
  availability,
  onSelectDate,
}: RescheduleFormProps): ReactElement {
  const { id: bookingId, slotId, status, startsAt, cancellationDeadline } = booking;
  const { timeZone } = booking.venue;
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useMainNavigation();
  const showToast = useToast();
  const currentTime = useServerTime();
  const [targetSlot, setTargetSlot] = useState<Slot | null>(null);
  const isBooker = booking.userId === useUserId();
  const isMovable =
    isBooker && canRescheduleBooking(status, new Date(cancellationDeadline), currentTime);
  // Derived from the booking, so that the refetch after a lost response also completes the move.
  const isMoved = targetSlot?.id === slotId;

  function openBooking(): void {
    navigation.popTo('BookingDetail', { bookingId });
  }

  function selectSlot(slot: Slot): void {
    if (slot.id === slotId) showToast(t('errors.codes.slot_unchanged'));
    else setTargetSlot(slot);
  }

  const completeMove = useEffectEvent(() => {
    showToast(
      t('reschedule.success', {
        startsAt: formatDateTime(startsAt, timeZone, language, 'shortDateTime'),
      }),
    );
    openBooking();
  });
  useEffect(() => {
    if (isMoved) completeMove();
  }, [isMoved]);

  if (!isMovable && !isMoved) {
    return (
      <Screen title={t('reschedule.title')}>
        <EmptyState
          icon={CalendarX}
          title={t('reschedule.unavailableTitle')}
          message={t(isBooker ? 'errors.codes.reschedule_not_allowed' : 'reschedule.organiserOnly')}
          action={{ label: t('reschedule.viewBooking'), onPress: openBooking }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('reschedule.title')} onRefresh={availability.refetch}>
      <GameSummary game={booking} />
      <Section title={t('reschedule.pickTime')}>
        <SlotPicker
          availability={availability}
          timeZone={timeZone}
          ownSlotIds={[slotId]}
          fallbackAction={{ label: t('reschedule.keep'), onPress: openBooking }}
          onSelectDate={onSelectDate}
          onSelectSlot={selectSlot}
        />
      </Section>
      {targetSlot && !isMoved && (
        <RescheduleDialog
          booking={booking}
          targetSlot={targetSlot}
          currentTime={currentTime}
          onClose={() => setTargetSlot(null)}
        />
      )}
    </Screen>
  );
}
