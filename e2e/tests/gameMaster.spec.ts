import { renderSVG } from 'uqr';
import sharp from 'sharp';
import { cancelBookingByCode } from '../../apps/server/src/features/bookings/cancelBookingByCode';
import { fetchBooking } from '../../apps/server/test/support/bookings';
import {
  createCheckedInGame,
  createTestGame,
  createTestJpeg,
} from '../../apps/server/test/support/checkIns';
import { createTestUser } from '../../apps/server/test/support/factories';
import { FakeClock } from '../../apps/server/test/support/fakes';
import {
  blockApi,
  expectNoSeriousAxeViolations,
  getButton,
  readDeviceStorage,
  signIn,
  signOut,
  waitUntilStored,
} from '../support/app';
import { test, writeCameraVideo } from '../support/fakeCamera';
import { expect } from '../support/fixtures';

const CHECK_IN_URL_PATTERN = /\/gm\/check-ins$/;
const PHOTO_UPLOAD_URL_PATTERN = /\/finish-photo\//;

const getResult = (page, name) => page.getByRole('dialog', { name, exact: true });

function recordRequests(page, urlPattern) {
  const requests = [];
  page.on('request', (request) => urlPattern.test(request.url()) && requests.push(request));
  return requests;
}

async function chooseImage(page, buttonName, buffer) {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooserEvent).setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer });
}

async function scanImage(page, qrPayload) {
  const svgBytes = Buffer.from(renderSVG(qrPayload, { border: 4 }));
  await chooseImage(page, 'Scan an image', await sharp(svgBytes).jpeg().toBuffer());
}

function waitForCameraFrames(page, frameCount) {
  return page.locator('video').evaluate(async (video, frameCount) => {
    for (let index = 0; index < frameCount; index++) {
      await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
    }
  }, frameCount);
}

/** Lets every attempt of an upload fail while another screen is open, then reopens the panel. */
async function createFailedUpload(page, server) {
  const game = await createCheckedInGame(server);
  const uploadRequests = recordRequests(page, PHOTO_UPLOAD_URL_PATTERN);
  await page.route(PHOTO_UPLOAD_URL_PATTERN, (route) => route.abort());
  await signIn(page, game.gameMaster, '/game-master');
  await chooseImage(page, 'Upload finish photo', await createTestJpeg());
  await getButton(page, 'Back').click();
  await expect(page.getByText("A finish photo wasn't uploaded.")).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /Game Master panel/ }).click();
  await expect(page.getByText('Photo not uploaded')).toBeVisible();
  return { ...game, uploadRequests };
}

test('acceptance 10: a QR that stays in front of the camera is checked in by one request', async ({
  page,
  context,
  server,
  cameraVideoPath,
}) => {
  const { booking, user, gameMaster } = await createTestGame(server);
  await signIn(page, user, `/bookings/${booking.id}`);
  const qrCode = page.getByRole('img', { name: `QR code of booking ${booking.code}` });
  await writeCameraVideo(cameraVideoPath, await qrCode.screenshot());
  await page.goto('/profile');
  await signOut(page);

  const checkInRequests = recordRequests(page, CHECK_IN_URL_PATTERN);
  await signIn(page, gameMaster, '/profile');
  await page.getByRole('button', { name: /Game Master panel/ }).click();
  await getButton(page, 'Scan').click();
  await expect(page.getByText('We use it to read tickets')).toBeVisible();
  await context.grantPermissions(['camera']);
  await getButton(page, 'Continue').click();

  await expect(getResult(page, 'Checked in')).toContainText(`4 players · ${booking.code}`);
  await waitForCameraFrames(page, 10);
  await expect(getResult(page, 'Checked in')).toBeVisible();
  expect(checkInRequests).toHaveLength(1);
  expect((await fetchBooking(user, booking)).status).toBe('checked_in');
  await expectNoSeriousAxeViolations(page);

  await getButton(page, 'Scan next').click();
  await expect(getResult(page, 'Already checked in')).toContainText(/used at 12:0\d/);
  expect(checkInRequests).toHaveLength(2);
});

