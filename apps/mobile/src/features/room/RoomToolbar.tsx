import type { Room } from '@escape-room/contract';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSavedRoomUpdater } from '../../components/useSavedRoomUpdater';
import { BackButton } from '../../ui/BackButton';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles, spacing } from '../../ui/theme';

interface RoomToolbarProps {
  room: Room;
  isFavourite: boolean;
  /** False while the toolbar lies on the photo. */
  isOpaque: boolean;
}

export function RoomToolbar({ room, isFavourite, isOpaque }: RoomToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const updateFavourite = useSavedRoomUpdater('favourites');
  const variant = isOpaque ? undefined : 'overlay';
  return (
    <View style={[styles.toolbar, isOpaque && styles.opaqueToolbar]}>
      <BackButton variant={variant} />
      {isOpaque && (
        <Text aria-hidden variant="title" isUppercase numberOfLines={1} style={styles.title}>
          {room.name}
        </Text>
      )}
      <IconButton
        icon={Heart}
        variant={variant}
        accessibilityLabel={t('room.favourite')}
        isChecked={isFavourite}
        isFilled={isFavourite}
        onPress={() => updateFavourite({ roomId: room.id, isSaved: !isFavourite })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.xs,
    pointerEvents: 'box-none',
  },
  opaqueToolbar: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  title: { flex: 1 },
}));
