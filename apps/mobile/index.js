// The polyfills must be evaluated before any module that detects them.
import './src/device/native/polyfills';
import releaseJson from './release.json';
import { createNativeDeviceServices } from './src/device/native/createNativeDeviceServices';
import { parseReleaseSettings } from './src/device/native/parseReleaseSettings';
import { registerApp } from './src/registerApp';

const releaseSettings = parseReleaseSettings(releaseJson);

registerApp(createNativeDeviceServices(releaseSettings), releaseSettings.apiUrl);
