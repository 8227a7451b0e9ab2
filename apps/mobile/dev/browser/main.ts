import { mountApp, readMetaContent } from '../../browser/mountApp';
import { createBrowserDeviceServices } from '../../src/device/browser/createBrowserDeviceServices';
import { createFakeCheckoutLauncher } from '../createFakeCheckoutLauncher';
import { fakeGoogleIdentity } from '../fakeGoogleIdentity';

const apiUrl = readMetaContent('api-url');

mountApp(
  {
    ...createBrowserDeviceServices({ googleWebClientId: null }),
    checkoutLauncher: createFakeCheckoutLauncher(apiUrl),
    googleIdentity: fakeGoogleIdentity,
  },
  apiUrl,
);
