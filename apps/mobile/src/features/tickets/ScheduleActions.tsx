import { bookingEndpoints, canRescheduleBooking, type Booking } from '@escape-room/contract';
import { formatDateTime, getLocalDate } from '@escape-room/i18n';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../api/serverTime';
import { useApiMutation } from '../../api/useApiMutation';
import { useDeviceServices } from '../../device/useDeviceServices';
import { useLanguage } from '../../i18n/useLanguage';
import { useMainNavigation } from '../../navigation/routes';
import { useUserId } from '../../session/sessionContext';
import { ListRow } from '../../ui/ListRow';
import { useErrorToast } from '../../ui/useErrorToast';

/** Renders nothing unless the booking is confirmed and its game has not ended. */
export function ScheduleActions({ booking }: { booking: Booking }): ReactElement | null {
  const { id, status, startsAt, endsAt, cancellationDeadline, room, venue } = booking;
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useMainNavigation();
  const currentTime = useServerTime();
  const { linkOpener } = useDeviceServices();
  const showErrorToast = useErrorToast();
  const isBooker = booking.userId === useUserId();
  // The browser passes the file to the calendar; the iOS share sheet does not list Calendar.
  const calendarRequest = useApiMutation(bookingEndpoints.getCalendarUrl, {
    onSuccess: ({ url }) => linkOpener.openFileUrl(url),
    onError: showErrorToast,
  });

  function openCalendarFile(): void {
    if (!calendarRequest.isPending) calendarRequest.mutate({ params: { id } });
  }

  if (status !== 'confirmed' || currentTime >= new Date(endsAt)) return null;
  return (
    <>
      <ListRow
        role="link"
        icon={CalendarPlus}
        label={t('tickets.addToCalendar')}
        onPress={openCalendarFile}
      />
      {isBooker && canRescheduleBooking(status, new Date(cancellationDeadline), currentTime) && (
        <ListRow
          icon={CalendarClock}
          label={t('reschedule.title')}
          description={t('reschedule.deadline', {
            deadline: formatDateTime(
              cancellationDeadline,
              venue.timeZone,
              language,
              'shortDateTime',
            ),
          })}
          onPress={() =>
            navigation.navigate('Reschedule', {
              bookingId: id,
              roomId: room.id,
              date: getLocalDate(startsAt, venue.timeZone),
            })
          }
        />
      )}
    </>
  );
}
