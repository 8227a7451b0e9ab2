import path from 'node:path';
import type { ReleaseSettings } from '../src/device/native/parseReleaseSettings';

export const XCCONFIG_FILE = path.join(__dirname, '../ios/ReleaseSettings.xcconfig');

export function formatXcconfig({ apiUrl, google }: ReleaseSettings): string {
  const reversedClientId = google?.iosClientId?.split('.').reverse().join('.');
  return [
    '// Generated from release.json by `pod install`.',
    `APP_LINK_HOST = ${new URL(apiUrl).hostname}`,
    // App Store Connect rejects an empty URL scheme.
    `GOOGLE_URL_SCHEME = ${reversedClientId ?? '$(PRODUCT_BUNDLE_IDENTIFIER)'}`,
    '',
  ].join('\n');
}
