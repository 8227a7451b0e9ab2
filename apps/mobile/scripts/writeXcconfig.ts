// The Podfile runs this, because Info.plist and the entitlements can expand only build settings.
import { writeFileSync } from 'node:fs';
import releaseJson from '../release.json';
import { formatXcconfig, XCCONFIG_FILE } from './xcconfig';

writeFileSync(XCCONFIG_FILE, formatXcconfig(releaseJson));
