import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createNotifications } from '../../src/features/notifications/createNotifications';
import { createSessionClient } from '../support/accounts';
import { createTestUser } from '../support/factories';
import { FakePushSender } from '../support/fakes';
import { listJobDelaysMs, runDelayedJobs } from '../support/jobQueue';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => {
  Object.assign(server.pushSender, new FakePushSender());
});

const REF_ID = randomUUID();
const DETAILS = {
  roomName: 'El Sótano',
  startsAt: '2027-01-17T01:30:00.000Z',
  timeZone: 'America/Argentina/Cordoba',
};

function insertNotification(user, overrides = {}) {
  const notification = {
    userId: user.id,
    kind: 'reminder',
    refType: 'booking',
    refId: REF_ID,
    details: DETAILS,
    ...overrides,
  };
  return server.database
    .transaction()
    .execute((transaction) =>
      createNotifications(transaction, [notification], server.clock.getCurrentTime()),
    );
}

async function notifyUser(user, overrides = {}) {
  await insertNotification(user, overrides);
  await server.jobRunner.drainQueue();
}

async function registerDevice(
  api,
  { installationId = randomUUID(), token = randomUUID(), platform = 'android' } = {},
) {
  expect((await api.put(`/me/device-tokens/${installationId}`, { platform, token })).status).toBe(
    204,
  );
  return { installationId, token };
}

const getInbox = async (user, query = '') => (await user.api.get(`/notifications${query}`)).body;
const listPushedTokens = () => server.pushSender.pushes.map(({ token }) => token).sort();

describe('inbox', () => {
  it('lists newest first in pages, and counts unread items', async () => {
    const user = await createTestUser(server);
    for (const kind of ['confirmation', 'reminder', 'review_prompt'])
      await notifyUser(user, { kind });
    const firstPage = await getInbox(user, '?limit=2');
    expect(firstPage).toMatchObject({
      unreadCount: 3,
      items: [
        { kind: 'review_prompt', refId: REF_ID, details: DETAILS, read: false },
        { kind: 'reminder' },
      ],
    });

    await user.api.post(`/notifications/${firstPage.items[0].id}/read`);
    expect(await getInbox(user, `?cursor=${firstPage.nextCursor}`)).toMatchObject({
      unreadCount: 2,
      nextCursor: null,
      items: [{ kind: 'confirmation' }],
    });
    await user.api.post('/notifications/read');
    expect(await getInbox(user)).toMatchObject({
      unreadCount: 0,
      items: Array(3).fill({ read: true }),
    });
  });

  it("neither shows nor marks another user's items", async () => {
    const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];
    await notifyUser(user);
    const [{ id }] = (await getInbox(user)).items;
    expect((await otherUser.api.post(`/notifications/${id}/read`)).status).toBe(404);
    await otherUser.api.post('/notifications/read');
    expect(await getInbox(otherUser)).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
    expect((await getInbox(user)).unreadCount).toBe(1);
  });
});

describe('preferences', () => {
  it.each([
    ['reminder', 'reminders', 0],
    ['review_prompt', 'reviews', 0],
    ['group_paid', 'groups', 1],
    ['group_reminder', 'groups', 0],
    ['group_failed', 'groups', 1],
  ])(
    'does not deliver %s with %s off, and stores %i inbox items',
    async (kind, category, expectedCount) => {
      const user = await createTestUser(server, { contactChannel: 'email' });
      await user.api.patch('/me', { notifyPrefs: { [category]: false } });
      await notifyUser(user, { kind });
      expect((await getInbox(user)).items).toHaveLength(expectedCount);
      expect(server.smtpServer.listMailsTo(user.email)).toEqual([]);
    },
  );

  it.each([
    'confirmation',
    'booking_rescheduled',
    'booking_cancelled',
    'booking_expired',
    'balance_credit',
  ])('stores %s with every category off', async (kind) => {
    const user = await createTestUser(server, {
      notifyPrefs: { reminders: false, groups: false, reviews: false, marketing: false },
    });
    await notifyUser(user, { kind });
    expect((await getInbox(user)).items).toMatchObject([{ kind }]);
  });

  it('stores and delivers nothing after a deletion request', async () => {
    const user = await createTestUser(server, { contactChannel: 'email' });
    await insertNotification(user);
    await server.database
      .updateTable('users')
      .set({ deletionRequestedAt: new Date() })
      .where('id', '=', user.id)
      .execute();
    await notifyUser(user, { kind: 'balance_credit' });
    expect(
      await server.database
        .selectFrom('notifications')
        .select('kind')
        .where('userId', '=', user.id)
        .execute(),
    ).toEqual([{ kind: 'reminder' }]);
    expect(server.smtpServer.listMailsTo(user.email)).toEqual([]);
  });
});

