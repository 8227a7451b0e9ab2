import { buildMapUrl } from '../buildMapUrl';
import type { LinkOpener } from '../DeviceServices';

function openUrl(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
  return Promise.resolve();
}

export const linkOpener: LinkOpener = {
  openUrl,
  openMap: (coordinates, label) => openUrl(buildMapUrl('browser', coordinates, label)),
};
