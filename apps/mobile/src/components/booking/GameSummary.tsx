import type { Booking, Venue } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { RoomPhoto } from '../RoomPhoto';

export const GAME_PHOTO_SIZE = 72;

/** The fields that a booking, a group and an invite have in common. */
export interface Game {
  room: Booking['room'];
  venue: Pick<Venue, 'name' | 'timeZone'>;
  startsAt: string;
  players?: number;
}

export function GameSummary({
  game: { room, venue, startsAt, players },
  children,
}: {
  game: Game;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={styles.summary}>
      <RoomPhoto url={room.thumbnailUrl} style={styles.photo} />
      <View style={styles.text}>
        <Text variant="title" isUppercase numberOfLines={2}>
          {room.name}
        </Text>
        <Text isBold>{formatDateTime(startsAt, venue.timeZone, language, 'shortDateTime')}</Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {players !== undefined && `${t('common.playerCount', { count: players })} · `}
          {venue.name}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  photo: { width: GAME_PHOTO_SIZE, aspectRatio: 1 },
  text: { flex: 1 },
});
