import { Linking } from 'react-native';
import { buildMapUrl } from '../buildMapUrl';
import type { LinkOpener } from '../DeviceServices';
import { PLATFORM } from './platform';

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const linkOpener: LinkOpener = {
  openUrl,
  openFileUrl: openUrl,
  // Android rejects a `geo:` URI if no map app is installed.
  openMap: (coordinates, label) =>
    openUrl(buildMapUrl(PLATFORM, coordinates, label)).catch(() =>
      openUrl(buildMapUrl('browser', coordinates, label)),
    ),
  openSettings: () => Linking.openSettings(),
};
