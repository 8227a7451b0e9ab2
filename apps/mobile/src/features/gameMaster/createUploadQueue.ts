import { gameMasterEndpoints, HTTP_STATUS_BY_ERROR_CODE, SECOND_MS } from '@escape-room/contract';
import { Mutex } from 'async-mutex';
import * as z from 'zod';
import { ApiError, isClientError } from '../../api/ApiError';
import type { ApiClient } from '../../api/createApiClient';
import { createStore } from '../../createStore';
import type { PhotoStore } from '../../device/DeviceServices';
import type { AccountStorage } from '../../session/accountStorage';
import { readStoredValue } from '../../session/readStoredValue';

const STORAGE_KEY = 'finishPhotoUploads';
const RETRY_DELAYS_MS = [SECOND_MS, 2 * SECOND_MS, 4 * SECOND_MS];
const IMAGE_ERROR_CODES = ['invalid_image', 'payload_too_large'] as const;

const uploadSchema = z.object({
  bookingId: z.string(),
  photoKey: z.string(),
  // These identify the game once it has left today's list.
  roomName: z.string(),
  startsAt: z.string(),
  timeZone: z.string(),
  hasFailed: z.boolean(),
});

export interface Upload extends z.infer<typeof uploadSchema> {
  /** The cause of the last failure. It is not persisted. */
  error?: unknown;
}

/** Holds at most one upload per booking. */
export interface UploadQueue {
  getUploads: () => readonly Upload[];
  subscribe: (listener: () => void) => () => void;
  /** Loads the stored queue, and resumes the uploads that a restart interrupted. */
  restoreUploads: () => Promise<void>;
  /** Adds the upload, or retries it. */
  startUpload: (upload: Omit<Upload, 'hasFailed'>) => Promise<void>;
  removeUpload: (upload: Pick<Upload, 'bookingId' | 'photoKey'>) => Promise<void>;
  stopUploads: () => void;
}

interface UploadQueueOptions {
  apiClient: ApiClient;
  photoStore: PhotoStore;
  storage: AccountStorage;
  /** The upload stays in the queue until this settles. */
  onUploaded: () => Promise<void>;
  onFailed: () => void;
}

async function readStoredUploads(storage: AccountStorage): Promise<Upload[]> {
  return (await readStoredValue(storage, STORAGE_KEY, z.array(uploadSchema))) ?? [];
}

async function sendPhoto(
  { apiClient, photoStore }: UploadQueueOptions,
  { bookingId, photoKey }: Upload,
): Promise<void> {
  const { url } = await apiClient.sendRequest(gameMasterEndpoints.createFinishPhotoUploadUrl, {
    params: { id: bookingId },
  });
  const status = await photoStore.uploadPhoto(photoKey, url);
  if (status >= 200 && status < 300) return;
  // Any other refusal concerns the URL, and the next attempt requests a new one.
  const code = IMAGE_ERROR_CODES.find((name) => HTTP_STATUS_BY_ERROR_CODE[name] === status);
  throw new ApiError(code ?? 'internal_error', `The photo upload returned HTTP status ${status}`);
}

export function createUploadQueue(options: UploadQueueOptions): UploadQueue {
  const { photoStore, storage, onUploaded, onFailed } = options;
  const {
    getState: getUploads,
    setState: setUploads,
    subscribe,
  } = createStore<readonly Upload[]>([]);
  const storageMutex = new Mutex();
  let isStopped = false;

  async function storeUpload(bookingId: string, upload: Upload | null): Promise<void> {
    function replaceUpload(uploads: readonly Upload[]): Upload[] {
      return uploads
        .filter((otherUpload) => otherUpload.bookingId !== bookingId)
        .concat(upload ?? []);
    }

    setUploads(replaceUpload(getUploads()));
    const pendingWrite = storageMutex.runExclusive(async () => {
      // The stored queue also has the uploads of other browser tabs.
      const uploads = replaceUpload(await readStoredUploads(storage));
      await storage.setItem(STORAGE_KEY, JSON.stringify(z.array(uploadSchema).parse(uploads)));
    });
    // A failed write, as on a full disk, must not prevent the upload itself.
    await Promise.allSettled([pendingWrite]);
  }

  const removeUpload: UploadQueue['removeUpload'] = async ({ bookingId, photoKey }) => {
    await storeUpload(bookingId, null);
    await photoStore.deletePhoto(photoKey);
  };

  async function sendWithRetries(upload: Upload, retryIndex = 0): Promise<void> {
    try {
      await sendPhoto(options, upload);
    } catch (error) {
      const delayMs = RETRY_DELAYS_MS[retryIndex];
      if (delayMs === undefined || isClientError(error)) throw error;
      await new Promise<void>((resolve) => setTimeout(resolve, delayMs));
      if (isStopped) throw error;
      await sendWithRetries(upload, retryIndex + 1);
    }
  }

  const startUpload: UploadQueue['startUpload'] = async (fields) => {
    const upload = { ...fields, hasFailed: false };
    await storeUpload(upload.bookingId, upload);
    try {
      await sendWithRetries(upload);
    } catch (error) {
      await storeUpload(upload.bookingId, { ...upload, hasFailed: true, error });
      if (!isStopped) onFailed();
      return;
    }
    if (!isStopped) await onUploaded();
    await removeUpload(upload);
  };

  return {
    getUploads,
    subscribe,
    restoreUploads: async () => {
      isStopped = false;
      const uploads = await readStoredUploads(storage);
      setUploads(uploads);
      await Promise.all(uploads.filter(({ hasFailed }) => !hasFailed).map(startUpload));
    },
    startUpload,
    removeUpload,
    stopUploads: () => {
      isStopped = true;
    },
  };
}
