import type { Booking } from '@escape-room/contract';
import type { ReactElement } from 'react';
import { useServerTime } from '../../api/serverTime';
import { useGroupQuery } from '../../api/groups';
import { CountdownBadge } from '../../components/booking/CountdownBadge';
import { getBookingStatus } from '../../components/booking/currentStatus';
import { useMainNavigation } from '../../navigation/routes';
import { BookingStatusBadge } from './BookingStatusBadge';
import { FinishPayingButton } from './FinishPayingButton';
import { OpenGroupRow } from './OpenGroupRow';
import { TicketRow } from './TicketRow';

function UnpaidBookingRow({
  booking,
  onPress,
}: {
  booking: Booking;
  onPress: () => void;
}): ReactElement {
  const { groupId, holdUntil } = booking;
  const { data: group } = useGroupQuery(groupId);
  const status = getBookingStatus(booking, useServerTime());
  const isHeld = status === 'pending_payment' && holdUntil !== null;
  if (isHeld && group) return <OpenGroupRow group={group} />;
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

export function BookingRow({ booking }: { booking: Booking }): ReactElement {
  const navigation = useMainNavigation();

  function openDetail(): void {
    navigation.navigate('BookingDetail', { bookingId: booking.id });
  }

  return booking.status === 'pending_payment' ? (
    <UnpaidBookingRow key={booking.id} booking={booking} onPress={openDetail} />
  ) : (
    <TicketRow
      game={booking}
      badges={<BookingStatusBadge status={booking.status} />}
      onPress={openDetail}
    />
  );
}
