import { createStore, del, get, keys, set } from 'idb-keyval';
import type { CacheStorage } from '../DeviceServices';

const store = createStore('escape-room-cache', 'items');

export const cacheStorage: CacheStorage = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  getAllKeys: () => keys<string>(store),
};
