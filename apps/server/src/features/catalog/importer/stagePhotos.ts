import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_IMAGE_BYTES } from '@escape-room/contract';
import pMap from 'p-map';
import type { FileStorage } from '../../../services/FileStorage';
import { getPhotoKey, PHOTO_SIZES } from '../photoUrls';
import type { RoomValues } from './columns';
import { convertRoomPhoto } from './convertRoomPhoto';
import type { ImportLog } from './ImportLog';
import type { TableRow } from './parseRows';
import { readLimitedFile } from './readLimitedFile';

const PHOTO_CONCURRENCY = 4;

interface PhotoDirectories {
  catalogDirectory: string;
  stagingDirectory: string;
}

/** Returns the hash of the source file, which identifies the photo without converting it. */
async function stagePhoto(
  fileStorage: FileStorage,
  { catalogDirectory, stagingDirectory }: PhotoDirectories,
  photoPath: string,
): Promise<string> {
  const imageBytes = await readLimitedFile(catalogDirectory, photoPath, MAX_IMAGE_BYTES);
  const photoHash = createHash('sha256').update(imageBytes).digest('hex');
  // The thumbnail is stored last, so its presence implies the other size.
  if (await fileStorage.readFile(getPhotoKey(photoHash, 'thumbnail'))) return photoHash;

  const jpegsBySize = await convertRoomPhoto(imageBytes);
  await mkdir(path.join(stagingDirectory, photoHash), { recursive: true });
  for (const size of PHOTO_SIZES) {
    await writeFile(path.join(stagingDirectory, photoHash, size), jpegsBySize[size]);
  }
  return photoHash;
}

/** Converts the photos that fileStorage lacks into stagingDirectory. Returns each path's hash. */
export async function stagePhotos(
  fileStorage: FileStorage,
  directories: PhotoDirectories,
  roomRows: TableRow<RoomValues>[],
  log: ImportLog,
): Promise<Map<string, string>> {
  const references = roomRows.flatMap((row) =>
    (row.values.photoPaths ?? []).map((photoPath) => ({ row, photoPath })),
  );
  const promisesByPath = new Map<string, Promise<string>>();
  const hashesByPath = new Map<string, string>();
  let completedCount = 0;
  await pMap(
    references,
    async ({ row, photoPath }) => {
      const promise =
        promisesByPath.get(photoPath) ?? stagePhoto(fileStorage, directories, photoPath);
      promisesByPath.set(photoPath, promise);
      try {
        hashesByPath.set(photoPath, await promise);
      } catch (error) {
        log.reportInputError({ ...row.getLocation('photoPaths'), value: photoPath }, error);
      }
      log.reportProgress('Converting photos', ++completedCount, references.length);
    },
    { concurrency: PHOTO_CONCURRENCY },
  );
  return hashesByPath;
}

export async function storeStagedPhotos(
  fileStorage: FileStorage,
  stagingDirectory: string,
): Promise<void> {
  await pMap(
    await readdir(stagingDirectory),
    async (photoHash) => {
      for (const size of PHOTO_SIZES) {
        const jpegBytes = await readFile(path.join(stagingDirectory, photoHash, size));
        await fileStorage.writeFile(getPhotoKey(photoHash, size), jpegBytes);
      }
    },
    { concurrency: PHOTO_CONCURRENCY },
  );
}
