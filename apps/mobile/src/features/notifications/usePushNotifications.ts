import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDeviceServices } from '../../device/useDeviceServices';
import { useDeviceTokenRegistration } from './useDeviceTokenRegistration';
import { useNotificationOpener } from './useNotificationOpener';

/**
 * iOS reports the same initial push to every session of a process. Android reports a new one when
 * a tap recreates the activity of a running process.
 */
const openedInitialPushIds = new Set<string>();

/** Call it once per session, from a screen that stays mounted. */
export function usePushNotifications(): void {
  const { push } = useDeviceServices();
  const queryClient = useQueryClient();
  const openNotification = useNotificationOpener();
  useDeviceTokenRegistration();

  // A push reports a change to a booking, a group or the balance, any of which may be on screen.
  useEffect(
    () => push?.subscribeToForegroundPush(() => void queryClient.invalidateQueries()),
    [push, queryClient],
  );

  useEffect(() => push?.subscribeToOpenedPush(openNotification), [push, openNotification]);

  useEffect(() => {
    void push?.getInitialPush().then((pushData) => {
      if (!pushData || openedInitialPushIds.has(pushData.notificationId)) return;
      openedInitialPushIds.add(pushData.notificationId);
      openNotification(pushData);
    });
  }, [push, openNotification]);
}
