import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingQuery } from '../../api/bookings';
import { getServerTime } from '../../api/serverTime';
import { findReviewRestriction } from '../../components/booking/findReviewRestriction';
import { GamePlaceholder } from '../../components/booking/GamePlaceholder';
import { GameSummary } from '../../components/booking/GameSummary';
import { ReviewContent } from '../../components/ReviewContent';
import type { MainScreenProps } from '../../navigation/routes';
import { useUserId } from '../../session/sessionContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ReviewForm } from './ReviewForm';

export function WriteReviewScreen({
  navigation,
  route,
}: MainScreenProps<'WriteReview'>): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  const bookingQuery = useBookingQuery(route.params.bookingId);
  const { data: booking, isFetching } = bookingQuery;
  const restriction = booking && findReviewRestriction(booking, userId, getServerTime());
  const title = t('reviews.form.writeTitle');

  // The cached booking can predate its completion, which is when the review prompt arrives.
  if (!booking || (restriction === 'notCompleted' && isFetching)) {
    return (
      <Screen title={title}>
        <GamePlaceholder query={bookingQuery} />
      </Screen>
    );
  }
  if (!restriction) return <ReviewForm key={booking.id} booking={booking} />;

  const { review, room, venue } = booking;
  return (
    <Screen title={review ? t('reviews.ownReview') : title}>
      <GameSummary game={booking} />
      <Banner message={t(`reviews.refusals.${restriction}`)} />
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
