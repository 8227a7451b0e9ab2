import { buildMapUrl } from '../buildMapUrl';
import type { LinkOpener } from '../DeviceServices';

function openUrl(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
  return Promise.resolve();
}

export const linkOpener: LinkOpener = {
  openUrl,
  openFileUrl(url) {
    // A navigation that ends in a download leaves the current document loaded.
    window.location.assign(url);
    return Promise.resolve();
  },
  openMap: (coordinates, label) => openUrl(buildMapUrl('browser', coordinates, label)),
};
