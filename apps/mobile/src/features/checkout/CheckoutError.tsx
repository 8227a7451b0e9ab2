import { formatMoney } from '@escape-room/i18n';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../api/ApiError';
import { useLanguage } from '../../i18n/useLanguage';
import { useMainNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button, type ButtonAction } from '../../ui/Button';
import type { CheckoutSelection, Quote } from './calculateQuote';

interface CheckoutErrorProps {
  error: ApiError;
  quote: Quote;
  onSelectionChange: (changes: Partial<CheckoutSelection>) => void;
}

/** Explains a refused booking. An action changes the selection only: the player confirms again. */
export function CheckoutError({
  error: { code },
  quote,
  onSelectionChange,
}: CheckoutErrorProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useMainNavigation();

  function findAction(): ButtonAction | null {
    if (code === 'too_many_pending_bookings' || code === 'too_many_unpaid_groups') {
      return {
        label: t('booking.goToTickets'),
        onPress: () =>
          navigation.popTo('Tabs', { screen: 'Tickets', params: { period: 'upcoming' } }),
      };
    }
    if (code === 'amount_below_minimum' && quote.applyBalance) {
      return {
        label: t('booking.payWithoutBalance'),
        onPress: () => onSelectionChange({ applyBalance: false }),
      };
    }
    if (
      quote.group &&
      ['split_unavailable', 'amount_below_minimum', 'rate_limited'].includes(code)
    ) {
      return {
        label: t('checkout.payAllInstead'),
        onPress: () => onSelectionChange({ isSplit: false }),
      };
    }
    return null;
  }

  const action = findAction();
  return (
    <>
      <Banner
        tone="danger"
        message={
          code === 'price_changed'
            ? t('checkout.priceChanged', { amount: formatMoney(quote.totalCents, language) })
            : t(`errors.codes.${code}`)
        }
      />
      {action && <Button variant="secondary" {...action} />}
    </>
  );
}
