import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestSession } from '../support/factories';
import { setUpFakeApiServer } from '../support/fakeApiServer';
import { createFakeDeviceServices } from '../support/fakeDeviceServices';
import { pressButton, renderApp } from '../support/renderApp';

const api = setUpFakeApiServer();

/** Renders the panel on a phone, with one booking. The camera prompt resolves to `denied`. */
async function renderPanel({
  cameraStatus = 'granted',
  status = 'checked_in',
  uploadStatus = 204,
}) {
  const booking = {
    id: randomUUID(),
    code: 'ABCD2345',
    status,
    startsAt: new Date().toISOString(),
    endsAt: new Date().toISOString(),
    players: 4,
    bookerName: 'Bruno Díaz',
    checkedInAt: null,
    checkedInBy: null,
    finishPhotoUpdatedAt: null,
    gameResult: null,
    room: {
      id: randomUUID(),
      name: 'El Sótano',
      type: 'horror',
      durationMin: 60,
      thumbnailUrl: null,
    },
    venue: { id: randomUUID(), name: 'La Llave Maestra', timeZone: 'America/Argentina/Cordoba' },
  };
  const session = createTestSession({ isGameMaster: true, gmVenueIds: [booking.venue.id] });
  api.setReplies('GET /me', { body: session.user });
  api.setReplies('GET /gm/bookings', { body: { items: [booking], nextCursor: null } });
  api.setReplies(`POST /gm/bookings/${booking.id}/finish-photo-upload-url`, {
    body: { url: `${api.url}/upload`, expiresAt: booking.endsAt },
  });
  const qrScanner = {
    getPermissionStatus: async () => cameraStatus,
    requestPermission: jest.fn(async () => (cameraStatus = 'denied')),
  };
  const photoStore = {
    async capturePhoto() {
      if (cameraStatus === 'granted') return 'photo-key';
      await qrScanner.requestPermission();
      throw new Error('The camera permission is not granted');
    },
    uploadPhoto: jest.fn(async () => uploadStatus),
  };
  const deviceServices = createFakeDeviceServices({ session, qrScanner, photoStore });
  await renderApp(api, deviceServices);
  await pressButton(/^Profile/);
  await pressButton(/Game Master panel/);
  return { ...deviceServices, booking };
}

it.each([
  ['Scan', 'Camera needed to scan'],
  ['Upload finish photo', 'Camera needed for the photo'],
])(
  'explains the camera before "%s", and links to the settings after a denial',
  async (buttonName, expectedTitle) => {
    const { qrScanner, linkOpener } = await renderPanel({ cameraStatus: 'undetermined' });
    await pressButton(buttonName);
    await screen.findByText('Allow the camera');
    expect(qrScanner.requestPermission).not.toHaveBeenCalled();
    await pressButton('Continue');
    await screen.findByText(expectedTitle);
    await pressButton('Open settings');
    expect(linkOpener.openSettings).toHaveBeenCalledTimes(1);
  },
);

it('shows why the server refused a photo, without retrying it', async () => {
  const { photoStore } = await renderPanel({ uploadStatus: 400 });
  await pressButton('Upload finish photo');
  await screen.findByText("We couldn't read that image. Try another photo.");
  expect(photoStore.uploadPhoto).toHaveBeenCalledTimes(1);
});

it('keeps the dialog open with the reason for a refused manual check-in', async () => {
  const { booking } = await renderPanel({ status: 'confirmed' });
  api.setReplies('POST /gm/check-ins', { body: { checkInStatus: 'cancelled', booking } });
  await pressButton('Check in');
  await screen.findByText('Check in without scanning?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Check in' }).at(-1));
  await screen.findByText('This ticket is no longer valid.');
  expect(api.listRequests('POST /gm/check-ins')).toMatchObject([
    { body: { bookingId: booking.id } },
  ]);
});
