import { buildMapUrl } from '../../src/device/buildMapUrl';

const coordinates = { lat: -31.41, lng: -64.18 };
const label = 'Ñandú & Co. (Centro) #1';
const encodedLabel = '%C3%91and%C3%BA%20%26%20Co.%20%28Centro%29%20%231';

it.each([
  ['android', `geo:0,0?q=-31.41,-64.18(${encodedLabel})`],
  ['ios', `https://maps.apple.com/?ll=-31.41,-64.18&q=${encodedLabel}`],
  ['browser', 'https://www.google.com/maps/search/?api=1&query=-31.41,-64.18'],
] as const)('builds the map URL for %s', (platform, expectedUrl) => {
  expect(buildMapUrl(platform, coordinates, label)).toBe(expectedUrl);
});
