import { MAX_DIFFICULTY, type Room } from '@escape-room/contract';
import DoorOpen from 'lucide-react-native/icons/door-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPlayerRange } from '../../components/formatPlayerRange';
import { RoomRating } from '../../components/RoomRating';
import { useSavedRoomUpdater } from '../../components/useSavedRoomUpdater';
import { useLanguage } from '../../i18n/useLanguage';
import { Checkbox } from '../../ui/Checkbox';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, spacing } from '../../ui/theme';

interface RoomOverviewProps {
  room: Room;
  isPlayed: boolean;
  /** Rendered below the heading. */
  children: ReactNode;
}

export function RoomOverview({ room, isPlayed, children }: RoomOverviewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const updatePlayed = useSavedRoomUpdater('played');
  const facts = [
    { icon: Users, label: formatPlayerRange(room, t) },
    { icon: Timer, label: t('room.minutes', { minutes: room.durationMin }) },
    {
      icon: KeyRound,
      label: t('room.difficulty', { level: room.difficulty, max: MAX_DIFFICULTY }),
    },
  ];

  return (
    <>
      <View>
        <Text variant="caption" isBold isUppercase color="textMuted">
          {t(`common.roomTypes.${room.type}`)}
        </Text>
        <Text role="heading" variant="display" isUppercase>
          {room.name}
        </Text>
        <View style={styles.venueRow}>
          <Text color="textMuted" style={styles.venue}>
            {room.venue.name} · {room.venue.city}
          </Text>
          <RoomRating room={room} />
        </View>
      </View>
      {children}
      <View style={styles.facts}>
        {facts.map(({ icon, label }) => (
          <View key={label} style={styles.fact}>
            <Icon icon={icon} color="textMuted" />
            <Text variant="small" align="center">
              {label}
            </Text>
          </View>
        ))}
        {room.escapeRate !== null && (
          <View style={styles.escapeRate}>
            <Icon icon={DoorOpen} color="textMuted" />
            <Text variant="small" style={styles.escapeRateLabel}>
              {t('gameResults.escapeRate', { percentage: Math.round(room.escapeRate * 100) })}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.description}>
        <Text>{room.description[language]}</Text>
        <Checkbox
          label={t('room.played')}
          isChecked={isPlayed}
          onChange={(isSaved) => updatePlayed({ roomId: room.id, isSaved })}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  venueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  venue: { flexShrink: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  fact: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  escapeRate: {
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  escapeRateLabel: { flexShrink: 1 },
  description: { marginBottom: -spacing.sm },
}));
