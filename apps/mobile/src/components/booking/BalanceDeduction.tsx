import type { PaymentSplit } from '@escape-room/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from './AmountRow';

export function BalanceDeduction({
  balanceUsedCents,
  chargeCents,
}: PaymentSplit): ReactElement | null {
  const { t } = useTranslation();
  if (balanceUsedCents === 0) return null;
  return (
    <>
      <AmountRow label={t('booking.fromBalance')} amountCents={-balanceUsedCents} />
      <AmountRow label={t('booking.toPayNow')} amountCents={chargeCents} isEmphasized />
    </>
  );
}
