import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow } from '../../components/booking/AmountRow';
import { BalanceDeduction } from '../../components/booking/BalanceDeduction';
import { BalanceSwitch } from '../../components/booking/BalanceSwitch';
import type { SharePayment } from './useSharePayment';

export function ShareQuote({ sharePayment }: { sharePayment: SharePayment }): ReactElement {
  const { t } = useTranslation();
  const { amountCents, paymentSplit, selectableBalanceCents, applyBalance } = sharePayment;
  return (
    <View>
      {selectableBalanceCents > 0 && (
        <BalanceSwitch
          balanceCents={selectableBalanceCents}
          isOn={applyBalance}
          isDisabled={sharePayment.isSubmitting}
          onChange={sharePayment.setApplyBalance}
        />
      )}
      <AmountRow
        label={t('booking.yourShare')}
        amountCents={amountCents}
        isEmphasized={!applyBalance}
      />
      <BalanceDeduction {...paymentSplit} />
    </View>
  );
}
