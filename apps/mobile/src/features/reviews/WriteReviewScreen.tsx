import type { Booking } from '@escape-room/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingQuery } from '../../api/bookings';
import { getServerTime } from '../../api/serverTime';
import { GamePlaceholder } from '../../components/booking/GamePlaceholder';
import { GameSummary } from '../../components/booking/GameSummary';
import { ReviewContent } from '../../components/ReviewContent';
import type { MainScreenProps } from '../../navigation/routes';
import { useUserId } from '../../session/sessionContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ReviewForm } from './ReviewForm';

type RefusalReason = 'notBooker' | 'notCompleted' | 'editPeriodEnded';

function findRefusalReason(booking: Booking, userId: string): RefusalReason | null {
  if (booking.userId !== userId) return 'notBooker';
  if (booking.status !== 'completed') return 'notCompleted';
  const isEditable = !booking.review || getServerTime() <= new Date(booking.review.editableUntil);
  return isEditable ? null : 'editPeriodEnded';
}

export function WriteReviewScreen({
  navigation,
  route,
}: MainScreenProps<'WriteReview'>): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  const bookingQuery = useBookingQuery(route.params.bookingId);
  const { data: booking, isFetching } = bookingQuery;
  const refusalReason = booking && findRefusalReason(booking, userId);
  const title = t('reviews.form.writeTitle');

  // The cached booking can predate its completion, which is when the review prompt arrives.
  if (!booking || (refusalReason === 'notCompleted' && isFetching)) {
    return (
      <Screen title={title}>
        <GamePlaceholder query={bookingQuery} />
      </Screen>
    );
  }
  if (!refusalReason) return <ReviewForm key={booking.id} booking={booking} />;

  const { review, room, venue } = booking;
  return (
    <Screen title={review ? t('reviews.ownReview') : title}>
      <GameSummary game={booking} />
      <Banner message={t(`reviews.refusals.${refusalReason}`)} />
      {review && (
        <ReviewContent review={review} title={t('reviews.ownReview')} timeZone={venue.timeZone} />
      )}
      <Button
        variant="secondary"
        label={t('reviews.viewRoom')}
        onPress={() => navigation.replace('RoomDetail', { roomId: room.id })}
      />
    </Screen>
  );
}
