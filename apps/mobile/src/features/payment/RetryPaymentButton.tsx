import type { Group, Payment } from '@escape-room/contract';
import { formatMoney } from '@escape-room/i18n';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetryPayment } from '../../api/bookings';
import { usePayShare } from '../../api/groups';
import { useCheckoutPreparation } from '../../api/payments';
import { PayButton } from '../../components/booking/PayButton';
import { useLanguage } from '../../i18n/useLanguage';
import { useMainNavigation } from '../../navigation/routes';
import { ErrorBanner } from '../../ui/ErrorBanner';

interface RetryPaymentButtonProps {
  payment: Payment;
  group: Group | undefined;
}

export function RetryPaymentButton({ payment, group }: RetryPaymentButtonProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useMainNavigation();
  const prepareCheckout = useCheckoutPreparation();
  const bookingRetry = useRetryPayment();
  const shareRetry = usePayShare();
  const isLoadingGroup = payment.groupId !== null && !group;

  function openNextPayment({ payment: nextPayment }: { payment: Payment | null }): void {
    if (!nextPayment) return;
    prepareCheckout(nextPayment, payment.amountCents);
    navigation.setParams({ paymentId: nextPayment.id });
  }

  function handlePress(): void {
    const options = { onSuccess: openNextPayment };
    if (group) {
      const body = { applyBalance: (group.claimBalanceUsedCents ?? 0) > 0 };
      shareRetry.mutate({ params: { token: group.inviteToken }, body }, options);
    } else {
      bookingRetry.mutate({ params: { id: payment.bookingId } }, options);
    }
  }

  return (
    <>
      <ErrorBanner error={bookingRetry.error ?? shareRetry.error} />
      <PayButton
        label={t('payment.retry', { amount: formatMoney(payment.amountCents, language) })}
        isLoading={isLoadingGroup || bookingRetry.isPending || shareRetry.isPending}
        onPress={handlePress}
      />
    </>
  );
}
