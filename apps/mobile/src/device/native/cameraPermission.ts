import { VisionCamera } from 'react-native-vision-camera';
import type { Permission, PermissionStatus } from '../DeviceServices';

const STATUS_BY_CAMERA_STATUS = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

function getPermissionStatus(): Promise<PermissionStatus> {
  return Promise.resolve(STATUS_BY_CAMERA_STATUS[VisionCamera.cameraPermissionStatus]);
}

export const cameraPermission: Permission = {
  getPermissionStatus,
  requestPermission: () => VisionCamera.requestCameraPermission().then(getPermissionStatus),
};
