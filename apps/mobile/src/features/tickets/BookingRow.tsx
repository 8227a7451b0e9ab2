import type { Booking, Group } from '@escape-room/contract';
import type { ReactElement } from 'react';
import { useServerTime } from '../../api/serverTime';
import { CountdownBadge } from '../../components/booking/CountdownBadge';
import { getBookingStatus } from '../../components/booking/currentStatus';
import { useMainNavigation } from '../../navigation/routes';
import { BookingStatusBadge } from './BookingStatusBadge';
import { FinishPayingButton } from './FinishPayingButton';
import { OpenGroupRow } from './OpenGroupRow';
import { TicketRow } from './TicketRow';

interface BookingRowProps {
  booking: Booking;
  openGroup: Group | undefined;
}

function UnpaidBookingRow({
  booking,
  openGroup,
  onPress,
}: BookingRowProps & { onPress: () => void }): ReactElement {
  const { groupId, holdUntil } = booking;
  const status = getBookingStatus(booking, useServerTime());
  const isHeld = status === 'pending_payment' && holdUntil !== null;
  if (isHeld && openGroup) return <OpenGroupRow group={openGroup} />;
  return (
    <TicketRow
      game={booking}
      badges={
        isHeld ? <CountdownBadge endsAt={holdUntil} /> : <BookingStatusBadge status={status} />
      }
      action={isHeld && groupId === null && <FinishPayingButton booking={booking} />}
      onPress={onPress}
    />
  );
}

export function BookingRow({ booking, openGroup }: BookingRowProps): ReactElement {
  const navigation = useMainNavigation();

  function openDetail(): void {
    navigation.navigate('BookingDetail', { bookingId: booking.id });
  }

  return booking.status === 'pending_payment' ? (
    <UnpaidBookingRow
      key={booking.id}
      booking={booking}
      openGroup={openGroup}
      onPress={openDetail}
    />
  ) : (
    <TicketRow
      game={booking}
      badges={<BookingStatusBadge status={booking.status} />}
      onPress={openDetail}
    />
  );
}