test('acceptance 11: a finish photo completes the booking, prompts a review and marks it played', async ({
  page,
  server,
}) => {
  const { booking, user, gameMaster } = await createCheckedInGame(server);
  async function getPhotoSize() {
    const { url } = (await user.api.get(`/bookings/${booking.id}/finish-photo-url`)).body;
    const { width, height } = await sharp((await server.api.get(url)).body).metadata();
    return [width, height];
  }

  await signIn(page, gameMaster, '/game-master');
  await chooseImage(page, 'Upload finish photo', Buffer.from('not an image'));
  await expect(page.getByText("We couldn't get that photo")).toBeVisible();
  const rotatedPhoto = sharp(await createTestJpeg(4032, 3024)).withMetadata({ orientation: 6 });
  await chooseImage(page, 'Upload finish photo', await rotatedPhoto.toBuffer());
  await expect(page.getByText('Completed')).toBeVisible();
  expect(await getPhotoSize()).toEqual([1200, 1600]);
  await chooseImage(page, 'Replace finish photo', await createTestJpeg(300, 200));
  await expect.poll(getPhotoSize).toEqual([300, 200]);
  await expect.poll(() => readDeviceStorage(page)).not.toContain('image/jpeg');
  await page.goto('/profile');
  await signOut(page);

  expect((await fetchBooking(user, booking)).status).toBe('completed');
  expect((await user.api.get('/me/played')).body.items).toMatchObject([{ id: booking.room.id }]);
  await signIn(page, user, '/notifications');
  await expect(page.getByRole('button', { name: /How was/ })).toHaveCount(1);
  await page.goto(`/bookings/${booking.id}`);
  const photo = page.getByRole('img', { name: 'Your finish photo' }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 300);
});

test('explains a denied camera, and shows each refusal of a scanned image file', async ({
  page,
  server,
}) => {
  const { gameMaster, booking, slot } = await createTestGame(server);
  await cancelBookingByCode({ ...server, clock: new FakeClock() }, booking.code, 'Maintenance');
  async function createQrPayload(options) {
    return (await createTestGame(server, options)).booking.qrPayload;
  }
  const { room } = slot;
  const cases = [
    [booking.qrPayload, 'Cancelled', booking.code],
    [await createQrPayload(), 'Wrong venue', /another venue\.Scan next$/],
    [
      await createQrPayload({ room, startsAt: '2027-01-11T20:00-03:00' }),
      'Wrong time',
      /opens at 19:30\..*20:00/,
    ],
    [
      await createQrPayload({ room, startsAt: '2027-01-12T12:00-03:00' }),
      'Wrong time',
      /opens at 11:30 on Tuesday/,
    ],
    [
      await createQrPayload({ room, startsAt: '2027-01-11T10:00-03:00' }),
      'Wrong time',
      /opened at 09:30.*10:00/,
    ],
    ['https://menu.example', 'Unknown code', "isn't one of our tickets"],
    ['   ', 'Unknown code', "isn't one of our tickets"],
  ];

  await signIn(page, gameMaster, '/game-master/scanner');
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Camera needed to scan' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  for (const [qrPayload, expectedTitle, expectedText] of cases) {
    await scanImage(page, qrPayload);
    await expect(getResult(page, expectedTitle)).toContainText(expectedText);
    await getButton(page, 'Scan next').click();
  }
  await chooseImage(page, 'Scan an image', await createTestJpeg());
  await expect(page.getByText("We couldn't find a QR in that image.")).toBeVisible();
});

