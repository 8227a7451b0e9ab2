import type { Group } from '@escape-room/contract';
import { formatMoney, getLocalDate } from '@escape-room/i18n';
import Share from 'lucide-react-native/icons/share-2';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGroupQuery } from '../../api/groups';
import { useServerTime } from '../../api/serverTime';
import type { ApiQueryResult } from '../../api/useApiQuery';
import { BookingTerms } from '../../components/booking/BookingTerms';
import { findUserShare, getGroupStatus } from '../../components/booking/currentStatus';
import { GamePlaceholder } from '../../components/booking/GamePlaceholder';
import { GameSummary } from '../../components/booking/GameSummary';
import { useCheckoutOpener } from '../../components/booking/useCheckoutOpener';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useLanguage } from '../../i18n/useLanguage';
import { useMainNavigation, type MainScreenProps } from '../../navigation/routes';
import { useUserId } from '../../session/sessionContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { CancelGroupButton } from './CancelGroupButton';
import { getParticipation } from './getParticipation';
import { GroupNotice, type Notice } from './GroupNotice';
import { GroupProgress } from './GroupProgress';
import { PayShareButton } from './PayShareButton';
import { RemindButton } from './RemindButton';
import { ShareList } from './ShareList';
import { ShareQuote } from './ShareQuote';
import { useInviteSharing } from './useInviteSharing';
import { useSharePayment } from './useSharePayment';

function GroupPayment({
  group,
  query,
}: {
  group: Group;
  query: ApiQueryResult<Group>;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useMainNavigation();
  const openCheckout = useCheckoutOpener();
  const userId = useUserId();
  const currentTime = useServerTime();
  const shareInvite = useInviteSharing(group);
  const sharePayment = useSharePayment({
    token: group.inviteToken,
    memberShareCents: group.shareAmountCents,
    group,
  });
  const { bookingId, slotId, room, venue, startsAt, players } = group;
  const ownShare = findUserShare(group, userId);
  const status = getGroupStatus(group, currentTime);
  const participation = getParticipation(group, userId, currentTime);
  const isOrganiser = group.organiserId === userId;
  const isPayable = participation === 'payable';

  const shareLinkButton = (
    <Button
      variant={isPayable ? 'secondary' : 'primary'}
      icon={Share}
      label={t('groups.shareLink')}
      onPress={shareInvite}
    />
  );

  function renderMainAction(): ReactElement | null {
    if (isPayable) return <PayShareButton sharePayment={sharePayment} />;
    if (status === 'open') return shareLinkButton;
    if (participation === 'paid') {
      return (
        <Button
          icon={Ticket}
          label={t('groups.viewTicket')}
          onPress={() => navigation.navigate('BookingDetail', { bookingId }, { pop: true })}
        />
      );
    }
    if (status === 'funded' || !isOrganiser || currentTime >= new Date(startsAt)) return null;
    const date = getLocalDate(startsAt, venue.timeZone);
    return (
      <Button
        label={t('groups.bookWithPayAll')}
        onPress={() => openCheckout({ roomId: room.id, slotId, date, players })}
      />
    );
  }

  function findNotice(): Notice | null {
    if (status === 'failed') return group.bookingStatus === 'cancelled' ? 'cancelled' : 'expired';
    if (status === 'funded') return participation === 'paid' ? 'confirmed' : 'funded';
    return isPayable || participation === 'paid' ? null : participation;
  }

  const notice = findNotice();
  return (
    <Screen
      // A new status is stated at the top, so it resets the scroll position.
      key={status}
      title={t('groups.title')}
      banner={<OfflineBanner query={query} />}
      footer={renderMainAction()}
      onRefresh={query.refetch}
    >
      <GameSummary game={group} />
      {notice && <GroupNotice notice={notice} />}
      {status === 'failed' && ownShare?.status === 'refunded' && (
        <Banner
          tone="success"
          icon={Wallet}
          message={t('booking.refunded', { amount: formatMoney(ownShare.amountCents, language) })}
        />
      )}
      {status !== 'failed' && <GroupProgress invite={group} />}
      {isPayable && shareLinkButton}
      <ShareList group={group} currentTime={currentTime} />
      {isPayable && (
        <>
          <Divider />
          <ShareQuote sharePayment={sharePayment} />
        </>
      )}
      {status === 'open' && isOrganiser && (
        <View style={styles.organiserActions}>
          <RemindButton group={group} currentTime={currentTime} />
          <CancelGroupButton bookingId={bookingId} />
        </View>
      )}
      {status === 'open' && (
        <BookingTerms
          isBooker={isOrganiser}
          cancellationDeadline={group.cancellationDeadline}
          groupDeadline={group.deadline}
          timeZone={venue.timeZone}
        />
      )}
    </Screen>
  );
}

export function GroupPaymentScreen({ route }: MainScreenProps<'GroupPayment'>): ReactElement {
  const { t } = useTranslation();
  const query = useGroupQuery(route.params.groupId);
  if (query.data) return <GroupPayment key={query.data.id} group={query.data} query={query} />;
  return (
    <Screen title={t('groups.title')}>
      <GamePlaceholder query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({ organiserActions: { gap: spacing.sm } });
