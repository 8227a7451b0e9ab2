import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { HOUR_MS } from '@escape-room/contract';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { cancelBookingByCode } from '../../src/features/bookings/cancelBookingByCode';
import { payShare } from '../../src/features/bookings/groups/payShare';
import { grantGameMaster } from '../../src/features/checkIns/gameMasterPermissions';
import { adjustBalance } from '../../src/features/ledger/adjustBalance';
import { createSessionClient, signIn, signUp } from '../support/accounts';
import {
  approvePayment,
  createConfirmedBooking,
  createPendingBooking,
  createUserWithBalance,
  expectIntegrity,
  fetchBooking,
  fetchGroup,
  getBalanceCents,
  listInboxItems,
  payTestShare,
  requestBooking,
  requestSharePayment,
} from '../support/bookings';
import {
  createCheckedInGame,
  createTestGame,
  createTestJpeg,
  scanTicket,
} from '../support/checkIns';
import { createTestSlot, createTestUser } from '../support/factories';
import { submitForm } from '../support/forms';
import { listJobDelaysMs, runDelayedJobs } from '../support/jobQueue';
import { parsePdf } from '../support/pdf';
import { getRoomRating } from '../support/reviews';
import { listStoredFiles, readAllTables } from '../support/storedData';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const jpegBytes = await createTestJpeg();
afterAll(() => server.close());
afterEach(async () => {
  vi.restoreAllMocks();
  await runDelayedJobs(server);
  await expectIntegrity(server);
});

async function expectSuccess(responsePromise) {
  const { status, body } = await responsePromise;
  expect(status, JSON.stringify(body)).toBeLessThan(400);
  return body;
}

const deleteAccount = (user) => expectSuccess(user.api.delete('/me'));

const countErasureMails = ({ email }) =>
  server.smtpServer
    .listMailsTo(email)
    .filter(({ subject }) => subject === 'We deleted your account').length;

/** The error quotes the recipient, as an SMTP server's reply does. */
const failMailDelivery = () =>
  vi
    .spyOn(server.mailSender, 'sendMail')
    .mockImplementation(({ to }) => Promise.reject(new Error(`450 <${to}> is unavailable`)));

/** Returns the tables and files that contain any of searchTerms, in any letter case. */
async function searchStoredData(searchTerms) {
  const texts = Object.entries(await readAllTables(server)).map(([name, rows]) => [
    name,
    String(rows),
  ]);
  for (const filePath of await listStoredFiles(server)) {
    const content = await readFile(filePath);
    const pdfText = filePath.endsWith('.pdf') ? (await parsePdf(content)).text : '';
    texts.push([filePath, `${filePath} ${content} ${pdfText}`]);
  }
  return texts
    .filter(([, text]) =>
      searchTerms.some((term) => text.toLowerCase().includes(term.toLowerCase())),
    )
    .map(([location]) => location)
    .sort();
}

async function createCompletedGame(options) {
  const game = await createCheckedInGame(server, options);
  const { url } = await expectSuccess(
    game.gameMaster.api.post(`/gm/bookings/${game.booking.id}/finish-photo-upload-url`),
  );
  await expectSuccess(server.api.put(url, jpegBytes));
  return game;
}

const saveReview = ({ user, booking }, text = '') =>
  user.api.put(`/bookings/${booking.id}/review`, { stars: 2, text });

/** Uses every feature that stores something about user. Returns the completed games. */
async function createHistory(user, friend) {
  const { api, name, email } = user;
  const personalText = `${name}, ${email}, ${user.phone}`;
  await expectSuccess(
    server.api.put((await api.post('/me/avatar-upload-url')).body.url, jpegBytes),
  );
  await expectSuccess(
    api.put(`/me/device-tokens/${randomUUID()}`, { platform: 'ios', token: 'zenobia-phone' }),
  );

  const ownGame = await createCompletedGame({ user, members: [friend] });
  const friendGame = await createCompletedGame({
    user: friend,
    members: [user, await createTestUser(server)],
  });
  const ownReview = await expectSuccess(saveReview(ownGame, personalText));
  const friendReview = await expectSuccess(saveReview(friendGame));
  for (const [reader, { id }] of [
    [user, friendReview],
    [friend, ownReview],
  ]) {
    await expectSuccess(reader.api.put(`/reviews/${id}/report`));
    await expectSuccess(reader.api.post('/me/hidden-authors', { reviewId: id }));
  }
  await expectSuccess(api.put(`/me/favourites/${ownGame.slot.roomId}`));
  await grantGameMaster(server.database, email, ownGame.slot.room.venue.venueKey);

  await adjustBalance(server, email, 500, `Gift for ${personalText}`);
  await adjustBalance(server, friend.email, 500, `Transfer from ${email.toUpperCase()}`);
  for (const options of [{ user }, { user: friend, members: [user] }]) {
    const { booking } = await createConfirmedBooking(server, options);
    await cancelBookingByCode(server, booking.code, `Requested by ${personalText}`);
  }
  const { group } = await createPendingBooking(server, { user, shareCount: 3 });
  await payTestShare(server, group, { user: friend });

  await expectSuccess(server.api.post('/auth/reset', { email }));
  await expectSuccess(submitForm(server, '/delete-account', { email }));
  await server.jobRunner.drainQueue();
  failMailDelivery();
  await expectSuccess(
    submitForm(server, '/withdrawal', {
      name,
      email,
      comment: personalText,
      bookingCode: ownGame.booking.code,
    }),
  );
  await expectSuccess(server.api.post('/auth/reset', { email }));
  await server.jobRunner.drainQueue();
  return { ownGame, friendGame };
}

