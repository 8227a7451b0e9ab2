import type { Room } from '@escape-room/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoomPrice } from '../../components/RoomPrice';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/theme';

interface RoomFooterProps {
  room: Room;
  onShowTimes: () => void;
}

export function RoomFooter({ room, onShowTimes }: RoomFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <View style={styles.price}>
        <RoomPrice room={room} amountVariant="heading" />
      </View>
      <Button label={t('room.showTimes')} onPress={onShowTimes} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  price: { flexGrow: 1, flexBasis: '40%' },
  button: { flexGrow: 1 },
});
