import { paymentEndpoints, type Booking, type Payment } from '@escape-room/contract';
import { formatMoney } from '@escape-room/i18n';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/apiContext';
import { useRetryPayment } from '../../api/bookings';
import { useCheckoutPreparation } from '../../api/payments';
import { PayButton } from '../../components/booking/PayButton';
import { useLanguage } from '../../i18n/useLanguage';
import { useMainNavigation } from '../../navigation/routes';
import { useErrorToast } from '../../ui/useErrorToast';

/** For an unpaid booking that has no group. */
export function FinishPayingButton({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useMainNavigation();
  const apiClient = useApiClient();
  const showErrorToast = useErrorToast();
  const prepareCheckout = useCheckoutPreparation();
  const retry = useRetryPayment();
  const chargeCents = booking.totalCents - booking.balanceUsedCents;

  /** Prefers the latest attempt, which may have been paid, so that nobody pays twice. */
  async function resolvePayment(): Promise<Payment> {
    if (booking.latestPaymentId !== null) {
      const params = { id: booking.latestPaymentId };
      const payment = await apiClient.sendRequest(paymentEndpoints.getPayment, {
        params,
        query: {},
      });
      const isUsable = payment.status === 'pending' || payment.status === 'approved';
      if (isUsable && payment.checkoutUrl !== null && !payment.isCreditedToBalance) return payment;
    }
    return (await retry.mutateAsync({ params: { id: booking.id } })).payment;
  }

  async function handlePress(): Promise<void> {
    try {
      const payment = await resolvePayment();
      if (!navigation.isFocused()) return;
      prepareCheckout(payment, chargeCents);
      navigation.navigate('PaymentStatus', { paymentId: payment.id });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <PayButton
      label={t('tickets.finishPaying', { amount: formatMoney(chargeCents, language) })}
      onPress={handlePress}
    />
  );
}
