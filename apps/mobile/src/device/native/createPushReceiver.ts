import { AppState, PermissionsAndroid } from 'react-native';
import { Notifications } from 'react-native-notifications';
import type { CacheStorage, PushReceiver } from '../DeviceServices';
import { createPushPermission } from './createPushPermission';
import { parsePushData } from './parsePushData';
import { PLATFORM } from './platform';

/** Despite its name, the library method reads the notification setting on both platforms. */
function areNotificationsEnabled(): Promise<boolean> {
  return Notifications.isRegisteredForRemoteNotifications();
}

/** Before Android 13 the permission does not exist, and the request resolves without a prompt. */
async function showAndroidPrompt(): Promise<void> {
  await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  Notifications.registerRemoteNotifications();
}

function showIosPrompt(): Promise<void> {
  return new Promise((resolve) => {
    const subscriptions = [
      Notifications.events().registerRemoteNotificationsRegistered(finishPrompt),
      Notifications.events().registerRemoteNotificationsRegistrationDenied(finishPrompt),
      Notifications.events().registerRemoteNotificationsRegistrationFailed(finishPrompt),
      // APNs emits no event while offline, but dismissing the prompt reactivates the app.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') finishPrompt();
      }),
    ];
    function finishPrompt(): void {
      for (const subscription of subscriptions) subscription.remove();
      resolve();
    }
    Notifications.registerRemoteNotifications();
  });
}

export function createPushReceiver(storage: CacheStorage): PushReceiver {
  return {
    ...createPushPermission({
      storage,
      areNotificationsEnabled,
      showSystemPrompt: PLATFORM === 'ios' ? showIosPrompt : showAndroidPrompt,
    }),

    subscribeToToken(listener) {
      const subscription = Notifications.events().registerRemoteNotificationsRegistered(
        ({ deviceToken }) => listener({ platform: PLATFORM, token: deviceToken }),
      );
      // On iOS, registration shows the system prompt, which only requestPermission may do.
      void areNotificationsEnabled().then((isEnabled) => {
        if (isEnabled) Notifications.registerRemoteNotifications();
      });
      return () => subscription.remove();
    },

    subscribeToForegroundPush(listener) {
      const subscription = Notifications.events().registerNotificationReceivedForeground(
        (_notification, completePresentation) => {
          completePresentation({ alert: true, sound: false, badge: false });
          listener();
        },
      );
      return () => subscription.remove();
    },

    subscribeToOpenedPush(listener) {
      const subscription = Notifications.events().registerNotificationOpened(
        (notification, completeAction) => {
          completeAction();
          const pushData = parsePushData(notification);
          if (pushData) listener(pushData);
        },
      );
      return () => subscription.remove();
    },

    getInitialPush: async () => parsePushData(await Notifications.getInitialNotification()),
  };
}
