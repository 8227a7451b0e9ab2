import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '@escape-room/contract';
import { getPhotoKey } from '../../src/features/catalog/photoUrls';
import { saveFinishPhoto } from '../../src/features/checkIns/finishPhoto';
import { saveAvatar } from '../../src/features/users/avatar';
import { createMailedToken } from '../../src/features/users/mailedTokens';
import { createEmail } from '../support/accounts';
import {
  createConfirmedBooking,
  createPendingBooking,
  createUserWithBalance,
} from '../support/bookings';
import { createCheckedInGame, createTestGame, createTestJpeg } from '../support/checkIns';
import {
  createOffsetSlot,
  createTestRoom,
  createTestSlot,
  createTestUser,
  TEST_PASSWORD,
} from '../support/factories';
import { createTestReview } from '../support/reviews';

export const ALLOWED = 'allowed';

// The status expected when someone other than its `caller` sends a valid request.
const PUBLIC = {
  signedOut: ALLOWED,
  otherPlayer: ALLOWED,
  otherGameMaster: ALLOWED,
  isShared: true,
};
const INVITE_HOLDER = { ...PUBLIC, signedOut: 401 };
const OWN_DATA = { signedOut: 401, otherPlayer: ALLOWED, otherGameMaster: ALLOWED };
const OWNER_ONLY = { signedOut: 401, otherPlayer: 404, otherGameMaster: 404 };
const OWN_VENUE_DATA = { signedOut: 401, otherPlayer: 403, otherGameMaster: ALLOWED };
const OWN_VENUE_ONLY = { signedOut: 401, otherPlayer: 403, otherGameMaster: 404 };
const SIGNED_URL_ONLY = { signedOut: 403, otherPlayer: 403, otherGameMaster: 403 };

const PAGE_QUERY = { limit: 5, cursor: undefined };
const image = await createTestJpeg();

const createKeyHeader = () => ({ 'idempotency-key': randomUUID() });

/** Each of these returns a createRequest function; fields are added to its request. */
const buildStaticRequest =
  (fields = {}) =>
  () =>
    fields;

const buildUserRequest =
  (fields = {}) =>
  async (server) => ({ caller: await createUserWithBalance(server, 100), ...fields });

const buildRoomRequest =
  (fields = {}) =>
  async (server) => ({ params: { id: (await createTestSlot(server)).roomId }, ...fields });

const buildBookingRequest =
  (createBooking, fields = {}) =>
  async (server) => {
    const { user, booking } = await createBooking(server);
    return { caller: user, ...fields, params: { id: booking.id, ...fields.params } };
  };

const buildInviteRequest =
  (fields = {}) =>
  async (server) => {
    const { group } = await createOpenGroup(server);
    return {
      caller: await createTestUser(server),
      params: { token: group.inviteToken },
      ...fields,
    };
  };

const createOpenGroup = (server) => createPendingBooking(server, { shareCount: 4 });

async function createCompletedGame(server) {
  const game = await createCheckedInGame(server);
  await saveFinishPhoto(server, game.gameMaster.id, game.booking.id, image);
  return game;
}

async function createTokenFields(server, tableName) {
  const { id } = await createTestUser(server);
  const expiresAt = addMilliseconds(server.clock.getCurrentTime(), HOUR_MS);
  return { token: await createMailedToken(server.database, tableName, id, expiresAt) };
}

async function createResetFields(server) {
  return {
    ...(await createTokenFields(server, 'passwordResetTokens')),
    password: 'new password 1',
  };
}

async function createSavedRoomRequest(server) {
  const caller = await createTestUser(server);
  const { id: roomId } = await createTestRoom(server);
  for (const listName of ['favourites', 'played'])
    await caller.api.put(`/me/${listName}/${roomId}`);
  return { caller, params: { roomId } };
}

const buildSavedRoomListRequest = (query) => async (server) => {
  const { caller, params } = await createSavedRoomRequest(server);
  return { caller, query, privateValues: [params.roomId] };
};

async function createSlotAlertRequest(server) {
  const caller = await createTestUser(server);
  const params = { roomId: (await createTestRoom(server)).id, date: '2027-01-14' };
  await caller.api.put(`/me/slot-alerts/${params.roomId}/${params.date}`);
  return { caller, params };
}

async function createGroupRequest(server) {
  const { user, group } = await createOpenGroup(server);
  return { caller: user, params: { id: group.id } };
}

const createReviewId = async (server) =>
  (await createTestReview(server, await createTestRoom(server))).id;

async function createHiddenAuthor(server) {
  const caller = await createTestUser(server);
  await caller.api.post('/me/hidden-authors', { reviewId: await createReviewId(server) });
  return { caller, id: (await caller.api.get('/me/hidden-authors')).body.items[0].id };
}

