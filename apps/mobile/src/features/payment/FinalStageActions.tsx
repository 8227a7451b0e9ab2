import { isBookingPaid, type Booking, type Payment } from '@escape-room/contract';
import { getLocalDate } from '@escape-room/i18n';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingOpener } from '../../components/booking/useBookingOpener';
import { useMainNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';

interface FinalStageActionsProps {
  payment: Payment;
  booking: Booking | undefined;
}

/** The next steps after a payment that can no longer pay its booking or share. */
export function FinalStageActions({ payment, booking }: FinalStageActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const openBooking = useBookingOpener();
  return (
    <>
      {booking && !isBookingPaid(booking.status) ? (
        <Button
          label={t('booking.bookAgain')}
          onPress={() =>
            navigation.popTo('RoomDetail', {
              roomId: booking.room.id,
              date: getLocalDate(booking.startsAt, booking.venue.timeZone),
            })
          }
        />
      ) : (
        <Button
          label={t(payment.groupId === null ? 'booking.viewBooking' : 'booking.viewGroup')}
          onPress={() => openBooking(payment.bookingId, payment.groupId)}
        />
      )}
      {payment.isCreditedToBalance && (
        <Button
          variant="text"
          label={t('payment.viewBalance')}
          onPress={() => navigation.navigate('BalanceHistory')}
        />
      )}
    </>
  );
}
