import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../DeviceServices';

const SERVICE = 'ar.escaperoombooking.app.session';

export const secureStorage: SecureStorage = {
  async readSecret() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeSecret(secret) {
    await setGenericPassword('session', secret, {
      service: SERVICE,
      // A backup cannot restore a THIS_DEVICE_ONLY item to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async deleteSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
