import { createBrowserDeviceServices } from '../src/device/browser/createBrowserDeviceServices';
import { mountApp, readMetaContent } from './mountApp';

const googleWebClientId = readMetaContent('google-web-client-id') || null;

mountApp(createBrowserDeviceServices({ googleWebClientId }), window.location.origin);
