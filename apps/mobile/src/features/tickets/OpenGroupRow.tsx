import type { Group } from '@escape-room/contract';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountdownBadge } from '../../components/booking/CountdownBadge';
import { findUserShare } from '../../components/booking/currentStatus';
import { useMainNavigation } from '../../navigation/routes';
import { useUserId } from '../../session/sessionContext';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { TicketRow } from './TicketRow';

export function OpenGroupRow({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const ownShare = findUserShare(group, useUserId());
  const { paidShareCount, shareCount } = group;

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
          <Button label={t('tickets.finishPayingShare')} onPress={openGroup} />
        )
      }
      onPress={openGroup}
    />
  );
}
