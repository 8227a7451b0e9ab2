import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import { getLocales } from 'react-native-localize';
import { createDeviceLocation } from '../createDeviceLocation';
import type { DeviceServices } from '../DeviceServices';
import { cameraPermission } from './cameraPermission';
import { CheckoutView } from './CheckoutView';
import { createGoogleIdentity } from './createGoogleIdentity';
import { createInstallationSecureStorage } from './createInstallationSecureStorage';
import { createPushReceiver } from './createPushReceiver';
import { fileCache } from './fileCache';
import { linkOpener } from './linkOpener';
import type { ReleaseSettings } from './parseReleaseSettings';
import { PdfViewer } from './PdfViewer';
import { photoStore } from './photoStore';
import { PLATFORM } from './platform';
import { ScannerView } from './ScannerView';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';

export function createNativeDeviceServices({
  google,
  push,
}: Omit<ReleaseSettings, 'apiUrl'>): DeviceServices {
  // On iOS, the reachability check polls a Google server; only isConnected is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    secureStorage: createInstallationSecureStorage(secureStorage, AsyncStorage),
    // The default instance excludes its directory from iCloud backups.
    cacheStorage: AsyncStorage,
    networkState: {
      subscribe: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    locale: { getLanguageTag: () => getLocales()[0]?.languageTag ?? 'und' },
    location: createDeviceLocation(Geolocation),
    push: push[PLATFORM] ? createPushReceiver(AsyncStorage) : null,
    qrScanner: { ...cameraPermission, ScannerView },
    photoStore,
    fileCache,
    PdfViewer,
    shareSheet,
    linkOpener,
    checkoutLauncher: { CheckoutView },
    googleIdentity: google && createGoogleIdentity(google),
  };
}
