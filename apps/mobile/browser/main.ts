import * as z from 'zod';
import { createBrowserDeviceServices } from '../src/device/browser/createBrowserDeviceServices';
import { mountApp, readMetaContent } from './mountApp';

// Otherwise zod probes for eval, which is a violation of the Content Security Policy.
z.config({ jitless: true });

const googleWebClientId = readMetaContent('google-web-client-id') || null;

mountApp(createBrowserDeviceServices({ googleWebClientId }), window.location.origin);
