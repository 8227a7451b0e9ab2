import { createInstallationSecureStorage } from '../../src/device/native/createInstallationSecureStorage';
import { deleteAccountData } from '../../src/session/accountStorage';
import { createFakeDeviceServices } from '../support/fakeDeviceServices';

it('keeps the secret across a restart, and deletes it after a reinstall', async () => {
  const device = createFakeDeviceServices();
  const createStorage = () =>
    createInstallationSecureStorage(device.secureStorage, device.cacheStorage);
  await createStorage().writeSecret('session');
  await deleteAccountData(device);
  expect(await createStorage().readSecret()).toBe('session');

  device.contents.items.clear();

  expect(await createStorage().readSecret()).toBeNull();
  expect(device.contents.secret).toBeNull();
});
