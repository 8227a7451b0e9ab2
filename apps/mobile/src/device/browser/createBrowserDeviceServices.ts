import { createDeviceLocation } from '../createDeviceLocation';
import type { DeviceServices } from '../DeviceServices';
import { cacheStorage } from './cacheStorage';
import { CheckoutView } from './CheckoutView';
import { createGoogleIdentity } from './createGoogleIdentity';
import { fileCache } from './fileCache';
import { linkOpener } from './linkOpener';
import { networkState } from './networkState';
import { PdfViewer, preloadPdfViewer } from './PdfViewer';
import { photoStore } from './photoStore';
import { qrScanner } from './qrScanner';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';

interface BrowserSettings {
  googleWebClientId: string | null;
}

export function createBrowserDeviceServices({
  googleWebClientId,
}: BrowserSettings): DeviceServices {
  return {
    secureStorage,
    cacheStorage,
    networkState,
    locale: { getLanguageTag: () => navigator.language },
    location: createDeviceLocation(navigator.geolocation),
    push: null,
    qrScanner,
    photoStore,
    fileCache,
    PdfViewer,
    preloadPdfViewer,
    shareSheet,
    linkOpener,
    checkoutLauncher: { CheckoutView },
    googleIdentity: googleWebClientId ? createGoogleIdentity(googleWebClientId) : null,
    reloadApp: () => window.location.reload(),
  };
}
