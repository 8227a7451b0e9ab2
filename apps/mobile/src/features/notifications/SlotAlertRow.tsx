import type { SlotAlert } from '@escape-room/contract';
import { formatDate } from '@escape-room/i18n';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { RoomPhoto } from '../../components/RoomPhoto';
import { useLanguage } from '../../i18n/useLanguage';
import { useMainNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing, stateStyles } from '../../ui/theme';

interface SlotAlertRowProps {
  alert: SlotAlert;
  isRemoving: boolean;
  onRemove: () => void;
}

export function SlotAlertRow({
  alert: { room, date },
  isRemoving,
  onRemove,
}: SlotAlertRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const dateText = formatDate(date, useLanguage(), 'longDate');
  return (
    <View role="article" style={[styles.row, isRemoving && stateStyles.disabled]}>
      <Pressable
        role="link"
        onPress={() => navigation.navigate('RoomDetail', { roomId: room.id, date })}
        style={({ pressed }) => [styles.link, pressed && stateStyles.pressed]}
      >
        <RoomPhoto url={room.thumbnailUrl} style={styles.photo} />
        <View style={styles.text}>
          <Text variant="title" isUppercase numberOfLines={2}>
            {room.name}
          </Text>
          <Text variant="small" isBold>
            {dateText}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {room.venue.name}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={X}
        color="textMuted"
        accessibilityLabel={t('slotAlerts.remove', { roomName: room.name, date: dateText })}
        isDisabled={isRemoving}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.lg,
    marginRight: -spacing.md,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: '24%', aspectRatio: 1 },
  text: { flex: 1 },
});