describe('mail', () => {
  it.each([
    ['reminder', 'booking', `/bookings/${REF_ID}`],
    ['review_prompt', 'booking', `/bookings/${REF_ID}/review`],
    ['group_paid', 'group', `/groups/${REF_ID}`],
  ])(
    'sends %s in venue time with a link to its %s, and no push',
    async (kind, refType, expectedPath) => {
      const user = await createTestUser(server, { contactChannel: 'email', locale: 'es' });
      await registerDevice(user.api);
      await notifyUser(user, { kind, refType });
      const mails = server.smtpServer.listMailsTo(user.email);
      expect(mails).toMatchObject([
        {
          text: expect.stringContaining('16 de enero, 22:30'),
          html: expect.stringContaining(`href="https://app.example${expectedPath}"`),
        },
      ]);
      expect(listPushedTokens()).toEqual([]);
    },
  );

  it.each([
    [[], 'android', ['Your game is coming up']],
    [['android'], 'ios', ['Your game is coming up']],
    [['ios'], null, ['Your game is coming up']],
    [['ios'], 'ios', []],
  ])('with push on %j and a token of %s, is %j', async (platforms, platform, expectedSubjects) => {
    server.pushSender.platforms = platforms;
    const user = await createTestUser(server, { contactChannel: 'push' });
    if (platform) await registerDevice(user.api, { platform });
    await notifyUser(user);
    const subjects = server.smtpServer.listMailsTo(user.email).map(({ subject }) => subject);
    expect(subjects).toEqual(expectedSubjects);
    expect(server.pushSender.pushes).toHaveLength(1 - expectedSubjects.length);
  });

  it('is not sent to a push user without a device token', async () => {
    const user = await createTestUser(server, { contactChannel: 'push' });
    await notifyUser(user);
    expect(server.smtpServer.listMailsTo(user.email)).toEqual([]);
    expect((await getInbox(user)).unreadCount).toBe(1);
  });
});

describe('push', () => {
  it('reaches each installation until its session ends', async () => {
    const user = await createTestUser(server, { locale: 'es' });
    const androidDevice = await registerDevice(user.api);
    const iosApi = await createSessionClient(server, user);
    const iosDevice = await registerDevice(iosApi, { platform: 'ios' });
    await notifyUser(user, { kind: 'confirmation' });
    expect(server.pushSender.pushes).toContainEqual({
      platform: 'ios',
      token: iosDevice.token,
      title: 'Reserva confirmada',
      body: expect.stringContaining('El Sótano'),
      data: {
        notificationId: (await getInbox(user)).items[0].id,
        kind: 'confirmation',
        refType: 'booking',
        refId: REF_ID,
      },
    });
    await iosApi.post('/auth/logout');
    await notifyUser(user);
    expect(listPushedTokens()).toEqual(
      [androidDevice.token, androidDevice.token, iosDevice.token].sort(),
    );
  });

  it.each(['installationId', 'token'])(
    'moves to the newest account with the same %s',
    async (fieldName) => {
      const [previousUser, user] = [await createTestUser(server), await createTestUser(server)];
      const previousDevice = await registerDevice(previousUser.api);
      const device = await registerDevice(user.api, { [fieldName]: previousDevice[fieldName] });
      await notifyUser(previousUser);
      expect(listPushedTokens()).toEqual([]);
      await notifyUser(user);
      expect(listPushedTokens()).toEqual([device.token]);
    },
  );

  it('keeps one token for concurrent updates of an installation', async () => {
    const user = await createTestUser(server);
    const installationId = randomUUID();
    await Promise.all(
      Array.from({ length: 5 }, () => registerDevice(user.api, { installationId })),
    );
    await notifyUser(user);
    expect(listPushedTokens()).toHaveLength(1);
  });

  it.each([
    ['deletes', { status: 'unregistered' }, 1],
    ['keeps', { status: 'rejected', reason: 'INVALID_ARGUMENT' }, 2],
  ])(
    '%s the token after %j, logs it and keeps the inbox item',
    async (_action, result, expectedPushCount) => {
      const user = await createTestUser(server);
      const { token } = await registerDevice(user.api);
      server.pushSender.result = result;
      await notifyUser(user);
      await notifyUser(user);
      expect(listPushedTokens()).toHaveLength(expectedPushCount);
      expect(await listJobDelaysMs(server)).toEqual([]);
      expect((await getInbox(user)).unreadCount).toBe(2);
      expect(server.logs).toContainEqual(
        expect.objectContaining({ msg: 'push failed', ...result }),
      );
      expect(JSON.stringify(server.logs)).not.toContain(token);
    },
  );

  it('retries 6 times with exponential backoff from 10 seconds', async () => {
    const user = await createTestUser(server);
    await registerDevice(user.api);
    server.pushSender.result = { status: 'retryable', reason: 'UNAVAILABLE' };
    await notifyUser(user);
    for (let retryIndex = 0; retryIndex < 6; retryIndex++) {
      expect((await listJobDelaysMs(server))[0]).toBeGreaterThanOrEqual(10_000 * 2 ** retryIndex);
      await runDelayedJobs(server);
    }
    expect(await listJobDelaysMs(server)).toEqual([]);
    expect(listPushedTokens()).toHaveLength(7);
  });

  it('delays a retry by retryAfterMs, and drops it if the device has changed account', async () => {
    const user = await createTestUser(server);
    const device = await registerDevice(user.api);
    server.pushSender.result = {
      status: 'retryable',
      reason: 'QUOTA_EXCEEDED',
      retryAfterMs: 60_000,
    };
    await notifyUser(user);
    expect(await listJobDelaysMs(server)).toEqual([60_000]);
    await registerDevice((await createTestUser(server)).api, device);
    await runDelayedJobs(server);
    expect(listPushedTokens()).toHaveLength(1);
  });
});
