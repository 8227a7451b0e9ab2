import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingQuery } from '../../api/bookings';
import { GamePlaceholder } from '../../components/booking/GamePlaceholder';
import { useSlotAvailability } from '../../components/slots/useSlotAvailability';
import type { MainScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { RescheduleForm } from './RescheduleForm';

export function RescheduleScreen({
  route,
  navigation,
}: MainScreenProps<'Reschedule'>): ReactElement {
  const { bookingId, roomId, date } = route.params;
  const { t } = useTranslation();
  const query = useBookingQuery(bookingId);
  const booking = query.data;
  const availability = useSlotAvailability(roomId, booking?.venue.timeZone, date);
  if (booking) {
    return (
      <RescheduleForm
        key={booking.id}
        booking={booking}
        availability={availability}
        onSelectDate={(selectedDate) => navigation.setParams({ date: selectedDate })}
      />
    );
  }
  return (
    <Screen title={t('reschedule.title')}>
      <GamePlaceholder query={query} />
    </Screen>
  );
}
