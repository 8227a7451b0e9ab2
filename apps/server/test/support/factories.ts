import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@escape-room/contract';
import { hash } from '@node-rs/argon2';
import { createSession } from '../../src/features/users/sessions';
import { createApiClient } from './apiClient';

// Each factory takes the result of startTestServer or of startServerProcess.

export const TEST_SIGNING_SECRET = 'test-signing-secret-of-more-than-32-characters';
export const TEST_PASSWORD = 'test password 1';
const passwordHash = await hash(TEST_PASSWORD);

/** Returns the users row, a session `token`, and `api`, a client that sends it. */
export async function createTestUser(server, overrides = {}) {
  const currentTime = await server.clock.getCurrentTime();
  const user = await server.database
    .insertInto('users')
    .values({
      email: `${randomUUID()}@example.com`,
      name: 'Ana Pérez',
      passwordHash,
      deviceLanguage: 'en',
      contactChannel: 'push',
      createdAt: currentTime,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const token = await createSession(server.database, TEST_SIGNING_SECRET, user.id, currentTime);
  return { ...user, token, api: createApiClient(server.url, token) };
}

export async function createTestGameMaster(server, venueId) {
  const user = await createTestUser(server, { name: 'Martín Sosa' });
  await server.database
    .insertInto('gameMasterVenues')
    .values({ userId: user.id, venueId })
    .execute();
  return user;
}

export function createTestVenue(server, overrides = {}) {
  const venueKey = randomUUID();
  return server.database
    .insertInto('venues')
    .values({
      venueKey,
      name: 'La Llave Maestra',
      city: 'Córdoba',
      country: 'AR',
      address: 'Calle Falsa 123, Córdoba',
      lat: -31.41,
      lng: -64.18,
      timeZone: 'America/Argentina/Cordoba',
      email: `${venueKey}@venue.example`,
      cancellationCutoffHours: 24,
      minimumNoticeMinutes: 10,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns the rooms row with its `venue`, which is created unless it is passed. */
export async function createTestRoom(server, { venue = undefined, ...overrides } = {}) {
  venue ??= await createTestVenue(server);
  const room = await server.database
    .insertInto('rooms')
    .values({
      roomKey: randomUUID(),
      venueId: venue.id,
      city: venue.city,
      name: 'El Sótano',
      type: 'horror',
      descriptionEs: 'Bajá, si te animás.',
      descriptionEn: 'Go down, if you dare.',
      difficulty: 4,
      durationMin: 60,
      minPlayers: 2,
      maxPlayers: 6,
      pricePerPlayerCents: 2000,
      currency: 'ARS',
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...room, venue };
}

/** Creates another slot of the same room, offsetMs after the given one. */
export function createOffsetSlot(server, { room, startsAt }, offsetMs, overrides = {}) {
  return createTestSlot(server, {
    room,
    startsAt: addMilliseconds(startsAt, offsetMs),
    ...overrides,
  });
}

/** Returns the slots row with its `room`, which is created unless it is passed. Starts in 3 days. */
export async function createTestSlot(server, { room = undefined, ...overrides } = {}) {
  room ??= await createTestRoom(server);
  const startsAt = addMilliseconds(await server.clock.getCurrentTime(), 3 * DAY_MS);
  startsAt.setUTCMinutes(0, 0, 0);
  const slot = await server.database
    .insertInto('slots')
    .values({ roomId: room.id, startsAt, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...slot, room };
}
