import releaseJson from '../../release.json';
import { parseReleaseSettings } from '../../src/device/native/parseReleaseSettings';

const validSettings = { ...releaseJson, apiUrl: 'https://reservas.example.com.ar' };

it('accepts release.json with an HTTPS origin', () => {
  expect(parseReleaseSettings(validSettings)).toEqual(validSettings);
});

it.each([
  'http://example.com',
  'example.com',
  'https://example.com/',
  'https://example.com/api',
  'https://user@example.com',
  '',
])('rejects apiUrl "%s" and reports the value', (apiUrl) => {
  expect(() => parseReleaseSettings({ ...validSettings, apiUrl })).toThrow(
    `Expected an HTTPS origin without a path; received "${apiUrl}"`,
  );
});

it.each([
  ['apiUrl', { apiUrl: 'https://escape-room.invalid' }],
  ['google.webClientId', { google: { webClientId: '1234', iosClientId: null } }],
  ['push.ios', { push: { android: true } }],
  ['apiURL', { apiURL: 'https://example.com' }],
])('reports an invalid %s', (fieldName, overrides) => {
  expect(() => parseReleaseSettings({ ...validSettings, ...overrides })).toThrow(fieldName);
});
