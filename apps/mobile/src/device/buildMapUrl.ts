import type { Coordinates } from './DeviceServices';

type MapPlatform = 'android' | 'ios' | 'browser';

/** A `geo:` URI delimits its label with parentheses, which encodeURIComponent does not escape. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

export function buildMapUrl(
  platform: MapPlatform,
  { lat, lng }: Coordinates,
  label: string,
): string {
  switch (platform) {
    case 'android':
      return `geo:0,0?q=${lat},${lng}(${encodeLabel(label)})`;
    case 'ios':
      return `https://maps.apple.com/?ll=${lat},${lng}&q=${encodeLabel(label)}`;
    case 'browser':
      return `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;
  }
}
