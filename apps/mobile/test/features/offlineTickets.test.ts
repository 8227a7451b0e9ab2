import { waitFor } from '@testing-library/react-native';
import { describePdf, loadBookingFile } from '../../src/features/tickets/bookingFiles';
import { createTestBooking } from '../support/bookingFactories';
import { createTestSession } from '../support/factories';
import { setUpFakeApiServer } from '../support/fakeApiServer';
import { createFakeDeviceServices } from '../support/fakeDeviceServices';
import { renderApp, signOut } from '../support/renderApp';

const api = setUpFakeApiServer();
const booking = createTestBooking();
const PDF_NAME = 'ticket-AAAA2222-2027-01-16-2230-en.pdf';

/** Each booking is one page of the list. */
function createSignedInDevice(...bookings) {
  const session = createTestSession();
  api.setReplies('GET /me', { body: session.user });
  bookings.forEach((item, index) => {
    const nextCursor = index + 1 < bookings.length ? String(index + 1) : null;
    const cursorParameter = index === 0 ? '' : `&cursor=${index}`;
    api.setReplies(`GET /bookings?period=upcoming&limit=100${cursorParameter}`, {
      body: { items: [item], nextCursor },
    });
    api.setReplies(`GET /bookings/${item.id}/pdf-url`, { body: { url: `${api.url}/ticket.pdf` } });
  });
  return createFakeDeviceServices({ session });
}

function expectFileNames(device, expectedFileNames) {
  return waitFor(() => expect([...device.contents.fileNames]).toEqual(expectedFileNames));
}

it('stores the tickets and PDFs of every upcoming page', async () => {
  const lastBooking = createTestBooking({ code: 'CCCC4444', qrPayload: 'last-qr-payload' });
  const unpaidBooking = createTestBooking({ code: 'BBBB3333', status: 'pending_payment' });
  const device = createSignedInDevice(booking, unpaidBooking, lastBooking);
  await renderApp(api, device);
  await expectFileNames(device, [PDF_NAME, 'ticket-CCCC4444-2027-01-16-2230-en.pdf']);
  await waitFor(() =>
    expect([...device.contents.items.values()].join()).toContain('last-qr-payload'),
  );
});

it('replaces the PDF of a moved booking, deletes an obsolete one and keeps other files', async () => {
  const device = createSignedInDevice({ ...booking, startsAt: '2027-01-18T21:00:00.000Z' });
  device.contents.fileNames
    .add('other.txt')
    .add(PDF_NAME)
    .add('ticket-ZZZZ9999-2027-01-16-2230-en.pdf');
  await renderApp(api, device);
  await expectFileNames(device, ['other.txt', 'ticket-AAAA2222-2027-01-18-1800-en.pdf']);
});

it('deletes a PDF whose download finishes after sign-out', async () => {
  const device = createSignedInDevice(booking);
  const { downloadFile } = device.fileCache;
  let finishDownload;
  device.fileCache.downloadFile = (url, fileName) =>
    new Promise((resolve) => {
      finishDownload = () => resolve(downloadFile(url, fileName));
    });
  await renderApp(api, device);
  await waitFor(() => expect(finishDownload).toBeDefined());
  await signOut();

  finishDownload();

  expect([...device.contents.fileNames]).toEqual([PDF_NAME]);
  await expectFileNames(device, []);
});

it('falls back offline to a PDF in another language, but not to one with another time', async () => {
  const { fileCache, contents } = createFakeDeviceServices();
  contents.fileNames.add(PDF_NAME);
  const apiClient = { sendRequest: () => Promise.reject(new Error('offline')) };
  const dependencies = { apiClient, fileCache, isSessionActive: () => true };
  const movedBooking = { ...booking, startsAt: '2027-01-18T21:00:00.000Z' };

  expect((await loadBookingFile(dependencies, describePdf(booking, 'es'))).fileName).toBe(PDF_NAME);
  await expect(loadBookingFile(dependencies, describePdf(movedBooking, 'en'))).rejects.toThrow(
    'offline',
  );
});
