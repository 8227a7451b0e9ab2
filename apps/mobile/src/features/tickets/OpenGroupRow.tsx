import type { Group } from '@escape-room/contract';
import { formatMoney } from '@escape-room/i18n';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountdownBadge } from '../../components/booking/CountdownBadge';
import { findUserShare } from '../../components/booking/currentStatus';
import { useLanguage } from '../../i18n/useLanguage';
import { useMainNavigation } from '../../navigation/routes';
import { useUserId } from '../../session/sessionContext';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { TicketRow } from './TicketRow';

export function OpenGroupRow({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useMainNavigation();
  const ownShare = findUserShare(group, useUserId());
  const { paidShareCount, shareCount } = group;
  const dueCents =
    (ownShare?.amountCents ?? group.shareAmountCents) - (group.claimBalanceUsedCents ?? 0);

  function openGroup(): void {
    navigation.navigate('GroupPayment', { groupId: group.id });
  }

  return (
    <TicketRow
      game={group}
      badges={
        <>
          <Badge icon={Users} label={t('booking.paidShares', { paidShareCount, shareCount })} />
          <CountdownBadge endsAt={group.deadline} />
        </>
      }
      action={
        ownShare?.status !== 'paid' && (
          <Button
            label={t('tickets.finishPaying', { amount: formatMoney(dueCents, language) })}
            onPress={openGroup}
          />
        )
      }
      onPress={openGroup}
    />
  );
}