describe('DELETE /me', () => {
  it('revokes every session, and frees the email before the erasure runs', async () => {
    const user = await createTestUser(server);
    const otherSession = await createSessionClient(server, user);

    expect(await deleteAccount(user)).toMatchObject({
      id: user.id,
      deletionRequestedAt: server.clock.getCurrentTime().toISOString(),
    });

    for (const api of [user.api, otherSession]) expect((await api.get('/me')).status).toBe(401);
    expect((await signIn(server, user.email)).status).toBe(401);
    const { user: newUser } = await expectSuccess(signUp(server, { email: user.email }));
    await server.jobRunner.drainQueue();
    expect((await signIn(server, user.email)).body.user).toEqual(newUser);
  });

  it('cancels unpaid bookings, refunds each payer and releases a claimed share', async () => {
    const user = await createUserWithBalance(server, 500);
    const { group } = await createPendingBooking(server, { user, shareCount: 4 });
    const { user: friend } = await payTestShare(server, group);
    const otherCheckout = await createPendingBooking(server, { shareCount: 2 });
    await expectSuccess(requestSharePayment(user, otherCheckout.group, true));

    await deleteAccount(user);

    expect(await fetchGroup(friend, group)).toMatchObject({
      status: 'failed',
      bookingStatus: 'cancelled',
    });
    expect(await getBalanceCents(server, friend)).toBe(2000);
    expect(await getBalanceCents(server, user)).toBe(500);
    await server.jobRunner.drainQueue();
    expect(await fetchGroup(otherCheckout.user, otherCheckout.group)).toMatchObject({
      availableShareCount: 1,
      unpaidMemberCount: 0,
    });
  });

  it('refuses a share payment that was authenticated before it', async () => {
    const { group } = await createPendingBooking(server, { shareCount: 2 });
    const user = await createTestUser(server);
    await deleteAccount(user);

    const request = { userId: user.id, key: randomUUID(), requestHash: '' };
    await expect(payShare(server, request, group.inviteToken, true)).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  it('leaves no hold or review from requests that race it', async () => {
    for (let iteration = 0; iteration < 6; iteration++) {
      const game = await createCompletedGame({});
      const { user } = game;
      const slot = await createTestSlot(server);
      const operations = [() => requestBooking(user, slot), () => saveReview(game)];
      operations.splice(iteration % 3, 0, () => user.api.delete('/me'));

      const responses = await Promise.all(operations.map((sendRequest) => sendRequest()));
      await server.jobRunner.drainQueue();

      for (const { status } of responses) expect([200, 401]).toContain(status);
      expect(await getRoomRating(server, game.slot.room)).toEqual({ ratingAvg: 0, ratingCount: 0 });
      await expectSuccess(requestBooking(await createTestUser(server), slot));
    }
  });
});

describe('erasure', () => {
  it('leaves no personal data in any table or file, while mail delivery is failing', async () => {
    const user = await createTestUser(server, {
      name: 'Zenobia Quiroga Etchart',
      email: 'zq.etchart@example.com',
      phone: '+5491123456789',
      googleSubject: 'zenobia-subject',
    });
    const friend = await createTestUser(server);
    const searchTerms = [user.name, 'Zenobia', 'Quiroga', user.email, '1123456789'];
    const { ownGame, friendGame } = await createHistory(user, friend);
    const listOwnFiles = async () =>
      (await listStoredFiles(server)).filter((filePath) =>
        [user.id, ownGame.booking.id, friendGame.booking.id].some((id) => filePath.includes(id)),
      );
    const qualifyNames = (tableNames) => tableNames.map((name) => `public.${name}`);
    expect(await searchStoredData(searchTerms)).toEqual(
      qualifyNames([
        'balance_entries',
        'bookings',
        'device_tokens',
        'idempotency_keys',
        'reviews',
        'users',
        'withdrawal_requests',
      ]),
    );
    expect(await listOwnFiles()).toHaveLength(5);
    expect(await fetchBooking(friend, friendGame.booking)).toMatchObject({
      checkedInBy: friendGame.gameMaster.id,
      finishPhotoKey: expect.stringContaining(friendGame.booking.id),
    });

    await deleteAccount(user);
    await server.jobRunner.drainQueue();

    expect(await searchStoredData(searchTerms)).toEqual([]);
    expect(await listOwnFiles()).toEqual([]);
    // A new table that refers to a user must be erased, or be added here as anonymous.
    expect(
      (await searchStoredData([user.id])).filter((name) => !name.startsWith('graphile_worker.')),
    ).toEqual(
      qualifyNames([
        'balance_entries',
        'bookings',
        'group_members',
        'idempotency_keys',
        'payments',
        'share_claims',
        'shares',
        'users',
      ]),
    );
    expect((await getRoomRating(server, ownGame.slot.room)).ratingCount).toBe(0);
    expect((await getRoomRating(server, friendGame.slot.room)).ratingCount).toBe(1);
    expect(await fetchBooking(friend, friendGame.booking)).toMatchObject({
      finishPhotoKey: null,
      finishPhotoUpdatedAt: null,
    });

    vi.restoreAllMocks();
    await runDelayedJobs(server);
    expect(countErasureMails(user)).toBe(1);
    expect(server.smtpServer.listMailsTo(server.config.operatorEmail).at(-1).text).toContain(
      ownGame.booking.code,
    );
    expect(await listJobDelaysMs(server)).toEqual([]);
    expect((await signUp(server, { email: user.email })).body.user).toMatchObject({
      balanceCents: 0,
      isGameMaster: false,
    });
  });

  it("keeps a friend's ticket valid, and generates its PDF again", async () => {
    const friend = await createTestUser(server, { name: 'Bruno Díaz' });
    const { user, booking, gameMaster } = await createTestGame(server, { members: [friend] });
    await server.jobRunner.drainQueue();

    await deleteAccount(user);
    await server.jobRunner.drainQueue();

    expect((await fetchBooking(friend, booking)).payers.map(({ firstName }) => firstName)).toEqual([
      null,
      'Bruno',
    ]);
    const { url } = await expectSuccess(friend.api.get(`/bookings/${booking.id}/pdf-url`));
    const pdf = await parsePdf(await expectSuccess(server.api.get(url)));
    expect((await scanTicket(gameMaster, pdf)).body).toMatchObject({
      checkInStatus: 'checked_in',
      booking: { bookerName: null },
    });
  });

  it("keeps a friend's idempotency key, with only the user's name removed", async () => {
    const friend = await createTestUser(server, { name: 'Bruno Díaz' });
    const { user, group } = await createPendingBooking(server, { shareCount: 2 });
    const headers = { 'idempotency-key': randomUUID() };
    const sendRequest = () =>
      expectSuccess(
        friend.api.post(`/invites/${group.inviteToken}/payments`, { applyBalance: false }, headers),
      );
    const { payment } = await sendRequest();

    await deleteAccount(user);
    await server.jobRunner.drainQueue();

    expect(await sendRequest()).toMatchObject({
      payment,
      group: {
        organiserFirstName: null,
        shares: [{ payerFirstName: null }, { payerFirstName: 'Bruno' }],
      },
    });
  });

  it('records a late approval in the ledger without notifying anyone', async () => {
    const { user, payment } = await createPendingBooking(server);
    await deleteAccount(user);
    await server.jobRunner.drainQueue();

    await approvePayment(server, payment.id);

    expect(await getBalanceCents(server, user)).toBe(payment.amountCents);
    expect(await listInboxItems(server, user)).toEqual([]);
    expect(await listJobDelaysMs(server)).toEqual([]);
  });

  it('completes after a storage failure, and only then confirms, once', async () => {
    const user = await createTestUser(server);
    vi.spyOn(server.fileStorage, 'deletePath').mockRejectedValue(new Error('EROFS'));
    await deleteAccount(user);
    await server.jobRunner.runAllJobs();
    expect(countErasureMails(user)).toBe(0);

    vi.restoreAllMocks();
    await server.jobRunner.runAllJobs();
    expect(await searchStoredData([user.email])).toEqual([]);
    await runDelayedJobs(server);
    expect(countErasureMails(user)).toBe(1);
  });

  it('drops the encrypted address when the confirmation is undeliverable for 12 hours', async () => {
    failMailDelivery();
    await deleteAccount(await createTestUser(server));
    await server.jobRunner.drainQueue();
    expect(await listJobDelaysMs(server)).toHaveLength(1);

    server.clock.advanceTime(12 * HOUR_MS);
    await runDelayedJobs(server);

    expect(await listJobDelaysMs(server)).toEqual([]);
  });

  it('follows a confirmation on the web page', async () => {
    const user = await createTestUser(server);
    await submitForm(server, '/delete-account', { email: user.email });
    await server.jobRunner.drainQueue();
    const [, token] = /token=(\w+)/.exec(server.smtpServer.listMailsTo(user.email)[0].text);

    await submitForm(server, '/delete-account/confirm', { token });
    await server.jobRunner.drainQueue();

    expect((await user.api.get('/me')).status).toBe(401);
    expect(await searchStoredData([user.email])).toEqual([]);
    expect(countErasureMails(user)).toBe(1);
  });
});
