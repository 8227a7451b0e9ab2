// Gradle and Xcode run this for each release build, with the platform as the only argument.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import releaseJson from '../release.json';
import { parseReleaseSettings } from '../src/device/native/parseReleaseSettings';
import { formatXcconfig, XCCONFIG_FILE } from './xcconfig';

const GOOGLE_SERVICES_FILE = path.join(__dirname, '../android/app/google-services.json');

const platform = process.argv[2];
const settings = parseReleaseSettings(releaseJson);

if (platform === 'android' && settings.push.android && !existsSync(GOOGLE_SERVICES_FILE)) {
  throw new Error('push.android is true, but android/app/google-services.json does not exist');
}
if (platform === 'ios' && readFileSync(XCCONFIG_FILE, 'utf8') !== formatXcconfig(settings)) {
  throw new Error('ios/ReleaseSettings.xcconfig does not match release.json; run `pod install`');
}
