import { formatMoney } from '@escape-room/i18n';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingInvalidation } from '../../api/bookingInvalidation';
import { useBookingQuery } from '../../api/bookings';
import { useGroupQuery } from '../../api/groups';
import { useCheckoutState, usePaymentQuery } from '../../api/payments';
import { useServerTime } from '../../api/serverTime';
import { EMBEDDED_QUERY_OPTIONS } from '../../api/useApiQuery';
import { CountdownBadge } from '../../components/booking/CountdownBadge';
import { findUserShare } from '../../components/booking/currentStatus';
import { GamePlaceholder } from '../../components/booking/GamePlaceholder';
import { GameSkeleton } from '../../components/booking/GameSkeleton';
import { GameSummary } from '../../components/booking/GameSummary';
import { PayButton } from '../../components/booking/PayButton';
import { useBookingOpener } from '../../components/booking/useBookingOpener';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useDeviceServices } from '../../device/useDeviceServices';
import { useLanguage } from '../../i18n/useLanguage';
import type { MainScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { FinalStageActions } from './FinalStageActions';
import { getPaymentStage, isPayableStage } from './getPaymentStage';
import { PaymentStageMessage } from './PaymentStageMessage';
import { RetryPaymentButton } from './RetryPaymentButton';
import { useHasScreenAppeared } from './useHasScreenAppeared';
import { usePollingPeriod } from './usePollingPeriod';

interface PaymentStatusProps {
  paymentId: string;
  hasScreenAppeared: boolean;
}

function PaymentStatus({ paymentId, hasScreenAppeared }: PaymentStatusProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { CheckoutView } = useDeviceServices().checkoutLauncher;
  const openBooking = useBookingOpener();
  const isFocused = useIsFocused();
  const currentTime = useServerTime();
  const [checkoutState, setCheckoutState] = useCheckoutState(paymentId);
  const [launchCount, setLaunchCount] = useState(0);
  const { isPolling, restartPolling } = usePollingPeriod();
  const paymentQuery = usePaymentQuery(paymentId, isPolling);
  const payment = paymentQuery.data;
  // A member cannot read the booking until their share is paid.
  const bookingQuery = useBookingQuery(
    payment?.groupId === null ? payment.bookingId : null,
    EMBEDDED_QUERY_OPTIONS,
  );
  const groupQuery = useGroupQuery(payment?.groupId ?? null, EMBEDDED_QUERY_OPTIONS);
  const gameQuery = payment?.groupId ? groupQuery : bookingQuery;
  const booking = bookingQuery.data;
  const group = groupQuery.data;
  const hasPaymentResponse = paymentQuery.isSuccess && paymentQuery.isFetchedAfterMount;
  const stage =
    payment &&
    getPaymentStage({
      payment,
      booking,
      // A group restored from storage can predate this payment's claim.
      group: groupQuery.isFetchedAfterMount || hasPaymentResponse ? group : undefined,
      checkoutState,
      isPolling,
      currentTime,
    });

  // Reading a payment can settle it, so even the first response can outdate the other queries.
  useBookingInvalidation(payment?.status ?? 'pending');

  const openPaidBooking = useEffectEvent(() => {
    if (payment) openBooking(payment.bookingId, payment.groupId);
  });
  useEffect(() => {
    if (stage === 'paid' && isFocused) openPaidBooking();
  }, [stage, isFocused]);

  function checkPayment(): Promise<unknown> {
    restartPolling();
    return Promise.all([paymentQuery.refetch(), gameQuery.refetch()]);
  }

  function openCheckout(): void {
    // Remounts CheckoutView, which reports nothing if the browser's navigation was interrupted.
    setLaunchCount(launchCount + 1);
    setCheckoutState('open');
  }

  function handleCheckoutClose(): void {
    setCheckoutState('closed');
    void checkPayment();
  }

  if (!payment || !stage || (gameQuery.isLoadingError && isPayableStage(stage))) {
    return (
      <Screen title={t('payment.title')}>
        <GamePlaceholder query={payment ? gameQuery : paymentQuery} />
      </Screen>
    );
  }

  const { amountCents, checkoutUrl } = payment;
  const isPayable = isPayableStage(stage);
  const isCheckoutOpen = checkoutState === 'open' && (hasScreenAppeared || launchCount > 0);
  const needsNewAttempt = stage === 'rejected' || stage === 'unreachable';
  const holdUntil = booking?.holdUntil ?? findUserShare(group, payment.userId)?.claimedUntil;
  const footer = stage !== 'paid' && (
    <>
      {!isPayable && <FinalStageActions payment={payment} booking={booking} />}
      {needsNewAttempt && <RetryPaymentButton payment={payment} group={group} />}
      {stage === 'pending' && <Button label={t('payment.checkAgain')} onPress={checkPayment} />}
      {isPayable && !needsNewAttempt && (
        <PayButton
          variant={stage === 'amountChanged' ? 'primary' : 'secondary'}
          label={t('payment.openCheckout', { amount: formatMoney(amountCents, language) })}
          onPress={openCheckout}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('payment.title')}
      banner={<OfflineBanner query={paymentQuery} />}
      footer={footer}
    >
      {gameQuery.data ? <GameSummary game={gameQuery.data} /> : <GameSkeleton />}
      <PaymentStageMessage stage={stage} amountCents={amountCents}>
        {isPayable && holdUntil ? <CountdownBadge endsAt={holdUntil} /> : null}
      </PaymentStageMessage>
      {isPayable && isCheckoutOpen && checkoutUrl !== null && (
        <CheckoutView
          key={launchCount}
          paymentId={paymentId}
          amountCents={amountCents}
          checkoutUrl={checkoutUrl}
          onClose={handleCheckoutClose}
        />
      )}
    </Screen>
  );
}

export function PaymentStatusScreen({ route }: MainScreenProps<'PaymentStatus'>): ReactElement {
  const { paymentId } = route.params;
  const hasScreenAppeared = useHasScreenAppeared();
  // A retry changes the param, and each attempt has its own checkout state and polling period.
  return (
    <PaymentStatus key={paymentId} paymentId={paymentId} hasScreenAppeared={hasScreenAppeared} />
  );
}
