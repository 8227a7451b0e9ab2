import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import writeFileAtomic from 'write-file-atomic';
import { createDiskFileStorage } from '../../src/adapters/diskFileStorage';

it('deletes the temporary file of an interrupted write together with its file', async () => {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'escape-room-storage-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const fileStorage = createDiskFileStorage(directory);
  for (const key of ['a.jpg', 'b.jpg']) await fileStorage.writeFile(key, Buffer.from(key));
  await writeFile(writeFileAtomic._getTmpname(path.join(directory, 'a.jpg')), 'partial content');

  await fileStorage.deletePath('a.jpg');
  await fileStorage.deletePath('missing/a.jpg');

  expect(await readdir(directory)).toEqual(['b.jpg']);
});
