import { createStore, del, get, set } from 'idb-keyval';
import type { SecureStorage } from '../DeviceServices';

const SECRET_KEY = 'session';

// Browsers have no keychain; the same-origin policy and the CSP protect this database.
const store = createStore('escape-room-secrets', 'secrets');

export const secureStorage: SecureStorage = {
  readSecret: async () => (await get<string>(SECRET_KEY, store)) ?? null,
  writeSecret: (secret) => set(SECRET_KEY, secret, store),
  deleteSecret: () => del(SECRET_KEY, store),
};
