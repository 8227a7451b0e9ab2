import { formatMoney } from '@escape-room/i18n';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PayButton } from '../../components/booking/PayButton';
import { useLanguage } from '../../i18n/useLanguage';
import { Button } from '../../ui/Button';
import { ErrorBanner } from '../../ui/ErrorBanner';
import type { SharePayment } from './useSharePayment';

export function PayShareButton({ sharePayment }: { sharePayment: SharePayment }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { amountCents, paymentSplit, applyBalance, error } = sharePayment;
  return (
    <>
      <ErrorBanner error={error} />
      {error?.code === 'amount_below_minimum' && applyBalance && (
        <Button
          variant="secondary"
          label={t('booking.payWithoutBalance')}
          onPress={() => sharePayment.setApplyBalance(false)}
        />
      )}
      <PayButton
        label={
          applyBalance && paymentSplit.chargeCents === 0
            ? t('groups.payShareWithBalance', { amount: formatMoney(amountCents, language) })
            : t('groups.payShare', { amount: formatMoney(paymentSplit.chargeCents, language) })
        }
        isLoading={sharePayment.isSubmitting}
        onPress={sharePayment.submitPayment}
      />
    </>
  );
}
