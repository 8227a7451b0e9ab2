import type { GameMasterBooking } from '@escape-room/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../ui/Text';

export function BookingSummary({ booking }: { booking: GameMasterBooking }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="title" isUppercase numberOfLines={2}>
        {booking.room.name}
      </Text>
      <Text numberOfLines={2}>{booking.bookerName ?? t('gameMaster.deletedAccount')}</Text>
      <Text variant="small" color="textMuted">
        {t('common.playerCount', { count: booking.players })} · {booking.code}
      </Text>
    </View>
  );
}
