import assert from 'node:assert/strict';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@escape-room/contract';
import sharp from 'sharp';
import { createConfirmedBooking } from './bookings';
import { createTestGameMaster, createTestSlot } from './factories';

// Each helper takes the result of startTestServer or of startServerProcess.

/**
 * Returns the fields of createConfirmedBooking and the venue's `gameMaster`. The booking starts in
 * 20 minutes by default. It is made 2 days before its start, and the clock is then restored.
 */
export async function createTestGame(
  server,
  { startsAt = undefined, room = undefined, ...options } = {},
) {
  const currentTime = await server.clock.getCurrentTime();
  startsAt = new Date(startsAt ?? addMilliseconds(currentTime, 20 * MINUTE_MS));
  await server.clock.setCurrentTime(addMilliseconds(startsAt, -2 * DAY_MS));
  const slot = await createTestSlot(server, { room, startsAt });
  const result = await createConfirmedBooking(server, { slot, ...options });
  await server.clock.setCurrentTime(currentTime);
  return { ...result, gameMaster: await createTestGameMaster(server, slot.room.venueId) };
}

export function scanTicket(gameMaster, { qrPayload }, headers = {}) {
  return gameMaster.api.post('/gm/check-ins', { qrPayload }, headers);
}

export async function createCheckedInGame(server, options = {}) {
  const game = await createTestGame(server, options);
  const { body } = await scanTicket(game.gameMaster, game.booking);
  assert.equal(body.checkInStatus, 'checked_in');
  return game;
}

export function recordGameResult({ gameMaster, booking }, hasEscaped, durationSeconds = 3600) {
  return gameMaster.api.put(`/gm/bookings/${booking.id}/game-result`, {
    hasEscaped,
    durationSeconds,
  });
}

export function createTestJpeg(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}
