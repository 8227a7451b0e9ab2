import BlobUtil from 'react-native-blob-util';
import { v4 as generateUuid } from 'uuid';
import { DOWNLOAD_TIMEOUT_MS } from '../adapterSettings';
import type { CachedFile, FileCache } from '../DeviceServices';
import { deletePath, ensureDirectory, waitForTransfer } from './fileSystem';
import { convertPathToUri } from './fileUri';

const { fs } = BlobUtil;

// The system can purge CacheDir, and a ticket must open offline.
const FILE_DIRECTORY = `${fs.dirs.DocumentDir}/files`;
const SHARED_COPY_DIRECTORY = `${fs.dirs.CacheDir}/shared`;

const getFilePath = (fileName: string): string => `${FILE_DIRECTORY}/${fileName}`;
const getSharedCopyPath = (fileName: string): string => `${SHARED_COPY_DIRECTORY}/${fileName}`;

function createCachedFile(fileName: string): CachedFile {
  return { fileName, uri: convertPathToUri(getFilePath(fileName)) };
}

/** Resolves to the copy's URI. react-native-share's FileProvider exposes only CacheDir. */
export async function createSharedCopy(fileName: string): Promise<string> {
  const copyPath = getSharedCopyPath(fileName);
  await ensureDirectory(SHARED_COPY_DIRECTORY);
  await deletePath(copyPath);
  await fs.cp(getFilePath(fileName), copyPath);
  return convertPathToUri(copyPath);
}

export const fileCache: FileCache = {
  findFile: async (fileName) =>
    (await fs.exists(getFilePath(fileName))) ? createCachedFile(fileName) : null,

  async downloadFile(url, fileName) {
    const temporaryPath = `${fs.dirs.CacheDir}/${generateUuid()}.download`;
    try {
      const transfer = BlobUtil.config({ path: temporaryPath }).fetch('GET', url);
      const status = await waitForTransfer(transfer, DOWNLOAD_TIMEOUT_MS);
      if (status !== 200) throw new Error(`Download of "${fileName}" returned status ${status}`);
      await ensureDirectory(FILE_DIRECTORY);
      // On iOS, mv rejects an existing destination.
      await deletePath(getFilePath(fileName));
      await fs.mv(temporaryPath, getFilePath(fileName));
      return createCachedFile(fileName);
    } finally {
      await deletePath(temporaryPath);
    }
  },

  async listFileNames() {
    await ensureDirectory(FILE_DIRECTORY);
    return fs.ls(FILE_DIRECTORY);
  },

  async deleteFile(fileName) {
    await deletePath(getSharedCopyPath(fileName));
    await deletePath(getFilePath(fileName));
  },
};
