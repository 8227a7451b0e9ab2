import { fileURLToPath } from 'node:url';
import { convertPathToUri, convertUriToPath } from '../../src/device/native/fileUri';

const path = '/data/Application Support/El Ñandú #1 100%?.pdf';

it('converts a path to a URI that a standard parser resolves to that path', () => {
  expect(fileURLToPath(convertPathToUri(path))).toBe(path);
});

it('converts a URI with or without an authority to a path', () => {
  expect(convertUriToPath(convertPathToUri(path))).toBe(path);
  expect(convertUriToPath('file:/data/photo.jpg')).toBe('/data/photo.jpg');
});
