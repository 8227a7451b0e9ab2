import type { BookingPeriod, Group } from '@escape-room/contract';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingListQuery } from '../../api/bookings';
import { useOpenGroupsQuery } from '../../api/groups';
import { findUserShare } from '../../components/booking/currentStatus';
import { GameSkeleton } from '../../components/booking/GameSkeleton';
import { OfflineBanner } from '../../components/OfflineBanner';
import type { TabScreenProps } from '../../navigation/routes';
import { useUserId } from '../../session/sessionContext';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SegmentedTabs } from '../../ui/SegmentedTabs';
import { BookingRow } from './BookingRow';
import { OpenGroupRow } from './OpenGroupRow';

const PERIODS: readonly BookingPeriod[] = ['upcoming', 'past'];

/** The booking list omits the booking of a group in which userId is an unpaid member. */
function isUnpaidMember(group: Group, userId: string): boolean {
  return group.organiserId !== userId && findUserShare(group, userId)?.status !== 'paid';
}

export function TicketsScreen({ route, navigation }: TabScreenProps<'Tickets'>): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  const period = route.params?.period === 'past' ? 'past' : 'upcoming';
  const bookingsQuery = useBookingListQuery(period);
  const openGroupsQuery = useOpenGroupsQuery();
  const openGroups = period === 'upcoming' ? (openGroupsQuery.data?.items ?? []) : [];
  const unpaidGroups = openGroups.filter((group) => isUnpaidMember(group, userId));

  const emptyState = (
    <EmptyState
      icon={TicketIcon}
      title={t(`tickets.empty.${period}.title`)}
      message={t(`tickets.empty.${period}.message`)}
      action={{ label: t('booking.findRoom'), onPress: () => navigation.navigate('Explore') }}
    />
  );

  return (
    <Screen title={t('common.tabs.Tickets')} isScrollable={false}>
      <SegmentedTabs
        options={PERIODS.map((value) => ({ value, label: t(`tickets.periods.${value}`) }))}
        selectedValue={period}
        onSelect={(value) => navigation.setParams({ period: value })}
      />
      <OfflineBanner query={bookingsQuery} />
      <PagedList
        key={period}
        query={bookingsQuery}
        renderItem={(booking) => (
          <BookingRow
            booking={booking}
            openGroup={openGroups.find(({ id }) => id === booking.groupId)}
          />
        )}
        header={
          <>
            {unpaidGroups.map((group) => (
              <Fragment key={group.id}>
                <OpenGroupRow group={group} />
                <Divider />
              </Fragment>
            ))}
          </>
        }
        emptyState={unpaidGroups.length > 0 ? <></> : emptyState}
        skeleton={<GameSkeleton />}
        Separator={Divider}
      />
    </Screen>
  );
}
