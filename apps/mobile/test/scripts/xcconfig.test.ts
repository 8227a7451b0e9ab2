import { formatXcconfig } from '../../scripts/xcconfig';

const settings = {
  apiUrl: 'https://reservas.example.com:8443',
  google: null,
  push: { android: false, ios: false },
};

it('derives the app link host and the reversed Google client id', () => {
  const google = {
    webClientId: '1-web.apps.googleusercontent.com',
    iosClientId: '1-ios.apps.googleusercontent.com',
  };
  const lines = formatXcconfig({ ...settings, google }).split('\n');
  expect(lines).toContain('APP_LINK_HOST = reservas.example.com');
  expect(lines).toContain('GOOGLE_URL_SCHEME = com.googleusercontent.apps.1-ios');
});

it('uses the bundle id as the URL scheme if Google sign-in is not configured', () => {
  expect(formatXcconfig(settings)).toContain('GOOGLE_URL_SCHEME = $(PRODUCT_BUNDLE_IDENTIFIER)');
});
