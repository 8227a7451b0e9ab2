import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { findInviteToken, parseMainLink } from '../../src/navigation/links';
import { createTestSession } from '../support/factories';
import { createErrorReply, setUpFakeApiServer } from '../support/fakeApiServer';
import { createFakeDeviceServices } from '../support/fakeDeviceServices';
import { renderApp, signIn } from '../support/renderApp';

const api = setUpFakeApiServer();

// React Native's Jest preset replaces Linking with mock functions.
beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockClear();
});

function openLink(url) {
  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
}

it.each([
  ['escaperoom://join/a-B_1', 'a-B_1'],
  ['https://example.com/join/a-B_1?utm_source=chat#top', 'a-B_1'],
  ['https://example.com/app/join/a-B_1', 'a-B_1'],
  ['https://example.com/app/', null],
  ['https://example.com/join/%E0%A4%A', null],
  ['escaperoom://bookings/1', null],
])('finds in %s the invite token %s', (url, expectedToken) => {
  expect(findInviteToken(url)).toBe(expectedToken);
});

it('puts the tabs under a linked screen and parses its params', () => {
  expect(parseMainLink('escaperoom://checkout/r/s?date=2027-01-16&players=4').routes).toMatchObject(
    [
      { name: 'Tabs' },
      { name: 'Checkout', params: { roomId: 'r', slotId: 's', date: '2027-01-16', players: 4 } },
    ],
  );
});

it.each([
  'escaperoom://payments/p-1',
  'https://example.com/payment-return/p-1?payment_id=9&status=approved',
])('opens the payment from %s', (url) => {
  expect(parseMainLink(url)?.routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'PaymentStatus', params: { paymentId: 'p-1' } },
  ]);
});

it('opens a link that arrives while signed in', async () => {
  await renderApp(api, createFakeDeviceServices({ session: createTestSession() }));
  await screen.findByRole('button', { name: /^Profile/ });

  openLink(`${api.url}/app/profile/balance`);

  expect(await screen.findByRole('heading', { name: 'Balance history' })).toBeOnTheScreen();
});

it('shows sign-up when an invite arrives while signed out', async () => {
  await renderApp(api, createFakeDeviceServices());
  await screen.findByRole('button', { name: 'Sign in' });

  openLink('escaperoom://join/token-1');

  expect(await screen.findByRole('heading', { name: 'Create your account' })).toBeOnTheScreen();
});

it('keeps a link through a restart until sign-in', async () => {
  const device = createFakeDeviceServices();
  Linking.getInitialURL.mockResolvedValue('escaperoom://profile/balance');
  await renderApp(api, device);
  await screen.findByRole('button', { name: 'Sign in' });
  await screen.unmountAsync();

  Linking.getInitialURL.mockResolvedValue(null);
  await renderApp(api, device);
  await signIn(api, createTestSession());

  expect(await screen.findByRole('heading', { name: 'Balance history' })).toBeOnTheScreen();
});

it('keeps a link that was opened with a revoked session', async () => {
  Linking.getInitialURL.mockResolvedValue('escaperoom://profile/balance');
  api.setReplies('GET /me', createErrorReply('unauthorized'));
  await renderApp(api, createFakeDeviceServices({ session: createTestSession() }));
  await screen.findByRole('button', { name: 'Sign in' });

  await signIn(api, createTestSession());

  expect(await screen.findByRole('heading', { name: 'Balance history' })).toBeOnTheScreen();
});
