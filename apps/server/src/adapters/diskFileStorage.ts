import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { FileStorage } from '../services/FileStorage';

function ignoreMissingPath(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** A process that is killed during a write leaves its content in `<filePath>.<number>`. */
async function deleteTemporaryFiles(filePath: string): Promise<void> {
  const { dir: directory, base: fileName } = path.parse(filePath);
  for (const name of (await readdir(directory).catch(ignoreMissingPath)) ?? []) {
    if (name.startsWith(`${fileName}.`)) await rm(path.join(directory, name), { force: true });
  }
}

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
      return readFile(resolveKey(key)).catch(ignoreMissingPath);
    },
    async deletePath(key) {
      await rm(resolveKey(key), { recursive: true, force: true });
      if (path.extname(key)) await deleteTemporaryFiles(resolveKey(key));
    },
  };
}
