import { readdir, stat, symlink } from 'node:fs/promises';
import path from 'node:path';
import { MAX_IMAGE_BYTES } from '@escape-room/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  createCatalogDirectory,
  getSampleDirectory,
  importDirectory,
  importFiles,
  NO_CHANGES,
  readCleanFile,
} from '../support/catalogFiles';
import { startTestServer } from '../support/testServer';

const [header, basementRow] = (await readCleanFile('rooms')).split('\n');
let server;

beforeAll(async () => {
  server = await startTestServer();
  await importDirectory(server, getSampleDirectory('clean'));
});
afterAll(() => server.close());

const createRoomsCsv = (photos) => `${header},photos\n${basementRow},${photos}`;
const importPhotos = (photos, files = {}, options = {}) =>
  importFiles(server, { 'rooms.csv': createRoomsCsv(photos), ...files }, options);
const createImage = (background, options = {}) =>
  sharp({ create: { width: 40, height: 30, channels: 3, background, ...options } });
const createSvg = (content, sidePx = 100) =>
  `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xi="http://www.w3.org/2001/XInclude" width="${sidePx}" height="${sidePx}">${content}</svg>`;
const listStoredFiles = () => readdir(server.storageDirectory, { recursive: true });

async function getRoom() {
  const { body } = await server.api.get('/rooms?type=horror');
  return (await server.api.get(`/rooms/${body.items[0].id}`)).body;
}

it('serves each photo as an immutable, upright JPEG', async () => {
  await importPhotos('fotos\\a.jpg | b.svg', {
    'fotos/a.jpg': await createImage('red', { width: 2000, height: 1500 })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
    'b.svg': createSvg('<circle r="50"/>'),
  });
  const responses = await Promise.all((await getRoom()).photos.map((url) => server.api.get(url)));
  expect(await Promise.all(responses.map(({ body }) => sharp(body).metadata()))).toMatchObject([
    { format: 'jpeg', width: 1200, height: 1600 },
    { format: 'jpeg', width: 100, height: 100 },
  ]);
  expect(Object.fromEntries(responses[1].headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': expect.stringContaining('immutable'),
  });
});

it('returns 404 for an unknown photo, and 400 for a path in place of its hash', async () => {
  expect((await server.api.get(`/room-photos/${'0'.repeat(64)}/full.jpg`)).status).toBe(404);
  expect((await server.api.get('/room-photos/..%2Favatars/full.jpg')).status).toBe(400);
});

it('keeps the thumbnail of noise within 60 kB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 200 };
  await importPhotos('a.png', {
    'a.png': await createImage('grey', { width: 900, height: 900, noise }).png().toBuffer(),
  });
  const { body } = await server.api.get((await getRoom()).thumbnailUrl);
  const { width, height } = await sharp(body).metadata();
  expect(width).toBe(height);
  expect(body.length).toBeLessThanOrEqual(60_000);
});

it('does not rewrite an unchanged photo, even under another name', async () => {
  const bytes = await createImage('green').webp().toBuffer();
  await importPhotos('a.webp', { 'a.webp': bytes });
  const filePath = path.join(
    server.storageDirectory,
    new URL((await getRoom()).photos[0]).pathname,
  );
  const { ino, mtimeMs } = await stat(filePath);
  expect((await importPhotos('b.webp', { 'b.webp': bytes })).summary).toBe(NO_CHANGES);
  expect(await stat(filePath)).toMatchObject({ ino, mtimeMs });
});

it('stores no photo in a dry run or a failed import', async () => {
  const storedFiles = await listStoredFiles();
  const files = {
    'valid.png': await createImage('blue').png().toBuffer(),
    'text.jpg': 'not an image',
    'wide.svg': createSvg('', 9000),
    'large.jpg': Buffer.alloc(MAX_IMAGE_BYTES + 1),
  };
  expect((await importPhotos('valid.png', files, { isDryRun: true })).summary).toContain(
    '~ sotano: photos',
  );
  const { errors } = await importPhotos([...Object.keys(files), 'absent.jpg'].join('|'), files);
  expect(errors.sort()).toEqual([
    expect.stringMatching(/row 2, column photos, value "absent.jpg": file not found/),
    expect.stringMatching(/"large.jpg".*15 MiB/),
    expect.stringMatching(/"text.jpg".*JPEG, PNG/),
    expect.stringMatching(/"wide.svg".*64 megapixels/),
  ]);
  expect(await listStoredFiles()).toEqual(storedFiles);
});

it('refuses a relative path, an absolute path and a link that leave the directory', async () => {
  const otherDirectory = await createCatalogDirectory({ 'a.svg': createSvg('') });
  const otherPath = path.join(otherDirectory, 'a.svg');
  const directory = await createCatalogDirectory({
    'rooms.csv': createRoomsCsv(`../${path.basename(otherDirectory)}/a.svg|${otherPath}|link.svg`),
  });
  await symlink(otherPath, path.join(directory, 'link.svg'));
  expect((await importDirectory(server, directory)).errors).toEqual(
    Array(3).fill(expect.stringContaining('must be inside the catalog directory')),
  );
});

it('renders an SVG without the files that it refers to', async () => {
  const images = {
    'black.png': await createImage('black').png().toBuffer(),
    'black.svg': createSvg('<rect width="100" height="100"/>'),
  };
  const otherDirectory = await createCatalogDirectory(images);
  const svg = createSvg(`
    <image width="100" height="100" href="black.png"/>
    <image width="100" height="100" href="file://${otherDirectory}/black.png"/>
    <xi:include href="file://${otherDirectory}/black.svg"><xi:fallback/></xi:include>`);
  expect((await importPhotos('a.svg', { ...images, 'a.svg': svg })).errors).toEqual([]);
  const { body } = await server.api.get((await getRoom()).photos[0]);
  expect((await sharp(body).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});