/**
 * One `[access, createRequest]` for each registered route. createRequest(server) creates real
 * resources, and returns a request that succeeds and lists every input, an unset one as undefined:
 *
 * - `params`, `query`, `headers`, and one of `body` (JSON), `form` and `image`
 * - `caller`: the user who sends it; `isSigned`: the URL gets a signature
 * - `privateValues`: text, besides the caller's id and email, that no other caller may receive
 * - `ignoresInvalidInput`: the route acknowledges any input
 */
export const ROUTE_CASES = {
  'GET /health/live': [PUBLIC, buildStaticRequest()],
  'GET /health/ready': [PUBLIC, buildStaticRequest()],
  'GET /openapi.json': [PUBLIC, buildStaticRequest()],
  'GET /assets/*': [PUBLIC, buildStaticRequest({ params: { '*': 'pages.css' } })],
  'GET /terms': [PUBLIC, buildStaticRequest()],
  'GET /privacy': [PUBLIC, buildStaticRequest()],
  'GET /contact': [PUBLIC, buildStaticRequest()],
  'GET /withdrawal': [PUBLIC, buildStaticRequest()],
  'POST /withdrawal': [
    PUBLIC,
    () => ({
      form: { name: 'Ana', email: createEmail(), bookingCode: 'ABCD2345', comment: 'Hola' },
    }),
  ],
  'GET /withdrawal/received': [PUBLIC, buildStaticRequest({ query: { code: 'ARR-100001' } })],
  'GET /delete-account': [PUBLIC, buildStaticRequest()],
  'POST /delete-account': [PUBLIC, () => ({ form: { email: createEmail() } })],
  'GET /delete-account/sent': [PUBLIC, buildStaticRequest()],
  'GET /delete-account/confirm': [
    PUBLIC,
    async (server) => ({ query: await createTokenFields(server, 'accountDeletionTokens') }),
  ],
  'POST /delete-account/confirm': [
    PUBLIC,
    async (server) => ({ form: await createTokenFields(server, 'accountDeletionTokens') }),
  ],
  'GET /delete-account/confirmed': [PUBLIC, buildStaticRequest()],

  'POST /auth/signup': [
    PUBLIC,
    () => ({
      body: {
        name: 'Ana',
        email: createEmail(),
        password: TEST_PASSWORD,
        acceptedTerms: true,
        contactChannel: 'email',
      },
    }),
  ],
  'POST /auth/login': [
    PUBLIC,
    async (server) => ({
      body: { email: (await createTestUser(server)).email, password: TEST_PASSWORD },
    }),
  ],
  'POST /auth/google': [
    PUBLIC,
    async (server) => {
      const { id: subject, email, name } = await createTestUser(server);
      const idToken = server.googleIdentity.issueIdToken({ subject, email, name });
      return {
        body: { idToken, acceptedTerms: true, password: TEST_PASSWORD, contactChannel: 'email' },
      };
    },
  ],
  'POST /auth/logout': [OWN_DATA, buildUserRequest()],
  'POST /auth/reset': [PUBLIC, () => ({ body: { email: createEmail() } })],
  'POST /auth/reset/confirm': [
    PUBLIC,
    async (server) => ({ body: await createResetFields(server) }),
  ],
  'GET /reset-password': [
    PUBLIC,
    async (server) => ({ query: await createTokenFields(server, 'passwordResetTokens') }),
  ],
  'POST /reset-password': [PUBLIC, async (server) => ({ form: await createResetFields(server) })],

  'GET /me': [OWN_DATA, buildUserRequest()],
  'PATCH /me': [
    OWN_DATA,
    buildUserRequest({
      body: {
        name: 'Ana',
        phone: '011 15-2345-6789',
        locale: 'es',
        preferredPlayers: 4,
        favouriteTypes: ['horror'],
        contactChannel: 'email',
        notifyPrefs: { marketing: true },
      },
    }),
  ],
  'DELETE /me': [OWN_DATA, buildUserRequest()],
  'POST /me/avatar-upload-url': [OWN_DATA, buildUserRequest()],
  'DELETE /me/avatar': [OWN_DATA, buildUserRequest()],
  'PUT /users/:userId/avatar': [
    SIGNED_URL_ONLY,
    async (server) => ({
      params: { userId: (await createTestUser(server)).id },
      isSigned: true,
      image,
    }),
  ],
  'GET /users/:userId/avatars/:avatarId.jpg': [
    PUBLIC,
    async (server) => {
      const { id: userId, api } = await createTestUser(server);
      await saveAvatar(server, userId, image);
      const [, avatarId] = /([\w-]+)\.jpg$/.exec((await api.get('/me')).body.avatarUrl);
      return { params: { userId, avatarId } };
    },
  ],
  'GET /me/balance-entries': [
    OWN_DATA,
    buildUserRequest({ query: PAGE_QUERY, privateValues: ['Test credit'] }),
  ],
  'PUT /me/device-tokens/:installationId': [
    OWN_DATA,
    buildUserRequest({
      params: { installationId: randomUUID() },
      body: { platform: 'ios', token: 'device-token' },
    }),
  ],
  'GET /notifications': [
    OWN_DATA,
    async (server) => ({ caller: (await createConfirmedBooking(server)).user, query: PAGE_QUERY }),
  ],
  'POST /notifications/read': [
    OWN_DATA,
    async (server) => ({ caller: (await createConfirmedBooking(server)).user }),
  ],
  'POST /notifications/:id/read': [
    OWNER_ONLY,
    async (server) => {
      const { user: caller } = await createConfirmedBooking(server);
      return { caller, params: { id: (await caller.api.get('/notifications')).body.items[0].id } };
    },
  ],

  'GET /cities': [PUBLIC, buildStaticRequest()],
  'GET /rooms': [
    PUBLIC,
    async (server) => {
      const { city, type } = (await createTestSlot(server)).room;
      return {
        query: {
          ...PAGE_QUERY,
          city,
          type,
          players: 4,
          date: '2027-01-14',
          lat: -31,
          lng: -64,
          searchText: 'sotano',
          excludePlayed: false,
        },
      };
    },
  ],
  'GET /rooms/:id': [PUBLIC, buildRoomRequest()],
  'GET /rooms/:id/open-dates': [PUBLIC, buildRoomRequest()],
  'GET /rooms/:id/slots': [PUBLIC, buildRoomRequest({ query: { date: '2027-01-14' } })],
  'GET /room-photos/:photoHash/:size.jpg': [
    PUBLIC,
    async (server) => {
      const params = { photoHash: 'a'.repeat(64), size: 'full' };
      await server.fileStorage.writeFile(getPhotoKey(params.photoHash, params.size), image);
      return { params };
    },
  ],
  'GET /me/saved-room-ids': [OWN_DATA, buildSavedRoomListRequest(undefined)],
  'GET /me/favourites': [OWN_DATA, buildSavedRoomListRequest(PAGE_QUERY)],
  'PUT /me/favourites/:roomId': [OWN_DATA, createSavedRoomRequest],
  'DELETE /me/favourites/:roomId': [OWN_DATA, createSavedRoomRequest],
  'GET /me/played': [OWN_DATA, buildSavedRoomListRequest(PAGE_QUERY)],
  'PUT /me/played/:roomId': [OWN_DATA, createSavedRoomRequest],
  'DELETE /me/played/:roomId': [OWN_DATA, createSavedRoomRequest],
  'GET /me/slot-alerts': [
    OWN_DATA,
    async (server) => {
      const { caller, params } = await createSlotAlertRequest(server);
      return { caller, query: PAGE_QUERY, privateValues: [params.roomId] };
    },
  ],
  'PUT /me/slot-alerts/:roomId/:date': [OWN_DATA, createSlotAlertRequest],
  'DELETE /me/slot-alerts/:roomId/:date': [OWN_DATA, createSlotAlertRequest],

  'POST /bookings': [
    OWN_DATA,
    async (server) => ({
      caller: await createTestUser(server),
      headers: createKeyHeader(),
      body: {
        slotId: (await createTestSlot(server)).id,
        players: 4,
        applyBalance: true,
        expectedTotalCents: 8000,
        shareCount: undefined,
      },
    }),
  ],
  'GET /bookings': [
    OWN_DATA,
    async (server) => ({
      caller: (await createConfirmedBooking(server)).user,
      query: { ...PAGE_QUERY, period: 'upcoming' },
    }),
  ],
  'GET /bookings/:id': [OWNER_ONLY, buildBookingRequest(createConfirmedBooking)],
  'POST /bookings/:id/cancel': [OWNER_ONLY, buildBookingRequest(createConfirmedBooking)],
  'POST /bookings/:id/reschedule': [
    OWNER_ONLY,
    async (server) => {
      const { user, booking, slot } = await createConfirmedBooking(server);
      const { id: slotId } = await createOffsetSlot(server, slot, HOUR_MS);
      return { caller: user, params: { id: booking.id }, body: { slotId } };
    },
  ],
  'POST /bookings/:id/payments': [
    OWNER_ONLY,
    buildBookingRequest(createPendingBooking, { headers: createKeyHeader() }),
  ],
  'GET /bookings/:id/pdf-url': [OWNER_ONLY, buildBookingRequest(createConfirmedBooking)],
  'GET /bookings/:id/ticket/:language.pdf': [
    SIGNED_URL_ONLY,
    buildBookingRequest(createConfirmedBooking, { params: { language: 'es' }, isSigned: true }),
  ],
  'GET /bookings/:id/calendar-url': [OWNER_ONLY, buildBookingRequest(createConfirmedBooking)],
  'GET /bookings/:id/ticket/:language.ics': [
    SIGNED_URL_ONLY,
    buildBookingRequest(createConfirmedBooking, { params: { language: 'es' }, isSigned: true }),
  ],
  'GET /me/game-totals': [OWN_DATA, buildUserRequest()],
  'GET /payments/:id': [
    OWNER_ONLY,
    async (server) => {
      const { user, payment } = await createPendingBooking(server);
      return { caller: user, params: { id: payment.id }, query: { include: 'game' } };
    },
  ],
  'GET /payment-return/:id': [
    PUBLIC,
    async (server) => ({ params: { id: (await createPendingBooking(server)).payment.id } }),
  ],
  // The provider's adapter verifies the request; an event about no payment of ours is acknowledged.
  'POST /webhooks/payments': [
    PUBLIC,
    async (server) => ({
      body: { paymentId: (await createPendingBooking(server)).payment.id },
      ignoresInvalidInput: true,
    }),
  ],

  'GET /groups/:id': [OWNER_ONLY, createGroupRequest],
  'POST /groups/:id/reminders': [OWNER_ONLY, createGroupRequest],
  'GET /me/open-groups': [
    OWN_DATA,
    async (server) => {
      const { caller, params } = await buildInviteRequest()(server);
      await caller.api.post(`/invites/${params.token}/members`);
      return { caller, query: PAGE_QUERY, privateValues: [params.token] };
    },
  ],
  'GET /join/:token': [PUBLIC, buildInviteRequest()],
  'GET /invites/:token': [PUBLIC, buildInviteRequest()],
  'POST /invites/:token/members': [INVITE_HOLDER, buildInviteRequest()],
  'POST /invites/:token/payments': [
    INVITE_HOLDER,
    buildInviteRequest({ headers: createKeyHeader(), body: { applyBalance: true } }),
  ],

  'GET /gm/bookings': [
    OWN_VENUE_DATA,
    async (server) => {
      const { gameMaster, booking } = await createTestGame(server);
      return { caller: gameMaster, query: PAGE_QUERY, privateValues: [booking.id] };
    },
  ],
  'POST /gm/check-ins': [
    OWN_VENUE_DATA,
    async (server) => {
      const { gameMaster, booking } = await createTestGame(server);
      return {
        caller: gameMaster,
        headers: createKeyHeader(),
        body: { qrPayload: booking.qrPayload, bookingId: undefined },
        privateValues: [booking.id],
      };
    },
  ],
  'PUT /gm/bookings/:id/game-result': [
    OWN_VENUE_ONLY,
    async (server) => {
      const { gameMaster, booking } = await createCheckedInGame(server);
      return {
        caller: gameMaster,
        params: { id: booking.id },
        body: { hasEscaped: true, durationSeconds: 2825 },
      };
    },
  ],
  'POST /gm/bookings/:id/finish-photo-upload-url': [
    OWN_VENUE_ONLY,
    async (server) => {
      const { gameMaster, booking } = await createCheckedInGame(server);
      return { caller: gameMaster, params: { id: booking.id } };
    },
  ],
  'PUT /gm/bookings/:id/finish-photo/:userId': [
    SIGNED_URL_ONLY,
    async (server) => {
      const { gameMaster, booking } = await createCheckedInGame(server);
      return { params: { id: booking.id, userId: gameMaster.id }, isSigned: true, image };
    },
  ],
  'GET /bookings/:id/finish-photo-url': [OWNER_ONLY, buildBookingRequest(createCompletedGame)],
  'GET /bookings/:id/finish-photo': [
    SIGNED_URL_ONLY,
    buildBookingRequest(createCompletedGame, { isSigned: true }),
  ],

  'GET /rooms/:id/reviews': [PUBLIC, buildRoomRequest({ query: PAGE_QUERY })],
  'PUT /bookings/:id/review': [
    OWNER_ONLY,
    buildBookingRequest(createCompletedGame, { body: { stars: 4, text: 'Muy buena' } }),
  ],
  'PUT /reviews/:id/report': [
    OWN_DATA,
    async (server) => ({
      caller: await createTestUser(server),
      params: { id: await createReviewId(server) },
    }),
  ],
  'GET /me/hidden-authors': [
    OWN_DATA,
    async (server) => {
      const { caller, id } = await createHiddenAuthor(server);
      return { caller, privateValues: [id] };
    },
  ],
  'POST /me/hidden-authors': [
    OWN_DATA,
    async (server) => ({
      caller: await createTestUser(server),
      body: { reviewId: await createReviewId(server) },
    }),
  ],
  'DELETE /me/hidden-authors/:id': [
    OWN_DATA,
    async (server) => {
      const { caller, id } = await createHiddenAuthor(server);
      return { caller, params: { id } };
    },
  ],
};
