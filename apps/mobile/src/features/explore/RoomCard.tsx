import { MINUTE_MS, type RoomSearchResult } from '@escape-room/contract';
import {
  addDays,
  formatDate,
  formatDateTime,
  formatDecimal,
  getLocalDate,
} from '@escape-room/i18n';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useServerTime } from '../../api/serverTime';
import { useCheckoutOpener } from '../../components/booking/useCheckoutOpener';
import { formatPlayerRange } from '../../components/formatPlayerRange';
import { RoomPhoto } from '../../components/RoomPhoto';
import { RoomPrice } from '../../components/RoomPrice';
import { RoomRating } from '../../components/RoomRating';
import { TimeButton, TimeGrid } from '../../components/slots/TimeButton';
import { useSavedRoomUpdater } from '../../components/useSavedRoomUpdater';
import { useLanguage } from '../../i18n/useLanguage';
import { useMainNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing, stateStyles } from '../../ui/theme';
import { usePhotoAspectRatio } from './usePhotoAspectRatio';

interface RoomCardProps {
  room: RoomSearchResult;
  /** Passed on to Room detail and Checkout. */
  players: number | undefined;
  isFavourite: boolean;
}

export function RoomCard({ room, players, isFavourite }: RoomCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useMainNavigation();
  const openCheckout = useCheckoutOpener();
  const updateFavourite = useSavedRoomUpdater('favourites');
  const currentTime = useServerTime(MINUTE_MS);
  const aspectRatio = usePhotoAspectRatio();
  const { id: roomId, venue, distanceKm } = room;
  const today = getLocalDate(currentTime, venue.timeZone);
  // A cached card can be older than its slots.
  const slots = room.nextSlots
    .filter(({ startsAt }) => new Date(startsAt) > currentTime)
    .map((slot) => ({ ...slot, date: getLocalDate(slot.startsAt, venue.timeZone) }));
  const locationText =
    distanceKm === null
      ? venue.city
      : t('room.kilometres', { kilometres: formatDecimal(distanceKm, 1, language) });

  function formatSlotDate(date: string): string {
    if (date === today) return t('slots.today');
    if (date === addDays(today, 1)) return t('slots.tomorrow');
    return formatDate(date, language, 'shortDate');
  }

  return (
    <View role="article" style={styles.card}>
      <Pressable
        role="link"
        onPress={() => navigation.navigate('RoomDetail', { roomId, date: slots[0]?.date, players })}
        style={({ pressed }) => pressed && stateStyles.pressed}
      >
        <RoomPhoto url={room.thumbnailUrl} style={{ aspectRatio }} />
        <View style={styles.heading}>
          <Text variant="title" isUppercase numberOfLines={2} style={styles.name}>
            {room.name}
          </Text>
          <RoomRating room={room} />
        </View>
        <Text variant="small" color="textMuted">
          {venue.name} · {locationText}
        </Text>
        <Text variant="small" color="textMuted" style={styles.details}>
          {t(`common.roomTypes.${room.type}`)} · {formatPlayerRange(room, t)} ·{' '}
          {t('room.minutes', { minutes: room.durationMin })}
        </Text>
        <RoomPrice room={room} />
      </Pressable>
      <View style={styles.favouriteButton}>
        <IconButton
          icon={Heart}
          variant="overlay"
          accessibilityLabel={t('room.favouriteRoom', { roomName: room.name })}
          isChecked={isFavourite}
          isFilled={isFavourite}
          onPress={() => updateFavourite({ roomId, isSaved: !isFavourite })}
        />
      </View>
      <TimeGrid>
        {slots.map(({ id: slotId, startsAt, date }, index) => (
          // An index key lets FlashList reuse the buttons of a recycled card.
          <TimeButton
            key={index}
            time={formatDateTime(startsAt, venue.timeZone, language, 'time')}
            caption={formatSlotDate(date)}
            accessibilityHint={room.name}
            onPress={() => openCheckout({ roomId, slotId, date, players })}
          />
        ))}
      </TimeGrid>
      {room.nextSlots.length === 0 && (
        <Text variant="small" color="textMuted" style={styles.noTimes}>
          {t('explore.noOpenTimes')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  name: { flex: 1 },
  details: { marginBottom: spacing.xs },
  favouriteButton: { position: 'absolute', top: spacing.sm + spacing.xs, right: spacing.xs },
  noTimes: { marginTop: -spacing.sm },
});
