import type { PublicReview } from '@escape-room/contract';
import type { FlashListRef } from '@shopify/flash-list';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBookingListQuery, useBookingQuery } from '../../api/bookings';
import { listPageItems } from '../../api/pageItems';
import { useHiddenAuthorsQuery, useReviewsQuery } from '../../api/reviews';
import { useRoomQuery } from '../../api/rooms';
import { useSavedRoomPredicate } from '../../api/savedRooms';
import { useSlotAlerts } from '../../api/slotAlerts';
import { useCheckoutOpener } from '../../components/booking/useCheckoutOpener';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SlotPicker } from '../../components/slots/SlotPicker';
import { useSlotAvailability } from '../../components/slots/useSlotAvailability';
import type { MainScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_TARGET, SCREEN_GUTTER, spacing } from '../../ui/theme';
import { HiddenAuthors } from './HiddenAuthors';
import { PhotoPager } from './PhotoPager';
import { PublishedReview } from './PublishedReview';
import { ReviewActions } from './ReviewActions';
import { ReviewRow } from './ReviewRow';
import { RoomFooter } from './RoomFooter';
import { RoomOverview } from './RoomOverview';
import { RoomPlaceholder } from './RoomPlaceholder';
import { RoomToolbar } from './RoomToolbar';
import { SlotAlertOffer } from './SlotAlertOffer';
import { VenueSections } from './VenueSections';

/** On the narrowest screen, the photo still covers the toolbar's area at this scroll offset. */
const OPAQUE_TOOLBAR_OFFSET = 150;

/** Starts every query at once, so that none waits for the room's. */
export function RoomDetailScreen({
  navigation,
  route,
}: MainScreenProps<'RoomDetail'>): ReactElement {
  const { roomId, date, players, reviewedBookingId = null } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openCheckout = useCheckoutOpener();
  const roomQuery = useRoomQuery(roomId);
  const { data: room, error } = roomQuery;
  const availability = useSlotAvailability(roomId, room?.venue.timeZone, date);
  const slotAlerts = useSlotAlerts();
  const reviewsQuery = useReviewsQuery(roomId);
  const hiddenAuthors = useHiddenAuthorsQuery().data?.items ?? [];
  const bookings = listPageItems(useBookingListQuery('upcoming').data);
  const publishedReview = useBookingQuery(reviewedBookingId).data?.review;
  const isFavourite = useSavedRoomPredicate('favourites');
  const isPlayed = useSavedRoomPredicate('played');
  const [isToolbarOpaque, setIsToolbarOpaque] = useState(false);
  const [selectedReview, setSelectedReview] = useState<PublicReview | null>(null);
  const listRef = useRef<FlashListRef<PublicReview>>(null);
  const overviewHeightRef = useRef(0);

  const exploreAction = {
    label: t('room.exploreRooms'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
  };

  function refetchAll(): Promise<unknown> {
    return Promise.all([roomQuery, availability, reviewsQuery].map(({ refetch }) => refetch()));
  }

  if (!room) {
    return <RoomPlaceholder error={error} onRetry={refetchAll} exploreAction={exploreAction} />;
  }

  const { timeZone } = room.venue;
  const heldSlotIds = bookings
    .filter(({ status }) => status === 'pending_payment')
    .map(({ slotId }) => slotId);

  function selectSlot(slotId: string): void {
    openCheckout({ roomId, slotId, date: availability.selectedDate, players });
  }

  function scrollToSlots(): void {
    // The toolbar covers the top of the list.
    const offset = overviewHeightRef.current - MIN_TOUCH_TARGET + spacing.md;
    listRef.current?.scrollToOffset({ offset, animated: true });
  }

  const header = (
    <>
      <View
        onLayout={({ nativeEvent }) => {
          overviewHeightRef.current = nativeEvent.layout.height;
        }}
      >
        <PhotoPager key={room.id} urls={room.photos} />
        <View style={styles.details}>
          <RoomOverview room={room} isPlayed={isPlayed(room.id)}>
            {publishedReview && <PublishedReview review={publishedReview} timeZone={timeZone} />}
            {!room.active && (
              <Banner icon={DoorClosed} message={t('room.inactive')} action={exploreAction} />
            )}
          </RoomOverview>
        </View>
      </View>
      <View style={styles.details}>
        {room.active && (
          <Section title={t('slots.title')}>
            <SlotPicker
              availability={availability}
              timeZone={timeZone}
              ownSlotIds={heldSlotIds}
              fallbackAction={exploreAction}
              onSelectDate={(selectedDate) => navigation.setParams({ date: selectedDate })}
              onSelectSlot={({ id }) => selectSlot(id)}
            />
            <SlotAlertOffer
              key={availability.selectedDate}
              room={room}
              availability={availability}
              alerts={slotAlerts}
              ownSlotIds={bookings.map(({ slotId }) => slotId)}
            />
          </Section>
        )}
        <VenueSections venue={room.venue} />
        <Section title={t('reviews.title')}>
          {hiddenAuthors.length > 0 && <HiddenAuthors authors={hiddenAuthors} />}
        </Section>
      </View>
    </>
  );

  return (
    <Screen
      isScrollable={false}
      footer={room.active && <RoomFooter room={room} onShowTimes={scrollToSlots} />}
    >
      <View style={{ height: insets.top }} />
      <OfflineBanner query={{ data: room, error, refetch: refetchAll }} />
      <View style={styles.content}>
        <RoomToolbar room={room} isFavourite={isFavourite(room.id)} isOpaque={isToolbarOpaque} />
        <PagedList
          listRef={listRef}
          query={reviewsQuery}
          header={header}
          renderItem={(review) => (
            <ReviewRow
              review={review}
              timeZone={timeZone}
              onOpenActions={() => setSelectedReview(review)}
            />
          )}
          skeleton={
            <View style={styles.gutter}>
              <Skeleton />
            </View>
          }
          emptyState={
            <Text color="textMuted" style={[styles.gutter, styles.noReviews]}>
              {t(room.ratingCount === 0 ? 'reviews.empty' : 'reviews.allHidden')}
            </Text>
          }
          isPadded={false}
          onRefresh={refetchAll}
          onScroll={(offsetY) => setIsToolbarOpaque(offsetY > OPAQUE_TOOLBAR_OFFSET)}
        />
      </View>
      {selectedReview && (
        <ReviewActions review={selectedReview} onClose={() => setSelectedReview(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  details: { gap: spacing.lg, paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.lg },
  gutter: { paddingHorizontal: SCREEN_GUTTER },
  noReviews: { marginTop: -spacing.xxl },
});
