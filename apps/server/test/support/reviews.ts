import { addMilliseconds, DAY_MS } from '@escape-room/contract';
import { insertSlotBooking } from './catalog';
import { createTestSlot, createTestUser } from './factories';

let completedBookingCount = 0;

/** Inserts a completed booking of user. Each call uses an earlier date, so that none overlap. */
export async function insertCompletedBooking(server, room, user, overrides = {}) {
  const offsetMs = -++completedBookingCount * DAY_MS;
  const startsAt = addMilliseconds(await server.clock.getCurrentTime(), offsetMs);
  const slot = await createTestSlot(server, { room, startsAt });
  return insertSlotBooking(server, slot.id, { userId: user.id, status: 'completed', ...overrides });
}

/** Returns the review with its `author`, who is created unless passed. */
export async function createTestReview(server, room, { author = undefined, ...body } = {}) {
  author ??= await createTestUser(server);
  const booking = await insertCompletedBooking(server, room, author);
  const response = await author.api.put(`/bookings/${booking.id}/review`, { stars: 5, ...body });
  if (response.status !== 200) throw new Error(`saveReview returned status ${response.status}`);
  return { ...response.body, author };
}

export async function getRoomRating(server, room) {
  const { ratingAvg, ratingCount } = (await server.api.get(`/rooms/${room.id}`)).body;
  return { ratingAvg, ratingCount };
}

export async function listReviewIds(api, room) {
  return (await api.get(`/rooms/${room.id}/reviews`)).body.items.map(({ id }) => id);
}
