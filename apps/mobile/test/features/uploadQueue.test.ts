import { createUploadQueue } from '../../src/features/gameMaster/createUploadQueue';
import { createFakeDeviceServices } from '../support/fakeDeviceServices';

/** The server refuses every photo, so each upload stays in the queue. */
async function restoreTestQueue(storage) {
  const queue = createUploadQueue({
    apiClient: { sendRequest: async () => ({ url: 'upload-url' }) },
    photoStore: { uploadPhoto: async () => 400, deletePhoto: async () => {} },
    storage,
    onFailed: () => {},
  });
  await queue.restoreUploads();
  return queue;
}

function createTestUpload(bookingId) {
  return {
    bookingId,
    photoKey: `photo-${bookingId}`,
    roomName: 'El Sótano',
    startsAt: '2027-01-17T01:30:00.000Z',
    timeZone: 'America/Argentina/Cordoba',
  };
}

it('keeps the uploads of two browser tabs that share one storage', async () => {
  const { cacheStorage } = createFakeDeviceServices();
  const firstQueue = await restoreTestQueue(cacheStorage);
  const secondQueue = await restoreTestQueue(cacheStorage);

  await Promise.all(['a', 'b'].map((id) => firstQueue.startUpload(createTestUpload(id))));
  await secondQueue.startUpload(createTestUpload('c'));
  await firstQueue.removeUpload(createTestUpload('b'));

  const uploads = (await restoreTestQueue(cacheStorage)).getUploads();
  expect(uploads.map(({ bookingId }) => bookingId)).toEqual(['a', 'c']);
});
