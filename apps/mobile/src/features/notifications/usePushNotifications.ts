import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PushReceiver } from '../../device/DeviceServices';
import { useDeviceServices } from '../../device/useDeviceServices';
import { useDeviceTokenRegistration } from './useDeviceTokenRegistration';
import { useNotificationOpener } from './useNotificationOpener';

/** A receiver reports the same initial push for the whole process, across sessions. */
const receiversWithConsumedInitialPush = new WeakSet<PushReceiver>();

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
    if (!push || receiversWithConsumedInitialPush.has(push)) return;
    receiversWithConsumedInitialPush.add(push);
    void push.getInitialPush().then((pushData) => pushData && openNotification(pushData));
  }, [push, openNotification]);
}