test('retries a scan whose reply was lost with the same Idempotency-Key', async ({
  page,
  server,
}) => {
  const { gameMaster, booking, user } = await createTestGame(server);
  const checkInRequests = recordRequests(page, CHECK_IN_URL_PATTERN);
  await page.route(CHECK_IN_URL_PATTERN, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await signIn(page, gameMaster, '/game-master/scanner');
  await scanImage(page, booking.qrPayload);
  await expect(getResult(page, "Couldn't check the ticket")).toBeVisible();
  expect((await fetchBooking(user, booking)).status).toBe('checked_in');

  await page.unroute(CHECK_IN_URL_PATTERN);
  await getButton(page, 'Retry').click();
  await expect(getResult(page, 'Checked in')).toBeVisible();
  const idempotencyKeys = checkInRequests.map((request) => request.headers()['idempotency-key']);
  expect(new Set(idempotencyKeys).size).toBe(1);
});

test("reads today's list offline, and checks in manually after the outage", async ({
  page,
  server,
}) => {
  const { gameMaster, booking, user, slot } = await createTestGame(server);
  await createTestGame(server, { room: slot.room, startsAt: '2027-01-11T20:00-03:00' });
  await signIn(page, gameMaster, '/game-master');
  await expect(page.getByText('Check-in opens at 19:30.')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await waitUntilStored(page, booking.code);

  const restoreApi = await blockApi(page, server);
  await page.reload();
  await expect(page.getByText(booking.code)).toBeVisible();
  await expect(page.getByText('Showing what was saved.').last()).toBeVisible();
  await server.clock.setCurrentTime('2027-01-11T15:00-03:00');
  await restoreApi();
  await page.reload();

  await getButton(page, 'Check in').click();
  await expect(page.getByRole('dialog')).toContainText(booking.code);
  expect((await fetchBooking(user, booking)).status).toBe('confirmed');
  await getButton(page.getByRole('dialog'), 'Check in').click();
  await expect(getButton(page, 'Upload finish photo')).toBeVisible();
  expect((await fetchBooking(user, booking)).status).toBe('checked_in');
});

test('keeps a photo queued after 3 retries, across a reload and the end of the day', async ({
  page,
  server,
}) => {
  const { booking, user, uploadRequests } = await createFailedUpload(page, server);
  expect(new Set(uploadRequests.map((request) => request.url())).size).toBe(4);
  await waitUntilStored(page, 'hasFailed\\":true');

  await server.clock.setCurrentTime('2027-01-12T09:00-03:00');
  await page.unroute(PHOTO_UPLOAD_URL_PATTERN);
  await page.reload();
  await expect(page.getByText('No bookings today')).toBeVisible();
  expect(uploadRequests).toHaveLength(4);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Photo uploaded.')).toBeVisible();
  expect((await fetchBooking(user, booking)).status).toBe('completed');
});

test('resumes an upload that a reload interrupted, on any screen', async ({ page, server }) => {
  const { booking, user, gameMaster } = await createCheckedInGame(server);
  await signIn(page, gameMaster, '/game-master');
  // The first request for an upload URL never gets a reply.
  const urlPattern = /finish-photo-upload-url$/;
  let requestCount = 0;
  await page.route(urlPattern, (route) => requestCount++ > 0 && route.continue());
  await chooseImage(page, 'Upload finish photo', await createTestJpeg());
  await expect.poll(() => requestCount).toBe(1);

  await page.goto('/notifications');
  await expect.poll(async () => (await fetchBooking(user, booking)).status).toBe('completed');
});

test('deletes the queue and its photo at sign-out', async ({ page, server }) => {
  await createFailedUpload(page, server);
  await waitUntilStored(page, 'image/jpeg');
  await page.goto('/profile');
  await signOut(page);
  await expect.poll(() => readDeviceStorage(page)).not.toMatch(/image\/jpeg|photoKey/);
});

test("sends a player who opens the panel's URL to Profile", async ({ page, server }) => {
  await signIn(page, await createTestUser(server), '/game-master');
  await expect(page).toHaveURL('/profile');
  await expect(page.getByText(/Game Master|Today's bookings/)).toHaveCount(0);
});
