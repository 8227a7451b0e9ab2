import { v4 as generateUuid } from 'uuid';
import type { CacheStorage } from '../../device/DeviceServices';

const INSTALLATION_ID_KEY = 'installationId';

/** The id outlives sessions, so the next account's push token replaces the previous account's. */
export async function getInstallationId(cacheStorage: CacheStorage): Promise<string> {
  const storedId = await cacheStorage.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) return storedId;
  const installationId = generateUuid();
  await cacheStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
