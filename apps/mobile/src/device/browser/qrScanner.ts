import type { QrScanner } from '../DeviceServices';
import { closeCamera, openCamera } from './camera';
import { decodeQrCode } from './decodeQrCode';
import { pickImageFile } from './pickImageFile';
import { ScannerView } from './ScannerView';

export const qrScanner: QrScanner = {
  ScannerView,

  async getPermissionStatus() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  async requestPermission() {
    try {
      closeCamera(await openCamera());
      return 'granted';
    } catch {
      return 'denied';
    }
  },

  async scanImageFile() {
    const file = await pickImageFile('library');
    return file && { payload: await decodeQrCode(file) };
  },
};
