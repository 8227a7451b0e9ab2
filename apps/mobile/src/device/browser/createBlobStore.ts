import { clear, createStore, del, get, keys, set } from 'idb-keyval';

interface BlobStore {
  readBlob(key: string): Promise<Blob | null>;
  writeBlob(key: string, blob: Blob): Promise<void>;
  listKeys(): Promise<string[]>;
  deleteBlob(key: string): Promise<void>;
  deleteAllBlobs(): Promise<void>;
}

/** Safari's private mode stores an ArrayBuffer in IndexedDB but rejects a Blob. */
interface SerializedBlob {
  bytes: ArrayBuffer;
  mimeType: string;
}

export function createBlobStore(databaseName: string): BlobStore {
  const store = createStore(databaseName, 'blobs');
  return {
    async readBlob(key) {
      const record = await get<SerializedBlob>(key, store);
      return record ? new Blob([record.bytes], { type: record.mimeType }) : null;
    },
    async writeBlob(key, blob) {
      const record: SerializedBlob = { bytes: await blob.arrayBuffer(), mimeType: blob.type };
      await set(key, record, store);
    },
    listKeys: () => keys<string>(store),
    deleteBlob: (key) => del(key, store),
    deleteAllBlobs: () => clear(store),
  };
}
