import type { Booking } from '@escape-room/contract';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/booking/AmountRow';
import { useMainNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function PaymentSection({
  booking: { totalCents, balanceUsedCents, groupId },
}: {
  booking: Booking;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  return (
    <Section title={t('tickets.paymentSection')}>
      <AmountRow label={t('booking.total')} amountCents={totalCents} isEmphasized />
      {groupId === null && balanceUsedCents > 0 && (
        <AmountRow label={t('booking.fromBalance')} amountCents={balanceUsedCents} />
      )}
      {groupId !== null && (
        <ListRow
          icon={Users}
          label={t('tickets.viewShares')}
          onPress={() => navigation.navigate('GroupPayment', { groupId }, { pop: true })}
        />
      )}
    </Section>
  );
}
