import type { CacheStorage, Permission, PermissionStatus } from '../DeviceServices';

const HAS_PROMPTED_KEY = 'hasPromptedForPush';

interface PushPermissionDependencies {
  storage: Pick<CacheStorage, 'getItem' | 'setItem'>;
  areNotificationsEnabled: () => Promise<boolean>;
  showSystemPrompt: () => Promise<void>;
}

/**
 * react-native-notifications reports only whether notifications are enabled, so a stored flag
 * distinguishes `denied` from `undetermined`.
 */
export function createPushPermission({
  storage,
  areNotificationsEnabled,
  showSystemPrompt,
}: PushPermissionDependencies): Permission {
  async function getPermissionStatus(): Promise<PermissionStatus> {
    if (await areNotificationsEnabled()) return 'granted';
    return (await storage.getItem(HAS_PROMPTED_KEY)) ? 'denied' : 'undetermined';
  }

  return {
    getPermissionStatus,
    async requestPermission() {
      await showSystemPrompt();
      await storage.setItem(HAS_PROMPTED_KEY, 'true');
      return getPermissionStatus();
    },
  };
}
