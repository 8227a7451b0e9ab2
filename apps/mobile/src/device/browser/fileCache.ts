import { DOWNLOAD_TIMEOUT_MS } from '../adapterSettings';
import type { CachedFile, FileCache } from '../DeviceServices';
import { createBlobStore } from './createBlobStore';

const blobStore = createBlobStore('escape-room-files');
const objectUrlsByFileName = new Map<string, string>();

function createCachedFile(fileName: string, blob: Blob): CachedFile {
  const uri = objectUrlsByFileName.get(fileName) ?? URL.createObjectURL(blob);
  objectUrlsByFileName.set(fileName, uri);
  return { fileName, uri };
}

function revokeObjectUrl(fileName: string): void {
  const uri = objectUrlsByFileName.get(fileName);
  if (uri) URL.revokeObjectURL(uri);
  objectUrlsByFileName.delete(fileName);
}

/** Reads from IndexedDB, because fetching the object URL would need `connect-src blob:`. */
export async function readCachedBlob(fileName: string): Promise<Blob> {
  const blob = await blobStore.readBlob(fileName);
  if (!blob) throw new Error(`fileName "${fileName}" is not in the file cache`);
  return blob;
}

export const fileCache: FileCache = {
  async findFile(fileName) {
    const blob = await blobStore.readBlob(fileName);
    return blob && createCachedFile(fileName, blob);
  },

  async downloadFile(url, fileName) {
    const response = await fetch(url, {
      cache: 'no-store',
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    if (response.status !== 200) {
      throw new Error(`Download of "${fileName}" returned status ${response.status}`);
    }
    const blob = await response.blob();
    await blobStore.writeBlob(fileName, blob);
    revokeObjectUrl(fileName);
    return createCachedFile(fileName, blob);
  },

  listFileNames: () => blobStore.listKeys(),

  async deleteFile(fileName) {
    await blobStore.deleteBlob(fileName);
    revokeObjectUrl(fileName);
  },
};
