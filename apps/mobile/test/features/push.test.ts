import { addDays } from '@escape-room/i18n';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestInboxPage, createTestPush, createTestSession } from '../support/factories';
import { createErrorReply, setUpFakeApiServer } from '../support/fakeApiServer';
import { createFakeDeviceServices, createFakePushReceiver } from '../support/fakeDeviceServices';
import { pressButton, renderApp, signIn, signOut } from '../support/renderApp';

const EXPLANATION_TITLE = "Don't miss your game";
const TOKEN_ROUTE = 'PUT /me/device-tokens/';
const api = setUpFakeApiServer();

function createSignedInDevice(pushOptions, unreadCount = 0) {
  const session = createTestSession();
  api.setReplies('GET /me', { body: session.user });
  api.setReplies('GET /notifications', { body: createTestInboxPage(unreadCount) });
  return createFakeDeviceServices({ session, push: createFakePushReceiver(pushOptions) });
}

async function waitForRequests(routePrefix, expectedCount) {
  await waitFor(() => expect(api.listRequests(routePrefix)).toHaveLength(expectedCount));
  return api.listRequests(routePrefix);
}

describe('push permission', () => {
  it('is explained before the system prompt, and granting it registers the token', async () => {
    const device = createSignedInDevice({}, 1);
    await renderApp(api, device);

    await screen.findByText(EXPLANATION_TITLE);
    expect(device.push.requestPermission).not.toHaveBeenCalled();
    expect(api.listRequests(TOKEN_ROUTE)).toEqual([]);
    await pressButton('Continue');

    const [request] = await waitForRequests(TOKEN_ROUTE, 1);
    expect(request.body).toEqual({ platform: 'android', token: 'first-push-token' });
    expect(screen.queryByText(EXPLANATION_TITLE)).toBeNull();
  });

  it('is not offered again after "Not now" and a restart, except from the inbox', async () => {
    const device = createSignedInDevice({}, 1);
    await renderApp(api, device);
    await pressButton('Not now');
    await screen.unmountAsync();

    await renderApp(api, device);
    await pressButton('Notifications, 1 unread');
    await screen.findByText('Booking confirmed');
    expect(screen.queryByText(EXPLANATION_TITLE)).toBeNull();
    await pressButton('Turn on');

    expect(await screen.findByText(EXPLANATION_TITLE)).toBeOnTheScreen();
    expect(device.push.requestPermission).not.toHaveBeenCalled();
  });

  it('is explained only after an open sheet has closed, since iOS presents one modal', async () => {
    const device = createSignedInDevice({});
    await renderApp(api, device);
    await pressButton(/^City/);
    await screen.findByRole('heading', { name: 'City' });

    api.setReplies('GET /notifications', { body: createTestInboxPage(1) });
    act(() => device.push.receivePush());
    await screen.findByLabelText('Notifications, 1 unread');
    expect(screen.queryByText(EXPLANATION_TITLE)).toBeNull();
    await pressButton('Close');

    expect(await screen.findByText(EXPLANATION_TITLE)).toBeOnTheScreen();
  });

  it('falls back to the inbox, with a link to the settings, when it is denied', async () => {
    const device = createSignedInDevice({ promptResult: 'denied' }, 1);
    await renderApp(api, device);
    await pressButton('Continue');
    await pressButton('Notifications, 1 unread');
    await pressButton('Open settings');

    expect(await screen.findByText('Booking confirmed')).toBeOnTheScreen();
    expect(device.linkOpener.openSettings).toHaveBeenCalledTimes(1);
    expect(api.listRequests(TOKEN_ROUTE)).toEqual([]);
  });
});

