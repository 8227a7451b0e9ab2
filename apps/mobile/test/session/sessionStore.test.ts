import { ApiError } from '../../src/api/ApiError';
import { createAccountStorage } from '../../src/session/accountStorage';
import { createSessionStore } from '../../src/session/createSessionStore';
import { createTestSession } from '../support/factories';
import { createFakeDeviceServices } from '../support/fakeDeviceServices';

async function launchStore(device, revokeToken = async () => {}) {
  const store = createSessionStore(device, revokeToken);
  await store.restoreSession();
  return store;
}

it("deletes the account's secret, keys, files and photos on sign-out, and ignores a late write", async () => {
  const session = createTestSession();
  const device = createFakeDeviceServices({ session });
  const store = await launchStore(device);
  const storage = createAccountStorage(
    device.cacheStorage,
    session.user.id,
    () => store.getState().session !== null,
  );
  await storage.setItem('queries', 'before sign-out');
  device.contents.items.set('installationId', 'installation-1');
  device.contents.fileNames.add('ticket.pdf');
  device.contents.photoKeys.add('photo-1');

  await store.endSession('signedOut');
  await storage.setItem('queries', 'after sign-out');

  expect(device.contents).toEqual({
    secret: null,
    items: new Map([['installationId', 'installation-1']]),
    fileNames: new Set(),
    photoKeys: new Set(),
  });
});

it('signs out offline, and revokes that session on a later launch without ending the next one', async () => {
  const [firstSession, secondSession] = [createTestSession(), createTestSession()];
  const device = createFakeDeviceServices({ session: firstSession });
  const offlineStore = await launchStore(device, () =>
    Promise.reject(new ApiError('offline', 'offline')),
  );
  await offlineStore.endSession('signedOut');
  expect(offlineStore.getState().session).toBeNull();
  expect(device.contents.secret).not.toContain(firstSession.user.id);
  await offlineStore.startSession(secondSession);

  const revokeToken = jest.fn(async () => {});
  const onlineStore = await launchStore(device, revokeToken);

  expect(revokeToken.mock.calls).toEqual([[firstSession.token]]);
  expect(onlineStore.getState().session).toEqual(secondSession);
  expect(device.contents.secret).not.toContain(firstSession.token);
});

it('starts signed out if the secret is unreadable', async () => {
  const device = createFakeDeviceServices();
  device.contents.secret = '{"token":';

  expect((await launchStore(device)).getState()).toEqual({ session: null, endReason: null });
});
