import BarcodeScanning, { BarcodeFormat } from '@react-native-ml-kit/barcode-scanning';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraPhotoOutput,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { ScannerViewProps } from '../DeviceServices';
import { useScanLoop } from '../useScanLoop';
import { deletePath } from './fileSystem';
import { convertPathToUri } from './fileUri';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The ML Kit module accepts an image URI, not a camera frame. */
async function scanFrame(photoOutput: CameraPhotoOutput): Promise<string | null> {
  const { filePath } = await photoOutput.capturePhotoToFile({ enableShutterSound: false }, {});
  try {
    const barcodes = await BarcodeScanning.scan(convertPathToUri(filePath));
    return barcodes.find(({ format }) => format === BarcodeFormat.QR_CODE)?.value ?? null;
  } finally {
    await deletePath(filePath);
  }
}

export function ScannerView({ isActive, onFrameDecoded, onError }: ScannerViewProps): ReactElement {
  const [isRunning, setIsRunning] = useState(false);
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isInForeground = appState !== 'background';
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useScanLoop(() => scanFrame(photoOutput), {
    isActive: isActive && isInForeground && isRunning,
    onFrameDecoded,
    onError,
  });

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isInForeground}
      outputs={[photoOutput]}
      resizeMode="cover"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