describe('device token', () => {
  it('keeps one installation id across a rotation and a change of account', async () => {
    const device = createSignedInDevice({ permissionStatus: 'granted' });
    const nextSession = createTestSession();
    await renderApp(api, device);
    await waitForRequests(TOKEN_ROUTE, 1);

    act(() => device.push.rotateToken({ platform: 'android', token: 'rotated-push-token' }));
    await waitForRequests(TOKEN_ROUTE, 2);
    await signOut();
    await signIn(api, nextSession);

    const requests = await waitForRequests(TOKEN_ROUTE, 3);
    expect(new Set(requests.map(({ route }) => route)).size).toBe(1);
    expect(requests[1].body.token).toBe('rotated-push-token');
    expect(requests[2].headers.authorization).toBe(`Bearer ${nextSession.token}`);
  });

  it('is sent again on reconnection if saving it failed', async () => {
    const device = createSignedInDevice({ permissionStatus: 'granted' });
    device.contents.items.set('installationId', 'installation-1');
    api.setReplies(`${TOKEN_ROUTE}installation-1`, createErrorReply('internal_error'), {});
    await renderApp(api, device);

    await waitFor(() => {
      device.setIsOnline(false);
      device.setIsOnline(true);
      expect(api.listRequests(TOKEN_ROUTE)).toHaveLength(2);
    });
  });
});

describe('push message', () => {
  it('updates the unread badge when it arrives in the foreground', async () => {
    const device = createSignedInDevice({ permissionStatus: 'granted' }, 1);
    await renderApp(api, device);
    await screen.findByLabelText('Notifications, 1 unread');

    api.setReplies('GET /notifications', { body: createTestInboxPage(2) });
    act(() => device.push.receivePush());

    expect(await screen.findByLabelText('Notifications, 2 unread')).toBeOnTheScreen();
  });

  it('opens its screen and is marked as read when it is tapped', async () => {
    const device = createSignedInDevice({ permissionStatus: 'granted' }, 1);
    const pushData = createTestPush();
    await renderApp(api, device);
    await screen.findByLabelText('Notifications, 1 unread');

    act(() => device.push.openPush(pushData));

    expect(await screen.findByRole('heading', { name: 'Balance history' })).toBeOnTheScreen();
    await waitForRequests(`POST /notifications/${pushData.notificationId}/read`, 1);
  });

  it('opens the room on the date of a slot alert', async () => {
    const device = createSignedInDevice({ permissionStatus: 'granted' }, 1);
    const date = addDays(new Date().toISOString(), 5);
    const pushData = { ...createTestPush(), kind: 'slot_available', refType: 'room', date };
    await renderApp(api, device);
    await screen.findByLabelText('Notifications, 1 unread');

    act(() => device.push.openPush(pushData));

    await waitFor(() =>
      expect(api.listRequests('GET /rooms/').map(({ url }) => url)).toContain(
        `/rooms/${pushData.refId}/slots?date=${date}`,
      ),
    );
  });

  it('opens its screen over the tabs from a cold start, and not again for the next account', async () => {
    const device = createSignedInDevice({
      permissionStatus: 'granted',
      initialPush: createTestPush(),
    });
    await renderApp(api, device);

    await screen.findByRole('heading', { name: 'Balance history' });
    await pressButton('Back');
    await signOut();
    await signIn(api, createTestSession());
    await waitForRequests(TOKEN_ROUTE, 2);

    expect(screen.queryByRole('heading', { name: 'Balance history' })).toBeNull();
    expect(api.listRequests('POST /notifications/')).toHaveLength(1);
  });

  it('opens its screen when its tap recreates the Android activity of a running process', async () => {
    const device = createSignedInDevice({ permissionStatus: 'granted' }, 1);
    await renderApp(api, device);
    await screen.findByLabelText('Notifications, 1 unread');
    await screen.unmountAsync();

    const pushData = createTestPush();
    device.push.getInitialPush = async () => pushData;
    await renderApp(api, device);

    expect(await screen.findByRole('heading', { name: 'Balance history' })).toBeOnTheScreen();
  });
});

it('omits an inbox item whose kind is newer than the app', async () => {
  const device = createSignedInDevice({ permissionStatus: 'granted' });
  const inboxPage = createTestInboxPage(2);
  inboxPage.items[0].kind = 'unknown_kind';
  api.setReplies('GET /notifications', { body: inboxPage });
  await renderApp(api, device);

  await pressButton('Notifications, 2 unread');

  expect(await screen.findByText('Booking confirmed')).toBeOnTheScreen();
});
