import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { DAY_MS, MAX_IMAGE_BYTES, MAX_JSON_BODY_BYTES, MINUTE_MS } from '@escape-room/contract';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { getUserStoragePrefix } from '../../src/features/users/avatar';
import { createTestGameMaster, createTestUser, createTestVenue } from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

it("returns a Game Master's venues", async () => {
  const venue = await createTestVenue(server);
  const gameMaster = await createTestGameMaster(server, venue.id);
  expect((await gameMaster.api.get('/me')).body).toMatchObject({
    isGameMaster: true,
    gmVenueIds: [venue.id],
  });
});

describe('PATCH /me', () => {
  it('updates the given fields and keeps the others', async () => {
    const { api } = await createTestUser(server, { phone: '+5491123456789' });
    const fields = {
      name: 'Ana María',
      locale: 'es',
      preferredPlayers: 4,
      contactChannel: 'email',
    };
    await api.patch('/me', { ...fields, favouriteTypes: ['horror', 'sci-fi', 'horror'] });
    expect((await api.patch('/me', {})).body).toMatchObject({
      ...fields,
      favouriteTypes: ['horror', 'sci-fi'],
      phone: '+5491123456789',
    });
    const emptyFields = { locale: null, preferredPlayers: null, favouriteTypes: [] };
    expect((await api.patch('/me', emptyFields)).body).toMatchObject(emptyFields);
  });

  it('keeps concurrent updates of different notification categories', async () => {
    const { api } = await createTestUser(server);
    const notifyPrefs = { reminders: false, groups: false, reviews: false, marketing: true };
    await Promise.all(
      Object.entries(notifyPrefs).map(([category, isEnabled]) =>
        api.patch('/me', { notifyPrefs: { [category]: isEnabled } }),
      ),
    );
    expect((await api.get('/me')).body.notifyPrefs).toEqual(notifyPrefs);
  });

  it.each([
    ['011 15-2345-6789', '+5491123456789'],
    ['(0351) 15 555-1234', '+5493515551234'],
    ['02901 15-45-6789', '+5492901456789'],
    ['\u202A+54 9 11 2345\u20116789\u202C', '+5491123456789'],
    ['11 4321-5678', '+541143215678'],
    ['+598 94 231 234', '+59894231234'],
    [' ', null],
    [null, null],
  ])('stores the phone %j as %j', async (phone, expectedPhone) => {
    const { api } = await createTestUser(server, { phone: '+541140000000' });
    const { body } = await api.patch('/me', { phone });
    expect(body.phone).toBe(expectedPhone);
    // The form submits formattedPhone again when only the name changes.
    expect((await api.patch('/me', { phone: body.formattedPhone })).body.phone).toBe(expectedPhone);
  });

  it.each([
    ['phone', '15-2345-6789'],
    ['phone', 'call me'],
    ['preferredPlayers', 13],
    ['balanceCents', 100],
    ['isGameMaster', true],
    ['email', 'other@example.com'],
    ['avatarUrl', 'https://example.com/avatar.jpg'],
  ])('returns 400 and changes nothing for %s %j', async (fieldName, value) => {
    const { api } = await createTestUser(server);
    const profile = (await api.get('/me')).body;
    const { status, body } = await api.patch('/me', { name: 'Changed', [fieldName]: value });
    expect([status, Object.keys(body.error.fieldErrors)]).toEqual([400, [fieldName]]);
    expect((await api.get('/me')).body).toEqual(profile);
  });

  it('returns 413 for a body past the limit', async () => {
    const { api } = await createTestUser(server);
    expect((await api.patch('/me', { name: 'a'.repeat(MAX_JSON_BODY_BYTES) })).status).toBe(413);
  });
});

describe('avatar', () => {
  const createImage = (width = 1200, height = 900) =>
    sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
  const createUploadUrl = async (user) => (await user.api.post('/me/avatar-upload-url')).body.url;

  async function listUserFiles(user) {
    const paths = await readdir(server.storageDirectory, { recursive: true });
    return paths.filter(
      (path) => path.startsWith(getUserStoragePrefix(user.id)) && path.includes('.'),
    );
  }

  async function uploadAvatar(user, image = createImage()) {
    expect((await server.api.put(await createUploadUrl(user), await image.toBuffer())).status).toBe(
      204,
    );
    return (await user.api.get('/me')).body.avatarUrl;
  }

  it('is served upright and without metadata at a URL that does not expire', async () => {
    const user = await createTestUser(server);
    const avatarUrl = await uploadAvatar(user, createImage().withMetadata({ orientation: 6 }));
    server.clock.advanceTime(10 * DAY_MS);
    const response = await server.api.get(avatarUrl);
    expect(response.headers.get('cache-control')).toContain('immutable');
    const { format, width, height, exif } = await sharp(response.body).metadata();
    expect([format, width, height, exif]).toEqual(['jpeg', 384, 512, undefined]);
    expect((await server.api.get(new URL(`${randomUUID()}.jpg`, avatarUrl))).status).toBe(404);
  });

  it('leaves no file behind when it is replaced or removed', async () => {
    const user = await createTestUser(server);
    const firstUrl = await uploadAvatar(user);
    await Promise.all([uploadAvatar(user), uploadAvatar(user), uploadAvatar(user)]);
    expect((await server.api.get(firstUrl)).status).toBe(404);
    expect(await listUserFiles(user)).toHaveLength(1);
    expect((await user.api.delete('/me/avatar')).body.avatarUrl).toBeNull();
    expect(await listUserFiles(user)).toEqual([]);
  });

  it.each([
    ['text', 'invalid_image', () => Buffer.from('not an image')],
    [
      'an SVG',
      'invalid_image',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    [
      'a truncated JPEG',
      'invalid_image',
      async () => (await createImage().toBuffer()).subarray(0, 1000),
    ],
    ['too many pixels', 'payload_too_large', () => createImage(8001, 8000).toBuffer()],
    ['too many bytes', 'payload_too_large', () => Buffer.alloc(MAX_IMAGE_BYTES + 1)],
  ])('stores nothing for %s', async (_description, expectedCode, createBody) => {
    const user = await createTestUser(server);
    expect(
      (await server.api.put(await createUploadUrl(user), await createBody())).body.error.code,
    ).toBe(expectedCode);
    expect(await listUserFiles(user)).toEqual([]);
  });

  it('stores nothing for an altered or expired URL', async () => {
    const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];
    const url = await createUploadUrl(user);
    const imageBytes = await createImage().toBuffer();
    expect(
      (await server.api.put(url.replace(user.id, otherUser.id), imageBytes)).body.error.code,
    ).toBe('invalid_signed_url');
    server.clock.advanceTime(10 * MINUTE_MS);
    expect((await server.api.put(url, imageBytes)).body.error.code).toBe('expired_signed_url');
    expect([await listUserFiles(user), await listUserFiles(otherUser)]).toEqual([[], []]);
  });

  it('is neither served nor stored after a deletion request', async () => {
    const user = await createTestUser(server);
    const avatarUrl = await uploadAvatar(user);
    const files = await listUserFiles(user);
    const uploadUrl = await createUploadUrl(user);
    await server.database
      .updateTable('users')
      .set({ deletionRequestedAt: new Date() })
      .where('id', '=', user.id)
      .execute();
    expect((await server.api.get(avatarUrl)).status).toBe(404);
    expect((await server.api.put(uploadUrl, await createImage().toBuffer())).status).toBe(404);
    expect(await listUserFiles(user)).toEqual(files);
  });
});
