import { readdir } from 'node:fs/promises';
import { DAY_MS, MAX_IMAGE_BYTES, MINUTE_MS } from '@escape-room/contract';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { cancelBookingByCode } from '../../src/features/bookings/cancelBookingByCode';
import {
  grantGameMaster,
  revokeGameMaster,
} from '../../src/features/checkIns/gameMasterPermissions';
import { expectApiError, fetchBooking, listInboxItems } from '../support/bookings';
import {
  createCheckedInGame,
  createTestGame,
  createTestJpeg,
  scanTicket,
} from '../support/checkIns';
import { createTestUser, createTestVenue } from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const jpegBytes = await createTestJpeg();
afterAll(() => server.close());
beforeEach(() => server.clock.setCurrentTime('2027-01-11T22:00:00-03:00'));

function requestUploadUrl({ gameMaster, booking }) {
  return gameMaster.api.post(`/gm/bookings/${booking.id}/finish-photo-upload-url`);
}

async function getUploadUrl(game) {
  return (await requestUploadUrl(game)).body.url;
}

async function uploadPhoto(game, imageBytes = jpegBytes) {
  return server.api.put(await getUploadUrl(game), imageBytes, { 'content-type': 'image/jpeg' });
}

function requestDownloadUrl(user, booking) {
  return user.api.get(`/bookings/${booking.id}/finish-photo-url`);
}

async function downloadPhoto(user, booking) {
  const response = await server.api.get((await requestDownloadUrl(user, booking)).body.url);
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  return sharp(response.body);
}

async function listPhotoPaths({ user }) {
  const paths = await readdir(server.storageDirectory, { recursive: true });
  return paths.filter((path) => path.includes(`${user.id}/finish-photos/`));
}

async function listReviewPrompts(user) {
  return (await listInboxItems(server, user)).filter(({ kind }) => kind === 'review_prompt');
}

function listPlayedMarks(user) {
  return server.database
    .selectFrom('playedRooms')
    .select(['roomId', 'playedOn'])
    .where('userId', '=', user.id)
    .execute();
}

function markUserDeleted(user) {
  return server.database
    .updateTable('users')
    .set({ deletionRequestedAt: server.clock.getCurrentTime() })
    .where('id', '=', user.id)
    .execute();
}

async function expectNothingStored(game, status = 'checked_in') {
  const booking = await fetchBooking(game.user, game.booking);
  expect(booking).toMatchObject({ status, finishPhotoUpdatedAt: null });
  expect(await listPhotoPaths(game)).toEqual([]);
  expect(await listReviewPrompts(game.user)).toEqual([]);
}

describe('automatic completion', () => {
  it('completes a checked_in booking once, 24 hours after the game ends', async () => {
    const game = await createCheckedInGame(server);
    const unattendedGame = await createTestGame(server);
    const { user, booking } = game;
    server.clock.setCurrentTime(Date.parse(booking.endsAt) + DAY_MS - 1);
    await server.jobRunner.runAllJobs();
    expect((await fetchBooking(user, booking)).status).toBe('checked_in');

    server.clock.advanceTime(1);
    await Promise.all([server.jobRunner.runAllJobs(), server.jobRunner.runAllJobs()]);
    expect((await fetchBooking(user, booking)).status).toBe('completed');
    expect(await listPlayedMarks(user)).toMatchObject([{ playedOn: '2027-01-11' }]);
    expect(await listReviewPrompts(user)).toHaveLength(1);
    await expectNothingStored(unattendedGame, 'confirmed');

    expect((await uploadPhoto(game)).status).toBe(204);
    expect(await listReviewPrompts(user)).toHaveLength(1);
  });
});

