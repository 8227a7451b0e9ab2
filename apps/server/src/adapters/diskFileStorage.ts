import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { FileStorage } from '../services/FileStorage';

export function createDiskFileStorage(storageDirectory: string): FileStorage {
  const rootDirectory = path.resolve(storageDirectory);

  function resolveKey(key: string): string {
    const filePath = path.resolve(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep)) {
      throw new Error(`key must resolve inside the storage directory; received "${key}"`);
    }
    return filePath;
  }

  return {
    async writeFile(key, content) {
      const filePath = resolveKey(key);
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o750 });
      await writeFileAtomic(filePath, content);
    },
    async readFile(key) {
      return readFile(resolveKey(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      });
    },
    async deletePath(key) {
      await rm(resolveKey(key), { recursive: true, force: true });
    },
  };
}
