import { DAY_MS, HOUR_MS, MAX_GAME_DURATION_SECONDS } from '@escape-room/contract';
import { afterAll, describe, expect, it } from 'vitest';
import { cancelBookingByCode } from '../../src/features/bookings/cancelBookingByCode';
import { completeOverdueBookings } from '../../src/features/checkIns/completeBooking';
import { expectApiError, fetchBooking } from '../support/bookings';
import { createCheckedInGame, createTestGame, recordGameResult } from '../support/checkIns';
import { createTestRoom, createTestUser } from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const fetchGameResult = async ({ user, booking }) => (await fetchBooking(user, booking)).gameResult;
const cancelGame = ({ booking }) => cancelBookingByCode(server, booking.code, 'Power cut');

describe('PUT /gm/bookings/:id/game-result', () => {
  it("shows the result to every ticket holder and in today's list, and keeps the status", async () => {
    const member = await createTestUser(server);
    const game = await createCheckedInGame(server, { members: [member] });
    expect(await fetchGameResult(game)).toBeNull();

    const gameResult = { hasEscaped: true, durationSeconds: 2825 };
    const { body } = await recordGameResult(game, true, 2825);
    expect(body).toMatchObject({ id: game.booking.id, status: 'checked_in', gameResult });
    expect((await game.gameMaster.api.get('/gm/bookings')).body.items).toEqual([body]);
    expect(await fetchGameResult(game)).toEqual(gameResult);
    expect(await fetchGameResult({ ...game, user: member })).toEqual(gameResult);
  });

  it("corrects a completed booking, also to more than the room's duration", async () => {
    const game = await createCheckedInGame(server);
    await recordGameResult(game, true, 2825);
    server.clock.advanceTime(2 * DAY_MS);
    await completeOverdueBookings(server);
    expect((await recordGameResult(game, false, 3900)).body.status).toBe('completed');
    expect(await fetchGameResult(game)).toEqual({ hasEscaped: false, durationSeconds: 3900 });
  });

  it('returns 409 booking_not_checked_in for a confirmed or cancelled booking', async () => {
    const cancelledGame = await createCheckedInGame(server);
    await recordGameResult(cancelledGame, true);
    await cancelGame(cancelledGame);
    for (const game of [await createTestGame(server), cancelledGame]) {
      expectApiError(await recordGameResult(game, true), 409, 'booking_not_checked_in');
      expect(await fetchGameResult(game)).toBeNull();
    }
  });

  it("returns 403 to the booker and 404 to another venue's Game Master", async () => {
    const game = await createCheckedInGame(server);
    const { gameMaster } = await createTestGame(server);
    expectApiError(
      await recordGameResult({ ...game, gameMaster: game.user }, true),
      403,
      'forbidden',
    );
    expectApiError(await recordGameResult({ ...game, gameMaster }, true), 404, 'not_found');
    expect(await fetchGameResult(game)).toBeNull();
  });

  it('names an invalid durationSeconds and keeps the stored result', async () => {
    const game = await createCheckedInGame(server);
    await recordGameResult(game, true, MAX_GAME_DURATION_SECONDS);
    for (const durationSeconds of [0, -1, 1.5, '60', null, MAX_GAME_DURATION_SECONDS + 1]) {
      const response = await recordGameResult(game, false, durationSeconds);
      expectApiError(response, 400, 'invalid_input');
      expect(Object.keys(response.body.error.fieldErrors)).toEqual(['durationSeconds']);
    }
    expect(await fetchGameResult(game)).toEqual({
      hasEscaped: true,
      durationSeconds: MAX_GAME_DURATION_SECONDS,
    });
  });
});

it("totals a player's results as booker and as member, without cancelled games", async () => {
  const user = await createTestUser(server);
  const fetchTotals = async () => (await user.api.get('/me/game-totals')).body;
  await createCheckedInGame(server, { user });
  await recordGameResult(await createCheckedInGame(server), true, 100);
  expect(await fetchTotals()).toEqual({
    resultCount: 0,
    escapeCount: 0,
    bestDurationSeconds: null,
  });

  const fastestGame = await createCheckedInGame(server, { members: [user] });
  await recordGameResult(fastestGame, true, 2400);
  await recordGameResult(
    await createCheckedInGame(server, { user, members: [await createTestUser(server)] }),
    true,
    3000,
  );
  await recordGameResult(await createCheckedInGame(server, { user }), false, 600);
  expect(await fetchTotals()).toEqual({
    resultCount: 3,
    escapeCount: 2,
    bestDurationSeconds: 2400,
  });

  await cancelGame(fastestGame);
  expect(await fetchTotals()).toEqual({
    resultCount: 2,
    escapeCount: 1,
    bestDurationSeconds: 3000,
  });
});

describe('escapeRate', () => {
  const fetchEscapeRate = async ({ id }) => (await server.api.get(`/rooms/${id}`)).body.escapeRate;

  async function createRoomWithGames(gameCount) {
    const room = await createTestRoom(server);
    const games = [];
    while (games.length < gameCount) {
      games.push(await createCheckedInGame(server, { room }));
      server.clock.advanceTime(HOUR_MS);
    }
    return { room, games };
  }

  it('is null below 10 results, and follows corrections and cancellations', async () => {
    const { room, games } = await createRoomWithGames(10);
    expect(await fetchEscapeRate(room)).toBeNull();
    for (const game of [...games.slice(1), games[1]]) await recordGameResult(game, false);
    expect(await fetchEscapeRate(room)).toBeNull();
    await recordGameResult(games[0], false);
    expect(await fetchEscapeRate(room)).toBe(0);
    await recordGameResult(games[0], true);
    expect(await fetchEscapeRate(room)).toBe(0.1);
    for (const game of games) {
      await cancelGame(game);
      expect(await fetchEscapeRate(room)).toBeNull();
    }
  });

  it('matches the stored results after concurrent writes, corrections and cancellations', async () => {
    const { room, games } = await createRoomWithGames(16);
    const [cancelledGames, keptGames] = [games.slice(0, 4), games.slice(4)];
    const responses = await Promise.all(
      games.flatMap((game, index) => [
        recordGameResult(game, index % 2 === 0),
        recordGameResult(game, index % 3 === 0).then(async (response) => {
          if (!cancelledGames.includes(game)) return response;
          return (await Promise.all([recordGameResult(game, true), cancelGame(game)]))[0];
        }),
      ]),
    );
    expect(responses.filter(({ status }) => status !== 200 && status !== 409)).toEqual([]);
    expect(await Promise.all(cancelledGames.map(fetchGameResult))).toEqual(Array(4).fill(null));
    const results = await Promise.all(keptGames.map(fetchGameResult));
    expect(await fetchEscapeRate(room)).toBe(
      results.filter(({ hasEscaped }) => hasEscaped).length / 12,
    );
  });
});
