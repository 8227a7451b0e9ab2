import { isBookingPaid } from '@escape-room/contract';
import { formatMoney } from '@escape-room/i18n';
import Star from 'lucide-react-native/icons/star';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingQuery } from '../../api/bookings';
import { useServerTime } from '../../api/serverTime';
import { getBookingStatus } from '../../components/booking/currentStatus';
import { findReviewRestriction } from '../../components/booking/findReviewRestriction';
import { GamePlaceholder } from '../../components/booking/GamePlaceholder';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useLanguage } from '../../i18n/useLanguage';
import type { MainScreenProps } from '../../navigation/routes';
import { useUserId } from '../../session/sessionContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { CancellationSection } from './CancellationSection';
import { FinishPayingButton } from './FinishPayingButton';
import { GameRecap } from './GameRecap';
import { GameSection } from './GameSection';
import { PaymentSection } from './PaymentSection';
import { PdfActions } from './PdfActions';
import { Ticket } from './Ticket';

export function BookingDetailScreen({
  route,
  navigation,
}: MainScreenProps<'BookingDetail'>): ReactElement {
  const { bookingId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const userId = useUserId();
  const currentTime = useServerTime();
  const query = useBookingQuery(bookingId);
  const booking = query.data;

  if (!booking) {
    return (
      <Screen title={t('tickets.detailTitle')}>
        <GamePlaceholder query={query} />
      </Screen>
    );
  }

  const { groupId, room } = booking;
  const status = getBookingStatus(booking, currentTime);
  const isReleased = status === 'cancelled' || status === 'expired';
  const ownPayer = booking.payers.find((payer) => payer.userId === userId);

  const renderMainAction = (): ReactElement | null => {
    if (isReleased) {
      return (
        <Button
          label={t('booking.bookAgain')}
          onPress={() => navigation.navigate('RoomDetail', { roomId: room.id }, { pop: true })}
        />
      );
    }
    if (status === 'pending_payment') {
      if (groupId === null) return <FinishPayingButton booking={booking} />;
      return (
        <Button
          label={t('booking.viewGroup')}
          onPress={() => navigation.navigate('GroupPayment', { groupId }, { pop: true })}
        />
      );
    }
    if (findReviewRestriction(booking, userId, currentTime)) return null;
    return (
      <Button
        icon={Star}
        label={t(booking.review ? 'tickets.editReview' : 'tickets.writeReview')}
        onPress={() => navigation.navigate('WriteReview', { bookingId })}
      />
    );
  };

  return (
    <Screen
      // A new status is stated at the top, so it resets the scroll position.
      key={status}
      title={t('tickets.detailTitle')}
      banner={<OfflineBanner query={query} />}
      footer={renderMainAction()}
      onRefresh={query.refetch}
    >
      {isReleased && ownPayer && (
        <Banner
          tone="success"
          icon={Wallet}
          message={t('booking.refunded', { amount: formatMoney(ownPayer.amountCents, language) })}
        />
      )}
      <GameRecap booking={booking} />
      <Ticket booking={booking} currentTime={currentTime} />
      {isBookingPaid(status) && <PdfActions booking={booking} />}
      <GameSection booking={booking} />
      <PaymentSection booking={booking} />
      {(status === 'pending_payment' || status === 'confirmed') && (
        <CancellationSection booking={booking} currentTime={currentTime} />
      )}
    </Screen>
  );
}
