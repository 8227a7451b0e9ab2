import type { PushData } from '@escape-room/contract';
import { useCallback } from 'react';
import { useMarkNotificationRead } from '../../api/notifications';
import { useMainNavigation } from '../../navigation/routes';

/** Returns the function that marks an inbox item or a push as read and shows what it refers to. */
export function useNotificationOpener(): (notification: PushData) => void {
  const navigation = useMainNavigation();
  const { mutate: markRead } = useMarkNotificationRead();

  return useCallback(
    ({ notificationId, kind, refType, refId, date }) => {
      markRead({ params: { id: notificationId } });
      switch (refType) {
        case 'booking':
          return navigation.navigate(kind === 'review_prompt' ? 'WriteReview' : 'BookingDetail', {
            bookingId: refId,
          });
        case 'group':
          return navigation.navigate('GroupPayment', { groupId: refId });
        case 'room':
          return navigation.navigate('RoomDetail', { roomId: refId, date });
        case 'balance_entry':
          return navigation.navigate('BalanceHistory');
      }
    },
    [navigation, markRead],
  );
}
