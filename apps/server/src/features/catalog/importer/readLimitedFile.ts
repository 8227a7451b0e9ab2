import { readFile, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { CatalogInputError } from './ImportLog';

export function formatMebibytes(byteCount: number): string {
  return `${byteCount / 2 ** 20} MiB`;
}

/** Reads a regular file of at most maxBytes that is inside directory once links are resolved. */
export async function readLimitedFile(
  directory: string,
  relativePath: string,
  maxBytes: number,
): Promise<Buffer> {
  try {
    const filePath = await realpath(path.resolve(directory, relativePath));
    if (!filePath.startsWith(path.join(await realpath(directory), path.sep))) {
      throw new CatalogInputError('must be inside the catalog directory');
    }
    const stats = await stat(filePath);
    if (!stats.isFile()) throw new CatalogInputError('must be a regular file');
    if (stats.size > maxBytes) {
      throw new CatalogInputError(
        `exceeds the limit of ${formatMebibytes(maxBytes)}; it has ${stats.size} bytes`,
      );
    }
    return await readFile(filePath);
  } catch (cause) {
    if (cause instanceof CatalogInputError) throw cause;
    const { code } = cause as NodeJS.ErrnoException;
    throw new CatalogInputError(
      code === 'ENOENT' ? 'file not found in the catalog directory' : `cannot be read (${code})`,
      { cause },
    );
  }
}
