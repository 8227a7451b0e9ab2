import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import { PLATFORM } from './platform';

const { fs } = BlobUtil;

/** Creates the directory if it is absent, and excludes it from iCloud backups. */
export async function ensureDirectory(path: string): Promise<void> {
  await fs.mkdir(path).catch(async (error: unknown) => {
    if (!(await fs.isDir(path))) throw error;
  });
  if (PLATFORM === 'ios') await BlobUtil.ios.excludeFromBackupKey(path);
}

/** Deletes a file or a directory tree. Succeeds if path is absent. */
export async function deletePath(path: string): Promise<void> {
  await fs.unlink(path).catch(async (error: unknown) => {
    if (await fs.exists(path)) throw error;
  });
}

/**
 * Resolves to the HTTP status, or cancels the transfer and rejects after timeoutMs. The library's
 * `timeout` option does not apply to reading a download on Android.
 */
export async function waitForTransfer(
  transfer: StatefulPromise<FetchBlobResponse>,
  timeoutMs: number,
): Promise<number> {
  const timer = setTimeout(() => void transfer.cancel(), timeoutMs);
  try {
    return (await transfer).info().status;
  } finally {
    clearTimeout(timer);
  }
}
