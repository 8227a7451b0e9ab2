import { formatMoney } from '@escape-room/i18n';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { SwitchRow } from '../../ui/SwitchRow';

interface BalanceSwitchProps {
  balanceCents: number;
  isOn: boolean;
  isDisabled: boolean;
  onChange: (isOn: boolean) => void;
}

export function BalanceSwitch({
  balanceCents,
  isOn,
  isDisabled,
  onChange,
}: BalanceSwitchProps): ReactElement {
  const { t } = useTranslation();
  const amount = formatMoney(balanceCents, useLanguage());
  return (
    <SwitchRow
      label={t('booking.useBalance')}
      description={t('booking.availableBalance', { amount })}
      isOn={isOn}
      isDisabled={isDisabled || balanceCents === 0}
      onChange={onChange}
    />
  );
}
