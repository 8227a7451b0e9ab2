import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isNotFoundError } from '../../api/ApiError';
import { useGroupQuery, useInviteQuery, useMembershipQuery } from '../../api/groups';
import { useServerTime } from '../../api/serverTime';
import { EMBEDDED_QUERY_OPTIONS } from '../../api/useApiQuery';
import { BookingTerms } from '../../components/booking/BookingTerms';
import { GamePlaceholder } from '../../components/booking/GamePlaceholder';
import { useBookingOpener } from '../../components/booking/useBookingOpener';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useMainNavigation, type MainScreenProps } from '../../navigation/routes';
import { useUserId } from '../../session/sessionContext';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { getParticipation } from './getParticipation';
import { GroupNotice } from './GroupNotice';
import { GroupProgress } from './GroupProgress';
import { InviteSummary } from './InviteSummary';
import { PayShareButton } from './PayShareButton';
import { ShareQuote } from './ShareQuote';
import { useSharePayment } from './useSharePayment';

function JoinGroup({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const openBooking = useBookingOpener();
  const userId = useUserId();
  const currentTime = useServerTime();
  const membershipQuery = useMembershipQuery(token);
  const groupQuery = useGroupQuery(membershipQuery.data ?? null, EMBEDDED_QUERY_OPTIONS);
  const group = groupQuery.data;
  const inviteQuery = useInviteQuery(token, !group);
  const invite = group ?? inviteQuery.data;
  const sharePayment = useSharePayment({
    token,
    memberShareCents: invite?.shareAmountCents ?? 0,
    group,
    onPaid: ({ bookingId, id }) => openBooking(bookingId, id),
  });
  const exploreAction = {
    label: t('booking.findRoom'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
  };

  if (isNotFoundError(inviteQuery.error)) {
    return (
      <Screen title={t('groups.joinTitle')}>
        <EmptyState
          icon={Unlink}
          title={t('groups.unknownLink.title')}
          message={t('groups.unknownLink.message')}
          action={exploreAction}
        />
      </Screen>
    );
  }
  // Until the membership is known, a member who has paid would be asked to pay.
  if (!invite || membershipQuery.data === undefined) {
    const error = inviteQuery.isPending ? null : (inviteQuery.error ?? membershipQuery.error);
    return (
      <Screen title={t('groups.joinTitle')}>
        <GamePlaceholder
          query={{
            error,
            refetch: () => Promise.all([inviteQuery.refetch(), membershipQuery.refetch()]),
          }}
        />
      </Screen>
    );
  }

  const participation = getParticipation(invite, userId, currentTime);

  function renderMainAction(): ReactElement {
    if (participation === 'payable') return <PayShareButton sharePayment={sharePayment} />;
    if (!group) return <Button variant="secondary" {...exploreAction} />;
    return (
      <Button
        label={t('booking.viewGroup')}
        onPress={() => openBooking(group.bookingId, group.id)}
      />
    );
  }

  return (
    <Screen
      title={t('groups.joinTitle')}
      banner={<OfflineBanner query={group ? groupQuery : inviteQuery} />}
      footer={renderMainAction()}
    >
      {participation !== 'payable' && <GroupNotice notice={participation} />}
      <InviteSummary invite={invite} />
      {participation !== 'closed' && <GroupProgress invite={invite} />}
      {participation === 'payable' && (
        <>
          <Divider />
          <ShareQuote sharePayment={sharePayment} />
          <BookingTerms
            isBooker={group?.organiserId === userId}
            cancellationDeadline={invite.cancellationDeadline}
            groupDeadline={invite.deadline}
            timeZone={invite.venue.timeZone}
          />
        </>
      )}
    </Screen>
  );
}

export function JoinGroupScreen({ route }: MainScreenProps<'JoinGroup'>): ReactElement {
  // A second invite link changes the param of the mounted screen.
  return <JoinGroup key={route.params.token} token={route.params.token} />;
}
