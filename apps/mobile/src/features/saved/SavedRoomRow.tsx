import type { RoomSummary } from '@escape-room/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { RoomPhoto } from '../../components/RoomPhoto';
import { RoomPrice } from '../../components/RoomPrice';
import { RoomRating } from '../../components/RoomRating';
import { useMainNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing, stateStyles } from '../../ui/theme';

interface SavedRoomRowProps {
  room: RoomSummary;
  onRemove: () => void;
}

export function SavedRoomRow({ room, onRemove }: SavedRoomRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  return (
    <View role="article" style={styles.row}>
      <Pressable
        role="link"
        onPress={() => navigation.navigate('RoomDetail', { roomId: room.id })}
        style={({ pressed }) => [styles.link, pressed && stateStyles.pressed]}
      >
        <RoomPhoto url={room.thumbnailUrl} style={styles.photo} />
        <View style={styles.text}>
          <Text variant="title" isUppercase numberOfLines={2} style={styles.name}>
            {room.name}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {room.venue.name} · {room.venue.city}
          </Text>
          <RoomRating room={room} />
          <RoomPrice room={room} amountVariant="small" />
        </View>
      </Pressable>
      <View style={styles.removeButton}>
        <IconButton
          icon={X}
          color="textMuted"
          accessibilityLabel={t('saved.remove', { roomName: room.name })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
  link: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  photo: { width: '30%', aspectRatio: 1 },
  text: { flex: 1 },
  name: { marginRight: spacing.xxl },
  removeButton: { position: 'absolute', top: spacing.xs, right: -spacing.md },
});
