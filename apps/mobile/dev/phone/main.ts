// The polyfills must be evaluated before any module that detects them.
import '../../src/device/native/polyfills';
import { createNativeDeviceServices } from '../../src/device/native/createNativeDeviceServices';
import { registerApp } from '../../src/registerApp';
import { createFakeCheckoutLauncher } from '../createFakeCheckoutLauncher';
import { fakeGoogleIdentity } from '../fakeGoogleIdentity';

// The iOS simulator shares the host's loopback interface; Android reaches it by `adb reverse`.
const API_URL = 'http://localhost:3000';

registerApp(
  {
    ...createNativeDeviceServices({ google: null, push: { android: false, ios: false } }),
    checkoutLauncher: createFakeCheckoutLauncher(API_URL),
    googleIdentity: fakeGoogleIdentity,
  },
  API_URL,
);
