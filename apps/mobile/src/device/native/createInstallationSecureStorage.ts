import { Mutex } from 'async-mutex';
import type { CacheStorage, SecureStorage } from '../DeviceServices';

const INITIALIZED_KEY = 'isSecureStorageInitialized';

/**
 * Deletes the secret of an earlier installation before the first access. Uninstalling on iOS
 * deletes cacheStorage but keeps the Keychain.
 */
export function createInstallationSecureStorage(
  secureStorage: SecureStorage,
  cacheStorage: CacheStorage,
): SecureStorage {
  const mutex = new Mutex();

  function runAfterInitialization<Result>(accessSecret: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      if ((await cacheStorage.getItem(INITIALIZED_KEY)) === null) {
        await secureStorage.deleteSecret();
        await cacheStorage.setItem(INITIALIZED_KEY, 'true');
      }
      return accessSecret();
    });
  }

  return {
    readSecret: () => runAfterInitialization(() => secureStorage.readSecret()),
    writeSecret: (secret) => runAfterInitialization(() => secureStorage.writeSecret(secret)),
    deleteSecret: () => runAfterInitialization(() => secureStorage.deleteSecret()),
  };
}
