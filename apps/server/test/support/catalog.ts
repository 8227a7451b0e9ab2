import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOLD_DURATION_MS, MINUTE_MS } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import { createTestUser } from './factories';

/** Inserts a bookings row without payments, for tests that only need an occupied slot. */
export async function insertSlotBooking(server, slotId, overrides = {}) {
  const currentTime = await server.clock.getCurrentTime();
  const { roomId, startsAt, durationMin, pricePerPlayerCents } = await server.database
    .selectFrom('slots')
    .innerJoin('rooms', 'rooms.id', 'slots.roomId')
    .select(['roomId', 'startsAt', 'durationMin', 'pricePerPlayerCents'])
    .where('slots.id', '=', slotId)
    .executeTakeFirstOrThrow();
  return server.database
    .insertInto('bookings')
    .values({
      code: randomUUID().slice(0, 8).toUpperCase(),
      qrToken: randomUUID(),
      userId: (await createTestUser(server)).id,
      roomId,
      slotId,
      startsAt,
      endsAt: addMilliseconds(startsAt, durationMin * MINUTE_MS),
      players: 4,
      totalCents: 4 * pricePerPlayerCents,
      currency: 'ARS',
      cancellationCutoffHours: 24,
      status: 'confirmed',
      holdUntil: addMilliseconds(currentTime, HOLD_DURATION_MS),
      createdAt: currentTime,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function listSlots(server, roomId, date) {
  return (await server.api.get(`/rooms/${roomId}/slots?date=${date}`)).body.items;
}

/** Resolves to strings such as `22:30 open`, in Argentine time. */
export async function listSlotStatuses(server, roomId, date) {
  return (await listSlots(server, roomId, date)).map(
    ({ startsAt, status }) =>
      `${formatDateTime(startsAt, 'America/Argentina/Cordoba', 'en', 'time')} ${status}`,
  );
}