describe('upload', () => {
  it('completes the booking, marks every ticket holder and prompts only the booker', async () => {
    const member = await createTestUser(server);
    const game = await createCheckedInGame(server, { members: [member] });
    const { booking, user, gameMaster } = game;
    expect((await uploadPhoto(game)).status).toBe(204);

    for (const ticketHolder of [user, member]) {
      expect(await fetchBooking(ticketHolder, booking)).toMatchObject({
        status: 'completed',
        finishPhotoUpdatedAt: '2027-01-12T01:00:00.000Z',
      });
      expect(await listPlayedMarks(ticketHolder)).toEqual([
        { roomId: booking.room.id, playedOn: '2027-01-11' },
      ]);
      expect((await (await downloadPhoto(ticketHolder, booking)).metadata()).width).toBe(64);
    }
    expect(await listReviewPrompts(user)).toMatchObject([{ refId: booking.id }]);
    expect(await listReviewPrompts(member)).toEqual([]);
    expect((await scanTicket(gameMaster, booking)).body.checkInStatus).toBe('already_checked_in');
  });

  it('stores 4032x3024 with EXIF orientation 6 and GPS tags as upright 1200x1600 without metadata', async () => {
    const game = await createCheckedInGame(server);
    // Orientation 6 displays the stored left half, which is white here, as the top half.
    const imageBytes = await sharp({
      create: { width: 2016, height: 3024, channels: 3, background: 'white' },
    })
      .extend({ right: 2016, background: 'black' })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '31/1 24/1 36/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(imageBytes).metadata()).toMatchObject({ width: 4032, orientation: 6 });
    await uploadPhoto(game, imageBytes);

    const photo = await downloadPhoto(game.user, game.booking);
    const { width, height, orientation, exif, icc, xmp, iptc } = await photo.metadata();
    expect({ width, height, orientation, exif, icc, xmp, iptc }).toEqual({
      width: 1200,
      height: 1600,
    });
    const pixels = await photo.greyscale().raw().toBuffer();
    const cornerPixels = [0, width - 1, -width, -1].map((index) => pixels.at(index));
    expect(cornerPixels).toEqual([255, 255, 0, 0]);
  });

  it('keeps one file and one review prompt after concurrent uploads and a replacement', async () => {
    const game = await createCheckedInGame(server);
    const responses = await Promise.all(Array.from({ length: 4 }, () => uploadPhoto(game)));
    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
    server.clock.advanceTime(MINUTE_MS);
    await uploadPhoto(game, await createTestJpeg(300, 200));

    expect((await (await downloadPhoto(game.user, game.booking)).metadata()).width).toBe(300);
    const { finishPhotoUpdatedAt } = await fetchBooking(game.user, game.booking);
    expect(finishPhotoUpdatedAt).toBe('2027-01-12T01:01:00.000Z');
    expect(await listPhotoPaths(game)).toHaveLength(1);
    expect(await listReviewPrompts(game.user)).toHaveLength(1);
  });

  it('keeps the previous photo when its replacement is refused', async () => {
    const game = await createCheckedInGame(server);
    await uploadPhoto(game);
    expectApiError(await uploadPhoto(game, Buffer.from('text')), 400, 'invalid_image');
    expect((await (await downloadPhoto(game.user, game.booking)).metadata()).width).toBe(64);
  });

  it('completes the booking and stores no photo if every ticket holder is deleted', async () => {
    const game = await createCheckedInGame(server);
    await markUserDeleted(game.user);
    await uploadPhoto(game);
    expect((await game.gameMaster.api.get('/gm/bookings')).body.items).toMatchObject([
      { status: 'completed', bookerName: null, finishPhotoUpdatedAt: null },
    ]);
    expect(await listPhotoPaths(game)).toEqual([]);
  });
});

