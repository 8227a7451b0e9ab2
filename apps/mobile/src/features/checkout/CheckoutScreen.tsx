import type { Booking } from '@escape-room/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingListQuery, useCreateBooking } from '../../api/bookings';
import { listPageItems } from '../../api/pageItems';
import { useCheckoutPreparation } from '../../api/payments';
import { useRoomQuery, useSlotsQuery } from '../../api/rooms';
import { getServerTime } from '../../api/serverTime';
import { getBookingStatus } from '../../components/booking/currentStatus';
import { GamePlaceholder } from '../../components/booking/GamePlaceholder';
import { useBookingOpener } from '../../components/booking/useBookingOpener';
import type { MainScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { useToast } from '../../ui/Toast';
import { useErrorToast } from '../../ui/useErrorToast';
import type { Quote } from './calculateQuote';
import { CheckoutForm } from './CheckoutForm';
import { CheckoutSheet, CheckoutSheetContent } from './CheckoutSheet';

export function CheckoutScreen({ route, navigation }: MainScreenProps<'Checkout'>): ReactElement {
  const { roomId, slotId, date, players } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const openBooking = useBookingOpener();
  const prepareCheckout = useCheckoutPreparation();
  const roomQuery = useRoomQuery(roomId);
  const slotsQuery = useSlotsQuery(roomId, date);
  const upcomingQuery = useBookingListQuery('upcoming');
  const creation = useCreateBooking();

  const isSubmitting = creation.isPending || creation.isSuccess;
  const ownBooking = listPageItems(upcomingQuery.data).find(
    (booking) =>
      booking.slotId === slotId && getBookingStatus(booking, getServerTime()) !== 'expired',
  );

  function resumeBooking({ id, groupId, status }: Booking): void {
    showToast(t(status === 'pending_payment' ? 'checkout.alreadyHeld' : 'checkout.alreadyBooked'));
    if (groupId === null) navigation.replace('BookingDetail', { bookingId: id });
    else navigation.replace('GroupPayment', { groupId });
  }

  const handleOwnBooking = useEffectEvent(resumeBooking);
  // A list that is being refetched can still contain a booking that was just cancelled.
  const resumedBooking = isSubmitting || upcomingQuery.isFetching ? undefined : ownBooking;
  useEffect(() => {
    if (resumedBooking) handleOwnBooking(resumedBooking);
  }, [resumedBooking]);

  function handleConfirm(quote: Quote): void {
    const body = {
      slotId,
      players: quote.playerCount,
      applyBalance: quote.applyBalance,
      expectedTotalCents: quote.totalCents,
      shareCount: quote.group?.shareCount,
    };
    // Unlike the callbacks of mutate, the promise also settles after the sheet has been closed.
    creation.mutateAsync({ body }).then(
      ({ booking, payment, group }) => {
        if (!navigation.isFocused()) {
          openBooking(booking.id, booking.groupId);
        } else if (booking.players !== body.players || group?.shareCount !== body.shareCount) {
          // The server returns an existing hold, such as one made on another device, unchanged.
          resumeBooking(booking);
        } else if (payment) {
          prepareCheckout(payment, quote.paymentSplit.chargeCents);
          navigation.replace('PaymentStatus', { paymentId: payment.id });
        } else {
          openBooking(booking.id, booking.groupId);
        }
      },
      (error: unknown) => {
        if (!navigation.isFocused()) showErrorToast(error);
      },
    );
  }

  function renderContent(): ReactElement {
    const room = roomQuery.data;
    const slot = slotsQuery.data?.items.find(({ id }) => id === slotId);
    // After a lost reply, the slot may be taken by the player's own booking.
    const isUpToDate =
      slotsQuery.isSuccess &&
      slotsQuery.isFetchedAfterMount &&
      (creation.isError ? !upcomingQuery.isFetching : upcomingQuery.isFetchedAfterMount);
    const isUnavailable =
      creation.error?.code === 'slot_unavailable' || (isUpToDate && slot?.status !== 'open');

    if (isUnavailable && !isSubmitting && !ownBooking) {
      return (
        <CheckoutSheetContent>
          <EmptyState
            icon={CalendarX}
            title={t('checkout.unavailable.title')}
            message={t(
              slot && slot.status !== 'closed'
                ? 'errors.codes.slot_unavailable'
                : 'checkout.unavailable.closed',
            )}
            action={{
              label: t('booking.pickAnotherTime'),
              onPress: () => navigation.popTo('RoomDetail', { roomId, date }),
            }}
          />
        </CheckoutSheetContent>
      );
    }
    if (!room || !slot) {
      const error = roomQuery.error ?? slotsQuery.error;
      return (
        <CheckoutSheetContent>
          <GamePlaceholder
            query={{
              error,
              refetch: () => Promise.all([roomQuery.refetch(), slotsQuery.refetch()]),
            }}
          />
        </CheckoutSheetContent>
      );
    }
    const isLoadingNewPrice = creation.error?.code === 'price_changed' && roomQuery.isFetching;
    return (
      <CheckoutForm
        room={room}
        startsAt={slot.startsAt}
        initialPlayerCount={Number.isInteger(players) ? players : undefined}
        isSubmitting={isSubmitting || isLoadingNewPrice}
        error={isLoadingNewPrice ? null : creation.error}
        onChange={creation.reset}
        onConfirm={handleConfirm}
      />
    );
  }

  return <CheckoutSheet onClose={() => navigation.goBack()}>{renderContent()}</CheckoutSheet>;
}
