import type { CacheStorage, DeviceServices, FileCache } from '../device/DeviceServices';

export type AccountStorage = Omit<CacheStorage, 'getAllKeys'>;

const ACCOUNT_KEY_PREFIX = 'account:';

export function createAccountStorage(
  cacheStorage: CacheStorage,
  userId: string,
  isSessionActive: () => boolean,
): AccountStorage {
  const keyPrefix = `${ACCOUNT_KEY_PREFIX}${userId}:`;
  return {
    getItem: (key) => cacheStorage.getItem(keyPrefix + key),
    removeItem: (key) => cacheStorage.removeItem(keyPrefix + key),
    async setItem(key, value) {
      // A throttled write that runs after sign-out would restore the deleted data.
      if (isSessionActive()) await cacheStorage.setItem(keyPrefix + key, value);
    },
  };
}

async function deleteAccountKeys(cacheStorage: CacheStorage): Promise<void> {
  const keys = await cacheStorage.getAllKeys();
  const accountKeys = keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX));
  await Promise.all(accountKeys.map((key) => cacheStorage.removeItem(key)));
}

async function deleteCachedFiles(fileCache: FileCache): Promise<void> {
  const fileNames = await fileCache.listFileNames();
  await Promise.all(fileNames.map((fileName) => fileCache.deleteFile(fileName)));
}

/** Never rejects: a store that is unavailable must block neither the others nor the sign-out. */
export async function deleteAccountData({
  cacheStorage,
  fileCache,
  photoStore,
}: DeviceServices): Promise<void> {
  await Promise.allSettled([
    deleteAccountKeys(cacheStorage),
    deleteCachedFiles(fileCache),
    photoStore.deleteAllPhotos(),
  ]);
}