describe('refused upload', () => {
  it('issues no URL before check-in, to a player, or to another venue', async () => {
    const { gameMaster, booking, user } = await createTestGame(server);
    const otherGame = await createCheckedInGame(server);
    expectApiError(await requestUploadUrl({ gameMaster, booking }), 409, 'booking_not_checked_in');
    expectApiError(await requestUploadUrl({ gameMaster: user, booking }), 403, 'forbidden');
    expectApiError(await requestUploadUrl({ ...otherGame, gameMaster }), 404, 'not_found');
  });

  const svgText = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';
  it.each([
    ['an empty body', () => Buffer.alloc(0), 400, 'invalid_image'],
    ['a PDF', () => Buffer.from('%PDF-1.7'), 400, 'invalid_image'],
    ['an SVG', () => Buffer.from(svgText), 400, 'invalid_image'],
    ['a truncated JPEG', () => jpegBytes.subarray(0, -20), 400, 'invalid_image'],
    [
      'more than 15 MiB',
      () => Buffer.concat([jpegBytes], MAX_IMAGE_BYTES + 1),
      413,
      'payload_too_large',
    ],
    ['more than 64 megapixels', () => createTestJpeg(8001, 8000), 413, 'payload_too_large'],
  ])('stores nothing for %s', async (_description, createBody, expectedStatus, expectedCode) => {
    const game = await createCheckedInGame(server);
    expectApiError(await uploadPhoto(game, await createBody()), expectedStatus, expectedCode);
    await expectNothingStored(game);
  });

  it('stores nothing for an altered or expired URL', async () => {
    const game = await createCheckedInGame(server);
    const otherGame = await createCheckedInGame(server);
    const url = await getUploadUrl(game);
    for (const alteredUrl of [
      url.replace(game.booking.id, otherGame.booking.id),
      url.replace(game.gameMaster.id, otherGame.gameMaster.id),
      url.replace('expires=', 'expires=9'),
      url.replace(/.$/, (digit) => (digit === '0' ? '1' : '0')),
      url.replace(/\?.*/, ''),
    ]) {
      expectApiError(await server.api.put(alteredUrl, jpegBytes), 403, 'invalid_signed_url');
    }
    server.clock.advanceTime(10 * MINUTE_MS);
    expectApiError(await server.api.put(url, jpegBytes), 403, 'expired_signed_url');
    await expectNothingStored(game);
    await expectNothingStored(otherGame);
  });

  it('stores nothing if the permission was revoked after the URL was signed', async () => {
    const game = await createCheckedInGame(server);
    const { email } = game.gameMaster;
    const url = await getUploadUrl(game);
    await revokeGameMaster(server.database, email, game.slot.room.venue.venueKey);
    expectApiError(await server.api.put(url, jpegBytes), 403, 'forbidden');
    await grantGameMaster(server.database, email, (await createTestVenue(server)).venueKey);
    expectApiError(await server.api.put(url, jpegBytes), 404, 'not_found');
    await expectNothingStored(game);
  });

  it("stores nothing if the Game Master's account was deleted after the URL was signed", async () => {
    const game = await createCheckedInGame(server);
    const url = await getUploadUrl(game);
    await markUserDeleted(game.gameMaster);
    expectApiError(await server.api.put(url, jpegBytes), 403, 'forbidden');
    await expectNothingStored(game);
  });

  it('stores nothing if the booking was cancelled after the URL was signed', async () => {
    const game = await createCheckedInGame(server);
    const url = await getUploadUrl(game);
    await cancelBookingByCode(server, game.booking.code, 'Power outage');
    expectApiError(await server.api.put(url, jpegBytes), 409, 'booking_not_checked_in');
    await expectNothingStored(game, 'cancelled');
  });
});

describe('download', () => {
  it('returns 404 without a photo, and to anyone who holds no ticket', async () => {
    const game = await createCheckedInGame(server);
    expectApiError(await requestDownloadUrl(game.user, game.booking), 404, 'not_found');
    await uploadPhoto(game);
    for (const user of [await createTestUser(server), game.gameMaster]) {
      expectApiError(await requestDownloadUrl(user, game.booking), 404, 'not_found');
    }
  });

  it('refuses an altered or expired URL', async () => {
    const game = await createCheckedInGame(server);
    const otherGame = await createCheckedInGame(server);
    await Promise.all([uploadPhoto(game), uploadPhoto(otherGame)]);
    const { url } = (await requestDownloadUrl(game.user, game.booking)).body;
    const alteredUrl = url.replace(game.booking.id, otherGame.booking.id);
    expectApiError(await server.api.get(alteredUrl), 403, 'invalid_signed_url');
    server.clock.advanceTime(10 * MINUTE_MS);
    expectApiError(await server.api.get(url), 403, 'expired_signed_url');
  });
});
